import type { Language, Membership, MembershipInput } from '@watthall/core/accounts/schemas';
import type pg from 'pg';

import type { ServerContext } from '../../lib/context';
import { acquireTransactionLock, runInTransaction } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { getOrganization } from '../accounts/queries';
import { composeInvitationMail } from './invitationMail';
import {
  deleteMembership,
  hasActiveAdmin,
  insertInvitation,
  recordInvitationMail,
} from './queries';

const MAX_INVITATION_MAILS_PER_HOUR = 100;

export async function sendInvitationMail(
  { pool, mailer, config }: ServerContext,
  membership: Membership,
  language: Language,
): Promise<void> {
  if (membership.status === 'active') {
    throw new ApiError(409, 'alreadyMember', 'The invitation has already been accepted');
  }
  if (!(await recordInvitationMail(pool, membership.orgId, MAX_INVITATION_MAILS_PER_HOUR))) {
    throw new ApiError(
      429,
      'rateLimited',
      `An organization sends at most ${MAX_INVITATION_MAILS_PER_HOUR} invitations an hour`,
    );
  }
  const organization = await getOrganization(pool, membership.orgId);
  const input = { ...membership, organizationName: organization.name, publicUrl: config.publicUrl };
  await mailer.sendMail(composeInvitationMail(input, language));
}

/** Leaves no invitation behind if the mail fails, so that the same call can be repeated. */
export async function inviteMember(
  context: ServerContext,
  orgId: string,
  input: MembershipInput,
  language: Language,
): Promise<Membership> {
  const membership = await insertInvitation(context.pool, orgId, input);
  try {
    await sendInvitationMail(context, membership, language);
  } catch (error) {
    await deleteMembership(context.pool, membership.id);
    throw error;
  }
  return membership;
}

/** Applies `change`, and rolls it back if it leaves the organization without an admin. */
export function changeTeam<Result>(
  pool: pg.Pool,
  orgId: string,
  change: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    await acquireTransactionLock(client, `team:${orgId}`);
    const result = await change(client);
    if (!(await hasActiveAdmin(client, orgId))) {
      throw new ApiError(
        409,
        'lastAdmin',
        'The last admin cannot be removed or given another role',
      );
    }
    return result;
  });
}
