export const ENERGY_SOURCE_KINDS = ['grid', 'solar', 'gas', 'diesel', 'other'] as const;
export type EnergySourceKind = (typeof ENERGY_SOURCE_KINDS)[number];

export const EMISSION_SCOPES = ['scope1', 'scope2', 'none', 'unassigned'] as const;
export type EmissionScope = (typeof EMISSION_SCOPES)[number];

/** GHG Protocol scopes. Scope 2 is location-based. */
export const SCOPE_BY_SOURCE_KIND: Record<EnergySourceKind, EmissionScope> = {
  grid: 'scope2',
  solar: 'none',
  gas: 'scope1',
  diesel: 'scope1',
  other: 'unassigned',
};

interface SuggestedFactor {
  kgCO2PerKWh: number;
  isEstimate: boolean;
}

/**
 * Gas and diesel are generators, with factors per kWh generated rather than per kWh of fuel.
 * The grid has no suggestion, since its factor depends on the country and the year.
 */
export const SUGGESTED_FACTORS: Partial<Record<EnergySourceKind, SuggestedFactor>> = {
  solar: { kgCO2PerKWh: 0, isEstimate: false },
  gas: { kgCO2PerKWh: 0.58, isEstimate: true },
  diesel: { kgCO2PerKWh: 0.8, isEstimate: true },
};
