import { api } from '@watthall/core/endpoints';
import { QUARTER_HOUR_MS } from '@watthall/core/time/durations';
import { describe, expect, test } from 'vitest';

import {
  addAirSensor,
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
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer({ clock: FIXED_CLOCK });

// A new location is open for 10 hours on each weekday, so an hour is 10 % of a day.
const OPENING = '2025-06-02T08:00Z';

async function createSensedSite(valuesByMetric, stepMs = undefined) {
  const site = await createUtcSite(server);
  await addAirSensor(site, OPENING, valuesByMetric, stepMs);
  return site;
}

async function getRow(site, metric, query = {}) {
  const { rows } = await getReport(site, 'health', { ...JUNE_2, ...query });
  return rows.find((row) => row.metric === metric);
}

describe('shares', () => {
  test('are of all open time and add up to the coverage', async () => {
    const site = await createSensedSite({ co2: [800, 800, 1000, 1001] });
    expect(await getRow(site, 'co2')).toMatchObject({
      goodPct: 20,
      moderatePct: 10,
      poorPct: 10,
      coveragePct: 40,
      measuredGoodPct: 50,
    });
  });

  test('ignore closed hours', async () => {
    const site = await createSensedSite({ co2: [...repeatValue(500, 10), 3000, 3000] });
    expect(await getRow(site, 'co2')).toMatchObject({ goodPct: 100, poorPct: 0 });
  });

  test('are null for a metric without readings', async () => {
    const site = await createSensedSite({ co2: [500] });
    expect(await getRow(site, 'temp')).toMatchObject({
      isRated: true,
      goodPct: null,
      coveragePct: 0,
    });
  });

  test('count a running day up to now', async () => {
    const site = await createUtcSite(server);
    await addAirSensor(site, '2025-07-16T08:00Z', { co2: [500, 500, 500] });
    expect(await getRow(site, 'co2', { from: '2025-07-16', to: '2025-12-31' })).toMatchObject({
      goodPct: 75,
      openHours: 4,
    });
  });

  test('average each day over the sensors that have readings on it', async () => {
    const site = await createSensedSite({ co2: repeatValue(500, 34) });
    await addAirSensor(site, '2025-06-03T08:00Z', { co2: repeatValue(2000, 10) });
    expect(await getRow(site, 'co2', { to: '2025-06-03' })).toMatchObject({
      goodPct: 75,
      poorPct: 25,
    });
  });

  test('of `overall` take the worst band of each quarter-hour', async () => {
    const site = await createSensedSite({ co2: [500, 900, 500], temp: [22, 22, 30] });
    expect(await getRow(site, 'overall')).toMatchObject({
      goodPct: 10,
      moderatePct: 10,
      poorPct: 10,
    });
  });
});

describe('a standard', () => {
  test.each([
    ['default', { goodPct: 10, poorPct: 0 }],
    ['WELL', { goodPct: 7.5, poorPct: 2.5 }],
  ])('%s rates a 15-minute CO2 peak by its own window', async (standard, expected) => {
    const site = await createSensedSite({ co2: [600, 600, 600, 1200] }, QUARTER_HOUR_MS);
    expect(await getRow(site, 'co2', { standard })).toMatchObject(expected);
  });

  test('with a daily window rates the mean of the open hours', async () => {
    const site = await createSensedSite({ pm25: [2, 2, 50] });
    expect(await getRow(site, 'pm25', { standard: 'EPA' })).toMatchObject({
      goodPct: 0,
      moderatePct: 30,
    });
  });

  test('keeps a pollutant that it does not rate out of the gauge', async () => {
    const site = await createSensedSite({ co2: [3000], temp: [22] });
    const { rows } = await getReport(site, 'health', { ...JUNE_2, standard: 'ASHRAE55' });
    expect(rows.slice(0, 2)).toMatchObject([
      { metric: 'overall', goodPct: 10, poorPct: 0 },
      { metric: 'co2', isRated: false, goodPct: null },
    ]);
  });

  test('without a confirmed source is marked provisional', async () => {
    const site = await createUtcSite(server);
    expect((await getReport(site, 'health', { ...JUNE, standard: 'TASC' })).isProvisional).toBe(
      true,
    );
  });
});

describe('stored figures follow', () => {
  test('a change of hours', async () => {
    const site = await createSensedSite({ co2: [500, 2000] });
    await getRow(site, 'co2');
    await setDailyHours(site, '08:40', '10:00');
    expect(await getRow(site, 'co2')).toMatchObject({ goodPct: 25, poorPct: 75 });
  });

  test('a new closed day', async () => {
    const site = await createSensedSite({ co2: [500] });
    await getRow(site, 'co2');
    await site.admin.call(api.locations.setClosedDays, {
      params: site.params,
      body: [{ name: 'Holiday', ...JUNE_2 }],
    });
    expect(await getRow(site, 'co2', JUNE)).toMatchObject({ goodPct: null, openHours: 200 });
  });

  test('a change of outdoor CO2', async () => {
    const site = await createSensedSite({ co2: [1050] });
    await getRow(site, 'co2');
    await site.admin.call(api.locations.update, {
      params: site.params,
      body: { outdoorCo2Ppm: 450 },
    });
    expect((await getRow(site, 'co2', { standard: 'ASHRAE62_1' })).goodPct).toBe(10);
  });

  test('a late reading that closes a gap', async () => {
    const site = await createUtcSite(server);
    const sensor = await addAirSensor(site, OPENING, { co2: [500, null, 500, 500] });
    await getRow(site, 'co2');
    await sendSeries(site, sensor, 'co2', '2025-06-02T09:00Z', [2000]);
    expect((await getRow(site, 'co2', JUNE)).measuredGoodPct).toBe(75);
  });
});

describe('the gauge', () => {
  test('weights locations by their open time', async () => {
    const office = await createSensedSite({ co2: repeatValue(500, 10) });
    const warehouse = await addUtcSite(office);
    await setDailyHours(warehouse, '08:00', '14:00');
    await addAirSensor(warehouse, OPENING, { co2: repeatValue(2000, 6) });
    expect((await getReport(office, 'health', JUNE_2)).total).toMatchObject({
      goodPct: 62.5,
      poorPct: 37.5,
    });
  });

  test('leaves out and names a location without measurements', async () => {
    const site = await createSensedSite({ co2: repeatValue(500, 10) });
    await addUtcSite(site);
    expect((await getReport(site, 'health', JUNE_2)).total).toMatchObject({
      goodPct: 100,
      missingLocations: [{ locationName: 'Warehouse' }],
    });
  });

  test('gives the share of the hours measured since the first reading', async () => {
    const site = await createSensedSite({ co2: [500, 500, 500, 2000] });
    const { total } = await getReport(site, 'health', { from: '2025-01-01', to: '2025-12-31' });
    expect(total).toMatchObject({ measuredGoodPct: 75, measuredSince: '2025-06-02' });
  });

  test('is broken down by whole and partial months', async () => {
    const site = await createUtcSite(server);
    await addAirSensor(site, '2025-06-30T08:00Z', { co2: repeatValue(500, 29) });
    const { months } = await getReport(site, 'health', { from: '2025-05-30', to: '2025-07-01' });
    expect(months.map((month) => month.goodPct)).toEqual([null, expect.closeTo(100 / 21, 5), 50]);
  });
});

test('the worst sensors come worst first, each with its worst metric', async () => {
  const site = await createSensedSite({ co2: [500, 500] });
  const stuffySensor = await addAirSensor(site, OPENING, { co2: [500, 2000] });
  const hotSensor = await addAirSensor(site, OPENING, { co2: [500, 500], temp: [30, 30] });
  expect((await getReport(site, 'health', JUNE)).worstSensors).toMatchObject([
    { sourceId: hotSensor.id, worstMetric: 'temp', measuredGoodPct: 0 },
    { sourceId: stuffySensor.id, worstMetric: 'co2', measuredGoodPct: 50 },
  ]);
});
