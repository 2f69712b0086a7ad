import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';

export function fetchSchedules(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.schedules.list, { params: { id: locationId }, signal });
}
