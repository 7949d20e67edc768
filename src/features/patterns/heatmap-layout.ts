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

function createCellShapes(cell: DayCell): Shape[] {
  const { x, y, size, summary } = cell;
  const shade = summary && getShadeColors(summary.maxIntensity);
  const date = createLabel(
    String(cell.dayOfMonth),
    { x: x + size * 0.17, y: y + size * 0.33, fontSize: size * 0.22 },
    { anchor: 'start', fill: shade?.foreground },
  );
  if (!cell.isInRange) return [date];

  const rect = createCellRect(cell, size * 0.04);
  if (!shade) return [{ ...rect, stroke: 'hairline', strokeWidth: 1 }, date];

  const intensity = createLabel(
    String(summary.maxIntensity),
    { x: x + size * 0.52, y: y + size * 0.76, fontSize: size * 0.38 },
    { weight: 'bold', fill: shade.foreground },
  );
  return [{ ...rect, fill: shade.background }, date, intensity];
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
  return { width, height, cells, shapes: [...header, ...cells.flatMap(createCellShapes)] };
}
