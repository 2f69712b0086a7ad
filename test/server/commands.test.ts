import { api } from '@watthall/core/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';

import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { addController, createSite, listIds } from '../support/server/site';

const server = setUpTestServer();

let site;
let dimmer;

beforeEach(async () => {
  site = await createSite(server);
  dimmer = await site.addDevice({ name: 'Desk lamp' });
});

function issueCommand(body = { action: 'on' }, device = dimmer) {
  return site.admin.call(api.commands.create, { params: { id: device.id }, body });
}

function getCommand({ id }, wait = 0) {
  return site.admin.call(api.commands.get, { params: { id }, query: { wait } });
}

function getDimmer() {
  return site.admin.call(api.devices.get, { params: { id: dimmer.id } });
}

function acknowledgeCommand({ id }, fields = {}, client = site.controllerClient) {
  const body = { commandId: id, status: 'confirmed', ...fields };
  return client.send(api.protocol.sendAcknowledgement, { body });
}

function setExpiry({ id }, interval = '0 seconds') {
  const statement = 'update commands set expires_at = now() + $2::interval where id = $1';
  return server.pool.query(statement, [id, interval]);
}

describe('issuing', () => {
  test('a command stays pending after delivery', async () => {
    const command = await issueCommand();
    await site.getInbox();
    expect(await getCommand(command)).toMatchObject({ status: 'pending', resolvedAt: null });
  });

  test('the inbox carries the channel, level, hold and remaining time', async () => {
    const { id } = await issueCommand({ action: 'setLevel', level: 40, hold: 'untilReleased' });
    const { commands } = await site.getInbox();
    expect(commands).toEqual([
      {
        commandId: id,
        channel: dimmer.channel,
        action: 'setLevel',
        level: 40,
        hold: 'untilReleased',
        expiresInMs: expect.toSatisfy((milliseconds) => milliseconds > 0 && milliseconds <= 10_000),
      },
    ]);
  });

  test('releasing a hold issues a release command', async () => {
    const command = await site.admin.call(api.commands.releaseHold, { params: { id: dimmer.id } });
    const { commands } = await site.getInbox();
    expect(commands).toMatchObject([{ commandId: command.id, action: 'release' }]);
  });

  test('a level sent with action off is ignored', async () => {
    expect(await issueCommand({ action: 'off', level: 40 })).toMatchObject({ level: null });
  });

  test.each([
    ['meter', { action: 'on' }, 'notSwitchable'],
    ['light', { action: 'setLevel', level: 40 }, 'levelNotSupported'],
    ['motor', { action: 'setLevel' }, 'invalid'],
  ])('a %s refuses %j', async (type, body, code) => {
    const { id } = await site.addDevice({ type, countsInTotal: true });
    const response = site.admin.send(api.commands.create, { params: { id }, body });
    expect(await readError(response)).toMatchObject({ status: 400, code });
  });
});

describe('delivery', () => {
  test('commands are delivered in the order of issue', async () => {
    const levels = [10, 20, 30, 40, 50];
    for (const level of levels) await issueCommand({ action: 'setLevel', level });
    const { commands } = await site.getInbox();
    expect(commands.map((command) => command.level)).toEqual(levels);
  });

  test('concurrent inbox calls receive each command once', async () => {
    const issued = await Promise.all(Array.from({ length: 10 }, () => issueCommand()));
    const inboxes = await Promise.all(Array.from({ length: 5 }, () => site.getInbox()));
    const deliveredIds = inboxes.flatMap(({ commands }) => commands.map((item) => item.commandId));
    expect(deliveredIds.sort()).toEqual(listIds(issued).sort());
  });

  test('a command ends a waiting inbox call', async () => {
    const { version } = await site.syncConfig();
    const pendingInbox = site.getInbox({ configVersion: version, wait: 25 });
    const { id } = await issueCommand();
    expect((await pendingInbox).commands).toMatchObject([{ commandId: id }]);
  });

  test('an expired command is never delivered', async () => {
    await setExpiry(await issueCommand());
    expect((await site.getInbox()).commands).toEqual([]);
  });
});

