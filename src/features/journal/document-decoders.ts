import * as v from 'valibot';

import { parseVersionedSettings, SCHEMA_VERSION } from './migrations';
import {
  DEFAULT_PREFERENCES,
  settingsSchema,
  triggerSchema,
  type Settings,
  type Trigger,
} from './schemas';
import { parseRecordList, type ReadResult } from './storage-reads';
import type { DocumentSnapshot } from './stored-document';

export const DEFAULT_SETTINGS: Settings = { ...DEFAULT_PREFERENCES, schemaVersion: SCHEMA_VERSION };

export const OPTED_OUT_SETTINGS: Settings = { ...DEFAULT_SETTINGS, diagnosticsEnabled: false };

export class NewerSchemaError extends Error {}

/** Unreadable settings may hold an opt-out, so they decode with diagnostics off. */
export function decodeSettings(result: ReadResult): DocumentSnapshot<Settings> {
  if (result.status === 'absent') return { value: DEFAULT_SETTINGS, isIntact: true };

  const stored = parseVersionedSettings(result);
  if (stored && stored.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(`schemaVersion ${stored.schemaVersion} exceeds ${SCHEMA_VERSION}.`);
  }
  const parsed = v.safeParse(settingsSchema, stored);
  return { value: parsed.success ? parsed.output : OPTED_OUT_SETTINGS, isIntact: parsed.success };
}

export function decodeTriggers(result: ReadResult): DocumentSnapshot<readonly Trigger[]> {
  if (result.status === 'absent') return { value: [], isIntact: true };

  const list = result.status === 'present' ? parseRecordList(result.text, triggerSchema) : null;
  return { value: list?.validRecords ?? [], isIntact: list?.invalidRecords.length === 0 };
}
