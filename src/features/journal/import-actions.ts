import type { ActionContext } from './journal-state';
import { applyPreferences } from './preference-actions';
import type { Episode, Preferences, Trigger } from './schemas';
import { buildTimeline } from './timeline';

/** Pure functions that combine outside records with the stored ones. Each must be idempotent. */
export type ImportMerger = {
  mergeTriggers(storedTriggers: readonly Trigger[]): readonly Trigger[];
  mergeEpisodes(
    storedEpisodes: readonly Episode[],
    mergedTriggers: readonly Trigger[],
  ): { added: Episode[]; updated: Episode[] };
  mergePreferences(storedPreferences: Preferences): Preferences;
};

export type ImportActions = { importRecords(merger: ImportMerger): Promise<void> };

export function createImportActions({ store, enqueueWrite }: ActionContext): ImportActions {
  return {
    importRecords: (merger) =>
      enqueueWrite(async ({ triggers, episodes, settings }) => {
        // Triggers are written before episodes, so an interruption leaves no episode without them.
        await triggers.updateValue(merger.mergeTriggers);
        await settings.updateValue((stored) =>
          applyPreferences(stored, merger.mergePreferences(stored)),
        );

        const { added, updated } = merger.mergeEpisodes(episodes.listEpisodes(), triggers.value);
        const updatesById = new Map(updated.map((episode) => [episode.id, episode]));
        try {
          await episodes.replaceEpisodes(
            (episode) => updatesById.has(episode.id),
            (episode) => updatesById.get(episode.id) ?? episode,
          );
          await episodes.appendEpisodes(added);
        } finally {
          store.setState({ timeline: buildTimeline(episodes.listEpisodes()) });
        }
      }),
  };
}
