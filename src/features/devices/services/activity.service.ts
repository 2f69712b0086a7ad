import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';

export function fetchActivity(
  deviceId: string,
  query: { cursor?: string; limit?: number },
  signal: AbortSignal,
) {
  return callEndpoint(api.devices.listActivity, { params: { id: deviceId }, query, signal });
}
