import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useConfirmation, type ConfirmationRequest } from '@/components/ui/use-confirmation';
import { useJournal } from '@/features/journal/journal-hooks';
import { useWriteErrorHandler } from '@/features/journal/use-write-error-handler';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';

const FIRST_CONFIRMATION: ConfirmationRequest = {
  title: 'Delete all data?',
  message:
    'This removes every episode, note, trigger and setting from this phone. Files you have already shared stay where they are.',
  confirmLabel: 'Continue',
};

const SECOND_CONFIRMATION: ConfirmationRequest = {
  title: "This can't be undone",
  message: 'Without a backup file, there is no way to bring your log back.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

export function DeleteAllRow(): ReactNode {
  const journal = useJournal();
  const handleWriteError = useWriteErrorHandler();
  const { isRunning, runTask } = useExclusiveTask();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    if (!(await requestConfirmation(FIRST_CONFIRMATION))) return;
    if (!(await requestConfirmation(SECOND_CONFIRMATION))) return;
    runTask(() => journal.deleteAllData().then(() => router.navigate('/')), handleWriteError);
  }

  return (
    <>
      <ListRow isDestructive label="Delete all data" isBusy={isRunning} onPress={confirmDeletion} />
      {confirmationDialog}
    </>
  );
}
