import { fireEvent, screen } from 'expo-router/testing-library';

import { DeviceHistory } from '@/features/history/components/DeviceHistory';
import { getPeriodRange } from '@/features/history/periods';
import { api } from '@watthall/core/endpoints';

import { addHistoryHandlers } from '../support/app/historyHandlers';
import { buildDevice, LOCATION_ID } from '../support/app/records';
import { advanceTime, setUpApp } from '../support/app/setUpApp';

const app = setUpApp();
const METER = buildDevice({
  type: 'meter',
  readings: { kW: 4.2, voltageL1: 230.1, currentL1: 18.3, kWL1: 4.2, powerFactor: 0.96 },
});

function openHistory(device, point = {}) {
  addHistoryHandlers(app.server, point);
  const routes = { './(main)/locations/[id]/history.tsx': () => <DeviceHistory device={device} /> };
  return app.launchSignedIn(`/locations/${LOCATION_ID}/history`, { routes });
}

it('shows estimated and exported energy apart from measured energy', async () => {
  await openHistory(METER, { value: 12, measuredKwh: 10, estimatedKwh: 2, exportKwh: 3 });
  expect(screen.getByRole('img', { name: /^Consumption/ })).toHaveAccessibleName(
    /Measured 10 kWh, Estimated 2 kWh, Exported −3 kWh/,
  );
});

it('shows a period without data as a dash, not as zero', async () => {
  await openHistory(METER);
  expect(screen.getByLabelText('Used: —')).toBeOnTheScreen();
});

it('requests the days of the previous month', async () => {
  await openHistory(buildDevice({ type: 'meter' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Month' }));
  fireEvent.press(screen.getByRole('button', { name: 'Previous period' }));
  await advanceTime(1);
  const queries = app.server.getRequests(api.history.listReadings).map(({ query }) => query);
  expect(queries).toContainEqual(
    expect.objectContaining({
      metric: 'kWh',
      from: '2026-12-01',
      to: '2026-12-31',
      interval: 'day',
    }),
  );
});

it('lists only the phases that the meter reports', async () => {
  await openHistory(METER);
  expect(screen.getByLabelText('Electrical values')).toHaveTextContent(
    /L1.*230\.1 V.*18\.3 A.*4\.20 kW$/,
  );
});

it('splits the on-time of a light into open and closed time', async () => {
  await openHistory(buildDevice(), { value: 0.75, onHours: 0.75, closedOnHours: 0.25 });
  expect(screen.getByRole('img', { name: /^Time on/ })).toHaveAccessibleName(
    /While open 30 minutes, While closed 15 minutes/,
  );
});

it.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2027-06-15', '2027-01-01', '2027-12-31'],
])('finds the %s that contains %s', (period, date, from, to) => {
  expect(getPeriodRange(period, date)).toEqual({ from, to });
});
