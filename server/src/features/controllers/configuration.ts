import type pg from 'pg';

import { acquireTransactionLock, queryRows, runInTransaction } from '../../lib/database';
import { NOTIFICATION_CHANNEL } from '../../lib/notifications';
import { resolveLocationIds } from '../../lib/scope';

/** Followed by a controller id, the notification key that wakes that controller's inbox call. */
export const INBOX_KEY_PREFIX = 'inbox:';

/** The parts of a route's request that identify the location being changed. */
export interface ChangeScope {
  caller: { orgId: string };
  location: { id: string };
}

function getConfigurationLockKey(orgId: string): string {
  return `configuration:${orgId}`;
}

/**
 * Runs `change` in a transaction that excludes every other configuration change. The lock covers
 * the whole organization, because a controller can serve several locations.
 */
export function changeConfiguration<Result>(
  pool: pg.Pool,
  { caller, location }: ChangeScope,
  change: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    await acquireTransactionLock(client, getConfigurationLockKey(caller.orgId));
    // Throws 404 if the location was deleted while this transaction waited for the lock.
    await resolveLocationIds(client, caller.orgId, [location.id]);
    return change(client);
  });
}

/** Keeps the organization's configuration unchanged until the transaction ends. */
export async function acquireConfigurationReadLock(
  client: pg.PoolClient,
  orgId: string,
): Promise<void> {
  await client.query('select pg_advisory_xact_lock_shared(hashtextextended($1, 0))', [
    getConfigurationLockKey(orgId),
  ]);
}

/** Increments each controller's `config_version`, wakes its inbox, and returns the versions by id. */
export async function publishConfiguration(
  client: pg.PoolClient,
  controllerIds: string[],
): Promise<Record<string, number>> {
  const rows = await queryRows<{ id: string; version: number }>(
    client,
    `update controllers set config_version = config_version + 1 where id = any($1)
     returning id, config_version as version, pg_notify($2, $3 || id)`,
    [controllerIds, NOTIFICATION_CHANNEL, INBOX_KEY_PREFIX],
  );
  return Object.fromEntries(rows.map(({ id, version }) => [id, version]));
}
