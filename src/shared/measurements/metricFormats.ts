import type { Tone } from '@/lib/theme';
import type { Band } from '@watthall/core/health/limits';
import type { Metric } from '@watthall/core/readings/metrics';

interface MetricFormat {
  unit: string;
  fractionDigits: number;
}

const POWER = { unit: 'kW', fractionDigits: 1 };
const ENERGY = { unit: 'kWh', fractionDigits: 1 };
const VOLTAGE = { unit: 'V', fractionDigits: 1 };
const CURRENT = { unit: 'A', fractionDigits: 1 };
const PHASE_POWER = { unit: 'kW', fractionDigits: 2 };

export const METRIC_FORMATS: Record<Metric, MetricFormat> = {
  kW: POWER,
  kWh: ENERGY,
  kWhExport: ENERGY,
  voltageL1: VOLTAGE,
  voltageL2: VOLTAGE,
  voltageL3: VOLTAGE,
  currentL1: CURRENT,
  currentL2: CURRENT,
  currentL3: CURRENT,
  kWL1: PHASE_POWER,
  kWL2: PHASE_POWER,
  kWL3: PHASE_POWER,
  powerFactor: { unit: '', fractionDigits: 2 },
  frequencyHz: { unit: 'Hz', fractionDigits: 2 },
  co2: { unit: 'ppm', fractionDigits: 0 },
  temp: { unit: '°C', fractionDigits: 1 },
  rh: { unit: '%', fractionDigits: 0 },
  pm25: { unit: 'µg/m³', fractionDigits: 1 },
  tvoc: { unit: 'µg/m³', fractionDigits: 0 },
  state: { unit: '', fractionDigits: 0 },
  level: { unit: '%', fractionDigits: 0 },
};

export const BAND_TONES: Record<Band, Tone> = {
  good: 'success',
  moderate: 'warning',
  poor: 'danger',
};

/** Gives power and energy about three significant digits, so that 40 W does not read as 0.0 kW. */
export function getAdaptiveFractionDigits(value: number | null | undefined): number {
  const magnitude = Math.abs(value ?? 0);
  if (magnitude === 0 || magnitude >= 100) return 0;
  return magnitude >= 1 ? 1 : 2;
}
