import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CORNER_RADIUS, PANEL_PADDING, SPACING } from '@/constants/dimensions';
import { useColors, useElevationStyle } from '@/hooks/use-colors';

import { AppText } from './app-text';

type Props = ViewProps & { title?: string; isFeatured?: boolean };

export function ContentPanel({
  title,
  isFeatured,
  style,
  children,
  ...viewProps
}: Props): ReactNode {
  const colors = useColors();
  const elevationStyle = useElevationStyle();
  const surfaceStyle = isFeatured
    ? { backgroundColor: colors.featuredPanel }
    : [{ backgroundColor: colors.panel }, elevationStyle];
  return (
    <View {...viewProps} style={[styles.panel, surfaceStyle, style]}>
      {title !== undefined && (
        <AppText variant="sectionTitle" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.x2, padding: PANEL_PADDING, borderRadius: CORNER_RADIUS.panel },
});
