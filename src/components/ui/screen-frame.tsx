import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';
import { useContentInsets } from '@/hooks/use-content-insets';

import { BottomFade } from './bottom-fade';
import { COLUMN_STYLE } from './column-style';
import { StatusBarFade } from './status-bar-fade';
import { ToastHost } from './toast-host';

export type ScreenFrameProps = {
  hasTabBar?: boolean;
  /** Keeps the footer and the focused input above the keyboard. */
  hasTextInput?: boolean;
  /** Stays fixed below the scrolling content. A toast appears above it. */
  footer?: ReactNode;
  children: ReactNode;
};

export function ScreenFrame(props: ScreenFrameProps): ReactNode {
  const { hasTabBar = false, hasTextInput, footer, children } = props;
  const backgroundColor = useColors().page;
  const { paddingBottom } = useContentInsets(hasTabBar);
  const footerView = footer && (
    <View style={[COLUMN_STYLE, styles.footer, { backgroundColor, paddingBottom }]}>{footer}</View>
  );
  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <View style={styles.fill}>
        {children}
        <StatusBarFade />
        {footer && <BottomFade height={SPACING.x4} />}
        <ToastHost bottom={footer ? SPACING.x1 : paddingBottom} />
      </View>
      {hasTextInput ? (
        <KeyboardStickyView offset={{ opened: paddingBottom - SPACING.x2 }}>
          {footerView}
        </KeyboardStickyView>
      ) : (
        footerView
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.x3, paddingTop: SPACING.x2 },
});
