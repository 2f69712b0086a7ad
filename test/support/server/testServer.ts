import { once } from 'node:events';
import http from 'node:http';

import { createServer } from '@watthall/server/createServer';
import { createPool } from '@watthall/server/lib/database';
import { createSmtpMailer } from '@watthall/server/lib/mailer';
import { migrateDatabase } from '@watthall/server/lib/migrate';
import { pino, stdSerializers } from 'pino';

import { ApiClient } from '../../../dev/server/apiClient';
import { MIGRATIONS_DIRECTORY } from '../../../dev/server/database';
import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { createTestDatabase } from './testDatabase';

export const TEST_SESSION_SECRET = 'a-session-secret-that-only-tests-use';

/** Starts the real server in this process, on a new database and with a real SMTP server. */
export async function startTestServer({ clock = { now: Date.now }, config = {} } = {}) {
  const database = await createTestDatabase();
  const pool = createPool(database.url);
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  const mailCatcher = await startMailCatcher();

  const httpServer = http.createServer({ keepAliveTimeout: 65_000 });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const server = await createServer({
    pool,
    clock,
    mailer: createSmtpMailer(mailCatcher.smtpUrl, 'watthall@example.com'),
    logger: pino({ level: 'error', serializers: { error: stdSerializers.err } }),
    config: { publicUrl: url, sessionSecret: TEST_SESSION_SECRET, extraReturnUrls: [], ...config },
  });
  httpServer.on('request', server.app);

  return {
    url,
    pool,
    database,
    mailCatcher,
    context: server.context,
    anonymous: new ApiClient(url),
    async stop() {
      await server.close();
      httpServer.close();
      httpServer.closeAllConnections();
      await Promise.all([pool.end(), mailCatcher.stop()]);
      await database.drop();
    },
  };
}
