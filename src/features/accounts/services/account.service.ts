import { callEndpoint } from '@/lib/api/client';
import type { OrganizationInput } from '@watthall/core/accounts/schemas';
import { api } from '@watthall/core/endpoints';

export function fetchAccount(signal: AbortSignal) {
  return callEndpoint(api.account.get, { signal });
}

export function createOrganization(body: OrganizationInput) {
  return callEndpoint(api.account.createOrganization, { body });
}

export function acceptInvitation(id: string) {
  return callEndpoint(api.memberships.accept, { params: { id } });
}
