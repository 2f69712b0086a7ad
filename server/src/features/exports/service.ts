import { pipeline } from 'node:stream/promises';

import type { api } from '@watthall/core/endpoints';
import { findReadinessIssues } from '@watthall/core/exports/readiness';
import type { ReadinessIssue } from '@watthall/core/exports/schemas';
import { buildFileName } from '@watthall/core/exports/fileName';
import { countMonths, listYears, type DateRange } from '@watthall/core/reports/periods';
import { listReadingMetrics, PARTNER_PACK_METRICS } from '@watthall/core/reports/requirements';
import type { ReportQuery } from '@watthall/core/reports/schemas';
import { DAY_MS, MINUTE_MS } from '@watthall/core/time/durations';

import type { ServerContext } from '../../lib/context';
import { queryRow } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import type { RouteRequest } from '../../lib/routes';
import { refreshHistory } from '../history/refresh';
import { getMetricGroup } from '../history/rollup/tasks';
import { loadEnergyAndMixes } from '../reports/energyQueries';
import {
  assertRowLimit,
  parseReportKind,
  resolveReportRange,
  runInSnapshot,
  type ReportScope,
} from '../reports/scope';
import { loadHealthReport } from '../reports/service';
import { listSources } from '../reports/sources';
import { listSocialRecords } from '../social/queries';
import { runDownload } from './download';
import { listPackEntries } from './packEntries';
import { createProgressRecorder } from './progress';
import { encodeReportCsv } from './reportCsv';
import { writeZipWithChecksums } from './zipWriter';

const MAX_SNAPSHOT_ATTEMPTS = 3;

/** Live readings arrive all the time, so those of the last minutes may be pending in a snapshot. */
const MAX_PENDING_AGE_MS = 5 * MINUTE_MS;

export function sendReportCsv(
  request: RouteRequest<typeof api.reports.export>,
  context: ServerContext,
): Promise<void> {
  const { response } = request;
  const kind = parseReportKind(request.params.kind);
  return runDownload(context.pool, request, async ({ locationIds, format }) => {
    const range = await resolveReportRange(context, kind, locationIds, request.query);
    const query = { ...request.query, ...range };
    await refreshHistory(context.pool, locationIds, listReadingMetrics(kind, query));
    await runInSnapshot(context, locationIds, (scope) => {
      response.attachment(buildFileName(kind, range, 'csv'));
      return pipeline(encodeReportCsv(scope, kind, query, format), response);
    });
  });
}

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
async function runInConsistentScope(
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

export function sendPartnerPack(
  request: RouteRequest<typeof api.partnerPack.download>,
  context: ServerContext,
): Promise<void> {
  const { caller, query, response } = request;
  const onProgress = createProgressRecorder(context.pool, caller.orgId, query.exportId);
  return runDownload(context.pool, request, async ({ locationIds, format }) => {
    assertRowLimit(locationIds.length * countMonths(query));
    await runInConsistentScope(context, locationIds, query, (scope) => {
      response.attachment(buildFileName('partner-pack', query, 'zip'));
      const entries = listPackEntries({ scope, query, format, onProgress });
      return writeZipWithChecksums(entries, response, new Date(scope.now));
    });
    await onProgress(1);
  });
}

export async function loadReadinessIssues(
  scope: ReportScope,
  query: ReportQuery,
): Promise<ReadinessIssue[]> {
  const energy = await loadEnergyAndMixes(scope, query);
  const overallRows = (await loadHealthReport(scope, query)).rows.filter(
    (row) => row.metric === 'overall',
  );
  const sensors = (await listSources(scope)).filter((source) => source.kind === 'sensor');
  const socialRecords = await listSocialRecords(
    scope.database,
    scope.locations.map(({ id }) => id),
    listYears(query),
  );
  return energy.flatMap((entry, index) => {
    const hasSensors = sensors.some((sensor) => sensor.location === entry.location);
    return findReadinessIssues({
      ...entry,
      air: hasSensors ? overallRows[index] : undefined,
      hasSocialData: socialRecords.some((record) => record.locationId === entry.location.id),
    });
  });
}
