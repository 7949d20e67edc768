import { expect } from '@playwright/test';

import { buildEpisodes, buildTrigger } from '../support/builders';
import { test } from './app-fixture';

test('acceptance 1: quick log on a fresh install', async ({ app }) => {
  await app.openApp();

  await app.pressButton('Log episode');

  await expect(app.getText('1 episode today')).toBeVisible();
  await app.openTab('History');
  await expect(app.getEpisodeRows()).toHaveAccessibleName('20:00, intensity 5');
});

test('acceptance 2: undo', async ({ app }) => {
  await app.openApp();
  await app.pressButton('Log episode');

  await app.pressButton('Undo');

  await expect(app.getText('0 episodes today')).toBeVisible();
  await expect(app.getEpisodeRows()).toHaveCount(0);
});

test('acceptance 3: duration validation', async ({ app }) => {
  await app.openApp('/episode/new');
  await app.getControl('switch', 'Duration').click();

  await app.typeText('Duration in minutes', '0');
  await expect(app.getText('Enter whole minutes, from 1 to 1,440.')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();

  await app.typeText('Duration in minutes', '20');
  await expect(app.getButton('Save')).toBeEnabled();
});

test('acceptance 4: duplicate trigger name', async ({ app }) => {
  await app.openApp('/episode/new', { triggers: [buildTrigger('Work')] });
  await app.pressButton('New tag');

  await app.typeText('New tag name', 'work');

  await expect(app.getText('“Work” already exists.')).toBeVisible();
  await expect(app.getButton('Add')).toBeDisabled();
});

test('details that are added to a quick log survive a reload', async ({ app, page }) => {
  await app.openApp();
  await app.getControl('radio', 'Intensity 7').click();
  await app.pressButton('Log episode');
  await app.pressButton('Add details');
  await app.getControl('switch', 'Duration').click();
  await app.typeText('Duration in minutes', ' 20 ');
  await app.pressButton('New tag');
  await app.typeText('New tag name', 'Commute');
  await app.pressButton('Add');
  await app.typeText('Notes', '<b>Train</b>');
  await app.pressButton('Save');
  await expect(page).toHaveURL('/');

  await page.reload();

  await expect(app.getEpisodeRows()).toHaveAccessibleName(
    '20:00, intensity 7, 20 minutes, Commute, <b>Train</b>',
  );
});

test('dragging the slider sets the intensity', async ({ app }) => {
  await app.openApp('/episode/new');
  const slider = app.getControl('slider', 'Intensity');
  // The slider has no width until its first layout, and a forced drag does not wait for that.
  await expect(slider).toBeVisible();

  await slider.dragTo(app.getButton('Increase intensity'), { steps: 5, force: true });

  await expect(slider).toHaveAttribute('aria-valuenow', '10');
});

test('on a small phone, the toast neither moves nor covers the controls', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp();
  const firstOption = app.getControl('radio', 'Intensity 1');
  const initialBox = await firstOption.boundingBox();

  await app.pressButton('Log episode');

  const undoBox = await app.getButton('Undo').boundingBox();
  expect(await firstOption.boundingBox()).toEqual(initialBox);
  expect(undoBox.y + undoBox.height).toBeLessThan(initialBox.y);
});

test('History keeps its scroll position after an edit', async ({ app, page }) => {
  await app.openApp('/history', { episodes: buildEpisodes(200) });
  const row = app.getButton(/^19:35, intensity 5/);
  await row.scrollIntoViewIfNeeded();
  const initialBox = await row.boundingBox();

  await row.click();
  await app.typeText('Notes', 'Edited');
  await app.pressButton('Save');

  await expect(page).toHaveURL('/history');
  await expect(row).toContainText('Edited');
  expect((await row.boundingBox()).y).toBe(initialBox.y);
});
