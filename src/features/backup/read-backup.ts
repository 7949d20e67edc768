import * as v from 'valibot';

import { versionSchema } from '@/features/journal/schemas';
import { parseJson } from '@/lib/parse-json';
import type { PickedFile } from '@/services/service-types';

import {
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  BackupError,
  backupSchema,
  MAX_BACKUP_BYTES,
  type Backup,
} from './backup-format';

const FILE_HINT = 'A backup file has a name that starts with “leeward-backup”.';
const CSV_HEADER_PATTERN = /^[^\n]*[,;\t][^\n]*[,;\t]/;
const SNIFF_LENGTH = 200;

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT_NAME),
  version: v.optional(v.unknown()),
});

/** The decoder removes a byte order mark. `fatal` stops another encoding from garbling notes. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError(
      `This file isn't complete UTF-8 text. It may be a PDF, cut off, or saved in another encoding. ${FILE_HINT}`,
    );
  }
}

function describeInvalidJson(text: string): string {
  const start = text.trimStart().slice(0, SNIFF_LENGTH);
  if (start === '') return 'This file is empty.';
  if (start.startsWith('{')) return 'This file is cut off or damaged. Try another copy of it.';
  if (start.includes(`"${BACKUP_FORMAT_NAME}"`))
    return 'This backup is damaged: it has extra text at the start.';
  if (CSV_HEADER_PATTERN.test(start)) {
    return `This looks like a CSV file, which can't be restored. ${FILE_HINT}`;
  }
  return `This isn't a Leeward backup. ${FILE_HINT}`;
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const [section, index, field] = (issue.path ?? []).map((item) => item.key);
  if (typeof index !== 'number') return `its ${String(section)} are missing or invalid`;
  const record = `${section === 'episodes' ? 'episode' : 'trigger'} ${index + 1}`;
  return field ? `${record} has a missing or invalid “${String(field)}”` : `${record} is invalid`;
}

/** Validates the whole of `file`, and throws a `BackupError` that names the first fault. */
export async function readBackup(
  file: Pick<PickedFile, 'byteCount' | 'readBytes'>,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('This file is over 100 MB, the limit for a backup.');
  }

  const text = decodeText(await file.readBytes());
  const json = parseJson(text);
  if (json === undefined) throw new BackupError(describeInvalidJson(text));
  if (!v.is(headerSchema, json)) {
    throw new BackupError(`This JSON file isn't a Leeward backup. ${FILE_HINT}`);
  }
  if (!v.is(versionSchema, json.version)) {
    throw new BackupError('This backup is damaged: its version is missing or invalid.');
  }
  if (json.version > BACKUP_VERSION) {
    throw new BackupError('This backup is from a newer version of Leeward. Update the app first.');
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) {
    throw new BackupError(`This backup is damaged: ${describeIssue(result.issues[0])}.`);
  }
  return result.output;
}
