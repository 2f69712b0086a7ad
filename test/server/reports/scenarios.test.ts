import { api } from '@watthall/core/endpoints';
import { DAY_MS } from '@watthall/core/time/durations';
import { purgeDeletedLocationsJob } from '@watthall/server/features/locations/jobs';
import { describe, expect, test } from 'vitest';

import {
  addAirSensor,
  addBill,
  addSteadyMeter,
  addUtcSite,
  createUtcSite,
  FIXED_CLOCK,
  getReport,
  JUNE,
  JUNE_2,
  repeatValue,
  sendSeries,
  setDailyHours,
} from '../../support/reports/fixtures';
import { runJob } from '../../support/server/jobs';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer({ clock: FIXED_CLOCK });

test('two register readings are estimated into both months, in place of a bill', async () => {
  const site = await createUtcSite(server);
  await sendSeries(
    site,
    await site.addMeter(),
    'kWh',
    '2025-05-22T00:00Z',
    [7000, 7300],
    30 * DAY_MS,
  );
  await addBill(site, JUNE, 30);
  expect((await getReport(site, 'scorecard', JUNE)).total).toMatchObject({
    lastMonthKwh: 100,
    thisMonthKwh: 210,
    estimatedKwh: 200,
    billedKwh: 10,
    coveragePct: 0,
  });
});

test('a month in Kathmandu starts at 18:15 UTC', async () => {
  const site = await createUtcSite(server, { timeZone: 'Asia/Kathmandu' });
  await addSteadyMeter(site, '2025-05-31T18:00Z', 1, 4);
  const { total } = await getReport(site, 'scorecard', JUNE);
  expect(total).toMatchObject({ lastMonthKwh: 1, thisMonthKwh: 3, changePct: 200 });
});

test('hours past midnight gain the repeated hour when clocks go back', async () => {
  const site = await createUtcSite(server, { timeZone: 'Pacific/Chatham' });
  await setDailyHours(site, '22:00', '06:00');
  await addAirSensor(site, '2025-04-06T00:00+13:45', { co2: repeatValue(500, 25) });
  const { total } = await getReport(site, 'health', { from: '2025-04-06', to: '2025-04-06' });
  expect(total).toMatchObject({ openHours: 9, goodPct: 100 });
});

test('air is rated by clock hours after a half-hour clock change', async () => {
  const site = await createUtcSite(server, { timeZone: 'Australia/Lord_Howe' });
  await setDailyHours(site, '09:00', '13:00');
  await addAirSensor(site, '2025-04-06T09:00+10:30', { co2: [500, 1400, 500, 1400] });
  const { total } = await getReport(site, 'health', { from: '2025-04-06', to: '2025-04-06' });
  expect(total).toMatchObject({ goodPct: 50, moderatePct: 0, poorPct: 50 });
});

describe('a change of time zone', () => {
  async function moveToTokyo(site) {
    await getReport(site, 'custom', { ...JUNE, metrics: 'kWh,co2' });
    await site.admin.call(api.locations.update, {
      params: site.params,
      body: { timeZone: 'Asia/Tokyo' },
    });
  }

  test('moves energy to another month', async () => {
    const site = await createUtcSite(server);
    await addSteadyMeter(site, '2025-05-31T20:00Z', 2, 5);
    await moveToTokyo(site);
    const { total } = await getReport(site, 'scorecard', JUNE);
    expect(total).toMatchObject({ lastMonthKwh: null, thisMonthKwh: 10 });
  });

  test('moves air readings out of the open hours', async () => {
    const site = await createUtcSite(server);
    await addAirSensor(site, '2025-06-02T08:00Z', { co2: repeatValue(500, 10) });
    await moveToTokyo(site);
    expect((await getReport(site, 'health', JUNE_2)).total.goodPct).toBe(10);
  });
});

test('a bill stands in once the only meter no longer counts', async () => {
  const site = await createUtcSite(server);
  await addBill(site, JUNE, 30);
  const meter = await addSteadyMeter(site, '2025-06-02T08:00Z', 2, 50);
  expect((await getReport(site, 'scorecard', JUNE)).total.thisMonthKwh).toBe(129);
  await site.admin.call(api.devices.update, {
    params: { id: meter.id },
    body: { countsInTotal: false },
  });
  expect((await getReport(site, 'scorecard', JUNE)).total.thisMonthKwh).toBe(30);
});

test('a report includes its own readings while other uploads and reports run', async () => {
  const site = await createUtcSite(server);
  const meter = await site.addMeter();
  async function uploadAndReport(date) {
    await sendSeries(site, meter, 'kW', `${date}T08:00Z`, [3, 3, 3]);
    return (await getReport(site, 'custom', { from: date, to: date })).rows[0].value;
  }
  const dates = Array.from({ length: 20 }, (_, index) => `2025-06-${10 + index}`);
  expect(await Promise.all(dates.map(uploadAndReport))).toEqual(repeatValue(6, 20));
});

describe('a deleted location', () => {
  function deleteLocation({ admin, params, location }) {
    return admin.call(api.locations.delete, { params, query: { confirmName: location.name } });
  }

  test('is in no total', async () => {
    const site = await createUtcSite(server);
    const warehouse = await addUtcSite(site);
    await addBill(site, JUNE, 30);
    await addSteadyMeter(warehouse, '2025-06-02T08:00Z', 2, 50);
    await deleteLocation(warehouse);
    expect((await getReport(site, 'scorecard', JUNE)).total.thisMonthKwh).toBe(30);
  });

  test('is purged although it has rolled-up history', async () => {
    const site = await createUtcSite(server);
    await addSteadyMeter(site, '2025-06-02T08:00Z', 2, 50);
    await addAirSensor(site, '2025-06-02T08:00Z', { co2: [500] });
    await getReport(site, 'custom', { ...JUNE, metrics: 'kWh,co2' });
    await deleteLocation(site);
    await server.pool.query(
      `update locations set deleted_at = now() - interval '31 days' where id = $1`,
      [site.location.id],
    );
    await runJob(server, purgeDeletedLocationsJob);
    const { rows } = await server.pool.query('select from locations where id = $1', [
      site.location.id,
    ]);
    expect(rows).toEqual([]);
  });

  test("takes no readings of a retired meter on another location's controller", async () => {
    const site = await createUtcSite(server);
    const warehouse = await addUtcSite(site);
    const meter = await warehouse.addMeter({ controllerId: site.controller.id });
    await site.admin.call(api.devices.delete, { params: { id: meter.id } });
    await site.sendReadings(meter, { kW: 1 }, '2025-06-02T08:00:00Z');
    await deleteLocation(warehouse);
    expect(await site.sendReadings(meter, { kW: 1 }, '2025-06-02T09:00:00Z')).toMatchObject({
      accepted: 0,
      rejected: [{ reason: 'unknownChannel' }],
    });
  });
});
