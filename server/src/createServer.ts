import compression from 'compression';
import express, { type Express } from 'express';

import { jobs, routes } from './features';
import { createSignInPageRouter, listReturnUrls } from './features/signIn/pageRoutes';
import type { ServerContext, ServerDependencies } from './lib/context';
import { createErrorHandler } from './lib/errorHandler';
import { ApiError } from './lib/errors';
import { startJobs } from './lib/jobs';
import { Notifications } from './lib/notifications';
import { createApiRouter } from './lib/routes';
import { createSecurityHeaders, createSignInRateLimit } from './lib/security';
import { createWebAppRouter } from './lib/webApp';

/** Everything else belongs to the web app. */
export const SERVER_PATH_PREFIXES = ['/api', '/auth', '/controller', '/healthz'];

export interface Server {
  app: Express;
  context: ServerContext;
  /** Ends the long polls and the background jobs. The caller owns the pool. */
  close(): Promise<void>;
}

function rejectUnknownRoute(request: express.Request): never {
  throw new ApiError(
    404,
    'notFound',
    `No route matches ${request.method} ${request.baseUrl}${request.path}`,
  );
}

function createApp(context: ServerContext): Express {
  const { config, pool, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy ?? false);
  app.set('etag', false);
  app.use(createSecurityHeaders(config.publicUrl, listReturnUrls(config)));
  app.use(compression({ level: 1 }));
  app.use(['/api/auth', '/auth'], createSignInRateLimit());

  app.use(createApiRouter(routes, context));
  app.use(createSignInPageRouter(context));
  app.get('/healthz', async (_request, response) => {
    await pool.query('select 1');
    response.json({ status: 'ok' });
  });
  app.use(SERVER_PATH_PREFIXES, rejectUnknownRoute);

  if (config.webDirectory) app.use(createWebAppRouter(config.webDirectory));
  app.use(createErrorHandler(logger));
  return app;
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const notifications = new Notifications(dependencies.pool, dependencies.logger);
  const context = { ...dependencies, notifications };
  const app = createApp(context);
  await notifications.connect();
  const stopJobs = startJobs(jobs, context);
  return {
    app,
    context,
    async close() {
      await Promise.all([notifications.close(), stopJobs()]);
    },
  };
}
