import { HOUR_MS } from '@watthall/core/time/durations';

import type { Job } from '../../lib/jobs';

export const deleteExpiredCredentialsJob: Job = {
  name: 'deleteExpiredCredentials',
  intervalMs: HOUR_MS,
  async run({ pool }) {
    await pool.query(`
      delete from sessions where expires_at < now();
      delete from authorization_codes where expires_at < now();
      delete from sign_in_codes where created_at < now() - interval '1 hour';
      delete from invitation_mails where sent_at < now() - interval '1 hour'`);
  },
};
