import * as fc from 'fast-check';

import { RANGE_PRESETS } from '@/features/journal/day-ranges';
import { listStatements } from '@/features/patterns/statements';

import { arbitraryLog } from '../support/arbitraries';
import { buildEpisode, buildEpisodes, buildTrigger } from '../support/builders';
import { toCaseFormat } from '../support/case-format';
import { computeLogInsights } from '../support/compute-log-insights';
import { listReferenceRows } from '../support/reference-insights';
import { STATEMENT_FORMS, verifyStatement } from '../support/verify-statement';

const SCOPE = 'in this range';
const work = buildTrigger('Work');
const caffeine = buildTrigger('Caffeine');

function getStatements(episodes, preset = '30') {
  return listStatements(
    computeLogInsights({ episodes, triggers: [work, caffeine] }, preset),
    SCOPE,
  );
}

function buildEpisodesAtHours(hours) {
  return hours.map((hour) =>
    buildEpisode({ occurredAt: new Date(2027, 5, 29, hour).toISOString() }),
  );
}

function buildTaggedEpisodes(count, triggers) {
  return buildEpisodes(count, () => ({ triggerIds: triggers.map(({ id }) => id) }));
}

test.each([
  [[19, 20, 8], ['Most episodes in this range were in the evening (2 of 3).']],
  [[19, 20, 8, 13], ['More episodes were in the evening than at any other time of day (2 of 4).']],
  [[19, 20, 8, 9], ['Morning and evening each had 2 of 4 episodes.']],
  [[19, 8, 13], []],
  [[19, 20], []],
])('episodes at hours %j give %j', (hours, expected) => {
  expect(getStatements(buildEpisodesAtHours(hours))).toEqual(expected);
});

test.each([
  { episodeCount: 10, preset: '30', isExpected: true },
  { episodeCount: 9, preset: '30', isExpected: false },
  { episodeCount: 10, preset: '7', isExpected: false },
])('weekday statement for $episodeCount episodes in $preset days: $isExpected', (row) => {
  const text = getStatements(buildEpisodes(row.episodeCount), row.preset).join();

  expect(text.includes('Wednesday')).toBe(row.isExpected);
});

describe.each([
  { threshold: 3, triggers: [work], statement: 'Work was on 3 of 3 episodes.', keyword: 'was on' },
  {
    threshold: 10,
    triggers: [work],
    statement: '10 of 10 episodes with Work were in the evening.',
    keyword: 'with Work',
  },
  {
    threshold: 5,
    triggers: [work, caffeine],
    statement: 'Caffeine and Work were together on 5 episodes.',
    keyword: 'together',
  },
])('"$statement"', ({ threshold, triggers, statement, keyword }) => {
  test('is stated at its threshold', () => {
    expect(getStatements(buildTaggedEpisodes(threshold, triggers))).toContain(statement);
  });

  test('is omitted below its threshold', () => {
    expect(getStatements(buildTaggedEpisodes(threshold - 1, triggers)).join()).not.toContain(
      keyword,
    );
  });
});

test('names no leading trigger when two triggers tie', () => {
  expect(getStatements(buildTaggedEpisodes(4, [work, caffeine])).join()).not.toContain('was on');
});

test('shows at most four statements', () => {
  const episodes = [...buildTaggedEpisodes(6, [work, caffeine]), ...buildTaggedEpisodes(6, [work])];

  expect(getStatements(episodes)).toHaveLength(4);
});

test('every statement is true of its log', () => {
  setTimeZone('America/Santiago');
  const verifiedForms = new Set();

  fc.assert(
    fc.property(
      arbitraryLog,
      fc.constantFrom(...RANGE_PRESETS),
      fc.boolean(),
      (log, preset, isFiltered) => {
        const insights = computeLogInsights(log, preset, isFiltered ? log.triggers[0] : null);
        const { from, to } = toCaseFormat(insights);
        const rows = listReferenceRows(log, from, to);
        for (const statement of listStatements(insights, SCOPE)) {
          verifiedForms.add(verifyStatement(statement, rows));
        }
      },
    ),
    { numRuns: 200 },
  );

  expect(verifiedForms.size).toBe(STATEMENT_FORMS.length);
});
