export const DAY_PARTS = [
  { name: 'Night', noun: 'night', phrase: 'at night', hours: '0–5' },
  { name: 'Morning', noun: 'morning', phrase: 'in the morning', hours: '6–11' },
  { name: 'Afternoon', noun: 'afternoon', phrase: 'in the afternoon', hours: '12–17' },
  { name: 'Evening', noun: 'evening', phrase: 'in the evening', hours: '18–23' },
] as const;

const MINUTES_PER_DAY_PART = 360;

/** Returns an index into `DAY_PARTS`. */
export function getDayPartIndex(minuteOfDay: number): number {
  return Math.floor(minuteOfDay / MINUTES_PER_DAY_PART);
}
