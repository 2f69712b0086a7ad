import { isAirMetric, MAX_READING_AGE_MS, type Metric } from '@watthall/core/readings/metrics';
import { getRangeInterval } from '@watthall/core/reports/elapsedTime';
import { getLocationRef } from '@watthall/core/reports/locations';
import type { DateRange } from '@watthall/core/reports/periods';
import { MAX_LISTED_GAPS, type Gap, type GapList } from '@watthall/core/reports/responses/common';
import { formatLocalIso } from '@watthall/core/time/zone';

import { prepareStatement, queryRows, type Database } from '../../lib/database';
import type { ReportScope } from './scope';

type GapRow = Pick<Gap, 'sourceId' | 'sourceName' | 'metric' | 'kind'> & {
  locationIndex: number;
  start: Date;
  end: Date;
  gapCount: number;
};

const MAX_STEP_SQL = `interval '${MAX_READING_AGE_MS} ms'`;

const SELECT_DIVERGING_SERIES = prepareStatement(`
  select unnest(array[register.id, power.id]) as id from units
  join series register on register.unit_id = units.id and register.metric = 'kWh'
  join series power on power.unit_id = units.id and power.metric = 'kW'
  where location_id = any($1) and counts_in_total and (
    exists (select from reading_gaps where series_id = power.id)
    or (select max(ts) - min(ts) from latest_readings where series_id in (register.id, power.id))
      > ${MAX_STEP_SQL})`);

/**
 * The first timestamps of a meter's register and kW, keyed by series id. They decide which gaps are
 * listed only where kW has a gap or the two series end apart, so other meters are not looked up.
 */
async function loadFirstTimestamps(
  database: Database,
  locationIds: string[],
): Promise<Record<number, Date>> {
  const series = await queryRows<{ id: number }>(database, SELECT_DIVERGING_SERIES, [locationIds]);
  if (series.length === 0) return {};
  const rows = await queryRows<{ id: number; ts: Date }>(
    database,
    'select id, (select min(ts) from readings where series_id = id) as ts from unnest($1::integer[]) id',
    [series.map(({ id }) => id)],
  );
  return Object.fromEntries(rows.map(({ id, ts }) => [id, ts]));
}

const SELECT_GAPS = prepareStatement(`
  with reported as materialized (
    select series_id, metric, unit_id, name, position, range_start, range_end, ts as last_ts,
      first_ts, max(first_ts) filter (where metric = 'kWh') over unit as register_first_ts,
      max(ts) filter (where metric = 'kWh') over unit as register_last_ts,
      max(ts) filter (where metric = 'kW') over unit as power_last_ts,
      -- A retired source that has only imported history ended with its last reading.
      case when retired_at is not null and ts < created_at then ts
        else least(retired_at, $6) end as service_end
    from unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[])
      with ordinality as request (location_id, range_start, range_end, position)
    join units using (location_id)
    join series on series.unit_id = units.id
    join latest_readings on series_id = series.id
    cross join lateral (select ($7::jsonb ->> series_id::text)::timestamptz as first_ts) earliest
    where (counts_in_total and metric = any($4)) or (kind = 'sensor' and metric = any($5))
    window unit as (partition by unit_id)
  ), step as (
    select reported.*, 'gap' as kind, start_ts, end_ts from reported join reading_gaps using (series_id)
    union all
    select reported.*, 'reset', previous_ts, ts from reported join register_events using (series_id)
    where kind = 'reset'
    union all
    -- The silence since the last reading, unless kW has taken over from a register.
    select reported.*, 'gap', last_ts, service_end from reported
    where service_end - last_ts > ${MAX_STEP_SQL} and (power_last_ts is null or power_last_ts <= last_ts)
    union all
    -- From the end of kW to the start of the register, or the other way round.
    select reported.*, 'gap', least(register_last_ts, power_last_ts), first_ts from reported
    where first_ts - least(register_last_ts, power_last_ts) > ${MAX_STEP_SQL}
  ), listed as (
    -- A step that both registers of a meter share is listed once.
    select position, unit_id, name, min(metric) as metric, kind, start_ts, end_ts from step
    where start_ts < range_end and end_ts > range_start
      -- Within the register's span, a gap of kW does not affect the energy.
      and (metric <> 'kW' or register_last_ts is null
        or (start_ts < register_first_ts and start_ts < last_ts)
        or (end_ts > register_last_ts and last_ts > register_last_ts))
    group by position, unit_id, name, replace(metric, 'kWhExport', 'kWh'), kind, start_ts, end_ts
  )
  select position - 1 as "locationIndex", unit_id as "sourceId", name as "sourceName", metric, kind,
    start_ts as start, end_ts as end, count(*) over () as "gapCount"
  from listed
  order by kind desc, end_ts - start_ts desc, start_ts, unit_id, metric
  limit $8`);

/** The gaps and resets that overlap `range`. A `limit` of null lists all of them. */
export async function loadGaps(
  { database, locations, now }: ReportScope,
  range: DateRange,
  metrics: readonly Metric[],
  limit: number | null = MAX_LISTED_GAPS,
): Promise<GapList> {
  const locationIds = locations.map(({ id }) => id);
  const intervals = locations.map(({ timeZone }) => getRangeInterval(range, timeZone));
  const rows = await queryRows<GapRow>(database, SELECT_GAPS, [
    locationIds,
    intervals.map(({ start }) => new Date(start)),
    intervals.map(({ end }) => new Date(end)),
    metrics.filter((metric) => !isAirMetric(metric)),
    metrics.filter(isAirMetric),
    new Date(now),
    await loadFirstTimestamps(database, locationIds),
    limit,
  ]);
  const gaps = rows.map(({ locationIndex, sourceId, sourceName, metric, kind, start, end }) => {
    const location = locations[locationIndex]!;
    return {
      ...getLocationRef(location),
      sourceId,
      sourceName,
      metric,
      kind,
      start: formatLocalIso(start.getTime(), location.timeZone),
      end: formatLocalIso(end.getTime(), location.timeZone),
    };
  });
  return { gaps, gapCount: rows[0]?.gapCount ?? 0 };
}
