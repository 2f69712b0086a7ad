import { Backoff } from '@watthall/controller/lib/backoff';
import { DAY_MS, MINUTE_MS } from '@watthall/core/time/durations';
import { describe, expect, test } from 'vitest';

import { createConfig, createZigbeeUnit } from '../support/controller/fixtures';
import { DIMMER, SENSOR, startTestSite } from '../support/controller/testSite';

const HOLD_COMMAND = { channel: DIMMER.channel, action: 'on', hold: 15 };

/** Records `values` during an outage and restarts, which leaves them as backlog on disk. */
async function createBacklog(site, values, newCredentials = site.credentials) {
  site.network.cut();
  for (const co2 of values) site.hardware.report(SENSOR, { co2 });
  await site.stop();
  site.credentials = newCredentials;
  await site.start();
}

function containsValue(messages, expectedValue) {
  return messages.some(({ readings }) => readings.some(({ value }) => value === expectedValue));
}

function failWithFullDisk() {
  throw new Error('IO error: No space left on device');
}

describe('the backlog', () => {
  test('more readings than fit in memory all arrive once after an outage', async () => {
    const { server, network, hardware } = await startTestSite();
    const values = Array.from({ length: 3000 }, (_, index) => 1000 + index);
    network.cut();
    for (const co2 of values) hardware.report(SENSOR, { co2 });
    network.restore();
    await expect.poll(() => server.getValues(SENSOR.channel, 'co2').length).toBe(values.length);
    expect(server.getValues(SENSOR.channel, 'co2').sort()).toEqual(values);
  });

  test('live values and acknowledgements do not wait behind it', async () => {
    const site = await startTestSite();
    const { server } = site;
    await createBacklog(site, [401]);
    await new Promise((resolve) => {
      server.onTelemetry = (messages) =>
        containsValue(messages, 401) && new Promise(() => resolve());
      site.network.restore();
    });
    site.hardware.report(SENSOR, { co2: 900 });
    server.sendCommand(HOLD_COMMAND);
    await expect.poll(() => server.getValues(SENSOR.channel, 'co2')).toEqual([900]);
    await expect.poll(() => server.acknowledgements).toHaveLength(1);
  });

  test('a message that makes the server fail blocks no other, and is kept for later', async () => {
    const site = await startTestSite();
    const { server } = site;
    await createBacklog(site, [401, 402, 403, 404]);
    server.onTelemetry = (messages) => {
      if (containsValue(messages, 402)) throw new Error('Cannot store this message');
    };
    site.network.restore();
    await expect.poll(() => server.getValues(SENSOR.channel, 'co2')).toEqual([401, 403, 404]);
    server.onTelemetry = () => {};
    await expect.poll(() => server.getValues(SENSOR.channel, 'co2')).toEqual([401, 403, 404, 402]);
  });

  test('a server that fails every request makes it split no batch', async () => {
    const site = await startTestSite();
    await createBacklog(site, [401, 402, 403, 404]);
    const batches = [];
    site.server.onTelemetry = (messages) => {
      if (containsValue(messages, 401)) batches.push(messages);
      throw new Error('The server is broken');
    };
    site.network.restore();
    await expect.poll(() => batches.length).toBeGreaterThan(1);
    expect(batches[1]).toEqual(batches[0]);
  });

  test('a system clock that is a year ahead at the start drops nothing', async () => {
    const site = await startTestSite();
    site.systemClockErrorMs = 365 * DAY_MS;
    await createBacklog(site, [401]);
    site.network.restore();
    await expect.poll(() => site.server.getValues(SENSOR.channel, 'co2')).toEqual([401]);
  });

  test('it keeps 30 days, and reports that it dropped what was older', async () => {
    const site = await startTestSite();
    await createBacklog(site, [401]);
    site.advanceTime(2 * DAY_MS);
    site.hardware.report(SENSOR, { co2: 402 });
    await new Promise((resolve) => {
      site.onRangeDeletion = ({ lte }) => lte.includes('telemetry') && resolve();
      site.advanceTime(29 * DAY_MS);
    });
    site.network.restore();
    await expect
      .poll(() => site.server.getEvents('health').map(({ storageFault }) => storageFault))
      .toContain('bufferFull');
    await expect.poll(() => site.server.getValues(SENSOR.channel, 'co2')).toEqual([402]);
  });
});

test('an empty data directory clears a write failure that the server still shows', async () => {
  const { server } = await startTestSite();
  await expect
    .poll(() => server.getEvents('writeStatus'))
    .toMatchObject([{ channel: DIMMER.channel, failing: false }]);
});

