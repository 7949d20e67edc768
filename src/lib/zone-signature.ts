import { MS_PER_DAY } from './calendar-math';
import { listIntegers } from './numbers';

const SAMPLE_TIMESTAMPS = listIntegers(0, 39).map(
  (index) => Date.UTC(2022, 0, 1) + index * 60 * MS_PER_DAY,
);

function readSampleOffsets(): number[] {
  return SAMPLE_TIMESTAMPS.map((timestamp) => new Date(timestamp).getTimezoneOffset());
}

/** Returns a string that changes when the UTC offsets that `Date` applies change. */
export function readZoneSignature(): string {
  // Hermes caches offsets across a zone change. Reading 40 dates 60 days apart evicts that cache.
  readSampleOffsets();
  return readSampleOffsets().join();
}
