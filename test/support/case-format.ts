import dayjs from 'dayjs';

import { formatIsoDate } from '@/lib/calendar-math';

import { formatIsoWeek } from './reference-insights';

/** Converts the app's `Insights` to the shape that the case files and the reference use. */
export function toCaseFormat(insights) {
  return {
    from: formatIsoDate(insights.range.from),
    to: formatIsoDate(insights.range.to),
    count: insights.episodeCount,
    daysWithEpisodes: insights.daysWithEpisodes,
    meanIntensity: insights.intensity?.mean ?? null,
    withDuration: insights.duration?.count ?? 0,
    meanDuration: insights.duration?.mean ?? null,
    medianDuration: insights.duration?.median ?? null,
    untagged: insights.untaggedCount,
    nightMorningAfternoonEvening: insights.countsByDayPart,
    mondayToSunday: insights.countsByWeekday,
    topTriggers: insights.rankedTriggers
      .slice(0, 5)
      .map(({ trigger, count, meanIntensity }) => ({ name: trigger.name, count, meanIntensity })),
    weeks: insights.weeks.map(({ startDay, count, meanIntensity }) => ({
      week: formatIsoWeek(dayjs.utc(formatIsoDate(startDay))),
      count,
      meanIntensity,
    })),
  };
}
