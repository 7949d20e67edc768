import type { KeyValueStorage, Services } from '@/services/service-types';

import { DEFAULT_SETTINGS, OPTED_OUT_SETTINGS } from './document-decoders';
import {
  EPISODES_KEY,
  getQuarantineKey,
  getSequenceKey,
  SETTINGS_KEY,
  TRIGGERS_KEY,
} from './storage-keys';
import { readKeySequence } from './storage-reads';

export type PersistenceServices = Pick<Services, 'storage' | 'files'>;

export class IncompleteDeletionError extends Error {}

/** Removes from the last key to the first, so an interruption leaves a sequence with no new gap. */
async function removeKeySequence(storage: KeyValueStorage, baseKey: string): Promise<void> {
  const { length } = await readKeySequence(storage, baseKey);
  for (let index = length - 1; index >= 0; index--) {
    await storage.removeItem(getSequenceKey(baseKey, index));
  }
}

/** Stores the `deletionPending` marker, which makes the next launch call `deleteStoredData`. */
export async function markDeletionPending(
  storage: KeyValueStorage,
  diagnosticsEnabled: boolean,
): Promise<void> {
  const settings = { ...DEFAULT_SETTINGS, diagnosticsEnabled, deletionPending: true };
  await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** Removes every key and file, but keeps a diagnostics opt-out. The marker is cleared last. */
export async function deleteStoredData(
  { storage, files }: PersistenceServices,
  diagnosticsEnabled: boolean,
): Promise<void> {
  try {
    await removeKeySequence(storage, EPISODES_KEY);
    await storage.removeItem(TRIGGERS_KEY);
    await removeKeySequence(storage, getQuarantineKey(TRIGGERS_KEY));
    await removeKeySequence(storage, getQuarantineKey(SETTINGS_KEY));
    await files.deleteFilesBefore(Infinity);
    if (diagnosticsEnabled) await storage.removeItem(SETTINGS_KEY);
    else await storage.setItem(SETTINGS_KEY, JSON.stringify(OPTED_OUT_SETTINGS));
  } catch (cause) {
    throw new IncompleteDeletionError('A storage or file operation failed.', { cause });
  }
}
