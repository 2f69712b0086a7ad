import { api } from '@watthall/core/endpoints';
import { beforeEach, describe, expect, test } from 'vitest';

import { readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';
import {
  addController,
  buildRule,
  createSite,
  getRelativeTimestamp,
  listIds,
} from '../support/server/site';

const server = setUpTestServer();

let site;
let sensor;
let fan;

beforeEach(async () => {
  site = await createSite(server);
  sensor = await site.addSensor({ name: 'Meeting room' });
  fan = await site.addDevice({ name: 'Fan', type: 'motor' });
});

function sendToLocation(endpoint, body) {
  return site.admin.send(endpoint, { params: site.params, body });
}

async function addDeviceOnOtherController() {
  return (await addController(server, site)).addDevice({ name: 'Roof fan' });
}

describe('validation', () => {
  test("a timer accepts the other event kinds' fields and drops them", async () => {
    const event = { kind: 'timer', sourceId: null, comparator: 'eq', threshold: 120 };
    const rule = await site.addRule(sensor, [fan], { event });
    expect(rule.event).toMatchObject({ kind: 'timer', mode: 'timeOfDay', threshold: 120 });
  });

  test.each([
    ['meter', () => site.addMeter()],
    ['input', () => site.addInput()],
  ])('an event of kind %s accepts a source of that kind', async (kind, addSource) => {
    const event = { kind, sourceId: (await addSource()).id, comparator: 'gt', threshold: 1 };
    const response = await sendToLocation(api.rules.create, buildRule(sensor, [fan], { event }));
    expect(response.status).toBe(201);
  });

  test('a sensor event refuses a meter as its source', async () => {
    const response = sendToLocation(api.rules.create, buildRule(await site.addMeter(), [fan]));
    expect(await readError(response)).toMatchObject({ status: 400, code: 'wrongSourceKind' });
  });

  test.each(['create', 'tryOut'])(
    "%s does not find another organization's source",
    async (name) => {
      const foreignSensor = await (await createSite(server)).addSensor();
      const response = sendToLocation(api.rules[name], buildRule(foreignSensor, [fan]));
      expect(await readError(response)).toMatchObject({ status: 404, code: 'unknownSource' });
    },
  );

  test('the source and the targets must be on one controller', async () => {
    const body = buildRule(sensor, [fan, await addDeviceOnOtherController()]);
    expect(await readError(sendToLocation(api.rules.create, body))).toMatchObject({
      status: 400,
      code: 'multipleControllers',
      details: { unitName: 'Meeting room', otherUnitName: 'Roof fan' },
    });
  });

  test('a group change cannot spread a rule over two controllers', async () => {
    const group = await site.addGroup([fan]);
    await site.addRule(sensor, [group], { enabled: false });
    const body = { deviceIds: listIds([fan, await addDeviceOnOtherController()]) };
    const response = site.admin.send(api.groups.update, { params: { id: group.id }, body });
    expect(await readError(response)).toMatchObject({
      status: 409,
      details: { ruleName: 'Fresh air' },
    });
  });
});

describe('order', () => {
  async function addTwoRules() {
    return listIds([await site.addRule(sensor, [fan]), await site.addRule(sensor, [fan])]);
  }

  test('a new rule has the lowest priority', async () => {
    const ruleIds = await addTwoRules();
    expect(listIds(await site.admin.call(api.rules.list, { params: site.params }))).toEqual(
      ruleIds,
    );
  });

  test('a new order reaches the controller', async () => {
    const ruleIds = (await addTwoRules()).reverse();
    const { version } = await site.syncConfig();
    await sendToLocation(api.rules.setOrder, { ruleIds });
    const { config } = await site.getInbox({ configVersion: version });
    expect(listIds(config.rules)).toEqual(ruleIds);
  });

  test('an order that omits a rule is refused', async () => {
    const [ruleId] = await addTwoRules();
    const response = sendToLocation(api.rules.setOrder, { ruleIds: [ruleId, ruleId] });
    expect(await readError(response)).toMatchObject({ status: 409, code: 'staleRuleOrder' });
  });
});

describe('try-out', () => {
  function tryOutRule(overrides = {}) {
    const body = buildRule(sensor, [fan], overrides);
    return site.admin.call(api.rules.tryOut, { params: site.params, body });
  }

  test('a limit rule is replayed on the stored readings', async () => {
    for (const [index, co2] of [990, 1010, 995, 1005, 890, 1010].entries()) {
      await site.sendReadings(sensor, { co2 }, getRelativeTimestamp(index * 10 - 120));
    }
    const { firings, totalRunMin } = await tryOutRule();
    expect({ firingCount: firings.length, totalRunMin }).toEqual({
      firingCount: 2,
      totalRunMin: 30,
    });
  });

  test('a daily timer fires seven times', async () => {
    await sendToLocation(api.locations.update, { timeZone: 'Asia/Tokyo' });
    const { firings } = await tryOutRule({ event: { kind: 'timer', threshold: 600 } });
    expect(firings).toEqual(Array(7).fill(expect.stringContaining('T10:00:00+09:00')));
  });
});
