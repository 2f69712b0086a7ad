import type { Live } from '@watthall/core/live/schemas';
import { getOpenIntervals } from '@watthall/core/locations/openHours';
import type { Location } from '@watthall/core/locations/schemas';
import { MAX_READING_AGE_MS } from '@watthall/core/readings/metrics';
import { DAY_MS } from '@watthall/core/time/durations';

import type { ServerContext } from '../../lib/context';
import { formatTimestamp } from '../../lib/timestamps';
import { listServingControllers } from '../controllers/queries';
import { getTodayTotals } from '../history/today';
import { getLocation } from '../locations/queries';
import { formatUnitsByKind, isReachable } from '../units/format';
import { listLocationStatuses, type UnitStatus } from '../units/statusQueries';

const OPENING_LOOKAHEAD_MS = 14 * DAY_MS;

function getOpeningStatus(location: Location, now: number): Pick<Live, 'isOpen' | 'openChangesAt'> {
  const lookaheadEnd = now + OPENING_LOOKAHEAD_MS;
  const [interval] = getOpenIntervals(location, { start: now, end: lookaheadEnd });
  if (!interval) return { isOpen: false, openChangesAt: null };

  const isOpen = interval.start <= now;
  const changesAt = isOpen ? interval.end : interval.start;
  return {
    isOpen,
    openChangesAt: changesAt < lookaheadEnd ? formatTimestamp(changesAt, location.timeZone) : null,
  };
}

function hasLivePower(meter: UnitStatus, now: number): boolean {
  const power = meter.latestReadings.kW;
  return power !== undefined && now - power.ts <= MAX_READING_AGE_MS && isReachable(meter, now);
}

function getPower(
  statuses: UnitStatus[],
  timeZone: string,
  now: number,
): Pick<Live, 'powerKw' | 'powerUpdatedAt' | 'powerStale'> {
  const countedMeters = statuses.filter((status) => status.countsInTotal);
  const powerStale = countedMeters.some((meter) => !hasLivePower(meter, now));
  const readings = countedMeters.flatMap((meter) => meter.latestReadings.kW ?? []);
  if (readings.length === 0) return { powerKw: null, powerUpdatedAt: null, powerStale };
  return {
    powerKw: readings.reduce((sum, reading) => sum + reading.value, 0),
    powerUpdatedAt: formatTimestamp(Math.min(...readings.map((reading) => reading.ts)), timeZone),
    powerStale,
  };
}

export async function getLiveStatus(
  { pool, clock }: ServerContext,
  locationId: string,
): Promise<Live> {
  const now = clock.now();
  const location = await getLocation(pool, locationId);
  const [statuses, controllers, todayTotals] = await Promise.all([
    listLocationStatuses(pool, locationId),
    listServingControllers(pool, locationId),
    getTodayTotals(pool, location, now),
  ]);
  return {
    localTime: formatTimestamp(now, location.timeZone),
    ...getOpeningStatus(location, now),
    ...getPower(statuses, location.timeZone, now),
    ...todayTotals,
    ...formatUnitsByKind(statuses, now),
    controllers,
  };
}
