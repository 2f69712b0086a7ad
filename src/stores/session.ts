import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

import { deleteExportedFiles } from '@/lib/files/exportedFiles';
import { clearOfflineCache } from '@/lib/offlineCache';
import { secureStorage } from '@/lib/storage/secureStorage';
import { hideToast } from '@/lib/toast';

const TOKEN_KEY = 'watthall.token';

export type SignOutReason = 'requested' | 'expired' | 'backgroundTimeout';

export interface Session {
  token: string;
  userId: string;
  expiresAt: number;
}

interface SessionState {
  session: Session | null;
  signOutReason: SignOutReason | null;
}

export const useSessionState = create<SessionState>(() => ({ session: null, signOutReason: null }));

function decodeSession(token: string): Session {
  const { sub, exp } = jwtDecode(token);
  if (!sub || !exp) throw new Error('The session token lacks the "sub" or "exp" claim');
  return { token, userId: sub, expiresAt: exp * 1000 };
}

/** Resolves to `null` when no token is stored or the stored one is unreadable. */
export async function readStoredSession(): Promise<Session | null> {
  try {
    const token = await secureStorage.getItem(TOKEN_KEY);
    return token ? decodeSession(token) : null;
  } catch {
    return null;
  }
}

export function activateSession(session: Session): void {
  useSessionState.setState({ session, signOutReason: null });
}

export async function startSession(token: string): Promise<void> {
  const session = decodeSession(token);
  await secureStorage.setItem(TOKEN_KEY, token);
  activateSession(session);
}

/** Removes the token and all cached data from this device. */
export async function clearSession(signOutReason: SignOutReason | null): Promise<void> {
  useSessionState.setState({ session: null, signOutReason });
  hideToast();
  await Promise.all([
    clearOfflineCache(),
    deleteExportedFiles(),
    secureStorage.removeItem(TOKEN_KEY),
  ]);
}
