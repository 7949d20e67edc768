import type { Episode } from './schemas';

export function isNewerVersion(candidate: Episode, current: Episode): boolean {
  return Date.parse(candidate.updatedAt) > Date.parse(current.updatedAt);
}

/** Returns one episode per id: the one with the latest `updatedAt`. */
export function listLatestVersions(episodes: readonly Episode[]): Episode[] {
  const episodesById = new Map<string, Episode>();
  for (const episode of episodes) {
    const duplicate = episodesById.get(episode.id);
    if (!duplicate || isNewerVersion(episode, duplicate)) episodesById.set(episode.id, episode);
  }
  return Array.from(episodesById.values());
}
