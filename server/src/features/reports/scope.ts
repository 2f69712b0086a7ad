import type { Location } from '@watthall/core/locations/schemas';
import type { Metric } from '@watthall/core/readings/metrics';

import { createConnectionLimit } from '../../lib/connectionLimit';
import type { ServerContext } from '../../lib/context';
import { runInTransaction, type Database } from '../../lib/database';
import { refreshHistory } from '../history/refresh';
import { listLocations } from '../locations/queries';

/** The inputs from which every figure of one response is calculated. */
export interface ReportScope {
  /** One snapshot: later writes are invisible. */
  database: Database;
  /** In name order. */
  locations: Location[];
  now: number;
}

const MAX_CONCURRENT_REPORTS = 4;

const runWithinLimit = createConnectionLimit(MAX_CONCURRENT_REPORTS);

/** Reads what is rolled up; call `refreshHistory` first. */
export function runInSnapshot<Result>(
  { pool, clock }: ServerContext,
  locationIds: string[],
  callback: (scope: ReportScope) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (database) => {
    // Compiling a plan with many small index scans takes longer than running it.
    await database.query(
      'set transaction isolation level repeatable read, read only; set local jit = off',
    );
    const locations = await listLocations(database, locationIds);
    return callback({ database, locations, now: clock.now() });
  });
}

/** Rolls up the pending readings of `metrics`, then queues `callback` to run on a snapshot. */
export async function runInReportScope<Result>(
  context: ServerContext,
  locationIds: string[],
  metrics: readonly Metric[],
  callback: (scope: ReportScope) => Promise<Result>,
): Promise<Result> {
  await refreshHistory(context.pool, locationIds, metrics);
  return runWithinLimit(context.pool, () => runInSnapshot(context, locationIds, callback));
}
