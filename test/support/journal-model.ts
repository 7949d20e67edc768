import * as fc from 'fast-check';

import { createBackupMerger } from '@/features/backup/backup-merger';

import { buildEpisode, buildTrigger } from './builders';

/** Every note and trigger name contains this, so a search of the disk finds any that remain. */
export const SECRET_TEXT = 'secret';

/** The model is a flat object: `episode:<id>` and `trigger:<id>` records, and the opt-out. */
export const EMPTY_MODEL = { diagnosticsEnabled: true };

export function readModel(journal) {
  const { timeline, triggers, settings } = journal.store.getState();
  const model = { diagnosticsEnabled: settings.diagnosticsEnabled };
  for (const { id, name, archived } of triggers) model[`trigger:${id}`] = { name, archived };
  for (const { episode } of timeline) {
    const triggerIds = episode.triggerIds.filter((id) => `trigger:${id}` in model);
    model[`episode:${episode.id}`] = {
      intensity: episode.intensity,
      notes: episode.notes,
      triggerIds,
    };
  }
  return model;
}

function listIds(model, kind) {
  const keys = Object.keys(model).filter((key) => key.startsWith(`${kind}:`));
  return keys.map((key) => key.slice(kind.length + 1));
}

function patchRecord(model, key, changes) {
  return { ...model, [key]: { ...model[key], ...changes } };
}

function omitRecord(model, omittedKey) {
  return Object.fromEntries(Object.entries(model).filter(([key]) => key !== omittedKey));
}

function removeTrigger(model, triggerId) {
  const remaining = omitRecord(model, `trigger:${triggerId}`);
  for (const id of listIds(model, 'episode')) {
    const episode = model[`episode:${id}`];
    const triggerIds = episode.triggerIds.filter((otherId) => otherId !== triggerId);
    remaining[`episode:${id}`] = { ...episode, triggerIds };
  }
  return remaining;
}

function planRestore({ model, newId, choice }) {
  const trigger = buildTrigger(`${SECRET_TEXT} ${newId}`, { id: newId });
  const fields = { intensity: 5, notes: SECRET_TEXT, triggerIds: [newId] };
  const ids = Array.from({ length: choice % 2 ? 3 : 70 }, (_, index) => `${newId}-${index}`);
  const merger = createBackupMerger({
    preferences: { defaultIntensity: 5, hapticsEnabled: true, diagnosticsEnabled: true },
    triggers: [trigger],
    episodes: ids.map((id) => buildEpisode({ id, ...fields })),
  });
  return {
    runOperation: (journal) => journal.importRecords(merger),
    expectedModel: {
      ...patchRecord(model, `trigger:${newId}`, { name: trigger.name, archived: false }),
      ...Object.fromEntries(ids.map((id) => [`episode:${id}`, fields])),
    },
  };
}

/** Each planner returns the call to make on a journal and the model that must result from it. */
const PLANNERS = {
  log: ({ model, newId, choice }) => ({
    runOperation: (journal) => journal.logEpisode((choice % 10) + 1),
    expectedModel: patchRecord(model, `episode:${newId}`, {
      intensity: (choice % 10) + 1,
      notes: '',
      triggerIds: [],
    }),
  }),
  undo: ({ model }) =>
    PLANNERS.deleteEpisode({ model, episodeId: listIds(model, 'episode').at(-1) }),
  editEpisode: ({ model, episodeId, triggerId, choice }) => {
    // The long note moves a small page across the 1,024-character threshold of iOS.
    const changes = {
      notes: SECRET_TEXT.repeat(choice % 2 ? 1 : 300),
      triggerIds: triggerId ? [triggerId] : [],
    };
    return {
      runOperation: (journal) => journal.updateEpisode(episodeId, changes),
      expectedModel: patchRecord(model, `episode:${episodeId}`, changes),
    };
  },
  deleteEpisode: ({ model, episodeId }) => ({
    runOperation: (journal) => journal.deleteEpisode(episodeId),
    expectedModel: omitRecord(model, `episode:${episodeId}`),
  }),
  logDuringEdit: (context) => {
    const edit = PLANNERS.editEpisode(context);
    const log = PLANNERS.log({ ...context, model: edit.expectedModel });
    return {
      runOperation: (journal) =>
        Promise.all([edit.runOperation(journal), log.runOperation(journal)]),
      expectedModel: log.expectedModel,
    };
  },
  createTrigger: ({ model, newId }) => ({
    runOperation: (journal) => journal.createTrigger(`${SECRET_TEXT} ${newId}`),
    expectedModel: patchRecord(model, `trigger:${newId}`, {
      name: `${SECRET_TEXT} ${newId}`,
      archived: false,
    }),
  }),
  renameTrigger: ({ model, triggerId, newId }) => ({
    runOperation: (journal) => journal.renameTrigger(triggerId, `${SECRET_TEXT} ${newId}`),
    expectedModel: patchRecord(model, `trigger:${triggerId}`, { name: `${SECRET_TEXT} ${newId}` }),
  }),
  archiveTrigger: ({ model, triggerId }) => ({
    runOperation: (journal) => journal.setTriggerArchived(triggerId, true),
    expectedModel: patchRecord(model, `trigger:${triggerId}`, { archived: true }),
  }),
  deleteTrigger: ({ model, triggerId }) => ({
    runOperation: (journal) => journal.deleteTrigger(triggerId),
    expectedModel: removeTrigger(model, triggerId),
  }),
  toggleDiagnostics: ({ model }) => ({
    runOperation: (journal) =>
      journal.updatePreferences({ diagnosticsEnabled: !model.diagnosticsEnabled }),
    expectedModel: { ...model, diagnosticsEnabled: !model.diagnosticsEnabled },
  }),
  restore: planRestore,
  deleteAll: ({ model }) => ({
    runOperation: (journal) => journal.deleteAllData(),
    expectedModel: { diagnosticsEnabled: model.diagnosticsEnabled },
  }),
  launchAfterDiscard: ({ model }) => ({
    runOperation: (journal) => journal.loadData(),
    expectedModel: model,
  }),
};

export const OPERATION_NAMES = Object.keys(PLANNERS);

const EPISODE_OPERATIONS = ['undo', 'editEpisode', 'deleteEpisode', 'logDuringEdit'];
const TRIGGER_OPERATIONS = ['renameTrigger', 'archiveTrigger', 'deleteTrigger'];

/** `choice` selects the records and values. An operation whose record is missing creates one instead. */
export function planOperation(model, { name: requestedName, choice }, newId) {
  const [episodeId, triggerId] = ['episode', 'trigger'].map((kind) => {
    const ids = listIds(model, kind);
    return ids[choice % ids.length];
  });
  let name = requestedName;
  if (!episodeId && EPISODE_OPERATIONS.includes(name)) name = 'log';
  if (!triggerId && TRIGGER_OPERATIONS.includes(name)) name = 'createTrigger';
  return { name, newId, ...PLANNERS[name]({ model, choice, newId, episodeId, triggerId }) };
}

// "Delete all" has about 20 times the storage steps of the others, so it is drawn less often.
const arbitraryName = fc.oneof(
  ...OPERATION_NAMES.map((name) => ({
    arbitrary: fc.constant(name),
    weight: name === 'deleteAll' ? 1 : 3,
  })),
);

export const arbitrarySequence = fc.noBias(
  fc.array(fc.record({ name: arbitraryName, choice: fc.nat(999) }), {
    minLength: 16,
    maxLength: 16,
  }),
);
