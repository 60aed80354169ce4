import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { press } from './app';

/** Chooses a `YYYY-MM-DD` date in the date field of that label, through the platform's picker. */
export async function pickDate(label: string, date: string) {
  await press(new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `));
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    await act(async () => onValueChange?.({} as never, parseISO(date)));
  } else {
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, parseISO(date));
    await press('Done');
  }
}
