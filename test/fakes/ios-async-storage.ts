import { fakeDevice } from './fake-device';

const INLINE_VALUE_THRESHOLD = 1024;

function getNativeState() {
  fakeDevice.memory.asyncStorage ??= {
    manifest: new Map(fakeDevice.disk.manifest),
    cache: new Map(),
  };
  return fakeDevice.memory.asyncStorage;
}

function writeManifest() {
  fakeDevice.beginStep();
  fakeDevice.disk.manifest = new Map(getNativeState().manifest);
}

/** Skips a file that the manifest does not list, as the native module does. */
function deleteListedFile(key) {
  const { manifest, cache } = getNativeState();
  if (manifest.get(key) !== null) return;
  fakeDevice.beginStep();
  fakeDevice.disk.valueFiles.delete(key);
  cache.delete(key);
}

/** Models `RNCAsyncStorage.mm`: a manifest of short values, and a file for each long value. */
export const iosAsyncStorage = {
  async getItem(key) {
    const { manifest, cache } = getNativeState();
    if (manifest.get(key) !== null) return manifest.get(key) ?? null;
    if (cache.has(key)) return cache.get(key);

    // A failed or empty read drops the key from the manifest.
    manifest.delete(key);
    fakeDevice.beginStep();
    if (!fakeDevice.disk.valueFiles.has(key)) return null;
    manifest.set(key, null);
    cache.set(key, fakeDevice.disk.valueFiles.get(key));
    return cache.get(key);
  },

  async setItem(key, value) {
    const { manifest, cache } = getNativeState();
    if (value.length <= INLINE_VALUE_THRESHOLD) {
      deleteListedFile(key);
      manifest.set(key, value);
      writeManifest();
      return;
    }

    // The value stays cached even if the file write fails.
    cache.set(key, value);
    fakeDevice.beginStep();
    fakeDevice.disk.valueFiles.set(key, value);
    if (manifest.get(key) !== null) {
      manifest.set(key, null);
      writeManifest();
    }
  },

  async removeItem(key) {
    deleteListedFile(key);
    if (getNativeState().manifest.delete(key)) writeManifest();
  },
};
