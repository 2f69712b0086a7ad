import { api } from '@watthall/core/endpoints';
import { MAX_DAYS_BY_INTERVAL, type HistoryInterval } from '@watthall/core/history/schemas';
import { ENERGY_METRICS } from '@watthall/core/readings/metrics';
import { getRangeInterval } from '@watthall/core/reports/elapsedTime';
import type { DateRange } from '@watthall/core/reports/periods';
import { countDays } from '@watthall/core/time/calendar';

import { ApiError } from '../../lib/errors';
import { defineRoute } from '../../lib/routes';
import { resolveSourceLocationId } from '../../lib/scope';
import { getLocation } from '../locations/queries';
import { refreshHistory } from './refresh';
import { getRecentPower, listClosedIntervals, listHistoryPoints } from './service';

function assertRangeWithinLimit({ from, to }: DateRange, interval: HistoryInterval): void {
  const maxDays = MAX_DAYS_BY_INTERVAL[interval];
  const dayCount = countDays(from, to);
  if (dayCount <= maxDays) return;
  const message = `from and to span ${dayCount} days; the limit for interval ${interval} is ${maxDays}`;
  throw new ApiError(400, 'rangeTooLong', message, { details: { interval, maxDays } });
}

export const historyRoutes = [
  defineRoute(api.history.listReadings, async ({ caller, query }, { pool, clock }) => {
    assertRangeWithinLimit(query, query.interval);
    const locationId = await resolveSourceLocationId(pool, caller.orgId, query.sourceId);
    const location = await getLocation(pool, locationId);
    await refreshHistory(pool, [locationId], [query.metric]);
    return listHistoryPoints(pool, location, query, clock.now());
  }),

  defineRoute(api.history.getRecentPower, async ({ params }, { pool, clock }) => {
    const location = await getLocation(pool, params.id);
    await refreshHistory(pool, [location.id], ENERGY_METRICS);
    return getRecentPower(pool, location, clock.now());
  }),

  defineRoute(api.history.listClosedIntervals, async ({ params, query }, { pool }) => {
    assertRangeWithinLimit(query, 'hour');
    const location = await getLocation(pool, params.id);
    return listClosedIntervals(location, getRangeInterval(query, location.timeZone));
  }),
];
