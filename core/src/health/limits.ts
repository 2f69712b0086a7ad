import { AIR_METRICS, type AirMetric } from '../readings/metrics';
import {
  STANDARD_DEFINITIONS,
  type BandRange,
  type LimitNote,
  type LimitWindow,
  type Standard,
} from './standards';

/** From best to worst. */
export const BANDS = ['good', 'moderate', 'poor'] as const;
export type Band = (typeof BANDS)[number];

/** A limit at one location: its bounds already include the outdoor CO2. */
export interface Limit {
  metric: AirMetric;
  window: LimitWindow;
  good: BandRange;
  moderate: BandRange;
  isAboveOutdoor: boolean;
  note: LimitNote | null;
}

/** Returns null when `standard` does not rate `metric`. */
export function getLimit(
  standard: Standard,
  metric: AirMetric,
  outdoorCo2Ppm: number,
): Limit | null {
  const definition = STANDARD_DEFINITIONS[standard].limits[metric];
  if (!definition) return null;
  const { window, good, moderate, isAboveOutdoor = false, note = null } = definition;
  const offset = isAboveOutdoor ? outdoorCo2Ppm : 0;
  return {
    metric,
    window,
    good: { ...good, max: good.max + offset },
    moderate: { ...moderate, max: moderate.max + offset },
    isAboveOutdoor,
    note,
  };
}

export function listLimits(standard: Standard, outdoorCo2Ppm: number): Limit[] {
  return AIR_METRICS.flatMap((metric) => getLimit(standard, metric, outdoorCo2Ppm) ?? []);
}

function isInRange(value: number, range: BandRange): boolean {
  return (range.min === null || value >= range.min) && value <= range.max;
}

export function rateValue(value: number, limit: Limit): Band {
  if (isInRange(value, limit.good)) return 'good';
  return isInRange(value, limit.moderate) ? 'moderate' : 'poor';
}
