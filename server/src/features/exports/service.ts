import { pipeline } from 'node:stream/promises';

import type { api } from '@watthall/core/endpoints';
import { buildFileName } from '@watthall/core/exports/fileName';
import { countMonths } from '@watthall/core/reports/periods';
import { listReadingMetrics } from '@watthall/core/reports/requirements';

import type { ServerContext } from '../../lib/context';
import type { RouteRequest } from '../../lib/routes';
import { refreshHistory } from '../history/refresh';
import { runInSnapshot } from '../reports/scope';
import { assertRowLimit, parseReportKind, resolveReportRange } from '../reports/validation';
import { runInConsistentScope } from './consistentScope';
import { runDownload } from './download';
import { listPackEntries } from './packEntries';
import { createProgressRecorder } from './progress';
import { encodeReportCsv } from './reportCsv';
import { writeZipWithChecksums } from './zipWriter';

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
