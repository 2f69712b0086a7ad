import { createHash, createHmac, randomBytes } from 'node:crypto';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For random secrets that must outlive a change of SESSION_SECRET, such as controller keys. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/** For sign-in codes and session tokens, which a change of `sessionSecret` invalidates. */
export function hashWithSessionSecret(value: string, sessionSecret: string): Buffer {
  return createHmac('sha256', sessionSecret).update(value).digest();
}
