import { api } from '@watthall/core/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';

import { ApiClient } from '../../dev/server/apiClient';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { addController, createSite, getRelativeTimestamp } from '../support/server/site';

const server = setUpTestServer();

let site;
let params;

beforeEach(async () => {
  site = await createSite(server);
  params = { id: site.controller.id };
});

function getController() {
  return site.admin.call(api.controllers.get, { params });
}

describe('registration', () => {
  test('the key is not shown again', async () => {
    const response = await site.admin.send(api.controllers.get, { params });
    expect(await response.text()).not.toMatch(/key/i);
  });

  test('the key is not stored', async () => {
    const { rows } = await server.pool.query('select controllers::text from controllers');
    expect(JSON.stringify(rows)).not.toContain(site.controller.key);
  });

  test('a serial in use is refused', async () => {
    const body = { serial: site.controller.serial };
    const response = site.admin.send(api.controllers.create, { params: site.params, body });
    expect(await readError(response)).toMatchObject({ status: 409, code: 'serialInUse' });
  });

  test('a controller can be renamed', async () => {
    await site.admin.call(api.controllers.update, { params, body: { name: 'Plant room' } });
    expect(await site.admin.call(api.controllers.listAll)).toMatchObject([{ name: 'Plant room' }]);
  });

  test('a mistyped serial can be corrected', async () => {
    const body = { serial: 'WH-0002' };
    const controller = await site.admin.call(api.controllers.update, { params, body });
    expect(controller).toMatchObject({ serial: 'WH-0002', name: 'WH-0002' });
  });

  test("a serial cannot be changed to another controller's", async () => {
    const body = { serial: (await addController(server, site)).controller.serial };
    const response = site.admin.send(api.controllers.update, { params, body });
    expect(await readError(response)).toMatchObject({ status: 409, code: 'serialInUse' });
  });

  test('a controller with units cannot be deleted', async () => {
    await site.addSensor();
    expect(await readError(site.admin.send(api.controllers.delete, { params }))).toMatchObject({
      status: 409,
      code: 'controllerInUse',
      details: { unitCount: 1 },
    });
  });

  test('deleting a controller revokes its key', async () => {
    await site.admin.call(api.controllers.delete, { params });
    expect((await site.controllerClient.send(api.protocol.getInbox)).status).toBe(401);
  });
});

describe('status', () => {
  test('an inbox call reports the firmware', async () => {
    await site.getInbox({ firmware: '1.4.0' });
    expect(await getController()).toMatchObject({ online: true, firmware: '1.4.0' });
  });

  test.each([
    [4, true],
    [5.1, false],
  ])('%d minutes after the last call, online is %s', async (minutes, online) => {
    await site.setControllerLastSeen(getRelativeTimestamp(-minutes));
    expect(await getController()).toMatchObject({ online });
  });

  test('the newest health report is shown', async () => {
    const health = { kind: 'health', clockDriftMs: 12, storageFault: null, driverFaults: [] };
    await site.sendEvents({ ...health, backlogCount: 0 });
    await site.sendEvents({ ...health, backlogCount: 900, ts: getRelativeTimestamp(-10) });
    expect((await getController()).health).toMatchObject({ backlogCount: 0, clockDriftMs: 12 });
  });

  test.each(['noResponse', 'codeOfNewerController', undefined])(
    'a driver fault with the code %s is stored',
    async (code) => {
      const driverFaults = [{ driver: 'modbus', channel: 1, code, message: 'Timed out' }];
      const health = { backlogCount: 0, clockDriftMs: 0, storageFault: null, driverFaults };
      await site.sendEvents({ kind: 'health', ...health });
      expect((await getController()).health.driverFaults).toEqual(driverFaults);
    },
  );

  test('registering the relay of a metering plug leaves its meter among the discovered units', async () => {
    const connection = { driver: 'zigbee2mqtt', name: 'kitchen/plug' };
    const plug = { kind: 'device', name: 'Plug', model: null, connection };
    const units = ['relay', 'meter'].map((type) => ({ ...plug, type }));
    await site.sendEvents({ kind: 'discovery', units });
    await site.addDevice({ type: 'light', connection });
    expect(await site.admin.call(api.controllers.listDiscovered, { params })).toEqual([units[1]]);
  });
});

describe('replacing', () => {
  function replaceController() {
    return site.admin.call(api.controllers.replace, { params, body: { serial: 'WH-NEW' } });
  }

  test('the new key receives the same units and schedules', async () => {
    await site.addSchedule([await site.addDevice()]);
    const { units, schedules } = await site.syncConfig();
    const { key } = await replaceController();
    const { config } = await new ApiClient(server.url, key).call(api.protocol.getInbox);
    expect(config).toMatchObject({ units, schedules });
  });

  test('an inbox call that waits with the old key ends with 401', async () => {
    const query = { configVersion: (await site.syncConfig()).version, wait: 25, firmware: '1.0' };
    const pendingResponse = site.controllerClient.send(api.protocol.getInbox, { query });
    await expect.poll(getController, { timeout: 10_000 }).toMatchObject({ firmware: '1.0' });
    await replaceController();
    expect((await pendingResponse).status).toBe(401);
  });

  test('a write failure of the old hardware is cleared', async () => {
    const { channel } = await site.addDevice();
    await site.sendEvents({ kind: 'writeStatus', channel, failing: true });
    await replaceController();
    expect((await site.getLive()).devices).toMatchObject([{ writeFailedAt: null }]);
  });

  test('the controller is offline and not synced until the new hardware calls', async () => {
    await site.syncConfig();
    expect(await replaceController()).toMatchObject({ online: false, syncStatus: 'pending' });
  });
});

describe('restart and full sync', () => {
  function requestOperation(kind) {
    return site.admin.call(api.controllers[kind], { params });
  }

  test('a restart requested twice is delivered once', async () => {
    await Promise.all([requestOperation('restart'), requestOperation('restart')]);
    const inboxes = await Promise.all([site.getInbox(), site.getInbox()]);
    inboxes.push(await site.getInbox());
    expect(inboxes.filter((inbox) => inbox.restart)).toHaveLength(1);
  });

  test('a full sync ends a waiting inbox call with the current configuration', async () => {
    const { version } = await site.syncConfig();
    const pendingInbox = site.getInbox({ configVersion: version, wait: 25 });
    const { id } = await requestOperation('sync');
    expect(await pendingInbox).toMatchObject({ sync: true, operationId: id, config: { version } });
  });

  test('an operation is completed when the controller reports it', async () => {
    await requestOperation('restart');
    const { operationId } = await site.getInbox();
    await site.sendEvents({ kind: 'operationCompleted', operationId });
    expect((await getController()).operation).toMatchObject({
      kind: 'restart',
      status: 'completed',
    });
  });

  test('another controller cannot complete the operation', async () => {
    await requestOperation('restart');
    const { operationId } = await site.getInbox();
    const otherSite = await addController(server, site);
    await otherSite.sendEvents({ kind: 'operationCompleted', operationId });
    expect((await getController()).operation.status).toBe('pending');
  });

  test('an expired restart has timed out and is never delivered', async () => {
    const { id } = await requestOperation('restart');
    await server.pool.query('update controller_operations set expires_at = now() where id = $1', [
      id,
    ]);
    expect(await site.getInbox()).not.toHaveProperty('restart');
    expect((await getController()).operation.status).toBe('timedOut');
  });
});
