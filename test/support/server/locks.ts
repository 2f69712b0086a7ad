import { createPool } from '@watthall/server/lib/database';
import { onTestFinished } from 'vitest';

/** Runs `lockStatement` in an open transaction, on a connection outside the server's pool. */
export async function holdLock(server, lockStatement) {
  const lockPool = createPool(server.database.url, { max: 1, idleTimeoutMillis: 0 });
  onTestFinished(() => lockPool.end());
  await lockPool.query(`begin; ${lockStatement}`);
  return {
    release: () => lockPool.query('commit'),
    async countBlockedQueries() {
      await lockPool.query('select pg_stat_clear_snapshot()');
      const { rows } = await lockPool.query(
        `select count(*) from pg_stat_activity
         where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rows[0].count;
    },
  };
}
