import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from './context';
import { createPool, queryRow } from './database';

/** Periodic work that runs on one server process at a time. */
export interface Job {
  name: string;
  intervalMs: number;
  /** Delays the first run, and the run after a failed one: either may follow an outage. */
  recoveryDelayMs?: number;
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

  function sleepUnlessStopped(durationMs: number): Promise<void> {
    return sleep(durationMs, undefined, { signal }).catch(() => {});
  }

  async function repeatJob(job: Job): Promise<void> {
    if (job.recoveryDelayMs) await sleepUnlessStopped(job.recoveryDelayMs);
    while (!signal.aborted) {
      try {
        await runWithLock(job);
        await sleepUnlessStopped(job.intervalMs);
      } catch (error) {
        context.logger.error({ error, job: job.name }, 'A background job failed');
        await sleepUnlessStopped(job.recoveryDelayMs ?? job.intervalMs);
      }
    }
  }

  const loops = jobs.map(repeatJob);
  return async () => {
    abortController.abort();
    await Promise.all(loops);
    await lockPool.end();
  };
}
