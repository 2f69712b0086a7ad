import { api } from '@watthall/core/endpoints';

import { runInTransaction } from '../../lib/database';
import { defineRoute } from '../../lib/routes';
import { insertLocation } from '../locations/queries';
import { activateMembership, insertInvitation } from '../team/queries';
import {
  getOrganization,
  getUser,
  insertOrganization,
  listInvitations,
  updatePreferences,
} from './queries';

export const accountRoutes = [
  defineRoute(api.account.get, async ({ caller }, { pool }) => {
    const { preferences, ...user } = await getUser(pool, caller.userId);
    return {
      user,
      organization: caller.orgId ? await getOrganization(pool, caller.orgId) : null,
      role: caller.role,
      invitations: await listInvitations(pool, user.email),
      preferences,
    };
  }),

  defineRoute(api.account.updatePreferences, async ({ caller, body }, { pool }) => {
    await updatePreferences(pool, caller.userId, body);
    return (await getUser(pool, caller.userId)).preferences;
  }),

  defineRoute(api.account.createOrganization, ({ caller, body }, { pool }) =>
    runInTransaction(pool, async (client) => {
      const { email } = await getUser(client, caller.userId);
      const organization = await insertOrganization(client, body.name);
      const membership = await insertInvitation(client, organization.id, { email, role: 'admin' });
      await activateMembership(client, membership.id, caller.userId);
      const location = await insertLocation(client, organization.id, body.location);
      return { organization, location };
    }),
  ),
];
