import type { KeyValueStorage } from '@/services/service-types';

import { getQuarantineKey, getSequenceKey } from './storage-keys';
import { readKey, readKeySequence, type ReadResult } from './storage-reads';

export type DocumentSnapshot<Value> = { value: Value; isIntact: boolean };

export type DocumentDecoder<Value> = (result: ReadResult) => DocumentSnapshot<Value>;

/** A JSON value under one storage key. It changes in memory only after its write succeeds. */
export class StoredDocument<Value> {
  private snapshot: DocumentSnapshot<Value>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly decode: DocumentDecoder<Value>,
    initialRead: ReadResult,
  ) {
    this.snapshot = decode(initialRead);
  }

  get value(): Value {
    return this.snapshot.value;
  }

  get hasUnreadableData(): boolean {
    return !this.snapshot.isIntact;
  }

  /** Writes the result of `transform`, unless that is the current value itself. */
  async updateValue(transform: (value: Value) => Value): Promise<void> {
    const corruptText = this.snapshot.isIntact ? null : await this.retryRead();
    const value = transform(this.value);
    if (value === this.value) return;

    if (corruptText !== null) await this.quarantineText(corruptText);
    await this.storage.setItem(this.key, JSON.stringify(value));
    this.snapshot = { value, isIntact: true };
  }

  /** Reloads the value, as the failure may have been transient. Returns its text if it is corrupt. */
  private async retryRead(): Promise<string | null> {
    const result = await readKey(this.storage, this.key);
    if (result.status === 'rejected') {
      throw new Error(`Key "${this.key}" cannot be read, so it is not overwritten.`);
    }
    this.snapshot = this.decode(result);
    return result.status === 'present' && !this.snapshot.isIntact ? result.text : null;
  }

  private async quarantineText(text: string): Promise<void> {
    const baseKey = getQuarantineKey(this.key);
    const results = await readKeySequence(this.storage, baseKey);
    const freeIndex = results.findIndex((result) => result.status === 'absent');
    await this.storage.setItem(getSequenceKey(baseKey, freeIndex), text);
  }
}
