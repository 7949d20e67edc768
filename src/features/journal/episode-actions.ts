import * as v from 'valibot';

import { toLocalTime } from '@/lib/calendar-math';

import type { Database } from './database';
import type { ActionContext } from './journal-state';
import { episodeSchema, type Episode } from './schemas';
import { findEpisode, insertEpisode, removeEpisode } from './timeline';

export type EpisodeFields = Omit<Episode, 'id' | 'createdAt' | 'updatedAt'>;

export type EpisodeActions = {
  /** The quick log: an episode at the current time with no details. It sets `lastIntensity`. */
  logEpisode(intensity: number): Promise<Episode>;
  createEpisode(fields: EpisodeFields): Promise<Episode>;
  updateEpisode(episodeId: string, fields: Partial<EpisodeFields>): Promise<void>;
  deleteEpisode(episodeId: string): Promise<void>;
};

export function createBlankFields(intensity: number, now: Date): EpisodeFields {
  const occurredAt = now.toISOString();
  return { occurredAt, intensity, durationMinutes: null, triggerIds: [], notes: '' };
}

export function createEpisodeActions(context: ActionContext): EpisodeActions {
  const { store, enqueueWrite, createId, getCurrentTime } = context;

  async function storeEpisode(database: Database, fields: EpisodeFields): Promise<Episode> {
    const now = getCurrentTime();
    const createdAt = now.toISOString();
    const record = { ...fields, id: createId(), createdAt, updatedAt: createdAt };
    const episode = v.parse(episodeSchema, record);
    await database.episodes.appendEpisodes([episode]);
    // `today` is refreshed too, so an episode just after a clock change counts on the right day.
    const today = toLocalTime(now).dayIndex;
    store.setState(({ timeline }) => ({ today, timeline: insertEpisode(timeline, episode) }));
    return episode;
  }

  function createEpisode(fields: EpisodeFields): Promise<Episode> {
    return enqueueWrite((database) => storeEpisode(database, fields));
  }

  async function storeLastIntensity(database: Database, logged: Promise<Episode>): Promise<void> {
    const episode = await logged.catch(() => null);
    if (!episode || episode.intensity === database.settings.value.lastIntensity) return;
    await database.settings.updateValue((settings) => ({
      ...settings,
      lastIntensity: episode.intensity,
    }));
  }

  return {
    createEpisode,

    logEpisode(intensity) {
      const logged = createEpisode(createBlankFields(intensity, getCurrentTime()));
      // The log neither waits for this write nor fails with it.
      enqueueWrite((database) => storeLastIntensity(database, logged)).catch(() => undefined);
      return logged;
    },

    updateEpisode: (episodeId, fields) =>
      enqueueWrite(async (database) => {
        const current = findEpisode(store.getState().timeline, episodeId);
        if (!current) throw new Error(`No episode has episodeId "${episodeId}".`);

        // A restore keeps the later `updatedAt`, so it increases even if the clock was set back.
        const timestamp = Math.max(getCurrentTime().getTime(), Date.parse(current.updatedAt) + 1);
        const updatedAt = new Date(timestamp).toISOString();
        const updated = v.parse(episodeSchema, { ...current, ...fields, updatedAt });
        await database.episodes.replaceEpisodes(
          (episode) => episode.id === episodeId,
          () => updated,
        );
        store.setState(({ timeline }) => ({
          timeline: insertEpisode(removeEpisode(timeline, episodeId), updated),
        }));
      }),

    deleteEpisode: (episodeId) =>
      enqueueWrite(async (database) => {
        await database.episodes.replaceEpisodes(
          (episode) => episode.id === episodeId,
          () => null,
        );
        store.setState(({ timeline }) => ({ timeline: removeEpisode(timeline, episodeId) }));
      }),
  };
}
