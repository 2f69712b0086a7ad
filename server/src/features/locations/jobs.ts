import { MINUTE_MS } from '@watthall/core/time/durations';

import type { Job } from '../../lib/jobs';
import { deleteUnusedControllers, retireDetachedControllers } from '../controllers/queries';
import { purgeLocationReadings } from '../history/purge';
import { deleteLocation, listExpiredLocationIds } from './queries';

const DELETED_LOCATION_RETENTION_DAYS = 30;

export const purgeDeletedLocationsJob: Job = {
  name: 'purgeDeletedLocations',
  intervalMs: 5 * MINUTE_MS,
  async run({ pool }, signal) {
    await retireDetachedControllers(pool);
    for (const locationId of await listExpiredLocationIds(pool, DELETED_LOCATION_RETENTION_DAYS)) {
      const isPurged = await purgeLocationReadings(pool, locationId, signal);
      if (isPurged) await deleteLocation(pool, locationId);
    }
    await deleteUnusedControllers(pool);
  },
};
