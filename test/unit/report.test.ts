import { findExportError } from '@/features/export/export-file';
import { getPageSetup } from '@/features/export/page-setup';
import { buildReportHtml } from '@/features/export/report';
import { buildTimeline } from '@/features/journal/timeline';

import { BRITISH_LOCALE } from '../fakes/fake-services';
import { buildEpisode, buildEpisodes, buildTrigger } from '../support/builders';
import { parseDayIndex } from '../support/compute-log-insights';

const JUNE = { from: parseDayIndex('2027-06-01'), to: parseDayIndex('2027-06-30') };

function buildHtml(episodes, overrides = {}) {
  return buildReportHtml({
    timeline: buildTimeline(episodes),
    triggers: [],
    range: JUNE,
    includeNotes: true,
    locale: BRITISH_LOCALE,
    hasUnreadableEntries: false,
    cssMargin: 42,
    ...overrides,
  });
}

test('escapes markup in notes, and in trigger names wherever they appear', () => {
  const trigger = buildTrigger('<script>name');
  const episodes = buildEpisodes(12, () => ({ notes: '<script>note', triggerIds: [trigger.id] }));

  const html = buildHtml(episodes, { triggers: [trigger] });

  expect(html).toContain('&lt;script&gt;name was on 12 of 12 episodes.');
  expect(html).not.toContain('<script');
});

test('has a content security policy that allows only inline styles', () => {
  expect(buildHtml(buildEpisodes(1))).toContain(`"default-src 'none'; style-src 'unsafe-inline'"`);
});

test('contains no note text when includeNotes is false', () => {
  expect(buildHtml([buildEpisode({ notes: 'secret' })], { includeNotes: false })).not.toContain(
    'secret',
  );
});

test("omits an episode that is in the range's first month but before the range", () => {
  const episodes = [
    buildEpisode(),
    buildEpisode({ occurredAt: '2027-06-09T12:00:00Z', notes: 'secret' }),
  ];

  const html = buildHtml(episodes, { range: { ...JUNE, from: parseDayIndex('2027-06-10') } });

  expect(html).not.toContain('secret');
});

test('has a heatmap for a month without episodes', () => {
  const html = buildHtml(buildEpisodes(1), {
    range: { ...JUNE, from: parseDayIndex('2027-05-31') },
  });

  expect(html).toContain('<h2>May 2027</h2><svg');
});

test('omits charts and statements with two episodes', () => {
  const html = buildHtml(buildEpisodes(2));

  expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual([
    'Top triggers',
    'June 2027',
    'Episodes, June 2027',
  ]);
  expect(html).not.toContain('Most episodes');
});

test('says when some entries could not be read', () => {
  expect(buildHtml(buildEpisodes(1), { hasUnreadableEntries: true })).toContain(
    'Some entries could not be read.',
  );
});

test('has no @page rule when the printer adds the margin', () => {
  expect(buildHtml(buildEpisodes(1), { cssMargin: null })).not.toContain('@page');
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('region %s prints on %i by %i points', (regionCode, width, height) => {
  expect(getPageSetup(regionCode)).toMatchObject({ width, height });
});

test.each([
  ['pdf', 20_000, null],
  ['pdf', 20_001, 'A PDF holds up to 20,000 episodes. Choose a shorter range, or CSV.'],
  ['csv', 100_000, null],
])('a %s of %i episodes has the error %j', (format, episodeCount, expected) => {
  expect(findExportError({ ...JUNE, format }, episodeCount)).toBe(expected);
});

test('refuses a PDF that covers more than 100 years', () => {
  const request = { ...JUNE, from: parseDayIndex('1900-01-01'), format: 'pdf' };

  expect(findExportError(request, 2)).toContain('100 years');
});
