import { MAX_INTENSITY, MIN_INTENSITY } from '@/features/journal/schemas';
import { clampNumber } from '@/lib/numbers';

import { createLabel, type Drawing, type Shape } from './drawing';
import type { WeekStatistics } from './insights';
import { layoutWeekLabels } from './weekly-chart-labels';
import { createPlot, MARKER_RADIUS, type Plot, type PlotOptions } from './weekly-plot';

const GRIDLINE_INTENSITIES = [MIN_INTENSITY, 5, MAX_INTENSITY];

export const WEEKLY_CHART_TITLE = 'Weekly average intensity';

export type WeeklyChartLayout = Drawing & {
  /** Explains the chart's marks. */
  caption: string;
  findWeekIndex(x: number): number;
  createCursor(weekIndex: number): Shape;
};

function createGridlines({ left, width, fontSize, getY }: Plot): Shape[] {
  return GRIDLINE_INTENSITIES.flatMap((intensity): Shape[] => {
    const y = getY(intensity);
    const labelPosition = { x: left - 8, y: y + fontSize / 3, fontSize };
    return [
      { type: 'path', d: `M${left} ${y}H${width}`, stroke: 'hairline', strokeWidth: 1 },
      createLabel(String(intensity), labelPosition, { anchor: 'end' }),
    ];
  });
}

function createGuideLine(weekIndex: number, { getX, top, bottom }: Plot): Shape {
  return {
    type: 'path',
    d: `M${getX(weekIndex)} ${top}V${bottom + 6}`,
    stroke: 'hairline',
    strokeWidth: 1,
  };
}

/** A band behind the week, because a line would cover the decimal point of its label. */
function createCursor(weekIndex: number, { getX, bottom, weekWidth, fontSize }: Plot): Shape {
  const width = clampNumber(weekWidth, 8, fontSize * 2.5);
  return {
    type: 'rect',
    x: getX(weekIndex) - width / 2,
    y: 1,
    width,
    height: bottom + 6,
    rx: 4,
    fill: 'accentTint',
    stroke: 'shade3',
    strokeWidth: 1,
  };
}

/** An empty week breaks the line. A zero-length segment draws an isolated week as a dot. */
function createLine(weeks: readonly WeekStatistics[], plot: Plot): Shape {
  const segments = weeks.map(({ meanIntensity }, index) => {
    if (meanIntensity === null) return '';
    const point = `${plot.getX(index).toFixed(1)} ${plot.getY(meanIntensity).toFixed(1)}`;
    return index > 0 && weeks[index - 1].count > 0 ? `L${point}` : `M${point}h.01`;
  });
  const strokeWidth = clampNumber(plot.weekWidth / 3, 0.8, 2);
  return { type: 'path', d: segments.join(''), stroke: 'accent', strokeWidth };
}

/** Where markers for every week would merge into a band, only dated and partial weeks have one. */
function createMarkers(
  weeks: readonly WeekStatistics[],
  datedIndexes: number[],
  plot: Plot,
): Shape[] {
  const r = clampNumber(plot.weekWidth / 6, 2.5, MARKER_RADIUS);
  const hasAllMarkers = weeks.filter((week) => week.count > 0).length * 2 * r <= plot.width;
  return weeks.flatMap(({ meanIntensity, isPartial }, index): Shape[] => {
    if (meanIntensity === null) return [];
    if (!hasAllMarkers && !isPartial && !datedIndexes.includes(index)) return [];
    const centre = { cx: plot.getX(index), cy: plot.getY(meanIntensity) };
    const fill = isPartial ? 'panel' : 'accent';
    return [{ type: 'circle', ...centre, r, fill, stroke: 'accent', strokeWidth: r / 2 }];
  });
}

export function layoutWeeklyChart(
  weeks: readonly WeekStatistics[],
  options: PlotOptions,
): WeeklyChartLayout {
  const plot = createPlot(weeks.length, options);
  const { labels, datedIndexes, isThinned } = layoutWeekLabels(weeks, plot);
  const guideLines = isThinned ? datedIndexes.map((index) => createGuideLine(index, plot)) : [];
  const labelsCaption = isThinned
    ? "Under a date: that week's average (episodes)."
    : 'Episodes in brackets.';
  return {
    width: plot.width,
    height: Math.max(plot.bottom, ...labels.map((label) => label.y)) + plot.fontSize / 3,
    shapes: [
      ...createGridlines(plot),
      ...labels,
      ...guideLines,
      createLine(weeks, plot),
      ...createMarkers(weeks, datedIndexes, plot),
    ],
    caption: `Weeks start on Monday. ${labelsCaption} Hollow: part of a week.`,
    findWeekIndex: (x) =>
      clampNumber(Math.round((x - plot.getX(0)) / plot.weekWidth), 0, weeks.length - 1),
    createCursor: (weekIndex) => createCursor(weekIndex, plot),
  };
}
