import { selectRange, type Timeline } from '@/features/journal/timeline';
import type { DayIndex, DayRange } from '@/lib/calendar-math';
import { computeMean } from '@/lib/numbers';

export type DaySummary = { count: number; maxIntensity: number; meanIntensity: number };

/** Returns a summary for each day of `range` that has an episode. */
export function summarizeDays(timeline: Timeline, range: DayRange): Map<DayIndex, DaySummary> {
  const totals = new Map<DayIndex, { count: number; maxIntensity: number; sum: number }>();
  for (const { dayIndex, episode } of selectRange(timeline, range)) {
    const total = totals.get(dayIndex) ?? { count: 0, maxIntensity: 0, sum: 0 };
    total.count += 1;
    total.sum += episode.intensity;
    total.maxIntensity = Math.max(total.maxIntensity, episode.intensity);
    totals.set(dayIndex, total);
  }

  const summaries = new Map<DayIndex, DaySummary>();
  totals.forEach(({ count, maxIntensity, sum }, dayIndex) => {
    summaries.set(dayIndex, { count, maxIntensity, meanIntensity: computeMean(sum, count) });
  });
  return summaries;
}
