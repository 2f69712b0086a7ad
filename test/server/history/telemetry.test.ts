import { api } from '@watthall/core/endpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@watthall/core/time/durations';
import { purgeLocationReadings } from '@watthall/server/features/history/purge';
import { listRawReadings } from '@watthall/server/features/history/rawReadings';
import { runInTransaction } from '@watthall/server/lib/database';
import { beforeEach, describe, expect, test } from 'vitest';

import { createMeteredSite } from '../../support/server/meteredSite';
import { readError } from '../../support/server/responses';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const DATE = '2025-01-06';
const NOW = Date.parse(`${DATE}T12:00Z`);

const server = setUpTestServer({ clock: { now: () => NOW } });
let site;
let meter;

beforeEach(async () => {
  site = await createMeteredSite(server);
  meter = await site.addMeter();
});

const createReading = (fields = {}) => ({
  sourceChannel: meter.channel,
  metric: 'kW',
  value: 1,
  ...fields,
});
const createMessage = (fields = {}) => ({
  ...site.createMessage(NOW, [createReading()]),
  ...fields,
});
const listStoredReadings = () =>
  listRawReadings(server.pool, meter.id, 'kW', { start: 0, end: NOW + DAY_MS });

describe('telemetry', () => {
  test('is stored as received, to the millisecond', async () => {
    const message = createMessage({
      ts: `${DATE}T15:30:00.123+05:30`,
      readings: [createReading({ value: 0.1 + 0.2 })],
    });
    expect(await site.sendMessages(message)).toEqual({ accepted: 1, rejected: [] });
    expect(await listStoredReadings()).toEqual([
      { ts: Date.parse(`${DATE}T10:00:00.123Z`), value: 0.1 + 0.2 },
    ]);
  });

  test('is stored once however often it is sent', async () => {
    await site.sendMessages([createMessage(), createMessage()]);
    expect(await site.sendMessages(createMessage())).toEqual({ accepted: 1, rejected: [] });
    expect(await listStoredReadings()).toHaveLength(1);
  });

  test.each([[[[2], [5]]], [[[5], [2]]], [[[2, 5]]], [[[5, 2]]]])(
    'keeps the greater value for one timestamp when sent as %j',
    async (batches) => {
      for (const values of batches) await site.sendSeries(meter, 'kW', NOW, values, 0);
      expect(await listStoredReadings()).toEqual([{ ts: NOW, value: 5 }]);
      expect(await site.getLive()).toMatchObject({ powerKw: 5 });
    },
  );

  test('may be an empty batch', async () => {
    expect(await site.sendMessages([])).toEqual({ accepted: 0, rejected: [] });
  });

  test('still reaches a retired meter', async () => {
    await site.admin.call(api.devices.delete, { params: { id: meter.id } });
    await site.sendSeries(meter, 'kWh', DATE, [100, 103]);
    expect(await site.listValues(meter, 'kWh', DATE)).toEqual([3]);
  });

  test('creates series and partitions from concurrent requests in opposite orders', async () => {
    const readings = Array.from({ length: 200 }, (_, index) => ({
      unit: meter,
      metric: index % 2 === 0 ? 'kW' : 'voltageL1',
      ts: Date.parse('2019-01-01') + index * 12 * HOUR_MS,
      value: index,
    }));
    await Promise.all(
      Array.from({ length: 8 }, (_, index) =>
        site.sendEntries(index % 2 === 0 ? readings : readings.toReversed()),
      ),
    );
    expect(await listStoredReadings()).toHaveLength(100);
  });

  test('creates a partition while a long transaction reads the table', async () => {
    await runInTransaction(server.pool, async (client) => {
      await client.query('select count(*) from readings');
      await site.sendSeries(meter, 'kW', '2003-05-01', [1]);
    });
    expect(await listStoredReadings()).toHaveLength(1);
  });

  test('is rolled up by the background job without a query', async () => {
    await site.sendSeries(meter, 'kWh', DATE, [100, 103]);
    const listDays = async () =>
      (
        await server.pool.query('select kwh from location_days where location_id = $1', [
          site.location.id,
        ])
      ).rows;
    await expect.poll(listDays).toEqual([{ kwh: 3 }]);
  });

  test('is deleted by a purge of its own location only', async () => {
    const { signal } = new AbortController();
    await site.sendSeries(meter, 'kW', DATE, [1, 2]);
    await purgeLocationReadings(server.pool, (await createMeteredSite(server)).location.id, signal);
    expect(await listStoredReadings()).toHaveLength(2);
    await purgeLocationReadings(server.pool, site.location.id, signal);
    expect(await listStoredReadings()).toEqual([]);
  });
});

describe('rejection', () => {
  test.each([
    ['malformed', { ts: `${DATE}T10:00:00` }],
    ['malformed', { readings: 'none' }],
    ['wrongSerial', { controllerSerial: 'another' }],
    ['tooOld', { ts: '1999-12-31T23:59:59Z' }],
    ['inFuture', { ts: new Date(NOW + 5 * MINUTE_MS + 1).toISOString() }],
  ])('as %s hits only the message with %j', async (reason, fields) => {
    expect(await site.sendMessages([createMessage(), createMessage(fields)])).toMatchObject({
      accepted: 1,
      rejected: [{ reason, index: 1 }],
    });
  });

  test.each([
    ['malformed', { value: '1' }],
    ['malformed', { metric: 'watts\u0000' }],
    ['malformed', { sourceChannel: 1e12 }],
    ['unknownChannel', { sourceChannel: 99 }],
    ['impossibleValue', { metric: 'kWh', value: -1 }],
    ['impossibleValue', { metric: 'rh', value: 101 }],
    ['impossibleValue', { metric: 'state', value: 0.5 }],
  ])('as %s hits only the reading with %j', async (reason, fields) => {
    const message = createMessage({ readings: [createReading(fields), createReading()] });
    expect(await site.sendMessages(message)).toMatchObject({
      accepted: 1,
      rejected: [{ reason, index: 0 }],
    });
    expect(await listStoredReadings()).toHaveLength(1);
  });

  test('is counted for the Controller screen', async () => {
    const message = createMessage({ readings: [createReading({ sourceChannel: 99 })] });
    await site.sendMessages([message, message, null]);
    await site.sendMessages([message, null]);
    const { rejections } = await site.admin.call(api.controllers.get, {
      params: { id: site.controller.id },
    });
    expect(rejections).toMatchObject([
      { reason: 'malformed', channel: null, metric: null, count: 2 },
      { reason: 'unknownChannel', channel: 99, metric: 'kW', count: 3 },
    ]);
  });

  test.each([
    ['messages', () => Array(1001).fill(createMessage()), 1000],
    ['readings', () => createMessage({ readings: Array(120_001).fill(0) }), 120_000],
  ])('hits a whole batch with too many %s', async (_itemName, createBody, limit) => {
    const response = site.controllerClient.send(api.protocol.sendTelemetry, { body: createBody() });
    expect(await readError(response)).toMatchObject({ status: 413, details: { limit } });
  });
});
