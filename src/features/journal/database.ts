import { deleteStoredData, type PersistenceServices } from './data-deletion';
import { decodeSettings, decodeTriggers } from './document-decoders';
import { EpisodePages } from './episode-pages';
import { parseVersionedSettings, runMigrations, SCHEMA_VERSION } from './migrations';
import type { Settings, Trigger } from './schemas';
import { SETTINGS_KEY, TRIGGERS_KEY } from './storage-keys';
import { readKey, type ReadResult } from './storage-reads';
import { StoredDocument } from './stored-document';

export type Database = {
  settings: StoredDocument<Settings>;
  triggers: StoredDocument<readonly Trigger[]>;
  episodes: EpisodePages;
};

/** Runs `operation` on the write queue, after every operation that was queued before it. */
export type EnqueueWrite = <Result>(
  operation: (database: Database) => Promise<Result>,
) => Promise<Result>;

/** Completes a pending deletion or migration, and returns the read of `settings` after it. */
async function prepareStorage(services: PersistenceServices): Promise<ReadResult> {
  const settingsRead = await readKey(services.storage, SETTINGS_KEY);
  const stored = parseVersionedSettings(settingsRead);
  if (!stored || stored.schemaVersion > SCHEMA_VERSION) return settingsRead;

  if (stored.deletionPending === true) {
    await deleteStoredData(services, stored.diagnosticsEnabled === true);
  } else if (stored.schemaVersion < SCHEMA_VERSION) {
    await runMigrations(services.storage, stored);
  } else {
    return settingsRead;
  }
  return readKey(services.storage, SETTINGS_KEY);
}

export async function openDatabase(services: PersistenceServices): Promise<Database> {
  const { storage } = services;
  const settingsRead = await prepareStorage(services);
  const settings = new StoredDocument(storage, SETTINGS_KEY, decodeSettings, settingsRead);
  const [triggersRead, episodes] = await Promise.all([
    readKey(storage, TRIGGERS_KEY),
    EpisodePages.loadPages(storage),
  ]);
  const triggers = new StoredDocument(storage, TRIGGERS_KEY, decodeTriggers, triggersRead);
  return { settings, triggers, episodes };
}
