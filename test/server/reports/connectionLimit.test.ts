import { api } from '@watthall/core/endpoints';
import { createPool } from '@watthall/server/lib/database';
import { expect, onTestFinished, test } from 'vitest';

import { addSteadyMeter, createUtcSite, getReport, JUNE } from '../../support/reports/fixtures';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();

/** Blocks every query of `table`, from a connection outside the server's pool. */
async function lockTable(table) {
  const lockPool = createPool(server.database.url, { max: 1, idleTimeoutMillis: 0 });
  onTestFinished(() => lockPool.end());
  await lockPool.query(`begin; lock table ${table} in access exclusive mode`);
  return {
    release: () => lockPool.query('commit'),
    async countBlockedQueries() {
      const { rows } = await lockPool.query(
        'select count(*) from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      return rows[0].count;
    },
  };
}

test.each([
  ['queries', 'bills'],
  ['rollups', 'register_events'],
])('reports with slow %s leave connections for other calls', async (_name, table) => {
  const sites = await Promise.all(
    Array.from({ length: server.pool.options.max }, () => createUtcSite(server)),
  );
  const lock = await lockTable(table);
  await Promise.all(sites.map((site) => addSteadyMeter(site, '2025-06-02T08:00Z', 1, 5)));
  const reports = Promise.all(sites.map((site) => getReport(site, 'scorecard', JUNE)));
  await expect.poll(lock.countBlockedQueries).toBeGreaterThanOrEqual(3);

  expect(await sites[0].admin.call(api.locations.list)).toHaveLength(1);

  await lock.release();
  expect((await reports).map(({ total }) => total.thisMonthKwh)).toEqual(sites.map(() => 5));
});
