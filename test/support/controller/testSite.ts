import { runController } from '@watthall/controller/runController';
import { createServerLink } from '@watthall/controller/link/serverLink';
import { openLevelStore } from '@watthall/controller/store/levelStore';
import { pino } from 'pino';
import { expect } from 'vitest';

import { createConfig, createZigbeeUnit } from './fixtures';
import { startProtocolStub } from './protocolStub';
import { createDataDirectory, stopAfterTest } from './resources';
import { startTcpProxy } from './tcpProxy';

export const DIMMER = createZigbeeUnit(1, 'dimmableLight', 'dimmer');
export const SENSOR = createZigbeeUnit(2, 'sensor', 'sensor');
export const START_TIME = Date.parse('2026-03-02T11:00:00Z');

/** Stands in for a driver: the dimmer obeys every write at once. */
function createFakeHardware() {
  const hardware = {
    writes: [],
    refreshCount: 0,
    dimmerValues: { state: 0 },
    listener: null,
    report: (unit, values) => hardware.listener.onReport(unit.channel, values),
    createDriver: (listener) => ({
      setUnits(units) {
        if (units.length === 0) return;
        hardware.listener = listener;
        hardware.report(DIMMER, hardware.dimmerValues);
      },
      async write(_channel, output) {
        hardware.writes.push(output);
        hardware.dimmerValues = { state: Number(output.state === 'on'), level: output.level };
        hardware.report(DIMMER, hardware.dimmerValues);
      },
      refresh() {
        hardware.refreshCount += 1;
      },
      getFaults: () => [],
      async stop() {
        hardware.listener = null;
      },
    }),
  };
  return hardware;
}

/** Runs the real loop, store and link, with a clock that the test moves and a disk it can fill. */
export async function startTestSite({ schedules = [] } = {}) {
  const dataDirectory = await createDataDirectory();
  const config = createConfig({ units: [DIMMER, SENSOR], schedules });
  const server = stopAfterTest(await startProtocolStub(config));
  const network = stopAfterTest(await startTcpProxy(server.url));
  const hardware = createFakeHardware();
  let elapsedMs = 0;
  let abortController;
  let running;
  server.getTime = () => START_TIME + elapsedMs;

  async function openStore() {
    const store = await openLevelStore(dataDirectory);
    return {
      ...store,
      async deleteRange(range) {
        await store.deleteRange(range);
        site.onRangeDeletion(range);
      },
      async write(changes, options) {
        await site.onStoreWrite(changes);
        await store.write(changes, options);
      },
    };
  }

  const site = {
    server,
    network,
    hardware,
    systemClockErrorMs: 0,
    uptimeMs: 0,
    credentials: { serial: 'WH-1', key: 'key' },
    /** May delay the write, or throw to fail it. */
    onStoreWrite(_changes) {},
    onRangeDeletion(_range) {},
    advanceTime(durationMs) {
      elapsedMs += durationMs;
    },
    async start() {
      abortController = new AbortController();
      running = runController({
        drivers: { zigbee2mqtt: hardware.createDriver },
        store: await openStore(),
        link: createServerLink({ serverUrl: network.url, ...site.credentials }),
        clock: {
          getSystemTime: () => server.getTime() + site.systemClockErrorMs,
          getMonotonicTime: () => elapsedMs,
          getUptime: () => site.uptimeMs,
        },
        logger: pino({ level: 'silent' }),
        signal: abortController.signal,
      });
      await expect.poll(() => hardware.listener, { interval: 5 }).not.toBeNull();
    },
    async stop() {
      abortController.abort();
      await running;
    },
  };
  await stopAfterTest(site).start();
  await expect.poll(() => server.getEvents('health'), { interval: 5 }).not.toEqual([]);
  await expect.poll(() => server.telemetry, { interval: 5 }).not.toEqual([]);
  await expect.poll(() => server.runningVersion, { interval: 5 }).toBe(config.version);
  return site;
}
