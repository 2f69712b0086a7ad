import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from 'expo-router/testing-library';

import { addHistoryHandlers } from '../support/app/historyHandlers';
import { buildTimestamp } from '../support/app/liveRecords';
import {
  buildAccount,
  buildDevice,
  buildLive,
  buildSensor,
  LOCATION_ID,
} from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

const app = setUpApp();
const NO_UNITS = { powerKw: null, todayKwh: null, utilizationPct: null, devices: [], sensors: [] };

function openOverview(liveOverrides = {}) {
  app.server.live = buildLive(liveOverrides);
  addHistoryHandlers(app.server);
  return app.launchSignedIn(`/locations/${LOCATION_ID}`, { device: 'tablet' });
}

it('shows the time of the power reading once the server is unreachable', async () => {
  await openOverview();
  app.server.isReachable = false;
  await advanceTime(3500);
  expect(screen.getByTestId('power-tile')).toHaveTextContent(/^Power42\.6.*As of 14:20$/);
});

it('marks the power of an unreachable meter as not live', async () => {
  await openOverview({ powerStale: true, powerUpdatedAt: buildTimestamp('11:05') });
  expect(screen.getByTestId('power-tile')).toHaveTextContent(/Not live · last reading 11:05/);
});

it('states a low coverage beside the energy of today', async () => {
  await openOverview({ todayCoveragePct: 40 });
  expect(screen.getByTestId('today-tile')).toHaveTextContent(/40 % measured/);
});

it('prefers a live CO2 reading to a higher stale one', async () => {
  await openOverview({
    sensors: [
      buildSensor({ name: 'Kitchen', co2Ppm: 2000, reachable: false }),
      buildSensor({ name: 'Board room', co2Ppm: 1120 }),
    ],
  });
  expect(screen.getByTestId('air-tile')).toHaveTextContent(/1,120.*Highest: Board room · poor/);
});

it.each([
  [25, '2 lights dim to 25'],
  [80, '2 lights go to 80'],
])('describes a change of two lights from 60 to %i', async (level, expectedTitle) => {
  const cause = { kind: 'schedule', id: randomUUID(), name: 'Office lights' };
  const control = {
    cause,
    until: null,
    next: { state: 'on', level, at: buildTimestamp('18:00'), cause },
  };
  await openOverview({
    devices: [buildDevice({ level: 60, control }), buildDevice({ level: 60, control })],
  });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('leads an admin of a new location to add a controller', async () => {
  await openOverview({ ...NO_UNITS, controllers: [] });
  fireEvent.press(screen.getByRole('button', { name: 'Add controller' }));
  await advanceTime(1);
  expect(screen).toHavePathname(`/locations/${LOCATION_ID}/controllers`);
});

it('offers to add devices once there is a controller', async () => {
  await openOverview(NO_UNITS);
  expect(screen.getByRole('button', { name: 'Add devices' })).toBeOnTheScreen();
});

it('offers a viewer no setup button', async () => {
  app.server.account = buildAccount({ role: 'viewer' });
  await openOverview(NO_UNITS);
  expect(screen.getByText('An admin can add the hardware.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});
