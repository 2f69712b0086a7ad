import { api } from '@watthall/core/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';

import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { addSite, createSite, listIds } from '../support/server/site';

const server = setUpTestServer();

const SDM630_CONNECTION = { driver: 'modbus', host: '127.0.0.1', profile: 'sdm630' };

let site;

beforeEach(async () => {
  site = await createSite(server);
});

function sendNewSensor(overrides) {
  return site.admin.send(api.sensors.create, {
    params: site.params,
    body: site.buildUnit(overrides),
  });
}

function sendDeviceUpdate({ id }, body) {
  return site.admin.send(api.devices.update, { params: { id }, body });
}

function callOnRecord(endpoint, { id }) {
  return site.admin.call(endpoint, { params: { id } });
}

describe('a connection', () => {
  const meterConnection = { driver: 'modbus', host: '127.0.0.1', profile: 'sdm630' };
  const plugConnection = { driver: 'zigbee2mqtt', name: 'plug' };

  function sendNewDevices(...fieldLists) {
    const body = { devices: fieldLists.map((fields) => site.buildUnit(fields)) };
    return site.admin.send(api.controllers.addUnits, { params: site.params, body });
  }

  test('of a counted meter is refused for a second one', async () => {
    await site.addMeter({ name: 'Main meter', connection: meterConnection });
    const meter = { type: 'meter', countsInTotal: true, connection: meterConnection };
    expect(await readError(sendNewDevices(meter))).toMatchObject({
      status: 409,
      code: 'connectionInUse',
      details: { unitName: 'Main meter' },
    });
  });

  test('of a counted meter keeps a second one from becoming counted', async () => {
    await site.addMeter({ connection: meterConnection });
    const meter = await site.addMeter({ countsInTotal: false, connection: meterConnection });
    expect(await readError(sendDeviceUpdate(meter, { countsInTotal: true }))).toMatchObject({
      code: 'connectionInUse',
    });
  });

  test('is refused for two switchable devices that are added together', async () => {
    const devices = ['relay', 'light'].map((type) => ({ type, connection: plugConnection }));
    expect(await readError(sendNewDevices(...devices))).toMatchObject({ code: 'connectionInUse' });
  });

  test('may be shared by the relay and the meter of a plug', async () => {
    const response = await sendNewDevices(
      { type: 'relay', connection: plugConnection },
      { type: 'meter', countsInTotal: true, connection: plugConnection },
    );
    expect(response.status).toBe(201);
  });

  test('is free again once its unit is deleted', async () => {
    const relay = { type: 'relay', connection: plugConnection };
    await callOnRecord(api.devices.delete, await site.addDevice(relay));
    expect((await sendNewDevices(relay)).status).toBe(201);
  });

  test('does not conflict with itself when its unit is renamed', async () => {
    const meter = await site.addMeter({ connection: meterConnection });
    expect((await sendDeviceUpdate(meter, { name: 'Renamed' })).status).toBe(200);
  });
});

