import { act, fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { z } from 'zod';

import { LocationPage } from '@/features/locations/components/LocationPage';
import { useForm } from '@/lib/forms/useForm';
import { Button } from '@/shared/components/Button';
import { DateField } from '@/shared/components/DateField';
import { LevelSlider } from '@/shared/components/LevelSlider';
import { ListRow } from '@/shared/components/ListRow';
import { Select } from '@/shared/components/Select';
import { SplitView } from '@/shared/components/SplitView';
import { TextField } from '@/shared/components/TextField';
import { TimeField } from '@/shared/components/TimeField';
import { useSelection } from '@/shared/hooks/useSelection';

import { pickDate } from '../support/app/pickers';
import { LOCATION_ID } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

const app = setUpApp();
const EDITOR_PATH = `/locations/${LOCATION_ID}/editor`;

async function renderInLocation(element, { query = '', device = 'phone', fontScale = 1 } = {}) {
  const routes = {
    './(main)/locations/[id]/editor.tsx': () => (
      <LocationPage scroll={false}>{element}</LocationPage>
    ),
  };
  await app.launchSignedIn('/', { routes, device, fontScale });
  act(() => router.navigate(EDITOR_PATH + query));
  await advanceTime(1000);
}

const LONG_TEXT = 'Ground floor controller';

test.each([
  { name: 'button', element: <Button label={LONG_TEXT} onPress={jest.fn()} /> },
  { name: 'list row', element: <ListRow title={LONG_TEXT} /> },
  {
    name: 'select',
    element: (
      <Select
        label="Controller"
        value={1}
        options={[{ value: 1, label: LONG_TEXT }]}
        onChange={jest.fn()}
      />
    ),
  },
])('a $name does not limit its lines with large system text', async ({ element }) => {
  await renderInLocation(element, { fontScale: 2 });
  expect(screen.getByText(LONG_TEXT).props.numberOfLines).toBeUndefined();
});

test('tabs keep their labels on a tablet with large system text', async () => {
  await renderInLocation(null, { device: 'tablet', fontScale: 1.5 });
  expect(screen.getByRole('tab', { name: 'Schedules' })).toHaveTextContent(/Schedules/);
});

describe('fields', () => {
  test.each([
    { time: '08:30', isEndTime: false, expected: '08:30' },
    { time: '00:00', isEndTime: false, expected: '00:00' },
    { time: '00:00', isEndTime: true, expected: '24:00' },
  ])(
    'a time field reports $time as $expected with isEndTime $isEndTime',
    async ({ time, isEndTime, expected }) => {
      const onChange = jest.fn();
      await renderInLocation(
        <TimeField label="Time" value="12:00" isEndTime={isEndTime} onChange={onChange} />,
      );
      await pickDate('Time', new Date(`2027-01-07T${time}`));
      expect(onChange.mock.calls).toEqual([[expected]]);
    },
  );

  test('a date field reports the picked calendar date', async () => {
    const onChange = jest.fn();
    await renderInLocation(<DateField label="From" value="" onChange={onChange} />);
    await pickDate('From', new Date('2026-12-31T23:30'));
    expect(onChange.mock.calls).toEqual([['2026-12-31']]);
  });

  test('a select reports the pressed option', async () => {
    const onChange = jest.fn();
    await renderInLocation(
      <Select
        label="Type"
        value={null}
        options={[{ value: 'motor', label: 'Motor' }]}
        onChange={onChange}
      />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Type: Choose' }));
    fireEvent.press(await screen.findByRole('menuitem', { name: 'Motor' }));
    expect(onChange.mock.calls).toEqual([['motor']]);
  });

  test('a slider commits only the level at release', async () => {
    const onCommit = jest.fn();
    await renderInLocation(<LevelSlider label="Level" value={60} onCommit={onCommit} />);
    fireEvent(screen.getByTestId('level-slider'), 'slidingStart', 60);
    fireEvent(screen.getByTestId('level-slider'), 'valueChange', 50);
    fireEvent(screen.getByTestId('level-slider'), 'slidingComplete', 40);
    expect(onCommit.mock.calls).toEqual([[40]]);
  });

  test('a slider commits a screen reader increment', async () => {
    const onCommit = jest.fn();
    await renderInLocation(<LevelSlider label="Level" value={60} onCommit={onCommit} />);
    fireEvent(screen.getByLabelText('Level'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(onCommit.mock.calls).toEqual([[70]]);
  });
});

function NameForm() {
  const form = useForm({
    schema: z.object({ name: z.string() }),
    initialValues: { name: '' },
    onSubmit: jest.fn(),
  });
  return <TextField label="Name" {...form.getFieldProps('name')} />;
}

function ListAndForm() {
  const { selectItem } = useSelection();
  return (
    <SplitView
      list={<ListRow title="Second item" onPress={() => selectItem('second')} />}
      detail={<NameForm />}
    />
  );
}

test('the header back button returns from a detail to its list on a phone', async () => {
  await renderInLocation(<ListAndForm />, { query: '?selected=first' });
  expect(screen.queryByText('Second item')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText('Second item')).toBeOnTheScreen();
});

describe('unsaved changes', () => {
  beforeEach(async () => {
    await renderInLocation(<ListAndForm />, { query: '?selected=first', device: 'tablet' });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Fresh air');
  });

  test.each([
    [
      'the header back button',
      () => fireEvent.press(screen.getByRole('button', { name: 'Back' })),
      '/',
    ],
    ['the system back action', () => act(() => router.back()), '/'],
    [
      'another tab',
      () => fireEvent.press(screen.getByRole('tab', { name: 'Sensors' })),
      `/locations/${LOCATION_ID}/sensors`,
    ],
    [
      'another list item',
      () => fireEvent.press(screen.getByText('Second item')),
      `${EDITOR_PATH}?selected=second`,
    ],
  ])('%s navigates only after the discard is confirmed', async (_name, navigate, expectedUrl) => {
    navigate();
    await advanceTime(500);
    expect(screen).toHavePathnameWithParams(`${EDITOR_PATH}?selected=first`);
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    await advanceTime(1000);
    expect(screen).toHavePathnameWithParams(expectedUrl);
  });
});
