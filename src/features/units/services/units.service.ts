import { callEndpoint } from '@/lib/api/client';
import type { UnitBatch } from '@watthall/core/controllers/schemas';
import { api } from '@watthall/core/endpoints';
import type { Unit, UnitInput, UnitKind } from '@watthall/core/units/schemas';

import { UNIT_COLLECTIONS } from '../unitTypes';

export function createUnit(kind: UnitKind, locationId: string, body: UnitInput): Promise<Unit> {
  return callEndpoint(api[UNIT_COLLECTIONS[kind]].create, { params: { id: locationId }, body });
}

export function updateUnit(kind: UnitKind, { id, version }: Unit, input: UnitInput): Promise<Unit> {
  const body = { ...input, version };
  return callEndpoint(api[UNIT_COLLECTIONS[kind]].update, { params: { id }, body });
}

export function createUnitBatch(locationId: string, body: UnitBatch) {
  return callEndpoint(api.controllers.addUnits, { params: { id: locationId }, body });
}
