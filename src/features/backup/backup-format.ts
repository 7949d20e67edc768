import * as v from 'valibot';

import { episodeSchema, preferencesSchema, triggerSchema } from '@/features/journal/schemas';

export const BACKUP_FORMAT_NAME = 'leeward-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;

export const backupSchema = v.object({
  preferences: v.optional(preferencesSchema, {}),
  triggers: v.array(triggerSchema),
  episodes: v.array(episodeSchema),
});

export type Backup = v.InferOutput<typeof backupSchema>;

/** Its `message` is shown to the user. */
export class BackupError extends Error {}
