import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { SPACING } from '@/constants/dimensions';
import { SHADES } from '@/constants/intensity-shades';
import { useColors } from '@/hooks/use-colors';

import { LEGEND_CAPTION } from './heatmap-layout';

export function ShadeLegend(): ReactNode {
  const colors = useColors();
  return (
    <WrappingRow
      accessible
      role="img"
      aria-label="Each day is shaded by its highest intensity, in five steps from 1 to 10."
      style={styles.legend}
    >
      {SHADES.map(({ label, background, foreground }) => (
        <AppText
          key={label}
          variant="compact"
          color={foreground}
          style={[styles.swatch, { backgroundColor: colors[background] }]}
        >
          {label}
        </AppText>
      ))}
      <AppText variant="footnote" style={styles.caption}>
        {LEGEND_CAPTION}
      </AppText>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 3, rowGap: SPACING.x1 },
  swatch: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: 6, overflow: 'hidden' },
  caption: { marginStart: SPACING.x1 },
});
