import { useMutation, useQuery } from '@tanstack/react-query';

import { LIST_POLL_INTERVAL_MS } from '@/features/automation/polling';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';
import type { ScheduleInput } from '@watthall/core/schedules/schemas';

import { createSchedule, fetchSchedules, updateSchedule } from '../services/schedules.service';

/** The query of the current location's schedules. */
export function useSchedules({ isPolling = false } = {}) {
  const { id: locationId } = useCurrentLocation();
  return useQuery({
    queryKey: queryKeys.schedules.list(locationId),
    queryFn: ({ signal }) => fetchSchedules(locationId, signal),
    refetchInterval: isPolling ? LIST_POLL_INTERVAL_MS : false,
  });
}

/** Updates the schedule `scheduleId`, or creates one when it is undefined. */
export function useSaveSchedule(scheduleId: string | undefined) {
  const { id: locationId } = useCurrentLocation();
  return useMutation({
    mutationFn: ({ input, version }: { input: ScheduleInput; version?: number }) =>
      scheduleId
        ? updateSchedule(scheduleId, { ...input, version })
        : createSchedule(locationId, input),
    meta: { inlineError: true, invalidates: [queryKeys.schedules.all, queryKeys.usages.all] },
  });
}
