import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CORNER_RADIUS, SPACING, TARGET_SIZE } from '@/constants/dimensions';
import type { TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { PressTarget } from './press-target';

type Props = {
  role: 'radio' | 'checkbox' | 'button';
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibleName?: string;
  description?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  textVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
};

export function OptionButton(props: Props): ReactNode {
  const { role, isSelected = false, description, icon: Icon, trailingIcon: TrailingIcon } = props;
  const colors = useColors();
  const foreground = isSelected ? 'accent' : 'primaryText';
  const label = (
    <AppText variant={props.textVariant ?? 'controlStrong'} color={foreground} style={styles.text}>
      {props.label}
    </AppText>
  );
  return (
    <PressTarget
      role={role}
      aria-label={props.accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[
        styles.option,
        description !== undefined && styles.described,
        isSelected
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { backgroundColor: colors.recessed, borderColor: colors.recessed },
        props.style,
      ]}
    >
      {Icon && <Icon size={description ? 22 : 16} color={colors[foreground]} />}
      {description === undefined ? (
        label
      ) : (
        <View style={styles.describedText}>
          {label}
          <AppText variant="detail">{description}</AppText>
        </View>
      )}
      {TrailingIcon && <TrailingIcon size={16} color={colors[foreground]} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TARGET_SIZE.option,
    minWidth: TARGET_SIZE.minimum,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.x1,
    paddingHorizontal: SPACING.x3,
    paddingVertical: SPACING.x1,
    borderRadius: CORNER_RADIUS.control,
    borderWidth: 2,
  },
  described: { gap: SPACING.x3, paddingHorizontal: SPACING.x4, paddingVertical: SPACING.x3 },
  describedText: { flex: 1 },
  text: { flexShrink: 1 },
});
