import { z } from 'zod';

import { localDateSchema } from '../../api/fields';
import { HEALTH_METRICS } from '../../health/durations';
import { STANDARDS } from '../../health/standards';
import { AIR_METRICS } from '../../readings/metrics';
import { figureSchema, locationRefSchema, monthSchema, sourceRefSchema } from './common';

/** The bands are shares of the open time so far, and add up to `coveragePct`. */
const healthSharesSchema = z.object({
  goodPct: figureSchema,
  moderatePct: figureSchema,
  poorPct: figureSchema,
  coveragePct: z.number(),
  /** The good share of the measured time alone. */
  measuredGoodPct: figureSchema,
  openHours: z.number(),
});
export type HealthShares = z.infer<typeof healthSharesSchema>;

const metricSharesSchema = healthSharesSchema.extend({
  metric: z.enum(HEALTH_METRICS),
  /** False when the standard has no limit for the metric. */
  isRated: z.boolean(),
});
export type MetricShares = z.infer<typeof metricSharesSchema>;

const healthRowSchema = locationRefSchema.extend(metricSharesSchema.shape);

const sensorHealthSchema = sourceRefSchema.extend({
  ...healthSharesSchema.shape,
  /** The metric that spent the most time outside the good band. */
  worstMetric: z.enum(AIR_METRICS),
});
export type SensorHealth = z.infer<typeof sensorHealthSchema>;

export const healthReportSchema = z.object({
  rows: z.array(healthRowSchema),
  /** The shares are those of `overall`: the gauge. */
  total: healthSharesSchema.extend({
    metrics: z.array(metricSharesSchema),
    /** The first open day of the period with air readings. */
    measuredSince: localDateSchema.nullable(),
    missingLocations: z.array(locationRefSchema),
  }),
  standard: z.enum(STANDARDS),
  isProvisional: z.boolean(),
  /** `overall` for all locations together. */
  months: z.array(healthSharesSchema.extend({ month: monthSchema })),
  /** Up to 10 sensors with time outside the good band, lowest `measuredGoodPct` first. */
  worstSensors: z.array(sensorHealthSchema),
});
export type HealthReport = z.infer<typeof healthReportSchema>;
