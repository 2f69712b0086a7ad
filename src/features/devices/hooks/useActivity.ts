import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { SECOND_MS } from '@watthall/core/time/durations';

import { fetchActivity } from '../services/activity.service';

const RECENT_ENTRY_COUNT = 4;
const POLL_INTERVAL_MS = 3 * SECOND_MS;

export function useRecentActivity(deviceId: string) {
  return useQuery({
    queryKey: queryKeys.devices.detail(deviceId, 'recentActivity'),
    queryFn: ({ signal }) => fetchActivity(deviceId, { limit: RECENT_ENTRY_COUNT }, signal),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

/** The whole log, newest first, loaded page by page. */
export function useActivityLog(deviceId: string) {
  return useInfiniteQuery({
    queryKey: queryKeys.devices.detail(deviceId, 'activityLog'),
    queryFn: ({ pageParam, signal }) => fetchActivity(deviceId, { cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    gcTime: 0,
    meta: { persist: false },
  });
}
