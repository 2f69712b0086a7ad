import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { Metric } from '@watthall/core/readings/metrics';
import { SECOND_MS } from '@watthall/core/time/durations';

import {
  fetchMetricHistory,
  fetchPeriodHistory,
  fetchRecentPower,
  type HistoryScope,
} from '../services/history.service';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** A hidden tab stays mounted, so its queries unsubscribe to stop polling. */
function usePollingOptions() {
  return { refetchInterval: POLL_INTERVAL_MS, subscribed: useIsFocused() };
}

export function useRecentPower(locationId: string) {
  return useQuery({
    ...usePollingOptions(),
    queryKey: queryKeys.readings.detail(locationId, 'recentPower'),
    queryFn: () => fetchRecentPower(locationId),
  });
}

export function usePeriodHistory(scope: HistoryScope, metric: Metric) {
  return useQuery({
    ...usePollingOptions(),
    queryKey: queryKeys.readings.list('totals', scope, metric),
    queryFn: () => fetchPeriodHistory(scope, metric),
    placeholderData: keepPreviousData,
  });
}

export function useMetricHistory(scope: HistoryScope, metrics: readonly Metric[]) {
  return useQuery({
    ...usePollingOptions(),
    queryKey: queryKeys.readings.list('means', scope, metrics),
    queryFn: () => fetchMetricHistory(scope, metrics),
    placeholderData: keepPreviousData,
    // Longer periods would displace the live values from the offline cache.
    meta: { persist: scope.period === 'day' },
  });
}
