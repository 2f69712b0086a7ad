import { findMixOnDate, getBlendedFactor } from '../energyMix/mixes';
import type { EnergyMix } from '../energyMix/schemas';
import type { QuarterHours } from '../history/quarterHours';
import type { Totals } from '../history/totals';
import type { Location } from '../locations/schemas';
import { isAirMetric, isRegisterMetric, type Metric } from '../readings/metrics';
import { QUARTER_HOUR_MS, type Interval } from '../time/durations';
import {
  calculateCoveragePct,
  divideNullable,
  roundFigure,
  sumBy,
  sumNullable,
} from './arithmetic';
import { getEnergyOrigins, type EnergyTotals } from './energy';
import { groupBy } from './groupBy';
import { getLocationRef } from './locations';
import type { CustomFigures, CustomReport, CustomRow } from './responses/custom';
import type { ReportMetric } from './schemas';

/** One metric over a period, unrounded. */
export interface MetricTotals {
  value: number | null;
  estimatedKwh: number;
  billedKwh: number;
  /** The weight of `value` in a mean. */
  weightSeconds: number;
  coveredSeconds: number;
  elapsedSeconds: number;
}

export interface CustomCell {
  location: Location;
  metric: ReportMetric;
  periodStart: string;
  totals: MetricTotals;
}

function sumMetricTotals(parts: MetricTotals[]): MetricTotals {
  return {
    value: sumNullable(parts, (part) => part.value),
    estimatedKwh: sumBy(parts, (part) => part.estimatedKwh),
    billedKwh: sumBy(parts, (part) => part.billedKwh),
    weightSeconds: sumBy(parts, (part) => part.weightSeconds),
    coveredSeconds: sumBy(parts, (part) => part.coveredSeconds),
    elapsedSeconds: sumBy(parts, (part) => part.elapsedSeconds),
  };
}

function averageMetricTotals(parts: MetricTotals[]): MetricTotals {
  const sum = sumMetricTotals(parts);
  const weightedSum = sumBy(parts, (part) => (part.value ?? 0) * part.weightSeconds);
  return { ...sum, value: divideNullable(weightedSum, sum.weightSeconds) };
}

export function combineOverTime(metric: ReportMetric, parts: MetricTotals[]): MetricTotals {
  return metric === 'kW' || isAirMetric(metric)
    ? averageMetricTotals(parts)
    : sumMetricTotals(parts);
}

/** Energy and power add up over meters and locations; air values are averaged. */
function combineOverSources(metric: string, parts: MetricTotals[]): MetricTotals {
  return isAirMetric(metric) ? averageMetricTotals(parts) : sumMetricTotals(parts);
}

/** Combines a location's meters or sensors. `sourceCount` includes those without data. */
export function combineUnitTotals(
  metric: Metric,
  unitTotals: Totals[],
  sourceCount: number,
  elapsedSeconds: number,
): MetricTotals {
  const parts = unitTotals.map(({ total, estimatedTotal, coveredSeconds }) => ({
    value: isRegisterMetric(metric) ? total : divideNullable(total, coveredSeconds),
    estimatedKwh: estimatedTotal,
    billedKwh: 0,
    weightSeconds: coveredSeconds,
    coveredSeconds: coveredSeconds / sourceCount,
    elapsedSeconds,
  }));
  return { ...combineOverSources(metric, parts), elapsedSeconds };
}

/**
 * The mean of the meters' summed power, over the time in which any of them measured. A sum of their
 * means would count a meter and its replacement twice. `quarterHours` may omit a fully covered meter.
 */
export function calculateMeanPower(
  meterTotals: Totals[],
  quarterHours: QuarterHours[],
  period: Interval,
): Pick<MetricTotals, 'value' | 'weightSeconds'> {
  let anyMeterSeconds = 0;
  for (let start = period.start; start < period.end; start += QUARTER_HOUR_MS) {
    anyMeterSeconds += quarterHours.reduce(
      (longest, day) =>
        Math.max(longest, day.coveredSeconds[(start - day.start) / QUARTER_HOUR_MS] ?? 0),
      0,
    );
  }
  const weightSeconds = Math.max(
    anyMeterSeconds,
    ...meterTotals.map((totals) => totals.coveredSeconds),
  );
  return {
    value: divideNullable(
      sumBy(meterTotals, (totals) => totals.total),
      weightSeconds,
    ),
    weightSeconds,
  };
}

export function getImportTotals(energy: EnergyTotals): MetricTotals {
  const { kwh, estimatedKwh, billedKwh, coveredSeconds, elapsedSeconds } = energy;
  return { value: kwh, estimatedKwh, billedKwh, weightSeconds: 0, coveredSeconds, elapsedSeconds };
}

export function convertToCo2(kwh: MetricTotals, mixes: EnergyMix[], date: string): MetricTotals {
  const mix = findMixOnDate(mixes, date);
  return {
    ...kwh,
    value: mix && kwh.value !== null ? kwh.value * getBlendedFactor(mix.sources) : null,
  };
}

function getFigures(metric: ReportMetric, totals: MetricTotals): CustomFigures {
  const { value, estimatedKwh, billedKwh } = totals;
  return {
    metric,
    value: roundFigure(value),
    coveragePct: calculateCoveragePct(totals.coveredSeconds, totals.elapsedSeconds),
    ...getEnergyOrigins({ kwh: metric === 'kWh' ? value : null, estimatedKwh, billedKwh }),
  };
}

export function buildCustomRow({ location, metric, periodStart, totals }: CustomCell): CustomRow {
  return {
    locationId: location.id,
    locationName: location.name,
    periodStart,
    ...getFigures(metric, totals),
  };
}

/** Groups by wall clock. The hour that repeats when clocks go back forms a group of its own. */
function groupByPeriod(cells: CustomCell[]): CustomCell[][] {
  const cellsByWallClock = groupBy(cells, ({ periodStart }) => periodStart.slice(0, 16));
  return [...cellsByWallClock]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .flatMap(([, group]) => {
      const cellsByLocation = groupBy(group, (cell) => cell.location);
      const isRepeat = ({ location, periodStart }: CustomCell) =>
        cellsByLocation.get(location)?.[0].periodStart !== periodStart;
      return [...groupBy(group, isRepeat).values()];
    });
}

function listTotals(cells: CustomCell[]): MetricTotals[] {
  return cells.map((cell) => cell.totals);
}

function buildSummary(metric: ReportMetric, cells: CustomCell[]): CustomReport['summary'][number] {
  const entries = Array.from(
    groupBy(cells, (cell) => cell.location),
    ([location, locationCells]) => ({
      location,
      totals: combineOverTime(metric, listTotals(locationCells)),
    }),
  );
  return {
    ...getFigures(
      metric,
      combineOverSources(
        metric,
        entries.map((entry) => entry.totals),
      ),
    ),
    missingLocations: entries
      .filter(({ totals }) => totals.value === null)
      .map(({ location }) => getLocationRef(location)),
  };
}

export function buildCustomReport(
  cells: CustomCell[],
): Pick<CustomReport, 'rows' | 'total' | 'summary'> {
  return {
    rows: cells.map(buildCustomRow),
    total: groupByPeriod(cells).flatMap((periodCells) =>
      Array.from(
        groupBy(periodCells, (cell) => cell.metric),
        ([metric, group]) => ({
          periodStart: group[0].periodStart,
          ...getFigures(metric, combineOverSources(metric, listTotals(group))),
        }),
      ),
    ),
    summary: Array.from(
      groupBy(cells, (cell) => cell.metric),
      ([metric, group]) => buildSummary(metric, group),
    ),
  };
}
