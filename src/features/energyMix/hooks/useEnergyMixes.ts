import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import type { EnergyMixInput } from '@watthall/core/energyMix/schemas';

import { deleteEnergyMix, fetchEnergyMixes, saveEnergyMix } from '../services/energyMix.service';

const invalidates = [queryKeys.energyMix.all, queryKeys.reports.all];

export function useEnergyMixes(locationId: string) {
  return useQuery({
    queryKey: queryKeys.energyMix.list(locationId),
    queryFn: ({ signal }) => fetchEnergyMixes(locationId, signal),
  });
}

export function useSaveEnergyMix(locationId: string) {
  return useMutation({
    mutationFn: ({ input, version }: { input: EnergyMixInput; version: number }) =>
      saveEnergyMix(locationId, input, version),
    meta: { inlineError: true, invalidates },
  });
}

export function useDeleteEnergyMix(locationId: string) {
  return useMutation({
    mutationFn: (validFrom: string) => deleteEnergyMix(locationId, validFrom),
    meta: { invalidates },
  });
}
