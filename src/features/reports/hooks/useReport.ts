import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { ReportKind, ReportQueryInput } from '@watthall/core/reports/schemas';
import { MINUTE_MS } from '@watthall/core/time/durations';

import { fetchReport, fetchSamples, type SampleQueryInput } from '../services/reports.service';

/** A custom report can have 20,000 rows, which is too large to retain or to store offline. */
const LARGE_RESULT_OPTIONS = { gcTime: 5 * MINUTE_MS, meta: { persist: false } };

/** Refetches when `isVisible` turns true, since a tab stays mounted while another is open. */
export function useReport<Kind extends ReportKind>(
  kind: Kind,
  query: ReportQueryInput,
  isVisible: boolean,
) {
  return useQuery({
    queryKey: queryKeys.reports.detail(kind, query),
    queryFn: ({ signal }) => fetchReport(kind, query, signal),
    enabled: isVisible,
    ...(kind === 'custom' && LARGE_RESULT_OPTIONS),
  });
}

export function useSamples(kind: ReportKind, query: SampleQueryInput) {
  return useInfiniteQuery({
    queryKey: queryKeys.reports.list('samples', kind, query),
    queryFn: ({ pageParam, signal }) => fetchSamples(kind, { ...query, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    gcTime: 0,
    meta: { persist: false },
  });
}
