import { Socket } from 'node:net';
import { setTimeout as sleep, setImmediate } from 'node:timers/promises';

import mqtt from 'mqtt';

import { SimulatedZigbeeUnit, type PublishJson, type ZigbeeUnitOptions } from './zigbeeUnit';

const BASE_TOPIC = 'zigbee2mqtt';
const REQUEST_TOPIC = new RegExp(`^${BASE_TOPIC}/(.+)/(set|get)$`);
const COORDINATOR = { friendly_name: 'Coordinator', type: 'Coordinator', disabled: false };

export interface ZigbeeBridge {
  /** Pairs a unit: lists it in `bridge/devices`, then publishes its initial state. */
  addUnit(options: ZigbeeUnitOptions): SimulatedZigbeeUnit;
  getUnit(name: string): SimulatedZigbeeUnit | undefined;
  /** Publishes `bridge/state`. Going online replays the cache, as Zigbee2MQTT's start-up does. */
  setOnline(online: boolean): void;
  /** Resolves once the broker has received everything published so far. */
  flush(): Promise<void>;
  stop(): Promise<void>;
}

/** Starts a simulated Zigbee2MQTT 2.x on the broker at `brokerUrl`. A `/set` takes `setDelayMs`. */
export async function startZigbeeBridge(brokerUrl: string, setDelayMs = 0): Promise<ZigbeeBridge> {
  const units = new Map<string, SimulatedZigbeeUnit>();
  let online = true;
  let deviceListIsStale = false;

  const client = await mqtt.connectAsync(brokerUrl, {
    reconnectPeriod: 100,
    queueQoSZero: false,
    will: { topic: `${BASE_TOPIC}/bridge/state`, payload: '{"state":"offline"}', retain: true },
  });

  const publishJson: PublishJson = (topic, payload, retain) => {
    if (!client.connected || client.disconnecting) return;
    client.publish(`${BASE_TOPIC}/${topic}`, JSON.stringify(payload), { retain });
  };

  function publishDeviceList(): void {
    deviceListIsStale = false;
    const devices = [...units.values()].map((unit) => unit.describeDevice());
    publishJson('bridge/devices', [COORDINATOR, ...devices], true);
  }

  /** Units added in one turn of the event loop share one `bridge/devices` message. */
  function scheduleDeviceList(): void {
    if (!deviceListIsStale) queueMicrotask(publishDeviceList);
    deviceListIsStale = true;
  }

  function publishBridgeState(): void {
    publishJson('bridge/state', { state: online ? 'online' : 'offline' }, true);
    if (online) publishDeviceList();
  }

  function handleConnect(): void {
    if (client.stream instanceof Socket) client.stream.setNoDelay();
    publishBridgeState();
  }

  function setOnline(value: boolean): void {
    online = value;
    publishBridgeState();
    if (!online) return;
    publishJson('bridge/info', { version: '2.15.0' }, true);
    units.forEach((unit) => unit.publishCache());
  }

  client.on('connect', handleConnect);
  // The client reconnects by itself after a broker restart.
  client.on('error', () => {});
  client.on('message', async (topic, payload) => {
    const [, name = '', operation] = REQUEST_TOPIC.exec(topic) ?? [];
    if (operation === 'set' && setDelayMs > 0) await sleep(setDelayMs);
    const unit = online ? units.get(name) : undefined;
    if (operation === 'set') unit?.handleSet(JSON.parse(payload.toString()));
    if (operation === 'get') unit?.handleGet();
  });
  await client.subscribeAsync(`${BASE_TOPIC}/#`);
  handleConnect();

  return {
    addUnit(options) {
      const unit = new SimulatedZigbeeUnit(options, publishJson);
      units.set(options.name, unit);
      scheduleDeviceList();
      queueMicrotask(() => unit.publish());
      return unit;
    },
    getUnit: (name) => units.get(name),
    setOnline,
    async flush() {
      await setImmediate();
      await client.publishAsync(`${BASE_TOPIC}/bridge/health`, '{}', { qos: 1 });
    },
    async stop() {
      setOnline(false);
      await client.endAsync(!client.connected);
    },
  };
}
