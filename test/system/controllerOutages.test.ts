import { api } from '@watthall/core/endpoints';
import { DAY_MS } from '@watthall/core/time/durations';
import { afterAll, expect, test } from 'vitest';

import { buildController } from '../support/controller/controllerProcess';
import { deploySite } from '../support/controller/deployedSite';
import { setUpTestServer } from '../support/server/setUpTestServer';

const build = await buildController();
afterAll(build.deleteFiles);

let serverClockOffsetMs = 0;
const server = setUpTestServer({ clock: { now: () => Date.now() + serverClockOffsetMs } });

async function listStoredValues(unit, metric) {
  const { rows } = await server.pool.query(
    `select value from readings join series on series.id = series_id
     where unit_id = $1 and metric = $2 order by ts`,
    [unit.id, metric],
  );
  return rows.map(({ value }) => value);
}

async function expireCommand(command) {
  await server.pool.query('update commands set expires_at = now() where id = $1', [command.id]);
}

/** The fan starts only after the reading that fired the rule, and all before it, are on disk. */
async function publishUntilFanRuns({ sensor, fan }, values) {
  for (const co2 of values) sensor.hardware.publish({ co2 });
  await expect.poll(() => fan.hardware.state.state).toBe('ON');
}

test('after an outage with kill -9, every reading arrives once and no stale command runs', async () => {
  const site = await deploySite(server, build);
  const { admin, light, sensor, network } = site;
  const values = [...Array.from({ length: 200 }, (_, index) => 400 + index), 1200];

  network.cut();
  const command = await admin.call(api.commands.create, { params: light, body: { action: 'on' } });
  await publishUntilFanRuns(site, values);
  await site.process.stop('SIGKILL');
  await site.startProcess();
  sensor.hardware.publish({ co2: 1300 });
  await expireCommand(command);
  network.restore();

  await expect.poll(() => listStoredValues(sensor, 'co2')).toEqual([...values, 1300]);
  expect(await site.runCommand(light, { action: 'off' })).toBe('confirmed');
  expect(light.hardware.setRequests).toEqual([{ state: 'OFF' }]);
});

test('a hold and a run survive kill -9', async () => {
  const site = await deploySite(server, build);
  const { light, fan } = site;
  await site.runCommand(light, { action: 'setLevel', level: 40, hold: 'untilReleased' });
  await publishUntilFanRuns(site, [1200]);

  await site.process.stop('SIGKILL');
  site.network.cut();
  for (const { hardware } of [light, fan]) hardware.setOnline(false);
  await site.startProcess();
  for (const { hardware } of [light, fan]) {
    hardware.state.state = 'OFF';
    hardware.setOnline(true);
  }

  await expect.poll(() => light.hardware.state).toMatchObject({ state: 'ON', brightness: 102 });
  await expect.poll(() => fan.hardware.state.state).toBe('ON');
});

test('without the server, a slot and a rule act, and their events arrive once later', async () => {
  // The controller goes by the server's time, three days before the slot, until it restarts alone.
  serverClockOffsetMs = -3 * DAY_MS;
  const site = await deploySite(server, build);
  const { light, fan, rule } = site;
  const slots = [0, 1].map((dayOffset) => {
    const weekday = (new Date().getUTCDay() + dayOffset) % 7;
    return { weekday, start: '00:00', end: '24:00', action: 'on' };
  });
  const schedule = await site.create('schedules', {
    name: 'Two days',
    targetIds: [light.id],
    slots,
  });
  await expect.poll(async () => (await site.get('schedules', schedule)).syncStatus).toBe('synced');
  site.network.cut();
  await site.process.stop('SIGTERM');
  expect(light.hardware.setRequests).toEqual([]);
  serverClockOffsetMs = 0;

  await site.startProcess();
  await expect.poll(() => light.hardware.state.state).toBe('ON');
  await publishUntilFanRuns(site, [1200]);
  site.network.restore();

  await expect.poll(() => site.listCauses(fan)).toEqual(['rule']);
  expect(await site.listCauses(light)).toEqual(['schedule']);
  expect((await site.get('rules', rule)).lastFiredAt).not.toBeNull();
});
