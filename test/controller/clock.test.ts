import { randomUUID } from 'node:crypto';

import { ControllerClock } from '@watthall/controller/control/controllerClock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@watthall/core/time/durations';
import { expect, test } from 'vitest';

import { createDailySlots, LOCATION_ID } from '../support/controller/fixtures';
import { DIMMER, SENSOR, START_TIME, startTestSite } from '../support/controller/testSite';

/** Starts one hour after `START_TIME`. */
const NOON_SCHEDULE = {
  id: randomUUID(),
  locationId: LOCATION_ID,
  name: 'Noon',
  slots: createDailySlots('12:00', '14:00'),
  sweepMin: null,
  runsOnClosedDays: false,
  deviceIds: [DIMMER.id],
};
const ON = { state: 'on', level: 100 };

async function rebootOffline(site, { downtimeMs = MINUTE_MS, systemClockErrorMs }) {
  site.network.cut();
  await site.stop();
  site.advanceTime(downtimeMs);
  site.systemClockErrorMs = systemClockErrorMs;
  await site.start();
}

/** Resolves once a tick has stored the new time, and its effects have been performed. */
async function advanceAndTick(site, durationMs) {
  await new Promise((resolve) => {
    site.onStoreWrite = (changes) =>
      changes.get('state:time') >= START_TIME + durationMs && resolve();
    site.advanceTime(durationMs);
  });
  await new Promise((resolve) => {
    site.onStoreWrite = resolve;
    site.hardware.report(SENSOR, { co2: 500 });
  });
}

test("a schedule goes by the server's time when the system clock differs", async () => {
  const site = await startTestSite({ schedules: [NOON_SCHEDULE] });
  site.systemClockErrorMs = 5 * HOUR_MS;
  site.advanceTime(61 * MINUTE_MS);
  await expect.poll(() => site.hardware.writes).toEqual([ON]);
  await expect
    .poll(() => site.server.getEvents('health').at(-1).clockDriftMs)
    .toBeCloseTo(5 * HOUR_MS, -2);
});

test('a slot starts while the server is away', async () => {
  const site = await startTestSite({ schedules: [NOON_SCHEDULE] });
  site.network.cut();
  site.advanceTime(61 * MINUTE_MS);
  await expect.poll(() => site.hardware.writes).toEqual([ON]);
});

test('with a clock behind the stored time, no schedule runs until the server answers', async () => {
  const site = await startTestSite({ schedules: [NOON_SCHEDULE] });
  await rebootOffline(site, { systemClockErrorMs: -7 * DAY_MS });
  await advanceAndTick(site, 61 * MINUTE_MS);
  expect(site.hardware.writes).toEqual([]);
  site.network.restore();
  await expect.poll(() => site.hardware.writes).toEqual([ON]);
});

test('schedules resume without a server once the system clock has been set', async () => {
  const site = await startTestSite({ schedules: [NOON_SCHEDULE] });
  await rebootOffline(site, { downtimeMs: 2 * HOUR_MS, systemClockErrorMs: -7 * DAY_MS });
  site.systemClockErrorMs = 0;
  await expect.poll(() => site.hardware.writes).toEqual([ON]);
});

test('a reading taken with the wrong time is sent with the right one', async () => {
  const site = await startTestSite();
  await rebootOffline(site, { downtimeMs: 5 * HOUR_MS, systemClockErrorMs: -7 * DAY_MS });
  site.advanceTime(MINUTE_MS);
  site.hardware.report(SENSOR, { co2: 500 });
  site.advanceTime(MINUTE_MS);
  site.network.restore();
  await expect
    .poll(() => site.server.getReadings(SENSOR.channel, 'co2'))
    .toEqual([{ time: START_TIME + 5 * HOUR_MS + MINUTE_MS, value: 500 }]);
});

test('a system clock that is ahead at the start ends no hold', async () => {
  const site = await startTestSite();
  site.server.sendCommand({ channel: DIMMER.channel, action: 'on', hold: 15 });
  await expect.poll(() => site.server.acknowledgements).toHaveLength(1);
  await site.stop();
  site.systemClockErrorMs = HOUR_MS;
  await site.start();
  await advanceAndTick(site, MINUTE_MS);
  expect(site.hardware.writes).toEqual([ON]);
});

test('timestamps stay in order after a burst has run ahead of the server', () => {
  const clock = new ControllerClock(
    { getSystemTime: () => START_TIME, getMonotonicTime: () => 0 },
    0,
  );
  const timestamps = Array.from({ length: 10_000 }, () => clock.createTimestamp(1));
  clock.followServerTime(START_TIME, 0);
  expect(clock.createTimestamp(1)).toBeGreaterThan(timestamps.at(-1));
});
