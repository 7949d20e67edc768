import type { KeyValueStorage } from '@/services/service-types';

/** One more than `RCTInlineValueThreshold` in AsyncStorage's iOS module. */
const MIN_FILE_VALUE_LENGTH = 1025;
const MANIFEST_FLUSH_KEY = 'manifest-flush';

/**
 * On iOS, AsyncStorage keeps short values in a manifest and long values in files. Padding keeps
 * every value in a file, so a failed manifest write cannot leave an outdated value in the manifest.
 */
export function createPaddedStorage(storage: KeyValueStorage): KeyValueStorage {
  // After a failed write, the native manifest can list a new key in memory but not on disk.
  let isManifestStale = false;

  /** Writing a short value always rewrites the manifest. */
  async function flushManifest(): Promise<void> {
    await storage.setItem(MANIFEST_FLUSH_KEY, '');
    await storage.removeItem(MANIFEST_FLUSH_KEY);
    isManifestStale = false;
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (isManifestStale) await flushManifest();
    try {
      await storage.setItem(key, value.padEnd(MIN_FILE_VALUE_LENGTH));
    } catch (error) {
      isManifestStale = true;
      throw error;
    }
  }

  return {
    setItem,

    async getItem(key) {
      const value = await storage.getItem(key);
      return value?.trimEnd() || null;
    },

    async removeItem(key) {
      // Removal skips a file that the manifest does not list. This blanks the file and lists it.
      await setItem(key, '');
      await storage.removeItem(key);
    },
  };
}
