import * as fc from 'fast-check';

import { RANGE_PRESETS } from '@/features/journal/day-ranges';
import { describeTriggerTies, listSummaryFigures } from '@/features/patterns/insight-labels';

import { arbitraryLog } from '../support/arbitraries';
import { buildEpisode, buildEpisodes, buildTrigger, buildTriggers } from '../support/builders';
import { toCaseFormat } from '../support/case-format';
import { computeLogInsights } from '../support/compute-log-insights';
import { computeReferenceInsights } from '../support/reference-insights';

const ZONES = [
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/St_Johns',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const computeSum = (values) => values.reduce((sum, value) => sum + value, 0);

function assertForLogs(assertion) {
  fc.assert(fc.property(arbitraryLog, fc.constantFrom(...RANGE_PRESETS), assertion), {
    numRuns: 50,
  });
}

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test('the figures equal the reference', () => {
    assertForLogs((log, preset) => {
      const actual = toCaseFormat(computeLogInsights(log, preset));

      expect(actual).toEqual(computeReferenceInsights(log, actual.from, actual.to));
    });
  });

  test('"All" includes every episode', () => {
    assertForLogs((log) => {
      expect(computeLogInsights(log, 'all').episodeCount).toBe(log.episodes.length);
    });
  });
});

test('a trigger filter gives the reference figures of the episodes that have the trigger', () => {
  assertForLogs((log, preset) => {
    const [trigger] = log.triggers;
    const episodes = log.episodes.filter((episode) => episode.triggerIds.includes(trigger.id));

    const actual = toCaseFormat(computeLogInsights(log, preset, trigger));

    expect(actual).toEqual(computeReferenceInsights({ ...log, episodes }, actual.from, actual.to));
  });
});

test('every set of buckets sums to the episode count', () => {
  assertForLogs((log, preset) => {
    const insights = computeLogInsights(log, preset);

    expect(computeSum(insights.countsByDayPart)).toBe(insights.episodeCount);
    expect(computeSum(insights.countsByWeekday)).toBe(insights.episodeCount);
    expect(computeSum(insights.countsByIntensity)).toBe(insights.episodeCount);
    expect(computeSum(insights.weeks.map((week) => week.count))).toBe(insights.episodeCount);
  });
});

test('the order of the input does not affect the figures', () => {
  assertForLogs((log, preset) => {
    const reversed = {
      ...log,
      episodes: log.episodes.toReversed(),
      triggers: log.triggers.toReversed(),
    };

    expect(computeLogInsights(reversed, preset)).toEqual(computeLogInsights(log, preset));
  });
});

test('counts the episodes at each intensity, with the lowest and the highest', () => {
  const episodes = buildEpisodes(4, (index) => ({ intensity: [2, 9, 2, 5][index] }));

  expect(computeLogInsights({ episodes }, '7')).toMatchObject({
    countsByIntensity: [0, 2, 0, 0, 1, 0, 0, 0, 1, 0],
    intensity: { minimum: 2, maximum: 9 },
  });
});

test('marks only the weeks that the range cuts as partial', () => {
  const { weeks } = computeLogInsights({ episodes: [] }, '30');

  expect(weeks.map((week) => week.isPartial)).toEqual([true, false, false, false, true]);
});

test('"All" extends to an episode that a clock change put after today', () => {
  const episodes = [buildEpisode(), buildEpisode({ occurredAt: '2027-07-02T12:00:00Z' })];

  expect(toCaseFormat(computeLogInsights({ episodes }, 'all'))).toMatchObject({
    to: '2027-07-02',
    count: 2,
  });
});

test('"All" includes a later episode on an earlier day when DST ends just after midnight', () => {
  setTimeZone('America/St_Johns');
  const episodes = [
    buildEpisode({ occurredAt: '2010-11-07T00:00:30-02:30' }),
    buildEpisode({ occurredAt: '2010-11-06T23:30:00-03:30' }),
  ];

  expect(toCaseFormat(computeLogInsights({ episodes }, 'all'))).toMatchObject({
    from: '2010-11-06',
    count: 2,
  });
});

test('counts a trigger id that is repeated on one episode once', () => {
  const work = buildTrigger('Work');
  const episodes = [buildEpisode({ triggerIds: [work.id, work.id] })];

  const { rankedTriggers } = computeLogInsights({ episodes, triggers: [work] }, '7');

  expect(rankedTriggers).toMatchObject([{ count: 1, topPairing: null }]);
});

test('reports the triggers that tie with the fifth', () => {
  const triggers = buildTriggers(7);
  const episodes = [buildEpisode({ triggerIds: triggers.map(({ id }) => id) })];

  expect(describeTriggerTies(computeLogInsights({ episodes, triggers }, '7'))).toBe(
    '2 more triggers also have 1 episode.',
  );
});

test('has no average duration, not zero, when no episode has a duration', () => {
  const figures = listSummaryFigures(computeLogInsights({ episodes: buildEpisodes(3) }, '7'));

  expect(figures[2]).toMatchObject({ label: 'Average duration', value: null });
});
