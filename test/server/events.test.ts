import { randomUUID } from 'node:crypto';

import { api } from '@watthall/core/endpoints';
import { deleteOldActivityJob } from '@watthall/server/features/activity/jobs';
import { beforeEach, describe, expect, test } from 'vitest';

import { runJob } from '../support/server/jobs';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { addController, createSite, getRelativeTimestamp } from '../support/server/site';

const server = setUpTestServer();

let site;
let lamp;

beforeEach(async () => {
  site = await createSite(server, { timeZone: 'Asia/Kolkata' });
  lamp = await site.addDevice();
});

function buildChange(overrides = {}) {
  const output = { state: 'on', level: 40, cause: { kind: 'atDevice' }, until: null };
  return { kind: 'deviceChanged', channel: lamp.channel, ...output, ...overrides };
}

function buildControlStatus(causeKind, until = null) {
  const control = { cause: { kind: causeKind }, until, next: null };
  return { kind: 'controlStatus', channel: lamp.channel, control };
}

function getLamp() {
  return site.admin.call(api.devices.get, { params: { id: lamp.id } });
}

function listActivity(query = {}) {
  return site.admin.call(api.devices.listActivity, { params: { id: lamp.id }, query });
}

describe('validation', () => {
  test.each([
    [{ level: 101 }, 'malformed'],
    [{ until: '0000-01-01T00:00:00Z' }, 'malformed'],
    [{ channel: 99 }, 'unknownChannel'],
    [{ ts: '1970-01-01T00:00:00Z' }, 'tooOld'],
    [{ ts: '2099-01-01T00:00:00Z' }, 'inFuture'],
  ])('an event with %j is rejected alone as %s', async (overrides, reason) => {
    expect(await site.sendEvents(buildChange(), buildChange(overrides))).toMatchObject({
      accepted: 1,
      rejected: [{ index: 1, reason }],
    });
  });

  test('a batch of more than 1,000 events is refused', async () => {
    const body = Array(1001).fill({});
    expect((await site.controllerClient.send(api.protocol.sendEvents, { body })).status).toBe(413);
  });
});

describe('unit statuses', () => {
  test('an older status that arrives later is ignored', async () => {
    await site.sendEvents(buildControlStatus('schedule'));
    await site.sendEvents({ ...buildControlStatus('rule'), ts: getRelativeTimestamp(-1) });
    expect((await getLamp()).control.cause.kind).toBe('schedule');
  });

  test('of two statuses with one ts, the later one in the batch wins', async () => {
    const ts = getRelativeTimestamp();
    await site.sendEvents(
      ...['rule', 'sweep'].map((kind) => ({ ...buildControlStatus(kind), ts })),
    );
    expect((await getLamp()).control.cause.kind).toBe('sweep');
  });

  test('concurrent batches about one unit lose no status', async () => {
    const { channel } = lamp;
    await Promise.all([
      site.sendEvents(buildControlStatus('schedule')),
      site.sendEvents({ kind: 'unitStatus', channel, reachable: true, firmware: '2.1' }),
      site.sendEvents({ kind: 'writeStatus', channel, failing: true }),
    ]);
    expect(await getLamp()).toMatchObject({
      control: { cause: { kind: 'schedule' } },
      firmware: '2.1',
      writeFailedAt: expect.any(String),
    });
  });

  test("timestamps carry the location's offset", async () => {
    await site.sendEvents(buildControlStatus('hold', '2030-06-01T12:00:00Z'));
    expect((await getLamp()).control.until).toBe('2030-06-01T17:30:00+05:30');
  });
});

describe('rule statuses', () => {
  let ruleId;

  beforeEach(async () => {
    ruleId = (await site.addRule(await site.addSensor(), [lamp])).id;
  });

  function getRule() {
    return site.admin.call(api.rules.get, { params: { id: ruleId } });
  }

  test('lastFiredAt is the newest firing, whatever the order of arrival', async () => {
    await site.sendEvents({ kind: 'ruleFired', ruleId, ts: '2025-03-02T10:00:00Z' });
    await site.sendEvents({ kind: 'ruleFired', ruleId, ts: '2025-03-01T10:00:00Z' });
    expect((await getRule()).lastFiredAt).toBe('2025-03-02T15:30:00+05:30');
  });

  test.each([
    [15, expect.any(String)],
    [-1, null],
  ])(
    'runningUntil is set only before the end of the run, here in %i minutes',
    async (minutes, expected) => {
      await site.sendEvents({ kind: 'runStatus', ruleId, until: getRelativeTimestamp(minutes) });
      expect((await getRule()).runningUntil).toEqual(expected);
    },
  );

  test('a rule that is disabled and enabled again is not running', async () => {
    await site.sendEvents({ kind: 'runStatus', ruleId, until: getRelativeTimestamp(15) });
    for (const enabled of [false, true]) {
      await site.admin.call(api.rules.update, { params: { id: ruleId }, body: { enabled } });
    }
    expect((await getRule()).runningUntil).toBeNull();
  });

  test('another controller of the location cannot report on the rule', async () => {
    const otherSite = await addController(server, site);
    const { rejected } = await otherSite.sendEvents({ kind: 'ruleFired', ruleId });
    expect(rejected).toMatchObject([{ reason: 'unknownRule' }]);
    expect((await getRule()).lastFiredAt).toBeNull();
  });
});

describe('activity log', () => {
  test('a repeated event is logged once', async () => {
    const event = buildChange({ id: randomUUID() });
    await Promise.all([site.sendEvents(event, event), site.sendEvents(event)]);
    expect((await listActivity()).items).toHaveLength(1);
  });

  test('a change by a command names who issued it', async () => {
    const { user } = await site.admin.call(api.account.get);
    const request = { params: { id: lamp.id }, body: { action: 'on' } };
    const { id } = await site.admin.call(api.commands.create, request);
    await site.sendEvents(buildChange({ cause: { kind: 'command', id } }));
    expect((await listActivity()).items).toMatchObject([{ cause: { name: user.email } }]);
  });

  test('pages list entries newest first, also when they share a ts', async () => {
    const ts = getRelativeTimestamp();
    await site.sendEvents(...[1, 2, 3].map((level) => buildChange({ level, ts })));
    await site.sendEvents(buildChange({ level: 9, ts: getRelativeTimestamp(-60) }));
    const firstPage = await listActivity({ limit: 2 });
    const lastPage = await listActivity({ limit: 2, cursor: firstPage.nextCursor });
    expect(firstPage.items).toMatchObject([{ level: 3 }, { level: 2 }]);
    expect(lastPage).toMatchObject({ items: [{ level: 1 }, { level: 9 }], nextCursor: null });
  });

  test('a malformed cursor is refused', async () => {
    await expect(listActivity({ cursor: 'page-2' })).rejects.toThrow('answered 400');
  });

  test('entries older than a year are deleted', async () => {
    await site.sendEvents(buildChange({ ts: '2020-01-01T00:00:00Z' }), buildChange({ level: 7 }));
    await runJob(server, deleteOldActivityJob);
    expect((await listActivity()).items).toMatchObject([{ level: 7 }]);
  });
});
