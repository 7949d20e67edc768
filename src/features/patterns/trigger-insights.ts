import type { Trigger } from '@/features/journal/schemas';
import type { Timeline } from '@/features/journal/timeline';
import { createTriggerIndexResolver, sortTriggersByName } from '@/features/journal/trigger-names';
import { computeMean } from '@/lib/numbers';

import { DAY_PARTS, getDayPartIndex } from './day-parts';
import { createHistogram, type Histogram } from './histogram';

export const TOP_TRIGGER_COUNT = 5;

export type TriggerStatistics = {
  trigger: Trigger;
  count: number;
  meanIntensity: number;
  countsByDayPart: Histogram;
  /** The trigger that shares the most episodes with this one, if any does. */
  topPairing: { trigger: Trigger; count: number } | null;
};

export type TriggerInsights = {
  /** Every trigger that has an episode, by descending count and then by name. */
  rankedTriggers: TriggerStatistics[];
  untaggedCount: number;
};

export function computeTriggerInsights(
  entries: Timeline,
  triggers: readonly Trigger[],
): TriggerInsights {
  const sortedTriggers = sortTriggersByName(triggers);
  const resolveIndexes = createTriggerIndexResolver(sortedTriggers);
  const totals = sortedTriggers.map((trigger, nameOrder) => ({
    trigger,
    nameOrder,
    count: 0,
    intensitySum: 0,
    countsByDayPart: createHistogram(DAY_PARTS.length),
    pairCounts: createHistogram(sortedTriggers.length),
  }));
  let untaggedCount = 0;

  // Indexed loops, because `for…of` allocates an iterator per episode without a JIT.
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
    const { episode, minuteOfDay } = entries[entryIndex];
    const indexes = resolveIndexes(episode);
    if (indexes.length === 0) untaggedCount += 1;
    for (let position = 0; position < indexes.length; position++) {
      const total = totals[indexes[position]];
      total.count += 1;
      total.intensitySum += episode.intensity;
      total.countsByDayPart[getDayPartIndex(minuteOfDay)] += 1;
      for (let other = 0; other < indexes.length; other++) {
        if (other !== position) total.pairCounts[indexes[other]] += 1;
      }
    }
  }

  const rankedTriggers = totals
    .filter((total) => total.count > 0)
    .sort((left, right) => right.count - left.count || left.nameOrder - right.nameOrder)
    .map(({ trigger, count, intensitySum, countsByDayPart, pairCounts }) => {
      const pairCount = Math.max(...pairCounts);
      const pairing = { trigger: sortedTriggers[pairCounts.indexOf(pairCount)], count: pairCount };
      return {
        trigger,
        count,
        countsByDayPart,
        meanIntensity: computeMean(intensitySum, count),
        topPairing: pairCount > 0 ? pairing : null,
      };
    });
  return { rankedTriggers, untaggedCount };
}
