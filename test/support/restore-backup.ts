import { createBackupMerger } from '@/features/backup/backup-merger';
import { readBackup } from '@/features/backup/read-backup';

import { createPickedFile } from '../fakes/memory-file-service';

/** `content` is the file's text or bytes. */
export async function restoreBackup(journal, content) {
  await journal.importRecords(createBackupMerger(await readBackup(createPickedFile(content))));
}
