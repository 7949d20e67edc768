import { getYear } from '@/lib/calendar-math';
import { formatDecimal } from '@/lib/numbers';

import { createLabel, estimateMaxTextWidth, VALUE_LABEL_STYLE, type TextShape } from './drawing';
import type { WeekStatistics } from './insights';
import type { Plot } from './weekly-plot';

const MAX_WEEKS_WITHOUT_YEAR = 52;
/** Labels shrink to this fraction of the font size before they are thinned. */
const MIN_LABEL_SCALE = 0.8;
const POINT_LABEL_OFFSET = 10;

type Weeks = readonly WeekStatistics[];

export type WeekLabels = {
  labels: TextShape[];
  /** The weeks that have a date under them. */
  datedIndexes: number[];
  /** True when only the dated weeks have a mean and a count, both under the date. */
  isThinned: boolean;
};

/** Returns the baseline of text row `row` below the plot. */
function getRowY({ bottom, fontSize }: Plot, row: number): number {
  return bottom + 8 + (row + 1) * (fontSize + 3);
}

/** A label goes below a point that is lower than its neighbours, where the line cannot cross it. */
function getPointLabelY(
  mean: number,
  neighbours: (WeekStatistics | undefined)[],
  plot: Plot,
): number {
  const [previous, next] = neighbours.map((week) => week?.meanIntensity ?? mean);
  const belowY = plot.getY(mean) + POINT_LABEL_OFFSET + plot.fontSize * 0.6;
  const isBelow = (previous + next) / 2 - mean > 0.5 && belowY <= plot.bottom + POINT_LABEL_OFFSET;
  return isBelow ? belowY : plot.getY(mean) - POINT_LABEL_OFFSET;
}

function formatWeekCount({ count }: WeekStatistics): string {
  return `(${count})`;
}

/** Returns evenly spaced week indexes whose date labels neither overlap nor leave the drawing. */
function selectDatedWeeks(
  weeks: Weeks,
  { formatter, fontSize, weekWidth, width, getX }: Plot,
): number[] {
  const sampleDates = weeks
    .slice(-4)
    .map((week) => formatter.formatDay(week.startDay, 'shortDayMonth'));
  const labelWidth = estimateMaxTextWidth(sampleDates, fontSize) + fontSize / 2;
  const stride = Math.ceil(labelWidth / weekWidth);
  const lastIndex = weeks.findLastIndex((_, index) => getX(index) + labelWidth / 2 <= width);
  const indexes: number[] = [];
  for (let index = lastIndex; index >= 0 && getX(index) >= labelWidth / 2; index -= stride) {
    indexes.unshift(index);
  }
  return indexes;
}

export function layoutWeekLabels(weeks: Weeks, plot: Plot): WeekLabels {
  const { fontSize, formatter } = plot;
  const datedIndexes = selectDatedWeeks(weeks, plot);
  const fittingSize = plot.weekWidth / estimateMaxTextWidth(weeks.map(formatWeekCount), 1);
  const isThinned = fittingSize < fontSize * MIN_LABEL_SCALE;
  const hasYearRow = weeks.length > MAX_WEEKS_WITHOUT_YEAR;
  const firstValueRow = hasYearRow ? 2 : 1;

  function createAxisLabel(text: string, weekIndex: number, row: number): TextShape {
    return createLabel(text, { x: plot.getX(weekIndex), y: getRowY(plot, row), fontSize });
  }

  function createDateLabels(weekIndex: number): TextShape[] {
    const { startDay } = weeks[weekIndex];
    const date = createAxisLabel(formatter.formatDay(startDay, 'shortDayMonth'), weekIndex, 0);
    return hasYearRow ? [date, createAxisLabel(String(getYear(startDay)), weekIndex, 1)] : [date];
  }

  function createThinnedValues(weekIndex: number): TextShape[] {
    const week = weeks[weekIndex];
    const mean = week.meanIntensity === null ? '–' : formatDecimal(week.meanIntensity);
    return [
      { ...createAxisLabel(mean, weekIndex, firstValueRow), ...VALUE_LABEL_STYLE },
      createAxisLabel(formatWeekCount(week), weekIndex, firstValueRow + 1),
    ];
  }

  function createPointValues(week: WeekStatistics, weekIndex: number): TextShape[] {
    const position = { x: plot.getX(weekIndex), fontSize: Math.min(fontSize, fittingSize) };
    const count = createLabel(formatWeekCount(week), {
      ...position,
      y: getRowY(plot, firstValueRow),
    });
    if (week.meanIntensity === null) return [count];
    const y = getPointLabelY(
      week.meanIntensity,
      [weeks[weekIndex - 1], weeks[weekIndex + 1]],
      plot,
    );
    return [
      count,
      createLabel(formatDecimal(week.meanIntensity), { ...position, y }, VALUE_LABEL_STYLE),
    ];
  }

  const values = isThinned
    ? datedIndexes.flatMap(createThinnedValues)
    : weeks.flatMap(createPointValues);
  return {
    labels: [...datedIndexes.flatMap(createDateLabels), ...values],
    datedIndexes,
    isThinned,
  };
}
