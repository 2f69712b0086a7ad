import type pg from 'pg';
import type { Logger } from 'pino';

import type { Mailer } from './mailer';
import type { Notifications } from './notifications';

interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface ServerConfig {
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  sessionSecret: string;
  /** Sign-in return addresses beyond those of the web app and the native app. */
  extraReturnUrls: string[];
  /** Express's `trust proxy`: a hop count, or a list of addresses and subnets. */
  trustProxy?: number | string;
  /** The exported web app. Without it, the server answers only API calls. */
  webDirectory?: string;
}

export interface ServerDependencies {
  pool: pg.Pool;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  config: ServerConfig;
}

export interface ServerContext extends ServerDependencies {
  notifications: Notifications;
}
