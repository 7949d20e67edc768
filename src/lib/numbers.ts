/** Returns `sum / count` to one decimal, halves up. Both arguments must be non-negative integers. */
export function computeMean(sum: number, count: number): number {
  return Math.floor((sum * 20 + count) / (count * 2)) / 10;
}

export function formatDecimal(value: number): string {
  return value.toFixed(1);
}

/** Formats as "1 episode" or "2 episodes". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Lists the integers from `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}
