import { HOUR_MS } from '@watthall/core/time/durations';

import { queryRows, type Database } from '../../lib/database';
import type { Job } from '../../lib/jobs';

/** Returns a function that stores `fraction` (0 to 1) whenever its whole percentage changes. */
export function createProgressRecorder(
  database: Database,
  orgId: string,
  exportId: string | undefined,
): (fraction: number) => Promise<void> {
  let storedPct: number | undefined;
  return async (fraction) => {
    const progressPct = Math.floor(fraction * 100);
    if (!exportId || progressPct === storedPct) return;
    storedPct = progressPct;
    await database.query(
      `insert into export_progress (org_id, export_id, progress_pct) values ($1, $2, $3)
       on conflict (org_id, export_id) do update set progress_pct = $3, updated_at = now()`,
      [orgId, exportId, progressPct],
    );
  };
}

export async function getProgressPct(
  database: Database,
  orgId: string,
  exportId: string,
): Promise<number> {
  const [row] = await queryRows<{ progressPct: number }>(
    database,
    'select progress_pct as "progressPct" from export_progress where org_id = $1 and export_id = $2',
    [orgId, exportId],
  );
  return row?.progressPct ?? 0;
}

export const deleteExpiredExportProgressJob: Job = {
  name: 'deleteExpiredExportProgress',
  intervalMs: HOUR_MS,
  async run({ pool }) {
    await pool.query(`delete from export_progress where updated_at < now() - interval '1 day'`);
  },
};
