import type pg from 'pg';

import { queryRows } from '../../lib/database';

const BATCH_ROW_COUNT = 50_000;

const DELETE_OLDEST_READINGS = `
  delete from readings where series_id = $1 and ts < coalesce(
    (select ts from readings where series_id = $1 order by ts offset $2 limit 1), 'infinity')`;

/**
 * Deletes a deleted location's raw readings in short transactions; everything else cascades from
 * its row. Returns false when `signal` aborts first.
 */
export async function purgeLocationReadings(
  pool: pg.Pool,
  locationId: string,
  signal: AbortSignal,
): Promise<boolean> {
  const seriesRows = await queryRows<{ id: number }>(
    pool,
    'select series.id from series join units on units.id = unit_id where location_id = $1',
    [locationId],
  );
  for (const { id } of seriesRows) {
    let rowCount: number | null;
    do {
      if (signal.aborted) return false;
      ({ rowCount } = await pool.query(DELETE_OLDEST_READINGS, [id, BATCH_ROW_COUNT]));
    } while (rowCount === BATCH_ROW_COUNT);
  }
  return true;
}
