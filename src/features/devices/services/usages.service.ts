import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';

/** The collections whose records a group, schedule or rule can refer to. */
export type ReferencedCollection = 'devices' | 'sensors' | 'inputs' | 'groups';

export function fetchUsages(collection: ReferencedCollection, id: string, signal: AbortSignal) {
  return callEndpoint(api[collection].listUsages, { params: { id }, signal });
}

export function deleteRecord(collection: ReferencedCollection, id: string) {
  return callEndpoint(api[collection].delete, { params: { id } });
}
