import * as v from 'valibot';

import { parseJson } from '@/lib/parse-json';
import type { KeyValueStorage } from '@/services/service-types';

import { versionSchema } from './schemas';
import { SETTINGS_KEY } from './storage-keys';
import type { ReadResult } from './storage-reads';

const versionedSettingsSchema = v.looseObject({ schemaVersion: versionSchema });

/** The stored settings of any version: only `schemaVersion` is known to be there. */
export type VersionedSettings = v.InferOutput<typeof versionedSettingsSchema>;

/**
 * Upgrades every key but `settings` by one version, and returns the upgraded settings. It must be
 * idempotent, because it runs again if the app stops before the new version is stored.
 */
export type Migration = (
  storage: KeyValueStorage,
  settings: VersionedSettings,
) => Promise<VersionedSettings>;

/** Index 0 upgrades version 1 to 2, index 1 upgrades 2 to 3, and so on. */
const MIGRATIONS: readonly Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function parseVersionedSettings(result: ReadResult): VersionedSettings | null {
  const value = result.status === 'present' ? parseJson(result.text) : null;
  return v.is(versionedSettingsSchema, value) ? value : null;
}

export async function runMigrations(
  storage: KeyValueStorage,
  storedSettings: VersionedSettings,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  let settings = storedSettings;
  for (const migrate of migrations.slice(storedSettings.schemaVersion - 1)) {
    settings = { ...(await migrate(storage, settings)), schemaVersion: settings.schemaVersion + 1 };
    await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }
}
