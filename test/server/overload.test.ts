import { setTimeout as sleep } from 'node:timers/promises';

import { api } from '@watthall/core/endpoints';
import { MAX_QUEUE_TIME_MS } from '@watthall/server/lib/loadShedding';
import { describe, expect, test } from 'vitest';

import { holdLock } from '../support/server/locks';
import { createMeteredSite } from '../support/server/meteredSite';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

function sendTelemetry(site, meter) {
  const readings = [{ sourceChannel: meter.channel, metric: 'kW', value: 1 }];
  const body = site.createMessage(Date.now(), readings);
  return site.controllerClient.send(api.protocol.sendTelemetry, { body });
}

function sendLiveCall(site) {
  return site.admin.send(api.live.get, { params: site.params });
}

describe.each([
  ['telemetry', sendTelemetry],
  ['live calls', sendLiveCall],
])('an overload of %s', (_name, sendRequest) => {
  /** Sends more requests than the pool has connections, and keeps them from finishing. */
  async function startOverload(site) {
    const meter = await site.addMeter();
    const lock = await holdLock(server, 'lock table dirty_ranges');
    const requests = Array.from({ length: 2 * server.pool.options.max }, () =>
      sendRequest(site, meter),
    );
    await expect.poll(lock.countBlockedQueries).toBeGreaterThanOrEqual(4);
    return async function endOverload() {
      await lock.release();
      return Promise.all(requests);
    };
  }

  test('leaves connections for a command', async () => {
    const site = await createMeteredSite(server);
    const device = await site.addDevice();
    await site.syncConfig();
    const endOverload = await startOverload(site);

    const command = await site.admin.call(api.commands.create, {
      params: { id: device.id },
      body: { action: 'on' },
    });

    expect((await site.getInbox()).commands).toMatchObject([{ commandId: command.id }]);
    await endOverload();
  });

  test('is refused with 503 where it was queued too long', async () => {
    const endOverload = await startOverload(await createMeteredSite(server));
    await sleep(MAX_QUEUE_TIME_MS + 500);

    const responses = await endOverload();

    expect(responses.some((response) => response.ok)).toBe(true);
    expect(await readError(responses.find((response) => !response.ok))).toMatchObject({
      status: 503,
      code: 'overloaded',
    });
  });
});
