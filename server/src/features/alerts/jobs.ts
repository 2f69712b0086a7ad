import { CONTROLLER_OFFLINE_AFTER_MS } from '@watthall/core/controllers/schemas';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';

import type { Job } from '../../lib/jobs';

const ALERT_RETENTION = '90 days';
/** Counted for each kind, so that frequent rule firings do not displace faults. */
export const MAX_ALERTS_PER_KIND = 5000;

/** Raises one alert for each outage of a controller that has been online before. */
export const raiseOfflineAlertsJob: Job = {
  name: 'raiseOfflineAlerts',
  intervalMs: 15 * SECOND_MS,
  // After an outage of the server or the database, every last_seen is old until controllers retry.
  recoveryDelayMs: 2 * MINUTE_MS,
  async run({ pool }) {
    await pool.query(
      `with offline as (
         update controllers set offline_alerted_at = now()
         where id in (
           select id from controllers
           where last_seen < now() - $1::interval and retired_at is null and location_id is not null
             and (offline_alerted_at is null or offline_alerted_at < last_seen)
           for no key update skip locked)
         returning id, org_id, location_id, name, last_seen)
       insert into alerts (org_id, location_id, kind, ts, subject_id, subject_name)
       select org_id, location_id, 'controllerOffline', last_seen + $1, id, name from offline`,
      [`${CONTROLLER_OFFLINE_AFTER_MS} milliseconds`],
    );
  },
};

export const deleteOldAlertsJob: Job = {
  name: 'deleteOldAlerts',
  intervalMs: HOUR_MS,
  async run({ pool }) {
    await pool.query(
      `delete from alerts
       using (select id, row_number() over (partition by org_id, kind order by id desc) from alerts) ranked
       where ranked.id = alerts.id and (row_number > $1 or created_at < now() - $2::interval)`,
      [MAX_ALERTS_PER_KIND, ALERT_RETENTION],
    );
  },
};
