import { useMutation, useQuery } from '@tanstack/react-query';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';
import type { Group, GroupInput } from '@watthall/core/groups/schemas';

import { createGroup, fetchGroups, updateGroup } from '../services/groups.service';

/** The query of the current location's groups. */
export function useGroups() {
  const { id: locationId } = useCurrentLocation();
  return useQuery({
    queryKey: queryKeys.groups.list(locationId),
    queryFn: ({ signal }) => fetchGroups(locationId, signal),
  });
}

/** Updates `group`, or creates a group when it is undefined. */
export function useSaveGroup(group: Group | undefined) {
  const { id: locationId } = useCurrentLocation();
  return useMutation({
    mutationFn: (input: GroupInput) =>
      group ? updateGroup(group, input) : createGroup(locationId, input),
    meta: {
      inlineError: true,
      invalidates: [queryKeys.groups.all, queryKeys.schedules.all, queryKeys.rules.all],
    },
  });
}
