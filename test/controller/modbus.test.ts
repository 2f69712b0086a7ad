import { ModbusDriver } from '@watthall/controller/drivers/modbus/driver';
import { decodeRegister, encodeOutput } from '@watthall/controller/drivers/modbus/registers';
import { modbusRegisterSchema } from '@watthall/core/units/connection';
import { describe, expect, test } from 'vitest';

import { startModbusGateway } from '../../dev/hardware/modbusGateway';
import {
  DRIVE_PROFILE,
  SimulatedDrive,
  SimulatedRelayBoard,
  SimulatedSdm630,
} from '../../dev/hardware/modbusUnits';
import { createRecordingListener, createUnit } from '../support/controller/fixtures';
import { stopAfterTest } from '../support/controller/resources';

const ON = { state: 'on', level: null };
const EXPIRES_IN_MS = 10_000;
const WRITE_FUNCTION_CODES = [5, 6, 16];

const createCoilProfile = (address) => [{ metric: 'state', table: 'coil', address }];

/** Each of `units` is `[unitClass, unitId, profile]`, and its channel is its index. */
async function startDriver(
  simulatedUnits,
  units,
  { responseDelayMs = 0, responseTimeoutMs = 5000 } = {},
) {
  const requests = [];
  const onRequest = (request) => requests.push(request);
  const gateway = stopAfterTest(await startModbusGateway({ responseDelayMs, onRequest }));
  simulatedUnits.forEach((unit, index) => gateway.addUnit(index + 1, unit));
  const { host, port } = gateway;
  const listener = createRecordingListener();
  const timing = { responseTimeoutMs, inputPollMs: 20, outputPollMs: 20, powerPollMs: 20 };
  const driver = stopAfterTest(new ModbusDriver(listener, timing));
  driver.setUnits(
    units.map(([unitClass, unitId, profile], channel) =>
      createUnit(channel, unitClass, { driver: 'modbus', host, port, unitId, profile }),
    ),
  );
  const getWrites = () =>
    requests.filter(({ functionCode }) => WRITE_FUNCTION_CODES.includes(functionCode));
  return { gateway, driver, listener, requests, getWrites };
}

function listRelays(relayCount) {
  return Array.from({ length: relayCount }, (_, address) => [
    'relay',
    1,
    createCoilProfile(address),
  ]);
}

describe('reading', () => {
  test('an SDM630 gives each phase, and imported energy as kWh', async () => {
    const meter = new SimulatedSdm630({
      voltsL1: 230.5,
      voltsL2: 229.1,
      voltsL3: 231,
      ampsL1: 10.1,
      ampsL2: 5,
      ampsL3: 2.5,
      wattsL1: 2300,
      wattsL2: 1100,
      wattsL3: -560,
      totalWatts: 2840,
      powerFactor: 0.98,
      hertz: 49.98,
      importKwh: 123456.7,
      exportKwh: 200,
      totalKwh: 123656.7,
    });
    const { listener } = await startDriver([meter], [['meter', 1, 'sdm630']]);
    await expect
      .poll(() => listener.getReports(0)[0])
      .toEqual({
        voltageL1: 230.5,
        voltageL2: 229.1,
        voltageL3: 231,
        currentL1: 10.1,
        currentL2: 5,
        currentL3: 2.5,
        kWL1: 2.3,
        kWL2: 1.1,
        kWL3: -0.56,
        kW: 2.84,
        powerFactor: 0.98,
        frequencyHz: 49.98,
        kWh: 123456.7,
        kWhExport: 200,
      });
  });

  test("between its full polls, only a meter's power is read", async () => {
    const meter = new SimulatedSdm630({ totalWatts: 1500 });
    const { listener } = await startDriver([meter], [['meter', 1, 'sdm630']]);
    await expect.poll(() => listener.getReports(0)[1]).toEqual({ kW: 1.5 });
  });

  test.each([
    [{ dataType: 'float32' }, [0x4366, 0x8000], 230.5],
    [{ dataType: 'float32', lowWordFirst: true }, [0x8000, 0x4366], 230.5],
    [{ dataType: 'uint16', scale: 0.1 }, [2305], 230.5],
    [{ dataType: 'int16' }, [0xfffe], -2],
    [{ dataType: 'uint32', scale: 0.001 }, [0xffff, 0xffff], 4294967.295],
    [{ dataType: 'int32' }, [0xffff, 0xfffe], -2],
    [{ metric: 'state', table: 'discreteInput', onValue: 0, offValue: 1 }, [0], 1],
  ])('register %o with the words %o is %d', (fields, words, expected) => {
    const register = modbusRegisterSchema.parse({
      metric: 'kW',
      table: 'holdingRegister',
      address: 0,
      ...fields,
    });
    expect(decodeRegister(register, words, null)).toBe(expected);
  });

  test('a digital input is reported when it changes', async () => {
    const board = new SimulatedRelayBoard();
    const profile = [{ metric: 'state', table: 'discreteInput', address: 3 }];
    const { listener } = await startDriver([board], [['input', 1, profile]]);
    await expect.poll(() => listener.getLastReport(0)).toEqual({ state: 0 });
    board.discreteInputs[3] = true;
    await expect.poll(() => listener.getLastReport(0)).toEqual({ state: 1 });
  });
});

