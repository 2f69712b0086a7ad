import type { Metric } from '@watthall/core/readings/metrics';
import { DAY_MS } from '@watthall/core/time/durations';
import type pg from 'pg';

import { prepareStatement, queryRows } from '../../../lib/database';
import { SERIES_IDS_SQL } from '../rawReadings';
import {
  getMetricGroup,
  type MetricGroup,
  type RollupLocation,
  type RollupTask,
  type RollupUnit,
  type Stage,
} from './tasks';

const SELECT_UNITS = prepareStatement(`
  select id, time_zone as "timeZone", hours, closed_days as "closedDays",
    outdoor_co2_ppm as "outdoorCo2Ppm",
    (select coalesce(json_agg(unit), '[]') from (
      select id, kind, counts_in_total as "countsInTotal", max_kw as "maxKw",
        ${SERIES_IDS_SQL} as "seriesIds"
      from units where location_id = locations.id) unit) as units
  from locations where id = any($1)`);

/**
 * In id order, so that sums over them are reproducible. A step disables sorts, so `order by id` would
 * scan the units of every location.
 */
export async function listRollupUnits(
  client: pg.PoolClient,
  locationIds: string[],
): Promise<RollupUnit[]> {
  type Row = RollupLocation & { units: Omit<RollupUnit, 'location'>[] };
  const rows = await queryRows<Row>(client, SELECT_UNITS, [locationIds]);
  return rows
    .flatMap(({ units, ...location }) => units.map((unit) => ({ ...unit, location })))
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}

interface DirtyRangeRow {
  locationId: string;
  metricGroup: MetricGroup;
  stage: Stage;
  seriesIds: number[] | null;
  start: Date | null;
  end: Date | null;
}

// Each message appends its own ranges. Those that start on the same day become one task anyway.
const DELETE_DIRTY_RANGES = prepareStatement(`
  with deleted as (
    delete from dirty_ranges where location_id = any($1) and metric_group = any($2) returning *
  )
  select location_id as "locationId", metric_group as "metricGroup", stage,
    to_json(series_ids) as "seriesIds", min(start_ts) as start, max(end_ts) as end
  from deleted
  group by location_id, metric_group, stage, series_ids, (start_ts at time zone 'UTC')::date`);

/** Reaches the dates that the first and the last reading had in any previous time zone. */
const WHOLE_HISTORY_MARGIN_MS = 2 * DAY_MS;

async function addWholeHistoryRanges(
  client: pg.PoolClient,
  tasks: Omit<RollupTask, 'range'>[],
): Promise<RollupTask[]> {
  if (tasks.length === 0) return [];
  const spans = await queryRows<{ first: Date | null; last: Date | null }>(
    client,
    `select (select min(ts) from readings where series_id = request.id) as first,
       (select ts from latest_readings where series_id = request.id) as last
     from unnest($1::integer[]) with ordinality as request (id, position) order by position`,
    [tasks.map(({ unit, metric }) => unit.seriesIds[metric])],
  );
  return spans.flatMap(({ first, last }, index) => {
    if (!first || !last) return [];
    const start = first.getTime() - WHOLE_HISTORY_MARGIN_MS;
    return { ...tasks[index]!, range: { start, end: last.getTime() + WHOLE_HISTORY_MARGIN_MS } };
  });
}

/** Removes dirty ranges from the table and returns them as one task for each series. */
export async function claimTasks(
  client: pg.PoolClient,
  locationIds: string[],
  metricGroups: MetricGroup[],
  units: RollupUnit[],
): Promise<RollupTask[]> {
  const rows = await queryRows<DirtyRangeRow>(client, DELETE_DIRTY_RANGES, [
    locationIds,
    metricGroups,
  ]);
  const seriesById = new Map<number, Pick<RollupTask, 'unit' | 'metric'>>();
  for (const unit of units) {
    for (const [metric, seriesId] of Object.entries(unit.seriesIds)) {
      seriesById.set(seriesId, { unit, metric: metric as Metric });
    }
  }
  const listSeries = ({ seriesIds, locationId, metricGroup }: DirtyRangeRow) =>
    seriesIds?.flatMap((seriesId) => seriesById.get(seriesId) ?? []) ??
    [...seriesById.values()].filter(
      ({ unit, metric }) =>
        unit.location.id === locationId && getMetricGroup(metric) === metricGroup,
    );

  const tasks: RollupTask[] = [];
  const wholeHistoryTasks = [];
  for (const row of rows) {
    const { stage, start, end } = row;
    const range = start && end && { start: start.getTime(), end: end.getTime() };
    for (const { unit, metric } of listSeries(row)) {
      if (range) tasks.push({ unit, metric, stage, range });
      else wholeHistoryTasks.push({ unit, metric, stage });
    }
  }
  return tasks.concat(await addWholeHistoryRanges(client, wholeHistoryTasks));
}

export async function requeueTasks(client: pg.PoolClient, tasks: RollupTask[]): Promise<void> {
  if (tasks.length === 0) return;
  const rows = tasks.map(({ unit, metric, stage, range }) => ({
    location_id: unit.location.id,
    metric_group: getMetricGroup(metric),
    stage,
    series_ids: [unit.seriesIds[metric]],
    start_ts: new Date(range.start),
    end_ts: new Date(range.end),
  }));
  await client.query(
    `insert into dirty_ranges (location_id, metric_group, stage, series_ids, start_ts, end_ts)
     select location_id, metric_group, stage, series_ids, start_ts, end_ts
     from json_populate_recordset(null::dirty_ranges, $1)`,
    [JSON.stringify(rows)],
  );
}
