import { z } from 'zod';

import { createTextSchema, idSchema, localDateSchema, versionSchema } from '../api/fields';
import { describeProblem } from '../api/problems';
import { isCompleteShareTotal, sumShares } from './mixes';
import { ENERGY_SOURCE_KINDS } from './sources';

export const MAX_SOURCES_PER_MIX = 10;
const MAX_KG_CO2_PER_KWH = 2;

const energySourceSchema = z.object({
  kind: z.enum(ENERGY_SOURCE_KINDS),
  sharePct: z.number().min(0).max(100.1),
  kgCO2PerKWh: z
    .number()
    .min(0)
    .refine(
      (factor) => factor <= MAX_KG_CO2_PER_KWH,
      describeProblem(
        'factorInGrams',
        `must be at most ${MAX_KG_CO2_PER_KWH} kg per kWh; divide a value in grams by 1000`,
      ),
    ),
  /** Where the factor comes from. */
  note: createTextSchema(200).nullish(),
});
export type EnergySource = z.infer<typeof energySourceSchema>;

export const energySourcesSchema = z
  .array(energySourceSchema)
  .max(MAX_SOURCES_PER_MIX)
  .superRefine((sources, context) => {
    const totalPct = sumShares(sources);
    if (isCompleteShareTotal(totalPct)) return;
    const message = `sharePct must total 100 ± 0.1, but totals ${totalPct}`;
    context.addIssue(describeProblem('shareTotal', message, [], { totalPct }));
  });

export const energyMixInputSchema = z.object({
  validFrom: localDateSchema,
  sources: energySourcesSchema,
});
export type EnergyMixInput = z.infer<typeof energyMixInputSchema>;

export const energyMixSchema = energyMixInputSchema.extend({
  locationId: idSchema,
  version: versionSchema,
});
export type EnergyMix = z.infer<typeof energyMixSchema>;
