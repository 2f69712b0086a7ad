import { findMixOnDate } from '../energyMix/mixes';
import type { EnergyMix, EnergySource } from '../energyMix/schemas';
import {
  ENERGY_SOURCE_KINDS,
  SCOPE_BY_SOURCE_KIND,
  type EmissionScope,
} from '../energyMix/sources';
import type { Location } from '../locations/schemas';
import {
  calculateCoveragePct,
  divideNullable,
  roundFigure,
  sumFigures,
  sumNullable,
} from './arithmetic';
import { getEnergyOrigins, sumEnergy, type EnergyTotals, type LocationEnergy } from './energy';
import { groupBy } from './groupBy';
import { getLocationRef } from './locations';
import { getMonth, type DateRange } from './periods';
import type { Co2Report, Co2Row, Co2Sum } from './responses/co2';
import type { GapList } from './responses/common';

export interface LocationEnergyAndMixes extends LocationEnergy {
  /** Ascending by `validFrom`. No period spans a change of mix. */
  mixes: EnergyMix[];
}

interface Emission {
  source: EnergySource;
  kwh: number | null;
  co2Kg: number | null;
}

/** The days of one location and month on which one mix was valid. */
interface MixPeriod extends DateRange {
  location: Location;
  energy: EnergyTotals;
  /** Empty without a mix. */
  emissions: Emission[];
}

function calculateEmission(totalKwh: number | null, source: EnergySource): Emission {
  if (totalKwh === null) return { source, kwh: null, co2Kg: null };
  const kwh = (totalKwh * source.sharePct) / 100;
  return { source, kwh, co2Kg: kwh * source.kgCO2PerKWh };
}

function listMixPeriods({ location, periods, mixes }: LocationEnergyAndMixes): MixPeriod[] {
  const groups = groupBy(
    periods,
    ({ from }) => `${getMonth(from)} ${findMixOnDate(mixes, from)?.validFrom}`,
  );
  return [...groups.values()].map((group) => {
    const [{ from }] = group;
    const { to } = group.at(-1) ?? group[0];
    const energy = sumEnergy(group);
    const sources = findMixOnDate(mixes, from)?.sources ?? [];
    const emissions = sources.map((source) => calculateEmission(energy.kwh, source));
    return { location, from, to, energy, emissions };
  });
}

function buildRow({ location, from, to, energy }: MixPeriod, emission?: Emission): Co2Row {
  const source = emission?.source;
  return {
    locationId: location.id,
    locationName: location.name,
    month: getMonth(from),
    from,
    to,
    source: source?.kind ?? null,
    scope: source ? SCOPE_BY_SOURCE_KIND[source.kind] : null,
    sharePct: source?.sharePct ?? null,
    kwh: roundFigure((emission ?? energy).kwh),
    kgCO2PerKWh: source?.kgCO2PerKWh ?? null,
    co2Kg: roundFigure(emission?.co2Kg ?? null),
    coveragePct: calculateCoveragePct(energy.coveredSeconds, energy.elapsedSeconds),
    note: source?.note ?? null,
    ...getEnergyOrigins(energy, (source?.sharePct ?? 100) / 100),
  };
}

function buildRows(period: MixPeriod): Co2Row[] {
  if (period.emissions.length === 0) return [buildRow(period)];
  return period.emissions.map((emission) => buildRow(period, emission));
}

/** 0 when there is a footprint but none of it is in `scopes`. */
function sumScopes(emissions: Emission[], scopes: EmissionScope[]): number | null {
  return sumFigures(emissions, ({ source, co2Kg }) =>
    co2Kg === null || scopes.includes(SCOPE_BY_SOURCE_KIND[source.kind]) ? co2Kg : 0,
  );
}

function sumMixPeriods(periods: MixPeriod[]): Co2Sum {
  const energy = sumEnergy(periods.map((period) => period.energy));
  const emissions = periods.flatMap((period) => period.emissions);
  const co2Kg = sumNullable(emissions, (emission) => emission.co2Kg);
  return {
    kwh: roundFigure(energy.kwh),
    co2Kg: roundFigure(co2Kg),
    scope1Kg: sumScopes(emissions, ['scope1']),
    scope2Kg: sumScopes(emissions, ['scope2']),
    unscopedKg: sumScopes(emissions, ['none', 'unassigned']),
    kgCO2PerKWh: roundFigure(
      divideNullable(
        co2Kg,
        sumNullable(emissions, (emission) => emission.kwh),
      ),
    ),
    coveragePct: calculateCoveragePct(energy.coveredSeconds, energy.elapsedSeconds),
    ...getEnergyOrigins(energy),
  };
}

function sumSources(periods: MixPeriod[]): Co2Report['sources'] {
  const emissionsByKind = groupBy(
    periods.flatMap((period) => period.emissions),
    ({ source }) => source.kind,
  );
  return ENERGY_SOURCE_KINDS.flatMap((kind) => {
    const emissions = emissionsByKind.get(kind);
    if (!emissions) return [];
    return {
      source: kind,
      scope: SCOPE_BY_SOURCE_KIND[kind],
      kwh: sumFigures(emissions, (emission) => emission.kwh),
      co2Kg: sumFigures(emissions, (emission) => emission.co2Kg),
    };
  });
}

export function buildCo2Report(
  locations: LocationEnergyAndMixes[],
): Omit<Co2Report, keyof GapList> {
  const entries = locations.map((input) => {
    const periods = listMixPeriods(input);
    const hasMix = input.mixes.length > 0;
    return { ref: getLocationRef(input.location), periods, hasMix, sum: sumMixPeriods(periods) };
  });
  const allPeriods = entries.flatMap((entry) => entry.periods);
  return {
    rows: allPeriods.flatMap(buildRows),
    total: {
      ...sumMixPeriods(allPeriods),
      missingLocations: entries
        .filter(({ sum }) => sum.co2Kg === null)
        .map(({ ref, hasMix }) => ({ ...ref, reason: hasMix ? 'noEnergy' : 'noMix' })),
    },
    locations: entries.map(({ ref, sum }) => ({ ...ref, ...sum })),
    months: [...groupBy(allPeriods, (period) => getMonth(period.from))].map(([month, periods]) => ({
      month,
      ...sumMixPeriods(periods),
    })),
    sources: sumSources(allPeriods),
  };
}
