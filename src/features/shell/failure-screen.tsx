import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { COLUMN_STYLE } from '@/components/ui/column-style';
import { EmptyState } from '@/components/ui/empty-state';
import { TitleBar } from '@/components/ui/title-bar';
import { SPACING } from '@/constants/dimensions';
import type { OpenFailure } from '@/features/journal/journal-state';
import { useContentInsets } from '@/hooks/use-content-insets';

type Failure = OpenFailure | 'render-error';

const FAILURE_MESSAGES: Record<Failure, string> = {
  'newer-version':
    'Your log was saved by a newer version of Leeward. Update the app to open it. Nothing has been changed.',
  'storage-unavailable':
    'Your log could not be read just now. Nothing has been changed. Restarting your phone may help.',
  'deletion-incomplete': "Deleting your data didn't finish, so some of it may still be here.",
  'render-error': 'Something went wrong on this screen. Everything you saved is still here.',
};

type Props = { failure: Failure; onRetry(): void };

export function FailureScreen({ failure, onRetry }: Props): ReactNode {
  const insets = useContentInsets(false);
  return (
    <ScrollView contentContainerStyle={[COLUMN_STYLE, styles.content, insets]}>
      <TitleBar title="Leeward" />
      <EmptyState message={FAILURE_MESSAGES[failure]} />
      {failure !== 'newer-version' && <ActionButton label="Try again" onPress={onRetry} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.x4 },
});
