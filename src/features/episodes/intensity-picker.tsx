import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionButton } from '@/components/ui/option-button';
import { SPACING } from '@/constants/dimensions';
import { listIntegers } from '@/lib/numbers';

const INTENSITY_ROWS = [listIntegers(1, 5), listIntegers(6, 10)];

type Props = {
  /** Names the group, and prefixes each option's accessible name. */
  label: string;
  value: number;
  onChange(intensity: number): void;
};

export function IntensityPicker({ label, value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {INTENSITY_ROWS.map((intensities) => (
        <View key={intensities[0]} style={styles.row}>
          {intensities.map((intensity) => (
            <OptionButton
              key={intensity}
              role="radio"
              label={String(intensity)}
              accessibleName={`${label} ${intensity}`}
              textVariant="prominent"
              isSelected={intensity === value}
              onPress={() => onChange(intensity)}
              style={styles.option}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.x2 },
  row: { flexDirection: 'row', gap: SPACING.x2 },
  option: { flex: 1, minWidth: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
