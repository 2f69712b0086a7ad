import { ReplayFilter } from '@watthall/controller/drivers/zigbee2mqtt/replayFilter';
import mqtt from 'mqtt';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createZigbeeUnit } from '../support/controller/fixtures';
import { startZigbeeFixture } from '../support/controller/zigbeeFixture';

const ON = { state: 'on', level: null };

function startWithLight(timing?) {
  return startZigbeeFixture(
    [{ name: 'light', model: 'light' }],
    [createZigbeeUnit(1, 'light', 'light')],
    timing,
  );
}

function startWithSensor(deviceOptions = {}) {
  return startZigbeeFixture(
    [{ name: 'air', model: 'airSensor', ...deviceOptions }],
    [createZigbeeUnit(1, 'sensor', 'air')],
  );
}

describe('the broker', () => {
  test('a write made while it is away is not delivered when it returns', async () => {
    const { driver, device, network, flushMessages } = await startWithLight();
    network.cut();
    await expect.poll(() => driver.getFaults()[0]?.code).toBe('brokerUnavailable');
    await expect(driver.write(1, ON)).rejects.toThrow('Not connected');
    network.restore();
    await flushMessages();
    expect(device.setRequests).toEqual([]);
  });

  test('it retains no command', async () => {
    const { driver, brokerUrl, flushMessages } = await startWithLight();
    await driver.write(1, ON);
    await flushMessages();
    const client = await mqtt.connectAsync(brokerUrl);
    onTestFinished(() => client.endAsync(true));
    const topics = [];
    client.on('message', (topic) => topics.push(topic));
    await client.subscribeAsync('zigbee2mqtt/light/+');
    await client.subscribeAsync('zigbee2mqtt/bridge/state');
    await expect.poll(() => topics).toEqual(['zigbee2mqtt/bridge/state']);
  });

  test('a light switched off at the wall stays off when it restarts', async () => {
    const { driver, device, flushMessages, restartBroker } = await startWithLight();
    await driver.write(1, ON);
    await flushMessages();
    device.publish({ state: 'OFF' });
    await restartBroker();
    expect(device.setRequests).toEqual([{ state: 'ON' }]);
    expect(device.state.state).toBe('OFF');
  });

  test('units become unreachable when it stays away', async () => {
    const { network, listener } = await startWithLight({ brokerTimeoutMs: 10 });
    network.cut();
    await expect.poll(() => listener.unreachableChannels).toContain(1);
  });
});

test('an offline bridge is a fault of the whole driver', async () => {
  const { driver, bridge } = await startWithLight();
  bridge.setOnline(false);
  await expect
    .poll(() => driver.getFaults())
    .toMatchObject([{ channel: null, code: 'bridgeOffline' }]);
});

describe('old state', () => {
  test('a retained state is no report', async () => {
    const { device, listener } = await startWithSensor({ retain: true, state: { co2: 1200 } });
    device.publish({ co2: 700 });
    await expect.poll(() => listener.getReports(1)).toEqual([{ co2: 700 }]);
  });

  test('the cache that Zigbee2MQTT sends at start-up is no report', async () => {
    const { bridge, device, listener, flushMessages } = await startWithSensor({
      state: { co2: 1200 },
    });
    bridge.setOnline(false);
    bridge.setOnline(true);
    await flushMessages();
    device.publish({ co2: 700 });
    await expect.poll(() => listener.getReports(1)).toEqual([{ co2: 700 }]);
  });

  const ONLINE_AT = Date.parse('2026-03-02T11:00:00Z');
  test.each([
    ['before the start-up', '2026-03-02T10:59:50Z', false],
    ['before the start-up, as epoch milliseconds', ONLINE_AT - 10_000, false],
    ['after the start-up', '2026-03-02T12:00:01+01:00', true],
  ])('a last_seen %s decides whether the first message is fresh', (_name, lastSeen, expected) => {
    const filter = new ReplayFilter();
    filter.handleBridgeOnline(ONLINE_AT);
    filter.handleBridgeInfo({});
    const message = { name: 'air', text: '{}', retained: false, lastSeen };
    expect(filter.acceptMessage(message, ONLINE_AT + 2000)).toBe(expected);
  });

  const MESSAGE = { name: 'air', text: '{"co2":1200}', retained: false, lastSeen: undefined };

  test('the first message is fresh if Zigbee2MQTT is set to replay nothing', () => {
    const filter = new ReplayFilter();
    const advanced = { cache_state: true, cache_state_send_on_startup: false };
    filter.handleBridgeOnline(ONLINE_AT);
    filter.handleBridgeInfo({ config: { advanced } });
    expect(filter.acceptMessage(MESSAGE, ONLINE_AT)).toBe(true);
  });

  test('a repeat of the previous message right after online is a replay', () => {
    const filter = new ReplayFilter();
    filter.acceptMessage(MESSAGE, ONLINE_AT - 1000);
    filter.handleBridgeOnline(ONLINE_AT);
    expect(filter.acceptMessage(MESSAGE, ONLINE_AT)).toBe(false);
  });
});

describe('reachability', () => {
  test('a unit is unreachable while it is offline, and is read when it returns', async () => {
    const { device, listener } = await startWithLight();
    device.setOnline(false);
    await expect.poll(() => listener.unreachableChannels).toContain(1);
    device.state.state = 'ON';
    device.setOnline(true);
    await expect.poll(() => listener.getLastReport(1)).toEqual({ state: 1 });
  });

  test('the cached state that a booting lamp republishes with last_seen is no report', async () => {
    const { device, listener, flushMessages } = await startWithLight({ rejoinDelayMs: 20 });
    await flushMessages();
    const reportCount = listener.getReports(1).length;
    device.setOnline(false);
    device.setOnline(true);
    Object.defineProperty(device.state, 'last_seen', { enumerable: true, get: Date.now });
    device.publish();
    device.state.state = 'ON';
    await expect.poll(() => listener.getReports(1)[reportCount]).toEqual({ state: 1 });
  });

  test('a unit is unreachable while the bridge is offline, and is read when it returns', async () => {
    const { bridge, listener } = await startWithLight();
    bridge.setOnline(false);
    await expect.poll(() => listener.unreachableChannels).toContain(1);
    bridge.setOnline(true);
    await expect.poll(() => listener.unreachableChannels).not.toContain(1);
  });

  test('a quiet mains unit is polled again and again, and a battery unit never', async () => {
    const { bridge } = await startZigbeeFixture(
      [
        { name: 'light', model: 'light' },
        { name: 'air', model: 'airSensor' },
      ],
      [createZigbeeUnit(1, 'light', 'light'), createZigbeeUnit(2, 'sensor', 'air')],
      { pollIntervalMs: 50 },
    );
    await expect.poll(() => bridge.getUnit('light').getRequestCount).toBeGreaterThan(3);
    expect(bridge.getUnit('air').getRequestCount).toBe(0);
  });
});
