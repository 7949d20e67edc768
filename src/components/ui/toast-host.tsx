import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { CORNER_RADIUS, SPACING, TARGET_SIZE, TRANSITION_MS } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { COLUMN_STYLE } from './column-style';
import { InlineButton } from './inline-button';
import { useToast, useToastState } from './toast-provider';
import type { Toast } from './toast-store';
import { WrappingRow } from './wrapping-row';

function ToastContent({ toast }: { toast: Toast }): ReactNode {
  const colors = useColors();
  const isPersistent = useToastState((state) => state.isPersistent);
  const { dismissToast } = useToast();
  const surfaceStyle = { backgroundColor: colors.recessed, borderColor: colors.hairline };

  return (
    <WrappingRow isJustified style={[styles.toast, surfaceStyle]}>
      <View role="status" style={styles.message}>
        {toast.isSuccess && <Check size={18} color={colors.primaryText} />}
        <AppText variant="controlStrong" style={styles.messageText}>
          {toast.message}
        </AppText>
      </View>
      <WrappingRow style={styles.actions}>
        {toast.actions?.map((action) => (
          <InlineButton
            key={action.label}
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        ))}
        {isPersistent && <InlineButton label="Dismiss" onPress={dismissToast} />}
      </WrappingRow>
    </WrappingRow>
  );
}

/** Each screen has its own host, because iOS draws a modal above a toast at the root. */
export function ToastHost({ bottom }: { bottom: number }): ReactNode {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const toast = useToastState((state) => (isFocused ? state.toast : null));
  const isVisible = useToastState((state) => isFocused && state.isVisible);
  const durationMs = isVisible ? TRANSITION_MS.in : TRANSITION_MS.out;

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[
        styles.host,
        COLUMN_STYLE,
        {
          bottom,
          pointerEvents: isVisible ? 'auto' : 'none',
          opacity: isVisible ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: isMotionReduced ? 0 : durationMs,
        },
      ]}
    >
      {toast && <ToastContent toast={toast} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute' },
  toast: {
    minHeight: TARGET_SIZE.field,
    alignContent: 'center',
    paddingHorizontal: SPACING.x4,
    borderRadius: CORNER_RADIUS.control,
    borderWidth: 1,
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.x2,
    paddingVertical: SPACING.x2,
  },
  messageText: { flexShrink: 1 },
  actions: { flexShrink: 1, columnGap: SPACING.x4, rowGap: 0 },
});
