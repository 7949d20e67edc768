import { getShadeColors } from '@/constants/intensity-shades';
import { buildCsv } from '@/features/export/csv';
import { getFullRange, RANGE_PRESETS } from '@/features/journal/day-ranges';
import { buildTimeline, selectRange } from '@/features/journal/timeline';
import { computeDayMean, summarizeDays } from '@/features/patterns/day-summaries';
import { formatIsoDate, toLocalTime } from '@/lib/calendar-math';

import { toCaseFormat } from '../support/case-format';
import { CASE_NAMES, readCase } from '../support/cases';
import { computeLogInsights } from '../support/compute-log-insights';

describe.each(CASE_NAMES)('%s', (caseName) => {
  const { zone, expected, ...log } = readCase(caseName);
  let timeline;
  let today;

  beforeEach(() => {
    setTimeZone(zone);
    timeline = buildTimeline(log.episodes);
    today = toLocalTime(new Date(log.now)).dayIndex;
  });

  test("counts today's episodes", () => {
    expect(selectRange(timeline, { from: today, to: today })).toHaveLength(expected.todayCount);
  });

  test('summarizes each day', () => {
    const days = Array.from(
      summarizeDays(timeline, getFullRange(timeline, today)),
      ([day, summary]) => ({
        date: formatIsoDate(day),
        count: summary.count,
        maxIntensity: summary.maxIntensity,
        meanIntensity: computeDayMean(summary),
        shade: Number(getShadeColors(summary.maxIntensity).background.replace('shade', '')),
      }),
    );

    expect(days).toEqual(expected.days);
  });

  test.each(RANGE_PRESETS)('computes the figures for range %s', (preset) => {
    expect(toCaseFormat(computeLogInsights(log, preset))).toEqual(expected.ranges[preset]);
  });

  test('builds the CSV with notes', () => {
    expect(buildCsv(timeline, log.triggers, true)).toBe(expected.csvAll);
  });

  test('builds the CSV without notes', () => {
    expect(buildCsv(timeline, log.triggers, false)).toBe(expected.csvAllWithoutNotes);
  });
});
