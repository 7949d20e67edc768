import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CORNER_RADIUS, SPACING, TARGET_SIZE } from '@/constants/dimensions';
import { useColors } from '@/hooks/use-colors';
import {
  MINUTES_PER_DAY,
  toInstant,
  toLocalTime,
  type DayRange,
  type LocalTime,
} from '@/lib/calendar-math';
import { useServices } from '@/services/services-context';

import { useDateFormatter, useJournalState } from './journal-hooks';

const LAST_MINUTE_OF_DAY = MINUTES_PER_DAY - 1;

type Props = {
  mode: 'date' | 'time';
  label: string;
  value: LocalTime;
  selectableRange: DayRange;
  /** Receives `value` with only the part that `mode` names changed. */
  onChange(value: LocalTime): void;
  isLabelVisible?: boolean;
  isInvalid: boolean;
};

export function LocalTimeInput(props: Props): ReactNode {
  const { mode, label, value, selectableRange, onChange, isLabelVisible, isInvalid } = props;
  const { DateTimePicker } = useServices();
  const colors = useColors();
  const locale = useJournalState((state) => state.locale);
  const formatter = useDateFormatter();
  const valueText =
    mode === 'date'
      ? formatter.formatDay(value.dayIndex, 'dayMonthYear')
      : formatter.formatTime(value.minuteOfDay);
  const borderColor = isInvalid ? colors.destructive : colors.fieldBorder;

  function handleChange(instant: Date): void {
    const { dayIndex, minuteOfDay } = toLocalTime(instant);
    onChange(mode === 'date' ? { ...value, dayIndex } : { ...value, minuteOfDay });
  }

  return (
    <View style={styles.container}>
      <DateTimePicker
        mode={mode}
        label={label}
        valueText={valueText}
        value={toInstant(value)}
        minimumDate={toInstant({ dayIndex: selectableRange.from, minuteOfDay: 0 })}
        maximumDate={toInstant({ dayIndex: selectableRange.to, minuteOfDay: LAST_MINUTE_OF_DAY })}
        locale={locale}
        onChange={handleChange}
      >
        <View style={[styles.field, { borderColor }]}>
          {isLabelVisible && <AppText variant="caption">{label}</AppText>}
          <AppText variant="control">{valueText}</AppText>
        </View>
      </DateTimePicker>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  field: {
    minHeight: TARGET_SIZE.field,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.x4,
    paddingVertical: SPACING.x3,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.control,
  },
});
