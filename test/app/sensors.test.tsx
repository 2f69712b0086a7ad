import { fireEvent, screen } from 'expo-router/testing-library';

import { useSelectedStandard } from '@/features/sensors/hooks/useSelectedStandard';

import { sendTelemetry } from '../support/app/controllerHandlers';
import { LIVE_POLL_INTERVAL_MS } from '../support/app/devicesScreen';
import { addHistoryHandlers } from '../support/app/historyHandlers';
import { buildInput } from '../support/app/liveRecords';
import {
  buildLive,
  buildLocation,
  buildSensor,
  LOCAL_TIME,
  LOCATION_ID,
} from '../support/app/records';
import { advanceTime, killApp, setUpApp } from '../support/app/setUpApp';

const app = setUpApp();

beforeEach(() => useSelectedStandard.setState({ standard: 'default' }));

function openSensors(liveOverrides, query = '') {
  app.server.live = buildLive(liveOverrides);
  addHistoryHandlers(app.server);
  return app.launchSignedIn(`/locations/${LOCATION_ID}/sensors${query}`, { device: 'tablet' });
}

function openSensor(overrides = {}) {
  return openSensors({ sensors: [buildSensor(overrides)] });
}

async function selectStandard(name) {
  fireEvent.press(screen.getByRole('button', { name: /^Standard:/ }));
  await advanceTime(1);
  fireEvent.press(screen.getByText(name));
  await advanceTime(1);
}

it('rates a reading against the selected standard and the outdoor level', async () => {
  app.server.locations = [buildLocation({ outdoorCo2Ppm: 450 })];
  await openSensor({ co2Ppm: 1250 });
  await selectStandard('EN 16798-1');
  expect(screen.getByRole('img', { name: 'CO₂: 1,250 ppm, Good' })).toBeOnTheScreen();
});

it('rates a new reading after the next poll', async () => {
  await openSensor({ channel: 2, co2Ppm: 650 });
  const readings = [{ sourceChannel: 2, metric: 'co2', value: 1200 }];
  sendTelemetry(app.server, { controllerSerial: 'WH-1', ts: LOCAL_TIME, readings });
  await advanceTime(LIVE_POLL_INTERVAL_MS);
  expect(screen.getByRole('img', { name: 'CO₂: 1,200 ppm, Poor' })).toBeOnTheScreen();
});

it('says when the standard does not rate a pollutant', async () => {
  await openSensor({ co2Ppm: 1250 });
  await selectStandard('US EPA');
  expect(
    screen.getByRole('img', { name: 'CO₂: 1,250 ppm, Not rated by this standard' }),
  ).toBeOnTheScreen();
});

it('marks only the limits that are a convention', async () => {
  await openSensor();
  await selectStandard('GB/T 18883');
  expect(screen.getByText('Good ≤ 800*')).toBeOnTheScreen();
  expect(screen.getByText('Moderate ≤ 1,000')).toBeOnTheScreen();
});

it('keeps the selected standard when the screen is opened again', async () => {
  await openSensor();
  await selectStandard('US EPA');
  await killApp();
  await openSensor();
  expect(screen.getByRole('button', { name: 'Standard: US EPA' })).toBeOnTheScreen();
});

it('warns of a provisional standard', async () => {
  await openSensor();
  await selectStandard('T/ASC 02');
  expect(screen.getByText(/These limits are provisional/)).toBeOnTheScreen();
});

it('does not rate the last reading of an unreachable sensor', async () => {
  await openSensor({ co2Ppm: 650, reachable: false });
  expect(screen.getByRole('img', { name: 'CO₂: 650 ppm, Not live' })).toBeOnTheScreen();
});

it('shows a sensor without a connection or readings as not connected', async () => {
  await openSensor({ reachable: false, lastSeen: null, connection: null });
  expect(screen.getByTestId('sensor-row')).toHaveTextContent(/Not connected/);
});

it('opens the inputs segment for a link to an input', async () => {
  const input = buildInput({ name: 'Stair motion', state: 'on' });
  await openSensors({ inputs: [input] }, `?selected=${input.id}`);
  expect(screen.getByTestId('input-row')).toHaveTextContent(/Stair motion.*On$/);
});
