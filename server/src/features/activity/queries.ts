import { idSchema, type Page } from '@watthall/core/api/fields';
import type { ActivityEntry } from '@watthall/core/devices/schemas';

import { prepareStatement, queryRows, type Database } from '../../lib/database';
import { createPage, parseCursor, type PageQuery } from '../../lib/pages';

export interface ActivityRow extends Omit<ActivityEntry, 'ts' | 'until'> {
  ts: Date;
  until: Date | null;
}

const INSERT_ENTRIES = prepareStatement(`
  insert into activity_entries (id, device_id, ts, state, level, cause, until)
  select * from jsonb_to_recordset($1) as entry(
    id uuid, "deviceId" uuid, ts timestamptz, state text, level integer, cause jsonb, until timestamptz)
  on conflict do nothing`);

export async function insertActivity(database: Database, entries: ActivityRow[]): Promise<void> {
  if (entries.length > 0) await database.query(INSERT_ENTRIES, [JSON.stringify(entries)]);
}

/** Newest first. */
export async function listActivity(
  database: Database,
  deviceId: string,
  query: PageQuery,
): Promise<Page<ActivityRow>> {
  const rows = await queryRows<ActivityRow>(
    database,
    `select id, device_id as "deviceId", ts, state, level, cause, until from activity_entries
     where device_id = $1 and ($2::uuid is null or (ts, sequence_number) < (
       select ts, sequence_number from activity_entries where device_id = $1 and id = $2))
     order by ts desc, sequence_number desc limit $3`,
    [deviceId, parseCursor(query, idSchema), query.limit + 1],
  );
  return createPage(rows, query.limit);
}
