import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { LocationPage } from '@/features/locations/components/LocationPage';
import { getExportFile } from '@/lib/files/exportedFiles';
import { api } from '@watthall/core/endpoints';
import { MINUTE_MS } from '@watthall/core/time/durations';

import { buildController, LOCATION_ID } from '../support/app/records';
import {
  advanceTime,
  CACHE_WRITE_DELAY_MS,
  changeAppState,
  killApp,
  launchApp,
  setUpApp,
} from '../support/app/setUpApp';
import { ResponseError } from '../support/app/StandInServer';

const app = setUpApp();

function launchLocationPage() {
  return app.launchSignedIn(`/locations/${LOCATION_ID}/empty`, {
    routes: { './(main)/locations/[id]/empty.tsx': () => <LocationPage /> },
  });
}

function skipMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('background timeout of 5 minutes', () => {
  beforeEach(async () => {
    app.server.account.preferences.backgroundTimeoutMin = 5;
    await app.launchSignedIn();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await changeAppState('background');
  });

  test('covers the screen in the background', () => {
    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });

  test('keeps the session after 4 minutes', async () => {
    skipMinutes(4);
    await changeAppState('active');
    expect(screen.getByText('Harbour Office')).toBeOnTheScreen();
    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });

  test('signs out with a notice after 6 minutes', async () => {
    skipMinutes(6);
    await changeAppState('active');
    expect(screen.getByText('Signed out for security')).toBeOnTheScreen();
    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });

  test('signs out when the app was killed meanwhile', async () => {
    await killApp();
    skipMinutes(6);
    await launchApp();
    expect(screen.getByText('Signed out for security')).toBeOnTheScreen();
  });

  test('revokes the session on the server', async () => {
    skipMinutes(6);
    await changeAppState('active');
    expect(app.server.getRequests(api.auth.deleteSession)).toHaveLength(1);
  });

  test('deletes the exported files', async () => {
    const file = getExportFile('scorecard.csv');
    file.create();
    skipMinutes(6);
    await changeAppState('active');
    expect(file.exists).toBe(false);
  });

  test('clears the cached data', async () => {
    expect(await readStoredText()).toContain('Harbour');
    skipMinutes(6);
    await changeAppState('active');
    await advanceTime(CACHE_WRITE_DELAY_MS);
    expect(await readStoredText()).not.toContain('Harbour');
  });
});

describe('offline', () => {
  test('shows the time of the last successful poll', async () => {
    await launchLocationPage();
    app.server.isReachable = false;
    await advanceTime(4000);
    expect(screen.getByText('Offline – last updated 14:20')).toBeOnTheScreen();
  });

  test('shows cached data with edits disabled after a cold start', async () => {
    await app.launchSignedIn();
    await killApp();
    app.server.isReachable = false;
    await launchApp();
    expect(screen.getByText('Harbour Office')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add location' })).toBeDisabled();
  });

  test('keeps the cache across two cold starts without a connection', async () => {
    await app.launchSignedIn();
    await killApp();
    app.server.isReachable = false;
    await launchApp();
    await killApp();
    await launchApp();
    expect(screen.getByText('Harbour Office')).toBeOnTheScreen();
  });

  test('removes the banner when the server responds again', async () => {
    await launchLocationPage();
    app.server.isReachable = false;
    await advanceTime(4000);
    app.server.isReachable = true;
    await advanceTime(4000);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('live polling', () => {
  test('polls every 3 seconds', async () => {
    await launchLocationPage();
    await advanceTime(9500);
    expect(app.server.getRequests(api.live.get)).toHaveLength(4);
  });

  test('stops in the background', async () => {
    await launchLocationPage();
    await changeAppState('background');
    await advanceTime(9500);
    expect(app.server.getRequests(api.live.get)).toHaveLength(1);
  });

  test('marks the values stale after a failed poll', async () => {
    await launchLocationPage();
    app.server.setHandler(api.live.get, () => Promise.reject(new ResponseError(500, 'internal')));
    await advanceTime(4000);
    expect(screen.getByText('Not up to date – showing values from 14:20')).toBeOnTheScreen();
  });

  test('shows a banner for an offline controller', async () => {
    app.server.live.controllers = [
      buildController({ online: false, lastSeen: '2027-01-07T13:58:00+01:00' }),
    ];
    await launchLocationPage();
    expect(screen.getByText(/“Ground floor” has been offline since 13:58/)).toBeOnTheScreen();
  });
});

describe('a request without a response', () => {
  beforeEach(async () => {
    app.server.setHandler(api.locations.list, () => new Promise(() => {}));
    await app.launchSignedIn();
  });

  test('shows a spinner until the 15 s timeout', async () => {
    await advanceTime(14_500);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
  });

  test('can be retried after the timeout', async () => {
    await advanceTime(15_500);
    app.server.setHandler(api.locations.list, () => app.server.locations);
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('Harbour Office')).toBeOnTheScreen();
  });
});
