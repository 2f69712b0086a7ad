import type { Alert, AlertKind } from '@watthall/core/alerts/schemas';
import type { Page } from '@watthall/core/api/fields';
import { z } from 'zod';

import type { MemberCaller } from '../../lib/authentication';
import { queryRow, queryRows, type Database } from '../../lib/database';
import { createPage, parseCursor, type PageQuery } from '../../lib/pages';
import { formatTimestamp } from '../../lib/timestamps';

export interface NewAlert extends Pick<
  Alert,
  'kind' | 'locationId' | 'subjectId' | 'subjectName' | 'reading'
> {
  eventId: string;
  ts: Date;
}

export function buildAlert(
  kind: AlertKind,
  subject: { id: string; name: string; locationId: string },
  event: { id: string; occurredAt: Date; reading?: Alert['reading'] },
): NewAlert {
  return {
    kind,
    locationId: subject.locationId,
    subjectId: subject.id,
    subjectName: subject.name,
    eventId: event.id,
    ts: event.occurredAt,
    reading: event.reading ?? null,
  };
}

/** An event that has already raised its alert raises no second one. */
export async function insertAlerts(
  database: Database,
  orgId: string,
  alerts: NewAlert[],
): Promise<void> {
  if (alerts.length === 0) return;
  const oldestFirst = alerts.toSorted((left, right) => left.ts.getTime() - right.ts.getTime());
  await database.query(
    `insert into alerts (org_id, location_id, event_id, kind, ts, subject_id, subject_name, reading)
     select $1, alert.* from jsonb_to_recordset($2) as alert("locationId" uuid, "eventId" uuid,
       kind text, ts timestamptz, "subjectId" uuid, "subjectName" text, reading jsonb)
     on conflict do nothing`,
    [orgId, JSON.stringify(oldestFirst)],
  );
}

const IS_UNREAD_SQL = 'alerts.id > (select last_read_alert_id from users where id = $2)';

const cursorSchema = z.string().regex(/^\d{1,15}$/);

export async function listAlerts(
  database: Database,
  { orgId, userId }: MemberCaller,
  kinds: AlertKind[],
  query: PageQuery,
): Promise<Page<Alert>> {
  const rows = await queryRows<Omit<Alert, 'ts'> & { ts: Date; timeZone: string }>(
    database,
    `select alerts.id, kind, ts, location_id as "locationId", name as "locationName",
       time_zone as "timeZone", subject_id as "subjectId", subject_name as "subjectName", reading,
       ${IS_UNREAD_SQL} as unread
     from alerts join locations on locations.id = location_id
     where alerts.org_id = $1 and kind = any($3) and ($4::bigint is null or alerts.id < $4)
     order by alerts.id desc limit $5`,
    [orgId, userId, kinds, parseCursor(query, cursorSchema), query.limit + 1],
  );
  const alerts = rows.map(({ timeZone, ...row }) => ({
    ...row,
    ts: formatTimestamp(row.ts, timeZone),
  }));
  return createPage(alerts, query.limit);
}

export async function countUnreadAlerts(
  database: Database,
  { orgId, userId }: MemberCaller,
  kinds: AlertKind[],
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `select count(*) from alerts where org_id = $1 and kind = any($3) and ${IS_UNREAD_SQL}`,
    [orgId, userId, kinds],
  );
  return count;
}

/** The marker never moves back, nor past the newest alert, which would hide future ones. */
export async function advanceReadMarker(
  database: Database,
  { orgId, userId }: MemberCaller,
  lastReadId: number,
): Promise<void> {
  await database.query(
    `update users set last_read_alert_id = greatest(
       last_read_alert_id, (select max(id) from alerts where org_id = $1 and id <= $3))
     where id = $2`,
    [orgId, userId, lastReadId],
  );
}
