import { expect } from '@playwright/test';

import { PRINT_ROUTE } from '../../dev/helper-routes';
import { generateLog } from '../../dev/samples/generate-log';
import { buildEpisode, buildEpisodes, buildTriggers, NOW } from '../support/builders';
import { readCase } from '../support/cases';
import { readPdf } from '../support/read-pdf';
import { test } from './app-fixture';

/** US Letter less its margins, at the 0.8 points per pixel that WebKit prints. */
const SHORTEST_PAGE_HEIGHT_PX = (792 - 2 * 42) / 0.8;

async function exportPdfWithNotes(app, storedValues, now) {
  await app.openApp('/export?range=all', storedValues, now);
  await app.getControl('switch', 'Include notes').click();
  return readPdf((await app.downloadFile()).bytes);
}

/** The longest names, four statements, tied triggers, a year row and the unreadable notice. */
function buildFullestSummaryLog() {
  const triggers = buildTriggers(8, 'W'.repeat(28));
  const triggerIds = triggers.map(({ id }) => id);
  const episodes = [
    buildEpisode({ occurredAt: '2022-06-01T12:00:00Z' }),
    ...buildEpisodes(120, (index) => ({ triggerIds: index < 100 ? triggerIds : [triggerIds[0]] })),
  ];
  return { triggers, episodes, 'episodes.1': '[{' };
}

test('the figures equal those on Patterns', async ({ app }) => {
  await app.openApp(
    '/patterns',
    generateLog({ episodeCount: 150, dayCount: 120, seed: 3, now: NOW }),
  );
  await app.getControl('radio', '90 days').click();
  await app.getControl('group', /of 90 days$/).waitFor();
  const tileTexts = await app.getControl('group', /^(Episodes|Average)/).allInnerTexts();
  const triggerTexts = await app.getButton(/, mean /).allInnerTexts();
  await app.pressButton('Export');
  await app.getControl('switch', 'Include notes').waitFor();

  const { pages } = await readPdf((await app.downloadFile()).bytes);

  expect([tileTexts.length, triggerTexts.length]).toEqual([3, 5]);
  for (const [value, label, ...basis] of tileTexts.map((text) => text.split('\n'))) {
    expect(pages[0]).toContain(`${label.toUpperCase()} ${value} ${basis.join(', ')}`);
  }
  for (const text of triggerTexts) expect(pages[0]).toContain(text.replace('\n', ' '));
});

test('200 notes of mixed length each appear once, whole on one page', async ({ app }) => {
  const episodes = buildEpisodes(200, (index) => ({
    notes: `start${index} ${'word '.repeat((index * 37) % 150)}end${index}.`,
  }));

  const { pages } = await exportPdfWithNotes(app, { episodes });

  const printedNotes = pages.flatMap((text) => text.match(/start\d+ (word )*end\d+\./g) ?? []);
  expect(printedNotes).toEqual(episodes.map(({ notes }) => notes).reverse());
});

test('a 200-line note continues across pages under repeated column heads', async ({ app }) => {
  const lines = Array.from({ length: 200 }, (_, index) => `line${index}`);

  const { text, pages } = await exportPdfWithNotes(app, {
    episodes: [buildEpisode({ notes: lines.join('\n') })],
  });

  expect(text.match(/line\d+/g)).toEqual(lines);
  expect(pages.at(-1)).toContain('DATE TIME INTENSITY MIN TRIGGERS NOTES');
});

test('markup prints as text, and a note without spaces is whole', async ({ app }) => {
  const { now, episodes, triggers } = readCase('awkward-text');

  const { text } = await exportPdfWithNotes(app, { episodes, triggers }, now);

  expect(text).toContain('<b>not bold</b> &amp; </table>');
  expect(text).toContain('<i>x</i>');
  expect(text).toContain('\\n $& $1');
  expect(text.match(/x{20}[x ]*/)[0].replaceAll(' ', '')).toHaveLength(2000);
});

test('has a title and page numbers', async ({ app }) => {
  const { title, pages } = await exportPdfWithNotes(app, { episodes: buildEpisodes(3) });

  expect(title).toBe('Leeward, 30 June 2027 to 30 June 2027');
  expect(pages[1]).toContain('Page 2 of 2');
});

for (const { locale, width, height } of [
  { locale: 'en-GB', width: 595, height: 842 },
  { locale: 'en-US', width: 612, height: 792 },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the fullest summary fits one page of ${width} by ${height} points`, async ({ app }) => {
      const pdf = await exportPdfWithNotes(app, buildFullestSummaryLog());

      expect(Math.hypot(pdf.width - width, pdf.height - height)).toBeLessThan(2);
      expect(pdf.pages[0]).toContain('not a clinical assessment.');
    });
  });
}

test("the fullest summary is no taller than a page at WebKit's print scale", async ({
  app,
  page,
  context,
}) => {
  const printRequest = page.waitForRequest(`**${PRINT_ROUTE}`);
  await exportPdfWithNotes(app, buildFullestSummaryLog());

  const reportPage = await context.newPage();
  await reportPage.setContent((await printRequest).postDataJSON().html);

  const { height } = await reportPage.locator('#summary').boundingBox();
  expect(height).toBeLessThan(SHORTEST_PAGE_HEIGHT_PX);
});
