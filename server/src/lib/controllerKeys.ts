import type pg from 'pg';

import { prepareStatement, queryRows } from './database';
import { ApiError } from './errors';

export interface ControllerCaller {
  controllerId: string;
  orgId: string;
  serial: string;
  keyHash: Buffer;
  /** Changes whenever the controller's units or automation change. */
  configVersion: number;
}

/**
 * For the controller whose key hash is `$1`. It writes at most every 2 s, so that a burst of calls
 * commits nothing extra.
 */
export const UPDATE_LAST_SEEN_SQL = `
  update controllers set last_seen = now()
  where id = (
    select id from controllers
    where key_hash = $1 and (last_seen is null or last_seen < now() - interval '2 seconds')
    for no key update skip locked)`;

const VERIFY_KEY = prepareStatement(`
  with seen as (${UPDATE_LAST_SEEN_SQL})
  select id as "controllerId", org_id as "orgId", serial, key_hash as "keyHash",
    config_version as "configVersion"
  from controllers where key_hash = $1 and retired_at is null`);

export async function verifyControllerKey(
  pool: pg.Pool,
  keyHash: Buffer,
): Promise<ControllerCaller> {
  const [caller] = await queryRows<ControllerCaller>(pool, VERIFY_KEY, [keyHash]);
  if (!caller)
    throw new ApiError(401, 'unauthenticated', 'The controller key is unknown or revoked');
  return caller;
}
