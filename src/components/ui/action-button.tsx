import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CORNER_RADIUS, SPACING, TARGET_SIZE } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { PressTarget } from './press-target';

const VARIANT_COLORS = {
  solid: { background: 'accent', foreground: 'onAccent' },
  solidDestructive: { background: 'destructive', foreground: 'onAccent' },
  tonal: { background: 'accentTint', foreground: 'accent' },
  plain: { background: null, foreground: 'accent' },
  plainDestructive: { background: null, foreground: 'destructive' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function ActionButton(props: Props): ReactNode {
  const { label, onPress, variant = 'solid', icon: Icon, isLarge, isDisabled, isBusy } = props;
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <PressTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.plain,
        isLarge && styles.large,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {Icon && !isBusy && <Icon size={isLarge ? 24 : 20} color={colors[foreground]} />}
      <AppText variant={isLarge ? 'prominent' : 'action'} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.x2,
    paddingHorizontal: SPACING.x6,
    paddingVertical: SPACING.x2,
    borderRadius: CORNER_RADIUS.control,
  },
  plain: { minHeight: TARGET_SIZE.option },
  large: { minHeight: 80, borderRadius: CORNER_RADIUS.panel },
  label: { flexShrink: 1, textAlign: 'center' },
});
