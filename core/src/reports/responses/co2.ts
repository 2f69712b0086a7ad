import { z } from 'zod';

import { localDateSchema } from '../../api/fields';
import { EMISSION_SCOPES, ENERGY_SOURCE_KINDS } from '../../energyMix/sources';
import {
  energyOriginShape,
  figureSchema,
  gapListShape,
  locationRefSchema,
  monthSchema,
} from './common';

const sourceKindSchema = z.enum(ENERGY_SOURCE_KINDS);
const scopeSchema = z.enum(EMISSION_SCOPES);

/**
 * One for each location, month and source. Where the mix changes within the month, `sharePct` and
 * `kgCO2PerKWh` are means weighted by energy.
 * A location without a mix has one row a month, with its energy and no source.
 */
const co2RowSchema = locationRefSchema.extend({
  month: monthSchema,
  from: localDateSchema,
  to: localDateSchema,
  source: sourceKindSchema.nullable(),
  scope: scopeSchema.nullable(),
  sharePct: figureSchema,
  kwh: figureSchema,
  ...energyOriginShape,
  kgCO2PerKWh: figureSchema,
  co2Kg: figureSchema,
  coveragePct: z.number(),
  /** Where the factor comes from. */
  note: z.string().nullable(),
});
export type Co2Row = z.infer<typeof co2RowSchema>;

const co2SumSchema = z.object({
  kwh: figureSchema,
  ...energyOriginShape,
  co2Kg: figureSchema,
  scope1Kg: figureSchema,
  scope2Kg: figureSchema,
  /** Solar and "other". */
  unscopedKg: figureSchema,
  /** The mean factor of the energy that has a mix. */
  kgCO2PerKWh: figureSchema,
  coveragePct: z.number(),
});
export type Co2Sum = z.infer<typeof co2SumSchema>;

export const co2ReportSchema = z.object({
  rows: z.array(co2RowSchema),
  total: co2SumSchema.extend({
    /** The locations that `co2Kg` lacks. */
    missingLocations: z.array(locationRefSchema.extend({ reason: z.enum(['noMix', 'noEnergy']) })),
  }),
  locations: z.array(locationRefSchema.extend(co2SumSchema.shape)),
  months: z.array(co2SumSchema.extend({ month: monthSchema })),
  sources: z.array(
    z.object({
      source: sourceKindSchema,
      scope: scopeSchema,
      kwh: figureSchema,
      co2Kg: figureSchema,
    }),
  ),
  ...gapListShape,
});
export type Co2Report = z.infer<typeof co2ReportSchema>;
