import { randomUUID } from 'node:crypto';

import { api } from '@watthall/core/endpoints';
import { expect } from 'vitest';

import { startBroker } from '../../../dev/hardware/broker';
import { startZigbeeBridge } from '../../../dev/hardware/zigbeeBridge';
import { createOrganization } from '../server/organizations';
import { createDataDirectory, stopAfterTest } from './resources';
import { startTcpProxy } from './tcpProxy';

/**
 * Sets up a site through the API of the real `server`, and runs the real controller process on a
 * light, a fan and an air sensor. CO2 above 1000 runs the fan for 15 minutes.
 */
export async function deploySite(server, build) {
  const { admin, location } = await createOrganization(server, { timeZone: 'UTC' });
  const create = (collection, body) =>
    admin.call(api[collection].create, { params: location, body });
  const get = (collection, record) => admin.call(api[collection].get, { params: record });
  const controller = await create('controllers', { serial: randomUUID() });
  const network = stopAfterTest(await startTcpProxy(server.url));
  const broker = stopAfterTest(await startBroker());
  const bridge = stopAfterTest(await startZigbeeBridge(broker.url));

  async function addUnit(collection, channel, model, fields = {}) {
    const connection = { driver: 'zigbee2mqtt', name: model };
    const body = { name: model, controllerId: controller.id, channel, connection, ...fields };
    return {
      ...(await create(collection, body)),
      hardware: bridge.addUnit({ name: model, model }),
    };
  }

  const light = await addUnit('devices', 1, 'dimmer', { type: 'dimmableLight' });
  const fan = await addUnit('devices', 2, 'fan', { type: 'motor' });
  const sensor = await addUnit('sensors', 3, 'airSensor');
  const rule = await create('rules', {
    name: 'Fresh air',
    event: { kind: 'sensor', sourceId: sensor.id, comparator: 'gt', threshold: 1000 },
    action: { targetIds: [fan.id], action: 'on', durationMin: 15 },
  });
  const settings = {
    SERVER_URL: network.url,
    CONTROLLER_SERIAL: controller.serial,
    CONTROLLER_KEY: controller.key,
    DATA_DIR: await createDataDirectory(),
    MQTT_URL: broker.url,
  };

  const site = {
    admin,
    controller,
    network,
    light,
    fan,
    sensor,
    rule,
    create,
    get,
    process: null,
    /** Resolves once the process has read its devices. */
    async startProcess() {
      const previousCount = fan.hardware.getRequestCount;
      site.process = stopAfterTest(build.spawnProcess(settings));
      await expect.poll(() => fan.hardware.getRequestCount).toBeGreaterThan(previousCount);
    },
    /** Resolves to the command's final status. */
    async runCommand(device, body) {
      const command = await admin.call(api.commands.create, { params: device, body });
      return (await admin.call(api.commands.get, { params: command, query: { wait: 12 } })).status;
    },
    /** Returns the cause of each change in the device's activity log, newest first. */
    async listCauses(device) {
      const { items } = await admin.call(api.devices.listActivity, { params: device });
      return items.map(({ cause }) => cause.kind);
    },
  };
  await site.startProcess();
  await expect.poll(async () => (await get('devices', fan)).state).toBe('off');
  return site;
}
