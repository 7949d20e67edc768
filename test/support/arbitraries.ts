import * as fc from 'fast-check';

import { buildEpisode, buildTrigger } from './builders';

const SECONDS_PER_DAY = 86_400;

/** Shortly after a year end, a leap day, Santiago's skipped midnight and other DST changes. */
const CURRENT_TIMES = [
  '2027-01-05T12:00:00Z',
  '2025-01-02T23:45:00Z',
  '2028-03-02T00:15:00Z',
  '2026-09-08T15:00:00Z',
  '2026-04-07T10:00:00Z',
  '2010-11-08T09:00:00Z',
];

const TRIGGERS = ['Work', 'bus', 'Caffeine', 'Écoles', 'Sleep', 'Money', 'Crowds'].map(
  (name, index) => buildTrigger(name, { id: `trigger-${index}`, archived: name === 'Money' }),
);

const SPECIAL_CHARACTERS = [...'",;\r\n\t=+-@＝＋－＠\'<>&\\ \uFEFF'];

export const arbitraryText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_CHARACTERS),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  maxLength: 30,
});

function createArbitraryEpisode(now, dayCount) {
  return fc
    .record({
      occurredAt: fc
        .integer({ min: 0, max: dayCount * SECONDS_PER_DAY })
        .map((seconds) => new Date(Date.parse(now) - seconds * 1000).toISOString()),
      intensity: fc.integer({ min: 1, max: 10 }),
      durationMinutes: fc.option(fc.integer({ min: 1, max: 1440 })),
      triggerIds: fc.shuffledSubarray([...TRIGGERS.map(({ id }) => id), 'unknown-id']),
      notes: arbitraryText,
    })
    .map((fields) => buildEpisode(fields));
}

export const arbitraryLog = fc
  .tuple(fc.constantFrom(...CURRENT_TIMES), fc.constantFrom(1, 4, 40, 800))
  .chain(([now, dayCount]) =>
    fc
      .array(createArbitraryEpisode(now, dayCount), { maxLength: 40, size: 'max' })
      .map((episodes) => ({ now, episodes, triggers: TRIGGERS })),
  );
