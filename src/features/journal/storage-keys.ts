export const EPISODES_KEY = 'episodes';
export const TRIGGERS_KEY = 'triggers';
export const SETTINGS_KEY = 'settings';

/** A key sequence is `baseKey`, `baseKey.1`, `baseKey.2` and so on. */
export function getSequenceKey(baseKey: string, index: number): string {
  return index === 0 ? baseKey : `${baseKey}.${index}`;
}

/** Base key of the sequence that preserves corrupt values of `key`. */
export function getQuarantineKey(key: string): string {
  return `${key}.quarantine`;
}
