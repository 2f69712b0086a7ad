import { EventEmitter } from 'node:events';
import type { ServerResponse } from 'node:http';

import pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from './database';

/** The PostgreSQL channel; a notification's payload is the key that waiters listen for. */
export const NOTIFICATION_CHANNEL = 'watthall';

const RECONNECT_DELAY_MS = 500;

export async function sendNotification(database: Database, key: string): Promise<void> {
  await database.query('select pg_notify($1, $2)', [NOTIFICATION_CHANNEL, key]);
}

interface WaitOptions {
  key: string;
  timeoutMs: number;
  /** The wait ends when this response's client disconnects. */
  response: ServerResponse;
}

/** Wakes long polls on every server process through one LISTEN connection each. */
export class Notifications {
  private readonly waiters = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client(this.pool.options);
    this.client = client;
    const logFailure = (error: unknown) =>
      this.logger.warn({ error }, 'The LISTEN connection failed');
    client.on('error', logFailure);
    client.on('notification', ({ payload = '' }) => this.waiters.emit(payload));
    client.once('end', () => {
      if (!this.closed)
        this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      logFailure(error);
      await client.end();
    }
    // Notifications sent while there was no connection are lost, so every waiter checks again.
    this.wakeAllWaiters();
  }

  /**
   * Calls `check` now and after each notification for `key`, until it returns a value.
   * Returns undefined on timeout, on disconnect and on shutdown.
   */
  async waitFor<Result>(
    { key, timeoutMs, response }: WaitOptions,
    check: () => Promise<Result | undefined>,
  ): Promise<Result | undefined> {
    let timedOut = false;
    let resolveWakeUp = () => {};
    const wakeUp = () => resolveWakeUp();
    const timer = setTimeout(() => {
      timedOut = true;
      wakeUp();
    }, timeoutMs);
    const shouldStop = () => timedOut || this.closed || response.destroyed;

    this.waiters.on(key, wakeUp);
    response.on('close', wakeUp);
    try {
      do {
        const wokenUp = new Promise<void>((resolve) => (resolveWakeUp = resolve));
        const result = await check();
        if (result !== undefined) return result;
        if (!shouldStop()) await wokenUp;
      } while (!shouldStop());
      return undefined;
    } finally {
      clearTimeout(timer);
      this.waiters.off(key, wakeUp);
      response.off('close', wakeUp);
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.reconnectTimer);
    this.wakeAllWaiters();
    await this.client?.end();
  }

  private wakeAllWaiters(): void {
    for (const key of this.waiters.eventNames()) this.waiters.emit(key);
  }
}
