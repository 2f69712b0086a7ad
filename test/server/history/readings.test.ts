import { api } from '@watthall/core/endpoints';
import { MINUTE_MS } from '@watthall/core/time/durations';
import { beforeEach, describe, expect, test } from 'vitest';

import { createMeteredSite } from '../../support/server/meteredSite';
import { readError } from '../../support/server/responses';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const YESTERDAY = '2025-01-06';
const TODAY = '2025-01-07';

const server = setUpTestServer({ clock: { now: () => Date.parse(`${TODAY}T12:00Z`) } });
let site;

beforeEach(async () => {
  site = await createMeteredSite(server);
});

/** The live call does not wait for the background job, which may hold the location. */
function expectLive(expected) {
  return expect.poll(() => site.getLive()).toMatchObject(expected);
}

describe('GET /api/readings', () => {
  test('weights a mean by time', async () => {
    const sensor = await site.addSensor();
    await site.sendSeries(sensor, 'co2', YESTERDAY, [400, null, null, 1200, 0], 15 * MINUTE_MS);
    expect(await site.listPoints(sensor, 'co2', YESTERDAY)).toMatchObject([
      { value: 600, min: 400, max: 1200 },
    ]);
  });

  test('measures coverage up to now, and gives null for no data', async () => {
    const sensor = await site.addSensor();
    await site.sendSeries(sensor, 'temp', TODAY, [20, 20, 20, 20]);
    expect(await site.listPoints(sensor, 'temp', YESTERDAY, '2025-01-08')).toMatchObject([
      { value: null, coveragePct: 0 },
      { value: 20, coveragePct: 25 },
      { value: null, coveragePct: null },
    ]);
  });

  test("gives a device's on-time and its utilization of all open time", async () => {
    const light = await site.addDevice();
    await site.sendSeries(light, 'state', `${YESTERDAY}T06:00Z`, [1, 1, 1, 1, 1, 0]);
    expect(await site.listPoints(light, 'state', YESTERDAY)).toMatchObject([
      { onHours: 5, closedOnHours: 2, utilizationPct: 30 },
    ]);
  });

  test.each([
    ['only its level', { level: [40, 40, 0, 0] }, 2],
    ['its state and level in turn', { state: [1, null, 0, null], level: [null, 40, null, 0] }, 2],
    ['its last level while it is off', { state: [1, 0, 0], level: [40, 40, 40] }, 1],
    ['level 0 while its state is on', { state: [1, 1, 1], level: [40, 0, 0] }, 1],
  ])('gives the on-time of a dimmer that reports %s', async (_name, valuesByMetric, onHours) => {
    const dimmer = await site.addDevice();
    for (const [metric, values] of Object.entries(valuesByMetric)) {
      await site.sendSeries(dimmer, metric, `${YESTERDAY}T08:00Z`, values);
    }
    expect(await site.listPoints(dimmer, 'state', YESTERDAY)).toMatchObject([{ onHours }]);
  });

  test('continues a state that is already rolled up with a later level', async () => {
    const dimmer = await site.addDevice();
    await site.sendSeries(dimmer, 'state', `${YESTERDAY}T08:00Z`, [1]);
    await site.listPoints(dimmer, 'state', YESTERDAY);
    await site.sendSeries(dimmer, 'level', `${YESTERDAY}T09:00Z`, [0]);
    expect(await site.listPoints(dimmer, 'state', YESTERDAY)).toMatchObject([{ onHours: 1 }]);
  });

  test('gives no utilization for a closed day', async () => {
    const light = await site.addDevice();
    await site.sendSeries(light, 'state', '2025-01-05T10:00Z', [1, 0]);
    expect(await site.listPoints(light, 'state', '2025-01-05')).toMatchObject([
      { closedOnHours: 1, utilizationPct: null },
    ]);
  });

  test("answers 404 for another organization's unit", async () => {
    const meter = await (await createMeteredSite(server)).addMeter();
    const query = { sourceId: meter.id, metric: 'kWh', from: TODAY, to: TODAY };
    expect(await readError(site.admin.send(api.history.listReadings, { query }))).toMatchObject({
      status: 404,
    });
  });

  test('refuses a range that is too long for its interval', async () => {
    const meter = await site.addMeter();
    const query = {
      sourceId: meter.id,
      metric: 'kWh',
      from: '2020-01-01',
      to: TODAY,
      interval: 'hour',
    };
    expect(await readError(site.admin.send(api.history.listReadings, { query }))).toMatchObject({
      status: 400,
      code: 'rangeTooLong',
      details: { maxDays: 400 },
    });
  });
});

