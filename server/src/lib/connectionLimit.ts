import pLimit from 'p-limit';
import type pg from 'pg';

/**
 * Returns a function that runs at most `maxCount` tasks on a pool at once and queues the others,
 * so that slow work leaves connections free for commands and telemetry.
 */
export function createConnectionLimit(maxCount: number) {
  const limitsByPool = new WeakMap<pg.Pool, ReturnType<typeof pLimit>>();
  return <Result>(pool: pg.Pool, task: () => Promise<Result>): Promise<Result> => {
    const limit = limitsByPool.get(pool) ?? pLimit(maxCount);
    limitsByPool.set(pool, limit);
    return limit(task);
  };
}
