import { ZigbeeDriver } from '@watthall/controller/drivers/zigbee2mqtt/driver';
import { expect } from 'vitest';

import { startBroker } from '../../../dev/hardware/broker';
import { startZigbeeBridge } from '../../../dev/hardware/zigbeeBridge';
import { createRecordingListener, createZigbeeUnit } from './fixtures';
import { stopAfterTest } from './resources';
import { startTcpProxy } from './tcpProxy';

const MARKER_CHANNEL = 999;

/** Connects the real driver, configured with `units`, to a simulated bridge with `devices`. */
export async function startZigbeeFixture(devices, units, timing = {}) {
  let broker = await startBroker();
  stopAfterTest({ stop: () => broker.stop() });
  const network = stopAfterTest(await startTcpProxy(broker.url));
  const bridge = stopAfterTest(await startZigbeeBridge(broker.url));
  const [device] = devices.map((options) => bridge.addUnit(options));
  bridge.addUnit({ name: 'marker', model: 'dimmer' });
  await bridge.flush();

  const listener = createRecordingListener();
  const driver = stopAfterTest(
    new ZigbeeDriver(listener, network.url, { pollSpacingMs: 2, ...timing }),
  );
  driver.setUnits([...units, createZigbeeUnit(MARKER_CHANNEL, 'dimmableLight', 'marker')]);
  let markerLevel = 0;

  /** Makes a round trip to the bridge, so that all earlier messages have arrived on both sides. */
  async function flushMessages() {
    markerLevel += 1;
    const writeMarker = async () => {
      await driver.write(MARKER_CHANNEL, { state: 'on', level: markerLevel });
      return listener.getLastReport(MARKER_CHANNEL)?.level;
    };
    await expect.poll(writeMarker, { interval: 10 }).toBe(markerLevel);
  }

  async function restartBroker() {
    await broker.stop();
    broker = await startBroker(broker.port);
    await flushMessages();
  }

  await expect.poll(() => listener.discoveredUnits, { interval: 5 }).not.toEqual([]);
  await expect.poll(() => listener.getLastReport(MARKER_CHANNEL), { interval: 5 }).toBeDefined();
  return {
    brokerUrl: broker.url,
    network,
    bridge,
    device,
    driver,
    listener,
    flushMessages,
    restartBroker,
  };
}
