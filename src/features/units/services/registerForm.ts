import type { Metric } from '@watthall/core/readings/metrics';
import type { ModbusRegister } from '@watthall/core/units/connection';
import type { UnitType } from '@watthall/core/units/connectionCheck';

/** The 16-bit values are text, since they may be typed in hexadecimal. */
export interface RegisterValues extends Pick<
  ModbusRegister,
  'metric' | 'table' | 'dataType' | 'lowWordFirst'
> {
  address: string;
  scale: number | null;
  onValue: string;
  offValue: string;
}

/** Reads "52", "0x34" and "34h". Returns `null` for blank `text` and `NaN` for invalid `text`. */
export function parseWord(text: string): number | null {
  const normalizedText = text.trim().replace(/^([\da-f]+)h$/i, '0x$1');
  if (normalizedText === '') return null;
  return /^(\d+|0x[\da-f]+)$/i.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function formatHexWord(word: number): string {
  return `0x${word.toString(16).toUpperCase().padStart(4, '0')}`;
}

export function createRegisterValues(
  metric: Metric,
  table: ModbusRegister['table'],
  overrides: Partial<RegisterValues> = {},
): RegisterValues {
  return {
    metric,
    table,
    address: '',
    dataType: 'uint16',
    lowWordFirst: false,
    scale: 1,
    onValue: '1',
    offValue: '0',
    ...overrides,
  };
}

const RELAY_REGISTER = createRegisterValues('state', 'coil', { address: '0' });

/** An address that differs by maker stays blank, so that no guessed register is ever written. */
export const DEFAULT_REGISTERS: Record<UnitType, RegisterValues[]> = {
  light: [RELAY_REGISTER],
  relay: [RELAY_REGISTER],
  input: [createRegisterValues('state', 'discreteInput', { address: '0' })],
  dimmableLight: [createRegisterValues('level', 'holdingRegister')],
  motor: [
    createRegisterValues('state', 'holdingRegister'),
    createRegisterValues('level', 'holdingRegister', { scale: 0.02 }),
  ],
  meter: [
    createRegisterValues('kW', 'inputRegister', { dataType: 'float32', scale: 0.001 }),
    createRegisterValues('kWh', 'inputRegister', { dataType: 'float32' }),
  ],
  sensor: [
    createRegisterValues('co2', 'inputRegister'),
    createRegisterValues('temp', 'inputRegister', { dataType: 'int16', scale: 0.1 }),
  ],
};

export function isBitTable(table: ModbusRegister['table']): boolean {
  return table === 'coil' || table === 'discreteInput';
}

export function getRegisterValues(register: ModbusRegister): RegisterValues {
  return {
    ...register,
    address: String(register.address),
    onValue: String(register.onValue),
    offValue: String(register.offValue),
  };
}

/** Omits the fields that the form hides for this metric and table, so that they get their defaults. */
export function buildRegisterInput(values: RegisterValues) {
  const { metric, table, dataType, lowWordFirst, scale } = values;
  const encoding = isBitTable(table) ? {} : { dataType, lowWordFirst };
  const conversion =
    metric === 'state'
      ? { onValue: parseWord(values.onValue), offValue: parseWord(values.offValue) }
      : { scale };
  return { metric, table, address: parseWord(values.address), ...encoding, ...conversion };
}
