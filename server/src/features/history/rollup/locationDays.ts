import { QUARTER_HOURS_PER_HOUR, sumQuarterHours } from '@watthall/core/history/quarterHours';
import { summarizeQuarterHours } from '@watthall/core/history/totals';
import type { Metric } from '@watthall/core/readings/metrics';
import type pg from 'pg';

import { prepareStatement } from '../../../lib/database';
import { listServicePeriods } from '../servicePeriods';
import type { ChangedDay, DayCache } from './summarizeStage';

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

// `any(…)` bounds the scan of location_days whichever join order the planner takes.
const REPLACE_LOCATION_DAYS = prepareStatement(`
  with day as (
    select *, coalesce(kwh, export_kwh) is not null as has_data
    from json_populate_recordset(null::location_days, $1)
  ), deleted as (
    delete from location_days
    where location_id = any(array(select location_id from day where not has_data))
      and (location_id, date) in (select location_id, date from day where not has_data)
  )
  insert into location_days
    (location_id, date, kwh, estimated_kwh, closed_kwh, export_kwh, peak_kw, meter_covered_seconds)
  select location_id, date, kwh, estimated_kwh, closed_kwh, export_kwh, peak_kw, meter_covered_seconds
  from day where has_data
  on conflict (location_id, date) do update set
    kwh = excluded.kwh, estimated_kwh = excluded.estimated_kwh, closed_kwh = excluded.closed_kwh,
    export_kwh = excluded.export_kwh, peak_kw = excluded.peak_kw,
    meter_covered_seconds = excluded.meter_covered_seconds`);

/** Sums the counted meters on each day whose energy changed. */
export async function updateLocationDays(
  client: pg.PoolClient,
  changedDays: ChangedDay[],
  cache: DayCache,
): Promise<void> {
  const days = changedDays.filter((day) => day.countedMeters);
  if (days.length === 0) return;
  const rows = days.map((day) => createLocationDayRow(day, cache));
  await client.query(REPLACE_LOCATION_DAYS, [JSON.stringify(rows)]);
}

const METER_COUNT_SQL = `(select greatest(1, count(*))
  from unnest($2::date[], $3::date[]) as period (from_date, to_date)
  where date between from_date and coalesce(to_date, date))`;

const UPDATE_METER_COUNTS = prepareStatement(`
  update location_days set meter_count = ${METER_COUNT_SQL}
  where location_id = $1 and meter_count <> ${METER_COUNT_SQL}`);

/** Sets each day's number of counted meters in service, by which its covered time is divided. */
export async function updateMeterCounts(client: pg.PoolClient, locationId: string): Promise<void> {
  const periods = await listServicePeriods(client, [locationId]);
  await client.query(UPDATE_METER_COUNTS, [
    locationId,
    periods.map(({ from }) => from),
    periods.map(({ to }) => to),
  ]);
}
