import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createPool } from '@watthall/server/lib/database';
import getPort from 'get-port';

import { ApiClient } from '../../../dev/server/apiClient';
import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { createTestDatabase } from './testDatabase';
import { TEST_SESSION_SECRET } from './testServer';

const SOURCE_SERVER_ARGUMENTS = ['--import', 'tsx', 'server/src/main.ts'];
export const BUILT_SERVER_ARGUMENTS = [
  path.join(process.env.DIST_DIR ?? 'dist', 'server/main.mjs'),
];

/** Runs the server's production entry point as a child process, and waits until it listens. */
async function spawnServer(nodeArguments, settings) {
  const child = spawn(process.execPath, nodeArguments, { env: { ...process.env, ...settings } });
  const exited = once(child, 'close');
  let output = '';
  await new Promise<void>((resolve, reject) => {
    const collectOutput = (chunk) => {
      output += chunk;
      if (output.includes('"Listening"')) resolve();
    };
    child.stdout.on('data', collectOutput);
    child.stderr.on('data', collectOutput);
    exited.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode}:\n${output}`)),
    );
  });
  return {
    url: `http://127.0.0.1:${settings.PORT}`,
    pid: child.pid,
    getOutput: () => output,
    /** Resolves to the exit code. */
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/**
 * Prepares a database and an SMTP server for one or more server processes. The result works with
 * the same fixtures as the in-process test server.
 */
export async function createDeployment(nodeArguments = SOURCE_SERVER_ARGUMENTS) {
  const database = await createTestDatabase();
  const pool = createPool(database.url);
  const mailCatcher = await startMailCatcher();
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    SESSION_SECRET: TEST_SESSION_SECRET,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'watthall@example.com',
    TRUST_PROXY: '',
  };
  const processes = [];

  async function startProcess(overrides = {}) {
    const serverProcess = await spawnServer(nodeArguments, { ...settings, ...overrides });
    processes.push(serverProcess);
    return serverProcess;
  }

  return {
    url,
    pool,
    database,
    mailCatcher,
    anonymous: new ApiClient(url),
    context: {
      pool,
      clock: { now: Date.now },
      config: { publicUrl: url, sessionSecret: TEST_SESSION_SECRET },
    },
    /** Starts a process at `url`. */
    startProcess,
    /** Starts a process on a port of its own. */
    startExtraProcess: async (overrides = {}) =>
      startProcess({ PORT: String(await getPort({ host: '127.0.0.1' })), ...overrides }),
    async stop() {
      await Promise.all(processes.map((serverProcess) => serverProcess.kill()));
      await Promise.all([pool.end(), mailCatcher.stop()]);
      await database.drop();
    },
  };
}
