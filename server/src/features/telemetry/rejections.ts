import type { ControllerDetail } from '@watthall/core/controllers/schemas';
import type { Rejection } from '@watthall/core/readings/validation';
import { groupBy } from '@watthall/core/reports/groupBy';
import { DAY_MS, HOUR_MS } from '@watthall/core/time/durations';
import { formatLocalIso } from '@watthall/core/time/zone';

import { queryRows, type Database } from '../../lib/database';
import type { Job } from '../../lib/jobs';

/** Per request when recording, and per controller when listing. */
const MAX_GROUP_COUNT = 50;
const RETENTION_MS = 7 * DAY_MS;

type RejectionGroup = ControllerDetail['rejections'][number];

/** Counts rejections by reason, channel and metric. */
export async function recordRejections(
  database: Database,
  controllerId: string,
  rejections: Rejection[],
  now: number,
): Promise<void> {
  if (rejections.length === 0) return;
  const groups = groupBy(
    rejections,
    (item) => `${item.reason} ${item.sourceChannel} ${item.metric}`,
  );
  const rows = [...groups.values()].slice(0, MAX_GROUP_COUNT).map((group) => {
    const { reason, sourceChannel, metric } = group[0];
    return { reason, channel: sourceChannel, metric, count: group.length };
  });
  await database.query(
    `insert into rejected_readings (controller_id, reason, channel, metric, count, last_at)
     select $1, reason, channel, metric, count, $3
     from json_populate_recordset(null::rejected_readings, $2) order by reason, channel, metric
     on conflict (controller_id, reason, coalesce(channel, -1), coalesce(metric, ''))
     do update set count = rejected_readings.count + excluded.count, last_at = excluded.last_at`,
    [controllerId, JSON.stringify(rows), new Date(now)],
  );
}

export async function listRejections(
  database: Database,
  controllerId: string,
  timeZone: string,
): Promise<RejectionGroup[]> {
  const rows = await queryRows<Omit<RejectionGroup, 'lastAt'> & { lastAt: Date }>(
    database,
    `select reason, channel, metric, count, last_at as "lastAt" from rejected_readings
     where controller_id = $1 order by last_at desc, reason, channel, metric limit $2`,
    [controllerId, MAX_GROUP_COUNT],
  );
  return rows.map((row) => ({ ...row, lastAt: formatLocalIso(row.lastAt.getTime(), timeZone) }));
}

export const deleteOldRejectionsJob: Job = {
  name: 'deleteOldRejections',
  intervalMs: HOUR_MS,
  async run({ pool, clock }) {
    const cutoff = new Date(clock.now() - RETENTION_MS);
    await pool.query('delete from rejected_readings where last_at < $1', [cutoff]);
  },
};
