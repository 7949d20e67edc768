import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InlineButton } from '@/components/ui/inline-button';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

type Props = { triggerName: string; onClear(): void };

export function TriggerFilterBanner({ triggerName, onClear }: Props): ReactNode {
  const colors = useColors();
  const message = `Episodes with ${triggerName}`;
  useAnnouncement(message);
  return (
    <WrappingRow isJustified style={[styles.banner, { backgroundColor: colors.accentTint }]}>
      <AppText variant="controlStrong" style={styles.message}>
        {message}
      </AppText>
      <InlineButton label="Show all" onPress={onClear} />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.x4,
    paddingVertical: SPACING.x1,
    borderRadius: CORNER_RADIUS.control,
  },
  message: { maxWidth: '100%', paddingVertical: SPACING.x2 },
});
