import type { Metric } from '@watthall/core/readings/metrics';
import type { Reading } from '@watthall/core/readings/reading';
import type { Interval } from '@watthall/core/time/durations';

import { prepareStatement, queryRow, queryRows, type Database } from '../../lib/database';

/** The series ids of a row of `units`, as an object keyed by metric. */
export const SERIES_IDS_SQL = `(select coalesce(json_object_agg(metric, id), '{}')
  from series where unit_id = units.id)`;

// Readings travel as one binary value for each list, which parses many times faster than rows.
const PACKED_READINGS = `coalesce(string_agg(timestamptz_send(ts) || float8send(value), ''), '')`;
const PACKED_READING_BYTES = 16;
const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);

/** A class for the same reason as `ReadingRow` in exports/sampleRows.ts. */
class RawReading implements Reading {
  constructor(
    readonly ts: number,
    readonly value: number,
  ) {}
}

function unpackReadings(buffer: Buffer): Reading[] {
  const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
  const readings: Reading[] = [];
  for (let offset = 0; offset < buffer.length; offset += PACKED_READING_BYTES) {
    const microseconds = view.getInt32(offset) * 2 ** 32 + view.getUint32(offset + 4);
    readings.push(
      new RawReading(POSTGRES_EPOCH + microseconds / 1000, view.getFloat64(offset + 8)),
    );
  }
  return readings.sort((left, right) => left.ts - right.ts);
}

/** Returns the readings as received, in time order; with `limit`, only the first ones. */
export async function listRawReadings(
  database: Database,
  unitId: string,
  metric: Metric,
  range: Interval,
  limit?: number,
): Promise<Reading[]> {
  const { packed } = await queryRow<{ packed: Buffer }>(
    database,
    `select ${PACKED_READINGS} as packed from (
       select ts, value from readings
       where series_id = (select id from series where unit_id = $1 and metric = $2)
         and ts >= $3 and ts < $4
       order by ts limit $5) reading`,
    [unitId, metric, new Date(range.start), new Date(range.end), limit],
  );
  return unpackReadings(packed);
}

export interface SeriesRange {
  seriesId: number;
  range: Interval;
}

/** Expands the parameters of `listSeriesRangeParameters` into the rows of `request`. */
export const SERIES_RANGES_SQL = `unnest($1::integer[], $2::timestamptz[], $3::timestamptz[])
  with ordinality as request (series_id, start_ts, end_ts, position)`;

export function listSeriesRangeParameters(requests: SeriesRange[]): unknown[] {
  return [
    requests.map(({ seriesId }) => seriesId),
    requests.map(({ range }) => new Date(range.start)),
    requests.map(({ range }) => new Date(range.end)),
  ];
}

export interface ReadingWindow extends SeriesRange {
  before: Reading[];
  readings: Reading[];
  /** What follows `readings`, also when they are truncated. */
  after: Reading[];
  isTruncated: boolean;
}

const MAX_READINGS_PER_QUERY = 200_000;

// The row limit spares the first 3 hours, so that every window gets past a register's lookahead.
const SELECT_WINDOWS = prepareStatement(`
  select body.packed as readings, body.limited_count = $5 as "isTruncated",
    (select ${PACKED_READINGS} from (
      select ts, value from readings where series_id = request.series_id and ts < start_ts
      order by ts desc limit $4) earlier) as before,
    (select ${PACKED_READINGS} from (
      select ts, value from readings
      where series_id = request.series_id and ts > coalesce(body.last_ts, start_ts)
      order by ts limit $4) later) as after
  from ${SERIES_RANGES_SQL}
  cross join lateral (select least(end_ts, start_ts + interval '3 hours') as limit_ts) bounds
  cross join lateral (
    select ${PACKED_READINGS} as packed, max(ts) as last_ts,
      count(*) filter (where ts >= limit_ts) as limited_count
    from (
      select ts, value from readings
      where series_id = request.series_id and ts >= start_ts and ts < limit_ts
      union all
      (select ts, value from readings
       where series_id = request.series_id and ts >= limit_ts and ts < end_ts order by ts limit $5)
    ) inside) body
  order by position`);

/** Loads a bounded first part of each non-empty range, and `neighborCount` readings on each side. */
export async function loadReadingWindows(
  database: Database,
  requests: SeriesRange[],
  neighborCount: number,
): Promise<ReadingWindow[]> {
  type Row = Record<'before' | 'readings' | 'after', Buffer> & { isTruncated: boolean };
  const rows = await queryRows<Row>(database, SELECT_WINDOWS, [
    ...listSeriesRangeParameters(requests),
    neighborCount,
    Math.ceil(MAX_READINGS_PER_QUERY / requests.length),
  ]);
  return rows.map((row, index) => ({
    ...requests[index]!,
    before: unpackReadings(row.before),
    readings: unpackReadings(row.readings),
    after: unpackReadings(row.after),
    isTruncated: row.isTruncated,
  }));
}
