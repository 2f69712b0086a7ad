import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';
import type { Group, GroupInput } from '@watthall/core/groups/schemas';

export function fetchGroups(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.groups.list, { params: { id: locationId }, signal });
}

export function createGroup(locationId: string, body: GroupInput) {
  return callEndpoint(api.groups.create, { params: { id: locationId }, body });
}

export function updateGroup({ id, version }: Group, input: GroupInput) {
  return callEndpoint(api.groups.update, { params: { id }, body: { ...input, version } });
}
