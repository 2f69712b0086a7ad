import { useMutation } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { DayHours, LocationInput } from '@watthall/core/locations/schemas';

import {
  changeClosedDays,
  deleteLocation,
  saveHours,
  updateLocation,
  type ClosedDaysChange,
} from '../services/locationSettings.service';

const invalidates = [
  queryKeys.locations.all,
  queryKeys.live.all,
  queryKeys.readings.all,
  queryKeys.reports.all,
];

export function useUpdateLocation(id: string) {
  return useMutation({
    mutationFn: ({ input, version }: { input: LocationInput; version?: number }) =>
      updateLocation(id, { ...input, version }),
    meta: { inlineError: true, invalidates },
  });
}

export function useSaveHours(id: string) {
  return useMutation({
    mutationFn: ({ input, version }: { input: DayHours[]; version?: number }) =>
      saveHours(id, input, version),
    meta: { inlineError: true, invalidates },
  });
}

export function useChangeClosedDays(id: string, { inlineError }: { inlineError: boolean }) {
  return useMutation({
    mutationFn: (change: ClosedDaysChange) => changeClosedDays(id, change),
    // Each change reads and then writes the whole list, so changes must not interleave.
    scope: { id: `closedDays:${id}` },
    meta: { inlineError, invalidates },
  });
}

/** `onDeleted` also runs if a poll has noticed the deletion first and unmounted the caller. */
export function useDeleteLocation(id: string, onDeleted: () => void) {
  return useMutation({
    mutationFn: (confirmName: string) => deleteLocation(id, confirmName),
    onSuccess: onDeleted,
    meta: {
      inlineError: true,
      invalidates: [
        queryKeys.locations.list(),
        queryKeys.alerts.all,
        queryKeys.reports.all,
        queryKeys.savedReports.all,
      ],
    },
  });
}
