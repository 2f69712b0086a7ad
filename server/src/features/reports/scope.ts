import { dateRangeSchema } from '@watthall/core/api/fields';
import type { Location } from '@watthall/core/locations/schemas';
import type { Metric } from '@watthall/core/readings/metrics';
import { getPresetRange, type DateRange } from '@watthall/core/reports/periods';
import { getReportRange } from '@watthall/core/reports/requirements';
import {
  MAX_REPORT_ROWS,
  REPORT_KINDS,
  reportRangeSchema,
  type ReportKind,
} from '@watthall/core/reports/schemas';
import { getLocalDate } from '@watthall/core/time/zone';

import { createConnectionLimit } from '../../lib/connectionLimit';
import type { ServerContext } from '../../lib/context';
import { runInTransaction, type Database } from '../../lib/database';
import { ApiError, parseInput } from '../../lib/errors';
import { refreshHistory } from '../history/refresh';
import { listLocations } from '../locations/queries';

/** What every figure of one response is worked out from. */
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

/** The dates of a report. The scorecard takes the whole month of `to`, and by default this month. */
export async function resolveReportRange(
  { pool, clock }: ServerContext,
  kind: ReportKind,
  locationIds: string[],
  { from, to }: Partial<DateRange>,
): Promise<DateRange> {
  if (kind !== 'scorecard') return parseInput(reportRangeSchema, { from, to }, 'query');
  if (from || to) {
    const range = parseInput(dateRangeSchema, { from: from ?? to, to: to ?? from }, 'query');
    return getReportRange(kind, range);
  }
  const [firstLocation] = await listLocations(pool, locationIds.slice(0, 1));
  return getPresetRange('thisMonth', getLocalDate(clock.now(), firstLocation?.timeZone ?? 'UTC'));
}

export function assertRowLimit(rowCount: number): void {
  if (rowCount <= MAX_REPORT_ROWS) return;
  throw new ApiError(
    413,
    'reportTooLarge',
    `The report needs ${rowCount} rows, above the limit of ${MAX_REPORT_ROWS}. ` +
      'Narrow locationIds, from, to or interval, or use the CSV export, which has no limit',
    { details: { rowCount, limit: MAX_REPORT_ROWS } },
  );
}

export function parseReportKind(name: string): ReportKind {
  const kind = REPORT_KINDS.find((candidate) => candidate === name);
  if (kind) return kind;
  throw new ApiError(
    404,
    'notFound',
    `Unknown report kind "${name}"; expected one of ${REPORT_KINDS.join(', ')}`,
  );
}
