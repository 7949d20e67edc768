import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';

import { useJournalState } from './journal-hooks';
import { hasUnreadableEntries, UNREADABLE_MESSAGE } from './journal-state';

/** `consequence` is a sentence that says what the unreadable entries mean on this screen. */
export function UnreadableNotice({ consequence }: { consequence: string }): ReactNode {
  const isVisible = useJournalState(hasUnreadableEntries);
  return isVisible && <Notice message={`${UNREADABLE_MESSAGE} ${consequence}`} />;
}
