import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';

export function fetchLive(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.live.get, { params: { id: locationId }, signal });
}
