import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';

export function fetchRules(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.rules.list, { params: { id: locationId }, signal });
}
