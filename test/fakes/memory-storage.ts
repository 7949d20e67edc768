export const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

export class MemoryStorage {
  values = new Map();
  /** Reads of these keys reject. */
  unreadableKeys = new Set();
  /** Every successful `setItem`, in order. */
  writes = [];
  #writesUntilFailure = Infinity;

  /** A value of `initialValues` that is not a string is stored as JSON. */
  constructor(initialValues = {}) {
    for (const [key, value] of Object.entries(initialValues)) {
      this.values.set(key, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }

  /** Makes one write reject, after `skipCount` more writes have succeeded. */
  failNextWrite(skipCount = 0) {
    this.#writesUntilFailure = skipCount;
  }

  readJson(key) {
    return JSON.parse(this.values.get(key));
  }

  async getItem(key) {
    const value = this.values.get(key) ?? null;
    if (this.unreadableKeys.has(key)) throw new Error(`Injected read failure for "${key}".`);
    if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async setItem(key, value) {
    this.#countWrite();
    this.values.set(key, value);
    this.writes.push({ key, value });
  }

  async removeItem(key) {
    this.#countWrite();
    this.values.delete(key);
    this.unreadableKeys.delete(key);
  }

  #countWrite() {
    this.#writesUntilFailure -= 1;
    if (this.#writesUntilFailure === -1) throw new Error('Injected write failure.');
  }
}
