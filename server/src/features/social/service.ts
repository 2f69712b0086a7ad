import {
  socialYearInputSchema,
  type SocialRecord,
  type SocialYearInput,
} from '@watthall/core/social/schemas';
import type pg from 'pg';

import { acquireTransactionLock, runInTransaction } from '../../lib/database';
import { parseInput } from '../../lib/errors';
import { listSocialRecords, replaceSocialRecords } from './queries';

/** Returns all records of the year. */
export function saveSocialYear(
  pool: pg.Pool,
  locationId: string,
  { year, category, records }: SocialYearInput,
): Promise<SocialRecord[]> {
  return runInTransaction(pool, async (client) => {
    await acquireTransactionLock(client, `social:${locationId}`);
    const storedRecords = await listSocialRecords(client, [locationId], [year]);
    const keptRecords = category
      ? storedRecords.filter((record) => record.category !== category)
      : [];
    // The counts of one category must also agree with those that stay.
    const merged = parseInput(
      socialYearInputSchema,
      { year, records: [...records, ...keptRecords] },
      'body',
    );
    await replaceSocialRecords(client, locationId, year, merged.records);
    return listSocialRecords(client, [locationId], [year]);
  });
}
