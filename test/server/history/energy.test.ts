import { api } from '@watthall/core/endpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@watthall/core/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import { createMeteredSite } from '../../support/server/meteredSite';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const MONDAY = '2025-01-06';
const TUESDAY = '2025-01-07';

const server = setUpTestServer();
let site;
let meter;

beforeEach(async () => {
  site = await createMeteredSite(server);
  meter = await site.addMeter();
});

function setTimeZone(timeZone) {
  return site.admin.call(api.locations.update, { params: site.params, body: { timeZone } });
}

describe('a register', () => {
  test.each([
    [[3.737, 0, 3.746], 0.009],
    [[100, 101, 0, 1, 2], 3],
    [[5688566, 5213928, 5688570], 4],
    [[215.6, 215.7, 215.6, 215.7, 215.8], 0.2],
    [[900, 901, 1896, 1897, 904, 905], 5],
    [[0, 1000], 1000],
    [[0, 1500, 1501, 1502], 2],
    [[5000, 5001, 1200, 1201, 1202], 3],
    [[5000, 5001, 0, 0, 1200, 1201], 2],
    [[100, 101, 90000, 90001], 2],
  ])('with the hourly readings %j gives %d kWh', async (values, expectedKwh) => {
    await site.sendSeries(meter, 'kWh', MONDAY, values);
    expect(await site.listValues(meter, 'kWh', MONDAY)).toEqual([expectedKwh]);
  });

  test('spreads the rise over a gap evenly, as an estimate', async () => {
    await site.sendSeries(meter, 'kWh', `${MONDAY}T22:00Z`, [1000, 1004], 4 * HOUR_MS);
    const expected = { value: 2, measuredKwh: 0, estimatedKwh: 2, coveragePct: 0 };
    expect(await site.listPoints(meter, 'kWh', MONDAY, TUESDAY)).toMatchObject([
      expected,
      expected,
    ]);
  });

  test('turns an estimate into a measurement when late readings fill the gap', async () => {
    await site.sendSeries(meter, 'kWh', `${MONDAY}T22:00Z`, [1000, null, null, null, 1004]);
    await site.listPoints(meter, 'kWh', MONDAY);
    await site.sendSeries(meter, 'kWh', `${MONDAY}T23:00Z`, [1002, 1003, 1003.5]);
    expect(await site.listPoints(meter, 'kWh', MONDAY, TUESDAY)).toMatchObject([
      { value: 3, estimatedKwh: 0 },
      { value: 1, estimatedKwh: 0 },
    ]);
  });

  test('leaves the step of a reset without a value or coverage', async () => {
    await site.sendSeries(meter, 'kWh', MONDAY, [5000, 5001, 1200, 1201]);
    expect((await site.listPoints(meter, 'kWh', MONDAY, MONDAY, 'hour')).slice(0, 3)).toMatchObject(
      [
        { value: 1, coveragePct: 100 },
        { value: null, coveragePct: 0 },
        { value: 1, coveragePct: 100 },
      ],
    );
  });

  test("corrects the previous day when the next day's reading reveals a spike", async () => {
    await site.sendSeries(meter, 'kWh', `${MONDAY}T22:00Z`, [900, 1896]);
    expect(await site.listValues(meter, 'kWh', MONDAY)).toEqual([996]);
    await site.sendSeries(meter, 'kWh', TUESDAY, [902]);
    expect(await site.listValues(meter, 'kWh', MONDAY)).toEqual([2]);
  });

  test('turns days of zeros into a reset when it resumes below its last value', async () => {
    await site.sendSeries(meter, 'kWh', MONDAY, [100, 101, ...Array(70).fill(0)]);
    expect(await site.listValues(meter, 'kWh', MONDAY, '2025-01-09')).toEqual([
      1,
      null,
      null,
      null,
    ]);
    await site.sendSeries(meter, 'kWh', '2025-01-09', [1, 2]);
    expect(await site.listValues(meter, 'kWh', MONDAY, '2025-01-09')).toEqual([1, 0, 1, 1]);
  });

  test('spreads a gap of more than a year', async () => {
    await site.sendSeries(meter, 'kWh', '2024-01-01', [100, 500], 400 * DAY_MS);
    expect(await site.listValues(meter, 'kWh', '2024-01-01', '2025-12-31', 'year')).toEqual([
      366, 34,
    ]);
  });

  test('reports export beside import', async () => {
    await site.sendSeries(meter, 'kWh', MONDAY, [10, 15]);
    await site.sendSeries(meter, 'kWhExport', MONDAY, [20, 22]);
    expect(await site.listPoints(meter, 'kWh', MONDAY)).toMatchObject([{ value: 5, exportKwh: 2 }]);
  });
});

