import { SECOND_MS } from '@watthall/core/time/durations';
import type pg from 'pg';

import { createConnectionLimit } from './connectionLimit';
import { ApiError } from './errors';

export const MAX_QUEUE_TIME_MS = 3 * SECOND_MS;

/**
 * Like `createConnectionLimit`, but refuses a task that has been queued too long. It is for frequent
 * calls that their client repeats, so that an overload of them cannot make commands time out.
 */
export function createLoadShedder(maxCount: number) {
  const runWithinLimit = createConnectionLimit(maxCount);
  return <Result>(pool: pg.Pool, task: () => Promise<Result>): Promise<Result> => {
    const queuedAt = performance.now();
    return runWithinLimit(pool, () => {
      if (performance.now() - queuedAt <= MAX_QUEUE_TIME_MS) return task();
      const message = `The server is overloaded: the call was queued for over ${MAX_QUEUE_TIME_MS} ms`;
      throw new ApiError(503, 'overloaded', message);
    });
  };
}
