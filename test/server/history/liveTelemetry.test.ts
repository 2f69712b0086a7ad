import { api } from '@watthall/core/endpoints';
import { DAY_MS, HOUR_MS } from '@watthall/core/time/durations';
import { listRawReadings } from '@watthall/server/features/history/rawReadings';
import { beforeEach, describe, expect, test } from 'vitest';

import { holdLock } from '../../support/server/locks';
import { createMeteredSite } from '../../support/server/meteredSite';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const DATE = '2025-01-06';
const START = Date.parse(`${DATE}T08:00Z`);

const server = setUpTestServer();
let site;
let meter;

function createMessage(ts, valuesByMetric) {
  const readings = Object.entries(valuesByMetric).map(([metric, value]) => ({
    sourceChannel: meter.channel,
    metric,
    value,
  }));
  return site.createMessage(ts, readings);
}

const sendValues = (ts, valuesByMetric) => site.sendMessages(createMessage(ts, valuesByMetric));

async function listStoredValues(metric) {
  const range = { start: 0, end: START + DAY_MS };
  const readings = await listRawReadings(server.pool, meter.id, metric, range);
  return readings.map(({ value }) => value);
}

function changeController(endpoint, serial) {
  return site.admin.call(endpoint, { params: { id: site.controller.id }, body: { serial } });
}

// The first message fills the caches of the sender and its series, which the fast path needs.
beforeEach(async () => {
  site = await createMeteredSite(server);
  meter = await site.addMeter();
  await sendValues(START, { kW: 1, kWh: 100 });
});

describe('a message from a cached sender', () => {
  test('reaches the history', async () => {
    await site.listValues(meter, 'kWh', DATE);
    await sendValues(START + HOUR_MS, { kWh: 103 });
    expect(await site.listValues(meter, 'kWh', DATE)).toEqual([3]);
  });

  test('is stored whole when it is late for one of its series', async () => {
    await sendValues(START + 2 * HOUR_MS, { kW: 3 });
    await sendValues(START + HOUR_MS, { kW: 2, kWh: 101 });
    expect(await listStoredValues('kW')).toEqual([1, 2, 3]);
    expect(await listStoredValues('kWh')).toEqual([100, 101]);
  });

  test('brings an offline controller online', async () => {
    await site.setControllerLastSeen(new Date(START));
    await sendValues(START + HOUR_MS, { kW: 2 });
    expect((await site.getLive()).controllers).toMatchObject([{ online: true }]);
  });

  test('does not deadlock with a concurrent batch that repeats it', async () => {
    const message = createMessage(START + HOUR_MS, { kW: 2 });
    const lock = await holdLock(server, 'select from latest_readings for update');
    const requests = [];
    for (const body of [message, [message, message]]) {
      requests.push(site.sendMessages(body));
      await expect.poll(lock.countBlockedQueries).toBe(requests.length);
    }
    await lock.release();
    expect(await Promise.all(requests)).toMatchObject([{ accepted: 1 }, { accepted: 2 }]);
  });
});

describe('after the key is replaced', () => {
  const sendWithOldKey = (body) => site.controllerClient.send(api.protocol.sendTelemetry, { body });

  beforeEach(() => changeController(api.controllers.replace, site.controller.serial));

  test.each([
    ['a new reading', () => createMessage(START + HOUR_MS, { kW: 2 })],
    ['an impossible value', () => createMessage(START + HOUR_MS, { kWh: -1 })],
    ['an empty batch', () => []],
  ])('the first request with the old key and %s gets 401', async (_name, createBody) => {
    expect((await sendWithOldKey(createBody())).status).toBe(401);
  });

  test('the old key stores nothing', async () => {
    await sendWithOldKey(createMessage(START + HOUR_MS, { kW: 2 }));
    expect(await listStoredValues('kW')).toEqual([1]);
    expect(await site.getLive()).toMatchObject({ powerKw: 1, controllers: [{ online: false }] });
  });
});

describe('after the serial is changed', () => {
  beforeEach(() => changeController(api.controllers.update, 'RENAMED-1'));

  test('the first message with the new serial is accepted', async () => {
    const message = { ...createMessage(START + HOUR_MS, { kW: 2 }), controllerSerial: 'RENAMED-1' };
    expect(await site.sendMessages(message)).toEqual({ accepted: 1, rejected: [] });
  });

  test('the first message with the old serial is rejected', async () => {
    expect(await sendValues(START + HOUR_MS, { kW: 2 })).toMatchObject({
      accepted: 0,
      rejected: [{ reason: 'wrongSerial' }],
    });
  });
});

test('after the location is deleted, the first reading is rejected', async () => {
  await site.admin.call(api.locations.delete, {
    params: { id: site.location.id },
    query: { confirmName: site.location.name },
  });
  expect(await sendValues(START + HOUR_MS, { kW: 2 })).toMatchObject({
    accepted: 0,
    rejected: [{ reason: 'unknownChannel' }],
  });
});
