import type { Role } from '@watthall/core/accounts/roles';
import type { Membership, MembershipInput } from '@watthall/core/accounts/schemas';

import { isConstraintViolation, queryRow, queryRows, type Database } from '../../lib/database';
import { ApiError, createNotFoundError } from '../../lib/errors';

const MEMBERSHIP_COLUMNS = `id, org_id as "orgId", user_id as "userId", email, role,
  case when user_id is null then 'invited' else 'active' end as status`;

/** Runs a statement whose first value is a membership id, and which returns that membership. */
async function queryMembership(
  database: Database,
  statement: string,
  values: [string, ...unknown[]],
): Promise<Membership> {
  const [membership] = await queryRows<Membership>(database, statement, values);
  if (!membership) throw createNotFoundError('memberships', values[0]);
  return membership;
}

export function listMemberships(database: Database, orgId: string): Promise<Membership[]> {
  return queryRows<Membership>(
    database,
    `select ${MEMBERSHIP_COLUMNS} from memberships where org_id = $1 order by email`,
    [orgId],
  );
}

export function getMembership(database: Database, membershipId: string): Promise<Membership> {
  return queryMembership(database, `select ${MEMBERSHIP_COLUMNS} from memberships where id = $1`, [
    membershipId,
  ]);
}

export async function insertInvitation(
  database: Database,
  orgId: string,
  input: MembershipInput,
): Promise<Membership> {
  const [membership] = await queryRows<Membership>(
    database,
    `insert into memberships (org_id, email, role) values ($1, $2, $3)
     on conflict do nothing returning ${MEMBERSHIP_COLUMNS}`,
    [orgId, input.email, input.role],
  );
  if (!membership) {
    const message = 'email is already invited or a member';
    throw new ApiError(409, 'alreadyMember', message, { fields: { email: message } });
  }
  return membership;
}

/** Accepts an invitation, which must be addressed to the user's own e-mail address. */
export async function activateMembership(
  database: Database,
  membershipId: string,
  userId: string,
): Promise<Membership> {
  try {
    return await queryMembership(
      database,
      `update memberships set user_id = $2
       where id = $1 and email = (select email from users where id = $2)
       returning ${MEMBERSHIP_COLUMNS}`,
      [membershipId, userId],
    );
  } catch (error) {
    if (!isConstraintViolation(error, 'one_organization_per_user')) throw error;
    throw new ApiError(409, 'alreadyInOrganization', 'The user already belongs to an organization');
  }
}

export function updateRole(
  database: Database,
  membershipId: string,
  role: Role,
): Promise<Membership> {
  return queryMembership(
    database,
    `update memberships set role = $2 where id = $1 returning ${MEMBERSHIP_COLUMNS}`,
    [membershipId, role],
  );
}

export async function deleteMembership(database: Database, membershipId: string): Promise<void> {
  await database.query('delete from memberships where id = $1', [membershipId]);
}

export async function hasActiveAdmin(database: Database, orgId: string): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(
    database,
    `select exists (select from memberships where org_id = $1 and role = 'admin' and user_id is not null)`,
    [orgId],
  );
  return exists;
}

/** Counts one invitation mail, or returns false if the organization has reached `hourlyLimit`. */
export async function recordInvitationMail(
  database: Database,
  orgId: string,
  hourlyLimit: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `insert into invitation_mails (org_id)
     select $1 from invitation_mails
     where org_id = $1 and sent_at > now() - interval '1 hour' having count(*) < $2`,
    [orgId, hourlyLimit],
  );
  return rowCount === 1;
}
