import mqtt from 'mqtt';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createZigbeeUnit } from '../support/controller/fixtures';
import { startZigbeeFixture } from '../support/controller/zigbeeFixture';

/** One simulated device, registered on channel 1. Its name contains a slash, as names may. */
function startWithUnit(model, unitClass, deviceOptions = {}) {
  const name = 'floor 1/unit';
  return startZigbeeFixture(
    [{ name, model, ...deviceOptions }],
    [createZigbeeUnit(1, unitClass, name)],
  );
}

describe('outputs', () => {
  test('levels 1, 40 and 100 are sent as brightness 3, 102 and 254', async () => {
    const { driver, device } = await startWithUnit('dimmer', 'dimmableLight');
    for (const level of [1, 40, 100]) await driver.write(1, { state: 'on', level });
    await expect
      .poll(() => device.setRequests)
      .toEqual([3, 102, 254].map((brightness) => ({ state: 'ON', brightness })));
  });

  test('every level reads back as it was set', async () => {
    const { driver, listener } = await startWithUnit('dimmer', 'dimmableLight');
    const levels = Array.from({ length: 100 }, (_, index) => index + 1);
    for (const level of levels) await driver.write(1, { state: 'on', level });
    await expect
      .poll(() => listener.getReports(1).flatMap(({ level }) => level ?? []))
      .toEqual(levels);
  });

  test('level 0 is sent as OFF without a brightness', async () => {
    const { driver, device } = await startWithUnit('dimmer', 'dimmableLight');
    await driver.write(1, { state: 'off', level: 0 });
    await expect.poll(() => device.setRequests).toEqual([{ state: 'OFF' }]);
  });

  test('a dimmer that is on at brightness 1 has level 1, not 0', async () => {
    const state = { state: 'ON', brightness: 1 };
    const { listener } = await startWithUnit('dimmer', 'dimmableLight', { state });
    expect(listener.getLastReport(1)).toEqual({ state: 1, level: 1 });
  });

  test("a motor's level is the fan's speed", async () => {
    const { driver, device } = await startWithUnit('fan', 'motor');
    await driver.write(1, { state: 'on', level: 50 });
    await expect.poll(() => device.setRequests).toEqual([{ state: 'ON', speed: 127 }]);
  });

  test('each gang of a multi-gang unit is switched and reported alone', async () => {
    const { driver, listener } = await startZigbeeFixture(
      [{ name: 'wall', model: 'multiGang' }],
      [createZigbeeUnit(1, 'light', 'wall', 'left'), createZigbeeUnit(2, 'light', 'wall', 'right')],
    );
    await driver.write(2, { state: 'on', level: null });
    await expect.poll(() => listener.getLastReport(2)).toEqual({ state: 1 });
    expect(listener.getLastReport(1)).toEqual({ state: 0 });
  });
});

describe('measurements and inputs', () => {
  test('a metering plug reports to a relay, and to a meter in kW', async () => {
    const state = { state: 'ON', power: 1500, energy: 12.34, voltage: 231 };
    const { listener } = await startZigbeeFixture(
      [{ name: 'plug', model: 'meteringPlug', state }],
      [createZigbeeUnit(1, 'relay', 'plug'), createZigbeeUnit(2, 'meter', 'plug')],
    );
    expect(listener.getLastReport(1)).toEqual({ state: 1 });
    await expect
      .poll(() => listener.getLastReport(2))
      .toEqual({ kW: 1.5, kWh: 12.34, voltageL1: 231 });
  });

  test("an air sensor reports its numbers, but no null and not its battery's voltage", async () => {
    const { device, listener } = await startWithUnit('airSensor', 'sensor');
    device.publish({ co2: 612, temperature: 21.5, humidity: null, pm25: 0 });
    await expect.poll(() => listener.getLastReport(1)).toEqual({ co2: 612, temp: 21.5, pm25: 0 });
  });

  test.each([
    ['µg/m³', { tvoc: 100 }],
    ['ppb', { tvoc: 450 }],
    ['index', {}],
  ])('a voc of 100 in the unit %s gives %o', async (vocUnit, expected) => {
    const { device, listener } = await startWithUnit('airSensor', 'sensor', { vocUnit });
    device.publish({ co2: 500, voc: 100 });
    await expect.poll(() => listener.getLastReport(1)).toEqual({ co2: 500, ...expected });
  });

  test.each([
    ['contact', { contact: false }, 1],
    ['contact', { contact: true }, 0],
    ['motion', { occupancy: true }, 1],
  ])('a %s sensor with %o is an input in state %i', async (model, values, state) => {
    const { device, listener } = await startWithUnit(model, 'input');
    device.publish(values);
    await expect.poll(() => listener.getLastReport(1)).toEqual({ state });
  });

  test('a name missing from bridge/devices is read with the usual properties, and bad payloads are ignored', async () => {
    const { brokerUrl, listener } = await startZigbeeFixture(
      [],
      [createZigbeeUnit(1, 'sensor', 'air')],
    );
    const client = await mqtt.connectAsync(brokerUrl);
    onTestFinished(() => client.endAsync(true));
    for (const payload of ['', 'null', '{"co2":', '{"co2":"high"}', '{"co2":1200}']) {
      await client.publishAsync('zigbee2mqtt/air', payload);
    }
    await expect.poll(() => listener.getReports(1)).toEqual([{ co2: 1200 }]);
  });
});

describe('commissioning', () => {
  test('discovery lists each unit with its type', async () => {
    const models = ['light', 'dimmer', 'fan', 'meteringPlug', 'multiGang', 'airSensor', 'contact'];
    const { listener } = await startZigbeeFixture(
      models.map((model) => ({ name: model, model })),
      [],
    );
    const summaries = listener.discoveredUnits.map(({ name, kind, type, connection }) => [
      name,
      type ?? kind,
      connection.endpoint,
    ]);
    expect(summaries).toEqual([
      ['light', 'light', undefined],
      ['dimmer', 'dimmableLight', undefined],
      ['fan', 'motor', undefined],
      ['meteringPlug', 'relay', undefined],
      ['meteringPlug meter', 'meter', undefined],
      ['multiGang left', 'relay', 'left'],
      ['multiGang right', 'relay', 'right'],
      ['airSensor', 'sensor', undefined],
      ['contact', 'input', undefined],
      ['marker', 'dimmableLight', undefined],
    ]);
  });

  test.each([
    ['2.3.087', '2.3.087'],
    [null, undefined],
  ])('software_build_id %s is reported as firmware %s', async (firmware, expected) => {
    const { listener } = await startWithUnit('light', 'light', { firmware });
    expect(listener.firmwareByChannel.get(1)).toBe(expected);
  });

  test('a unit that does not match its hardware is a fault', async () => {
    const { driver } = await startZigbeeFixture(
      [{ name: 'wall', model: 'multiGang' }],
      [createZigbeeUnit(1, 'light', 'wal'), createZigbeeUnit(2, 'light', 'wall')],
    );
    expect(driver.getFaults()).toEqual([
      { channel: 1, code: 'unknownDevice', message: 'Zigbee2MQTT has no device named "wal"' },
      { channel: 2, code: 'typeMismatch', message: '"wall" (endpoint: none) exposes no light' },
    ]);
  });
});
