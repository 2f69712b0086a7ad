import type { CsvFormat } from '@watthall/core/exports/csvFormat';
import { listHealthRows } from '@watthall/core/exports/packRows';
import { TABLES, type TableColumn, type TableRow } from '@watthall/core/exports/tables';
import { buildCustomRow } from '@watthall/core/reports/custom';
import { splitByMonth, splitByYear, type DateRange } from '@watthall/core/reports/periods';
import type { ReportKind, ReportQuery } from '@watthall/core/reports/schemas';

import { loadCustomCells } from '../reports/customCells';
import type { ReportScope } from '../reports/scope';
import {
  loadCo2Report,
  loadHealthReport,
  loadScorecard,
  loadSocialReport,
} from '../reports/service';
import { encodeCsv } from './csvWriter';

type RowLoaders = {
  [Kind in ReportKind]: (scope: ReportScope, query: ReportQuery) => Promise<TableRow<Kind>[]>;
};

const ROW_LOADERS: RowLoaders = {
  scorecard: async (scope, query) => (await loadScorecard(scope, query)).rows,
  co2: async (scope, query) => (await loadCo2Report(scope, query)).rows,
  health: async (scope, query) => listHealthRows(await loadHealthReport(scope, query), query),
  social: async (scope, query) => (await loadSocialReport(scope, query)).rows,
  custom: async (scope, query) => (await loadCustomCells(scope, query)).map(buildCustomRow),
};

/** A custom report can have millions of rows, so it is loaded a month or a year at a time. */
function listBatchRanges(kind: ReportKind, query: ReportQuery): DateRange[] {
  if (kind !== 'custom') return [query];
  return query.interval === 'hour' ? splitByMonth(query) : splitByYear(query);
}

export function encodeReportCsv<Kind extends ReportKind>(
  scope: ReportScope,
  kind: Kind,
  query: ReportQuery,
  format: CsvFormat,
): AsyncIterable<Buffer> {
  async function* loadBatches() {
    for (const location of scope.locations) {
      for (const { from, to } of listBatchRanges(kind, query)) {
        yield await ROW_LOADERS[kind]({ ...scope, locations: [location] }, { ...query, from, to });
      }
    }
  }
  return encodeCsv<TableColumn<Kind>>(TABLES[kind], loadBatches(), format);
}
