import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { CORNER_RADIUS, SPACING, TARGET_SIZE, TRANSITION_MS } from '@/constants/dimensions';
import { useColors, useElevationStyle } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { COLUMN_STYLE } from './column-style';
import { InlineButton } from './inline-button';
import { useToast, useToastState } from './toast-provider';
import { WrappingRow } from './wrapping-row';

const ENTERING = FadeIn.duration(TRANSITION_MS.in);
const EXITING = FadeOut.duration(TRANSITION_MS.out);

/** Each screen has its own host, because iOS draws a modal above a toast at the root. */
export function ToastHost({ bottom }: { bottom: DimensionValue }): ReactNode {
  const colors = useColors();
  const elevationStyle = useElevationStyle();
  const isFocused = useIsFocused();
  const toast = useToastState((state) => (isFocused ? state.toast : null));
  const isPersistent = useToastState((state) => state.isPersistent);
  const { dismissToast } = useToast();
  const surfaceStyle = { backgroundColor: colors.recessed, borderColor: colors.hairline };

  return (
    <View collapsable={false} style={[styles.host, COLUMN_STYLE, { bottom }]}>
      {toast && (
        <Animated.View entering={ENTERING} exiting={EXITING}>
          <WrappingRow isJustified style={[styles.toast, surfaceStyle, elevationStyle]}>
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
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', pointerEvents: 'box-none' },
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
