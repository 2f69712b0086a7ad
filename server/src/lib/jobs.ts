import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from './context';
import { createPool, queryRow } from './database';

/** Periodic work that runs on one server process at a time. */
export interface Job {
  name: string;
  intervalMs: number;
  /** `signal` aborts on shutdown; a long job should then return early. */
  run(context: ServerContext, signal: AbortSignal): Promise<void>;
}

/** Returns a function that stops the jobs and waits for the runs in progress. */
export function startJobs(jobs: Job[], context: ServerContext): () => Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;
  setMaxListeners(0, signal);
  // One extra connection holds every job's lock, so that locks never use up the main pool.
  const lockPool = createPool(context.pool.options.connectionString, {
    max: 1,
    idleTimeoutMillis: 0,
  });

  async function runWithLock(job: Job): Promise<void> {
    const lockKey = `job:${job.name}`;
    const { locked } = await queryRow<{ locked: boolean }>(
      lockPool,
      'select pg_try_advisory_lock(hashtextextended($1, 0)) as locked',
      [lockKey],
    );
    if (!locked) return;
    try {
      await job.run(context, signal);
    } finally {
      await lockPool.query('select pg_advisory_unlock(hashtextextended($1, 0))', [lockKey]);
    }
  }

  async function repeatJob(job: Job): Promise<void> {
    while (!signal.aborted) {
      await runWithLock(job).catch((error: unknown) => {
        context.logger.error({ error, job: job.name }, 'A background job failed');
      });
      await sleep(job.intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  const loops = jobs.map(repeatJob);
  return async () => {
    abortController.abort();
    await Promise.all(loops);
    await lockPool.end();
  };
}
