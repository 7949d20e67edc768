import { fakeDevice } from './fake-device';
import { ANDROID_READ_LIMIT_BYTES } from './memory-storage';

/** Models `AsyncStorageModule.java`: each call is one SQLite transaction. */
export const androidAsyncStorage = {
  async getItem(key) {
    fakeDevice.beginStep();
    const value = fakeDevice.disk.databaseRows.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  },

  async setItem(key, value) {
    fakeDevice.beginStep();
    fakeDevice.disk.databaseRows.set(key, value);
  },

  async removeItem(key) {
    fakeDevice.beginStep();
    fakeDevice.disk.databaseRows.delete(key);
  },
};
