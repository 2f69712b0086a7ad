import { z } from 'zod';

import { timestampSchema } from '../../api/fields';
import { timeRangeSchema } from '../../history/schemas';
import { REPORT_METRICS } from '../schemas';
import { energyOriginShape, figureSchema, gapListShape, locationRefSchema } from './common';

const customFiguresSchema = z.object({
  metric: z.enum(REPORT_METRICS),
  value: figureSchema,
  coveragePct: z.number(),
  /** Set for the metric `kWh` only. */
  ...energyOriginShape,
});
export type CustomFigures = z.infer<typeof customFiguresSchema>;

const customRowSchema = locationRefSchema.extend({
  periodStart: timestampSchema,
  ...customFiguresSchema.shape,
});
export type CustomRow = z.infer<typeof customRowSchema>;

export const customReportSchema = z.object({
  rows: z.array(customRowSchema),
  /**
   * All locations together, by period and metric. Periods are matched by their local wall clock,
   * and `periodStart` has the first location's offset.
   */
  total: z.array(customFiguresSchema.extend({ periodStart: timestampSchema })),
  /** All locations and the whole range, by metric. */
  summary: z.array(customFiguresSchema.extend({ missingLocations: z.array(locationRefSchema) })),
  /** The closed hours of an hourly report on one location; otherwise empty. */
  closedIntervals: z.array(timeRangeSchema),
  ...gapListShape,
});
export type CustomReport = z.infer<typeof customReportSchema>;