describe('power', () => {
  test('holds until the next reading', async () => {
    await site.sendSeries(meter, 'kW', `${MONDAY}T12:09Z`, [0, 1.274], 17 * MINUTE_MS);
    expect(await site.listValues(meter, 'kWh', MONDAY)).toEqual([0]);
  });

  test.each([
    [65, 65],
    [66, null],
  ])('of 60 kW over a step of %d minutes gives %s kWh', async (stepMinutes, expectedKwh) => {
    await site.sendSeries(meter, 'kW', MONDAY, [60, 60], stepMinutes * MINUTE_MS);
    expect(await site.listValues(meter, 'kWh', MONDAY)).toEqual([expectedKwh]);
  });

  test('below 0 is export and is not subtracted', async () => {
    await site.sendSeries(meter, 'kW', MONDAY, [2, -3, 0]);
    expect(await site.listValues(meter, 'kWh', MONDAY)).toEqual([2]);
    expect(await site.listValues(meter, 'kWhExport', MONDAY)).toEqual([3]);
  });

  test("gives energy only before the register's first reading and after its last", async () => {
    await site.sendSeries(meter, 'kW', MONDAY, [2, 2, 2, 2]);
    await site.sendSeries(meter, 'kWh', `${MONDAY}T01:00Z`, [100, 107]);
    expect((await site.listValues(meter, 'kWh', MONDAY, MONDAY, 'hour')).slice(0, 4)).toEqual([
      2,
      7,
      2,
      null,
    ]);
  });
});

describe('local days', () => {
  test.each([
    ['2025-03-30', 23],
    ['2025-10-26', 25],
  ])('a steady 1 kW in Berlin on %s gives %d kWh', async (date, expectedKwh) => {
    await setTimeZone('Europe/Berlin');
    await site.sendSeries(meter, 'kW', Date.parse(date) - DAY_MS, Array(72).fill(1));
    expect(await site.listPoints(meter, 'kWh', date)).toMatchObject([
      { value: expectedKwh, coveragePct: 100 },
    ]);
  });

  test('start at 18:30 UTC in Kolkata', async () => {
    await setTimeZone('Asia/Kolkata');
    await site.sendSeries(meter, 'kW', '2025-01-01T18:30Z', [4, 0], 30 * MINUTE_MS);
    expect(await site.listPoints(meter, 'kWh', '2025-01-01', '2025-01-02')).toMatchObject([
      { periodStart: '2025-01-01T00:00:00+05:30', value: null },
      { periodStart: '2025-01-02T00:00:00+05:30', value: 2 },
    ]);
  });
});

describe('stored history follows a change of', () => {
  beforeEach(async () => {
    await site.sendSeries(
      meter,
      'kWh',
      MONDAY,
      Array.from({ length: 25 }, (_, hour) => 100 + 6 * hour),
    );
    expect(await site.listPoints(meter, 'kWh', MONDAY)).toMatchObject([
      { value: 144, closedKwh: 84, peakKw: 6 },
    ]);
  });

  test('hours, counting a partly open quarter-hour pro rata', async () => {
    const body = [{ weekday: 1, open: '08:10', close: '09:00', closed: false }];
    await site.admin.call(api.locations.setHours, { params: site.params, body });
    expect(await site.listPoints(meter, 'kWh', MONDAY)).toMatchObject([
      { value: 144, closedKwh: 139 },
    ]);
  });

  test('closed days', async () => {
    const body = [{ name: 'Epiphany', from: MONDAY, to: MONDAY }];
    await site.admin.call(api.locations.setClosedDays, { params: site.params, body });
    expect(await site.listPoints(meter, 'kWh', MONDAY)).toMatchObject([{ closedKwh: 144 }]);
  });

  test('time zone', async () => {
    await setTimeZone('Asia/Kathmandu');
    expect(await site.listValues(meter, 'kWh', '2025-01-05', TUESDAY)).toEqual([null, 109.5, 34.5]);
    await setTimeZone('America/New_York');
    expect(await site.listValues(meter, 'kWh', '2025-01-05', TUESDAY)).toEqual([30, 114, null]);
  });

  test('maxKw', async () => {
    await site.admin.call(api.devices.update, { params: { id: meter.id }, body: { maxKw: 5 } });
    expect(await site.listValues(meter, 'kWh', MONDAY)).toEqual([null]);
  });
});
