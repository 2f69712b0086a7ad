import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from './context';
import { queryRow } from './database';

/** Periodic work that runs on one server process at a time. */
export interface Job {
  name: string;
  intervalMs: number;
  /** `signal` aborts on shutdown; a long job should then return early. */
  run(context: ServerContext, signal: AbortSignal): Promise<void>;
}

async function runWithLock(job: Job, context: ServerContext, signal: AbortSignal): Promise<void> {
  const lockKey = `job:${job.name}`;
  const client = await context.pool.connect();
  try {
    const { locked } = await queryRow<{ locked: boolean }>(
      client,
      'select pg_try_advisory_lock(hashtextextended($1, 0)) as locked',
      [lockKey],
    );
    if (locked) {
      await job.run(context, signal);
      await client.query('select pg_advisory_unlock(hashtextextended($1, 0))', [lockKey]);
    }
    client.release();
  } catch (error) {
    // Closing the connection releases the lock.
    client.release(true);
    throw error;
  }
}

async function repeatJob(job: Job, context: ServerContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await runWithLock(job, context, signal);
    } catch (error) {
      context.logger.error({ error, job: job.name }, 'A background job failed');
    }
    await sleep(job.intervalMs, undefined, { signal }).catch(() => {});
  }
}

/** Returns a function that stops the jobs and waits for the runs in progress. */
export function startJobs(jobs: Job[], context: ServerContext): () => Promise<void> {
  const abortController = new AbortController();
  const loops = jobs.map((job) => repeatJob(job, context, abortController.signal));
  return async () => {
    abortController.abort();
    await Promise.all(loops);
  };
}
