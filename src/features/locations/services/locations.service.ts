import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';
import type { LocationInput } from '@watthall/core/locations/schemas';

export function fetchLocations(signal: AbortSignal) {
  return callEndpoint(api.locations.list, { signal });
}

export function fetchLocation(id: string, signal: AbortSignal) {
  return callEndpoint(api.locations.get, { params: { id }, signal });
}

export function createLocation(body: LocationInput) {
  return callEndpoint(api.locations.create, { body });
}
