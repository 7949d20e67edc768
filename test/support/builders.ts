import { randomUUID } from 'node:crypto';

/** Wednesday 30 June 2027, 20:00 in London. */
export const NOW = new Date('2027-06-30T19:00:00.000Z');

export function buildEpisode(overrides = {}) {
  const occurredAt = overrides.occurredAt ?? '2027-06-30T07:12:00.000Z';
  return {
    id: randomUUID(),
    occurredAt,
    intensity: 5,
    durationMinutes: null,
    triggerIds: [],
    notes: '',
    createdAt: occurredAt,
    updatedAt: occurredAt,
    ...overrides,
  };
}

/** Episode `index` is `index + 1` minutes before `NOW`, unless `getOverrides` sets its time. */
export function buildEpisodes(count, getOverrides = () => ({})) {
  return Array.from({ length: count }, (_, index) =>
    buildEpisode({
      occurredAt: new Date(NOW.getTime() - (index + 1) * 60_000).toISOString(),
      ...getOverrides(index),
    }),
  );
}

export function buildTrigger(name, overrides = {}) {
  return { id: randomUUID(), name, archived: false, createdAt: NOW.toISOString(), ...overrides };
}

export function buildTriggers(count, namePrefix = 'Trigger') {
  return Array.from({ length: count }, (_, index) => buildTrigger(`${namePrefix} ${index}`));
}

export function buildSettings(overrides = {}) {
  return {
    defaultIntensity: 5,
    hapticsEnabled: true,
    diagnosticsEnabled: true,
    schemaVersion: 1,
    ...overrides,
  };
}

export function buildBackup(overrides = {}) {
  return { format: 'leeward-backup', version: 1, triggers: [], episodes: [], ...overrides };
}

/** Five "Commute" episodes with a mean intensity of 6.0. */
export function buildCommuteLog() {
  const commute = buildTrigger('Commute');
  const episodes = buildEpisodes(5, (index) => ({
    intensity: [4, 6, 6, 8, 6][index],
    triggerIds: [commute.id],
  }));
  return { triggers: [commute], episodes };
}
