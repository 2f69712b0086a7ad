import type { Metric } from '@watthall/core/readings/metrics';
import type { Reading } from '@watthall/core/readings/reading';
import { groupBy } from '@watthall/core/reports/groupBy';
import type pg from 'pg';

import { UPDATE_LAST_SEEN_SQL, type ControllerCaller } from '../../lib/controllerKeys';
import { prepareStatement, type Database } from '../../lib/database';
import { getMetricGroup } from '../history/rollup/tasks';
import { encodeFloat8Array } from './binaryArray';

export interface SeriesReading extends Reading {
  seriesId: number;
  locationId: string;
  metric: Metric;
}

/** Expands the three parameters of `encodeReadings`, which start at `position`. */
function buildReadingsSql(position: number): string {
  return `select unnest($${position}::float8[]),
    to_timestamp(unnest($${position + 1}::float8[]) / 1000), unnest($${position + 2}::float8[])`;
}

function encodeReadings(readings: SeriesReading[]): Buffer[] {
  return [
    encodeFloat8Array(readings.map(({ seriesId }) => seriesId)),
    encodeFloat8Array(readings.map(({ ts }) => ts)),
    encodeFloat8Array(readings.map(({ value }) => value)),
  ];
}

/** `$7` is the result of `encodeDirtyRanges`. */
const INSERT_DIRTY_RANGES_SQL = `
  insert into dirty_ranges
    (location_id, metric_group, stage, series_ids, start_ts, end_ts, received_at)
  select "locationId", "metricGroup", 'received', "seriesIds",
    to_timestamp(start / 1000), to_timestamp("end" / 1000), now()
  from json_to_recordset($7) as range
    ("locationId" uuid, "metricGroup" text, "seriesIds" integer[], start float8, "end" float8)`;

function encodeDirtyRanges(readings: SeriesReading[]): string {
  const ranges = [];
  for (const [locationId, locationReadings] of groupBy(readings, (item) => item.locationId)) {
    const groups = groupBy(locationReadings, ({ metric }) => getMetricGroup(metric));
    for (const [metricGroup, group] of groups) {
      ranges.push({
        locationId,
        metricGroup,
        seriesIds: [...new Set(group.map(({ seriesId }) => seriesId))],
        start: group.reduce((start, { ts }) => Math.min(start, ts), Infinity),
        end: group.reduce((end, { ts }) => Math.max(end, ts + 1), -Infinity),
      });
    }
  }
  return JSON.stringify(ranges);
}

/** Sorts by series and time, and keeps the greatest of the values that share both. */
function sortAndDeduplicate(readings: SeriesReading[]): SeriesReading[] {
  const sorted = readings.toSorted(
    (left, right) =>
      left.seriesId - right.seriesId || left.ts - right.ts || left.value - right.value,
  );
  return sorted.filter(({ seriesId, ts }, index) => {
    const next = sorted[index + 1];
    return seriesId !== next?.seriesId || ts !== next.ts;
  });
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
export async function upsertReadings(database: Database, readings: SeriesReading[]): Promise<void> {
  if (readings.length === 0) return;
  const sorted = sortAndDeduplicate(readings);
  const latest = sorted.filter(({ seriesId }, index) => seriesId !== sorted[index + 1]?.seriesId);
  await database.query(UPSERT_READINGS, [
    ...encodeReadings(sorted),
    ...encodeReadings(latest),
    encodeDirtyRanges(sorted),
  ]);
}

// A reading that is newer than its series' latest cannot be stored yet, so it needs no conflict check.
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
  readings: SeriesReading[],
): Promise<boolean> {
  const seriesCount = new Set(readings.map(({ seriesId }) => seriesId)).size;
  if (seriesCount === 0 || seriesCount < readings.length) return false;
  const sorted = sortAndDeduplicate(readings);
  const { rowCount } = await pool.query(APPEND_READINGS, [
    sender.keyHash,
    sender.serial,
    sender.configVersion,
    ...encodeReadings(sorted),
    encodeDirtyRanges(sorted),
  ]);
  return rowCount === readings.length;
}
