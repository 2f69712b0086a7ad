import { useQuery } from '@tanstack/react-query';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';

import { fetchSchedules } from '../services/schedules.service';

/** The query of the current location's schedules. */
export function useSchedules() {
  const { id: locationId } = useCurrentLocation();
  return useQuery({
    queryKey: queryKeys.schedules.list(locationId),
    queryFn: ({ signal }) => fetchSchedules(locationId, signal),
  });
}
