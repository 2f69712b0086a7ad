import { api } from '@watthall/core/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';

import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { addSite, buildSchedule, createSite, listIds, MONDAY_SLOT } from '../support/server/site';

const server = setUpTestServer();

const OVERLAPPING_SLOT = { ...MONDAY_SLOT, start: '11:00', end: '13:00' };

let site;
let lamp;

beforeEach(async () => {
  site = await createSite(server);
  lamp = await site.addDevice({ name: 'Desk lamp' });
});

function sendNewSchedule(targets, overrides = {}) {
  const body = buildSchedule(targets, { name: 'Lunch', ...overrides });
  return site.admin.send(api.schedules.create, { params: site.params, body });
}

function sendUpdate(collection, { id }, body) {
  return site.admin.send(collection.update, { params: { id }, body });
}

async function listStatuses(pendingResponses) {
  return (await Promise.all(pendingResponses)).map(({ status }) => status).sort();
}

describe('targets', () => {
  const slots = [{ ...MONDAY_SLOT, action: 'setLevel', level: 60 }];

  test('a meter is no target', async () => {
    const error = await readError(sendNewSchedule([lamp, await site.addMeter()]));
    expect(error).toMatchObject({ status: 400, code: 'notSwitchable' });
  });

  test('a sensor is no group member', async () => {
    const body = { name: 'Hall', deviceIds: listIds([await site.addSensor()]) };
    const response = site.admin.send(api.groups.create, { params: site.params, body });
    expect(await readError(response)).toMatchObject({ status: 400, code: 'notSwitchable' });
  });

  test("another location's device is not found", async () => {
    const warehouse = await addSite(server, site);
    const error = await readError(sendNewSchedule([await warehouse.addDevice()]));
    expect(error).toMatchObject({ status: 404, code: 'unknownTarget' });
  });

  test('setLevel is refused when no target has levels', async () => {
    const relay = await site.addDevice({ type: 'relay' });
    const error = await readError(sendNewSchedule([relay], { slots }));
    expect(error).toMatchObject({ status: 400, code: 'levelNotSupported' });
  });

  test('setLevel is accepted for a mixed group', async () => {
    const group = await site.addGroup([lamp, await site.addDevice({ type: 'relay' })]);
    expect((await sendNewSchedule([group], { slots })).status).toBe(201);
  });

  test('a schedule whose device has lost its levels can still be disabled', async () => {
    const schedule = await site.addSchedule([lamp], { slots });
    await sendUpdate(api.devices, lamp, { type: 'light' });
    expect((await sendUpdate(api.schedules, schedule, { enabled: false })).status).toBe(200);
  });

  test('a repeated group member is stored once', async () => {
    expect((await site.addGroup([lamp, lamp])).deviceIds).toEqual([lamp.id]);
  });

  test("deleting a group removes it from a schedule's targets", async () => {
    const group = await site.addGroup([await site.addDevice()]);
    const { id } = await site.addSchedule([group, lamp]);
    await site.admin.call(api.groups.delete, { params: { id: group.id } });
    const schedule = await site.admin.call(api.schedules.get, { params: { id } });
    expect(schedule.targetIds).toEqual([lamp.id]);
  });
});

describe('overlap', () => {
  test('the error names the other slot, its schedule and the device', async () => {
    await site.addSchedule([await site.addGroup([await site.addDevice(), lamp])]);
    expect(await readError(sendNewSchedule([lamp], { slots: [OVERLAPPING_SLOT] }))).toMatchObject({
      status: 409,
      code: 'overlap',
      details: {
        otherScheduleName: 'Office lights',
        deviceName: 'Desk lamp',
        weekday: 1,
        start: '08:00',
        end: '12:00',
      },
    });
  });

  test("a schedule's own slots must not overlap, even while it is disabled", async () => {
    const overrides = { enabled: false, slots: [MONDAY_SLOT, OVERLAPPING_SLOT] };
    const { fields } = await readError(sendNewSchedule([lamp], overrides));
    expect(Object.keys(fields)).toEqual(['slots.1']);
  });

  test('touching slots do not overlap', async () => {
    await site.addSchedule([lamp]);
    const slots = [{ ...MONDAY_SLOT, start: '12:00', end: '24:00' }];
    expect((await sendNewSchedule([lamp], { slots })).status).toBe(201);
  });

  test('a schedule does not overlap its own previous version', async () => {
    const schedule = await site.addSchedule([lamp]);
    const response = await sendUpdate(api.schedules, schedule, { slots: [OVERLAPPING_SLOT] });
    expect(response.status).toBe(200);
  });

  test('an overlapping schedule cannot be enabled', async () => {
    await site.addSchedule([lamp]);
    const schedule = await site.addSchedule([lamp], { enabled: false });
    const error = await readError(sendUpdate(api.schedules, schedule, { enabled: true }));
    expect(error).toMatchObject({ status: 409, code: 'overlap' });
  });

  test('a group change that causes an overlap is refused', async () => {
    const group = await site.addGroup([await site.addDevice()]);
    await site.addSchedule([group]);
    await site.addSchedule([lamp]);
    const error = await readError(sendUpdate(api.groups, group, { deviceIds: [lamp.id] }));
    expect(error).toMatchObject({ code: 'overlap', details: { deviceName: 'Desk lamp' } });
  });
});

describe('concurrent edits', () => {
  test('of overlapping schedules saved at once, one passes', async () => {
    const responses = Array.from({ length: 4 }, () => sendNewSchedule([lamp]));
    expect(await listStatuses(responses)).toEqual([201, 409, 409, 409]);
  });

  test('of a schedule and a group change that overlap, one passes', async () => {
    const group = await site.addGroup([await site.addDevice()]);
    await site.addSchedule([group]);
    const statuses = await listStatuses([
      sendNewSchedule([lamp]),
      sendUpdate(api.groups, group, { deviceIds: [lamp.id] }),
    ]);
    expect(statuses).toEqual([expect.toBeOneOf([200, 201]), 409]);
  });

  test.each([
    ['groups', () => site.addGroup([lamp])],
    ['schedules', () => site.addSchedule([lamp])],
    ['rules', async () => site.addRule(await site.addSensor(), [lamp])],
  ])('of two edits of one version in %s, one passes', async (collection, addRecord) => {
    const record = await addRecord();
    const responses = ['First', 'Second'].map((name) =>
      sendUpdate(api[collection], record, { name, version: record.version }),
    );
    expect(await listStatuses(responses)).toEqual([200, 409]);
  });
});
