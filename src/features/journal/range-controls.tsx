import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineError } from '@/components/ui/inline-error';
import { OptionButton } from '@/components/ui/option-button';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { SPACING } from '@/constants/dimensions';

import { formatPreset, RANGE_PRESETS, type RangePreset, type RangeSelection } from './day-ranges';
import { LocalTimeInput } from './local-time-input';
import type { RangeSelectionState } from './use-range-selection';

/** Noon exists on every day, and midnight does not. */
const NOON_MINUTE = 720;

/** The presets wrap in pairs, so large text gives two even rows. */
const PRESET_PAIRS = [RANGE_PRESETS.slice(0, 2), RANGE_PRESETS.slice(2)];

const BOUND_LABELS = { from: 'From', to: 'To' } as const;

type PresetProps = { selection: RangeSelection; onChange(preset: RangePreset): void };

export function RangePresetPicker({ selection, onChange }: PresetProps): ReactNode {
  return (
    <WrappingRow role="radiogroup" aria-label="Range">
      {PRESET_PAIRS.map((pair) => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map((preset) => (
            <OptionButton
              key={preset}
              role="radio"
              label={formatPreset(preset)}
              isSelected={preset === selection}
              onPress={() => onChange(preset)}
              style={styles.preset}
            />
          ))}
        </View>
      ))}
    </WrappingRow>
  );
}

export function RangePicker(props: RangeSelectionState): ReactNode {
  const { selection, range, selectableRange, error, onChange } = props;
  return (
    <View style={styles.picker}>
      <RangePresetPicker selection={selection} onChange={onChange} />
      <WrappingRow>
        {(['from', 'to'] as const).map((bound) => (
          <LocalTimeInput
            key={bound}
            mode="date"
            label={BOUND_LABELS[bound]}
            isLabelVisible
            isInvalid={error !== null}
            value={{ dayIndex: range[bound], minuteOfDay: NOON_MINUTE }}
            selectableRange={selectableRange}
            onChange={({ dayIndex }) => onChange({ ...range, [bound]: dayIndex })}
          />
        ))}
      </WrappingRow>
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.x2 },
  pair: { flexGrow: 1, flexDirection: 'row', gap: SPACING.x2 },
  preset: { flexGrow: 1, minWidth: 59, paddingHorizontal: 2 },
});
