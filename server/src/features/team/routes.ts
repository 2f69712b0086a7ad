import { idSchema } from '@watthall/core/api/fields';
import { api } from '@watthall/core/endpoints';

import { createNotFoundError } from '../../lib/errors';
import { defineRoute } from '../../lib/routes';
import {
  activateMembership,
  deleteMembership,
  getMembership,
  listMemberships,
  updateRole,
} from './queries';
import { changeTeam, inviteMember, sendInvitationMail } from './service';

export const teamRoutes = [
  defineRoute(api.memberships.list, ({ caller }, { pool }) => listMemberships(pool, caller.orgId)),

  defineRoute(api.memberships.invite, ({ caller, body }, context) =>
    inviteMember(context, caller.orgId, body, body.language),
  ),

  defineRoute(api.memberships.resend, async ({ params, body }, context) => {
    const membership = await getMembership(context.pool, params.id);
    await sendInvitationMail(context, membership, body.language);
  }),

  defineRoute(api.memberships.update, ({ caller, params, body }, { pool }) =>
    changeTeam(pool, caller.orgId, (client) => updateRole(client, params.id, body.role)),
  ),

  defineRoute(api.memberships.delete, ({ caller, params }, { pool }) =>
    changeTeam(pool, caller.orgId, (client) => deleteMembership(client, params.id)),
  ),

  defineRoute(api.memberships.accept, async ({ caller, params }, { pool }) => {
    if (!idSchema.safeParse(params.id).success) throw createNotFoundError('memberships', params.id);
    return activateMembership(pool, params.id, caller.userId);
  }),
];
