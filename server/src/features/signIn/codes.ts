import { randomInt } from 'node:crypto';

import type { Language } from '@watthall/core/accounts/schemas';

import type { ServerContext } from '../../lib/context';
import { acquireTransactionLock, queryRows, runInTransaction } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { hashWithSessionSecret } from '../../lib/secrets';
import { upsertUser } from '../accounts/queries';
import { SIGN_IN_TEXTS } from './texts';

const CODE_LENGTH = 8;
const MAX_CODES_PER_HOUR = 5;
const MAX_ATTEMPTS_PER_CODE = 5;

function hashCode({ config }: ServerContext, email: string, code: string): Buffer {
  return hashWithSessionSecret(`${email}:${code}`, config.sessionSecret);
}

export async function sendSignInCode(
  context: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const [inserted] = await runInTransaction(context.pool, async (client) => {
    await acquireTransactionLock(client, `signInCodes:${email}`);
    return queryRows<{ id: number }>(
      client,
      `insert into sign_in_codes (email, code_hash)
       select $1, $2 from sign_in_codes
       where email = $1 and created_at > now() - interval '1 hour' having count(*) < $3
       returning id`,
      [email, hashCode(context, email, code), MAX_CODES_PER_HOUR],
    );
  });
  if (!inserted) {
    throw new ApiError(
      429,
      'tooManyCodes',
      `An address receives at most ${MAX_CODES_PER_HOUR} codes an hour`,
    );
  }

  const texts = SIGN_IN_TEXTS[language];
  try {
    await context.mailer.sendMail({
      to: email,
      subject: texts.mailSubject,
      text: texts.formatMailText(code),
    });
  } catch (error) {
    // An undelivered code neither counts toward the limit nor replaces the previous code.
    await context.pool.query('delete from sign_in_codes where id = $1', [inserted.id]);
    throw error;
  }
}

/** Consumes the address's newest code, and returns the id of its user. */
export async function verifySignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<string> {
  const [attempt] = await queryRows<{ used: boolean }>(
    context.pool,
    `update sign_in_codes set attempt_count = attempt_count + 1, used = (code_hash = $2)
     where id = (select max(id) from sign_in_codes where email = $1)
       and not used and attempt_count < $3 and created_at > now() - interval '10 minutes'
     returning used`,
    [email, hashCode(context, email, code), MAX_ATTEMPTS_PER_CODE],
  );
  if (!attempt?.used)
    throw new ApiError(401, 'wrongCode', 'code is wrong, expired or already used');
  return upsertUser(context.pool, email);
}
