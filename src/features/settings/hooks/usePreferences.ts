import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/features/accounts/hooks/useAccount';
import { queryKeys } from '@/lib/queryKeys';
import { DEFAULT_PREFERENCES, type Preferences } from '@watthall/core/accounts/schemas';

import { updatePreferences } from '../services/preferences.service';

/** `preferences` includes the changes of a pending `update`, and reverts if that fails. */
export function usePreferences({ inlineError = false } = {}) {
  const savedPreferences = useAccount().data?.preferences ?? DEFAULT_PREFERENCES;
  const update = useMutation({
    mutationFn: updatePreferences,
    // Mutations of one scope run in sequence, so the last of several quick changes wins.
    scope: { id: 'preferences' },
    meta: { inlineError, invalidates: [queryKeys.account.all, queryKeys.alerts.all] },
  });
  const pendingChanges = update.isPending ? update.variables : {};
  const preferences: Preferences = { ...savedPreferences, ...pendingChanges };
  return { preferences, update };
}
