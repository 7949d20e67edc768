import {
  computeElapsedMinutes,
  createDraft,
  hasUnsavedChanges,
  resolveOccurredAt,
  toEpisodeFields,
  validateDraft,
} from '@/features/episodes/episode-draft';
import { toLocalTime } from '@/lib/calendar-math';

import { buildEpisode, NOW } from '../support/builders';

function validateChanges(changes, original = buildEpisode()) {
  return validateDraft(
    { ...createDraft(original), ...changes },
    { original, triggers: [], now: NOW },
  );
}

test.each(['0', '1441', '2.5', '-3', 'abc', '1e2', '0x10', '2 0'])(
  'rejects the duration %j',
  (durationText) => {
    expect(validateChanges({ hasDuration: true, durationText }).duration).toBe(
      'Enter whole minutes, from 1 to 1,440.',
    );
  },
);

test.each([
  [' 20 ', 20],
  ['1', 1],
  ['1440', 1440],
  ['２０', 20],
  ['', null],
])('reads the duration %j as %j', (durationText, expected) => {
  const draft = { ...createDraft(buildEpisode()), hasDuration: true, durationText };

  expect(validateChanges(draft).duration).toBeNull();
  expect(toEpisodeFields(draft).durationMinutes).toBe(expected);
});

test.each([
  [2000, null],
  [2001, 'Notes can be up to 2,000 characters.'],
])('notes of %i two-unit code points have the error %j', (length, expected) => {
  expect(validateChanges({ notes: '😰'.repeat(length) }).notes).toBe(expected);
});

test.each([
  ['2027-06-30T19:01:00.000Z', null],
  ['2027-06-30T19:01:01.000Z', "The time can't be in the future."],
  ['2000-01-01T00:00:00.000Z', null],
  ['1999-12-31T23:59:00.000Z', 'Choose a date in 2000 or later.'],
])('the new time %s has the error %j', (occurredAt, expected) => {
  expect(validateChanges({ occurredAt }).occurredAt).toBe(expected);
});

test('does not validate an unchanged time', () => {
  const futureEpisode = buildEpisode({ occurredAt: '2030-01-01T00:00:00Z' });

  expect(validateChanges({ notes: 'edited' }, futureEpisode).occurredAt).toBeNull();
});

test('keeps the instant when the same local time is picked in a repeated hour', () => {
  setTimeZone('America/New_York');
  const occurredAt = '2026-11-01T06:30:20Z';

  expect(resolveOccurredAt(toLocalTime(new Date(occurredAt)), occurredAt)).toBe(occurredAt);
});

test('does not count a different order of trigger ids as a change', () => {
  const original = buildEpisode({ triggerIds: ['a', 'b'] });

  expect(hasUnsavedChanges({ ...createDraft(original), triggerIds: ['b', 'a'] }, original)).toBe(
    false,
  );
});

test.each([
  ['2027-06-30T18:59:50Z', 1],
  ['2027-06-30T18:35:00Z', 25],
  ['2027-06-29T19:00:01Z', 1440],
  ['2027-06-29T19:00:00Z', null],
])('an episode at %s has lasted %j minutes', (occurredAt, expected) => {
  expect(computeElapsedMinutes(occurredAt, NOW)).toBe(expected);
});
