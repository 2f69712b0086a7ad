import type { Metric } from '@watthall/core/readings/metrics';
import {
  modbusRegisterSchema,
  type ModbusConnection,
  type ModbusRegister,
} from '@watthall/core/units/connection';

import { getWordCount, type ModbusTable } from './registers';

/** The SDM630's limit, and below that of the Modbus specification. */
const MAX_READ_COUNT = 60;
const KILOWATTS_PER_WATT = 0.001;

/** One read request, and the registers that it covers. */
export interface ReadBlock {
  table: ModbusTable;
  address: number;
  count: number;
  registers: ModbusRegister[];
}

export interface Profile {
  registers: ModbusRegister[];
  blocks: ReadBlock[];
  /** Only the total power, which is read more often than a meter's other values. */
  powerBlocks: ReadBlock[];
}

/** `maxGap` is how many unmapped addresses a read may span; many units refuse any. */
function planReads(registers: ModbusRegister[], maxGap: number): ReadBlock[] {
  const blocks: ReadBlock[] = [];
  for (const register of registers.toSorted((a, b) => a.address - b.address)) {
    const { table, address } = register;
    const end = address + getWordCount(register);
    const block = blocks.findLast((candidate) => candidate.table === table);
    const isAdjacent = block && address <= block.address + block.count + maxGap;
    if (isAdjacent && end - block.address <= MAX_READ_COUNT) {
      block.count = Math.max(block.count, end - block.address);
      block.registers.push(register);
    } else {
      blocks.push({ table, address, count: end - address, registers: [register] });
    }
  }
  return blocks;
}

function createProfile(registers: ModbusRegister[], maxGap: number): Profile {
  const powerRegisters = registers.filter(({ metric }) => metric === 'kW');
  return {
    registers,
    blocks: planReads(registers, maxGap),
    powerBlocks: planReads(powerRegisters, 0),
  };
}

function defineFloat(metric: Metric, address: number, scale = 1): ModbusRegister {
  const register = { metric, address, scale, table: 'inputRegister', dataType: 'float32' };
  return modbusRegisterSchema.parse(register);
}

const SDM630_REGISTERS = [
  defineFloat('voltageL1', 0x00),
  defineFloat('voltageL2', 0x02),
  defineFloat('voltageL3', 0x04),
  defineFloat('currentL1', 0x06),
  defineFloat('currentL2', 0x08),
  defineFloat('currentL3', 0x0a),
  defineFloat('kWL1', 0x0c, KILOWATTS_PER_WATT),
  defineFloat('kWL2', 0x0e, KILOWATTS_PER_WATT),
  defineFloat('kWL3', 0x10, KILOWATTS_PER_WATT),
  defineFloat('kW', 0x34, KILOWATTS_PER_WATT),
  defineFloat('powerFactor', 0x3e),
  defineFloat('frequencyHz', 0x46),
  // Not the "total" at 0x156, which is import plus export.
  defineFloat('kWh', 0x48),
  defineFloat('kWhExport', 0x4a),
];

const NAMED_PROFILES = { sdm630: createProfile(SDM630_REGISTERS, 8) };

export function resolveProfile(profile: ModbusConnection['profile']): Profile {
  return typeof profile === 'string' ? NAMED_PROFILES[profile] : createProfile(profile, 0);
}
