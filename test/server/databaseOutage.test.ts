import { createPool } from '@watthall/server/lib/database';
import { convertToApiError } from '@watthall/server/lib/errorHandler';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startTcpProxy } from '../support/controller/tcpProxy';
import { createTestDatabase } from '../support/server/testDatabase';

const database = await createTestDatabase();
afterAll(database.drop);

function openPool(databaseUrl = database.url) {
  const pool = createPool(databaseUrl, { max: 1 });
  onTestFinished(() => pool.end());
  return pool;
}

function getErrorStatus(query) {
  return query.catch((error) => convertToApiError(error).status);
}

test.each([
  ['select pg_terminate_backend(pg_backend_pid())', 503],
  ['begin read only; create table standby ()', 503],
  ['select 1 / 0', 500],
])('the error of "%s" answers %i', async (statement, expectedStatus) => {
  expect(await getErrorStatus(openPool().query(statement))).toBe(expectedStatus);
});

test('a connection that is closed at once answers 503', async () => {
  const network = await startTcpProxy(database.url);
  onTestFinished(() => network.stop());
  network.cut();
  const pool = openPool(`postgres://watthall@${new URL(network.url).host}/watthall`);
  expect(await getErrorStatus(pool.query('select 1'))).toBe(503);
});

test('a lost connection answers 503, during a query and afterwards', async () => {
  const client = await openPool().connect();
  const interruptedStatus = getErrorStatus(client.query('select 1'));
  client.connection.stream.destroy();
  const statuses = [await interruptedStatus, await getErrorStatus(client.query('select 1'))];
  client.release(true);
  expect(statuses).toEqual([503, 503]);
});

test('an exhausted pool answers 503', async () => {
  const pool = openPool();
  const client = await pool.connect();
  pool.options.connectionTimeoutMillis = 1;
  const status = await getErrorStatus(pool.query('select 1'));
  client.release();
  expect(status).toBe(503);
});
