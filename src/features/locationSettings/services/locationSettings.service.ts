import isEqual from 'fast-deep-equal';

import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';
import type { ClosedPeriod, DayHours, LocationUpdate } from '@watthall/core/locations/schemas';

export interface ClosedDaysChange {
  removed?: ClosedPeriod;
  added?: ClosedPeriod;
}

export function updateLocation(id: string, body: LocationUpdate) {
  return callEndpoint(api.locations.update, { params: { id }, body });
}

export function saveHours(id: string, body: DayHours[], version: number | undefined) {
  return callEndpoint(api.locations.setHours, { params: { id }, query: { version }, body });
}

/**
 * Replaces `removed` with `added`; either may be missing. The list is fetched first, because
 * the call saves all of it and a cached copy may lack what someone else has added.
 */
export async function changeClosedDays(id: string, { removed, added }: ClosedDaysChange) {
  const { closedDays, version } = await callEndpoint(api.locations.get, { params: { id } });
  const keptPeriods = closedDays.filter(
    (period) => !isEqual(period, removed) && !isEqual(period, added),
  );
  const body = added ? [...keptPeriods, added] : keptPeriods;
  return callEndpoint(api.locations.setClosedDays, { params: { id }, query: { version }, body });
}

export function deleteLocation(id: string, confirmName: string) {
  return callEndpoint(api.locations.delete, { params: { id }, query: { confirmName } });
}
