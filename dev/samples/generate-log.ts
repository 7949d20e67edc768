import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';

import type { Episode, Trigger } from '@/features/journal/schemas';
import { getWeekdayIndex, toInstant, toLocalTime } from '@/lib/calendar-math';
import { clampNumber } from '@/lib/numbers';

import { SAMPLE_SCENARIOS, SAMPLE_TRIGGER_NAMES } from './scenarios';

export type LogOptions = { episodeCount: number; dayCount: number; seed: number; now: Date };

export type GeneratedLog = { triggers: Trigger[]; episodes: Episode[] };

/** Generates a synthetic log over the `dayCount` days up to `now`. Equal options give equal logs. */
export function generateLog({ episodeCount, dayCount, seed, now }: LogOptions): GeneratedLog {
  const generator = mersenne(seed);
  const drawInteger = (minimum: number, maximum: number): number =>
    unsafeUniformIntDistribution(minimum, maximum, generator);
  const drawChance = (percent: number): boolean => drawInteger(1, 100) <= percent;
  const drawItem = <Item>(items: readonly Item[]): Item => items[drawInteger(0, items.length - 1)];
  const drawId = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => drawInteger(0, 15).toString(16));

  const today = toLocalTime(now).dayIndex;
  const createdAt = toInstant({ dayIndex: today - dayCount, minuteOfDay: 720 }).toISOString();
  const triggers = SAMPLE_TRIGGER_NAMES.map((name) => ({
    id: drawId(),
    name,
    archived: name === 'Moving house',
    createdAt,
  }));

  function drawEpisode(): Episode {
    const dayIndex = today - drawInteger(0, dayCount - 1);
    const isWeekend = getWeekdayIndex(dayIndex) >= 5;
    const scenario = drawItem(
      SAMPLE_SCENARIOS.filter((item) => !(isWeekend && item.isWorkdayOnly)),
    );
    const minuteOfDay = drawItem(scenario.hours) * 60 + drawInteger(0, 59);
    const occurredAt = new Date(
      toInstant({ dayIndex, minuteOfDay }).getTime() + drawInteger(0, 59_999),
    ).toISOString();
    const hasDetails = drawChance(78);
    const names = scenario.triggerNames.filter((_, index) => index === 0 || drawChance(40));
    const seasonalOffset = Math.round(Math.sin(dayIndex / 20));
    return {
      id: drawId(),
      occurredAt,
      intensity: clampNumber(scenario.intensity + seasonalOffset + drawInteger(-2, 2), 1, 10),
      durationMinutes:
        hasDetails && drawChance(70) ? drawItem([5, 10, 10, 15, 20, 30, 45, 60]) : null,
      triggerIds: triggers
        .filter(({ name }) => hasDetails && names.includes(name))
        .map(({ id }) => id),
      notes: hasDetails && drawChance(55) ? drawItem(scenario.notes) : '',
      createdAt: occurredAt,
      updatedAt: occurredAt,
    };
  }

  const episodes: Episode[] = [];
  while (episodes.length < episodeCount) {
    const episode = drawEpisode();
    if (new Date(episode.occurredAt) <= now) episodes.push(episode);
  }
  episodes.sort((left, right) => (left.createdAt < right.createdAt ? -1 : 1));
  return { triggers, episodes };
}
