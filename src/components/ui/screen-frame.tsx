import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';
import { useContentInsets } from '@/hooks/use-content-insets';

import { COLUMN_STYLE } from './column-style';
import { StatusBarFade } from './status-bar-fade';
import { ToastHost } from './toast-host';

export type ScreenFrameProps = {
  hasTabBar?: boolean;
  /** Stays fixed below the scrolling content. A toast appears above it. */
  footer?: ReactNode;
  children: ReactNode;
};

export function ScreenFrame({ hasTabBar = false, footer, children }: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const { paddingBottom } = useContentInsets(hasTabBar);
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={styles.fill}>
        {children}
        <StatusBarFade />
        <ToastHost bottom={footer ? SPACING.x1 : paddingBottom} />
      </View>
      {footer && <View style={[COLUMN_STYLE, styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.x3, paddingTop: SPACING.x3 },
});
