import type { Role } from '@watthall/core/accounts/roles';
import { api } from '@watthall/core/endpoints';
import { upsertUser } from '@watthall/server/features/accounts/queries';
import { createSession } from '@watthall/server/features/signIn/sessions';
import { insertInvitation } from '@watthall/server/features/team/queries';
import type { ServerContext } from '@watthall/server/lib/context';

import { ApiClient } from './apiClient';

/** Creates a real session without mailing a code. */
export async function signInAs(context: ServerContext, email: string): Promise<ApiClient> {
  const { token } = await createSession(context, await upsertUser(context.pool, email));
  return new ApiClient(context.config.publicUrl, token);
}

/** Adds an active member without mailing an invitation, and signs them in. */
export async function addMember(
  context: ServerContext,
  orgId: string,
  email: string,
  role: Role,
): Promise<ApiClient> {
  const invitation = await insertInvitation(context.pool, orgId, { email, role });
  const client = await signInAs(context, email);
  await client.call(api.memberships.accept, { params: { id: invitation.id } });
  return client;
}
