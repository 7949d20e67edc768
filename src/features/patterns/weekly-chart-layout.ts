import { MAX_INTENSITY, MIN_INTENSITY } from '@/features/journal/schemas';
import { getYear } from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';
import { clampNumber, formatDecimal } from '@/lib/numbers';

import {
  createLabel,
  estimateMaxTextWidth,
  VALUE_LABEL_STYLE,
  type Drawing,
  type Shape,
} from './drawing';
import type { WeekStatistics } from './insights';

const GRIDLINE_INTENSITIES = [MIN_INTENSITY, 5, MAX_INTENSITY];
const MAX_WEEKS_WITHOUT_YEAR = 52;
const MARKER_RADIUS = 4;

export const WEEKLY_CHART_TITLE = 'Weekly average intensity';

type Options = { width: number; plotHeight: number; fontSize: number; formatter: DateFormatter };

type Plot = Options & {
  left: number;
  top: number;
  bottom: number;
  weekWidth: number;
  getX(weekIndex: number): number;
  getY(intensity: number): number;
};

export type WeeklyChartLayout = Drawing & {
  /** Explains the chart's marks. */
  caption: string;
  findWeekIndex(x: number): number;
  createCursor(weekIndex: number): Shape;
};

function createPlot(weekCount: number, options: Options): Plot {
  const left = options.fontSize * 1.2 + 10;
  const top = options.fontSize + 10;
  const bottom = top + options.plotHeight;
  const weekWidth = (options.width - left - 2 * MARKER_RADIUS - 2) / weekCount;
  const intensityHeight = options.plotHeight / (MAX_INTENSITY - MIN_INTENSITY);
  return {
    ...options,
    left,
    top,
    bottom,
    weekWidth,
    getX: (weekIndex) => left + MARKER_RADIUS + (weekIndex + 0.5) * weekWidth,
    getY: (intensity) => bottom - (intensity - MIN_INTENSITY) * intensityHeight,
  };
}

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

/** An empty week breaks the line. A zero-length segment draws an isolated week as a dot. */
function createLinePath(weeks: readonly WeekStatistics[], plot: Plot): string {
  return weeks
    .map(({ meanIntensity }, index) => {
      if (meanIntensity === null) return '';
      const point = `${plot.getX(index).toFixed(1)} ${plot.getY(meanIntensity).toFixed(1)}`;
      return index > 0 && weeks[index - 1].count > 0 ? `L${point}` : `M${point}h.01`;
    })
    .join('');
}

function createMarker(week: WeekStatistics, weekIndex: number, plot: Plot): Shape[] {
  if (week.meanIntensity === null) return [];
  const centre = { cx: plot.getX(weekIndex), cy: plot.getY(week.meanIntensity) };
  const r = clampNumber(plot.weekWidth / 6, 2.5, MARKER_RADIUS);
  const fill = week.isPartial ? 'panel' : 'accent';
  return [{ type: 'circle', ...centre, r, fill, stroke: 'accent', strokeWidth: r / 2 }];
}

/** Returns evenly spaced week indexes whose date labels neither overlap nor leave the drawing. */
function selectDatedWeeks(weeks: readonly WeekStatistics[], plot: Plot): number[] {
  const sampleDates = weeks
    .slice(-4)
    .map((week) => plot.formatter.formatDay(week.startDay, 'shortDayMonth'));
  const labelWidth = estimateMaxTextWidth(sampleDates, plot.fontSize) + plot.fontSize / 2;
  const stride = Math.ceil(labelWidth / plot.weekWidth);
  const lastIndex = weeks.findLastIndex(
    (_, index) => plot.getX(index) + labelWidth / 2 <= plot.width,
  );
  const indexes: number[] = [];
  for (let index = lastIndex; index >= 0 && plot.getX(index) >= labelWidth / 2; index -= stride) {
    indexes.unshift(index);
  }
  return indexes;
}

function formatMean({ meanIntensity }: WeekStatistics): string {
  return meanIntensity === null ? '–' : formatDecimal(meanIntensity);
}

function formatWeekCount({ count }: WeekStatistics): string {
  return `(${count})`;
}

/** When `isDense`, only the dated weeks get a value and a count, and both go under the date. */
function createWeekLabels(
  weeks: readonly WeekStatistics[],
  plot: Plot,
  { datedIndexes, isDense }: { datedIndexes: number[]; isDense: boolean },
): Shape[] {
  const { fontSize, formatter } = plot;
  const dateRows = [(week: WeekStatistics) => formatter.formatDay(week.startDay, 'shortDayMonth')];
  if (weeks.length > MAX_WEEKS_WITHOUT_YEAR) dateRows.push((week) => `${getYear(week.startDay)}`);
  const getRowY = (row: number): number => plot.bottom + 8 + (row + 1) * (fontSize + 3);

  return (isDense ? datedIndexes : Array.from(weeks.keys())).flatMap((index) => {
    const week = weeks[index];
    const x = plot.getX(index);
    const labels = datedIndexes.includes(index)
      ? dateRows.map((format, row) => createLabel(format(week), { x, y: getRowY(row), fontSize }))
      : [];
    const countY = getRowY(dateRows.length + (isDense ? 1 : 0));
    labels.push(createLabel(formatWeekCount(week), { x, y: countY, fontSize }));
    if (isDense || week.meanIntensity !== null) {
      const y = isDense ? getRowY(dateRows.length) : plot.getY(week.meanIntensity ?? 0) - 10;
      labels.push(createLabel(formatMean(week), { x, y, fontSize }, VALUE_LABEL_STYLE));
    }
    return labels;
  });
}

export function layoutWeeklyChart(
  weeks: readonly WeekStatistics[],
  options: Options,
): WeeklyChartLayout {
  const plot = createPlot(weeks.length, options);
  const isDense = plot.weekWidth < estimateMaxTextWidth(weeks.map(formatWeekCount), plot.fontSize);
  const datedIndexes = selectDatedWeeks(weeks, plot);
  const labels = createWeekLabels(weeks, plot, { datedIndexes, isDense });

  // Markers for every week would merge into a band on a long, full range.
  const pointCount = weeks.filter((week) => week.count > 0).length;
  const hasAllMarkers = pointCount * 2 * MARKER_RADIUS <= plot.width;
  const markers = weeks.flatMap((week, index) =>
    hasAllMarkers || week.isPartial || datedIndexes.includes(index)
      ? createMarker(week, index, plot)
      : [],
  );
  const line: Shape = {
    type: 'path',
    d: createLinePath(weeks, plot),
    stroke: 'accent',
    strokeWidth: clampNumber(plot.weekWidth / 3, 0.6, 2),
  };

  const rowCount = 2 + Number(isDense) + Number(weeks.length > MAX_WEEKS_WITHOUT_YEAR);
  const labelsCaption = isDense
    ? "Under a date: that week's average (episodes)."
    : 'Episodes in brackets.';
  return {
    width: plot.width,
    height: plot.bottom + 12 + rowCount * (plot.fontSize + 3),
    shapes: [...createGridlines(plot), line, ...markers, ...labels],
    caption: `Weeks start on Monday. ${labelsCaption} Hollow: part of a week.`,
    findWeekIndex: (x) =>
      clampNumber(Math.round((x - plot.getX(0)) / plot.weekWidth), 0, weeks.length - 1),
    createCursor: (weekIndex) => ({
      type: 'path',
      d: `M${plot.getX(weekIndex)} ${plot.top}V${plot.bottom}`,
      stroke: 'chartBar',
      strokeWidth: 2,
    }),
  };
}
