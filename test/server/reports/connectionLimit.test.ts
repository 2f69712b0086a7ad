import { api } from '@watthall/core/endpoints';
import { expect, test } from 'vitest';

import { addSteadyMeter, createUtcSite, getReport, JUNE } from '../../support/reports/fixtures';
import { holdLock } from '../../support/server/locks';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();

test.each([
  ['queries', 'bills'],
  ['rollups', 'register_events'],
])('reports with slow %s leave connections for other calls', async (_name, table) => {
  const sites = await Promise.all(
    Array.from({ length: server.pool.options.max }, () => createUtcSite(server)),
  );
  const lock = await holdLock(server, `lock table ${table}`);
  await Promise.all(sites.map((site) => addSteadyMeter(site, '2025-06-02T08:00Z', 1, 5)));
  const reports = Promise.all(sites.map((site) => getReport(site, 'scorecard', JUNE)));
  await expect.poll(lock.countBlockedQueries).toBeGreaterThanOrEqual(3);

  expect(await sites[0].admin.call(api.locations.list)).toHaveLength(1);

  await lock.release();
  expect((await reports).map(({ total }) => total.thisMonthKwh)).toEqual(sites.map(() => 5));
});
