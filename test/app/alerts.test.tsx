import { act, screen } from 'expo-router/testing-library';

import { signOut } from '@/features/accounts/services/session.service';
import { api } from '@watthall/core/endpoints';

import { createLocalAlertChannel } from '../../dev/client/localAlertChannel';
import { LOCAL_TIME, LOCATION_ID } from '../support/app/records';
import { advanceTime, changeAppState, setUpApp } from '../support/app/setUpApp';

const app = setUpApp();

/** Newest first. */
let alerts;

function addAlert(overrides = {}) {
  alerts.unshift({
    id: alerts.length + 1,
    kind: 'ruleFired',
    ts: LOCAL_TIME,
    locationId: LOCATION_ID,
    locationName: 'Harbour Office',
    subjectId: crypto.randomUUID(),
    subjectName: 'Fresh air',
    reading: { metric: 'co2', value: 1200 },
    unread: true,
    ...overrides,
  });
}

beforeEach(() => {
  alerts = [];
  app.server.setHandler(api.alerts.list, ({ query }) => ({
    items: alerts.slice(0, query.limit),
    nextCursor: null,
    unreadCount: alerts.length,
  }));
});

test('the tab counts an alert that arrives while the app is open', async () => {
  await app.launchSignedIn();
  addAlert();
  await advanceTime(11_000);
  expect(screen.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('the tab shortens a count above 99', async () => {
  for (let index = 0; index < 100; index += 1) addAlert();
  await app.launchSignedIn();
  expect(screen.getByRole('tab', { name: 'Alerts, 99+ unread' })).toBeOnTheScreen();
});

test.each([
  [{ metric: 'co2', value: 1200 }, /14:20 · CO₂ 1,200 ppm$/],
  [{ metric: 'state', value: 1 }, /14:20$/],
])('an alert shows a measurement but no raw input state: %j', async (reading, expectedText) => {
  addAlert({ reading });
  await app.launchSignedIn('/alerts');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the local alert channel', () => {
  let handler;

  beforeEach(async () => {
    const alertChannel = createLocalAlertChannel();
    handler = jest.fn();
    alertChannel.onAlert(handler);
    addAlert({ subjectName: 'Night purge' });
    await app.launchSignedIn('/', { services: { alertChannel } });
  });

  test('raises a toast for a new firing', async () => {
    addAlert();
    await advanceTime(4000);
    expect(screen.getByText('Rule “Fresh air” fired')).toBeOnTheScreen();
    expect(screen.getByText('Harbour Office · 7 Jan 14:20 · CO₂ 1,200 ppm')).toBeOnTheScreen();
  });

  test('delivers a firing once', async () => {
    addAlert();
    await advanceTime(10_000);
    expect(handler.mock.calls).toEqual([[alerts[0]]]);
  });

  test('skips firings from before the app started', async () => {
    await advanceTime(4000);
    expect(handler).not.toHaveBeenCalled();
  });

  test('pauses in the background', async () => {
    await changeAppState('background');
    addAlert();
    await advanceTime(4000);
    expect(handler).not.toHaveBeenCalled();
  });
});

test('signing out stops the alert channel', async () => {
  const stopDelivery = jest.fn();
  const alertChannel = { register: () => stopDelivery, onAlert: () => jest.fn() };
  await app.launchSignedIn('/', { services: { alertChannel } });
  await act(() => signOut());
  expect(stopDelivery).toHaveBeenCalledTimes(1);
});

test('a deep link to a location starts the alert channel', async () => {
  const alertChannel = { register: jest.fn(), onAlert: jest.fn() };
  await app.launchSignedIn(`/locations/${LOCATION_ID}/sensors`, { services: { alertChannel } });
  expect(alertChannel.register).toHaveBeenCalledTimes(1);
});
