import type { SocialEntry, SocialRecord } from '@watthall/core/social/schemas';
import type pg from 'pg';

import { queryRows, type Database } from '../../lib/database';

/** Without `years`, the records of all years. */
export function listSocialRecords(
  database: Database,
  locationIds: string[],
  years?: number[],
): Promise<SocialRecord[]> {
  return queryRows<SocialRecord>(
    database,
    `select location_id as "locationId", year, category, indicator, value, version
     from social_records
     where location_id = any($1) and ($2::integer[] is null or year = any($2))
     order by location_id, year, category, indicator`,
    [locationIds, years],
  );
}

export async function replaceSocialRecords(
  client: pg.PoolClient,
  locationId: string,
  year: number,
  entries: (SocialEntry & Pick<SocialRecord, 'version'>)[],
): Promise<void> {
  await client.query('delete from social_records where location_id = $1 and year = $2', [
    locationId,
    year,
  ]);
  await client.query(
    `insert into social_records (location_id, year, category, indicator, value, version)
     select $1, $2, category, indicator, value, version
     from jsonb_to_recordset($3)
       as entry (category text, indicator text, value jsonb, version integer)`,
    [locationId, year, JSON.stringify(entries)],
  );
}
