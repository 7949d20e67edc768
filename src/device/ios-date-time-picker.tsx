import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { Dialog } from '@/components/ui/dialog';
import { PressTarget } from '@/components/ui/press-target';
import type { DateTimePickerProps } from '@/services/service-types';

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, label, valueText, value, minimumDate, maximumDate, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const [pickedValue, setPickedValue] = useState(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickedValue(value);
    setIsOpen(true);
  }

  function confirmValue(): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PressTarget aria-label={`${label}, ${valueText}`} onPress={openPicker}>
        {props.children}
      </PressTarget>
      <Dialog title={label} isOpen={isOpen} onRequestClose={() => setIsOpen(false)}>
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          value={pickedValue}
          {...(mode === 'date' && { minimumDate, maximumDate })}
          onValueChange={(_event, nextValue) => setPickedValue(nextValue)}
          style={styles.picker}
        />
        <ActionButton label="Done" onPress={confirmValue} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
