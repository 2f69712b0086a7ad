import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

/** Opens the date or time field named `label`, and picks `date` in the platform's picker. */
export async function pickDate(label: string, date: Date) {
  const event = { type: 'set', nativeEvent: { timestamp: date.getTime() } };
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce(({ onChange }) => onChange(event, date));
  }
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}:`) }));
  if (Platform.OS === 'ios') {
    fireEvent(await screen.findByTestId('date-time-picker'), 'change', event, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}
