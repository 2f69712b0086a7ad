import type { Metric } from '../readings/metrics';

const TEMPERATURE_DEAD_BAND_CELSIUS = 0.5;
const HUMIDITY_DEAD_BAND_POINTS = 3;
const DEAD_BAND_PERCENT = 5;

/** The dead band of a rule that sets none, in the unit of `metric` (`kW` for a meter event). */
export function getDefaultDeadBand(metric: Metric, threshold: number): number {
  if (metric === 'temp') return TEMPERATURE_DEAD_BAND_CELSIUS;
  if (metric === 'rh') return HUMIDITY_DEAD_BAND_POINTS;
  return (Math.abs(threshold) * DEAD_BAND_PERCENT) / 100;
}
