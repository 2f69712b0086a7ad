import { httpClient } from '@/lib/api/client';
import { restoreOfflineCache } from '@/lib/offlineCache';
import {
  activateSession,
  clearSession,
  readStoredSession,
  useSessionState,
  type Session,
  type SignOutReason,
} from '@/stores/session';
import { api } from '@watthall/core/endpoints';

import { hasTimedOut, readLastActivity } from './lastActivity';

async function revokeSession({ token }: Session): Promise<void> {
  try {
    await httpClient.delete(api.auth.deleteSession.path, {
      headers: { Authorization: `Bearer ${token}` },
    });
  } catch {
    // Signing out must work offline. The token is deleted locally and expires on the server.
  }
}

/** Ends the session on the server, and removes the token and cached data from this device. */
export async function signOut(
  reason: SignOutReason = 'requested',
  session = useSessionState.getState().session,
): Promise<void> {
  if (session) void revokeSession(session);
  await clearSession(reason);
}

/** Resumes the stored session at app start, unless it has expired or timed out. */
export async function restoreSession(): Promise<void> {
  const [session, lastActivity] = await Promise.all([readStoredSession(), readLastActivity()]);
  if (!session) return clearSession(null);
  if (lastActivity && hasTimedOut(lastActivity)) return signOut('backgroundTimeout', session);
  if (session.expiresAt <= Date.now()) return clearSession('expired');
  await restoreOfflineCache(session.userId);
  activateSession(session);
}