describe('writing', () => {
  test('a relay is switched and read back', async () => {
    const board = new SimulatedRelayBoard(2);
    const { driver, listener } = await startDriver([board], listRelays(2));
    await driver.write(1, ON, EXPIRES_IN_MS);
    expect(board.coils).toEqual([false, true]);
    expect(listener.getLastReport(1)).toEqual({ state: 1 });
  });

  test('a drive gets its speed before its run word, and both are read back', async () => {
    const drive = new SimulatedDrive();
    const { driver, listener, getWrites } = await startDriver(
      [drive],
      [['motor', 1, DRIVE_PROFILE]],
    );
    await driver.write(0, { state: 'on', level: 40 }, EXPIRES_IN_MS);
    expect(getWrites().map(({ address }) => address)).toEqual([0x2001, 0x2000]);
    expect([drive.running, drive.frequencyHz]).toEqual([true, 20]);
    expect(listener.getLastReport(0)).toEqual({ state: 1, level: 40 });
  });

  test('a write that the unit answers but ignores is not reported as done', async () => {
    const board = Object.assign(new SimulatedRelayBoard(), { ignoresWrites: true });
    const { driver, listener } = await startDriver([board], listRelays(1));
    await driver.write(0, ON, EXPIRES_IN_MS);
    expect(listener.getLastReport(0)).toEqual({ state: 0 });
  });

  test('a write whose response is lost is read back before it fails', async () => {
    const board = Object.assign(new SimulatedRelayBoard(), { losesWriteResponses: true });
    const { driver, listener } = await startDriver([board], listRelays(1));
    await expect(driver.write(0, ON, EXPIRES_IN_MS)).rejects.toThrow('No response');
    expect(listener.getLastReport(0)).toEqual({ state: 1 });
  });

  test.each([0.02, 100 / 16384, 1, 10])('every level reads back as set at scale %d', (scale) => {
    const register = modbusRegisterSchema.parse({
      metric: 'level',
      table: 'holdingRegister',
      address: 0,
      scale,
    });
    for (let level = 1; level <= 100; level += 1) {
      const [{ words }] = encodeOutput([register], { state: 'on', level });
      expect(decodeRegister(register, words, level)).toBe(level);
    }
  });

  test('a write to a read-only table is refused and shown as a fault', async () => {
    const profile = [{ metric: 'state', table: 'discreteInput', address: 0 }];
    const { driver } = await startDriver([new SimulatedRelayBoard()], [['relay', 1, profile]]);
    await expect(driver.write(0, ON, EXPIRES_IN_MS)).rejects.toThrow('read-only');
    expect(driver.getFaults()).toEqual([
      {
        channel: 0,
        code: 'writeRejected',
        message: 'Cannot write state: discreteInput 0 is read-only',
      },
    ]);
  });
});

describe('one connection', () => {
  test('carries one request at a time', async () => {
    const { driver, gateway } = await startDriver([new SimulatedRelayBoard()], listRelays(8), {
      responseDelayMs: 2,
    });
    await Promise.all([0, 1, 2, 3].map((channel) => driver.write(channel, ON, EXPIRES_IN_MS)));
    expect(gateway.getMaxConcurrentRequests()).toBe(1);
  });

  test('a write waits only for the poll in progress', async () => {
    const { driver, requests, getWrites } = await startDriver(
      [new SimulatedRelayBoard(32)],
      listRelays(32),
    );
    await driver.write(31, ON, EXPIRES_IN_MS);
    expect(requests.indexOf(getWrites()[0])).toBeLessThanOrEqual(1);
  });

  test('a write that expires in the queue is never sent', async () => {
    const board = new SimulatedRelayBoard(2);
    const { driver } = await startDriver([board], listRelays(2), { responseDelayMs: 20 });
    const firstWrite = driver.write(0, ON, EXPIRES_IN_MS);
    await expect(driver.write(1, ON, 5)).rejects.toThrow('expired');
    await firstWrite;
    expect(board.coils).toEqual([true, false]);
  });

  test('a dead board costs two timeouts for all its relays, and the meter beside it is read', async () => {
    const deadBoard = Object.assign(new SimulatedRelayBoard(), { responsive: false });
    const { listener, requests } = await startDriver(
      [deadBoard, new SimulatedSdm630()],
      [...listRelays(8), ['meter', 2, 'sdm630']],
      { responseTimeoutMs: 200 },
    );
    await expect.poll(() => [...listener.unreachableChannels]).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
    expect(requests.filter(({ unitId }) => unitId === 1).length).toBeLessThan(8);
    await expect.poll(() => listener.getLastReport(8)).toMatchObject({ kW: 0 });
  });

  test('a wrong address is a fault of its channel alone', async () => {
    const { driver, listener } = await startDriver([new SimulatedRelayBoard(1)], listRelays(2));
    await expect
      .poll(() => driver.getFaults())
      .toEqual([
        {
          channel: 1,
          code: 'readRejected',
          message: expect.stringContaining('Illegal data address'),
        },
      ]);
    expect(listener.getLastReport(0)).toEqual({ state: 0 });
  });

  test('a stopped gateway is a fault that names its address', async () => {
    const { driver, gateway } = await startDriver([new SimulatedRelayBoard(1)], listRelays(1), {
      responseTimeoutMs: 100,
    });
    await gateway.stop();
    const message = expect.stringContaining(`unit 1 at ${gateway.host}:${gateway.port}`);
    await expect
      .poll(() => driver.getFaults())
      .toEqual([{ channel: 0, code: 'noResponse', message }]);
  });

  test('is opened again when the gateway returns', async () => {
    const { gateway, listener } = await startDriver(
      [new SimulatedSdm630()],
      [['meter', 1, 'sdm630']],
      { responseTimeoutMs: 100 },
    );
    await expect.poll(() => listener.getLastReport(0)).toBeDefined();
    await gateway.stop();
    await expect.poll(() => listener.unreachableChannels).toContain(0);
    const restartedGateway = stopAfterTest(await startModbusGateway({ port: gateway.port }));
    restartedGateway.addUnit(1, new SimulatedSdm630({ totalWatts: 500 }));
    await expect.poll(() => listener.getLastReport(0).kW).toBe(0.5);
  });
});
