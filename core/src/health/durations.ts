import { AIR_METRICS } from '../readings/metrics';
import { divideNullable, sumBy, sumNullable } from '../reports/arithmetic';
import { BANDS, type Band } from './limits';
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

/** An empty array in `list` stands for a period without readings. */
export function sumHealthDurations(list: HealthDurations[]): HealthDurations {
  const template = list.find((durations) => durations.length > 0) ?? [];
  return template.map((_, index) => sumNullable(list, (durations) => durations[index] ?? null));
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

/** `durations` is one standard's slice. */
export function getBandSeconds(
  durations: HealthDurations,
  metric: HealthMetric,
): Record<Band, number> {
  const offset = HEALTH_METRICS.indexOf(metric) * BANDS.length;
  const [good, moderate, poor] = durations.slice(offset, offset + BANDS.length);
  return { good: good ?? 0, moderate: moderate ?? 0, poor: poor ?? 0 };
}
