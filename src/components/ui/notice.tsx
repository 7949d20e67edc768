import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';

export function Notice({ message }: { message: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors.featuredPanel }]}>
      <Info size={20} color={colors.secondaryText} />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.x3,
    padding: SPACING.x4,
    borderRadius: CORNER_RADIUS.control,
  },
  message: { flex: 1 },
});
