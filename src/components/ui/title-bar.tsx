import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TARGET_SIZE } from '@/constants/dimensions';

import { AppText } from './app-text';

type Props = { title: string; leading?: ReactNode; trailing?: ReactNode };

export function TitleBar({ title, leading, trailing }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {leading}
      <AppText variant="screenTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TARGET_SIZE.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.x3,
  },
  title: { flex: 1 },
});
