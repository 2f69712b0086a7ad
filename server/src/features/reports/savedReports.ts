import type { SavedReport, SavedReportInput } from '@watthall/core/reports/schemas';

import { queryRow, queryRows, type Database } from '../../lib/database';
import { ApiError, createNotFoundError } from '../../lib/errors';
import { resolveLocationIds } from '../../lib/scope';

const MAX_SAVED_REPORTS = 500;

const INPUT_COLUMNS =
  'name, kind, location_ids, metrics, from_date, to_date, preset, interval, standard';

const SAVED_REPORT_COLUMNS = `id, org_id as "orgId", name, kind, metrics, from_date as "from",
  to_date as "to", preset, interval, standard,
  case when location_ids is not null then array(
    select locations.id from locations
    where locations.id = any(location_ids) and deleted_at is null
    order by lower(locations.name), locations.id
  ) end as "locationIds"`;

/** The values of INPUT_COLUMNS. Throws 404 for a location outside the organization. */
async function resolveInputValues(
  database: Database,
  orgId: string,
  input: SavedReportInput,
): Promise<unknown[]> {
  const { name, kind, metrics, from, to, preset, interval, standard } = input;
  const locationIds =
    input.locationIds && (await resolveLocationIds(database, orgId, input.locationIds));
  return [name, kind, locationIds, metrics, from, to, preset, interval, standard];
}

export function listSavedReports(database: Database, orgId: string): Promise<SavedReport[]> {
  return queryRows<SavedReport>(
    database,
    `select ${SAVED_REPORT_COLUMNS} from saved_reports where org_id = $1 order by lower(name), id`,
    [orgId],
  );
}

export async function insertSavedReport(
  database: Database,
  orgId: string,
  input: SavedReportInput,
): Promise<SavedReport> {
  const { count } = await queryRow<{ count: number }>(
    database,
    'select count(*) from saved_reports where org_id = $1',
    [orgId],
  );
  if (count >= MAX_SAVED_REPORTS) {
    const message = `An organization has at most ${MAX_SAVED_REPORTS} saved reports`;
    throw new ApiError(409, 'tooManySavedReports', message, {
      details: { limit: MAX_SAVED_REPORTS },
    });
  }
  return queryRow<SavedReport>(
    database,
    `insert into saved_reports (org_id, ${INPUT_COLUMNS})
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) returning ${SAVED_REPORT_COLUMNS}`,
    [orgId, ...(await resolveInputValues(database, orgId, input))],
  );
}

export async function replaceSavedReport(
  database: Database,
  orgId: string,
  reportId: string,
  input: SavedReportInput,
): Promise<SavedReport> {
  const [report] = await queryRows<SavedReport>(
    database,
    `update saved_reports set (${INPUT_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10)
     where id = $1 returning ${SAVED_REPORT_COLUMNS}`,
    [reportId, ...(await resolveInputValues(database, orgId, input))],
  );
  if (!report) throw createNotFoundError('saved-reports', reportId);
  return report;
}

export async function deleteSavedReport(database: Database, reportId: string): Promise<void> {
  await database.query('delete from saved_reports where id = $1', [reportId]);
}
