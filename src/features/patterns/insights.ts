import { MAX_DURATION_MINUTES, MAX_INTENSITY, type Trigger } from '@/features/journal/schemas';
import { selectRange, type Timeline } from '@/features/journal/timeline';
import { getWeekStart, type DayIndex, type DayRange } from '@/lib/calendar-math';
import { computeMean } from '@/lib/numbers';

import { DAY_PARTS, getDayPartIndex } from './day-parts';
import { createHistogram, describeHistogram, type Distribution, type Histogram } from './histogram';
import { computeTriggerInsights, type TriggerInsights } from './trigger-insights';

/** With fewer episodes, charts and statements are omitted. */
export const MIN_EPISODES_FOR_CHARTS = 3;

export type WeekStatistics = {
  /** The Monday of the ISO week. */
  startDay: DayIndex;
  count: number;
  meanIntensity: number | null;
  /** True when some days of the week are outside the range. */
  isPartial: boolean;
};

export type Insights = TriggerInsights & {
  range: DayRange;
  /** When set, every figure covers only the episodes that have this trigger. */
  filterTrigger: Trigger | null;
  episodeCount: number;
  daysWithEpisodes: number;
  intensity: Distribution | null;
  /** Covers only the episodes that have a duration. */
  duration: Distribution | null;
  /** Element 0 is intensity 1. */
  countsByIntensity: number[];
  countsByDayPart: Histogram;
  countsByWeekday: Histogram;
  /** Every week that overlaps the range, empty weeks included. */
  weeks: WeekStatistics[];
};

/** Computes every figure that Patterns and the PDF report show for `range`. */
export function computeInsights(
  timeline: Timeline,
  triggers: readonly Trigger[],
  range: DayRange,
  filterTrigger: Trigger | null = null,
): Insights {
  const rangeEntries = selectRange(timeline, range);
  const entries = filterTrigger
    ? rangeEntries.filter((entry) => entry.episode.triggerIds.includes(filterTrigger.id))
    : rangeEntries;

  const firstMonday = getWeekStart(range.from);
  const weekCount = (getWeekStart(range.to) - firstMonday) / 7 + 1;
  const countsByWeek = createHistogram(weekCount);
  const intensitySumsByWeek = createHistogram(weekCount);
  const countsByDay = createHistogram(weekCount * 7);
  const countsByWeekday = createHistogram(7);
  const countsByDayPart = createHistogram(DAY_PARTS.length);
  const intensities = createHistogram(MAX_INTENSITY + 1);
  const durations = createHistogram(MAX_DURATION_MINUTES + 1);
  let daysWithEpisodes = 0;

  for (let index = 0; index < entries.length; index++) {
    const { episode, dayIndex, minuteOfDay } = entries[index];
    const dayOffset = dayIndex - firstMonday;
    const weekdayIndex = dayOffset % 7;
    const weekIndex = (dayOffset - weekdayIndex) / 7;
    if (countsByDay[dayOffset] === 0) daysWithEpisodes += 1;
    countsByDay[dayOffset] += 1;
    countsByWeek[weekIndex] += 1;
    intensitySumsByWeek[weekIndex] += episode.intensity;
    countsByWeekday[weekdayIndex] += 1;
    countsByDayPart[getDayPartIndex(minuteOfDay)] += 1;
    intensities[episode.intensity] += 1;
    if (episode.durationMinutes !== null) durations[episode.durationMinutes] += 1;
  }

  const weeks = countsByWeek.map((count, weekIndex) => {
    const startDay = firstMonday + weekIndex * 7;
    return {
      startDay,
      count,
      meanIntensity: count === 0 ? null : computeMean(intensitySumsByWeek[weekIndex], count),
      isPartial: startDay < range.from || startDay + 6 > range.to,
    };
  });

  return {
    range,
    filterTrigger,
    episodeCount: entries.length,
    daysWithEpisodes,
    intensity: describeHistogram(intensities),
    duration: describeHistogram(durations),
    countsByIntensity: intensities.slice(1),
    countsByDayPart,
    countsByWeekday,
    weeks,
    ...computeTriggerInsights(entries, triggers),
  };
}
