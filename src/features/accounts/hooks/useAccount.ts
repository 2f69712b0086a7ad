import { queryOptions, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useSessionState } from '@/stores/session';

import { fetchAccount } from '../services/account.service';

const ONLINE_POLL_INTERVAL_MS = 30_000;
const OFFLINE_POLL_INTERVAL_MS = 3000;

const accountQueryOptions = queryOptions({
  queryKey: queryKeys.account.all,
  queryFn: ({ signal }) => fetchAccount(signal),
});

/** The signed-in user, their organization, role and preferences. It starts no request itself. */
export function useAccount() {
  return useQuery({ ...accountQueryOptions, enabled: false });
}

/** Keeps the account current, and detects the end of an outage. Call it once. */
export function useAccountPolling() {
  const isSignedIn = useSessionState((state) => state.session !== null);
  const isOffline = useIsOffline();
  return useQuery({
    ...accountQueryOptions,
    enabled: isSignedIn,
    staleTime: 0,
    refetchInterval: isOffline ? OFFLINE_POLL_INTERVAL_MS : ONLINE_POLL_INTERVAL_MS,
  });
}
