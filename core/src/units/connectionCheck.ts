import type { z } from 'zod';

import { describeProblem } from '../api/problems';
import { isSwitchable, supportsLevel, type DeviceType } from '../devices/types';
import { AIR_METRICS, METER_METRICS, type Metric } from '../readings/metrics';
import type { Connection, ModbusRegister } from './connection';

/** A device's type, or the kind of a unit that is not a device. */
export type UnitType = DeviceType | 'sensor' | 'input';

type Problem = ReturnType<typeof describeProblem>;

const PROFILE_PATH = ['connection', 'profile'];

export function listSupportedMetrics(type: UnitType): readonly Metric[] {
  if (type === 'meter') return METER_METRICS;
  if (type === 'sensor') return AIR_METRICS;
  return type !== 'input' && supportsLevel(type) ? ['state', 'level'] : ['state'];
}

function listRequiredMetrics(type: UnitType): readonly Metric[] {
  if (type === 'meter' || type === 'sensor') return [];
  return type !== 'input' && supportsLevel(type) ? ['level'] : ['state'];
}

function findRegisterProblems(type: UnitType, registers: ModbusRegister[]): Problem[] {
  const isWritten = type !== 'sensor' && type !== 'input' && isSwitchable(type);
  return registers.flatMap(({ metric, table }, index) => {
    const createProblem = (code: string, field: string, message: string) =>
      describeProblem(code, message, [...PROFILE_PATH, index, field], { metric, table });

    if (!listSupportedMetrics(type).includes(metric)) {
      return createProblem('metricNotSupported', 'metric', `type ${type} has no metric ${metric}`);
    }
    if (registers.findIndex((other) => other.metric === metric) < index) {
      return createProblem('duplicateRegister', 'metric', `metric ${metric} is mapped twice`);
    }
    if (metric !== 'state' && (table === 'coil' || table === 'discreteInput')) {
      const message = `metric ${metric} needs a register, but table ${table} holds single bits`;
      return createProblem('registerTableRequired', 'table', message);
    }
    if (isWritten && (table === 'discreteInput' || table === 'inputRegister')) {
      const message = `type ${type} writes metric ${metric}, but table ${table} is read-only`;
      return createProblem('readOnlyTable', 'table', message);
    }
    return [];
  });
}

function findConnectionProblems(type: UnitType, connection?: Connection | null): Problem[] {
  if (connection?.driver !== 'modbus') return [];
  const { profile } = connection;
  if (profile === 'sdm630') {
    const message = `profile sdm630 requires type meter, not ${type}`;
    return type === 'meter' ? [] : [describeProblem('meterProfileOnly', message, PROFILE_PATH)];
  }
  const missingMetricProblems = listRequiredMetrics(type)
    .filter((metric) => !profile.some((register) => register.metric === metric))
    .map((metric) => {
      const message = `type ${type} requires a register for metric ${metric}`;
      return describeProblem('registerMissing', message, PROFILE_PATH, { metric });
    });
  return [...findRegisterProblems(type, profile), ...missingMetricProblems];
}

/** Adds an issue for each reason why `connection` cannot work for a unit of `type`. */
export function checkConnection(
  { type, connection }: { type: UnitType; connection?: Connection | null },
  context: z.RefinementCtx,
): void {
  for (const problem of findConnectionProblems(type, connection)) context.addIssue(problem);
}
