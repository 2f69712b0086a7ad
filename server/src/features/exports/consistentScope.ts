import type { DateRange } from '@watthall/core/reports/periods';
import { PARTNER_PACK_METRICS } from '@watthall/core/reports/requirements';
import { DAY_MS, MINUTE_MS } from '@watthall/core/time/durations';

import type { ServerContext } from '../../lib/context';
import { queryRow } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { refreshHistory } from '../history/refresh';
import { getMetricGroup } from '../history/rollup/tasks';
import { runInSnapshot, type ReportScope } from '../reports/scope';

const MAX_SNAPSHOT_ATTEMPTS = 3;

/** Live readings arrive all the time, so those of the last minutes may be pending in a snapshot. */
const MAX_PENDING_AGE_MS = 5 * MINUTE_MS;

/** Whether late readings or a change of settings got into the snapshot after the rollup. */
async function hasPendingHistory(
  { database, locations, now }: ReportScope,
  range: DateRange,
): Promise<boolean> {
  // In every time zone, the range has ended two days after the UTC midnight of its last date.
  const cutoff = Math.min(now - MAX_PENDING_AGE_MS, Date.parse(range.to) + 2 * DAY_MS);
  const { exists } = await queryRow<{ exists: boolean }>(
    database,
    `select exists (
       select from dirty_ranges
       where location_id = any($1) and metric_group = any($2) and (start_ts is null or start_ts < $3)
     )`,
    [locations.map(({ id }) => id), PARTNER_PACK_METRICS.map(getMetricGroup), new Date(cutoff)],
  );
  return exists;
}

/** Runs `callback` on a snapshot in which settings, raw readings and figures agree. */
export async function runInConsistentScope(
  context: ServerContext,
  locationIds: string[],
  range: DateRange,
  callback: (scope: ReportScope) => Promise<void>,
): Promise<void> {
  for (let attempt = 0; attempt < MAX_SNAPSHOT_ATTEMPTS; attempt += 1) {
    await refreshHistory(context.pool, locationIds, PARTNER_PACK_METRICS);
    const hasRun = await runInSnapshot(context, locationIds, async (scope) => {
      if (await hasPendingHistory(scope, range)) return false;
      await callback(scope);
      return true;
    });
    if (hasRun) return;
  }
  const message = `Readings up to ${range.to} are still being uploaded; retry when the upload has finished`;
  throw new ApiError(409, 'historyUpdating', message);
}
