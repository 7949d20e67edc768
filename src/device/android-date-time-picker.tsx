import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { PressTarget } from '@/components/ui/press-target';
import type { DateTimePickerProps } from '@/services/service-types';

const MONDAY = 1;

export function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, label, valueText, value, minimumDate, maximumDate, locale, onChange } = props;

  function openPicker(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      ...(mode === 'date'
        ? { minimumDate, maximumDate, firstDayOfWeek: MONDAY }
        : { is24Hour: locale.uses24HourClock }),
      onValueChange: (_event, pickedValue) => onChange(pickedValue),
    });
  }

  return (
    <PressTarget aria-label={`${label}, ${valueText}`} onPress={openPicker}>
      {props.children}
    </PressTarget>
  );
}
