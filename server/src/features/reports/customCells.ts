import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { getOpenSecondsByQuarterHour } from '@watthall/core/history/openTime';
import { listPeriods } from '@watthall/core/history/periods';
import { isInService } from '@watthall/core/history/servicePeriod';
import { summarizeQuarterHours } from '@watthall/core/history/totals';
import type { Location } from '@watthall/core/locations/schemas';
import type { Metric } from '@watthall/core/readings/metrics';
import {
  calculateMeanPower,
  combineOverTime,
  combineUnitTotals,
  convertToCo2,
  getImportTotals,
  type CustomCell,
  type MetricTotals,
} from '@watthall/core/reports/custom';
import { countElapsedSeconds } from '@watthall/core/reports/elapsedTime';
import type { LocationEnergy } from '@watthall/core/reports/energy';
import { groupBy } from '@watthall/core/reports/groupBy';
import { getMonth, splitByYear } from '@watthall/core/reports/periods';
import type { ReportMetric, ReportQuery } from '@watthall/core/reports/schemas';
import { listDates } from '@watthall/core/time/calendar';
import { DAY_MS, SECOND_MS } from '@watthall/core/time/durations';
import { formatLocalIso, resolveWallTime } from '@watthall/core/time/zone';

import type { Database } from '../../lib/database';
import {
  findUnitDays,
  listUnitDays,
  listUnitDayTotals,
  type UnitDay,
  type UnitDayFilter,
  type UnitDayTotals,
} from '../history/unitDays';
import { loadEnergyAndMixes } from './energyQueries';
import type { ReportScope } from './scope';
import { isReported, listSources, type Source } from './sources';

/** A period of the report, or a part of one. `date` is its first local date. */
interface PeriodPart {
  start: number;
  date: string;
  totals: MetricTotals;
}

type DayRow = UnitDayTotals & Partial<UnitDay>;

/** Adds the quarter-hours of partly measured days of `kW`, which `calculateMeanPower` needs. */
async function loadDayTotals(database: Database, filter: UnitDayFilter): Promise<DayRow[]> {
  const days = await listUnitDayTotals(database, filter);
  const isPartialPowerDay = ({ metric, totals }: DayRow) =>
    metric === 'kW' && totals.coveredSeconds < DAY_MS / SECOND_MS;
  const partialPowerDays = await findUnitDays(database, days.filter(isPartialPowerDay));
  return [...days.filter((day) => !isPartialPowerDay(day)), ...partialPowerDays];
}

/** Hours or days, combined from the day rows of `sources`. Bills play no part in them. */
async function loadMeasuredParts(
  { database, now }: ReportScope,
  location: Location,
  sources: Source[],
  metric: Metric,
  { from, to, interval }: ReportQuery,
): Promise<PeriodPart[]> {
  const isHourly = interval === 'hour';
  const filter = { unitIds: sources.map(({ id }) => id), metrics: [metric], from, to };
  const days: DayRow[] = isHourly
    ? await listUnitDays(database, filter)
    : await loadDayTotals(database, filter);
  const daysByDate = groupBy(days, (day) => day.date);
  const periods = listPeriods(location, { from, to, interval: isHourly ? 'hour' : 'day' });

  return [...groupBy(periods, (period) => period.from)].flatMap(([date, datePeriods]) => {
    const unitDays = daysByDate.get(date) ?? [];
    const sourceCount = Math.max(
      unitDays.length,
      sources.filter((source) => isInService(source.servicePeriod, date)).length,
    );
    const openSeconds = isHourly ? getOpenSecondsByQuarterHour(location, date) : [];
    const quarterHours = unitDays.flatMap((day) => day.quarterHours ?? []);
    return datePeriods.map((period) => {
      const unitTotals = unitDays.flatMap((day) =>
        isHourly && day.quarterHours
          ? (summarizeQuarterHours(metric, day.quarterHours, openSeconds, period) ?? [])
          : day.totals,
      );
      const totals = combineUnitTotals(
        metric,
        unitTotals,
        sourceCount,
        countElapsedSeconds(period, now),
      );
      const meanPower = metric === 'kW' && calculateMeanPower(unitTotals, quarterHours, period);
      return { start: period.start, date, totals: { ...totals, ...meanPower } };
    });
  });
}

function listEnergyParts({ location, periods }: LocationEnergy): PeriodPart[] {
  return periods.map((period) => ({
    start: resolveWallTime(period.from, 0, location.timeZone),
    date: period.from,
    totals: getImportTotals(period),
  }));
}

function buildCells(
  location: Location,
  metric: ReportMetric,
  parts: PeriodPart[],
  query: ReportQuery,
): CustomCell[] {
  const groups = groupBy(parts, ({ start, date }) =>
    query.interval === 'month' ? getMonth(date) : start,
  );
  return Array.from(groups.values(), (group) => ({
    location,
    metric,
    periodStart: formatLocalIso(group[0].start, location.timeZone),
    totals: combineOverTime(
      metric,
      group.map((part) => part.totals),
    ),
  }));
}

/** Ordered by location, period and metric. */
export async function loadCustomCells(
  scope: ReportScope,
  query: ReportQuery,
): Promise<CustomCell[]> {
  const splitDates = query.interval === 'day' ? listDates(query.from, query.to) : [];
  let sources: Source[] | undefined;

  async function loadParts(energy: LocationEnergy, metric: Metric): Promise<PeriodPart[]> {
    if (metric === 'kWh' && query.interval !== 'hour') return listEnergyParts(energy);
    sources ??= await listSources(scope);
    const { location } = energy;
    const reportedSources = sources.filter(
      (source) => source.location === location && isReported(source, metric),
    );
    // One query for each year, so that the event loop serves other requests in between.
    const partsByYear: PeriodPart[][] = [];
    for (const year of splitByYear(query)) {
      partsByYear.push(
        await loadMeasuredParts(scope, location, reportedSources, metric, { ...query, ...year }),
      );
    }
    return partsByYear.flat();
  }

  const cellsByLocation: CustomCell[][] = [];
  for (const energy of await loadEnergyAndMixes(scope, query, splitDates)) {
    const cellsByMetric: CustomCell[][] = [];
    for (const metric of query.metrics) {
      const parts =
        metric === 'co2Kg'
          ? (await loadParts(energy, 'kWh')).map((part) => ({
              ...part,
              totals: convertToCo2(part.totals, energy.mixes, part.date),
            }))
          : await loadParts(energy, metric);
      cellsByMetric.push(buildCells(energy.location, metric, parts, query));
    }
    cellsByLocation.push(
      [...groupBy(cellsByMetric.flat(), (cell) => cell.periodStart).values()].flat(),
    );
    await yieldToEventLoop();
  }
  return cellsByLocation.flat();
}
