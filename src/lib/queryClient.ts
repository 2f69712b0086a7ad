import { MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { DAY_MS, SECOND_MS } from '@watthall/core/time/durations';

import { getErrorKind } from './api/requestError';
import { translateError } from './i18n/translateError';
import { showToast } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `false` keeps the query out of the offline cache. */
      persist?: boolean;
    };
    mutationMeta: {
      /** Queries that are refetched before the mutation resolves, or rejects with a conflict. */
      invalidates?: readonly QueryKey[];
      /** `true` suppresses the error toast, for a caller that shows the error itself. */
      inlineError?: boolean;
    };
  }
}

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;

function invalidateKeys(queryKeys: readonly QueryKey[] = []) {
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 2 * SECOND_MS,
      gcTime: CACHE_MAX_AGE_MS,
    },
    // The default network mode would queue a command while offline and send it later.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _context, mutation) =>
      invalidateKeys(mutation.meta?.invalidates),
    onError: async (error, _variables, _context, mutation) => {
      // A conflict such as `staleVersion` means that the cache lacks someone else's edit.
      if (getErrorKind(error) === 'conflict') await invalidateKeys(mutation.meta?.invalidates);
      const isReportedByClient = ['unauthorized', 'forbidden'].includes(getErrorKind(error));
      if (!isReportedByClient && !mutation.meta?.inlineError) {
        showToast(translateError(error), 'danger');
      }
    },
  }),
});