describe("today's totals", () => {
  test('are null at a new location', async () => {
    await expectLive({
      todayKwh: null,
      todayCoveragePct: null,
      utilizationPct: null,
      closedOnHours: null,
    });
  });

  test('keep the newest power when an older reading arrives later', async () => {
    const meter = await site.addMeter();
    await site.sendSeries(meter, 'kW', `${TODAY}T11:55Z`, [5]);
    await site.sendSeries(meter, 'kW', `${TODAY}T11:50Z`, [2]);
    await expectLive({ powerKw: 5 });
  });

  test('count a sub-meter only once it has countsInTotal', async () => {
    const subMeter = await site.addMeter({ countsInTotal: false });
    await site.sendSeries(await site.addMeter(), 'kWh', TODAY, [100, 110]);
    await site.sendSeries(subMeter, 'kWh', TODAY, [50, 54]);
    await expectLive({ todayKwh: 10, todayClosedKwh: 10 });
    await site.admin.call(api.devices.update, {
      params: { id: subMeter.id },
      body: { countsInTotal: true },
    });
    await expectLive({ todayKwh: 14 });
  });

  test('lose coverage to a silent meter', async () => {
    const silentMeter = await site.addMeter();
    await site.sendSeries(await site.addMeter(), 'kW', TODAY, Array(13).fill(1));
    await expectLive({ todayCoveragePct: 100 });
    await site.sendSeries(silentMeter, 'kW', YESTERDAY, [1, 1]);
    await expectLive({ todayCoveragePct: 50 });
  });

  test('average utilization over the switchable devices', async () => {
    await site.sendSeries(await site.addDevice(), 'state', `${TODAY}T07:00Z`, [1, 1, 1, 1, 1, 1]);
    await site.sendSeries(await site.addDevice(), 'state', `${TODAY}T07:00Z`, [1, 1, 1, 0, 0, 0]);
    await expectLive({ utilizationPct: 75, closedOnHours: 2 });
  });
});

describe('the last 24 hours of power', () => {
  const getRecentPower = () => site.admin.call(api.history.getRecentPower, { params: site.params });

  test('add reported kW to kW derived from a register, and leave gaps empty', async () => {
    const start = `${TODAY}T09:00Z`;
    await site.sendSeries(await site.addMeter(), 'kW', start, [9, null, 2, 2]);
    await site.sendSeries(await site.addMeter(), 'kWh', start, [1, null, 10, 13]);
    await site.sendSeries(await site.addMeter({ countsInTotal: false }), 'kW', start, [7, 7, 7, 7]);
    const { points } = await getRecentPower();
    expect(points.map((point) => point.value)).toEqual([...Array(92).fill(null), 5, 5, 5, 5]);
  });

  test('come with the closed hours', async () => {
    expect((await getRecentPower()).closedIntervals).toEqual([
      { start: `${YESTERDAY}T18:00:00+00:00`, end: `${TODAY}T08:00:00+00:00` },
    ]);
  });
});

test('closed intervals are joined across a weekend', async () => {
  const query = { from: '2025-01-04', to: YESTERDAY };
  expect(
    await site.admin.call(api.history.listClosedIntervals, { params: site.params, query }),
  ).toEqual([
    { start: '2025-01-04T00:00:00+00:00', end: `${YESTERDAY}T08:00:00+00:00` },
    { start: `${YESTERDAY}T18:00:00+00:00`, end: `${TODAY}T00:00:00+00:00` },
  ]);
});
