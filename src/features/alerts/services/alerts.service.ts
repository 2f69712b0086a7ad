import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';

export function fetchAlerts(query: { cursor?: string; limit?: number }, signal: AbortSignal) {
  return callEndpoint(api.alerts.list, { query, signal });
}

/** Marks every alert up to and including `lastReadId` as read. */
export function markAlertsRead(lastReadId: number) {
  return callEndpoint(api.alerts.markRead, { body: { lastReadId } });
}
