import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';

import { AppText } from './app-text';
import { WrappingRow } from './wrapping-row';

type Props = { label: string; accessory?: ReactNode; children: ReactNode };

export function LabelledSection({ label, accessory, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <WrappingRow isJustified>
        <AppText variant="caption" role="heading" aria-level={2}>
          {label}
        </AppText>
        {accessory}
      </WrappingRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.x2 },
});
