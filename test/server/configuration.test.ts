import { api } from '@watthall/core/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';

import { setUpTestServer } from '../support/server/setUpTestServer';
import { addController, createSite } from '../support/server/site';

const server = setUpTestServer();

let site;
let lamp;
let group;
let schedule;

beforeEach(async () => {
  site = await createSite(server);
  lamp = await site.addDevice();
  group = await site.addGroup([lamp]);
  schedule = await site.addSchedule([group]);
});

function updateRecord(collection, { id }, body) {
  return site.admin.call(collection.update, { params: { id }, body });
}

async function getSyncStatus({ id } = schedule, collection = api.schedules) {
  return (await site.admin.call(collection.get, { params: { id } })).syncStatus;
}

describe('publishing', () => {
  test.each([
    ['adding a unit', () => site.addSensor()],
    ['changing a unit', () => updateRecord(api.devices, lamp, { type: 'motor' })],
    ['deleting a unit', () => site.admin.call(api.devices.delete, { params: lamp })],
    ['disabling a schedule', () => updateRecord(api.schedules, schedule, { enabled: false })],
    ['deleting a schedule', () => site.admin.call(api.schedules.delete, { params: schedule })],
    ['deleting a group', () => site.admin.call(api.groups.delete, { params: group })],
  ])('%s ends a waiting inbox call with a new version', async (_name, applyChange) => {
    const { version } = await site.syncConfig();
    const pendingInbox = site.getInbox({ configVersion: version, wait: 25 });
    await applyChange();
    expect((await pendingInbox).config.version).toBeGreaterThan(version);
  });

  test('a change that the controller does not see publishes nothing', async () => {
    const { version } = await site.syncConfig();
    await updateRecord(api.groups, group, { name: 'First floor' });
    expect(await site.getInbox({ configVersion: version })).not.toHaveProperty('config');
  });

  test('each controller gets only its own devices of a schedule', async () => {
    const otherSite = await addController(server, site);
    const otherLamp = await otherSite.addDevice();
    await updateRecord(api.groups, group, { deviceIds: [lamp.id, otherLamp.id] });
    expect((await otherSite.syncConfig()).schedules).toMatchObject([{ deviceIds: [otherLamp.id] }]);
  });

  test('a disabled rule is left out', async () => {
    await site.addRule(await site.addSensor(), [lamp], { enabled: false });
    expect((await site.syncConfig()).rules).toEqual([]);
  });

  test('a configuration read during changes matches its version', async () => {
    const initialConfig = await site.syncConfig();
    const inboxes = await Promise.all(
      Array.from({ length: 8 }, () => site.addSensor().then(() => site.getInbox())),
    );
    for (const { config } of inboxes) {
      const addedUnitCount = config.units.length - initialConfig.units.length;
      expect(addedUnitCount).toBe(config.version - initialConfig.version);
    }
  });
});

describe('syncStatus', () => {
  test('delivery alone leaves a schedule pending', async () => {
    await site.getInbox();
    expect(await getSyncStatus()).toBe('pending');
  });

  test('a rule is synced once the controller reports the version', async () => {
    const rule = await site.addRule(await site.addSensor(), [lamp]);
    await site.syncConfig();
    expect([rule.syncStatus, await getSyncStatus(rule, api.rules)]).toEqual(['pending', 'synced']);
  });

  test('a new order leaves the rules that moved pending', async () => {
    const sensor = await site.addSensor();
    const addRule = () => site.addRule(sensor, [lamp]);
    const [first, second, third] = [await addRule(), await addRule(), await addRule()];
    await site.syncConfig();
    const body = { ruleIds: [second.id, first.id, third.id] };
    const rules = await site.admin.call(api.rules.setOrder, { params: site.params, body });
    expect(rules.map((rule) => rule.syncStatus)).toEqual(['pending', 'pending', 'synced']);
  });

  test('deleting a rule leaves the rules below it synced', async () => {
    const sensor = await site.addSensor();
    const [first, second] = [
      await site.addRule(sensor, [lamp]),
      await site.addRule(sensor, [lamp]),
    ];
    await site.syncConfig();
    await site.admin.call(api.rules.delete, { params: first });
    expect(await getSyncStatus(second, api.rules)).toBe('synced');
  });

  test('an unrelated change leaves a schedule synced', async () => {
    await site.syncConfig();
    await site.addSchedule([await site.addDevice()]);
    expect(await getSyncStatus()).toBe('synced');
  });

  test('a controller without devices of the schedule is not concerned', async () => {
    await addController(server, site);
    await updateRecord(api.schedules, schedule, { sweepMin: 120 });
    await site.syncConfig();
    expect(await getSyncStatus()).toBe('synced');
  });

  test('a controller that lost its devices of the schedule is still concerned', async () => {
    const otherSite = await addController(server, site);
    await site.syncConfig();
    await updateRecord(api.groups, group, { deviceIds: [(await otherSite.addDevice()).id] });
    await otherSite.syncConfig();
    expect(await getSyncStatus()).toBe('pending');
  });

  test('a version from before a database restore does not count as synced', async () => {
    expect(await site.getInbox({ configVersion: 500 })).toHaveProperty('config');
    expect(await getSyncStatus()).toBe('pending');
  });
});

describe('a controller that never applies its configuration', () => {
  test.each([undefined, 0])(
    'with configVersion %s gets it without a wait',
    async (configVersion) => {
      const { config, waitedMs } = await site.getInbox({ configVersion, wait: 25 });
      expect(config.units).toHaveLength(1);
      expect(waitedMs).toBeLessThan(24_000);
    },
  );

  test('still gets a long poll if it names no configVersion', async () => {
    await site.getInbox();
    expect((await site.getInbox({ wait: 0.2 })).waitedMs).toBeGreaterThan(100);
  });

  test('gets it again after a delay if it names an older configVersion', async () => {
    await site.getInbox({ configVersion: 0 });
    const { config, waitedMs } = await site.getInbox({ configVersion: 0, wait: 25 });
    expect(config.units).toHaveLength(1);
    expect(waitedMs).toSatisfy((milliseconds) => milliseconds > 900 && milliseconds < 24_000);
  });

  test('gets a command during its long poll', async () => {
    await site.getInbox();
    const pendingInbox = site.getInbox({ wait: 25 });
    await site.admin.call(api.commands.create, { params: lamp, body: { action: 'on' } });
    expect((await pendingInbox).commands).toHaveLength(1);
  });
});

describe('a rejected configuration', () => {
  beforeEach(async () => {
    const { version } = (await site.getInbox()).config;
    await site.sendEvents({ kind: 'configRejected', version, message: 'Unknown driver' });
  });

  test('sets syncStatus to error', async () => {
    expect(await getSyncStatus()).toBe('error');
  });

  test("shows the controller's message", async () => {
    const controller = await site.admin.call(api.controllers.get, { params: site.controller });
    expect(controller).toMatchObject({ syncStatus: 'error', configError: 'Unknown driver' });
  });

  test('is offered again only after the wait', async () => {
    const inbox = await site.getInbox({ wait: 0.2 });
    expect(inbox.waitedMs).toBeGreaterThan(100);
    expect(inbox).toHaveProperty('config');
  });

  test('is superseded by the next change', async () => {
    await updateRecord(api.devices, lamp, { name: 'Hall light' });
    expect(await getSyncStatus()).toBe('pending');
  });
});
