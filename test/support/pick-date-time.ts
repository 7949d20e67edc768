import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from './screen-actions';

/** Picks `isoTime` in the platform's picker for the field `label`. Returns the picker's props. */
export async function pickDateTime(label, isoTime) {
  const isAndroid = Platform.OS === 'android';
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});

  await pressButton(new RegExp(`^${label}, `));
  const props = isAndroid
    ? openDialog.mock.lastCall[0]
    : screen.UNSAFE_getByType(NativeDateTimePicker).props;
  await act(async () => props.onValueChange({}, new Date(isoTime)));
  if (!isAndroid) await pressButton('Done');
  return props;
}
