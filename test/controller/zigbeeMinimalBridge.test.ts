import { ZigbeeDriver } from '@watthall/controller/drivers/zigbee2mqtt/driver';
import mqtt from 'mqtt';
import { expect, test } from 'vitest';

import { startBroker } from '../../dev/hardware/broker';
import { createRecordingListener, createZigbeeUnit } from '../support/controller/fixtures';
import { stopAfterTest } from '../support/controller/resources';

const FAN = createZigbeeUnit(1, 'motor', 'fan');
const SENSOR = createZigbeeUnit(2, 'sensor', 'air');
const ONLINE = ['bridge/state', { state: 'online' }];
const OFFLINE = ['bridge/state', { state: 'offline' }];

function describeDevice(name, exposes) {
  return [
    'bridge/devices',
    [{ friendly_name: name, software_build_id: '1.0', definition: { exposes } }],
  ];
}

/** Runs the driver against a client that publishes only `messages`, and answers no request. */
async function startMinimalBridge(messages) {
  const broker = stopAfterTest(await startBroker());
  const client = await mqtt.connectAsync(broker.url);
  stopAfterTest({ stop: () => client.endAsync(true) });
  const requests = new Map();
  client.on('message', (topic, payload) => requests.set(topic, JSON.parse(payload.toString())));
  await client.subscribeAsync('zigbee2mqtt/fan/+');

  const listener = createRecordingListener();
  const driver = stopAfterTest(new ZigbeeDriver(listener, broker.url, { pollSpacingMs: 2 }));
  driver.setUnits([FAN, SENSOR]);
  // The driver subscribes before it polls.
  await expect.poll(() => requests.has('zigbee2mqtt/fan/get')).toBe(true);
  for (const [topic, payload] of messages) {
    await client.publishAsync(`zigbee2mqtt/${topic}`, JSON.stringify(payload));
  }
  return { driver, listener, getSetRequest: () => requests.get('zigbee2mqtt/fan/set') };
}

async function startWithDescribedFan(exposes) {
  const bridge = await startMinimalBridge([describeDevice('fan', exposes)]);
  await expect.poll(() => bridge.listener.firmwareByChannel.get(FAN.channel)).toBe('1.0');
  return bridge;
}

test.each([
  ['nothing', []],
  ['online', [ONLINE]],
  ['offline and online', [OFFLINE, ONLINE]],
  ['empty exposes', [describeDevice('air', [])]],
  ['exposes without co2', [describeDevice('air', [{ property: 'voc', unit: 'ppb' }])]],
])('the first sensor message after %s is a reading', async (_name, messages) => {
  const { listener } = await startMinimalBridge([...messages, ['air', { co2: 1200 }]]);
  await expect.poll(() => listener.getReports(SENSOR.channel)).toEqual([{ co2: 1200 }]);
});

test.each(['\u00b5g/m³', '\u03bcg/m³', 'ug/m3'])('pm25 in %s is a reading', async (unit) => {
  const description = describeDevice('air', [{ property: 'pm25', unit }]);
  const { listener } = await startMinimalBridge([description, ['air', { pm25: 12 }]]);
  await expect.poll(() => listener.getReports(SENSOR.channel)).toEqual([{ pm25: 12 }]);
});

test('a motor with empty exposes is set through brightness', async () => {
  const { driver, getSetRequest } = await startWithDescribedFan([]);
  await driver.write(FAN.channel, { state: 'on', level: 40 });
  await expect.poll(getSetRequest).toEqual({ state: 'ON', brightness: 102 });
});

test('a motor that is only a relay is switched, and its missing level is a fault', async () => {
  const relay = { type: 'switch', features: [{ property: 'state' }] };
  const { driver, getSetRequest } = await startWithDescribedFan([relay]);
  await driver.write(FAN.channel, { state: 'on', level: 100 });
  await expect.poll(getSetRequest).toEqual({ state: 'ON' });
  expect(driver.getFaults()[0]).toMatchObject({ channel: FAN.channel, code: 'levelUnsupported' });
});

test('a lock that is registered as a motor gets no write', async () => {
  const lock = { type: 'lock', features: [{ property: 'state' }] };
  const { driver } = await startWithDescribedFan([lock]);
  await expect(driver.write(FAN.channel, { state: 'on', level: 100 })).rejects.toThrow(
    'no switchable',
  );
});
