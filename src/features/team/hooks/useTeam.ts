import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useFormatters } from '@/lib/format/useFormatters';
import { queryKeys } from '@/lib/queryKeys';
import type { Role } from '@watthall/core/accounts/roles';
import type { MembershipInput } from '@watthall/core/accounts/schemas';

import {
  deleteMembership,
  fetchMemberships,
  inviteMember,
  resendInvitation,
  updateRole,
} from '../services/team.service';

const POLL_INTERVAL_MS = 10_000;

/** Polls while the screen has focus, since invitations are accepted elsewhere. */
export function useMemberships() {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: queryKeys.memberships.list(),
    queryFn: ({ signal }) => fetchMemberships(signal),
    enabled: isFocused,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useInviteMember() {
  const { language } = useFormatters();
  return useMutation({
    mutationFn: (input: MembershipInput) => inviteMember(input, language),
    meta: { inlineError: true, invalidates: [queryKeys.memberships.all] },
  });
}

export function useMembershipMutations(id: string, isCurrentUser: boolean) {
  const { language } = useFormatters();
  // After giving up the admin role, refetching the memberships would fail with 403.
  const invalidates = [isCurrentUser ? queryKeys.account.all : queryKeys.memberships.all];
  const meta = { inlineError: true, invalidates };
  return {
    roleChange: useMutation({ mutationFn: (role: Role) => updateRole(id, role), meta }),
    removal: useMutation({ mutationFn: () => deleteMembership(id), meta }),
    resend: useMutation({ mutationFn: () => resendInvitation(id, language) }),
  };
}
