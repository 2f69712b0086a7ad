import { useEffect, useState } from 'react';

import { clearCommandLog } from '@/features/commands/commandLog';
import { watchConnectivity } from '@/lib/connectivity';
import { persistOfflineCache } from '@/lib/offlineCache';
import { useSessionState } from '@/stores/session';

import { restoreSession } from '../services/session.service';
import { useBackgroundTimeout } from './useBackgroundTimeout';

/** Restores the session at app start, and maintains its offline cache and timeout. Call it once. */
export function useSessionLifecycle() {
  const userId = useSessionState((state) => state.session?.userId);
  const [isRestored, setIsRestored] = useState(false);
  const isSignedIn = userId !== undefined;

  useEffect(() => {
    watchConnectivity();
    void restoreSession().finally(() => setIsRestored(true));
  }, []);
  useEffect(() => {
    if (!userId) return;
    return persistOfflineCache(userId, () => useSessionState.getState().session?.userId === userId);
  }, [userId]);
  // The next user must not see this user's commands as their own.
  useEffect(() => clearCommandLog, [userId]);

  useBackgroundTimeout(isSignedIn);

  return { isRestored, isSignedIn };
}