describe('a data directory that is kept', () => {
  const NEW_CREDENTIALS = { serial: 'WH-2', key: 'new-key' };

  test('sends its backlog under the serial of the replacement', async () => {
    const site = await startTestSite();
    await createBacklog(site, [401], NEW_CREDENTIALS);
    site.server.serial = NEW_CREDENTIALS.serial;
    site.network.restore();
    await expect.poll(() => site.server.getValues(SENSOR.channel, 'co2')).toEqual([401]);
  });

  test('reports its statuses again under a new key', async () => {
    const site = await startTestSite();
    await site.stop();
    site.credentials.key = NEW_CREDENTIALS.key;
    await site.start();
    const countReports = () =>
      new Set(site.server.getEvents('writeStatus').map(({ id }) => id)).size;
    await expect.poll(countReports).toBe(2);
  });

  test('keeps what was recorded with a mistyped serial', async () => {
    const site = await startTestSite();
    site.server.serial = NEW_CREDENTIALS.serial;
    let attemptCount = 0;
    site.server.onTelemetry = () => (attemptCount += 1);
    site.hardware.report(SENSOR, { co2: 401 });
    await expect.poll(() => attemptCount).toBeGreaterThan(1);
    await site.stop();
    site.credentials.serial = NEW_CREDENTIALS.serial;
    await site.start();
    await expect.poll(() => site.server.getValues(SENSOR.channel, 'co2')).toEqual([401]);
  });

  test('sends nothing of its backlog to an unrelated controller', async () => {
    const site = await startTestSite();
    await createBacklog(site, [401], NEW_CREDENTIALS);
    site.server.serial = NEW_CREDENTIALS.serial;
    site.server.config = createConfig({ units: [createZigbeeUnit(2, 'sensor', 'other')] });
    await new Promise((resolve) => {
      site.onRangeDeletion = ({ lte }) => lte.includes('telemetry') && resolve();
      site.network.restore();
    });
    expect(site.server.getValues(SENSOR.channel, 'co2')).toEqual([]);
  });
});

describe('a light that came on while the controller was down', () => {
  test.each([
    ['a brief restart of the process', DAY_MS, MINUTE_MS, 'atDevice'],
    ['a boot', MINUTE_MS, MINUTE_MS, 'initial'],
    ['65 minutes of downtime', DAY_MS, 65 * MINUTE_MS + 1000, 'initial'],
  ])('after %s', async (_name, uptimeMs, downtimeMs, expectedCause) => {
    const site = await startTestSite();
    await site.stop();
    site.hardware.dimmerValues = { state: 1, level: 100 };
    site.uptimeMs = uptimeMs;
    site.advanceTime(downtimeMs);
    await site.start();
    await expect
      .poll(() => site.server.getEvents('deviceChanged')[0]?.cause.kind)
      .toBe(expectedCause);
  });
});

describe('a full disk', () => {
  test('is reported, and stops neither control nor live values', async () => {
    const site = await startTestSite();
    const { server } = site;
    site.onStoreWrite = failWithFullDisk;
    server.sendCommand(HOLD_COMMAND);
    await expect.poll(() => server.acknowledgements[0]?.status).toBe('confirmed');
    await expect.poll(() => server.getValues(DIMMER.channel, 'state')).toEqual([0, 1]);
    await expect.poll(() => server.getEvents('health').at(-1).storageFault).toBe('diskFull');
  });

  test('a hold made meanwhile is stored once there is room', async () => {
    const site = await startTestSite();
    site.onStoreWrite = failWithFullDisk;
    site.server.sendCommand(HOLD_COMMAND);
    await expect.poll(() => site.server.acknowledgements).toHaveLength(1);
    site.onStoreWrite = () => {};
    site.advanceTime(MINUTE_MS);
    await site.stop();
    await site.start();
    site.server.events = [];
    site.server.sendReply({ sync: true });
    await expect
      .poll(() => site.server.getEvents('controlStatus')[0]?.control.cause.kind)
      .toBe('hold');
  });
});

test('back-off delays double up to their maximum, with jitter', () => {
  const backoff = new Backoff(1000, 8000);
  const ceilingsMs = [1000, 2000, 4000, ...new Array(20).fill(8000)];
  const ratios = ceilingsMs.map((ceilingMs) => backoff.getNextDelayMs() / ceilingMs);
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(0.5);
  expect(Math.max(...ratios)).toBeLessThanOrEqual(1);
  expect(new Set(ratios).size).toBeGreaterThan(1);
});
