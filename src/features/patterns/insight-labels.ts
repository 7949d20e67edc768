import { countDays } from '@/lib/calendar-math';
import type { DateFormatter } from '@/lib/date-formatter';
import { formatCount, formatDecimal } from '@/lib/numbers';

import type { Bar } from './bar-chart-layout';
import { DAY_PARTS } from './day-parts';
import type { Insights } from './insights';
import { TOP_TRIGGER_COUNT, type TriggerStatistics } from './trigger-insights';

export type SummaryFigure = {
  label: string;
  /** Null when no episode has a value to average. */
  value: string | null;
  unit?: { short: string; spoken: string };
  /** States what the value is computed from. */
  basis: string;
};

export const NOT_RECORDED_TEXT = 'Not recorded';

export function listSummaryFigures(insights: Insights): SummaryFigure[] {
  const { episodeCount, daysWithEpisodes, range, intensity, duration } = insights;
  return [
    {
      label: 'Episodes',
      value: String(episodeCount),
      basis: `on ${daysWithEpisodes} of ${formatCount(countDays(range), 'day')}`,
    },
    {
      label: 'Average intensity',
      value: intensity && formatDecimal(intensity.mean),
      basis: intensity ? `lowest ${intensity.minimum}, highest ${intensity.maximum}` : '',
    },
    {
      label: 'Average duration',
      value: duration && formatDecimal(duration.mean),
      unit: { short: 'min', spoken: 'minutes' },
      basis: duration ? `median ${formatDecimal(duration.median)}, ${duration.count} recorded` : '',
    },
  ];
}

export function listTriggerFigures({ count, meanIntensity }: TriggerStatistics): string[] {
  return [formatCount(count, 'episode'), `mean ${formatDecimal(meanIntensity)}`];
}

/** Returns null unless a trigger outside the top five has the same count as the fifth. */
export function describeTriggerTies({ rankedTriggers }: Insights): string | null {
  const lastCount = rankedTriggers.at(TOP_TRIGGER_COUNT - 1)?.count;
  const tied = rankedTriggers.slice(TOP_TRIGGER_COUNT).filter(({ count }) => count === lastCount);
  if (tied.length === 0) return null;
  const verb = tied.length === 1 ? 'has' : 'have';
  return `${formatCount(tied.length, 'more trigger')} also ${verb} ${formatCount(tied[0].count, 'episode')}.`;
}

export function describeUntagged({ untaggedCount, episodeCount }: Insights): string | null {
  if (untaggedCount === 0) return null;
  const verb = untaggedCount === 1 ? 'has' : 'have';
  return `${untaggedCount} of ${formatCount(episodeCount, 'episode')} ${verb} no trigger.`;
}

export type BarSeries = { title: string; bars: Bar[] };

export function createBarSeries(
  insights: Insights,
  formatter: DateFormatter,
): Record<'timeOfDay' | 'weekday' | 'intensity', BarSeries> {
  return {
    timeOfDay: {
      title: 'Time of day',
      bars: DAY_PARTS.map(({ name, hours }, index) => ({
        name,
        label: name,
        sublabel: hours,
        count: insights.countsByDayPart[index],
      })),
    },
    weekday: {
      title: 'Weekday',
      bars: insights.countsByWeekday.map((count, index) => ({
        name: formatter.formatWeekday(index, 'weekday'),
        label: formatter.formatWeekday(index, 'shortWeekday'),
        count,
      })),
    },
    intensity: {
      title: 'Episodes by intensity',
      bars: insights.countsByIntensity.map((count, index) => ({
        name: `Intensity ${index + 1}`,
        label: String(index + 1),
        count,
      })),
    },
  };
}
