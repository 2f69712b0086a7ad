import { once } from 'node:events';
import http from 'node:http';

import { createServer, SERVER_PATH_PREFIXES } from '@watthall/server/createServer';
import { createPool } from '@watthall/server/lib/database';
import { createSmtpMailer } from '@watthall/server/lib/mailer';
import { migrateDatabase } from '@watthall/server/lib/migrate';
import express, { type RequestHandler } from 'express';
import { pino, stdSerializers } from 'pino';

import { SiteRegistry } from '../building/siteRegistry';
import { seedDemo } from '../demo/seedDemo';
import { createPanelRouter } from '../panel/routes';
import { MIGRATIONS_DIRECTORY } from './database';
import { startMailCatcher } from './mailCatcher';

export interface DevBackendOptions {
  databaseUrl: string;
  port: number;
  /** This machine's address on the LAN. Without it, the backend listens on loopback only. */
  lanAddress?: string;
  /** The instant at which the demo's history starts. */
  historyStart: number;
  extraReturnUrls: string[];
  /** Serves every path that is not the server's or the panel's. */
  serveApp: RequestHandler;
}

/** Starts the real server with a mail catcher, the demo organization and its simulated sites. */
export async function startDevBackend(options: DevBackendOptions) {
  const { databaseUrl, port, lanAddress, historyStart, extraReturnUrls, serveApp } = options;
  const pool = createPool(databaseUrl);
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  const mailCatcher = await startMailCatcher();
  const url = `http://${lanAddress ?? '127.0.0.1'}:${port}`;
  const server = await createServer({
    pool,
    mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Watthall <watthall@demo.example>'),
    clock: { now: Date.now },
    logger: pino({ level: 'warn', serializers: { error: stdSerializers.err } }),
    config: { publicUrl: url, sessionSecret: 'development-only-session-secret', extraReturnUrls },
  });
  const registry = new SiteRegistry(pool, `http://127.0.0.1:${port}`);
  await registry.createKeyTable();

  const app = express();
  app.use('/dev', createPanelRouter(server.context, registry, mailCatcher));
  app.use(registry.createAdoptionRouter());
  app.use((request, response, next) => {
    const isServerPath = SERVER_PATH_PREFIXES.includes(`/${request.path.split('/')[1]}`);
    return (isServerPath ? server.app : serveApp)(request, response, next);
  });
  const httpServer = http.createServer({ keepAliveTimeout: 65_000 }, app);
  await once(httpServer.listen(port, lanAddress ? '0.0.0.0' : '127.0.0.1'), 'listening');

  await seedDemo(server.context, historyStart);
  await registry.startSites();

  return {
    url,
    context: server.context,
    async stop() {
      await registry.stopSites();
      await server.close();
      httpServer.close();
      httpServer.closeAllConnections();
      await Promise.all([mailCatcher.stop(), pool.end()]);
    },
  };
}
