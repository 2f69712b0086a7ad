import { getClosedIntervals, getOpenSecondsByQuarterHour } from '@watthall/core/history/openTime';
import { getDateContaining, listPeriods, type Period } from '@watthall/core/history/periods';
import { createHistoryPoint, getElapsedPart } from '@watthall/core/history/points';
import { listPowerPoints } from '@watthall/core/history/power';
import {
  ceilToQuarterHour,
  copyQuarterHours,
  createQuarterHours,
} from '@watthall/core/history/quarterHours';
import type { HistoryPoint, ReadingsQuery, RecentPower } from '@watthall/core/history/schemas';
import { isInService } from '@watthall/core/history/servicePeriod';
import { combineTotals, summarizeQuarterHours, type Totals } from '@watthall/core/history/totals';
import type { Location, OpeningCalendar } from '@watthall/core/locations/schemas';
import { ENERGY_METRICS, type Metric } from '@watthall/core/readings/metrics';
import { roundFigure } from '@watthall/core/reports/arithmetic';
import { listDates } from '@watthall/core/time/calendar';
import { DAY_MS, type Interval } from '@watthall/core/time/durations';
import { formatLocalIso } from '@watthall/core/time/zone';

import type { Database } from '../../lib/database';
import { listServicePeriods } from './servicePeriods';
import { listUnitDays, listUnitDayTotals } from './unitDays';

// These functions read what is rolled up; call `refreshHistory` first.

async function listPeriodTotals(
  database: Database,
  calendar: OpeningCalendar,
  { sourceId, metric, from, to, interval }: ReadingsQuery,
  periods: Period[],
): Promise<(Totals | null)[]> {
  const filter = { unitIds: [sourceId], metrics: [metric], from, to };
  if (interval === 'quarterHour' || interval === 'hour') {
    const days = new Map(
      (await listUnitDays(database, filter)).map(({ date, quarterHours }) => [
        date,
        { quarterHours, openSeconds: getOpenSecondsByQuarterHour(calendar, date) },
      ]),
    );
    return periods.map((period) => {
      const day = days.get(period.from);
      return day ? summarizeQuarterHours(metric, day.quarterHours, day.openSeconds, period) : null;
    });
  }
  const days = await listUnitDayTotals(database, filter);
  const totalsByDate = new Map(days.map(({ date, totals }) => [date, totals]));
  return periods.map((period) =>
    combineTotals(
      listDates(period.from, period.to).flatMap((date) => totalsByDate.get(date) ?? []),
    ),
  );
}

/** Returns one point for every period of the query, with or without data. */
export async function listHistoryPoints(
  database: Database,
  calendar: OpeningCalendar,
  query: ReadingsQuery,
  now: number,
): Promise<HistoryPoint[]> {
  const periods = listPeriods(calendar, query);
  const totals = await listPeriodTotals(database, calendar, query, periods);
  const points = periods.map((period, index) =>
    createHistoryPoint(query.metric, totals[index] ?? null, getElapsedPart(period, now), calendar),
  );
  if (query.metric !== 'kWh') return points;

  const exportQuery = { ...query, metric: 'kWhExport' as const };
  const exportTotals = await listPeriodTotals(database, calendar, exportQuery, periods);
  return points.map((point, index) => ({
    ...point,
    exportKwh: roundFigure(exportTotals[index]?.total ?? null),
  }));
}

function formatInterval({ start, end }: Interval, timeZone: string) {
  return { start: formatLocalIso(start, timeZone), end: formatLocalIso(end, timeZone) };
}

export function listClosedIntervals(calendar: OpeningCalendar, range: Interval) {
  return getClosedIntervals(calendar, range).map((interval) =>
    formatInterval(interval, calendar.timeZone),
  );
}

export async function getRecentPower(
  database: Database,
  location: Location,
  now: number,
): Promise<RecentPower> {
  const { timeZone } = location;
  const end = ceilToQuarterHour(now);
  const range = { start: end - DAY_MS, end };
  const from = getDateContaining(range.start, timeZone);
  const to = getDateContaining(now, timeZone);
  const unitIds = (await listServicePeriods(database, [location.id]))
    .filter((period) => isInService(period, from) || isInService(period, to))
    .map(({ unitId }) => unitId);
  const days = await listUnitDays(database, { unitIds, metrics: ENERGY_METRICS, from, to });

  const meters = unitIds.map((unitId) => {
    const joinDays = (metric: Metric) => {
      const quarterHours = createQuarterHours(range);
      for (const day of days) {
        if (day.unitId === unitId && day.metric === metric)
          copyQuarterHours(day.quarterHours, quarterHours);
      }
      return quarterHours;
    };
    return { kW: joinDays('kW'), kWh: joinDays('kWh'), kWhExport: joinDays('kWhExport') };
  });
  return {
    ...formatInterval(range, timeZone),
    points: listPowerPoints(meters, range, timeZone, now),
    closedIntervals: listClosedIntervals(location, range),
  };
}
