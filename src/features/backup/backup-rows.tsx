import type { ReactNode } from 'react';

import { ListRow, RowDivider } from '@/components/ui/list-row';
import { useToast } from '@/components/ui/toast-provider';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useJournal, useJournalState } from '@/features/journal/journal-hooks';
import { hasUnreadableEntries, UNREADABLE_MESSAGE } from '@/features/journal/journal-state';
import { useWriteErrorHandler } from '@/features/journal/use-write-error-handler';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { waitForPaint } from '@/lib/wait-for-paint';
import { useServices } from '@/services/services-context';

import { BackupError } from './backup-format';
import { createBackupMerger } from './backup-merger';
import { createBackupFile } from './create-backup';
import { readBackup } from './read-backup';
import { describeRestore } from './restore-preview';

const BACKUP_DESCRIPTION =
  'Your log in one file. It is not encrypted, so keep it somewhere private.';

const FAILURES = {
  backup: {
    title: "Couldn't back up",
    message: 'The file could not be made.',
    code: 'write_failed',
  },
  restore: {
    title: "Couldn't restore",
    message: 'The file could not be opened.',
    code: 'read_failed',
  },
} as const;

export function BackupRows(): ReactNode {
  const { files } = useServices();
  const journal = useJournal();
  const isIncomplete = useJournalState(hasUnreadableEntries);
  const { showToast } = useToast();
  const handleWriteError = useWriteErrorHandler();
  const backupTask = useExclusiveTask();
  const restoreTask = useExclusiveTask();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  async function shareBackup(): Promise<void> {
    await waitForPaint();
    await files.shareFile(createBackupFile(journal.store.getState(), new Date()));
  }

  async function restoreBackup(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    const merger = createBackupMerger(await readBackup(file).finally(file.deleteTemporaryCopy));

    const message = describeRestore(merger, journal.store.getState());
    if (message === null) {
      showToast({ message: 'Everything in this backup is already here.', isSuccess: true });
      return;
    }
    const request = { title: 'Restore this backup?', message, confirmLabel: 'Restore backup' };
    if (!(await requestConfirmation(request))) return;
    await journal
      .importRecords(merger)
      .then(() => showToast({ message: 'Backup restored', isSuccess: true }), handleWriteError);
  }

  function showFailure(operation: keyof typeof FAILURES, error: unknown): void {
    const { title, message, code } = FAILURES[operation];
    const isExpected = error instanceof BackupError;
    if (!isExpected) journal.diagnostics.report('backup_error', code);
    void requestConfirmation({
      title,
      message: `${isExpected ? error.message : message} Your log is unchanged.`,
      cancelLabel: 'OK',
    });
  }

  return (
    <>
      <ListRow
        label="Back up"
        description={
          isIncomplete
            ? `${BACKUP_DESCRIPTION} ${UNREADABLE_MESSAGE} They won't be in the file.`
            : BACKUP_DESCRIPTION
        }
        isBusy={backupTask.isRunning}
        onPress={() => backupTask.runTask(shareBackup, (error) => showFailure('backup', error))}
      />
      <RowDivider />
      <ListRow
        label="Restore"
        description="Add the episodes from a backup file."
        isBusy={restoreTask.isRunning}
        onPress={() => restoreTask.runTask(restoreBackup, (error) => showFailure('restore', error))}
      />
      {confirmationDialog}
    </>
  );
}
