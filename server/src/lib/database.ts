import { createHash } from 'node:crypto';

import pg from 'pg';

/** The pool, or the client of a transaction. */
export type Database = pg.Pool | pg.PoolClient;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string | undefined, options: pg.PoolConfig = {}): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
    ...options,
  });
  // A lost connection rejects the query in progress, and the pool replaces the client.
  // Without these listeners the accompanying `error` event would end the process.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

export async function queryRows<Row extends pg.QueryResultRow>(
  database: Database,
  statement: string | pg.QueryConfig,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await database.query<Row>(statement, values);
  // A client's result stays reachable until the next major garbage collection, because V8 allocates
  // pg's query callback in the old generation. Moving the rows out lets them be freed early.
  return rows.splice(0);
}

/** For a statement that always returns a row, such as `insert … returning`. */
export async function queryRow<Row extends pg.QueryResultRow>(
  database: Database,
  statement: string | pg.QueryConfig,
  values: unknown[] = [],
): Promise<Row> {
  const [row] = await queryRows<Row>(database, statement, values);
  if (!row) throw new Error('Expected the statement to return a row, but it returned none');
  return row;
}

/** Names a statement on a hot path, so that each connection parses and plans it once. */
export function prepareStatement(text: string): pg.QueryConfig {
  return { name: createHash('sha1').update(text).digest('hex'), text };
}

export async function runInTransaction<Result>(
  pool: pg.Pool,
  callback: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await callback(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Makes transactions that use the same `key` run one after another. */
export async function acquireTransactionLock(client: pg.PoolClient, key: string): Promise<void> {
  await client.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

/** SQLSTATE: connection, read-only standby, rollback, resources, shutdown and system errors. */
const UNAVAILABLE_SQLSTATE = /^(08|25006|40|53|57|58)/;
/** `pg` gives its own connection errors no code. */
const LOST_CONNECTION_MESSAGE = /^Connection terminated|when trying to connect$|is not queryable$/;
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** True if the state of the database or the network caused `error`, so that a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  }
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(code) ||
    LOST_CONNECTION_MESSAGE.test(message)
  );
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
