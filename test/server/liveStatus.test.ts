import { api } from '@watthall/core/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../support/server/setUpTestServer';
import { addSite, createSite, listIds } from '../support/server/site';

/** A Friday, at noon in Berlin. */
const NOW = '2025-03-28T12:00:00+01:00';

const server = setUpTestServer({ clock: { now: () => Date.parse(NOW) } });

let site;

beforeEach(async () => {
  site = await createSite(server);
});

function getTimestamp(clockTime) {
  return NOW.replace('12:00', clockTime);
}

function sendReadings(unit, values, clockTime = '11:59') {
  return site.sendReadings(unit, values, getTimestamp(clockTime));
}

test('a new location has empty tiles', async () => {
  expect(await site.getLive()).toMatchObject({ localTime: NOW, powerKw: null, todayKwh: null });
});

test("another location's controller is listed while it has a unit here", async () => {
  const { controller } = await addSite(server, site);
  await site.addSensor({ controllerId: controller.id });
  expect(listIds((await site.getLive()).controllers)).toContain(controller.id);
});

test('sensors and inputs show their latest values', async () => {
  await sendReadings(await site.addSensor(), { co2: 900, temp: 21.5 });
  await sendReadings(await site.addInput(), { state: 1 });
  expect(await site.getLive()).toMatchObject({
    sensors: [{ co2Ppm: 900, tempC: 21.5, rhPct: null, lastSeen: getTimestamp('11:59') }],
    inputs: [{ state: 'on' }],
  });
});

test('a metric that a sensor has stopped reporting is not shown beside its current ones', async () => {
  const sensor = await site.addSensor();
  await sendReadings(sensor, { co2: 900 }, '10:00');
  await sendReadings(sensor, { temp: 21.5 });
  expect((await site.getLive()).sensors).toMatchObject([{ co2Ppm: null, tempC: 21.5 }]);
});

describe('opening status', () => {
  const allDay = { open: '00:00', close: '24:00', closed: false };

  test.each([
    [[5], true, '2025-03-29T00:00:00+01:00'],
    [[1], false, '2025-03-31T00:00:00+02:00'],
    [[0, 1, 2, 3, 4, 5, 6], true, null],
    [[], false, null],
  ])('open on weekdays %j, isOpen is %s until %s', async (weekdays, isOpen, openChangesAt) => {
    const body = weekdays.map((weekday) => ({ weekday, ...allDay }));
    await site.admin.call(api.locations.setHours, { params: site.params, body });
    expect(await site.getLive()).toMatchObject({ isOpen, openChangesAt });
  });
});

describe('power', () => {
  test('only meters that count in the total are summed', async () => {
    await sendReadings(await site.addMeter(), { kW: 5 }, '11:58');
    await sendReadings(await site.addMeter(), { kW: 2.5 });
    await sendReadings(await site.addMeter({ countsInTotal: false }), { kW: 1 });
    expect(await site.getLive()).toMatchObject({
      powerKw: 7.5,
      powerUpdatedAt: getTimestamp('11:58'),
      powerStale: false,
    });
  });

  test('a silent meter keeps its last value, marked stale', async () => {
    await sendReadings(await site.addMeter(), { kW: 5 }, '10:54');
    expect(await site.getLive()).toMatchObject({ powerKw: 5, powerStale: true });
  });
});

describe('device state', () => {
  let dimmer;

  beforeEach(async () => {
    dimmer = await site.addDevice();
  });

  async function getDimmer() {
    return (await site.getLive()).devices[0];
  }

  test.each([
    [
      { state: 1, level: 40 },
      { state: 'on', level: 40 },
    ],
    [
      { state: 0, level: 40 },
      { state: 'off', level: 0 },
    ],
    [
      { state: 1, level: 0 },
      { state: 'off', level: 0 },
    ],
    [{ level: 40 }, { state: 'on', level: 40 }],
  ])('the readings %j show as %j', async (values, expected) => {
    await sendReadings(dimmer, values);
    expect(await getDimmer()).toMatchObject(expected);
  });

  test('a report of on without a level outdates level 0', async () => {
    await sendReadings(dimmer, { state: 0, level: 0 }, '11:50');
    await sendReadings(dimmer, { state: 1 });
    expect(await getDimmer()).toMatchObject({ state: 'on', level: null });
  });

  test('a report of a level without a state outdates off', async () => {
    await sendReadings(dimmer, { state: 0 }, '11:50');
    await sendReadings(dimmer, { level: 40 });
    expect(await getDimmer()).toMatchObject({ state: 'on', level: 40 });
  });

  test('the state is unknown while the controller is offline', async () => {
    await sendReadings(dimmer, { state: 1, level: 40 });
    await site.setControllerLastSeen(getTimestamp('11:00'));
    expect(await getDimmer()).toMatchObject({ reachable: false, state: 'unknown', level: null });
  });

  test.each([
    ['11:50', false],
    ['11:59', true],
  ])(
    'reported unreachable at 11:55, with a reading at %s, reachable is %s',
    async (clockTime, reachable) => {
      const status = { channel: dimmer.channel, reachable: false, firmware: null };
      await site.sendEvents({ kind: 'unitStatus', ts: getTimestamp('11:55'), ...status });
      await sendReadings(dimmer, { state: 1 }, clockTime);
      expect(await getDimmer()).toMatchObject({ reachable });
    },
  );
});
