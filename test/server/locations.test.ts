import { api } from '@watthall/core/endpoints';
import { purgeDeletedLocationsJob } from '@watthall/server/features/locations/jobs';
import { beforeEach, describe, expect, test } from 'vitest';

import { runJob } from '../support/server/jobs';
import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { addSite, createSite } from '../support/server/site';

const server = setUpTestServer();

let site;

beforeEach(async () => {
  site = await createSite(server);
});

describe('settings', () => {
  test('locations with the same coordinates share a buildingKey', async () => {
    await addSite(server, site);
    const [first, second] = await site.admin.call(api.locations.list);
    expect(second.buildingKey).toBe(first.buildingKey);
  });

  test('an update changes only the given fields', async () => {
    const body = { floorAreaM2: 850 };
    const location = await site.admin.call(api.locations.update, { params: site.params, body });
    expect(location).toEqual({ ...site.location, ...body, version: 2 });
  });

  const hours = [{ weekday: 5, open: '18:00', close: '02:00', closed: false }];
  const closedDays = [{ name: 'Christmas', from: '2027-12-24', to: '2027-12-26' }];

  test.each([
    ['setHours', hours, { hours }],
    ['setClosedDays', closedDays, { closedDays }],
    ['update', { timeZone: 'Asia/Kolkata' }, { timeZone: 'Asia/Kolkata' }],
    ['update', { lat: 48.1 }, { lat: 48.1 }],
  ])('%s with %j reaches the controller', async (endpointName, body, expected) => {
    const { version } = await site.syncConfig();
    await site.admin.call(api.locations[endpointName], { params: site.params, body });
    const { config } = await site.getInbox({ configVersion: version });
    expect(config.locations).toMatchObject([expected]);
  });
});

describe('deleting', () => {
  function deleteLocation(confirmName = site.location.name) {
    return site.admin.send(api.locations.delete, { params: site.params, query: { confirmName } });
  }

  test('a wrong confirmName deletes nothing', async () => {
    const error = await readError(deleteLocation('Harbour'));
    expect(error).toMatchObject({ status: 400, code: 'nameMismatch' });
    expect(await site.admin.call(api.locations.list)).toHaveLength(1);
  });

  test('the records of a deleted location are gone', async () => {
    const device = await site.addDevice();
    const sensor = await site.addSensor();
    const recordsByCollection = {
      locations: site.location,
      controllers: site.controller,
      devices: device,
      sensors: sensor,
      groups: await site.addGroup([device]),
      schedules: await site.addSchedule([device]),
      rules: await site.addRule(sensor, [device]),
    };
    await deleteLocation();
    for (const [collection, { id }] of Object.entries(recordsByCollection)) {
      const response = await site.admin.send(api[collection].get, { params: { id } });
      expect(response.status, collection).toBe(404);
    }
  });

  test('its controller receives an empty configuration, even after the job has run', async () => {
    await site.addSchedule([await site.addDevice()]);
    const { version } = await site.syncConfig();
    await deleteLocation();
    await runJob(server, purgeDeletedLocationsJob);
    const { config } = await site.getInbox({ configVersion: version });
    expect(config).toMatchObject({ locations: [], units: [], schedules: [], rules: [] });
  });

  test("the controller's key is revoked once it runs the empty configuration", async () => {
    await site.addDevice();
    await deleteLocation();
    await site.syncConfig();
    await runJob(server, purgeDeletedLocationsJob);
    expect((await site.controllerClient.send(api.protocol.getInbox)).status).toBe(401);
  });

  test('the key of a controller without units is revoked without a sync', async () => {
    await deleteLocation();
    await runJob(server, purgeDeletedLocationsJob);
    expect((await site.controllerClient.send(api.protocol.getInbox)).status).toBe(401);
  });

  test("the controller's serial can be registered again at once", async () => {
    const { params } = await addSite(server, site);
    await deleteLocation();
    const body = { serial: site.controller.serial };
    expect((await site.admin.send(api.controllers.create, { params, body })).status).toBe(201);
  });

  test('a controller that also serves another location moves there', async () => {
    const warehouse = await addSite(server, site);
    await site.addDevice();
    const { id } = await warehouse.addDevice({ controllerId: site.controller.id, channel: 9 });
    await deleteLocation();
    const params = { id: site.controller.id };
    expect(await site.admin.call(api.controllers.get, { params })).toMatchObject({
      locationId: warehouse.location.id,
      units: [{ id }],
    });
  });

  test('a device added during the delete never stays on the controller', async () => {
    await Promise.allSettled([site.addDevice(), deleteLocation(), site.addDevice()]);
    expect((await site.syncConfig()).units).toEqual([]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])('%i days after the delete, the reading count is %i', async (dayCount, expectedCount) => {
    const uniqueValue = 1000 + dayCount;
    await site.sendReadings(await site.addMeter(), { kW: uniqueValue });
    await deleteLocation();
    await server.pool.query(
      'update locations set deleted_at = now() - make_interval(days => $2) where id = $1',
      [site.location.id, dayCount],
    );
    await runJob(server, purgeDeletedLocationsJob);
    const result = await server.pool.query('select from readings where value = $1', [uniqueValue]);
    expect(result.rowCount).toBe(expectedCount);
  });
});
