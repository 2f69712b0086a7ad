import { buildCo2Report } from '@watthall/core/reports/co2';
import { buildCustomReport } from '@watthall/core/reports/custom';
import { buildHealthReport } from '@watthall/core/reports/health';
import { getMonth, getYear, listYears } from '@watthall/core/reports/periods';
import type { ReportQuery } from '@watthall/core/reports/schemas';
import {
  buildScorecard,
  getScorecardRange,
  listScorecardSplitDates,
} from '@watthall/core/reports/scorecard';
import { buildSocialReport } from '@watthall/core/reports/social';
import { getDayInterval, getLocalDate } from '@watthall/core/time/zone';

import { listClosedIntervals } from '../history/service';
import { listSocialRecords } from '../social/queries';
import { loadCustomCells } from './customCells';
import { loadEnergy, loadEnergyAndMixes } from './energyQueries';
import { loadHealth } from './healthQueries';
import type { ReportScope } from './scope';

// The JSON reports, the CSV exports and the partner pack all take their figures from here.

export async function loadScorecard(scope: ReportScope, query: ReportQuery) {
  const month = getMonth(query.to);
  const energy = await loadEnergy(scope, getScorecardRange(month), ({ timeZone }) =>
    listScorecardSplitDates(month, getLocalDate(scope.now, timeZone)),
  );
  return buildScorecard(energy, month, scope.now);
}

export async function loadCo2Report(scope: ReportScope, query: ReportQuery) {
  return buildCo2Report(await loadEnergyAndMixes(scope, query));
}

export async function loadHealthReport(scope: ReportScope, query: ReportQuery) {
  return buildHealthReport(await loadHealth(scope, query, query.standard), query.standard);
}

export async function loadSocialReport({ database, locations }: ReportScope, query: ReportQuery) {
  const years = listYears(query);
  const locationIds = locations.map(({ id }) => id);
  const records = await listSocialRecords(database, locationIds, [
    getYear(query.from) - 1,
    ...years,
  ]);
  return buildSocialReport(locations, records, years);
}

/** Several locations have different hours, and a longer interval spans open and closed time. */
function listShadedIntervals({ locations }: ReportScope, { from, to, interval }: ReportQuery) {
  const [location] = locations;
  if (!location || locations.length > 1 || interval !== 'hour') return [];
  const { start } = getDayInterval(from, location.timeZone);
  const { end } = getDayInterval(to, location.timeZone);
  return listClosedIntervals(location, { start, end });
}

export async function loadCustomReport(scope: ReportScope, query: ReportQuery) {
  return {
    ...buildCustomReport(await loadCustomCells(scope, query)),
    closedIntervals: listShadedIntervals(scope, query),
  };
}
