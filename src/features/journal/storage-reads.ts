import * as v from 'valibot';

import { listIntegers } from '@/lib/numbers';
import { parseJson } from '@/lib/parse-json';
import type { KeyValueStorage } from '@/services/service-types';

import { getSequenceKey } from './storage-keys';

/** Part of the storage format: a smaller batch could stop at a gap that this size permits. */
const READ_BATCH_SIZE = 16;

export type ReadResult =
  { status: 'present'; text: string } | { status: 'absent' } | { status: 'rejected' };

export async function readKey(storage: KeyValueStorage, key: string): Promise<ReadResult> {
  try {
    const text = await storage.getItem(key);
    return text === null ? { status: 'absent' } : { status: 'present', text };
  } catch {
    return { status: 'rejected' };
  }
}

/**
 * Reads the sequence at `baseKey` in parallel batches, up to and including the first batch that
 * is entirely absent. Throws if an entire batch rejects, because the end is then unknown.
 */
export async function readKeySequence(
  storage: KeyValueStorage,
  baseKey: string,
): Promise<ReadResult[]> {
  const results: ReadResult[] = [];
  let batch: ReadResult[];
  do {
    const indexes = listIntegers(results.length, results.length + READ_BATCH_SIZE - 1);
    batch = await Promise.all(
      indexes.map((index) => readKey(storage, getSequenceKey(baseKey, index))),
    );
    if (batch.every((result) => result.status === 'rejected')) {
      throw new Error(`All reads of "${baseKey}" from index ${results.length} were rejected.`);
    }
    results.push(...batch);
  } while (batch.some((result) => result.status !== 'absent'));
  return results;
}

export type RecordList<Item> = { validRecords: Item[]; invalidRecords: unknown[] };

/** Partitions the JSON array in `text` by `schema`. Returns null when `text` is not a JSON array. */
export function parseRecordList<Item>(
  text: string,
  schema: v.GenericSchema<Item>,
): RecordList<Item> | null {
  const records = parseJson(text);
  if (!Array.isArray(records)) return null;

  const list: RecordList<Item> = { validRecords: [], invalidRecords: [] };
  for (const record of records) {
    if (v.is(schema, record)) list.validRecords.push(record);
    else list.invalidRecords.push(record);
  }
  return list;
}
