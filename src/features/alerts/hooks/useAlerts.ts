import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';

import { fetchAlerts, markAlertsRead } from '../services/alerts.service';

const POLL_INTERVAL_MS = 10_000;

/** The loaded pages as one list, newest first. Polls only while the screen is focused. */
export function useAlerts() {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: queryKeys.alerts.list('pages'),
    queryFn: ({ pageParam, signal }) => fetchAlerts({ cursor: pageParam ?? undefined }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      alerts: pages.flatMap((page) => page.items),
      unreadCount: pages[0]?.unreadCount ?? 0,
    }),
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useUnreadAlertCount(): number {
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: queryKeys.alerts.list('newest'),
    queryFn: ({ signal }) => fetchAlerts({ limit: 1 }, signal),
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data?.unreadCount ?? 0;
}

export function useMarkAlertsRead() {
  return useMutation({ mutationFn: markAlertsRead, meta: { invalidates: [queryKeys.alerts.all] } });
}
