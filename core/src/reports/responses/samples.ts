import { z } from 'zod';

import { localDateSchema, timestampSchema } from '../../api/fields';
import { METRICS } from '../../readings/metrics';
import { SOCIAL_CATEGORIES } from '../../social/catalogue';
import { locationRefSchema, sourceRefSchema } from './common';

const readingSampleSchema = sourceRefSchema.extend({
  kind: z.literal('reading'),
  metric: z.enum(METRICS),
  ts: timestampSchema,
  value: z.number(),
  /** A `spike` or `dip` is skipped. At a `reset`, counting goes on from this value. */
  flag: z.enum(['spike', 'dip', 'reset']).nullable(),
  skipped: z.boolean(),
});
export type ReadingSample = z.infer<typeof readingSampleSchema>;

const billSampleSchema = locationRefSchema.extend({
  kind: z.literal('bill'),
  from: localDateSchema,
  to: localDateSchema,
  kwh: z.number(),
  reference: z.string().nullable(),
});
export type BillSample = z.infer<typeof billSampleSchema>;

const entrySampleSchema = locationRefSchema.extend({
  kind: z.literal('entry'),
  year: z.int(),
  category: z.enum(SOCIAL_CATEGORIES),
  /** A key of `SOCIAL_FIELDS`, or the name of a custom indicator. */
  indicator: z.string(),
  value: z.union([z.number(), z.string()]),
});
export type EntrySample = z.infer<typeof entrySampleSchema>;

/** Bills and entries come first; then readings by location, source, metric and time. */
export const sampleSchema = z.discriminatedUnion('kind', [
  readingSampleSchema,
  billSampleSchema,
  entrySampleSchema,
]);
export type Sample = z.infer<typeof sampleSchema>;
