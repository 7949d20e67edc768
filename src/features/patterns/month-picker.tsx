import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InlineButton } from '@/components/ui/inline-button';
import { OptionButton } from '@/components/ui/option-button';
import { StepperRow } from '@/components/ui/stepper-row';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { useDateFormatter } from '@/features/journal/journal-hooks';
import type { MonthIndex } from '@/lib/calendar-math';
import { listIntegers } from '@/lib/numbers';

type Props = {
  selectedMonth: MonthIndex;
  firstMonth: MonthIndex;
  currentMonth: MonthIndex;
  lastMonth: MonthIndex;
  onSelect(monthIndex: MonthIndex): void;
};

export function MonthPicker(props: Props): ReactNode {
  const { selectedMonth, firstMonth, currentMonth, lastMonth, onSelect } = props;
  const formatter = useDateFormatter();
  const [year, setYear] = useState(Math.floor(selectedMonth / 12));
  const january = year * 12;
  const december = january + 11;

  return (
    <>
      <StepperRow
        unit="year"
        hasPrevious={january > firstMonth}
        hasNext={december < lastMonth}
        onStep={(step) => setYear(year + step)}
      >
        <AppText variant="figure">{year}</AppText>
      </StepperRow>
      <WrappingRow role="radiogroup" aria-label="Month">
        {listIntegers(january, december).map((month) => (
          <OptionButton
            key={month}
            role="radio"
            label={formatter.formatMonth(month, 'shortMonth')}
            accessibleName={formatter.formatMonth(month)}
            isSelected={month === selectedMonth}
            isDisabled={month < firstMonth || month > lastMonth}
            onPress={() => onSelect(month)}
            style={styles.month}
          />
        ))}
      </WrappingRow>
      <WrappingRow isJustified>
        <InlineButton label="First month" onPress={() => onSelect(firstMonth)} />
        <InlineButton label="This month" onPress={() => onSelect(currentMonth)} />
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
});
