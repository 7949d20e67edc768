import { MS_PER_DAY, toLocalTime, type DayRange, type LocalTime } from '@/lib/calendar-math';

import type { Episode } from './schemas';

/** An episode with `occurredAt` parsed once, in the device's current zone. */
export type TimelineEntry = LocalTime & { episode: Episode; timestamp: number };

/** Ordered oldest first: by instant, then `createdAt`, then `id`. */
export type Timeline = readonly TimelineEntry[];

function createEntry(episode: Episode): TimelineEntry {
  const instant = new Date(episode.occurredAt);
  const { dayIndex, minuteOfDay } = toLocalTime(instant);
  return { episode, timestamp: instant.getTime(), dayIndex, minuteOfDay };
}

function compareEntries(left: TimelineEntry, right: TimelineEntry): number {
  return (
    left.timestamp - right.timestamp ||
    Date.parse(left.episode.createdAt) - Date.parse(right.episode.createdAt) ||
    (left.episode.id < right.episode.id ? -1 : 1)
  );
}

/** Binary search. `predicate` must be false for a prefix of `timeline` and true for the rest. */
function findFirstIndex(timeline: Timeline, predicate: (entry: TimelineEntry) => boolean): number {
  let low = 0;
  let high = timeline.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(timeline[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function buildTimeline(episodes: readonly Episode[]): Timeline {
  return episodes.map(createEntry).sort(compareEntries);
}

export function insertEpisode(timeline: Timeline, episode: Episode): Timeline {
  const entry = createEntry(episode);
  const index = findFirstIndex(timeline, (other) => compareEntries(other, entry) > 0);
  const updated = timeline.slice();
  updated.splice(index, 0, entry);
  return updated;
}

export function removeEpisode(timeline: Timeline, episodeId: string): Timeline {
  return timeline.filter((entry) => entry.episode.id !== episodeId);
}

export function findEpisode(timeline: Timeline, episodeId: string): Episode | undefined {
  return timeline.findLast((entry) => entry.episode.id === episodeId)?.episode;
}

export function listEpisodes(timeline: Timeline): Episode[] {
  return timeline.map((entry) => entry.episode);
}

/**
 * `dayIndex` is not monotonic where a DST change crosses midnight, so the search is on `timestamp`.
 * A UTC offset is under one day, so only entries within a day of either bound need their day checked.
 */
export function selectRange(timeline: Timeline, { from, to }: DayRange): Timeline {
  const [start, innerStart, innerEnd, end] = [
    from - 1,
    from + 1,
    Math.max(from + 1, to),
    to + 2,
  ].map((utcDay) => findFirstIndex(timeline, (entry) => entry.timestamp >= utcDay * MS_PER_DAY));
  const isInRange = ({ dayIndex }: TimelineEntry): boolean => dayIndex >= from && dayIndex <= to;
  return timeline
    .slice(start, innerStart)
    .filter(isInRange)
    .concat(timeline.slice(innerStart, innerEnd), timeline.slice(innerEnd, end).filter(isInRange));
}
