import type { Trigger } from './schemas';
import type { Timeline } from './timeline';
import { createTriggerIndexResolver, sortTriggersByName } from './trigger-names';

export type TriggerUsage = { trigger: Trigger; episodeCount: number };

/** Returns one element per trigger, in name order. */
export function countTriggerUsage(
  timeline: Timeline,
  triggers: readonly Trigger[],
): TriggerUsage[] {
  const sortedTriggers = sortTriggersByName(triggers);
  const resolveIndexes = createTriggerIndexResolver(sortedTriggers);
  const usage = sortedTriggers.map((trigger) => ({ trigger, episodeCount: 0 }));
  for (const { episode } of timeline) {
    for (const index of resolveIndexes(episode)) usage[index].episodeCount += 1;
  }
  return usage;
}
