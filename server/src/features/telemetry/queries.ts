import type { Metric } from '@watthall/core/readings/metrics';
import type { Reading } from '@watthall/core/readings/reading';
import { groupBy } from '@watthall/core/reports/groupBy';
import type pg from 'pg';

import { UPDATE_LAST_SEEN_SQL, type ControllerCaller } from '../../lib/controllerKeys';
import { prepareStatement, type Database } from '../../lib/database';
import { getMetricGroup } from '../history/rollup/tasks';
import { encodeFloat8Array } from './binaryArray';

export interface SeriesBatch {
  seriesId: number;
  locationId: string;
  metric: Metric;
  /** In time order, with distinct timestamps, and not empty. */
  readings: Reading[];
}

/** Expands the three parameters of `encodeReadings`, which start at `position`. */
function buildReadingsSql(position: number): string {
  return `select unnest($${position}::float8[]),
    to_timestamp(unnest($${position + 1}::float8[]) / 1000), unnest($${position + 2}::float8[])`;
}

function encodeReadings(batches: Pick<SeriesBatch, 'seriesId' | 'readings'>[]): Buffer[] {
  const seriesIds: number[] = [];
  const timestamps: number[] = [];
  const values: number[] = [];
  for (const { seriesId, readings } of batches) {
    for (const { ts, value } of readings) {
      seriesIds.push(seriesId);
      timestamps.push(ts);
      values.push(value);
    }
  }
  return [seriesIds, timestamps, values].map(encodeFloat8Array);
}

/** `$7` is the result of `encodeDirtyRanges`. */
const INSERT_DIRTY_RANGES_SQL = `
  insert into dirty_ranges
    (location_id, metric_group, stage, series_ids, start_ts, end_ts, received_at)
  select "locationId", "metricGroup", 'received', "seriesIds",
    to_timestamp(start / 1000), to_timestamp("end" / 1000), now()
  from json_to_recordset($7) as range
    ("locationId" uuid, "metricGroup" text, "seriesIds" integer[], start float8, "end" float8)`;

function encodeDirtyRanges(batches: SeriesBatch[]): string {
  const ranges = [];
  for (const [locationId, locationBatches] of groupBy(batches, (batch) => batch.locationId)) {
    const groups = groupBy(locationBatches, (batch) => getMetricGroup(batch.metric));
    for (const [metricGroup, group] of groups) {
      ranges.push({
        locationId,
        metricGroup,
        seriesIds: group.map(({ seriesId }) => seriesId),
        start: Math.min(...group.map(({ readings }) => readings[0]!.ts)),
        end: Math.max(...group.map(({ readings }) => readings.at(-1)!.ts)) + 1,
      });
    }
  }
  return JSON.stringify(ranges);
}

function sortBySeries(batches: SeriesBatch[]): SeriesBatch[] {
  return batches.toSorted((left, right) => left.seriesId - right.seriesId);
}

// Both statements lock a series' row of latest_readings before they write its readings, and take
// those locks in key order, so concurrent calls cannot deadlock. Here, counting `latest` runs it first.
// Of two values for one timestamp the greater one wins, whichever arrives first.
const UPSERT_READINGS = prepareStatement(`
  with latest as (
    insert into latest_readings (series_id, ts, value) ${buildReadingsSql(4)}
    on conflict (series_id) do update set ts = excluded.ts, value = excluded.value
    where (excluded.ts, excluded.value) > (latest_readings.ts, latest_readings.value)
    returning series_id
  ), dirty as (${INSERT_DIRTY_RANGES_SQL})
  insert into readings (series_id, ts, value) ${buildReadingsSql(1)}
  from (select count(*) from latest) locked where count >= 0
  on conflict (series_id, ts) do update set value = excluded.value
  where excluded.value > readings.value`);

/** Stores any readings, keeps the latest values and marks the ranges dirty, in one statement. */
export async function upsertReadings(database: Database, batches: SeriesBatch[]): Promise<void> {
  if (batches.length === 0) return;
  const sorted = sortBySeries(batches);
  const latest = sorted.map(({ seriesId, readings }) => ({
    seriesId,
    readings: readings.slice(-1),
  }));
  await database.query(UPSERT_READINGS, [
    ...encodeReadings(sorted),
    ...encodeReadings(latest),
    encodeDirtyRanges(sorted),
  ]);
}

// A reading that is newer than its series' latest is not in the table, so it needs no conflict check.
const APPEND_READINGS = prepareStatement(`
  with seen as (${UPDATE_LAST_SEEN_SQL}), sender as (
    select from controllers
    where key_hash = $1 and serial = $2 and config_version = $3 and retired_at is null
  ), latest as (
    insert into latest_readings (series_id, ts, value) ${buildReadingsSql(4)} from sender
    on conflict (series_id) do update set ts = excluded.ts, value = excluded.value
    where excluded.ts > latest_readings.ts
    returning series_id, ts, value
  ), dirty as (${INSERT_DIRTY_RANGES_SQL} cross join sender)
  insert into readings (series_id, ts, value) select series_id, ts, value from latest`);

/**
 * Verifies `sender` and stores live readings in one round trip. Returns true if the key, serial and
 * configuration version are current, and each reading is the only one of its series and its newest.
 * After false, some of the readings may be stored.
 */
export async function appendReadings(
  pool: pg.Pool,
  sender: ControllerCaller,
  batches: SeriesBatch[],
): Promise<boolean> {
  if (batches.length === 0 || batches.some(({ readings }) => readings.length > 1)) return false;
  const sorted = sortBySeries(batches);
  const { rowCount } = await pool.query(APPEND_READINGS, [
    sender.keyHash,
    sender.serial,
    sender.configVersion,
    ...encodeReadings(sorted),
    encodeDirtyRanges(sorted),
  ]);
  return rowCount === batches.length;
}
