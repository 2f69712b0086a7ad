import { api } from '@watthall/core/endpoints';
import { expect, test } from 'vitest';

import {
  addAirSensor,
  addBill,
  addSteadyMeter,
  addUtcSite,
  createUtcSite,
  downloadCsv,
  FIXED_CLOCK,
  getReport,
  JUNE,
  JUNE_2,
  saveGridMix,
  sendSeries,
  setDailyHours,
} from '../../support/reports/fixtures';
import { readError } from '../../support/server/responses';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer({ clock: FIXED_CLOCK });

const THREE_HOURLY_YEARS = { from: '2021-01-01', to: '2023-12-31', interval: 'hour' };

async function listValues(site, query) {
  return (await getReport(site, 'custom', query)).rows.map((row) => row.value);
}

test('the default is daily kWh, with null for a day without data', async () => {
  const site = await createUtcSite(server);
  await addSteadyMeter(site, '2025-06-02T00:00Z', 6, 2);
  expect(
    (await getReport(site, 'custom', { from: '2025-06-01', to: '2025-06-02' })).rows,
  ).toMatchObject([
    { periodStart: '2025-06-01T00:00:00+00:00', metric: 'kWh', value: null, coveragePct: 0 },
    { periodStart: '2025-06-02T00:00:00+00:00', metric: 'kWh', value: 12, coveragePct: 25 },
  ]);
});

test('an hourly report on one location has its closed intervals', async () => {
  const site = await createUtcSite(server, { timeZone: 'Asia/Kolkata' });
  await setDailyHours(site, '08:00', '18:00');
  const { closedIntervals } = await getReport(site, 'custom', { ...JUNE_2, interval: 'hour' });
  expect(closedIntervals).toEqual([
    { start: '2025-06-02T00:00:00+05:30', end: '2025-06-02T08:00:00+05:30' },
    { start: '2025-06-02T18:00:00+05:30', end: '2025-06-03T00:00:00+05:30' },
  ]);
});

test('an hourly report on several locations has no closed intervals', async () => {
  const site = await addUtcSite(await createUtcSite(server));
  const { closedIntervals } = await getReport(site, 'custom', { ...JUNE_2, interval: 'hour' });
  expect(closedIntervals).toEqual([]);
});

test('hours follow the local clock in a half-hour zone', async () => {
  const site = await createUtcSite(server, { timeZone: 'Asia/Kolkata' });
  await addSteadyMeter(site, '2025-06-01T18:00Z', 1, 4);
  const { rows } = await getReport(site, 'custom', { ...JUNE_2, interval: 'hour' });
  expect(rows[0]).toMatchObject({
    periodStart: '2025-06-02T00:00:00+05:30',
    value: 2,
    coveragePct: 50,
  });
});

test('the total keeps the repeated hour of a 25-hour day apart', async () => {
  const site = await createUtcSite(server, { timeZone: 'Europe/Berlin' });
  await addSteadyMeter(site, '2024-10-27T00:00+02:00', 25, 1);
  const { total } = await getReport(site, 'custom', {
    from: '2024-10-27',
    to: '2024-10-27',
    interval: 'hour',
  });
  expect(total.map((period) => period.value)).toEqual(new Array(25).fill(1));
});

test('the total adds the same local day of locations in different zones', async () => {
  const site = await createUtcSite(server);
  await addBill(site, JUNE_2, 10);
  await addBill(await addUtcSite(site, { timeZone: 'Asia/Tokyo' }), JUNE_2, 5);
  expect((await getReport(site, 'custom', JUNE_2)).total).toMatchObject([
    { value: 15, billedKwh: 15 },
  ]);
});

test('a bill is not spread over hours', async () => {
  const site = await createUtcSite(server);
  await addBill(site, JUNE_2, 24);
  expect(await listValues(site, { ...JUNE_2, interval: 'hour' })).toEqual(new Array(24).fill(null));
});

test('a silent meter lowers the coverage of an hour', async () => {
  const site = await createUtcSite(server);
  await addSteadyMeter(site, '2025-06-01T00:00Z', 1, 1);
  await addSteadyMeter(site, '2025-06-02T00:00Z', 1, 1);
  expect(
    (await getReport(site, 'custom', { ...JUNE_2, interval: 'hour' })).rows[0].coveragePct,
  ).toBe(50);
});

test('power is the signed sum of the counted meters', async () => {
  const site = await createUtcSite(server);
  await sendSeries(site, await site.addMeter(), 'kW', '2025-06-02T08:00Z', [2, 2]);
  await sendSeries(site, await site.addMeter(), 'kW', '2025-06-02T08:00Z', [-5, -5]);
  expect(await listValues(site, { ...JUNE_2, metrics: 'kW,kWh,kWhExport' })).toEqual([-3, 2, 5]);
});

test('the power of a meter and its replacement is not added up', async () => {
  const site = await createUtcSite(server);
  await sendSeries(site, await site.addMeter(), 'kW', '2025-06-02T08:00Z', [4, 4]);
  await sendSeries(site, await site.addMeter(), 'kW', '2025-06-02T09:00Z', [4, 4]);
  expect(await listValues(site, { ...JUNE_2, metrics: 'kW' })).toEqual([4]);
});

test('a monthly air value is weighted by measured time', async () => {
  const site = await createUtcSite(server);
  await addAirSensor(site, '2025-06-02T08:00Z', { temp: [20, 20, 20] });
  await addAirSensor(site, '2025-06-20T08:00Z', { temp: [28] });
  expect(await listValues(site, { ...JUNE, metrics: 'temp', interval: 'month' })).toEqual([22]);
});

test('the monthly footprint uses the factor of each day', async () => {
  const site = await createUtcSite(server);
  await addBill(site, JUNE, 300);
  await saveGridMix(site, 0.5);
  await saveGridMix(site, 0.2, '2025-06-11');
  expect(await listValues(site, { ...JUNE, metrics: 'co2Kg', interval: 'month' })).toEqual([90]);
});

test('the summary covers the whole range and names the locations that it lacks', async () => {
  const site = await createUtcSite(server);
  await addBill(site, JUNE, 100);
  await addUtcSite(site);
  expect((await getReport(site, 'custom', JUNE)).summary).toMatchObject([
    { metric: 'kWh', value: 100, missingLocations: [{ locationName: 'Warehouse' }] },
  ]);
});

test('a report that is too large is refused with its size and the limit', async () => {
  const site = await createUtcSite(server);
  expect(
    await readError(site.admin.send(api.reports.custom, { query: THREE_HOURLY_YEARS })),
  ).toMatchObject({
    status: 413,
    code: 'reportTooLarge',
    details: { rowCount: 26_280, limit: 20_000 },
  });
});

test('a report that is too large to show can be exported', async () => {
  const csv = await downloadCsv(await createUtcSite(server), 'custom', THREE_HOURLY_YEARS);
  expect(csv.trimEnd().split('\r\n')).toHaveLength(1 + 26_280);
});

test('a range across a new year has the values of both years', async () => {
  const site = await createUtcSite(server);
  await addAirSensor(site, '2024-12-31T23:00Z', { co2: [600, 800] });
  const query = { from: '2024-12-31', to: '2025-01-01', metrics: 'co2', interval: 'month' };
  expect(await listValues(site, query)).toEqual([600, 800]);
});
