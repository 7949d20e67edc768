import { MS_PER_DAY, type DayIndex, type DayRange } from '@/lib/calendar-math';

import { selectRange, type Timeline } from './timeline';

export const RANGE_PRESETS = ['7', '30', '90', 'all'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** A preset follows the current day; a `DayRange` is fixed. */
export type RangeSelection = RangePreset | DayRange;

export const DEFAULT_RANGE_PRESET: RangePreset = '30';

/** Lower bound for a newly entered date. Stored and restored episodes can be older. */
export const EARLIEST_INPUT_DAY: DayIndex = Date.UTC(2000, 0, 1) / MS_PER_DAY;

export function formatPreset(preset: RangePreset): string {
  return preset === 'all' ? 'All' : `${preset} days`;
}

/** Returns the smallest range that contains `today` and every episode. */
export function getFullRange(timeline: Timeline, today: DayIndex): DayRange {
  if (timeline.length === 0) return { from: today, to: today };

  // A DST change across midnight can put an episode one day outside the first or last entry's day.
  const hasEpisodes = (day: DayIndex): boolean =>
    selectRange(timeline, { from: day, to: day }).length > 0;
  const firstDay = timeline[0].dayIndex;
  const lastDay = timeline[timeline.length - 1].dayIndex;
  return {
    from: Math.min(today, hasEpisodes(firstDay - 1) ? firstDay - 1 : firstDay),
    to: Math.max(today, hasEpisodes(lastDay + 1) ? lastDay + 1 : lastDay),
  };
}

export function resolveRange(
  selection: RangeSelection,
  timeline: Timeline,
  today: DayIndex,
): DayRange {
  if (typeof selection === 'object') return selection;
  if (selection === 'all') return getFullRange(timeline, today);
  return { from: today - Number(selection) + 1, to: today };
}

/** Returns the days that a From or To field accepts. */
export function getSelectableRange(timeline: Timeline, today: DayIndex): DayRange {
  const { from, to } = getFullRange(timeline, today);
  return { from: Math.min(from, EARLIEST_INPUT_DAY), to };
}

export function findRangeError(range: DayRange, selectableRange: DayRange): string | null {
  if (range.from > range.to) return "The From date can't be after the To date.";
  if (range.from < selectableRange.from) return 'Choose a From date in 2000 or later.';
  if (range.to > selectableRange.to) return "The To date can't be in the future.";
  return null;
}
