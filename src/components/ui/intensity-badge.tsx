import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACING } from '@/constants/dimensions';
import { getShadeColors } from '@/constants/intensity-shades';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';

export function IntensityBadge({ intensity }: { intensity: number }): ReactNode {
  const colors = useColors();
  const { background, foreground } = getShadeColors(intensity);
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="action" color={foreground}>
        {intensity}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.x1,
    borderRadius: CORNER_RADIUS.badge,
  },
});
