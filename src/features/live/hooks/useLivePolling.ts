import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryKeys } from '@/lib/queryKeys';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

import { fetchLive } from '../services/live.service';
import type { LiveState } from './useLive';

const POLL_INTERVAL_MS = 3000;
const STALE_AFTER_MS = 10_000;

function useIsOverdue(updatedAt: number): boolean {
  const [overdueUpdatedAt, setOverdueUpdatedAt] = useState<number | null>(null);
  useEffect(() => {
    const delayMs = Math.max(0, updatedAt + STALE_AFTER_MS - Date.now());
    const timer = setTimeout(() => setOverdueUpdatedAt(updatedAt), delayMs);
    return () => clearTimeout(timer);
  }, [updatedAt]);
  return overdueUpdatedAt === updatedAt;
}

/** The only poller of a location; screens read its result through `useLive`. */
export function useLivePolling(locationId: string) {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: queryKeys.live.detail(locationId),
    queryFn: ({ signal }) => fetchLive(locationId, signal),
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const isOverdue = useIsOverdue(dataUpdatedAt);
  const hasPollFailed = error !== null;
  const live: LiveState | undefined = data && {
    ...data,
    hasPollFailed,
    isStale: isOffline || hasPollFailed || isOverdue,
  };
  return { live, error, refetch };
}
