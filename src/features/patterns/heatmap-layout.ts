import { getShadeColors } from '@/constants/intensity-shades';
import {
  countDays,
  getMonthRange,
  getWeekdayIndex,
  isDayInRange,
  type DayIndex,
  type DayRange,
  type MonthIndex,
} from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';
import { listIntegers } from '@/lib/numbers';

import type { DaySummary } from './day-summaries';
import { createLabel, type Drawing, type Shape } from './drawing';

export const LEGEND_CAPTION = "Day's highest";

const HEADER_HEIGHT_RATIO = 0.44;

/** `x`, `y` and `size` include the gap around the cell, so adjacent cells touch. */
export type DayCell = {
  dayIndex: DayIndex;
  dayOfMonth: number;
  x: number;
  y: number;
  size: number;
  isInRange: boolean;
  summary: DaySummary | undefined;
};

type Options = {
  width: number;
  /** A day outside it shows its date with no outline and no data. */
  range: DayRange;
  summaries: ReadonlyMap<DayIndex, DaySummary>;
  formatter: DateFormatter;
};

export type HeatmapLayout = Drawing & { cells: DayCell[] };

/** Returns a rounded square that is `inset` inside the bounds of `cell`. */
export function createCellRect({ x, y, size }: DayCell, inset: number): Shape & { type: 'rect' } {
  const side = size - 2 * inset;
  const rx = size * 0.28 - inset;
  return { type: 'rect', x: x + inset, y: y + inset, width: side, height: side, rx };
}

function createBackground(cell: DayCell): Shape {
  const rect = createCellRect(cell, cell.size * 0.04);
  if (cell.summary) return { ...rect, fill: getShadeColors(cell.summary.maxIntensity).background };
  return cell.isInRange ? { ...rect, stroke: 'hairline', strokeWidth: 1 } : rect;
}

function createDateLabel({ x, y, size, dayOfMonth, summary }: DayCell): Shape {
  return createLabel(
    String(dayOfMonth),
    { x: x + size * 0.18, y: y + size * 0.35, fontSize: size * 0.22 },
    { anchor: 'start', fill: summary && getShadeColors(summary.maxIntensity).foreground },
  );
}

function createIntensityLabel({ x, y, size, summary }: DayCell): Shape | null {
  if (!summary) return null;
  return createLabel(
    String(summary.maxIntensity),
    { x: x + size * 0.52, y: y + size * 0.77, fontSize: size * 0.38 },
    { weight: 'bold', fill: getShadeColors(summary.maxIntensity).foreground },
  );
}

export function layoutHeatmap(monthIndex: MonthIndex, options: Options): HeatmapLayout {
  const { width, range, summaries, formatter } = options;
  const month = getMonthRange(monthIndex);
  const size = width / 7;
  const headerHeight = size * HEADER_HEIGHT_RATIO;
  const firstColumn = getWeekdayIndex(month.from);

  const cells = listIntegers(month.from, month.to).map((dayIndex, offset): DayCell => {
    const isInRange = isDayInRange(dayIndex, range);
    return {
      dayIndex,
      dayOfMonth: offset + 1,
      x: ((firstColumn + offset) % 7) * size,
      y: headerHeight + Math.floor((firstColumn + offset) / 7) * size,
      size,
      isInRange,
      summary: isInRange ? summaries.get(dayIndex) : undefined,
    };
  });
  const header = listIntegers(0, 6).map((column) =>
    createLabel(
      formatter.formatWeekday(column, 'narrowWeekday'),
      { x: (column + 0.5) * size, y: size * 0.28, fontSize: size * 0.25 },
      { weight: 'semibold' },
    ),
  );

  const height = headerHeight + Math.ceil((firstColumn + countDays(month)) / 7) * size;
  // Shapes are grouped by type, so a change of month updates elements instead of replacing them.
  const shapes = [
    ...header,
    ...cells.map(createBackground),
    ...cells.map(createDateLabel),
    ...cells.map(createIntensityLabel).filter((label) => label !== null),
  ];
  return { width, height, cells, shapes };
}
