import { runner } from 'node-pg-migrate';
import type pg from 'pg';

/** Applies the pending migrations. Servers that start together wait for one another. */
export async function migrateDatabase(pool: pg.Pool, migrationsDirectory: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await runner({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // The library's own lock fails instead of waiting.
      noLock: true,
      log: () => {},
    });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