describe('adding', () => {
  test('of two units added to one channel at once, one is refused', async () => {
    const responses = await Promise.all([1, 2].map(() => sendNewSensor({ channel: 7 })));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('the channel of a deleted unit is never reused', async () => {
    await callOnRecord(api.devices.delete, await site.addDevice({ name: 'Old fan', channel: 7 }));
    expect(await readError(sendNewSensor({ channel: 7 }))).toMatchObject({
      status: 409,
      code: 'channelInUse',
      details: { channel: 7, unitName: 'Old fan' },
    });
  });

  test('nextChannel skips the channel of a deleted unit', async () => {
    await callOnRecord(api.inputs.delete, await site.addInput({ channel: 7 }));
    expect(await callOnRecord(api.controllers.get, site.controller)).toMatchObject({
      nextChannel: 8,
    });
  });

  test("a unit on another location's controller makes that controller serve both", async () => {
    const { controller } = await addSite(server, site);
    await site.addDevice({ controllerId: controller.id });
    const { locations } = await callOnRecord(api.controllers.get, controller);
    expect(locations).toMatchObject([{ name: 'Harbour Office' }, { name: 'Warehouse' }]);
  });

  test("another organization's controller is not found", async () => {
    const { controller } = await createSite(server);
    const error = await readError(sendNewSensor({ controllerId: controller.id }));
    expect(error).toMatchObject({ status: 404, code: 'unknownController' });
  });

  test('a sensor with a meter profile is refused at the field', async () => {
    const { fields } = await readError(sendNewSensor({ connection: SDM630_CONNECTION }));
    expect(fields).toEqual({
      'connection.profile': 'profile sdm630 requires type meter, not sensor',
    });
  });

  test('a batch adds each kind of unit in the order given', async () => {
    const body = {
      devices: ['West', 'East'].map((name) => site.buildUnit({ name, type: 'light' })),
      sensors: [site.buildUnit()],
      inputs: [site.buildUnit()],
    };
    const units = await site.admin.call(api.controllers.addUnits, { params: site.params, body });
    expect(units).toMatchObject(body);
  });

  test('a batch that uses a channel twice adds nothing', async () => {
    const body = { sensors: [1, 2, 2].map((channel) => site.buildUnit({ channel })) };
    const response = site.admin.send(api.controllers.addUnits, { params: site.params, body });
    expect(await readError(response)).toMatchObject({ status: 409, details: { channel: 2 } });
    expect(await callOnRecord(api.sensors.list, site.location)).toEqual([]);
  });
});

describe('updating', () => {
  test('a record can be sent back whole with one field changed', async () => {
    const meter = await site.addMeter({ maxKw: 80, connection: SDM630_CONNECTION });
    const response = await sendDeviceUpdate(meter, { ...meter, name: 'Main meter' });
    expect(await response.json()).toEqual({ ...meter, name: 'Main meter', version: 2 });
  });

  test('a null connection removes the connection', async () => {
    const meter = await site.addMeter({ maxKw: 80, connection: SDM630_CONNECTION });
    const response = await sendDeviceUpdate(meter, { connection: null });
    expect(await response.json()).toEqual({ ...meter, connection: null, version: 2 });
  });

  test.each([
    [{ channel: 99 }, 409, 'channelFixed'],
    [{ type: 'meter' }, 409, 'meterTypeFixed'],
    [{ name: 'Hall', version: 5 }, 409, 'staleVersion'],
    [{ connection: SDM630_CONNECTION }, 400, 'invalid'],
  ])('%j is refused', async (body, status, code) => {
    const error = await readError(sendDeviceUpdate(await site.addDevice(), body));
    expect(error).toMatchObject({ status, code });
  });
});

describe('deleting', () => {
  test('usages include what targets the device through a group', async () => {
    const [device, otherDevice] = [await site.addDevice(), await site.addDevice()];
    await site.addSchedule([await site.addGroup([device, otherDevice])]);
    await site.addRule(await site.addSensor(), [device]);
    expect(await callOnRecord(api.devices.listUsages, device)).toMatchObject([
      { kind: 'group', name: 'Open office', effectOfDelete: 'updated' },
      { kind: 'schedule', name: 'Office lights', effectOfDelete: 'updated' },
      { kind: 'rule', name: 'Fresh air', effectOfDelete: 'deleted' },
    ]);
  });

  test('groups, schedules and rules keep their other targets', async () => {
    const devices = [await site.addDevice(), await site.addDevice()];
    const group = await site.addGroup(devices);
    const schedule = await site.addSchedule(devices);
    const rule = await site.addRule(await site.addSensor(), devices);
    await callOnRecord(api.devices.delete, devices[0]);

    const expectedIds = listIds(devices.slice(1));
    expect((await callOnRecord(api.groups.get, group)).deviceIds).toEqual(expectedIds);
    expect((await callOnRecord(api.schedules.get, schedule)).targetIds).toEqual(expectedIds);
    expect((await callOnRecord(api.rules.get, rule)).action.targetIds).toEqual(expectedIds);
  });

  test("deleting a group's last member deletes the group and its schedule", async () => {
    const device = await site.addDevice();
    await site.addSchedule([await site.addGroup([device])]);
    await callOnRecord(api.devices.delete, device);
    expect(await callOnRecord(api.groups.list, site.location)).toEqual([]);
    expect(await callOnRecord(api.schedules.list, site.location)).toEqual([]);
  });

  test("deleting a rule's source deletes the rule", async () => {
    const sensor = await site.addSensor();
    await site.addRule(sensor, [await site.addDevice()]);
    await callOnRecord(api.sensors.delete, sensor);
    expect(await callOnRecord(api.rules.list, site.location)).toEqual([]);
  });
});
