import {
  socialYearInputSchema,
  type SocialRecord,
  type SocialYearInput,
} from '@watthall/core/social/schemas';
import { getCategoryVersion } from '@watthall/core/social/versions';
import type pg from 'pg';

import { acquireTransactionLock, runInTransaction } from '../../lib/database';
import { ApiError, parseInput } from '../../lib/errors';
import { assertCurrentVersion } from '../../lib/versions';
import { listSocialRecords, replaceSocialRecords } from './queries';

/** Returns all records of the year. */
export function saveSocialYear(
  pool: pg.Pool,
  locationId: string,
  { year, category, records }: SocialYearInput,
  expectedVersion: number | undefined,
): Promise<SocialRecord[]> {
  if (expectedVersion !== undefined && !category) {
    const message = 'version requires a category, because each category has its own version';
    throw new ApiError(400, 'invalid', message);
  }
  return runInTransaction(pool, async (client) => {
    await acquireTransactionLock(client, `social:${locationId}`);
    const storedRecords = await listSocialRecords(client, [locationId], [year]);
    if (category) {
      assertCurrentVersion(
        { version: getCategoryVersion(storedRecords, category) },
        expectedVersion,
      );
    }
    const keptRecords = category
      ? storedRecords.filter((record) => record.category !== category)
      : [];
    // The counts of one category must also agree with those that stay.
    parseInput(socialYearInputSchema, { year, records: [...records, ...keptRecords] }, 'body');
    const newRecords = records.map((record) => ({
      ...record,
      version: getCategoryVersion(storedRecords, record.category) + 1,
    }));
    await replaceSocialRecords(client, locationId, year, [...newRecords, ...keptRecords]);
    return listSocialRecords(client, [locationId], [year]);
  });
}
