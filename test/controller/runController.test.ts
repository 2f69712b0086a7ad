import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@watthall/core/time/durations';
import { describe, expect, test } from 'vitest';

import { DIMMER, SENSOR, START_TIME, startTestSite } from '../support/controller/testSite';

const createLevelCommand = (level) => ({ channel: DIMMER.channel, action: 'setLevel', level });

describe('commands', () => {
  test('a command is acknowledged with the timestamp of the report that confirmed it', async () => {
    const { server } = await startTestSite();
    const commandId = server.sendCommand(createLevelCommand(40));
    await expect.poll(() => server.getValues(DIMMER.channel, 'level')).toEqual([0, 40]);
    const ts = new Date(server.getReadings(DIMMER.channel, 'level')[1].time).toISOString();
    await expect
      .poll(() => server.acknowledgements)
      .toEqual([{ commandId, status: 'confirmed', state: 'on', level: 40, ts }]);
  });

  test.each([
    [7900, [40, 70]],
    [8100, [70]],
    [60_000, [70]],
  ])(
    'after a reply with level 40 spent %i ms on the way, the writes are %j',
    async (transitMs, expected) => {
      const { server, hardware, advanceTime } = await startTestSite();
      server.onInboxReply = (reply) => reply.commands[0]?.level === 40 && advanceTime(transitMs);
      server.sendCommand(createLevelCommand(40));
      server.sendCommand(createLevelCommand(70));
      await expect.poll(() => hardware.writes.map(({ level }) => level)).toEqual(expected);
    },
  );

  test('nothing is written to a device before the decision is on disk', async () => {
    const site = await startTestSite();
    const writeCountsAtStoreWrite = [];
    site.onStoreWrite = async () => {
      await new Promise(setImmediate);
      writeCountsAtStoreWrite.push(site.hardware.writes.length);
    };
    site.server.sendCommand(createLevelCommand(40));
    await expect.poll(() => site.server.acknowledgements).toHaveLength(1);
    expect(writeCountsAtStoreWrite[0]).toBe(0);
  });
});

describe('reporting', () => {
  test('state is sent on change and every 5 minutes, not on every report', async () => {
    const { server, hardware, advanceTime } = await startTestSite();
    hardware.report(DIMMER, { state: 1, level: 60 });
    hardware.report(DIMMER, { state: 1, level: 60 });
    advanceTime(5 * MINUTE_MS);
    await expect
      .poll(() => server.getReadings(DIMMER.channel, 'level').at(-1).time)
      .toBe(START_TIME + 5 * MINUTE_MS);
    expect(server.getValues(DIMMER.channel, 'level')).toEqual([0, 60, 60]);
  });

  test('a measured value is never repeated', async () => {
    const { server, hardware, advanceTime } = await startTestSite();
    hardware.report(SENSOR, { co2: 600 });
    advanceTime(5 * MINUTE_MS);
    await expect.poll(() => server.getValues(DIMMER.channel, 'state')).toEqual([0, 0]);
    expect(server.getValues(SENSOR.channel, 'co2')).toEqual([600]);
  });

  test('reports of one channel in the same millisecond get different timestamps', async () => {
    const { server, hardware } = await startTestSite();
    for (const state of [1, 0, 1]) hardware.report(DIMMER, { state });
    await expect.poll(() => server.getValues(DIMMER.channel, 'state')).toEqual([0, 1, 0, 1]);
    const times = server.getReadings(DIMMER.channel, 'state').map(({ time }) => time);
    expect(times).toEqual([...new Set(times)].sort());
  });

  test('a unit that is silent for 65 minutes is unreachable, and its state is not sent', async () => {
    const { server, advanceTime } = await startTestSite();
    advanceTime(65 * MINUTE_MS);
    await expect
      .poll(() => server.getEvents('unitStatus'))
      .toContainEqual(expect.objectContaining({ channel: DIMMER.channel, reachable: false }));
    expect(server.getValues(DIMMER.channel, 'state')).toEqual([0]);
  });

  test('a lamp that boots on after being unreachable is switched off again', async () => {
    const { hardware } = await startTestSite();
    hardware.listener.onUnreachable(DIMMER.channel);
    hardware.report(DIMMER, { state: 1, level: 100 });
    await expect.poll(() => hardware.writes).toEqual([{ state: 'off', level: 0 }]);
  });
});

describe('configuration', () => {
  test('an invalid one is rejected, and the previous one keeps running', async () => {
    const { server, hardware } = await startTestSite();
    const units = [{ ...DIMMER, connection: { driver: 'unknown' } }];
    server.config = { ...server.config, version: 2, units };
    server.sendCommand(createLevelCommand(40));
    await expect
      .poll(() => server.getEvents('configRejected')[0])
      .toMatchObject({ version: 2, message: expect.stringContaining('units[0].connection') });
    await expect.poll(() => hardware.writes).toHaveLength(1);
    expect(server.runningVersion).toBe(1);
  });

  test('a full sync reads the hardware again and repeats every status', async () => {
    const { server, hardware } = await startTestSite();
    server.events = [];
    server.sendReply({ sync: true, operationId: randomUUID(), config: server.config });
    await expect
      .poll(() => server.events.map(({ kind }) => kind))
      .toEqual(
        expect.arrayContaining(['controlStatus', 'unitStatus', 'health', 'operationCompleted']),
      );
    expect(hardware.refreshCount).toBe(1);
  });
});
