import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';

import { createLocation, fetchLocation, fetchLocations } from '../services/locations.service';

export function useLocations() {
  return useQuery({
    queryKey: queryKeys.locations.list(),
    queryFn: ({ signal }) => fetchLocations(signal),
  });
}

export function useLocation(id: string) {
  return useQuery({
    queryKey: queryKeys.locations.detail(id),
    queryFn: ({ signal }) => fetchLocation(id, signal),
  });
}

export function useCreateLocation() {
  return useMutation({
    mutationFn: createLocation,
    meta: { inlineError: true, invalidates: [queryKeys.locations.all] },
  });
}
