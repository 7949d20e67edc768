import { buildTimeline } from '@/features/journal/timeline';
import { summarizeDays } from '@/features/patterns/day-summaries';
import { estimateMaxTextWidth } from '@/features/patterns/drawing';
import { layoutHeatmap } from '@/features/patterns/heatmap-layout';
import { layoutWeeklyChart } from '@/features/patterns/weekly-chart-layout';
import { getMonthRange } from '@/lib/calendar-math';
import { createDateFormatter } from '@/lib/date-formatter';

import { BRITISH_LOCALE } from '../fakes/fake-services';
import { buildEpisode } from '../support/builders';
import { parseDayIndex } from '../support/compute-log-insights';

const formatter = createDateFormatter(BRITISH_LOCALE);
const NARROWEST_CHART_WIDTH = 232;

function layoutMeans(means) {
  const weeks = means.map((meanIntensity, index) => ({
    startDay: parseDayIndex('2027-01-04') + index * 7,
    count: meanIntensity === null ? 0 : 12,
    meanIntensity,
    isPartial: index === 0,
  }));
  return layoutWeeklyChart(weeks, {
    width: NARROWEST_CHART_WIDTH,
    plotHeight: 90,
    fontSize: 12,
    formatter,
  });
}

const filterShapes = (layout, type) => layout.shapes.filter((shape) => shape.type === type);

describe('weekly chart', () => {
  test('breaks the line at an empty week', () => {
    const line = filterShapes(layoutMeans([4, 5, null, 6, 7]), 'path').at(-1);

    expect(line.d.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
  });

  test('draws a partial week hollow', () => {
    const markers = filterShapes(layoutMeans([4, 5]), 'circle');

    expect(markers.map((marker) => marker.fill)).toEqual(['panel', 'accent']);
  });

  test('keeps the axis fixed whatever the values are', () => {
    const [amongLowValues] = filterShapes(layoutMeans([5, 1]), 'circle');
    const [amongHighValues] = filterShapes(layoutMeans([5, 10]), 'circle');

    expect(amongLowValues.cy).toBe(amongHighValues.cy);
  });

  test("maps a touch on a week's marker to that week", () => {
    const layout = layoutMeans([4, 5, 6]);

    const indexes = filterShapes(layout, 'circle').map(({ cx }) => layout.findWeekIndex(cx));

    expect(indexes).toEqual([0, 1, 2]);
  });

  test.each([1, 2, 5, 14, 27, 53, 522])(
    'no labels overlap or overflow with %i weeks',
    (weekCount) => {
      const labels = filterShapes(layoutMeans(new Array(weekCount).fill(5.5)), 'text');
      const rightEdgeByRow = new Map();

      for (const { x, y, text, fontSize } of labels.filter(({ anchor }) => anchor === 'middle')) {
        const halfWidth = estimateMaxTextWidth([text], fontSize) / 2;
        expect(x - halfWidth).toBeGreaterThanOrEqual(rightEdgeByRow.get(y) ?? 0);
        expect(x + halfWidth).toBeLessThanOrEqual(NARROWEST_CHART_WIDTH);
        rightEdgeByRow.set(y, x + halfWidth);
      }
      expect(rightEdgeByRow.size).toBeGreaterThanOrEqual(3);
    },
  );
});

describe('heatmap', () => {
  const june = 2027 * 12 + 5;

  function layoutJune(range) {
    const timeline = buildTimeline([buildEpisode({ occurredAt: '2027-06-01T12:00:00Z' })]);
    const summaries = summarizeDays(timeline, getMonthRange(june));
    return layoutHeatmap(june, { width: 700, range, summaries, formatter });
  }

  test('puts a Tuesday in the second column', () => {
    expect(layoutJune(getMonthRange(june)).cells[0]).toMatchObject({ dayOfMonth: 1, x: 100 });
  });

  test('shows no data for a day outside the range', () => {
    const range = { from: parseDayIndex('2027-06-02'), to: parseDayIndex('2027-06-30') };

    expect(layoutJune(range).cells[0]).toMatchObject({ isInRange: false, summary: undefined });
  });
});
