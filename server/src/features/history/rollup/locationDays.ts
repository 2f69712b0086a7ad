import { QUARTER_HOURS_PER_HOUR, sumQuarterHours } from '@watthall/core/history/quarterHours';
import { summarizeQuarterHours } from '@watthall/core/history/totals';
import type { Metric } from '@watthall/core/readings/metrics';
import type pg from 'pg';

import { prepareStatement, queryRows } from '../../../lib/database';
import type { ChangedDay, DayCache } from './summarizeStage';

export interface LocationDate {
  locationId: string;
  date: string;
}

function createLocationDayRow(day: ChangedDay, cache: DayCache) {
  const { location, date, interval, openSeconds, countedMeters = [] } = day;
  const sumMeters = (metric: Metric) => {
    const meters = countedMeters.flatMap(
      ({ id }) => cache.get({ unitId: id, metric, date })?.quarterHours ?? [],
    );
    return summarizeQuarterHours(metric, sumQuarterHours(meters, interval), openSeconds);
  };
  const imported = sumMeters('kWh');
  return {
    location_id: location.id,
    date,
    kwh: imported?.total,
    estimated_kwh: imported?.estimatedTotal,
    closed_kwh: imported?.closedTotal,
    export_kwh: sumMeters('kWhExport')?.total,
    peak_kw: imported && imported.max * QUARTER_HOURS_PER_HOUR,
    meter_covered_seconds: imported?.coveredSeconds ?? 0,
  };
}

const REPLACE_LOCATION_DAYS = prepareStatement(`
  with day as (
    select *, coalesce(kwh, export_kwh) is not null as has_data
    from json_populate_recordset(null::location_days, $1)
  ), deleted as (
    delete from location_days
    where (location_id, date) in (select location_id, date from day where not has_data)
  )
  insert into location_days
    (location_id, date, kwh, estimated_kwh, closed_kwh, export_kwh, peak_kw, meter_covered_seconds)
  select location_id, date, kwh, estimated_kwh, closed_kwh, export_kwh, peak_kw, meter_covered_seconds
  from day where has_data
  on conflict (location_id, date) do update set
    kwh = excluded.kwh, estimated_kwh = excluded.estimated_kwh, closed_kwh = excluded.closed_kwh,
    export_kwh = excluded.export_kwh, peak_kw = excluded.peak_kw,
    meter_covered_seconds = excluded.meter_covered_seconds`);

/** Sums the counted meters on each day whose energy changed, and returns those days. */
export async function updateLocationDays(
  client: pg.PoolClient,
  changedDays: ChangedDay[],
  cache: DayCache,
): Promise<LocationDate[]> {
  const days = changedDays.filter((day) => day.countedMeters);
  if (days.length === 0) return [];
  const rows = days.map((day) => createLocationDayRow(day, cache));
  await client.query(REPLACE_LOCATION_DAYS, [JSON.stringify(rows)]);
  return days.map(({ location, date }) => ({ locationId: location.id, date }));
}

const UPDATE_METER_COUNTS = prepareStatement(`
  with meter as materialized (
    select location_id,
      (select min(date) from unit_days where unit_id = units.id and metric = 'kWh') as first_date,
      case when retired_at is null then 'infinity'
        else (select max(date) from unit_days where unit_id = units.id and metric = 'kWh')
      end as last_date
    from units where location_id = any($1) and counts_in_total
  ), expected as (
    select location_id, date,
      greatest(1, count(*) filter (where date between first_date and last_date)) as meter_count
    from location_days join meter using (location_id)
    where location_id = any($1) group by location_id, date
  )
  update location_days day set meter_count = expected.meter_count from expected
  where (day.location_id, day.date) = (expected.location_id, expected.date)
    and day.meter_count <> expected.meter_count
  returning day.location_id as "locationId", day.date`);

/**
 * A counted meter is in service from its first day with data, and until its last one only if it is
 * retired, so a silent meter lowers its location's coverage. Returns the days whose count changed.
 */
export async function updateMeterCounts(
  client: pg.PoolClient,
  locationIds: string[],
): Promise<LocationDate[]> {
  if (locationIds.length === 0) return [];
  return queryRows<LocationDate>(client, UPDATE_METER_COUNTS, [locationIds]);
}
