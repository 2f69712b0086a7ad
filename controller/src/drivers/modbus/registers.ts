import type { Output } from '@watthall/core/devices/control';
import type { ModbusRegister } from '@watthall/core/units/connection';

import { decodeLevel, encodeLevel, scaleValue } from '../scaling';

export type ModbusTable = ModbusRegister['table'];

/** One write request. A coil's `words` are `[0]` or `[1]`. */
export interface RegisterWrite {
  table: ModbusTable;
  address: number;
  words: number[];
}

const DATA_TYPES = {
  uint16: { wordCount: 1, read: 'readUInt16BE', write: 'writeUInt16BE' },
  int16: { wordCount: 1, read: 'readInt16BE', write: 'writeInt16BE' },
  uint32: { wordCount: 2, read: 'readUInt32BE', write: 'writeUInt32BE' },
  int32: { wordCount: 2, read: 'readInt32BE', write: 'writeInt32BE' },
  float32: { wordCount: 2, read: 'readFloatBE', write: 'writeFloatBE' },
} as const;

function isBit({ table }: ModbusRegister): boolean {
  return table === 'coil' || table === 'discreteInput';
}

export function getWordCount(register: ModbusRegister): number {
  return isBit(register) ? 1 : DATA_TYPES[register.dataType].wordCount;
}

/** Returns the shortest decimal with the same float32: 0.98, not 0.9800000190734863. */
function shortenFloat32(value: number): number {
  const candidates = [6, 7, 8, 9].map((digitCount) => Number(value.toPrecision(digitCount)));
  return candidates.find((candidate) => Math.fround(candidate) === value) ?? value;
}

function decodeRaw(register: ModbusRegister, words: number[]): number {
  if (isBit(register)) return words[0] ?? NaN;
  const bytes = Buffer.alloc(words.length * 2);
  const orderedWords = register.lowWordFirst ? words.toReversed() : words;
  orderedWords.forEach((word, index) => bytes.writeUInt16BE(word, index * 2));
  const raw = bytes[DATA_TYPES[register.dataType].read]();
  return register.dataType === 'float32' ? shortenFloat32(raw) : raw;
}

/** Returns the register's value in Watthall's unit. */
export function decodeRegister(
  register: ModbusRegister,
  words: number[],
  writtenLevel: number | null,
): number {
  const { metric, onValue, scale, dataType } = register;
  const raw = decodeRaw(register, words);
  if (metric === 'state') return Number(raw === (isBit(register) ? Math.sign(onValue) : onValue));
  if (metric !== 'level') return scaleValue(raw, scale);
  if (raw <= 0) return 0;
  return decodeLevel(raw, 100 / scale, dataType === 'float32' ? null : writtenLevel);
}

function encodeRaw(register: ModbusRegister, raw: number): RegisterWrite {
  const { table, address, metric, dataType } = register;
  if (table === 'coil') return { table, address, words: [Math.sign(raw)] };
  if (table !== 'holdingRegister') {
    throw new Error(`Cannot write ${metric}: ${table} ${address} is read-only`);
  }
  const { wordCount, write } = DATA_TYPES[dataType];
  const bytes = Buffer.alloc(wordCount * 2);
  bytes[write](raw);
  const words = Array.from({ length: wordCount }, (_, index) => bytes.readUInt16BE(index * 2));
  return { table, address, words: register.lowWordFirst ? words.toReversed() : words };
}

function encodeLevelWrite(register: ModbusRegister, level: number): RegisterWrite {
  const isExact = register.dataType === 'float32' || level === 0;
  const raw = isExact ? level / register.scale : encodeLevel(level, 100 / register.scale);
  return encodeRaw(register, raw);
}

/** Returns the writes in order: the speed comes first, so a motor never starts at its old one. */
export function encodeOutput(registers: ModbusRegister[], output: Output): RegisterWrite[] {
  const state = registers.find(({ metric }) => metric === 'state');
  const level = registers.find(({ metric }) => metric === 'level');
  const isOn = output.state === 'on';
  if (!state) {
    if (!level) throw new Error('Cannot write: the register map has neither state nor level');
    return [encodeLevelWrite(level, isOn ? (output.level ?? 100) : 0)];
  }
  const stateWrite = encodeRaw(state, isOn ? state.onValue : state.offValue);
  if (!isOn || !level || output.level === null) return [stateWrite];
  return [encodeLevelWrite(level, output.level), stateWrite];
}
