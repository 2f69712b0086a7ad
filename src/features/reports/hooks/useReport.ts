import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { ReportKind, ReportQueryInput } from '@watthall/core/reports/schemas';
import { MINUTE_MS } from '@watthall/core/time/durations';

import { fetchReport } from '../services/reports.service';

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
