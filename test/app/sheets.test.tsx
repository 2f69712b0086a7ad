import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { requestConfirmation } from '@/lib/confirmation';
import { MultiSelect } from '@/shared/components/MultiSelect';
import { Sheet } from '@/shared/components/Sheet';
import { TimeField } from '@/shared/components/TimeField';

import { setUpApp } from '../support/app/setUpApp';

const app = setUpApp();

function renderInSheet(element, onClose = jest.fn()) {
  const routes = {
    './(main)/sheet.tsx': () => (
      <Sheet title="Edit" onClose={onClose}>
        {element}
      </Sheet>
    ),
  };
  return app.launchSignedIn('/sheet', { routes });
}

test('the back button closes a dialog and leaves the sheet below it open', async () => {
  const onClose = jest.fn();
  await renderInSheet(null, onClose);
  act(() => void requestConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Delete' }));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Delete?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test('a nested sheet is a second native modal only on Android', async () => {
  await renderInSheet(<MultiSelect label="Devices" options={[]} value={[]} onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Devices: Choose' }));
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
});

if (Platform.OS === 'ios') {
  test("the time picker's limits span the day of its value", async () => {
    await renderInSheet(<TimeField label="Start" value="08:30" onChange={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: 'Start: 08:30' }));
    expect(screen.getByTestId('date-time-picker').props).toMatchObject({
      minimumDate: new Date('2024-01-10T00:00'),
      value: new Date('2024-01-10T08:30'),
      maximumDate: new Date('2024-01-10T23:59:59.999'),
    });
  });
}
