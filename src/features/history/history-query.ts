import { resolveRange, type RangeSelection } from '@/features/journal/day-ranges';
import { MIN_INTENSITY } from '@/features/journal/schemas';
import { selectRange, type Timeline, type TimelineEntry } from '@/features/journal/timeline';
import type { DayIndex } from '@/lib/calendar-math';

export type HistoryFilters = {
  dates: RangeSelection;
  triggerId: string | null;
  minIntensity: number;
};

export const NO_FILTERS: HistoryFilters = {
  dates: 'all',
  triggerId: null,
  minIntensity: MIN_INTENSITY,
};

type Query = HistoryFilters & { today: DayIndex; limit: number };

/** Returns up to `limit` matches, newest first. It stops there, so its cost is not the log's size. */
export function queryHistory(timeline: Timeline, query: Query): TimelineEntry[] {
  const { dates, triggerId, minIntensity, today, limit } = query;
  const entries =
    dates === 'all' ? timeline : selectRange(timeline, resolveRange(dates, timeline, today));
  const matches: TimelineEntry[] = [];
  for (let index = entries.length - 1; index >= 0 && matches.length < limit; index--) {
    const { intensity, triggerIds } = entries[index].episode;
    if (intensity >= minIntensity && (triggerId === null || triggerIds.includes(triggerId))) {
      matches.push(entries[index]);
    }
  }
  return matches;
}
