import {
  DEFAULT_PREFERENCES,
  type Invitation,
  type Organization,
  type Preferences,
} from '@watthall/core/accounts/schemas';

import { queryRow, queryRows, type Database } from '../../lib/database';

const ORGANIZATION_COLUMNS = 'id, name, to_json(created_at) as "createdAt"';

export interface User {
  id: string;
  email: string;
  preferences: Preferences;
}

/** Returns the id of the address's user, who is created on first sign-in. */
export async function upsertUser(database: Database, email: string): Promise<string> {
  const user = await queryRow<{ id: string }>(
    database,
    'insert into users (email) values ($1) on conflict (email) do update set email = $1 returning id',
    [email],
  );
  return user.id;
}

export function getUser(database: Database, userId: string): Promise<User> {
  return queryRow<User>(
    database,
    'select id, email, $2::jsonb || preferences as preferences from users where id = $1',
    [userId, DEFAULT_PREFERENCES],
  );
}

export async function updatePreferences(
  database: Database,
  userId: string,
  changes: Partial<Preferences>,
): Promise<void> {
  await database.query('update users set preferences = preferences || $2 where id = $1', [
    userId,
    changes,
  ]);
}

export function insertOrganization(database: Database, name: string): Promise<Organization> {
  return queryRow<Organization>(
    database,
    `insert into organizations (name) values ($1) returning ${ORGANIZATION_COLUMNS}`,
    [name],
  );
}

export function getOrganization(database: Database, orgId: string): Promise<Organization> {
  return queryRow<Organization>(
    database,
    `select ${ORGANIZATION_COLUMNS} from organizations where id = $1`,
    [orgId],
  );
}

export function listInvitations(database: Database, email: string): Promise<Invitation[]> {
  return queryRows<Invitation>(
    database,
    `select memberships.id, organizations.name as "organizationName", role
     from memberships join organizations on organizations.id = org_id
     where email = $1 and user_id is null order by memberships.created_at`,
    [email],
  );
}
