import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';

export function InlineError({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="detail" color="destructive" role="alert">
      {message}
    </AppText>
  );
}
