import { selectRange, type Timeline } from '@/features/journal/timeline';
import type { DayIndex, DayRange } from '@/lib/calendar-math';
import { computeMean } from '@/lib/numbers';

export type DaySummary = { count: number; maxIntensity: number; intensitySum: number };

export function computeDayMean({ intensitySum, count }: DaySummary): number {
  return computeMean(intensitySum, count);
}

/** Returns a summary for each day of `range` that has an episode. */
export function summarizeDays(timeline: Timeline, range: DayRange): Map<DayIndex, DaySummary> {
  const summaries = new Map<DayIndex, DaySummary>();
  const entries = selectRange(timeline, range);
  for (let index = 0; index < entries.length; index++) {
    const { dayIndex, episode } = entries[index];
    let summary = summaries.get(dayIndex);
    if (!summary) {
      summary = { count: 0, maxIntensity: 0, intensitySum: 0 };
      summaries.set(dayIndex, summary);
    }
    summary.count += 1;
    summary.intensitySum += episode.intensity;
    if (episode.intensity > summary.maxIntensity) summary.maxIntensity = episode.intensity;
  }
  return summaries;
}
