import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from 'expo-router/testing-library';

import { ListRow } from '@/shared/components/ListRow';

import { buildSchedule } from '../support/app/automationScreens';
import { LIVE_POLL_INTERVAL_MS, openDevicesScreen } from '../support/app/devicesScreen';
import { buildTimestamp } from '../support/app/liveRecords';
import { buildAccount, buildDevice } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

jest.mock('@/shared/components/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('@/shared/components/ListRow').ListRow),
}));

const app = setUpApp();
const UNKNOWN_STATE = { state: 'unknown', level: null, reachable: false };

function buildControl(cause, overrides = {}) {
  return { cause, until: null, next: null, ...overrides };
}

it('re-renders only the rows that a poll changed', async () => {
  const devices = ['Hall', 'Lobby', 'Stairs'].map((name) =>
    buildDevice({ name, lastSeen: buildTimestamp('14:18') }),
  );
  await openDevicesScreen(app, devices);
  jest.mocked(ListRow).mockClear();

  devices[1].level = 25;
  await advanceTime(LIVE_POLL_INTERVAL_MS);

  const renderedRows = jest.mocked(ListRow).mock.calls.map(([props]) => props);
  const deviceRows = renderedRows.filter(({ testID }) => testID === 'device-row');
  expect(deviceRows.map(({ title }) => title)).toEqual(['Lobby']);
});

it('shows the state of each device at the end of its row', async () => {
  await openDevicesScreen(app, [
    buildDevice({ name: 'A', control: buildControl({ kind: 'hold' }) }),
    buildDevice({ name: 'B', control: buildControl({ kind: 'rule', name: 'Fresh air' }) }),
    buildDevice({ name: 'C', ...UNKNOWN_STATE }),
    buildDevice({ name: 'D', ...UNKNOWN_STATE, lastSeen: null }),
    buildDevice({ name: 'E', type: 'meter', readings: { kW: 42.6 } }),
  ]);
  const rows = screen.getAllByTestId('device-row');
  const expectedEndings = [/Held60$/, /Rule60$/, /Unknown$/, /Not connected$/, /42\.6 kW$/];
  expectedEndings.forEach((ending, index) => expect(rows[index]).toHaveTextContent(ending));
});

it('searches by type as well as by name', async () => {
  await openDevicesScreen(app, [buildDevice(), buildDevice({ name: 'Extractor', type: 'motor' })]);
  fireEvent.changeText(screen.getByLabelText('Search 2 devices'), 'motor');
  await advanceTime(1);
  expect(screen.getByTestId('device-row')).toHaveTextContent(/Extractor/);
});

it('shows a viewer no switch or slider', async () => {
  app.server.account = buildAccount({ role: 'viewer' });
  await openDevicesScreen(app, [buildDevice()]);
  expect(screen.getByTestId('readout')).toHaveTextContent('60 %');
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  expect(screen.queryByTestId('level-slider')).not.toBeOnTheScreen();
});

const NEXT_CHANGE = {
  state: 'on',
  level: 25,
  at: buildTimestamp('18:00'),
  cause: { kind: 'schedule' },
};

it.each([
  [
    'At 60 because of schedule Office lights. Next: level 25 at 18:00.',
    buildControl({ kind: 'schedule', name: 'Office lights' }, { next: NEXT_CHANGE }),
  ],
  [
    'Limited to 60 because of rule Peak guard, until 14:40. Next: level 25 at 18:00.',
    buildControl(
      { kind: 'rule', name: 'Peak guard', limited: true },
      { until: buildTimestamp('14:40'), next: NEXT_CHANGE },
    ),
  ],
  [
    'Held at 60 by operator@example.com, until released.',
    buildControl({ kind: 'hold', name: 'operator@example.com' }),
  ],
  [
    'At 60 because it was switched at the device. No change is planned.',
    buildControl({ kind: 'atDevice' }),
  ],
])('explains: %s', async (expectedText, control) => {
  await openDevicesScreen(app, [buildDevice({ control })]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not attribute the state to a schedule whose write is failing', async () => {
  const control = buildControl({ kind: 'schedule', name: 'Office lights' });
  await openDevicesScreen(app, [buildDevice({ control, writeFailedAt: buildTimestamp('14:00') })]);
  expect(screen.getByText(/has not followed a schedule or rule since 14:00/)).toBeOnTheScreen();
  expect(screen.queryByText(/because of schedule/)).not.toBeOnTheScreen();
});

it('names the rule and its reading in the activity log', async () => {
  const device = buildDevice();
  const cause = {
    kind: 'rule',
    name: 'Peak guard',
    limited: true,
    reading: { metric: 'kW', value: 57.2 },
  };
  const entry = {
    id: randomUUID(),
    deviceId: device.id,
    state: 'on',
    level: 30,
    cause,
    ts: buildTimestamp('10:41'),
    until: buildTimestamp('11:01'),
  };
  await openDevicesScreen(app, [device], { activity: [entry] });
  expect(screen.getByTestId('activity-row')).toHaveTextContent(
    /Limited to 30 for 20 min10:41 · Peak guard, 57\.2 kW$/,
  );
});

it('summarizes an overnight schedule by the days on which it starts', async () => {
  const device = buildDevice();
  const slots = [1, 2, 3].flatMap((weekday) => [
    { weekday, start: '22:00', end: '24:00', action: 'on' },
    { weekday: weekday + 1, start: '00:00', end: '06:00', action: 'on' },
  ]);
  const schedule = buildSchedule({ devices: [device] }, { slots });
  await openDevicesScreen(app, [device], { schedules: [schedule] });
  expect(screen.getByText('Mon–Wed 22:00–06:00')).toBeOnTheScreen();
});

it('keeps the gap between two slots in the summary of a schedule', async () => {
  const device = buildDevice();
  const slots = [
    { weekday: 1, start: '17:00', end: '19:00', action: 'on' },
    { weekday: 1, start: '19:00', end: '21:00', action: 'setLevel', level: 25 },
    { weekday: 1, start: '06:00', end: '09:00', action: 'on' },
  ];
  const schedule = buildSchedule({ devices: [device] }, { slots });
  await openDevicesScreen(app, [device], { schedules: [schedule] });
  expect(screen.getByText('Mon 06:00–09:00, 17:00–21:00')).toBeOnTheScreen();
});
