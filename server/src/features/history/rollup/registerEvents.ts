import type { KeptReading } from '@watthall/core/history/aggregate';
import type { RegisterEvent } from '@watthall/core/history/cleanRegister';
import type pg from 'pg';

import { prepareStatement, queryRows } from '../../../lib/database';
import { listSeriesRangeParameters, SERIES_RANGES_SQL, type ReadingWindow } from '../rawReadings';

export interface SeriesEvent extends RegisterEvent {
  seriesId: number;
}

const SELECT_EVENTS = prepareStatement(`
  select (
    select coalesce(json_agg(json_build_object(
      'ts', extract(epoch from ts) * 1000, 'kind', kind, 'value', value,
      'previous', json_build_object('ts', extract(epoch from previous_ts) * 1000, 'value', previous_value)
    ) order by ts), '[]')
    from register_events
    where series_id = request.series_id and ts < end_ts and ts >= (
      select coalesce(max(ts), start_ts) from register_events
      where series_id = request.series_id and ts < start_ts)
  ) as events
  from ${SERIES_RANGES_SQL} order by position`);

/** For each window, the events of its readings and neighbors, and the last event before them. */
export async function loadRegisterEvents(
  client: pg.PoolClient,
  windows: ReadingWindow[],
): Promise<RegisterEvent[][]> {
  if (windows.length === 0) return [];
  const requests = windows.map(({ seriesId, range, before, after }) => ({
    seriesId,
    range: { start: before[0]?.ts ?? range.start, end: (after.at(-1)?.ts ?? range.end) + 1 },
  }));
  const parameters = listSeriesRangeParameters(requests);
  const rows = await queryRows<{ events: RegisterEvent[] }>(client, SELECT_EVENTS, parameters);
  return rows.map((row) => row.events);
}

export async function upsertRegisterEvents(
  client: pg.PoolClient,
  events: SeriesEvent[],
): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map(({ seriesId, ts, kind, value, previous }) => ({
    series_id: seriesId,
    ts: new Date(ts),
    kind,
    value,
    previous_ts: new Date(previous.ts),
    previous_value: previous.value,
  }));
  await client.query(
    `insert into register_events select * from json_populate_recordset(null::register_events, $1)
     on conflict (series_id, ts) do update set (kind, value, previous_ts, previous_value) =
       (excluded.kind, excluded.value, excluded.previous_ts, excluded.previous_value)`,
    [JSON.stringify(rows)],
  );
}

export async function deleteRegisterEvents(
  client: pg.PoolClient,
  events: SeriesEvent[],
): Promise<void> {
  if (events.length === 0) return;
  await client.query(
    `delete from register_events
     where (series_id, ts) in (select * from unnest($1::integer[], $2::timestamptz[]))`,
    [events.map(({ seriesId }) => seriesId), events.map(({ ts }) => new Date(ts))],
  );
}

export async function findNextNonZeroValue(
  client: pg.PoolClient,
  seriesId: number,
  afterTs: number,
): Promise<number | undefined> {
  const [row] = await queryRows<{ value: number }>(
    client,
    'select value from readings where series_id = $1 and ts > $2 and value <> 0 order by ts limit 1',
    [seriesId, new Date(afterTs)],
  );
  return row?.value;
}

// A subquery is always one index look-up; a join can be quadratic while statistics are stale.
const EVENT_KIND_SQL =
  '(select kind from register_events where series_id = $1 and ts = readings.ts)';

export async function findNextKeptReading(
  client: pg.PoolClient,
  seriesId: number,
  afterTs: number,
): Promise<KeptReading | undefined> {
  const [row] = await queryRows<{ ts: Date; value: number; isReset: boolean }>(
    client,
    `select ts, value, ${EVENT_KIND_SQL} is not null as "isReset" from readings
     where series_id = $1 and ts > $2 and coalesce(${EVENT_KIND_SQL} = 'reset', true)
     order by ts limit 1`,
    [seriesId, new Date(afterTs)],
  );
  return row && { ...row, ts: row.ts.getTime() };
}
