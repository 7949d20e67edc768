import type { Trigger } from '@/features/journal/schemas';
import type { Timeline } from '@/features/journal/timeline';
import { sortTriggersByName } from '@/features/journal/trigger-names';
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

type TriggerTotals = {
  trigger: Trigger;
  nameOrder: number;
  count: number;
  intensitySum: number;
  countsByDayPart: Histogram;
  /** Indexed by the other trigger's `nameOrder`. */
  pairCounts: Histogram;
  /** The last entry that was counted, so an id that an episode repeats counts once. */
  lastEntryIndex: number;
};

/**
 * Adds `entries` to `totals`, and returns the number of entries with no known trigger. It allocates
 * nothing per entry, not even a `for…of` iterator, because allocation dominates without a JIT.
 */
function accumulateTotals(entries: Timeline, totals: readonly TriggerTotals[]): number {
  const totalsById = new Map(totals.map((total) => [total.trigger.id, total]));
  const matches: TriggerTotals[] = [];
  let untaggedCount = 0;

  for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
    const { episode, minuteOfDay } = entries[entryIndex];
    let matchCount = 0;
    for (let idIndex = 0; idIndex < episode.triggerIds.length; idIndex++) {
      const total = totalsById.get(episode.triggerIds[idIndex]);
      if (!total || total.lastEntryIndex === entryIndex) continue;
      total.lastEntryIndex = entryIndex;
      total.count += 1;
      total.intensitySum += episode.intensity;
      total.countsByDayPart[getDayPartIndex(minuteOfDay)] += 1;
      for (let matchIndex = 0; matchIndex < matchCount; matchIndex++) {
        total.pairCounts[matches[matchIndex].nameOrder] += 1;
        matches[matchIndex].pairCounts[total.nameOrder] += 1;
      }
      matches[matchCount] = total;
      matchCount += 1;
    }
    if (matchCount === 0) untaggedCount += 1;
  }
  return untaggedCount;
}

export function computeTriggerInsights(
  entries: Timeline,
  triggers: readonly Trigger[],
): TriggerInsights {
  const sortedTriggers = sortTriggersByName(triggers);
  const totals = sortedTriggers.map((trigger, nameOrder) => ({
    trigger,
    nameOrder,
    count: 0,
    intensitySum: 0,
    countsByDayPart: createHistogram(DAY_PARTS.length),
    pairCounts: createHistogram(sortedTriggers.length),
    lastEntryIndex: -1,
  }));
  const untaggedCount = accumulateTotals(entries, totals);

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
