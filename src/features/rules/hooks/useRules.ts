import { useQuery } from '@tanstack/react-query';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';

import { fetchRules } from '../services/rules.service';

/** The query of the current location's rules. */
export function useRules() {
  const { id: locationId } = useCurrentLocation();
  return useQuery({
    queryKey: queryKeys.rules.list(locationId),
    queryFn: ({ signal }) => fetchRules(locationId, signal),
  });
}
