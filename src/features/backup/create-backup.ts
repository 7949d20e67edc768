import * as v from 'valibot';

import type { JournalState } from '@/features/journal/journal-state';
import { preferencesSchema } from '@/features/journal/schemas';
import { listEpisodes } from '@/features/journal/timeline';
import { formatIsoDate, toLocalTime } from '@/lib/calendar-math';
import type { OutgoingFile } from '@/services/service-types';

import { BACKUP_FORMAT_NAME, BACKUP_VERSION, BackupError, MAX_BACKUP_BYTES } from './backup-format';

export function createBackupFile(state: JournalState, now: Date): OutgoingFile {
  const text = JSON.stringify({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    preferences: v.parse(preferencesSchema, state.settings),
    triggers: state.triggers,
    episodes: listEpisodes(state.timeline),
  });
  const bytes = new TextEncoder().encode(text);
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'Your log is over the 100 MB that a backup can hold. A CSV export has no limit.',
    );
  }
  const baseName = `leeward-backup-${formatIsoDate(toLocalTime(now).dayIndex)}`;
  return { baseName, extension: 'json', bytes };
}
