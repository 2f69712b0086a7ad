import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { SocialYearInput } from '@watthall/core/social/schemas';

import { fetchSocialRecords, saveSocialYear } from '../services/social.service';

export function useSocialRecords(locationId: string) {
  return useQuery({
    queryKey: queryKeys.social.list(locationId),
    queryFn: ({ signal }) => fetchSocialRecords(locationId, signal),
  });
}

export function useSaveSocialYear(locationId: string) {
  return useMutation({
    mutationFn: ({ input, version }: { input: SocialYearInput; version: number }) =>
      saveSocialYear(locationId, input, version),
    meta: { inlineError: true, invalidates: [queryKeys.social.all, queryKeys.reports.all] },
  });
}
