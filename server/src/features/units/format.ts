import type { ControlStatus } from '@watthall/core/devices/control';
import type { Device } from '@watthall/core/devices/schemas';
import { supportsLevel } from '@watthall/core/devices/types';
import type { ExternalInput } from '@watthall/core/inputs/schemas';
import {
  isRegisterMetric,
  MAX_READING_AGE_MS,
  METER_METRICS,
  type Metric,
} from '@watthall/core/readings/metrics';
import type { Sensor } from '@watthall/core/sensors/schemas';
import type { SwitchState, Unit } from '@watthall/core/units/schemas';

import { formatTimestamp } from '../../lib/timestamps';
import type { LatestReading, UnitStatus } from './statusQueries';

type LatestReadings = UnitStatus['latestReadings'];

function getLastSeen(latestReadings: LatestReadings): number | null {
  const timestamps = Object.values(latestReadings).map((reading) => reading.ts);
  return timestamps.length > 0 ? Math.max(...timestamps) : null;
}

export function isReachable(status: UnitStatus, now: number): boolean {
  const lastSeen = getLastSeen(status.latestReadings);
  if (!status.isControllerOnline || lastSeen === null) return false;
  if (now - lastSeen > MAX_READING_AGE_MS) return false;
  return !status.reportedUnreachableAt || lastSeen > status.reportedUnreachableAt.getTime();
}

export function formatUnit(status: UnitStatus, now: number): Unit {
  const { id, locationId, controllerId, channel, name, connection, firmware, version } = status;
  return {
    id,
    locationId,
    controllerId,
    channel,
    name,
    connection,
    firmware,
    version,
    lastSeen: formatTimestamp(getLastSeen(status.latestReadings), status.timeZone),
    reachable: isReachable(status, now),
  };
}

function getSwitchState(reading: LatestReading | undefined): SwitchState {
  if (!reading) return 'unknown';
  return reading.value > 0 ? 'on' : 'off';
}

/** A controller may report state and level at different times. Where they disagree, the newer wins. */
function getLevelOutput({ state, level }: LatestReadings): Pick<Device, 'state' | 'level'> {
  if (state?.value === 0 && state.ts >= (level?.ts ?? 0)) return { state: 'off', level: 0 };
  const isZeroLevelOutdated = state && level?.value === 0 && level.ts < state.ts;
  if (!level || isZeroLevelOutdated) return { state: getSwitchState(state), level: null };
  return { state: getSwitchState(level), level: Math.ceil(level.value) };
}

function getOutput(status: UnitStatus, reachable: boolean): Pick<Device, 'state' | 'level'> {
  if (!reachable) return { state: 'unknown', level: null };
  if (status.type && supportsLevel(status.type)) return getLevelOutput(status.latestReadings);
  return { state: getSwitchState(status.latestReadings.state), level: null };
}

function formatControl({ cause, until, next }: ControlStatus, timeZone: string): ControlStatus {
  return {
    cause,
    until: formatTimestamp(until, timeZone),
    next: next && { ...next, at: formatTimestamp(next.at, timeZone) },
  };
}

/** Null for a metric that the unit no longer reports with its others; a register stays valid. */
function getCurrentValue(latestReadings: LatestReadings, metric: Metric): number | null {
  const reading = latestReadings[metric];
  if (!reading) return null;
  const isOutdated = Object.values(latestReadings).some(
    ({ ts }) => ts - reading.ts > MAX_READING_AGE_MS,
  );
  return isOutdated && !isRegisterMetric(metric) ? null : reading.value;
}

function getMeterValues(latestReadings: LatestReadings): Device['readings'] {
  const values: Device['readings'] = {};
  for (const metric of METER_METRICS) {
    const value = getCurrentValue(latestReadings, metric);
    if (value !== null) values[metric] = value;
  }
  return values;
}

export function formatDevice(status: UnitStatus, now: number): Device {
  const { type, control, timeZone } = status;
  if (!type) throw new Error(`Unit ${status.id} has kind ${status.kind}, but device was expected`);
  const unit = formatUnit(status, now);
  const { state, level } = getOutput(status, unit.reachable);
  return {
    type,
    state,
    level,
    control: control && formatControl(control, timeZone),
    writeFailedAt: formatTimestamp(status.writeFailedAt, timeZone),
    countsInTotal: status.countsInTotal,
    maxKw: status.maxKw,
    readings: getMeterValues(status.latestReadings),
    // Last, because V8 adds properties after a leading spread several times more slowly.
    ...unit,
  };
}

export function formatSensor(status: UnitStatus, now: number): Sensor {
  const { latestReadings } = status;
  return {
    ...formatUnit(status, now),
    co2Ppm: getCurrentValue(latestReadings, 'co2'),
    tempC: getCurrentValue(latestReadings, 'temp'),
    rhPct: getCurrentValue(latestReadings, 'rh'),
    pm25: getCurrentValue(latestReadings, 'pm25'),
    tvoc: getCurrentValue(latestReadings, 'tvoc'),
  };
}

export function formatInput(status: UnitStatus, now: number): ExternalInput {
  const unit = formatUnit(status, now);
  return { ...unit, state: getOutput(status, unit.reachable).state };
}

export function formatUnitsByKind(statuses: UnitStatus[], now: number) {
  const filterByKind = (kind: UnitStatus['kind']) => statuses.filter((unit) => unit.kind === kind);
  return {
    devices: filterByKind('device').map((status) => formatDevice(status, now)),
    sensors: filterByKind('sensor').map((status) => formatSensor(status, now)),
    inputs: filterByKind('input').map((status) => formatInput(status, now)),
  };
}
