import { expect } from '@playwright/test';

import appConfig from '../../app.json';
import { DIAGNOSTICS_ROUTE } from '../../dev/helper-routes';
import { buildCommuteLog } from '../support/builders';
import { test } from './app-fixture';

/** Forces a handled write error, and returns the body of each diagnostic request that follows. */
async function collectReportsOfWriteError(app) {
  const bodies = [];
  app.page.on('request', (request) => {
    if (request.url().endsWith(DIAGNOSTICS_ROUTE)) bodies.push(request.postDataJSON());
  });
  await app.openTab('Today');
  await app.failAllWrites();
  await app.pressButton('Log episode');
  await app.getText("Couldn't save, try again").waitFor();
  // A report starts before the toast, so it has been seen once a later request completes.
  await app.page.evaluate(() => fetch('/favicon.ico').then(() => undefined));
  return bodies;
}

test('acceptance 11: delete all', async ({ app, page }) => {
  await app.openApp('/settings', buildCommuteLog());

  await app.pressButton('Delete all data');
  await app.pressButton('Continue');
  await app.pressButton('Delete everything');

  await expect(app.getText('Nothing logged yet. Tap when you notice anxiety.')).toBeVisible();
  await page.reload();
  await app.openTab('History');
  await expect(app.getText('No episodes yet.')).toBeVisible();
  await app.openTab('Patterns');
  await expect(app.getText('Log a few more episodes to see patterns')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('acceptance 12: diagnostics off', async ({ app }) => {
  await app.openApp('/settings');
  await app.getControl('switch', 'Anonymous diagnostics').click();

  expect(await collectReportsOfWriteError(app)).toEqual([]);
});

test('acceptance 12, control: with diagnostics on, one request has exactly four fields', async ({
  app,
}) => {
  await app.openApp('/settings');

  expect(await collectReportsOfWriteError(app)).toEqual([
    {
      eventName: 'storage_error',
      code: 'write_failed',
      appVersion: appConfig.expo.version,
      platform: 'web',
    },
  ]);
});

test('a backup file restores the log after "Delete all data"', async ({ app }) => {
  await app.openApp('/settings', buildCommuteLog());
  const { bytes } = await app.downloadFile('Back up');
  await app.pressButton('Delete all data');
  await app.pressButton('Continue');
  await app.pressButton('Delete everything');
  await app.getText('0 episodes today').waitFor();

  await app.openTab('Settings');
  await app.pickBackupFile(bytes);
  await app.pressButton('Restore backup');

  await app.openTab('Patterns');
  await expect(app.getButton('Commute, 5 episodes, mean 6.0')).toBeVisible();
});
