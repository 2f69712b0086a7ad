import { formatEnvironmentFile } from '@/features/controllers/services/environmentFile';
import { DEFAULT_REGISTERS, parseWord } from '@/features/units/services/registerForm';
import {
  buildUnitInput,
  createUnitFormValues,
  getNextUnitFormValues,
  getTypeChanges,
  getUnitFormValues,
  UNIT_INPUT_SCHEMAS,
} from '@/features/units/services/unitForm';
import { getUnitKind } from '@/features/units/unitTypes';
import { DEVICE_TYPES } from '@watthall/core/devices/types';

import { buildController, buildDevice, CONTROLLER_ID } from '../support/app/records';

function buildModbusDevice(type, profile) {
  return buildDevice({
    type,
    countsInTotal: true,
    connection: { driver: 'modbus', host: '127.0.0.1', port: 5020, unitId: 7, profile },
  });
}

test.each([
  ['52', 52],
  ['0052', 52],
  [' 0X34 ', 52],
  ['2000H', 8192],
  ['', null],
  ['1e3', NaN],
  ['1.5', NaN],
  ['-1', NaN],
])('parseWord reads "%s" as %s', (text, expectedWord) => {
  expect(parseWord(text)).toBe(expectedWord);
});

test.each([...DEVICE_TYPES, 'sensor', 'input'] as const)(
  'the default registers of type %s need only addresses',
  (type) => {
    const registers = DEFAULT_REGISTERS[type].map((register) => ({ ...register, address: '8' }));
    const input = buildUnitInput({
      ...createUnitFormValues(type, CONTROLLER_ID, 1),
      name: 'Unit',
      driver: 'modbus',
      host: '127.0.0.1',
      countsInTotal: true,
      meterProfile: 'registerMap',
      registers,
    });
    expect(UNIT_INPUT_SCHEMAS[getUnitKind(type)].safeParse(input).error).toBeUndefined();
  },
);

test.each([
  ['meter', 'sdm630'],
  [
    'meter',
    [
      {
        metric: 'kW',
        table: 'inputRegister',
        address: 52,
        dataType: 'int32',
        lowWordFirst: true,
        scale: 0.001,
      },
    ],
  ],
  ['relay', [{ metric: 'state', table: 'coil', address: 2, onValue: 0, offValue: 1 }]],
])('the form preserves the connection of a %s (case %#)', (type, profile) => {
  const device = buildModbusDevice(type, profile);
  const input = buildUnitInput(getUnitFormValues(device.type, device));
  expect(UNIT_INPUT_SCHEMAS.device.parse(input).connection).toEqual(device.connection);
});

test('the next relay of a board gets the next coil and channel', () => {
  const relay = buildModbusDevice('relay', [{ metric: 'state', table: 'coil', address: 2 }]);
  const values = getNextUnitFormValues('relay', relay, [buildController({ nextChannel: 9 })]);
  expect(values).toMatchObject({
    name: '',
    channel: 9,
    host: '127.0.0.1',
    unitId: 7,
    registers: [{ address: '3' }],
  });
});

test('a type change keeps an edited register map', () => {
  const registers = [{ ...DEFAULT_REGISTERS.relay[0], address: '5' }];
  const values = { ...createUnitFormValues('relay', CONTROLLER_ID, 1), registers };
  expect(getTypeChanges(values, 'motor')).toEqual({ type: 'motor' });
});

test('the environment file quotes a serial with special characters', () => {
  expect(formatEnvironmentFile('http://127.0.0.1', 'Box "A" #1', 'key')).toContain(
    'CONTROLLER_SERIAL="Box \\"A\\" #1"\n',
  );
});
