import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';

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

/** Keeps the previous data while another period loads, but never that of another source. */
function keepDataOfSource(sourceId: string) {
  return <Data>(previousData: Data | undefined, previousQuery?: { queryKey: QueryKey }) =>
    previousQuery?.queryKey.includes(sourceId) ? previousData : undefined;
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
    queryKey: queryKeys.readings.detail(scope.sourceId, 'totals', scope, metric),
    queryFn: () => fetchPeriodHistory(scope, metric),
    placeholderData: keepDataOfSource(scope.sourceId),
  });
}

export function useMetricHistory(scope: HistoryScope, metrics: readonly Metric[]) {
  return useQuery({
    ...usePollingOptions(),
    queryKey: queryKeys.readings.detail(scope.sourceId, 'means', scope, metrics),
    queryFn: () => fetchMetricHistory(scope, metrics),
    placeholderData: keepDataOfSource(scope.sourceId),
    // Longer periods would displace the live values from the offline cache.
    meta: { persist: scope.period === 'day' },
  });
}
