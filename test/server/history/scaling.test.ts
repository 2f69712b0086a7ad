import { api } from '@watthall/core/endpoints';
import { SECOND_MS } from '@watthall/core/time/durations';
import { refreshHistory } from '@watthall/server/features/history/refresh';
import { createPool } from '@watthall/server/lib/database';
import { expect, onTestFinished, test } from 'vitest';

import { createMeteredSite } from '../../support/server/meteredSite';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const NOW = Date.parse('2025-01-06T12:00Z');
const OTHER_UNIT_COUNT = 300;
const COUNT_ROWS_READ =
  'select sum(seq_tup_read + idx_tup_fetch) as count from pg_stat_xact_user_tables';

// The readings are so recent that the background job leaves them to the test.
const server = setUpTestServer({ clock: { now: () => NOW } });

async function createReportingSite(meterCount) {
  const site = await createMeteredSite(server);
  const meters = Array.from({ length: meterCount }, () =>
    site.buildUnit({ type: 'meter', countsInTotal: true }),
  );
  const { devices, sensors } = await site.admin.call(api.controllers.addUnits, {
    params: site.params,
    body: { devices: meters, sensors: [site.buildUnit()] },
  });
  await site.sendEntries(
    [NOW - SECOND_MS, NOW].flatMap((ts) => [
      ...devices.map((unit) => ({ unit, metric: 'kWh', ts, value: 100 })),
      ...sensors.map((unit) => ({ unit, metric: 'co2', ts, value: 600 })),
    ]),
  );
  return site;
}

/** A pool of one connection that records how many table rows its last transaction read. */
function createCountingPool() {
  const pool = createPool(server.database.url, { max: 1 });
  onTestFinished(() => pool.end());
  let rowCount;
  pool.on('connect', (client) => {
    const query = client.query.bind(client);
    const countRowsRead = async () => (await query(COUNT_ROWS_READ)).rows[0].count;
    let initialCount;
    client.query = async (statement, ...queryArguments) => {
      if (String(statement).startsWith('commit')) rowCount = (await countRowsRead()) - initialCount;
      const result = await query(statement, ...queryArguments);
      if (String(statement).includes('begin')) initialCount = await countRowsRead();
      return result;
    };
  });
  return { pool, getRowCount: () => rowCount };
}

test("a rollup does not read other locations' rows, even with plans made for empty tables", async () => {
  const { pool, getRowCount } = createCountingPool();
  const sites = [];
  for (const meterCount of [1, OTHER_UNIT_COUNT, 1])
    sites.push(await createReportingSite(meterCount));
  await server.pool.query('vacuum analyze');

  for (const site of sites) await refreshHistory(pool, [site.location.id]);

  expect(getRowCount()).toBeLessThan(OTHER_UNIT_COUNT);
});
