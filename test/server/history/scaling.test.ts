import { api } from '@watthall/core/endpoints';
import { SECOND_MS } from '@watthall/core/time/durations';
import { refreshHistory } from '@watthall/server/features/history/refresh';
import { createPool } from '@watthall/server/lib/database';
import { expect, onTestFinished, test } from 'vitest';

import { createMeteredSite } from '../../support/server/meteredSite';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const NOW = Date.parse('2025-01-06T12:00Z');
const OTHER_UNIT_COUNT = 300;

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

/** Rolls up a location, and returns the number of rows that its transaction read from tables. */
async function countRowsRead(locationId) {
  const pool = createPool(server.database.url);
  onTestFinished(() => pool.end());
  let rowCount;
  pool.on('connect', (client) => {
    const query = client.query.bind(client);
    client.query = async (statement, ...queryArguments) => {
      if (String(statement).startsWith('commit')) {
        const { rows } = await query(
          'select sum(seq_tup_read + idx_tup_fetch) as count from pg_stat_xact_user_tables',
        );
        rowCount = rows[0].count;
      }
      return query(statement, ...queryArguments);
    };
  });
  await refreshHistory(pool, [locationId]);
  return rowCount;
}

test("the rollup of a location does not read other locations' rows", async () => {
  const otherSite = await createReportingSite(OTHER_UNIT_COUNT);
  await refreshHistory(server.pool, [otherSite.location.id]);
  const site = await createReportingSite(1);

  expect(await countRowsRead(site.location.id)).toBeLessThan(OTHER_UNIT_COUNT);
});
