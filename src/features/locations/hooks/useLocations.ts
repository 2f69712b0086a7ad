import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';

import { createLocation, fetchLocation, fetchLocations } from '../services/locations.service';

const POLL_INTERVAL_MS = 3000;

export function useLocations() {
  return useQuery({
    queryKey: queryKeys.locations.list(),
    queryFn: ({ signal }) => fetchLocations(signal),
  });
}

export function useLocation(id: string, { isPolling = false } = {}) {
  return useQuery({
    queryKey: queryKeys.locations.detail(id),
    queryFn: ({ signal }) => fetchLocation(id, signal),
    refetchInterval: isPolling ? POLL_INTERVAL_MS : false,
  });
}

export function useCreateLocation() {
  return useMutation({
    mutationFn: createLocation,
    meta: { inlineError: true, invalidates: [queryKeys.locations.all] },
  });
}
