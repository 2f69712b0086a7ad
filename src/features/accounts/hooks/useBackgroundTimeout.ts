import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { DEFAULT_PREFERENCES, type Account } from '@watthall/core/accounts/schemas';

import { hasTimedOut, writeLastActivity, type LastActivity } from '../services/lastActivity';
import { signOut } from '../services/session.service';

/** A crash or an empty battery ends the app without a background event. */
const HEARTBEAT_INTERVAL_MS = 30_000;

function recordActivity(): LastActivity {
  const account = queryClient.getQueryData<Account>(queryKeys.account.all);
  const { backgroundTimeoutMin } = account?.preferences ?? DEFAULT_PREFERENCES;
  const lastActivity = { activeAt: Date.now(), timeoutMin: backgroundTimeoutMin };
  void writeLastActivity(lastActivity);
  return lastActivity;
}

function watchAppState(): () => void {
  let lastActivity = recordActivity();
  let isInBackground = false;

  function handleAppStateChange(state: AppStateStatus) {
    if (state === 'background' && !isInBackground) {
      isInBackground = true;
      lastActivity = recordActivity();
      focusManager.setFocused(false);
    } else if (state === 'active' && isInBackground) {
      // After a timeout the privacy cover stays until the sign-out unmounts this watcher.
      if (hasTimedOut(lastActivity)) return void signOut('backgroundTimeout');
      isInBackground = false;
      recordActivity();
      focusManager.setFocused(true);
    }
  }

  const subscription = AppState.addEventListener('change', handleAppStateChange);
  const heartbeat = setInterval(() => {
    if (!isInBackground) recordActivity();
  }, HEARTBEAT_INTERVAL_MS);
  handleAppStateChange(AppState.currentState);

  return () => {
    subscription.remove();
    clearInterval(heartbeat);
    focusManager.setFocused(true);
  };
}

/** Pauses polling in the background, and signs out after too long there. */
export function useBackgroundTimeout(isSignedIn: boolean): void {
  useEffect(() => (isSignedIn ? watchAppState() : undefined), [isSignedIn]);
}
