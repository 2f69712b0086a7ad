import { useMutation } from '@tanstack/react-query';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';
import type { ControllerInput, ControllerOperation } from '@watthall/core/controllers/schemas';

import {
  createController,
  deleteController,
  replaceController,
  requestOperation,
  updateController,
} from '../services/controllers.service';

const FORM_MUTATION_OPTIONS = {
  // A response can hold a controller key, which must not stay in the mutation cache.
  gcTime: 0,
  meta: { inlineError: true, invalidates: [queryKeys.live.all, queryKeys.controllers.all] },
};

export function useCreateController() {
  const location = useCurrentLocation();
  return useMutation({
    ...FORM_MUTATION_OPTIONS,
    mutationFn: (input: ControllerInput) => createController(location.id, input),
  });
}

export function useUpdateController(id: string) {
  return useMutation({
    ...FORM_MUTATION_OPTIONS,
    mutationFn: (input: Pick<ControllerInput, 'name'>) => updateController(id, input),
  });
}

export function useReplaceController(id: string) {
  return useMutation({
    ...FORM_MUTATION_OPTIONS,
    mutationFn: (input: Pick<ControllerInput, 'serial'>) => replaceController(id, input),
  });
}

export function useDeleteController(id: string, onSuccess: () => void) {
  return useMutation({
    mutationFn: () => deleteController(id),
    onSuccess,
    meta: { invalidates: [queryKeys.live.all, queryKeys.controllers.list()] },
  });
}

export function useRequestOperation(id: string) {
  return useMutation({
    mutationFn: (kind: ControllerOperation['kind']) => requestOperation(id, kind),
    meta: { invalidates: [queryKeys.controllers.detail(id)] },
  });
}
