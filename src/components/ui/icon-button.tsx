import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER_RADIUS, TARGET_SIZE } from '@/constants/dimensions';
import { useColors, useElevationStyle } from '@/hooks/use-colors';

import { PressTarget } from './press-target';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'recessed' | 'elevated';
  isDisabled?: boolean;
};

export function IconButton({ icon: Icon, label, onPress, variant, isDisabled }: Props): ReactNode {
  const colors = useColors();
  const elevationStyle = useElevationStyle();
  return (
    <PressTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'recessed' && { backgroundColor: colors.recessed },
        variant === 'elevated' && [{ backgroundColor: colors.panel }, elevationStyle],
      ]}
    >
      <Icon size={20} color={colors.primaryText} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE.minimum,
    height: TARGET_SIZE.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
  },
});
