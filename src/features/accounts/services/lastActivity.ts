import { z } from 'zod';

import { secureStorage } from '@/lib/storage/secureStorage';
import { MINUTE_MS } from '@watthall/core/time/durations';

/** Stored beside the token, so that one cannot outlive the other. */
const LAST_ACTIVITY_KEY = 'watthall.lastActivity';

const lastActivitySchema = z.object({ activeAt: z.number(), timeoutMin: z.number() });

/** When the app was last in the foreground, and the timeout that applied then. */
export type LastActivity = z.infer<typeof lastActivitySchema>;

export function hasTimedOut({ activeAt, timeoutMin }: LastActivity): boolean {
  // The absolute value keeps a device clock that was set back from extending the session.
  return Math.abs(Date.now() - activeAt) > timeoutMin * MINUTE_MS;
}

export async function readLastActivity(): Promise<LastActivity | null> {
  try {
    return lastActivitySchema.parse(
      JSON.parse((await secureStorage.getItem(LAST_ACTIVITY_KEY)) ?? ''),
    );
  } catch {
    return null;
  }
}

export async function writeLastActivity(lastActivity: LastActivity): Promise<void> {
  try {
    await secureStorage.setItem(LAST_ACTIVITY_KEY, JSON.stringify(lastActivity));
  } catch {
    // The keychain rejects writes on a locked device; the previous record then applies.
  }
}
