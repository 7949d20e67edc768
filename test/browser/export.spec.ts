import { expect } from '@playwright/test';

import { PRINT_ROUTE } from '../../dev/helper-routes';
import { buildEpisode, buildEpisodes } from '../support/builders';
import { readCase } from '../support/cases';
import { readPdf } from '../support/read-pdf';
import { test } from './app-fixture';

test('acceptance 8: CSV without notes', async ({ app }) => {
  await app.openApp('/export', { episodes: buildEpisodes(3, () => ({ notes: 'secret' })) });
  await app.getControl('radio', /^CSV/).click();

  const { name, bytes } = await app.downloadFile();

  expect(name).toBe('leeward-2027-06-01-to-2027-06-30.csv');
  expect(bytes.toString().split('\r\n')).toEqual([
    '\uFEFFdate,time,intensity,duration_minutes,triggers',
    '2027-06-30,19:57,5,,',
    '2027-06-30,19:58,5,,',
    '2027-06-30,19:59,5,,',
    '',
  ]);
});

test('acceptance 9: PDF', async ({ app }) => {
  const times = [
    '2027-05-03T08:10:00+01:00',
    '2027-05-20T21:40:00+01:00',
    '2027-06-11T13:05:00+01:00',
  ];
  await app.openApp('/export?range=all', {
    episodes: times.map((occurredAt) => buildEpisode({ occurredAt })),
  });

  const { text } = await readPdf((await app.downloadFile()).bytes);

  expect(text).toMatch(/EPISODES 3 on 3 of 59 days/);
  expect(text.match(/\w+ 2027(?= M T W T F S S)/g)).toEqual(['May 2027', 'June 2027']);
  expect(text.match(/\d+ \w+ \d\d:\d\d/g)).toEqual(['3 May 08:10', '20 May 21:40', '11 Jun 13:05']);
});

test('acceptance 10: offline use', async ({ app, page }) => {
  await app.openApp();
  await app.getButton('Log episode').waitFor();
  await page.route(
    (url) => url.pathname !== PRINT_ROUTE,
    (route) => route.abort('internetdisconnected'),
  );

  await app.pressButton('Log episode');
  await app.pressButton('Add details');
  await app.typeText('Notes', 'On the train');
  await app.pressButton('Save');
  await app.openTab('Settings');
  await app.pressButton('Export');
  await app.getControl('switch', 'Include notes').click();
  const pdf = await readPdf((await app.downloadFile()).bytes);
  await app.getControl('radio', /^CSV/).click();
  const csv = (await app.downloadFile()).bytes.toString();

  expect(pdf.text).toContain('On the train');
  expect(csv).toContain('On the train');
  await expect(app.getText(/failed|Couldn't/)).toHaveCount(0);
});

test('the downloaded CSV of awkward text is exact', async ({ app }) => {
  const { now, episodes, triggers, expected } = readCase('awkward-text');
  await app.openApp('/export?range=all', { episodes, triggers }, now);
  await app.getControl('radio', /^CSV/).click();
  await app.getControl('switch', 'Include notes').click();

  const { bytes } = await app.downloadFile();

  expect(bytes).toEqual(Buffer.from(expected.csvAll));
});

test('a custom range includes 23:59:59 on its last day and nothing later', async ({ app }) => {
  const times = ['2027-06-20T23:59:59+01:00', '2027-06-21T00:00:00+01:00'];
  await app.openApp('/export', {
    episodes: times.map((occurredAt) => buildEpisode({ occurredAt })),
  });
  await app.typeText('To', '2027-06-20');

  const { text } = await readPdf((await app.downloadFile()).bytes);

  expect(text.match(/\d\d:\d\d/g)).toEqual(['23:59']);
});