describe('acknowledgements', () => {
  test('the device shows the confirmed level as soon as the command is confirmed', async () => {
    const command = await issueCommand({ action: 'setLevel', level: 40 });
    const deviceAfterWait = getCommand(command, 12).then(getDimmer);
    await acknowledgeCommand(command, { state: 'on', level: 40 });
    expect(await deviceAfterWait).toMatchObject({ state: 'on', level: 40 });
  });

  test.each([
    [
      { action: 'setLevel', level: 25 },
      { state: 'on', level: 25 },
    ],
    [
      { action: 'setLevel', level: 0 },
      { state: 'off', level: 0 },
    ],
    [{ action: 'off' }, { state: 'off', level: 0 }],
  ])('a confirmation of %j without values defaults to %j', async (body, expected) => {
    await acknowledgeCommand(await issueCommand(body));
    expect(await getDimmer()).toMatchObject(expected);
  });

  test.each([{ state: 'on', level: 0 }, { state: 1 }, { state: null, level: null }])(
    'a relay is on after a confirmation with %j',
    async (fields) => {
      const relay = await site.addDevice({ type: 'relay' });
      await acknowledgeCommand(await issueCommand({ action: 'on' }, relay), fields);
      expect((await site.admin.call(api.devices.get, { params: relay })).state).toBe('on');
    },
  );

  test('a failed command leaves the last confirmed value', async () => {
    await site.sendReadings(dimmer, { state: 1, level: 70 });
    const command = await issueCommand({ action: 'setLevel', level: 40 });
    await acknowledgeCommand(command, { status: 'failed', state: 'unknown' });
    expect(await getCommand(command)).toMatchObject({ status: 'failed' });
    expect(await getDimmer()).toMatchObject({ state: 'on', level: 70 });
  });

  test('a repeated acknowledgement does not undo a later command', async () => {
    const first = await issueCommand({ action: 'setLevel', level: 40 });
    await acknowledgeCommand(first);
    await acknowledgeCommand(await issueCommand({ action: 'setLevel', level: 80 }));
    expect((await acknowledgeCommand(first)).status).toBe(204);
    expect(await getDimmer()).toMatchObject({ level: 80 });
  });

  test('another controller cannot acknowledge the command', async () => {
    const command = await issueCommand();
    const { controllerClient } = await addController(server, site);
    expect((await acknowledgeCommand(command, {}, controllerClient)).status).toBe(404);
    expect(await getCommand(command)).toMatchObject({ status: 'pending' });
  });
});

describe('timeouts', () => {
  test('a waiting call ends when the command expires', async () => {
    const command = await issueCommand();
    await setExpiry(command, '100 milliseconds');
    expect(await getCommand(command, 25)).toMatchObject({
      status: 'timedOut',
      resolvedAt: expect.any(String),
    });
  });

  test('a wait that ends first returns the pending command', async () => {
    expect(await getCommand(await issueCommand(), 0.05)).toMatchObject({ status: 'pending' });
  });

  test('a late acknowledgement leaves the command timed out', async () => {
    const command = await issueCommand();
    await setExpiry(command);
    expect((await acknowledgeCommand(command)).status).toBe(204);
    expect(await getCommand(command)).toMatchObject({ status: 'timedOut' });
  });

  test('more calls can wait than the pool has connections', async () => {
    const command = await issueCommand();
    const waiterCount = server.pool.options.max * 2;
    const results = Promise.all(Array.from({ length: waiterCount }, () => getCommand(command, 25)));
    await getCommand(command, 0.1);
    await acknowledgeCommand(command);
    const statuses = (await results).map(({ status }) => status);
    expect(statuses).toEqual(Array(waiterCount).fill('confirmed'));
  });
});

describe('group commands', () => {
  async function issueGroupCommand(body) {
    const relay = await site.addDevice({ name: 'Socket', type: 'relay' });
    const { id } = await site.addGroup([dimmer, relay]);
    return site.admin.call(api.commands.createBatch, { params: { id }, body });
  }

  test.each([
    [40, 'on'],
    [0, 'off'],
  ])('setLevel %i is %s for a member without levels', async (level, action) => {
    const { commands } = await issueGroupCommand({ action: 'setLevel', level, hold: 30 });
    expect(commands).toMatchObject([
      { action: 'setLevel', level, hold: 30 },
      { action, level: null, hold: 30 },
    ]);
  });

  test('a waiting call returns the outcome of every member', async () => {
    const { id, commands } = await issueGroupCommand({ action: 'on' });
    const batch = site.admin.call(api.commands.getBatch, { params: { id }, query: { wait: 12 } });
    await acknowledgeCommand(commands[0]);
    await acknowledgeCommand(commands[1], { status: 'failed' });
    expect((await batch).commands).toMatchObject([{ status: 'confirmed' }, { status: 'failed' }]);
  });
});
