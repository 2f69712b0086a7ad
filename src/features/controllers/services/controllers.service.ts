import { callEndpoint } from '@/lib/api/client';
import type { ControllerInput, ControllerOperation } from '@watthall/core/controllers/schemas';
import { api } from '@watthall/core/endpoints';

export function fetchOrganizationControllers(signal: AbortSignal) {
  return callEndpoint(api.controllers.listAll, { signal });
}

export function fetchController(id: string, signal: AbortSignal) {
  return callEndpoint(api.controllers.get, { params: { id }, signal });
}

export function fetchDiscoveredUnits(id: string, signal: AbortSignal) {
  return callEndpoint(api.controllers.listDiscovered, { params: { id }, signal });
}

export function createController(locationId: string, body: ControllerInput) {
  return callEndpoint(api.controllers.create, { params: { id: locationId }, body });
}

export function updateController(id: string, body: Pick<ControllerInput, 'name'>) {
  return callEndpoint(api.controllers.update, { params: { id }, body });
}

export function replaceController(id: string, body: Pick<ControllerInput, 'serial'>) {
  return callEndpoint(api.controllers.replace, { params: { id }, body });
}

export function deleteController(id: string) {
  return callEndpoint(api.controllers.delete, { params: { id } });
}

export function requestOperation(id: string, kind: ControllerOperation['kind']) {
  return callEndpoint(api.controllers[kind], { params: { id } });
}
