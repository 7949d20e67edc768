import type { Database } from './database';
import type { ActionContext } from './journal-state';
import type { Trigger } from './schemas';
import { buildTimeline } from './timeline';
import { findTriggerNameError } from './trigger-names';

export type TriggerActions = {
  createTrigger(name: string): Promise<Trigger>;
  renameTrigger(triggerId: string, name: string): Promise<void>;
  setTriggerArchived(triggerId: string, archived: boolean): Promise<void>;
  deleteTrigger(triggerId: string): Promise<void>;
};

type TriggerList = readonly Trigger[];

function assertValidName(name: string, triggers: TriggerList, renamedId?: string): void {
  const error = findTriggerNameError(name, triggers, renamedId);
  if (error) throw new Error(`Invalid trigger name: ${error}`);
}

function patchTrigger(triggers: TriggerList, id: string, patch: Partial<Trigger>): TriggerList {
  return triggers.map((trigger) => (trigger.id === id ? { ...trigger, ...patch } : trigger));
}

export function createTriggerActions(context: ActionContext): TriggerActions {
  const { store, enqueueWrite, createId, getCurrentTime } = context;

  function updateTriggers(transform: (triggers: TriggerList) => TriggerList): Promise<void> {
    return enqueueWrite((database) => database.triggers.updateValue(transform));
  }

  async function removeTriggerReferences(database: Database, triggerId: string): Promise<void> {
    await database.episodes.replaceEpisodes(
      (episode) => episode.triggerIds.includes(triggerId),
      (episode) => ({
        ...episode,
        triggerIds: episode.triggerIds.filter((id) => id !== triggerId),
      }),
    );
    store.setState({ timeline: buildTimeline(database.episodes.listEpisodes()) });
  }

  return {
    async createTrigger(name) {
      const createdAt = getCurrentTime().toISOString();
      const trigger = { id: createId(), name: name.trim(), archived: false, createdAt };
      await updateTriggers((triggers) => {
        assertValidName(name, triggers);
        return [...triggers, trigger];
      });
      return trigger;
    },

    renameTrigger: (triggerId, name) =>
      updateTriggers((triggers) => {
        assertValidName(name, triggers, triggerId);
        return patchTrigger(triggers, triggerId, { name: name.trim() });
      }),

    setTriggerArchived: (triggerId, archived) =>
      updateTriggers((triggers) => patchTrigger(triggers, triggerId, { archived })),

    async deleteTrigger(triggerId) {
      await updateTriggers((triggers) => triggers.filter((trigger) => trigger.id !== triggerId));
      // Readers ignore unknown ids, so the deletion has succeeded even if this cleanup fails.
      await enqueueWrite((database) => removeTriggerReferences(database, triggerId)).catch(
        () => undefined,
      );
    },
  };
}
