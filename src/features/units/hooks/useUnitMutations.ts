import { useMutation } from '@tanstack/react-query';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';
import type { UnitBatch } from '@watthall/core/controllers/schemas';
import type { Unit, UnitInput, UnitKind } from '@watthall/core/units/schemas';

import { createUnit, createUnitBatch, updateUnit } from '../services/units.service';

const UNIT_QUERY_KEYS = [queryKeys.live.all, queryKeys.controllers.all];

export function useCreateUnit(kind: UnitKind) {
  const location = useCurrentLocation();
  return useMutation({
    mutationFn: (input: UnitInput) => createUnit(kind, location.id, input),
    meta: { inlineError: true, invalidates: UNIT_QUERY_KEYS },
  });
}

export function useCreateUnitBatch() {
  const location = useCurrentLocation();
  return useMutation({
    mutationFn: (batch: UnitBatch) => createUnitBatch(location.id, batch),
    meta: { inlineError: true, invalidates: UNIT_QUERY_KEYS },
  });
}

export function useUpdateUnit(kind: UnitKind, unit: Unit) {
  // A meter's `countsInTotal` and `maxKw` also change past figures.
  const invalidates = [...UNIT_QUERY_KEYS, queryKeys.readings.all, queryKeys.reports.all];
  return useMutation({
    mutationFn: (input: UnitInput) => updateUnit(kind, unit, input),
    meta: { inlineError: true, invalidates },
  });
}
