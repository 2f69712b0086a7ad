import { MINUTE_MS } from '../time/durations';

export const AIR_METRICS = ['co2', 'temp', 'rh', 'pm25', 'tvoc'] as const;
export type AirMetric = (typeof AIR_METRICS)[number];

export const METER_METRICS = [
  'kW',
  'kWh',
  'kWhExport',
  'voltageL1',
  'voltageL2',
  'voltageL3',
  'currentL1',
  'currentL2',
  'currentL3',
  'kWL1',
  'kWL2',
  'kWL3',
  'powerFactor',
  'frequencyHz',
] as const;

export const METRICS = [...METER_METRICS, ...AIR_METRICS, 'state', 'level'] as const;
export type Metric = (typeof METRICS)[number];

/** A reading holds this long at most; a longer step between readings is a gap. */
export const MAX_READING_AGE_MS = 65 * MINUTE_MS;

/** The metrics from which a unit's energy is calculated. */
export const ENERGY_METRICS = ['kW', 'kWh', 'kWhExport'] as const;

export function isEnergyMetric(metric: Metric): boolean {
  return metric === 'kW' || isRegisterMetric(metric);
}

/** The metrics from which a device's on-time is calculated. */
export const OUTPUT_METRICS = ['state', 'level'] as const;

export function isOutputMetric(metric: Metric): boolean {
  return metric === 'state' || metric === 'level';
}

/** A register is a running total; every other metric is a momentary value. */
export function isRegisterMetric(metric: Metric): boolean {
  return metric === 'kWh' || metric === 'kWhExport';
}

export function isAirMetric(metric: string): metric is AirMetric {
  return AIR_METRICS.some((airMetric) => airMetric === metric);
}
