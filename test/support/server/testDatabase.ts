import { randomBytes } from 'node:crypto';

import dotenv from 'dotenv';

import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../../dev/server/database';

dotenv.config();

/** Creates an empty database beside the one that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `watthall_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await ensureDatabase(url);
  return { name, url, drop: () => dropDatabase(url) };
}
