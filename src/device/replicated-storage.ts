import type { Directory } from 'expo-file-system';

import { parseJson } from '@/lib/parse-json';
import type { KeyValueStorage } from '@/services/service-types';

import { ReplicaFiles } from './replica-files';

/**
 * Keeps a file replica of each value in `primary`. AsyncStorage discards its whole store after a
 * failed open (Android) or a corrupt manifest (iOS), and one key after a failed read (iOS).
 */
export function createReplicatedStorage(
  primary: KeyValueStorage,
  directory: Directory,
): KeyValueStorage {
  async function setItem(key: string, value: string): Promise<void> {
    const replica = new ReplicaFiles(directory, key);
    replica.beginWrite(value);
    await primary.setItem(key, value);
    replica.commitWrite();
  }

  async function getItem(key: string): Promise<string | null> {
    const replica = new ReplicaFiles(directory, key);
    const primaryValue = await primary.getItem(key).catch((error: unknown) => {
      if (replica.hasValue) return null;
      throw error;
    });
    const isPrimaryValid = primaryValue !== null && parseJson(primaryValue) !== undefined;
    if (isPrimaryValid && replica.hasValue && !replica.hasPendingWrite) return primaryValue;

    // A copy is missing or corrupt, or a write did not commit. The replica has the committed value.
    const value = (await replica.readValue()) ?? primaryValue;
    // A failed repair is repeated by the next read.
    if (value !== null) await setItem(key, value).catch(() => undefined);
    return value;
  }

  async function removeItem(key: string): Promise<void> {
    new ReplicaFiles(directory, key).deleteFiles();
    await primary.removeItem(key);
  }

  return { getItem, setItem, removeItem };
}
