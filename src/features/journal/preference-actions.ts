import type { ActionContext } from './journal-state';
import type { Preferences, Settings } from './schemas';

export type PreferenceActions = {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
};

/** A new `defaultIntensity` clears `lastIntensity`, which would otherwise hide it on Today. */
export function applyPreferences(settings: Settings, changes: Partial<Preferences>): Settings {
  const updated = { ...settings, ...changes };
  if (updated.defaultIntensity !== settings.defaultIntensity) delete updated.lastIntensity;
  return updated;
}

export function createPreferenceActions({ enqueueWrite }: ActionContext): PreferenceActions {
  return {
    updatePreferences: (changes) =>
      enqueueWrite((database) =>
        database.settings.updateValue((settings) => applyPreferences(settings, changes)),
      ),
  };
}
