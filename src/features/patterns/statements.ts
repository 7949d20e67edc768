import { countDays } from '@/lib/calendar-math';

import { DAY_PARTS } from './day-parts';
import type { Histogram } from './histogram';
import { MIN_EPISODES_FOR_CHARTS, type Insights } from './insights';

const MAX_STATEMENT_COUNT = 4;
const MIN_DAYS_FOR_WEEKDAYS = 28;
const MIN_EPISODES_FOR_WEEKDAYS = 10;
const MIN_EPISODES_FOR_LEADING_TRIGGER = 3;
const MIN_EPISODES_FOR_TRIGGER_TIME = 10;
const MIN_EPISODES_FOR_PAIR = 5;

const WEEKDAY_BUCKETS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name) => ({ name, noun: name, phrase: `on a ${name}` }));

type Breakdown = {
  counts: Histogram;
  /** `name` starts a sentence, and `noun` is the form used inside one. */
  buckets: readonly { name: string; noun: string; phrase: string }[];
  /** Completes "More episodes were in the evening than …". */
  otherBucketsPhrase: string;
};

function describeBreakdown(insights: Insights, scope: string, breakdown: Breakdown): string | null {
  const { episodeCount, filterTrigger } = insights;
  const subject = filterTrigger ? `episodes with ${filterTrigger.name}` : 'episodes';
  const maxCount = Math.max(...breakdown.counts);
  const leaders = breakdown.buckets.filter((_, index) => breakdown.counts[index] === maxCount);
  const fraction = `${maxCount} of ${episodeCount}`;

  if (maxCount * 2 > episodeCount) {
    return `Most ${subject} ${scope} were ${leaders[0].phrase} (${fraction}).`;
  }
  if (leaders.length === 1) {
    return `More ${subject} were ${leaders[0].phrase} than ${breakdown.otherBucketsPhrase} (${fraction}).`;
  }
  if (leaders.length === 2) {
    return `${leaders[0].name} and ${leaders[1].noun} each had ${fraction} ${subject}.`;
  }
  return null;
}

function describeTimeOfDay(insights: Insights, scope: string): string | null {
  return describeBreakdown(insights, scope, {
    counts: insights.countsByDayPart,
    buckets: DAY_PARTS,
    otherBucketsPhrase: 'at any other time of day',
  });
}

function describeWeekdays(insights: Insights, scope: string): string | null {
  if (countDays(insights.range) < MIN_DAYS_FOR_WEEKDAYS) return null;
  if (insights.episodeCount < MIN_EPISODES_FOR_WEEKDAYS) return null;
  return describeBreakdown(insights, scope, {
    counts: insights.countsByWeekday,
    buckets: WEEKDAY_BUCKETS,
    otherBucketsPhrase: 'on any other day of the week',
  });
}

function describeLeadingTrigger({ rankedTriggers, episodeCount }: Insights): string | null {
  const leader = rankedTriggers.at(0);
  if (!leader || leader.count < MIN_EPISODES_FOR_LEADING_TRIGGER) return null;
  if (rankedTriggers.at(1)?.count === leader.count) return null;
  return `${leader.trigger.name} was on ${leader.count} of ${episodeCount} episodes.`;
}

function describeTriggerTime({ rankedTriggers }: Insights): string | null {
  for (const { trigger, count, countsByDayPart } of rankedTriggers) {
    const index = countsByDayPart.findIndex((partCount) => partCount * 2 > count);
    if (count >= MIN_EPISODES_FOR_TRIGGER_TIME && index !== -1) {
      return `${countsByDayPart[index]} of ${count} episodes with ${trigger.name} were ${DAY_PARTS[index].phrase}.`;
    }
  }
  return null;
}

/** Under a filter, only a pair that includes the filter's trigger has its full count. */
function describeTriggerPair({ rankedTriggers, filterTrigger }: Insights): string | null {
  let statement: string | null = null;
  let countToExceed = MIN_EPISODES_FOR_PAIR - 1;
  for (const { trigger, topPairing } of rankedTriggers) {
    if (filterTrigger && trigger.id !== filterTrigger.id) continue;
    if (!topPairing || topPairing.count <= countToExceed) continue;
    countToExceed = topPairing.count;
    statement = `${trigger.name} and ${topPairing.trigger.name} were together on ${topPairing.count} episodes.`;
  }
  return statement;
}

/** `scope` names the range, for example "in the last 30 days". */
export function listStatements(insights: Insights, scope: string): string[] {
  if (insights.episodeCount < MIN_EPISODES_FOR_CHARTS) return [];
  // These two quote a trigger's total count, which a filter would understate.
  const triggerStatements = insights.filterTrigger
    ? []
    : [describeLeadingTrigger(insights), describeTriggerTime(insights)];
  return [
    describeTimeOfDay(insights, scope),
    describeWeekdays(insights, scope),
    ...triggerStatements,
    describeTriggerPair(insights),
  ]
    .filter((statement) => statement !== null)
    .slice(0, MAX_STATEMENT_COUNT);
}
