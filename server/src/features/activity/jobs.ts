import { DAY_MS } from '@watthall/core/time/durations';

import type { Job } from '../../lib/jobs';

const ACTIVITY_RETENTION = '1 year';

export const deleteOldActivityJob: Job = {
  name: 'deleteOldActivity',
  intervalMs: DAY_MS,
  async run({ pool }) {
    await pool.query(`
      delete from activity_entries where ts < now() - interval '${ACTIVITY_RETENTION}';
      delete from commands where issued_at < now() - interval '${ACTIVITY_RETENTION}';
      delete from controller_operations where requested_at < now() - interval '${ACTIVITY_RETENTION}'`);
  },
};
