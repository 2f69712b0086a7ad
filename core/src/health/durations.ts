import { AIR_METRICS } from '../readings/metrics';
import { divideNullable, sumBy, sumNullable } from '../reports/arithmetic';
import { BANDS } from './limits';
import { STANDARDS, type Standard } from './standards';

export const HEALTH_METRICS = ['overall', ...AIR_METRICS] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/**
 * Seconds of open time, flattened in the order STANDARDS × HEALTH_METRICS × BANDS, or one
 * standard's slice of that. An element is null when its metric is not rated or has no readings.
 */
export type HealthDurations = (number | null)[];

export const DURATIONS_PER_STANDARD = HEALTH_METRICS.length * BANDS.length;

export function getStandardOffset(standard: Standard): number {
  return STANDARDS.indexOf(standard) * DURATIONS_PER_STANDARD;
}

export function sumHealthDurations(list: HealthDurations[]): HealthDurations {
  return (list[0] ?? []).map((_, index) => sumNullable(list, (durations) => durations[index]));
}

/** A location's day: for each metric, the mean over the sensors that have readings of it. */
export function averageHealthDurations(sensorDays: HealthDurations[]): HealthDurations {
  return sumHealthDurations(sensorDays).map((sum, index) =>
    divideNullable(
      sum,
      sumBy(sensorDays, (durations) => (durations[index] === null ? 0 : 1)),
    ),
  );
}
