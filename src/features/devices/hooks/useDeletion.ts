import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';

import { deleteRecord, fetchUsages, type ReferencedCollection } from '../services/usages.service';

/** Never cached, since a person confirms a deletion on the basis of this list. */
export function useUsages(collection: ReferencedCollection, id: string) {
  return useQuery({
    queryKey: queryKeys.usages.detail(id),
    queryFn: ({ signal }) => fetchUsages(collection, id, signal),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useDeleteRecord(collection: ReferencedCollection, onSuccess: () => void) {
  return useMutation({
    mutationFn: (id: string) => deleteRecord(collection, id),
    onSuccess,
    meta: {
      inlineError: true,
      invalidates: [
        queryKeys.live.all,
        queryKeys.controllers.all,
        queryKeys.groups.all,
        queryKeys.schedules.all,
        queryKeys.rules.all,
      ],
    },
  });
}
