import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/dimensions';

type Props = ViewProps & { isJustified?: boolean };

/** A row that wraps on narrow screens and at large text sizes. */
export function WrappingRow({ isJustified, style, ...viewProps }: Props): ReactNode {
  return <View {...viewProps} style={[styles.row, isJustified && styles.justified, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.x2,
    rowGap: SPACING.x2,
  },
  justified: { justifyContent: 'space-between', rowGap: 0 },
});
