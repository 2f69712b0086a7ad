import { z } from 'zod';

import { localeSchema } from '../accounts/schemas';
import {
  dateRangeSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  pageQuerySchema,
} from '../api/fields';
import { describeProblem } from '../api/problems';
import { STANDARDS } from '../health/standards';
import { AIR_METRICS } from '../readings/metrics';
import { countMonths, PERIOD_PRESETS, type DateRange } from './periods';

export const REPORT_KINDS = ['scorecard', 'co2', 'health', 'social', 'custom'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_INTERVALS = ['hour', 'day', 'month'] as const;
export type ReportInterval = (typeof REPORT_INTERVALS)[number];

/** `co2Kg` is the footprint of `kWh`; `co2` is the indoor concentration. */
export const REPORT_METRICS = ['kWh', 'kWhExport', 'kW', 'co2Kg', ...AIR_METRICS] as const;
export type ReportMetric = (typeof REPORT_METRICS)[number];

export const REPORT_METRIC_UNITS: Record<ReportMetric, string> = {
  kWh: 'kWh',
  kWhExport: 'kWh',
  kW: 'kW',
  co2Kg: 'kg',
  co2: 'ppm',
  temp: '°C',
  rh: '%',
  pm25: 'µg/m³',
  tvoc: 'µg/m³',
};

/** A larger report is refused with 413 `reportTooLarge`. Exports have no row limit. */
export const MAX_REPORT_ROWS = 20_000;

/** Bounds the time for which one report occupies the server's event loop. */
const MAX_REPORT_YEARS = 20;
const MAX_REPORT_MONTHS = MAX_REPORT_YEARS * 12;

const MAX_LIST_LENGTH = 1000;

export const reportRangeSchema = dateRangeSchema.refine(
  (range) => countMonths(range) <= MAX_REPORT_MONTHS,
  {
    ...describeProblem(
      'reportRangeTooLong',
      `from and to must lie within ${MAX_REPORT_MONTHS} calendar months (${MAX_REPORT_YEARS} years)`,
      ['to'],
      { maxYears: MAX_REPORT_YEARS },
    ),
    when: ({ issues }) => issues.length === 0,
  },
);

function createListSchema<Item extends z.ZodType<string, string>>(itemSchema: Item) {
  return z.array(itemSchema).min(1).max(MAX_LIST_LENGTH);
}

function createCommaSeparatedSchema<Item extends z.ZodType<string, string>>(itemSchema: Item) {
  return z
    .string()
    .transform((text): unknown => [...new Set(text.split(',').map((item) => item.trim()))])
    .pipe(createListSchema(itemSchema));
}

const reportOptionsSchema = z.object({
  /** Defaults to all of the organization's locations. */
  locationIds: createCommaSeparatedSchema(idSchema).optional(),
  metrics: createCommaSeparatedSchema(z.enum(REPORT_METRICS)).default(['kWh']),
  interval: z.enum(REPORT_INTERVALS).default('day'),
  standard: z.enum(STANDARDS).default('default'),
});

export const reportQuerySchema = reportRangeSchema.safeExtend(reportOptionsSchema.shape);
export type ReportQuery = z.output<typeof reportQuerySchema>;
export type ReportQueryInput = z.input<typeof reportQuerySchema>;

/** The scorecard defaults to this month. For every other kind, the server requires both dates. */
export const optionalRangeQuerySchema = reportOptionsSchema.extend({
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
});
export type OptionalRangeQuery = z.output<typeof optionalRangeQuerySchema>;

export const sampleQuerySchema = optionalRangeQuerySchema.extend({
  ...pageQuerySchema.shape,
  /** Only the readings of this meter or sensor. */
  sourceId: idSchema.optional(),
  /** Only the readings that were skipped or start a reset. */
  flaggedOnly: z.stringbool().default(false),
});
export type SampleQuery = z.output<typeof sampleQuerySchema> & DateRange;

export const exportQuerySchema = optionalRangeQuerySchema.extend({
  /** Defaults to the user's saved locale, then to `Accept-Language`, then to en-US. */
  locale: localeSchema.optional(),
});

export const savedReportInputSchema = reportRangeSchema.safeExtend({
  name: nameSchema,
  kind: z.enum(REPORT_KINDS),
  /** `null` selects all locations, including those added later. */
  locationIds: createListSchema(idSchema).nullable().default(null),
  metrics: createListSchema(z.enum(REPORT_METRICS)).default(['kWh']),
  /** When set, the report reopens on this period instead of `from` and `to`. */
  preset: z.enum(PERIOD_PRESETS).nullable().default(null),
  interval: z.enum(REPORT_INTERVALS).default('day'),
  standard: z.enum(STANDARDS).default('default'),
});
export type SavedReportInput = z.output<typeof savedReportInputSchema>;

export const savedReportSchema = z.object({
  ...savedReportInputSchema.shape,
  id: idSchema,
  orgId: idSchema,
  /** Deleted locations are left out, so the list may be empty. */
  locationIds: z.array(idSchema).nullable(),
});
export type SavedReport = z.output<typeof savedReportSchema>;
