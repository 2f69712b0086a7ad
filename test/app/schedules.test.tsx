import { screen } from 'expo-router/testing-library';

import { LIST_POLL_INTERVAL_MS } from '@/features/automation/polling';
import { DEFAULT_PREFERENCES } from '@watthall/core/accounts/schemas';
import { api } from '@watthall/core/endpoints';

import { buildSchedule, openAutomationScreen } from '../support/app/automationScreens';
import { pickDate } from '../support/app/pickers';
import { pressControl } from '../support/app/pressControl';
import { buildAccount } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

const app = setUpApp();

it('stores an overnight slot from the native time picker as two slots', async () => {
  const schedules = [buildSchedule(app.server.live)];
  await openAutomationScreen(app, 'schedules', schedules, {
    device: 'phone',
    selectedId: schedules[0].id,
  });

  await pressControl('button', 'Monday 08:00–12:00, On');
  await pickDate('Start', new Date(2024, 0, 10, 22, 0));
  await pickDate('End', new Date(2024, 0, 10, 6, 0));
  await pressControl('button', 'Apply');
  await pressControl('button', 'Save');

  expect(schedules[0].slots).toMatchObject([
    { weekday: 1, start: '22:00', end: '24:00' },
    { weekday: 2, start: '00:00', end: '06:00' },
  ]);
});

it('shows the sync status in the editor on a phone', async () => {
  const schedule = buildSchedule(app.server.live, { syncStatus: 'pending' });
  await openAutomationScreen(app, 'schedules', [schedule], {
    device: 'phone',
    selectedId: schedule.id,
  });
  expect(screen.getByTestId('detail-pane')).toHaveTextContent(/Pending/);
});

it('reports no overlap for a slot whose start equals its end', async () => {
  await openAutomationScreen(app, 'schedules', [buildSchedule(app.server.live)]);
  await pressControl('button', 'Add slot');
  await pickDate('Start', new Date(2024, 0, 10, 11, 0));
  await pickDate('End', new Date(2024, 0, 10, 11, 0));
  await pressControl('button', 'Apply');
  expect(screen.getByText('Start and end must differ.')).toBeOnTheScreen();
  expect(screen.queryByText(/overlaps/)).not.toBeOnTheScreen();
});

it('says who can add devices when there is none to schedule', async () => {
  app.server.live.devices = [];
  await openAutomationScreen(app, 'schedules', [], { selectedId: 'new' });
  expect(screen.getByText(/nothing to switch here yet. An admin/)).toBeOnTheScreen();
});

it('names the other schedule when enabling a schedule causes an overlap', async () => {
  const { live } = app.server;
  await openAutomationScreen(app, 'schedules', [
    buildSchedule(live, { name: 'Summer', enabled: false }),
    buildSchedule(live),
  ]);

  await pressControl('button', 'Schedule settings');
  await pressControl('switch', 'Enabled');

  expect(
    screen.getByText(
      'Monday 08:00–12:00 overlaps 08:00–12:00 in “Office lights” for Open plan east.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the base version when a newer one arrives while the slot sheet is open', async () => {
  const schedules = [buildSchedule(app.server.live)];
  await openAutomationScreen(app, 'schedules', schedules);
  await pressControl('button', 'Monday 08:00–12:00, On');
  await pressControl('radio', 'Off');

  schedules[0] = { ...schedules[0], name: 'Remote edit', version: 2 };
  await advanceTime(LIST_POLL_INTERVAL_MS);
  await pressControl('button', 'Apply');
  await pressControl('button', 'Save');

  expect(app.server.getRequests(api.schedules.update)).toMatchObject([
    { body: { version: 1, slots: [{ action: 'off' }] } },
  ]);
});

it('starts the week on Sunday for the locale en-US', async () => {
  app.server.account = buildAccount({ preferences: { ...DEFAULT_PREFERENCES, locale: 'en-US' } });
  await openAutomationScreen(app, 'schedules', [buildSchedule(app.server.live)]);
  expect(screen.getAllByText(/^(Sun|Mon)$/)[0]).toHaveTextContent('Sun');
});

it('shows a viewer the week without editing controls', async () => {
  app.server.account = buildAccount({ role: 'viewer' });
  await openAutomationScreen(app, 'schedules', [buildSchedule(app.server.live)]);
  expect(screen.getByText('08:00–12:00')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Monday|slot|Save|New schedule/ })).toEqual([]);
});
