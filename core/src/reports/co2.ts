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
  calculatePct,
  divideNullable,
  roundFigure,
  sumBy,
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

/** One source's share of the energy on the days of one month on which one mix was valid. */
interface Emission extends Pick<EnergyTotals, 'kwh' | 'estimatedKwh' | 'billedKwh'> {
  source: EnergySource;
  co2Kg: number | null;
}

interface LocationMonth extends DateRange {
  location: Location;
  energy: EnergyTotals;
  hasSeveralMixes: boolean;
  /** Empty without a mix. */
  emissions: Emission[];
}

function calculateEmission(energy: EnergyTotals, source: EnergySource): Emission {
  const share = source.sharePct / 100;
  const kwh = energy.kwh === null ? null : energy.kwh * share;
  return {
    source,
    kwh,
    estimatedKwh: energy.estimatedKwh * share,
    billedKwh: energy.billedKwh * share,
    co2Kg: kwh === null ? null : kwh * source.kgCO2PerKWh,
  };
}

function listLocationMonths({ location, periods, mixes }: LocationEnergyAndMixes): LocationMonth[] {
  return [...groupBy(periods, ({ from }) => getMonth(from)).values()].map((monthPeriods) => {
    const periodsByMix = groupBy(monthPeriods, ({ from }) => findMixOnDate(mixes, from));
    return {
      location,
      from: monthPeriods[0].from,
      to: monthPeriods.at(-1)!.to,
      energy: sumEnergy(monthPeriods),
      hasSeveralMixes: periodsByMix.size > 1,
      emissions: [...periodsByMix].flatMap(([mix, mixPeriods]) =>
        (mix?.sources ?? []).map((source) => calculateEmission(sumEnergy(mixPeriods), source)),
      ),
    };
  });
}

/** The columns of one kind of source. An entered share or factor that holds all month is kept as entered. */
function buildSourceColumns(month: LocationMonth, emissions: [Emission, ...Emission[]]) {
  const [{ source }] = emissions;
  const kwh = sumNullable(emissions, (emission) => emission.kwh);
  const co2Kg = sumNullable(emissions, (emission) => emission.co2Kg);
  const hasOneShare = emissions.length === 1 && !month.hasSeveralMixes;
  const hasOneFactor = emissions.every((other) => other.source.kgCO2PerKWh === source.kgCO2PerKWh);
  const notes = new Set(emissions.flatMap((emission) => emission.source.note || []));
  return {
    source: source.kind,
    scope: SCOPE_BY_SOURCE_KIND[source.kind],
    sharePct: hasOneShare ? source.sharePct : calculatePct(kwh, month.energy.kwh),
    kwh: roundFigure(kwh),
    ...getEnergyOrigins({
      kwh,
      estimatedKwh: sumBy(emissions, (emission) => emission.estimatedKwh),
      billedKwh: sumBy(emissions, (emission) => emission.billedKwh),
    }),
    kgCO2PerKWh: hasOneFactor ? source.kgCO2PerKWh : roundFigure(divideNullable(co2Kg, kwh)),
    co2Kg: roundFigure(co2Kg),
    note: [...notes].join(' | ') || null,
  };
}

const NO_SOURCE_COLUMNS = {
  source: null,
  scope: null,
  sharePct: null,
  kgCO2PerKWh: null,
  co2Kg: null,
  note: null,
};

function buildRows(month: LocationMonth): Co2Row[] {
  const { location, from, to, energy, emissions } = month;
  const sourceColumns =
    emissions.length === 0
      ? [{ ...NO_SOURCE_COLUMNS, kwh: roundFigure(energy.kwh), ...getEnergyOrigins(energy) }]
      : Array.from(groupBy(emissions, ({ source }) => source.kind).values(), (group) =>
          buildSourceColumns(month, group),
        );
  return sourceColumns.map((columns) => ({
    locationId: location.id,
    locationName: location.name,
    month: getMonth(from),
    from,
    to,
    coveragePct: calculateCoveragePct(energy.coveredSeconds, energy.elapsedSeconds),
    ...columns,
  }));
}

/** 0 when there is a footprint but none of it is in `scopes`. */
function sumScopes(emissions: Emission[], scopes: EmissionScope[]): number | null {
  return sumFigures(emissions, ({ source, co2Kg }) =>
    co2Kg === null || scopes.includes(SCOPE_BY_SOURCE_KIND[source.kind]) ? co2Kg : 0,
  );
}

function sumMonths(months: LocationMonth[]): Co2Sum {
  const energy = sumEnergy(months.map((month) => month.energy));
  const emissions = months.flatMap((month) => month.emissions);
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

function sumSources(months: LocationMonth[]): Co2Report['sources'] {
  const emissionsByKind = groupBy(
    months.flatMap((month) => month.emissions),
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
    const months = listLocationMonths(input);
    const hasMix = input.mixes.length > 0;
    return { ref: getLocationRef(input.location), months, hasMix, sum: sumMonths(months) };
  });
  const allMonths = entries.flatMap((entry) => entry.months);
  return {
    rows: allMonths.flatMap(buildRows),
    total: {
      ...sumMonths(allMonths),
      missingLocations: entries
        .filter(({ sum }) => sum.co2Kg === null)
        .map(({ ref, hasMix }) => ({ ...ref, reason: hasMix ? 'noEnergy' : 'noMix' })),
    },
    locations: entries.map(({ ref, sum }) => ({ ...ref, ...sum })),
    months: [...groupBy(allMonths, ({ from }) => getMonth(from))].map(([month, group]) => ({
      month,
      ...sumMonths(group),
    })),
    sources: sumSources(allMonths),
  };
}
