import { api } from '@watthall/core/endpoints';
import { countMonths } from '@watthall/core/reports/periods';
import { PARTNER_PACK_METRICS } from '@watthall/core/reports/requirements';

import { defineRoute } from '../../lib/routes';
import { resolveLocationIds } from '../../lib/scope';
import { runInReportScope } from '../reports/scope';
import { assertRowLimit } from '../reports/validation';
import { getProgressPct } from './progress';
import { loadReadinessIssues } from './readiness';
import { sendPartnerPack, sendReportCsv } from './service';

export const exportRoutes = [
  defineRoute(api.reports.export, sendReportCsv),

  defineRoute(api.partnerPack.download, sendPartnerPack),

  defineRoute(api.partnerPack.getReadiness, async ({ caller, query }, context) => {
    const locationIds = await resolveLocationIds(context.pool, caller.orgId, query.locationIds);
    assertRowLimit(locationIds.length * countMonths(query));
    const issues = await runInReportScope(context, locationIds, PARTNER_PACK_METRICS, (scope) =>
      loadReadinessIssues(scope, query),
    );
    return { issues };
  }),

  defineRoute(api.partnerPack.getProgress, async ({ caller, query }, { pool }) => ({
    progressPct: await getProgressPct(pool, caller.orgId, query.exportId),
  })),
];
