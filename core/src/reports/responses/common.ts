import { z } from 'zod';

import { idSchema, timestampSchema } from '../../api/fields';
import { METRICS } from '../../readings/metrics';

/** `null` means that there is no data. */
export const figureSchema = z.number().nullable();

/** `YYYY-MM`. */
export const monthSchema = z.string().regex(/^\d{4}-\d{2}$/);

export const locationRefSchema = z.object({ locationId: idSchema, locationName: z.string() });
export type LocationRef = z.infer<typeof locationRefSchema>;

export const sourceRefSchema = locationRefSchema.extend({
  sourceId: idSchema,
  sourceName: z.string(),
});
export type SourceRef = z.infer<typeof sourceRefSchema>;

/** The three parts add up to the energy used. */
export const energyOriginShape = {
  measuredKwh: figureSchema,
  estimatedKwh: figureSchema,
  billedKwh: figureSchema,
};

/** The step between two readings that is a gap or a register reset. */
const gapSchema = sourceRefSchema.extend({
  metric: z.enum(METRICS),
  kind: z.enum(['gap', 'reset']),
  start: timestampSchema,
  end: timestampSchema,
});
export type Gap = z.infer<typeof gapSchema>;

export const MAX_LISTED_GAPS = 200;

export const gapListShape = {
  /** Resets first, then the longest gaps, up to MAX_LISTED_GAPS. The partner pack lists all. */
  gaps: z.array(gapSchema),
  gapCount: z.int(),
};
export type GapList = z.infer<z.ZodObject<typeof gapListShape>>;
