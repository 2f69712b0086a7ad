import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { SavedReportInput } from '@watthall/core/reports/schemas';

import {
  createSavedReport,
  deleteSavedReport,
  fetchSavedReports,
  replaceSavedReport,
} from '../services/reports.service';

export function useSavedReports() {
  return useQuery({
    queryKey: queryKeys.savedReports.list(),
    queryFn: ({ signal }) => fetchSavedReports(signal),
  });
}

/** Creates a saved report when `id` is undefined. */
export function useSaveReport() {
  return useMutation({
    mutationFn: ({ id, input }: { id: string | undefined; input: SavedReportInput }) =>
      id ? replaceSavedReport(id, input) : createSavedReport(input),
    meta: { inlineError: true, invalidates: [queryKeys.savedReports.all] },
  });
}

export function useDeleteSavedReport() {
  return useMutation({
    mutationFn: deleteSavedReport,
    meta: { invalidates: [queryKeys.savedReports.all] },
  });
}
