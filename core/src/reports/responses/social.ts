import { z } from 'zod';

import { SOCIAL_CATEGORIES, SOCIAL_UNITS } from '../../social/catalogue';
import { figureSchema, locationRefSchema } from './common';

const socialValueSchema = z.union([z.number(), z.string()]).nullable();

const socialFiguresSchema = z.object({
  year: z.int(),
  category: z.enum(SOCIAL_CATEGORIES),
  /** A key of `SOCIAL_INDICATORS`, or the name of a custom indicator. */
  indicator: z.string(),
  value: socialValueSchema,
  lastYearValue: socialValueSchema,
  unit: z.enum(SOCIAL_UNITS).nullable(),
  /** The counts behind a ratio. */
  numerator: figureSchema,
  denominator: figureSchema,
  /** How locations combine. A `byLocation` indicator has no total. */
  method: z.enum(['sum', 'ratio', 'byLocation']),
  isCustom: z.boolean(),
  reference: z.string().nullable(),
});

const socialRowSchema = locationRefSchema.extend(socialFiguresSchema.shape);
export type SocialRow = z.infer<typeof socialRowSchema>;

/** `reportingCount` of `locationCount` locations gave every entry that the figure needs. */
const socialTotalSchema = socialFiguresSchema.extend({
  reportingCount: z.int(),
  locationCount: z.int(),
});
export type SocialTotal = z.infer<typeof socialTotalSchema>;

export const socialReportSchema = z.object({
  rows: z.array(socialRowSchema),
  total: z.array(socialTotalSchema),
});
export type SocialReport = z.infer<typeof socialReportSchema>;
