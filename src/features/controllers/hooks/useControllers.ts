import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';

import {
  fetchController,
  fetchDiscoveredUnits,
  fetchOrganizationControllers,
} from '../services/controllers.service';

const POLL_INTERVAL_MS = 3000;
const PENDING_OPERATION_POLL_INTERVAL_MS = 1000;

export function useOrganizationControllers(enabled: boolean) {
  return useQuery({
    queryKey: queryKeys.controllers.list(),
    queryFn: ({ signal }) => fetchOrganizationControllers(signal),
    enabled,
    meta: { persist: false },
  });
}

export function useController(id: string) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: queryKeys.controllers.detail(id),
    queryFn: ({ signal }) => fetchController(id, signal),
    enabled: isFocused,
    refetchInterval: ({ state }) =>
      state.data?.operation?.status === 'pending'
        ? PENDING_OPERATION_POLL_INTERVAL_MS
        : POLL_INTERVAL_MS,
  });
}

/** The hardware that the controller can see and that is not registered yet. */
export function useDiscoveredUnits(controllerId: string) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: queryKeys.controllers.detail(controllerId, 'discoveredUnits'),
    queryFn: ({ signal }) => fetchDiscoveredUnits(controllerId, signal),
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: false },
  });
}
