import isEqual from 'fast-deep-equal';

import type { Controller } from '@watthall/core/controllers/schemas';
import { DEFAULT_MAX_KW, deviceInputSchema, type Device } from '@watthall/core/devices/schemas';
import { newExternalInputSchema } from '@watthall/core/inputs/schemas';
import { newSensorSchema } from '@watthall/core/sensors/schemas';
import type { Connection } from '@watthall/core/units/connection';
import type { UnitType } from '@watthall/core/units/connectionCheck';
import type { Unit } from '@watthall/core/units/schemas';

import {
  buildRegisterInput,
  DEFAULT_REGISTERS,
  getRegisterValues,
  isBitTable,
  type RegisterValues,
} from './registerForm';

export const UNIT_INPUT_SCHEMAS = {
  device: deviceInputSchema,
  sensor: newSensorSchema,
  input: newExternalInputSchema,
} as const;

export type EditableUnit = Unit & Partial<Pick<Device, 'countsInTotal' | 'maxKw'>>;

/** Holds the fields of every driver, so that switching `driver` loses no typed text. */
export interface UnitFormValues {
  name: string;
  type: UnitType;
  controllerId: string;
  channel: number | null;
  countsInTotal: boolean | null;
  maxKw: number | null;
  driver: Connection['driver'] | 'none';
  zigbeeName: string;
  endpoint: string;
  host: string;
  port: number | null;
  unitId: number | null;
  meterProfile: 'sdm630' | 'registerMap';
  registers: RegisterValues[];
}

export function createUnitFormValues(
  type: UnitType,
  controllerId: string,
  channel: number,
): UnitFormValues {
  return {
    name: '',
    type,
    controllerId,
    channel,
    countsInTotal: null,
    maxKw: DEFAULT_MAX_KW,
    driver: 'none',
    zigbeeName: '',
    endpoint: '',
    host: '',
    port: 502,
    unitId: 1,
    meterProfile: 'sdm630',
    registers: DEFAULT_REGISTERS[type],
  };
}

export function getConnectionValues(connection: Connection | null): Partial<UnitFormValues> {
  if (connection === null) return {};
  if (connection.driver === 'zigbee2mqtt') {
    const { driver, name, endpoint = '' } = connection;
    return { driver, zigbeeName: name, endpoint };
  }
  const { profile, ...address } = connection;
  if (profile === 'sdm630') return { ...address, meterProfile: profile };
  return { ...address, meterProfile: 'registerMap', registers: profile.map(getRegisterValues) };
}

export function getUnitFormValues(type: UnitType, unit: EditableUnit): UnitFormValues {
  return {
    ...createUnitFormValues(type, unit.controllerId, unit.channel),
    ...getConnectionValues(unit.connection),
    name: unit.name,
    countsInTotal: unit.countsInTotal ?? null,
    maxKw: unit.maxKw ?? null,
  };
}

/** Suggests the next terminal of an I/O board; otherwise clears the field that identifies the hardware. */
function getNextAddressValues(connection: Connection | null): Partial<UnitFormValues> {
  if (connection?.driver !== 'modbus') return { zigbeeName: '', endpoint: '' };
  const { profile } = connection;
  const register = profile !== 'sdm630' && profile.length === 1 ? profile[0] : undefined;
  if (!register || !isBitTable(register.table)) return { unitId: null };
  return { registers: [getRegisterValues({ ...register, address: register.address + 1 })] };
}

/** The values for adding another unit like `savedUnit`. */
export function getNextUnitFormValues(
  type: UnitType,
  savedUnit: Unit,
  controllers: Controller[],
): UnitFormValues {
  const controller = controllers.find(({ id }) => id === savedUnit.controllerId);
  const channel = Math.max(savedUnit.channel + 1, controller?.nextChannel ?? 0);
  return {
    ...createUnitFormValues(type, savedUnit.controllerId, channel),
    ...getConnectionValues(savedUnit.connection),
    ...getNextAddressValues(savedUnit.connection),
  };
}

/** The register map follows the new `type` unless it has been edited. */
export function getTypeChanges(values: UnitFormValues, type: UnitType): Partial<UnitFormValues> {
  const hasDefaultRegisters = isEqual(values.registers, DEFAULT_REGISTERS[values.type]);
  return hasDefaultRegisters ? { type, registers: DEFAULT_REGISTERS[type] } : { type };
}

export function usesRegisterMap({ type, meterProfile }: UnitFormValues): boolean {
  return type !== 'meter' || meterProfile === 'registerMap';
}

function buildConnectionInput(values: UnitFormValues) {
  const { driver, host, port, unitId } = values;
  if (driver === 'none') return null;
  if (driver === 'zigbee2mqtt') {
    return { driver, name: values.zigbeeName, endpoint: values.endpoint.trim() || undefined };
  }
  const profile = usesRegisterMap(values) ? values.registers.map(buildRegisterInput) : 'sdm630';
  return { driver, host, port, unitId, profile };
}

export function buildUnitInput(values: UnitFormValues) {
  const { name, type, controllerId, channel, countsInTotal, maxKw } = values;
  const meterFields = type === 'meter' ? { countsInTotal, maxKw } : {};
  return {
    name,
    type,
    controllerId,
    channel,
    ...meterFields,
    connection: buildConnectionInput(values),
  };
}
