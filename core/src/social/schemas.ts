import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  versionSchema,
} from '../api/fields';
import { describeProblem } from '../api/problems';
import { isSocialField, SOCIAL_CATEGORIES, SOCIAL_FIELDS } from './catalogue';
import { findSocialInconsistencies } from './consistency';
import { isSocialIndicator } from './indicators';

const MAX_VALUE = 1_000_000_000_000;
export const MIN_SOCIAL_YEAR = 2000;
const MAX_SOCIAL_RECORDS_PER_YEAR = 100;

const amountSchema = z.number().min(0).max(MAX_VALUE);

const VALUE_SCHEMA_BY_UNIT = {
  count: amountSchema.int(),
  hours: amountSchema,
  tonnes: amountSchema,
  cubicMetres: amountSchema,
  // The pay gap is negative where women earn more.
  percent: z.number().min(-100).max(100),
  date: localDateSchema,
};

export const socialYearSchema = z.int().min(MIN_SOCIAL_YEAR).max(2100);

const socialEntryFieldsSchema = z.object({
  category: z.enum(SOCIAL_CATEGORIES),
  /** A key of `SOCIAL_FIELDS`, or the name of a custom indicator. */
  indicator: nameSchema,
  value: z.union([z.number().min(-MAX_VALUE).max(MAX_VALUE), createTextSchema(500).min(1)]),
});

const socialEntrySchema = socialEntryFieldsSchema.superRefine((entry, context) => {
  if (isSocialField(entry.indicator)) {
    const { category, unit } = SOCIAL_FIELDS[entry.indicator];
    const schema = z.object({ category: z.literal(category), value: VALUE_SCHEMA_BY_UNIT[unit] });
    for (const issue of schema.safeParse(entry).error?.issues ?? []) context.addIssue({ ...issue });
  } else if (isSocialIndicator(entry.indicator)) {
    const message = `${entry.indicator} is derived from counts and cannot be entered`;
    context.addIssue(describeProblem('reservedIndicator', message, ['indicator']));
  }
});
export type SocialEntry = z.infer<typeof socialEntrySchema>;

/** A location's entries for one year. An indicator that is left out is blank, not 0. */
export const socialYearInputSchema = z
  .object({
    year: socialYearSchema,
    /** Limits the save to one category, so that people can edit different ones at the same time. */
    category: z.enum(SOCIAL_CATEGORIES).optional(),
    records: z
      .array(socialEntrySchema)
      .max(MAX_SOCIAL_RECORDS_PER_YEAR, { abort: true })
      .superRefine((entries, context) => {
        for (const problem of findSocialInconsistencies(entries)) context.addIssue(problem);
      }),
  })
  .refine(
    ({ category, records }) => !category || records.every((record) => record.category === category),
    describeProblem('categoryMismatch', 'every record must be in category', ['category']),
  );
export type SocialYearInput = z.infer<typeof socialYearInputSchema>;

export const socialRecordSchema = socialEntryFieldsSchema.extend({
  locationId: idSchema,
  year: socialYearSchema,
  /** Shared by the records of one year and category. */
  version: versionSchema,
});
export type SocialRecord = z.infer<typeof socialRecordSchema>;
