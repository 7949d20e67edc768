import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createGatedSink } from '@/features/diagnostics/gated-sink';
import { toLocalTime } from '@/lib/calendar-math';
import { createSerialQueue } from '@/lib/serial-queue';
import { readZoneSignature } from '@/lib/zone-signature';
import type { DiagnosticsSink, Services } from '@/services/service-types';

import { deleteStoredData, IncompleteDeletionError, markDeletionPending } from './data-deletion';
import { openDatabase, type Database, type EnqueueWrite } from './database';
import { NewerSchemaError } from './document-decoders';
import { createEpisodeActions, type EpisodeActions } from './episode-actions';
import { createImportActions, type ImportActions } from './import-actions';
import {
  areDiagnosticsEnabled,
  CLOSED_SNAPSHOT,
  readSnapshot,
  type ClockState,
  type JournalState,
  type OpenFailure,
} from './journal-state';
import { createPreferenceActions, type PreferenceActions } from './preference-actions';
import { buildTimeline, listEpisodes } from './timeline';
import { createTriggerActions, type TriggerActions } from './trigger-actions';

/** Every action resolves once its change is stored, and rejects if it could not be stored. */
export type Journal = EpisodeActions &
  TriggerActions &
  PreferenceActions &
  ImportActions & {
    store: StoreApi<JournalState>;
    /** Honours the `diagnosticsEnabled` setting. Features report through this sink only. */
    diagnostics: DiagnosticsSink;
    /** Loads the stored data. It never rejects: the outcome is the store's `status`. */
    loadData(): Promise<void>;
    deleteAllData(): Promise<void>;
    /** Picks up a change of local day, zone or locale. */
    refreshClock(): void;
  };

type JournalServices = Pick<
  Services,
  'storage' | 'files' | 'diagnostics' | 'createId' | 'readLocale'
>;

function classifyOpenError(error: unknown): OpenFailure {
  if (error instanceof NewerSchemaError) return 'newer-version';
  if (error instanceof IncompleteDeletionError) return 'deletion-incomplete';
  return 'storage-unavailable';
}

export function createJournal(services: JournalServices, getCurrentTime: () => Date): Journal {
  const store = createStore<JournalState>(() => ({
    status: 'loading',
    generation: 0,
    timeline: [],
    ...CLOSED_SNAPSHOT,
    ...readClock(),
  }));
  const diagnostics = createGatedSink(services.diagnostics, () =>
    areDiagnosticsEnabled(store.getState()),
  );
  const enqueueTask = createSerialQueue();
  let database: Database | null = null;

  function readClock(): ClockState {
    const locale = services.readLocale();
    // Read before `today`, because it evicts the engine's cached offsets.
    const zoneSignature = `${locale.timeZone}:${readZoneSignature()}`;
    return { locale, zoneSignature, today: toLocalTime(getCurrentTime()).dayIndex };
  }

  function refreshClock(): void {
    const { today, locale, zoneSignature } = readClock();
    store.setState((state) => ({
      today,
      zoneSignature,
      locale: shallow(locale, state.locale) ? state.locale : locale,
      timeline:
        zoneSignature === state.zoneSignature
          ? state.timeline
          : buildTimeline(listEpisodes(state.timeline)),
    }));
  }

  function closeDatabase(error: unknown): void {
    database = null;
    store.setState({ ...CLOSED_SNAPSHOT, timeline: [], status: classifyOpenError(error) });
  }

  async function reopenDatabase(): Promise<void> {
    try {
      database = await openDatabase(services);
    } catch (error) {
      closeDatabase(error);
      return;
    }
    store.setState({
      ...readSnapshot(database),
      timeline: buildTimeline(database.episodes.listEpisodes()),
      status: 'ready',
      generation: store.getState().generation + 1,
    });
    if (store.getState().hasUnreadableEpisodes) diagnostics.report('storage_error', 'read_failed');
  }

  const enqueueWrite: EnqueueWrite = (operation) =>
    enqueueTask(async () => {
      if (!database) throw new Error(`Cannot write while status is "${store.getState().status}".`);
      try {
        return await operation(database);
      } catch (error) {
        diagnostics.report('storage_error', 'write_failed');
        throw error;
      } finally {
        if (database) store.setState(readSnapshot(database));
      }
    });

  async function deleteAllData({ settings }: Database): Promise<void> {
    const { diagnosticsEnabled } = settings.value;
    try {
      // A full store rejects the marker but can still remove keys.
      await markDeletionPending(services.storage, diagnosticsEnabled).catch(() => undefined);
      await deleteStoredData(services, diagnosticsEnabled);
    } catch (error) {
      // Writes must stop here: the marker would delete them at the next launch.
      closeDatabase(error);
      throw error;
    }
    await reopenDatabase();
  }

  const context = { store, enqueueWrite, createId: services.createId, getCurrentTime };
  return {
    store,
    diagnostics,
    refreshClock,
    loadData: () => enqueueTask(reopenDatabase),
    deleteAllData: () => enqueueWrite(deleteAllData),
    ...createEpisodeActions(context),
    ...createTriggerActions(context),
    ...createPreferenceActions(context),
    ...createImportActions(context),
  };
}
