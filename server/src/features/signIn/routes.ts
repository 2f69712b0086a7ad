import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { sendSignInCode, verifySignInCode } from './codes';
import { createSession, deleteSession, redeemAuthorizationCode } from './sessions';

export const signInRoutes = [
  defineRoute(api.auth.requestCode, ({ body }, context) =>
    sendSignInCode(context, body.email, body.language),
  ),

  defineRoute(api.auth.createSession, async ({ body }, context) => {
    const userId = await verifySignInCode(context, body.email, body.code);
    return createSession(context, userId);
  }),

  defineRoute(api.auth.exchangeCode, async ({ body }, context) => {
    const userId = await redeemAuthorizationCode(context.pool, body.code, body.codeVerifier);
    return createSession(context, userId);
  }),

  defineRoute(api.auth.deleteSession, ({ caller }, { pool }) =>
    deleteSession(pool, caller.sessionId),
  ),
];
