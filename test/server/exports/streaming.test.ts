import { randomUUID } from 'node:crypto';

import { api } from '@watthall/core/endpoints';
import { MAX_EXPORTS_PER_ORGANIZATION } from '@watthall/server/features/exports/download';
import { refreshHistory } from '@watthall/server/features/history/refresh';
import { createPool } from '@watthall/server/lib/database';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { openPack } from '../../support/auditor/packReader';
import { addSteadyMeter, createUtcSite, JUNE } from '../../support/reports/fixtures';
import { readError } from '../../support/server/responses';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();
let site;
let meter;
let abortController;

/** Over a million rows: this export is still running whenever a test looks. */
const TWENTY_HOURLY_YEARS = {
  from: '2000-01-01',
  to: '2019-12-31',
  interval: 'hour',
  metrics: 'kWh,kWhExport,kW,co2Kg,co2,temp,rh,pm25,tvoc',
};

async function countSnapshotConnections() {
  const { rows } = await server.pool.query(
    `select count(*) from pg_locks
     where relation = 'bills'::regclass and mode = 'AccessShareLock'
       and database = (select oid from pg_database where datname = current_database())`,
  );
  return rows[0].count;
}

function startCsvExport() {
  const { signal } = abortController;
  return site.admin.send(api.reports.export, {
    params: { kind: 'custom' },
    query: TWENTY_HOURLY_YEARS,
    signal,
  });
}

function startPack(query = {}) {
  const { signal } = abortController;
  return site.admin.send(api.partnerPack.download, {
    query: { ...JUNE, includeRaw: true, ...query },
    signal,
  });
}

async function getProgressPct(client, exportId) {
  return (await client.call(api.partnerPack.getProgress, { query: { exportId } })).progressPct;
}

beforeEach(async () => {
  abortController = new AbortController();
  site = await createUtcSite(server);
  meter = await addSteadyMeter(site, '2025-06-02T08:00Z', 2, 1);
  await refreshHistory(server.pool, [site.location.id]);
});

afterEach(async () => {
  abortController.abort();
  await expect.poll(countSnapshotConnections).toBe(0);
});

test('a CSV export frees its connection when the client leaves', async () => {
  await startCsvExport();
  expect(await countSnapshotConnections()).toBe(1);
  abortController.abort();
  await expect.poll(countSnapshotConnections).toBe(0);
});

test('a finished pack has a progress of 100', async () => {
  const exportId = randomUUID();
  await (await startPack({ exportId })).arrayBuffer();
  await expect.poll(() => getProgressPct(site.admin, exportId)).toBe(100);
});

test('a pack is refused while late readings keep arriving', async ({ onTestFinished }) => {
  // Queues each range again as it is rolled up, as a continuing upload does.
  await server.pool.query(`
    create function requeue_range() returns trigger language plpgsql as $$ begin
      insert into dirty_ranges (location_id, metric_group, stage, series_ids, start_ts, end_ts)
      values (old.location_id, old.metric_group, old.stage, old.series_ids, old.start_ts, old.end_ts);
      return null;
    end $$;
    create trigger requeue_range after delete on dirty_ranges
      for each row execute function requeue_range()`);
  onTestFinished(async () => {
    await server.pool.query('drop function requeue_range cascade');
    await refreshHistory(server.pool, [site.location.id]);
  });
  await site.sendReadings(meter, { kWh: 1003 }, '2025-06-02T11:00:00Z');
  expect(await readError(startPack())).toMatchObject({ status: 409, code: 'historyUpdating' });
});

describe('a pack that is blocked before its raw readings', () => {
  let lockPool;

  beforeAll(() => {
    lockPool = createPool(server.database.url, { max: 1 });
  });
  afterAll(() => lockPool.end());

  beforeEach(async () => {
    await lockPool.query('begin; lock table readings in access exclusive mode');
  });
  afterEach(unblockPack);

  async function unblockPack() {
    await lockPool.query('commit');
  }

  async function listBlockedProcessIds() {
    const { rows } = await server.pool.query(
      `select pid from pg_stat_activity where datname = current_database() and wait_event = 'relation'`,
    );
    return rows.map((row) => row.pid);
  }

  async function startBlockedPack(query = {}) {
    const response = await startPack(query);
    await expect.poll(listBlockedProcessIds).toHaveLength(1);
    return response;
  }

  function startMaximumOfPacks() {
    return Promise.all(Array.from({ length: MAX_EXPORTS_PER_ORGANIZATION }, () => startPack()));
  }

  test('reports its progress', async () => {
    const exportId = randomUUID();
    await startBlockedPack({ exportId });
    expect(await getProgressPct(site.admin, exportId)).toBe(50);
  });

  test('hides its progress from another organization', async () => {
    const exportId = randomUUID();
    await startBlockedPack({ exportId });
    expect(await getProgressPct((await createUtcSite(server)).admin, exportId)).toBe(0);
  });

  test('leaves out a reading that arrives meanwhile', async () => {
    const response = await startBlockedPack();
    await lockPool.query(
      `insert into readings (series_id, ts, value)
       select id, '2025-06-02T11:00Z', 1003 from series where unit_id = $1 and metric = 'kWh'`,
      [meter.id],
    );
    await unblockPack();
    const rows = openPack(Buffer.from(await response.arrayBuffer())).readRows('samples/readings');
    expect(rows.map((row) => row.value)).toEqual([1000, 1001, 1002]);
  });

  test('fails the transfer when its database query fails', async () => {
    const response = await startBlockedPack();
    await server.pool.query('select pg_cancel_backend($1)', await listBlockedProcessIds());
    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });

  test('stops short of the end when the client leaves', async () => {
    const exportId = randomUUID();
    await startBlockedPack({ exportId });
    abortController.abort();
    // The server sees the closed socket before it answers this later request.
    await getProgressPct(site.admin, exportId);
    await unblockPack();
    await expect.poll(countSnapshotConnections).toBe(0);
    expect(await getProgressPct(site.admin, exportId)).toBe(50);
  });

  test('counts toward the limit on concurrent exports', async () => {
    const responses = await startMaximumOfPacks();
    expect(await readError(startCsvExport())).toMatchObject({
      status: 429,
      code: 'tooManyExports',
      details: { limit: responses.length },
    });
  });

  test('no longer counts toward the limit once the client has left', async () => {
    await startMaximumOfPacks();
    abortController.abort();
    abortController = new AbortController();
    await unblockPack();
    await expect.poll(async () => (await startPack()).status).toBe(200);
  });
});
