import { z } from 'zod';

import { dateRangeSchema, idSchema, timestampSchema } from '../api/fields';
import { METRICS } from '../readings/metrics';

/** A week starts on Monday. */
const HISTORY_INTERVALS = ['quarterHour', 'hour', 'day', 'week', 'month', 'year'] as const;
export type HistoryInterval = (typeof HISTORY_INTERVALS)[number];

/** The longest range of one query, in days. */
export const MAX_DAYS_BY_INTERVAL: Record<HistoryInterval, number> = {
  quarterHour: 100,
  hour: 400,
  day: 4000,
  week: 4000,
  month: 15_000,
  year: 15_000,
};

export const readingsQuerySchema = dateRangeSchema.safeExtend({
  sourceId: idSchema,
  metric: z.enum(METRICS),
  interval: z.enum(HISTORY_INTERVALS).default('day'),
});
export type ReadingsQuery = z.infer<typeof readingsQuerySchema>;

const periodValueSchema = z.object({
  periodStart: timestampSchema,
  value: z.number().nullable(),
  /** The measured share of the period so far; null for a period that has not started. */
  coveragePct: z.number().nullable(),
});
export type PeriodValue = z.infer<typeof periodValueSchema>;

/** `value` is the energy for `kWh` and `kWhExport`, and the time-weighted mean for other metrics. */
export const historyPointSchema = periodValueSchema.extend({
  // For kWh and kWhExport.
  measuredKwh: z.number().nullish(),
  estimatedKwh: z.number().nullish(),
  closedKwh: z.number().nullish(),
  peakKw: z.number().nullish(),
  // For kWh.
  exportKwh: z.number().nullish(),
  // For state.
  onHours: z.number().nullish(),
  closedOnHours: z.number().nullish(),
  utilizationPct: z.number().nullish(),
  // For other metrics: the lowest and the highest quarter-hour mean.
  min: z.number().nullish(),
  max: z.number().nullish(),
});
export type HistoryPoint = z.infer<typeof historyPointSchema>;

export const timeRangeSchema = z.object({ start: timestampSchema, end: timestampSchema });

/** The last 24 hours, up to the end of the running quarter-hour. */
export const recentPowerSchema = timeRangeSchema.extend({
  /** 96 quarter-hours; `value` is the mean kW of the counted meters together. */
  points: z.array(periodValueSchema),
  closedIntervals: z.array(timeRangeSchema),
});
export type RecentPower = z.infer<typeof recentPowerSchema>;
