import { setTimeout as sleep } from 'node:timers/promises';

import { METRICS, type Metric } from '@watthall/core/readings/metrics';
import type pg from 'pg';

import { createConnectionLimit } from '../../lib/connectionLimit';
import { prepareStatement, queryRows } from '../../lib/database';
import { runRollupStep } from './rollup/step';
import { getMetricGroup, MAX_LOCATIONS_PER_STEP, type MetricGroup } from './rollup/tasks';

const MAX_CONNECTION_COUNT = 4;
const LOCK_RETRY_DELAY_MS = 10;

const runWithinLimit = createConnectionLimit(MAX_CONNECTION_COUNT);

const SELECT_DIRTY_LOCATIONS = prepareStatement(`
  select id from unnest($1::uuid[]) as request (id)
  where exists (select from dirty_ranges where location_id = request.id and metric_group = any($2))`);

async function finishLocations(
  pool: pg.Pool,
  locationIds: string[],
  metricGroups: MetricGroup[],
): Promise<void> {
  let pendingIds = locationIds;
  while (pendingIds.length > 0) {
    const stepIds = pendingIds.slice(0, MAX_LOCATIONS_PER_STEP);
    const step = await runWithinLimit(pool, () => runRollupStep(pool, stepIds, metricGroups));
    pendingIds = pendingIds.filter((id) => !step.finishedLocationIds.includes(id));
    if (!step.hasProgressed) await sleep(LOCK_RETRY_DELAY_MS);
  }
}

/**
 * Resolves once the day rows of `metrics` include every reading and change of settings that was
 * committed before the call. It takes connections from `pool`, so the caller must not hold one.
 */
export async function refreshHistory(
  pool: pg.Pool,
  locationIds: readonly string[],
  metrics: readonly Metric[] = METRICS,
): Promise<void> {
  const metricGroups = [...new Set(metrics.map(getMetricGroup))];
  const rows = await queryRows<{ id: string }>(pool, SELECT_DIRTY_LOCATIONS, [
    locationIds,
    metricGroups,
  ]);
  const shards = Array.from({ length: MAX_CONNECTION_COUNT }, (_, shardIndex) =>
    rows.filter((_row, index) => index % MAX_CONNECTION_COUNT === shardIndex).map(({ id }) => id),
  );
  await Promise.all(shards.map((shard) => finishLocations(pool, shard, metricGroups)));
}
