import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../server/migrations', import.meta.url),
);

const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

export function getDatabaseUrl(): string {
  const userName = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${userName}@127.0.0.1:5432/watthall_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1').catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_ERROR_CODE) throw error;
      return runStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `create database ${getQuotedDatabaseName(databaseUrl)} encoding 'UTF8' template template0`,
      );
    });
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${host} as "${username}": ${message || code}\n` +
        'Start PostgreSQL, or set DATABASE_URL to a user who may create databases, for example\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/watthall_dev',
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedDatabaseName(databaseUrl)} with (force)`,
  );
}
