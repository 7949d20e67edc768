import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, TARGET_SIZE } from '@/constants/dimensions';
import type { TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { PressTarget } from './press-target';

export type ListRowProps = {
  label: string;
  onPress(): void;
  description?: string;
  accessibleName?: string;
  labelVariant?: TextVariant;
  role?: 'button' | 'switch';
  isChecked?: boolean;
  isDestructive?: boolean;
  isExpanded?: boolean;
  isBusy?: boolean;
  /** Replaces the chevron at the end of the row. */
  children?: ReactNode;
};

export function ListRow(props: ListRowProps): ReactNode {
  const { label, description, accessibleName, labelVariant = 'action', role = 'button' } = props;
  const colors = useColors();
  return (
    <PressTarget
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={props.isChecked}
      accessibilityHint={accessibleName ? undefined : description}
      aria-expanded={props.isExpanded}
      aria-busy={props.isBusy}
      onPress={props.onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant={labelVariant} color={props.isDestructive ? 'destructive' : undefined}>
          {label}
        </AppText>
        {description !== undefined && <AppText variant="detail">{description}</AppText>}
      </View>
      {props.isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        (props.children ?? <ChevronRight size={20} color={colors.secondaryText} />)
      )}
    </PressTarget>
  );
}

export function RowDivider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().hairline }]} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZE.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.x3,
  },
  text: { flex: 1 },
  divider: { height: 1, marginVertical: SPACING.x1 },
});
