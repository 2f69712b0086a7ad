import { dateRangeSchema } from '@watthall/core/api/fields';
import { getPresetRange, type DateRange } from '@watthall/core/reports/periods';
import { getReportRange } from '@watthall/core/reports/requirements';
import {
  MAX_REPORT_ROWS,
  REPORT_KINDS,
  reportRangeSchema,
  type ReportKind,
} from '@watthall/core/reports/schemas';
import { getLocalDate } from '@watthall/core/time/zone';

import type { ServerContext } from '../../lib/context';
import { ApiError, parseInput } from '../../lib/errors';
import { listLocations } from '../locations/queries';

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
      'Narrow locationIds, from, to or interval, or use the CSV export, which has no row limit',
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
