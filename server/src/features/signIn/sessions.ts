import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@watthall/core/time/durations';
import { SignJWT } from 'jose';

import type { ServerContext } from '../../lib/context';
import { queryRows, type Database } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { generateSecret, hashSecret, hashWithSessionSecret } from '../../lib/secrets';

const SESSION_LIFETIME_DAYS = 30;

export async function createSession(
  { pool, config, clock }: ServerContext,
  userId: string,
): Promise<{ token: string }> {
  const sessionId = randomUUID();
  const token = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(sessionId)
    .setExpirationTime(new Date(clock.now() + SESSION_LIFETIME_DAYS * DAY_MS))
    .sign(Buffer.from(config.sessionSecret));
  await pool.query(
    `insert into sessions (id, user_id, token_hash, expires_at)
     values ($1, $2, $3, now() + make_interval(days => $4))`,
    [sessionId, userId, hashWithSessionSecret(token, config.sessionSecret), SESSION_LIFETIME_DAYS],
  );
  return { token };
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.query('delete from sessions where id = $1', [sessionId]);
}

/** Returns a one-time code that only the holder of the PKCE verifier can redeem. */
export async function createAuthorizationCode(
  database: Database,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const code = generateSecret();
  await database.query(
    `insert into authorization_codes (code_hash, user_id, code_challenge, expires_at)
     values ($1, $2, $3, now() + interval '2 minutes')`,
    [hashSecret(code), userId, codeChallenge],
  );
  return code;
}

/** Consumes the code, and returns the id of its user. */
export async function redeemAuthorizationCode(
  database: Database,
  code: string,
  codeVerifier: string,
): Promise<string> {
  const [grant] = await queryRows<{ userId: string; codeChallenge: string }>(
    database,
    `delete from authorization_codes where code_hash = $1 and expires_at > now()
     returning user_id as "userId", code_challenge as "codeChallenge"`,
    [hashSecret(code)],
  );
  if (grant?.codeChallenge !== hashSecret(codeVerifier).toString('base64url')) {
    throw new ApiError(401, 'wrongCode', 'code is expired or used, or does not match codeVerifier');
  }
  return grant.userId;
}
