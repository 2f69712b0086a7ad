import { api } from '@watthall/core/endpoints';
import { countRowsPerLocation, listReadingMetrics } from '@watthall/core/reports/requirements';
import type { GapList } from '@watthall/core/reports/responses/common';
import type { OptionalRangeQuery, ReportKind, ReportQuery } from '@watthall/core/reports/schemas';

import type { MemberCaller } from '../../lib/authentication';
import type { ServerContext } from '../../lib/context';
import { defineRoute } from '../../lib/routes';
import { resolveLocationIds, resolveSourceLocationId } from '../../lib/scope';
import { loadGaps } from './gapQueries';
import { listSamples } from './samples';
import {
  deleteSavedReport,
  insertSavedReport,
  listSavedReports,
  replaceSavedReport,
} from './savedReports';
import { runInReportScope, type ReportScope } from './scope';
import {
  loadCo2Report,
  loadCustomReport,
  loadHealthReport,
  loadScorecard,
  loadSocialReport,
} from './service';
import { assertRowLimit, parseReportKind, resolveReportRange } from './validation';

type ReportLoader<Report> = (
  scope: ReportScope,
  query: ReportQuery,
  kind: ReportKind,
) => Promise<Report>;

function createReportHandler<Report>(kind: ReportKind, loadReport: ReportLoader<Report>) {
  return async (
    request: { caller: MemberCaller; query: OptionalRangeQuery },
    context: ServerContext,
  ) => {
    const locationIds = await resolveLocationIds(
      context.pool,
      request.caller.orgId,
      request.query.locationIds,
    );
    const range = await resolveReportRange(context, kind, locationIds, request.query);
    const query = { ...request.query, ...range };
    assertRowLimit(locationIds.length * countRowsPerLocation(kind, query));
    return runInReportScope(context, locationIds, listReadingMetrics(kind, query), (scope) =>
      loadReport(scope, query, kind),
    );
  };
}

function addGaps<Report>(loadReport: ReportLoader<Report>): ReportLoader<Report & GapList> {
  return async (scope, query, kind) => ({
    ...(await loadReport(scope, query, kind)),
    ...(await loadGaps(scope, query, listReadingMetrics(kind, query))),
  });
}

export const reportRoutes = [
  defineRoute(api.reports.scorecard, createReportHandler('scorecard', addGaps(loadScorecard))),
  defineRoute(api.reports.co2, createReportHandler('co2', addGaps(loadCo2Report))),
  defineRoute(api.reports.health, createReportHandler('health', loadHealthReport)),
  defineRoute(api.reports.social, createReportHandler('social', loadSocialReport)),
  defineRoute(api.reports.custom, createReportHandler('custom', addGaps(loadCustomReport))),

  defineRoute(api.reports.listSamples, async ({ caller, params, query }, context) => {
    const kind = parseReportKind(params.kind);
    const locationIds = await resolveLocationIds(context.pool, caller.orgId, query.locationIds);
    if (query.sourceId) await resolveSourceLocationId(context.pool, caller.orgId, query.sourceId);
    const range = await resolveReportRange(context, kind, locationIds, query);
    return runInReportScope(context, locationIds, listReadingMetrics(kind, query), (scope) =>
      listSamples(scope, kind, { ...query, ...range }),
    );
  }),

  defineRoute(api.savedReports.list, ({ caller }, { pool }) =>
    listSavedReports(pool, caller.orgId),
  ),

  defineRoute(api.savedReports.create, ({ caller, body }, { pool }) =>
    insertSavedReport(pool, caller.orgId, body),
  ),

  defineRoute(api.savedReports.replace, ({ caller, params, body }, { pool }) =>
    replaceSavedReport(pool, caller.orgId, params.id, body),
  ),

  defineRoute(api.savedReports.delete, ({ params }, { pool }) =>
    deleteSavedReport(pool, params.id),
  ),
];
