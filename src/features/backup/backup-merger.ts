import { isNewerVersion, listLatestVersions } from '@/features/journal/episode-versions';
import type { ImportMerger } from '@/features/journal/import-actions';
import {
  DEFAULT_PREFERENCES,
  MAX_TRIGGER_COUNT,
  type Episode,
  type Preferences,
  type Trigger,
} from '@/features/journal/schemas';
import { toNameKey } from '@/features/journal/trigger-names';

import { BackupError, type Backup } from './backup-format';

function findMatchingTrigger(
  trigger: Trigger,
  candidates: readonly Trigger[],
): Trigger | undefined {
  const nameKey = toNameKey(trigger.name);
  return (
    candidates.find((candidate) => candidate.id === trigger.id) ??
    candidates.find((candidate) => toNameKey(candidate.name) === nameKey)
  );
}

/** Returns `stored` itself when the backup adds no trigger. */
function mergeTriggers(backup: Backup, stored: readonly Trigger[]): readonly Trigger[] {
  let merged = stored;
  for (const trigger of backup.triggers) {
    if (findMatchingTrigger(trigger, merged)) continue;
    if (merged.length >= MAX_TRIGGER_COUNT) {
      throw new BackupError(
        'This backup would take you past the limit of 100 triggers. Delete some, then try again.',
      );
    }
    merged = [...merged, trigger];
  }
  return merged;
}

function mergeEpisodes(
  backup: Backup,
  stored: readonly Episode[],
  mergedTriggers: readonly Trigger[],
): ReturnType<ImportMerger['mergeEpisodes']> {
  const triggerIdMap = new Map(
    backup.triggers.map((trigger) => [
      trigger.id,
      findMatchingTrigger(trigger, mergedTriggers)?.id,
    ]),
  );
  function remapTriggerIds(episode: Episode): Episode {
    const triggerIds = episode.triggerIds.map((id) => triggerIdMap.get(id) ?? id);
    return { ...episode, triggerIds: Array.from(new Set(triggerIds)) };
  }

  const storedById = new Map(stored.map((episode) => [episode.id, episode]));
  const added: Episode[] = [];
  const updated: Episode[] = [];
  for (const episode of listLatestVersions(backup.episodes)) {
    const current = storedById.get(episode.id);
    if (!current) added.push(remapTriggerIds(episode));
    else if (isNewerVersion(episode, current)) updated.push(remapTriggerIds(episode));
  }
  return { added, updated };
}

/** A backup's preference applies only where the stored one is still the default. */
function mergePreferences({ preferences }: Backup, stored: Preferences): Preferences {
  const isDefaultIntensity = stored.defaultIntensity === DEFAULT_PREFERENCES.defaultIntensity;
  return {
    defaultIntensity: isDefaultIntensity ? preferences.defaultIntensity : stored.defaultIntensity,
    hapticsEnabled: stored.hapticsEnabled && preferences.hapticsEnabled,
    diagnosticsEnabled: stored.diagnosticsEnabled && preferences.diagnosticsEnabled,
  };
}

export function createBackupMerger(backup: Backup): ImportMerger {
  return {
    mergeTriggers: (stored) => mergeTriggers(backup, stored),
    mergeEpisodes: (stored, mergedTriggers) => mergeEpisodes(backup, stored, mergedTriggers),
    mergePreferences: (stored) => mergePreferences(backup, stored),
  };
}
