import { z } from 'zod';

import { describeProblem } from '@watthall/core/api/problems';
import { sumShares } from '@watthall/core/energyMix/mixes';
import { energyMixInputSchema, type EnergyMix } from '@watthall/core/energyMix/schemas';
import {
  ENERGY_SOURCE_KINDS,
  SUGGESTED_FACTORS,
  type EnergySourceKind,
} from '@watthall/core/energyMix/sources';

export const SAVE_MODES = ['correct', 'startNew'] as const;

export interface SourceValues {
  kind: EnergySourceKind;
  sharePct: number | null;
  kgCO2PerKWh: number | null;
  note: string;
}

interface MixValues {
  /** Null until the user has chosen, since a correction changes past reports. */
  mode: (typeof SAVE_MODES)[number] | null;
  validFrom: string;
  sources: SourceValues[];
}

export function createSourceValues(kind: EnergySourceKind, sharePct: number | null): SourceValues {
  return { kind, sharePct, kgCO2PerKWh: SUGGESTED_FACTORS[kind]?.kgCO2PerKWh ?? null, note: '' };
}

export function usesEstimatedFactor({
  kind,
  kgCO2PerKWh,
}: Pick<SourceValues, 'kind' | 'kgCO2PerKWh'>): boolean {
  const suggestion = SUGGESTED_FACTORS[kind];
  return (
    suggestion !== undefined && suggestion.isEstimate && suggestion.kgCO2PerKWh === kgCO2PerKWh
  );
}

/** A blank or invalid share counts as 0. */
export function sumEnteredShares(sources: SourceValues[]): number {
  return sumShares(sources.map((source) => ({ sharePct: source.sharePct || 0 })));
}

/** The first kind that is not in use, with the share that is still missing. */
export function createNextSource(sources: SourceValues[]): SourceValues {
  const unusedKind = ENERGY_SOURCE_KINDS.find((kind) =>
    sources.every((source) => source.kind !== kind),
  );
  const missingPct = Number((100 - sumEnteredShares(sources)).toFixed(6));
  return createSourceValues(unusedKind ?? 'other', missingPct > 0 ? missingPct : null);
}

/** The values of `mix`, or those of a location's first mix. */
export function getMixValues(mix: EnergyMix | undefined, today: string): MixValues {
  if (!mix) {
    return {
      mode: 'startNew',
      validFrom: `${today.slice(0, 4)}-01-01`,
      sources: [createSourceValues('grid', 100)],
    };
  }
  const sources = mix.sources.map((source) => ({ ...source, note: source.note ?? '' }));
  return { mode: null, validFrom: today, sources };
}

/** Refuses a new mix that has the `validFrom` of one of `storedMixes`. */
export function createMixFormSchema(storedMixes: EnergyMix[]) {
  return energyMixInputSchema
    .extend({ mode: z.enum(SAVE_MODES) })
    .refine(
      ({ mode, validFrom }) =>
        mode === 'correct' || storedMixes.every((mix) => mix.validFrom !== validFrom),
      describeProblem('mixDateInUse', 'another mix has this validFrom', ['validFrom']),
    );
}
