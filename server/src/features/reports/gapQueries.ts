import { isAirMetric, MAX_READING_AGE_MS, type Metric } from '@watthall/core/readings/metrics';
import { getRangeInterval } from '@watthall/core/reports/elapsedTime';
import { getLocationRef } from '@watthall/core/reports/locations';
import type { DateRange } from '@watthall/core/reports/periods';
import { MAX_LISTED_GAPS, type Gap, type GapList } from '@watthall/core/reports/responses/common';
import { formatLocalIso } from '@watthall/core/time/zone';

import { prepareStatement, queryRows } from '../../lib/database';
import type { ReportScope } from './scope';

type GapRow = Pick<Gap, 'sourceId' | 'sourceName' | 'metric' | 'kind'> & {
  locationIndex: number;
  start: Date;
  end: Date;
  gapCount: number;
};

const SELECT_GAPS = prepareStatement(`
  with reported as materialized (
    select series.id as series_id, metric, unit_id, name, retired_at, position, range_start, range_end
    from unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[])
      with ordinality as request (location_id, range_start, range_end, position)
    join units using (location_id)
    join series on series.unit_id = units.id
    where (counts_in_total and metric = any($4)) or (kind = 'sensor' and metric = any($5))
  ), step as (
    select reported.*, 'gap' as kind, start_ts, end_ts
    from reported join reading_gaps using (series_id)
    where start_ts < range_end and end_ts > range_start
    union all
    select reported.*, 'reset', previous_ts, ts
    from reported join register_events using (series_id)
    where kind = 'reset' and previous_ts < range_end and ts > range_start
    union all
    -- The gap of a source that has gone silent has not ended yet.
    select reported.*, 'gap', ts, $6
    from reported join latest_readings using (series_id)
    where retired_at is null and ts < $7 and ts < range_end and $6 > range_start
  )
  select position - 1 as "locationIndex", unit_id as "sourceId", name as "sourceName", metric, kind,
    start_ts as start, end_ts as end, count(*) over () as "gapCount"
  from step
  -- A meter's energy comes from its register, so the gaps of kW are listed only without one.
  where metric <> 'kW'
    or not exists (select from reported where unit_id = step.unit_id and metric = 'kWh')
  order by kind desc, end_ts - start_ts desc, start_ts, series_id
  limit $8`);

/** The gaps and resets that overlap `range`. A `limit` of null lists all of them. */
export async function loadGaps(
  { database, locations, now }: ReportScope,
  range: DateRange,
  metrics: readonly Metric[],
  limit: number | null = MAX_LISTED_GAPS,
): Promise<GapList> {
  const intervals = locations.map(({ timeZone }) => getRangeInterval(range, timeZone));
  const rows = await queryRows<GapRow>(database, SELECT_GAPS, [
    locations.map(({ id }) => id),
    intervals.map(({ start }) => new Date(start)),
    intervals.map(({ end }) => new Date(end)),
    metrics.filter((metric) => !isAirMetric(metric)),
    metrics.filter(isAirMetric),
    new Date(now),
    new Date(now - MAX_READING_AGE_MS),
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
