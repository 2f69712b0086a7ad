import { skipToken, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { ReportQueryInput } from '@watthall/core/reports/schemas';

import { fetchPackProgress, fetchReadiness } from '../services/exports.service';

const PROGRESS_POLL_INTERVAL_MS = 1000;

/** The server reaches 100 before the last byte has arrived, and the transfer can still break. */
const MAX_RUNNING_PROGRESS_PCT = 99;

export function usePackReadiness(query: ReportQueryInput) {
  return useQuery({
    queryKey: queryKeys.reports.list('readiness', query),
    queryFn: ({ signal }) => fetchReadiness(query, signal),
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Polls while `exportId` is defined. */
export function usePackProgressPct(exportId: string | undefined): number {
  const { data } = useQuery({
    queryKey: queryKeys.reports.list('progress', exportId),
    queryFn: exportId ? ({ signal }) => fetchPackProgress(exportId, signal) : skipToken,
    refetchInterval: PROGRESS_POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });
  return Math.min(data?.progressPct ?? 0, MAX_RUNNING_PROGRESS_PCT);
}
