import type { Metric } from '@watthall/core/readings/metrics';
import type { Reading } from '@watthall/core/readings/reading';
import { groupBy } from '@watthall/core/reports/groupBy';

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

// Of two values for one timestamp the greater one wins, whichever arrives first.
// Rows are locked in key order, readings before latest_readings, so concurrent calls cannot deadlock.
const INSERT_READINGS = prepareStatement(`
  with latest as (
    insert into latest_readings (series_id, ts, value)
    select unnest($4::float8[]), to_timestamp(unnest($5::float8[]) / 1000), unnest($6::float8[])
    on conflict (series_id) do update set ts = excluded.ts, value = excluded.value
    where (excluded.ts, excluded.value) > (latest_readings.ts, latest_readings.value)
  ), dirty as (
    insert into dirty_ranges
      (location_id, metric_group, stage, series_ids, start_ts, end_ts, received_at)
    select "locationId", "metricGroup", 'received', "seriesIds",
      to_timestamp(start / 1000), to_timestamp("end" / 1000), now()
    from json_to_recordset($7) as range
      ("locationId" uuid, "metricGroup" text, "seriesIds" integer[], start float8, "end" float8)
  )
  insert into readings (series_id, ts, value)
  select unnest($1::float8[]), to_timestamp(unnest($2::float8[]) / 1000), unnest($3::float8[])
  on conflict (series_id, ts) do update set value = excluded.value
  where excluded.value > readings.value`);

function encodeColumns(batches: Pick<SeriesBatch, 'seriesId' | 'readings'>[]): Buffer[] {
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

function listDirtyRanges(batches: SeriesBatch[]) {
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
  return ranges;
}

/** Inserts the readings, keeps the latest values and marks the ranges dirty, in one statement. */
export async function insertReadings(database: Database, batches: SeriesBatch[]): Promise<void> {
  if (batches.length === 0) return;
  const sorted = batches.toSorted((left, right) => left.seriesId - right.seriesId);
  const latest = sorted.map(({ seriesId, readings }) => ({
    seriesId,
    readings: readings.slice(-1),
  }));
  await database.query(INSERT_READINGS, [
    ...encodeColumns(sorted),
    ...encodeColumns(latest),
    JSON.stringify(listDirtyRanges(sorted)),
  ]);
}
