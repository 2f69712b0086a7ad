import { MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';

import type { ServerContext } from '../../lib/context';
import { queryRows } from '../../lib/database';
import type { Job } from '../../lib/jobs';
import { runRollupStep } from './rollup/step';
import { METRIC_GROUPS } from './rollup/tasks';

/** Queries roll up what they need at once, so the job lets fresh readings accumulate this long. */
export const ROLLUP_DELAY_MS = 5 * MINUTE_MS;

// While a backlog is still arriving, the same days would be worked out again after every batch.
const SELECT_DUE_LOCATIONS = `
  select location_id as id from dirty_ranges where start_ts is null or start_ts < $1
  group by location_id
  having max(received_at) is null or max(received_at) < now() - interval '2 seconds'
    or min(received_at) < now() - interval '1 minute'`;

/** Gives each location with due work one step. Returns true when one of them needs another. */
async function runRollupPass(
  { pool, clock, logger }: ServerContext,
  signal: AbortSignal,
): Promise<boolean> {
  const dueLocations = await queryRows<{ id: string }>(pool, SELECT_DUE_LOCATIONS, [
    new Date(clock.now() - ROLLUP_DELAY_MS),
  ]);
  let hasUnfinishedWork = false;
  for (const { id } of dueLocations) {
    if (signal.aborted) return false;
    try {
      const step = await runRollupStep(pool, [id], [...METRIC_GROUPS]);
      hasUnfinishedWork ||= step.hasProgressed && step.finishedLocationIds.length === 0;
    } catch (error) {
      logger.error({ error, locationId: id }, 'The rollup of a location failed');
    }
  }
  return hasUnfinishedWork;
}

export const rollUpHistoryJob: Job = {
  name: 'rollUpHistory',
  intervalMs: 2 * SECOND_MS,
  async run(context, signal) {
    let hasUnfinishedWork = true;
    while (hasUnfinishedWork) hasUnfinishedWork = await runRollupPass(context, signal);
  },
};
