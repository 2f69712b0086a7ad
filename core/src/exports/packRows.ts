import { SCOPE_BY_SOURCE_KIND } from '../energyMix/sources';
import { listLimits } from '../health/limits';
import { STANDARD_DEFINITIONS, type LimitNote, type Standard } from '../health/standards';
import type { Location } from '../locations/schemas';
import { divideNullable, roundFigure } from '../reports/arithmetic';
import type { LocationEnergyAndMixes } from '../reports/co2';
import { getEnergyFigures, sumEnergyWithin, type LocationEnergy } from '../reports/energy';
import { getLocationRef } from '../reports/locations';
import { getMonth, splitByMonth, type DateRange } from '../reports/periods';
import type { Co2Report } from '../reports/responses/co2';
import type { LocationRef } from '../reports/responses/common';
import type { HealthReport, HealthShares } from '../reports/responses/health';
import { WEEKDAYS } from '../time/calendar';
import type { TableRow } from './tables';

const LIMIT_NOTE_TEXTS: Record<LimitNote, string> = {
  ashrae55Comfort: 'ASHRAE 55 comfort range',
  outdoorAqi: '2024 outdoor air quality index',
  ventilationControlValue: 'Office ventilation control value, not a health limit',
  confirmedFor2002Edition: 'Confirmed for the 2002 edition only',
  categoriesIIAndIII: 'Good is category II and moderate is category III',
  who2005: 'WHO 2005 values',
};

export function listHoursRows(location: Location): TableRow<'hours'>[] {
  const closedRow = {
    ...getLocationRef(location),
    weekday: null,
    open: null,
    close: null,
    closed: true,
    from: null,
    to: null,
  };
  return [
    ...WEEKDAYS.map((weekday) => ({
      ...closedRow,
      kind: 'weekday',
      weekday,
      ...location.hours.find((day) => day.weekday === weekday && !day.closed),
    })),
    ...location.closedDays.map(({ from, to }) => ({ ...closedRow, kind: 'closedDays', from, to })),
  ];
}

export function listFactorRows({ location, mixes }: LocationEnergyAndMixes): TableRow<'factors'>[] {
  return mixes.flatMap(({ validFrom, sources }) =>
    sources.map(({ kind, sharePct, kgCO2PerKWh, note = null }) => ({
      ...getLocationRef(location),
      validFrom,
      source: kind,
      scope: SCOPE_BY_SOURCE_KIND[kind],
      sharePct,
      kgCO2PerKWh,
      note,
    })),
  );
}

export function listEnergyRows(
  { location, periods }: LocationEnergy,
  range: DateRange,
): TableRow<'energy'>[] {
  return splitByMonth(range).map((month) => {
    const totals = sumEnergyWithin(periods, month);
    return {
      ...getLocationRef(location),
      month: getMonth(month.from),
      ...month,
      ...getEnergyFigures(totals),
      kwhPerM2: roundFigure(divideNullable(totals.kwh, location.floorAreaM2)),
    };
  });
}

export function listHealthRows(
  report: HealthReport,
  { from, to }: DateRange,
): TableRow<'health'>[] {
  const { standard, isProvisional } = report;
  return report.rows.map((row) => ({ ...row, from, to, standard, isProvisional }));
}

export function listLimitRows(location: Location, standard: Standard): TableRow<'limits'>[] {
  return listLimits(standard, location.outdoorCo2Ppm).map(
    ({ metric, window, good, moderate, note }) => ({
      ...getLocationRef(location),
      standard,
      isProvisional: STANDARD_DEFINITIONS[standard].isProvisional,
      metric,
      window,
      goodMin: good.min,
      goodMax: good.max,
      goodOrigin: good.origin,
      moderateMin: moderate.min,
      moderateMax: moderate.max,
      moderateOrigin: moderate.origin,
      note: note && LIMIT_NOTE_TEXTS[note],
    }),
  );
}

function joinLocationNames(locations: LocationRef[]): string | null {
  return locations.map(({ locationName }) => locationName).join(' | ') || null;
}

function getAirColumns({
  goodPct,
  moderatePct,
  poorPct,
  measuredGoodPct,
  coveragePct,
}: HealthShares) {
  return { goodPct, moderatePct, poorPct, measuredGoodPct, airCoveragePct: coveragePct };
}

export function listSummaryRows(
  co2: Pick<Co2Report, 'locations' | 'total'>,
  health: HealthReport,
  { from, to }: DateRange,
  asOf: string,
): TableRow<'summary'>[] {
  const sharedColumns = {
    from,
    to,
    asOf,
    standard: health.standard,
    isProvisional: health.isProvisional,
  };
  const overallRows = health.rows.filter((row) => row.metric === 'overall');
  return [
    ...co2.locations.map((location, index) => ({
      level: 'location',
      ...sharedColumns,
      ...location,
      ...getAirColumns(overallRows[index]!),
      locationsWithoutEnergy: null,
      locationsWithoutCo2: null,
      locationsWithoutAir: null,
    })),
    {
      level: 'total',
      locationId: null,
      locationName: 'All locations',
      ...sharedColumns,
      ...co2.total,
      ...getAirColumns(health.total),
      locationsWithoutEnergy: joinLocationNames(co2.locations.filter(({ kwh }) => kwh === null)),
      locationsWithoutCo2: joinLocationNames(co2.total.missingLocations),
      locationsWithoutAir: joinLocationNames(health.total.missingLocations),
    },
  ];
}
