import { callEndpoint } from '@/lib/api/client';
import type { Role } from '@watthall/core/accounts/roles';
import type { Language, MembershipInput } from '@watthall/core/accounts/schemas';
import { api } from '@watthall/core/endpoints';

export function fetchMemberships(signal: AbortSignal) {
  return callEndpoint(api.memberships.list, { signal });
}

export function inviteMember(input: MembershipInput, language: Language) {
  return callEndpoint(api.memberships.invite, { body: { ...input, language } });
}

export function resendInvitation(id: string, language: Language) {
  return callEndpoint(api.memberships.resend, { params: { id }, body: { language } });
}

export function updateRole(id: string, role: Role) {
  return callEndpoint(api.memberships.update, { params: { id }, body: { role } });
}

export function deleteMembership(id: string) {
  return callEndpoint(api.memberships.delete, { params: { id } });
}
