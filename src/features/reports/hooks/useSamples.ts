import { useInfiniteQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { ReportKind } from '@watthall/core/reports/schemas';

import { fetchSamples, type SampleQueryInput } from '../services/reports.service';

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
