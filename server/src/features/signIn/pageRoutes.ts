import {
  emailSchema,
  sessionRequestSchema,
  SIGN_IN_PAGE_PATH,
  SIGN_IN_RETURN_ROUTE,
  signInPageQuerySchema,
  type SignInPageQuery,
} from '@watthall/core/accounts/schemas';
import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import { z } from 'zod';

import type { ServerConfig, ServerContext } from '../../lib/context';
import { ApiError, parseInput } from '../../lib/errors';
import { sendSignInCode, verifySignInCode } from './codes';
import { renderCodePage, renderEmailPage, renderInvalidLinkPage } from './page';
import { createAuthorizationCode } from './sessions';

const formSchema = z.object({ email: z.string(), code: z.string().optional() });
type SignInForm = z.infer<typeof formSchema>;

export function listReturnUrls(config: ServerConfig): string[] {
  return [
    `${config.publicUrl}/${SIGN_IN_RETURN_ROUTE}`,
    `watthall://${SIGN_IN_RETURN_ROUTE}`,
    ...config.extraReturnUrls,
  ];
}

async function submitEmail(
  context: ServerContext,
  query: SignInPageQuery,
  form: SignInForm,
  response: Response,
): Promise<void> {
  const email = emailSchema.safeParse(form.email).data;
  if (!email) {
    response.status(400).send(renderEmailPage(query, form.email, 'invalidEmail'));
    return;
  }
  try {
    await sendSignInCode(context, email, query.language);
    response.send(renderCodePage(query, email));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const problem = error.code === 'tooManyCodes' ? 'tooManyCodes' : 'mailUnavailable';
    if (problem === 'mailUnavailable') context.logger.error({ error: error.cause }, error.message);
    response.status(error.status).send(renderEmailPage(query, email, problem));
  }
}

async function submitCode(
  context: ServerContext,
  query: SignInPageQuery,
  form: SignInForm,
  response: Response,
): Promise<void> {
  try {
    const { email, code } = parseInput(sessionRequestSchema, form, 'body');
    const userId = await verifySignInCode(context, email, code);
    const returnUrl = new URL(query.returnUrl);
    returnUrl.searchParams.set(
      'code',
      await createAuthorizationCode(context.pool, userId, query.codeChallenge),
    );
    returnUrl.searchParams.set('state', query.state);
    response.redirect(303, returnUrl.href);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    response.status(400).send(renderCodePage(query, form.email, 'wrongCode'));
  }
}

export function createSignInPageRouter(context: ServerContext): Router {
  const returnUrls = listReturnUrls(context.config);

  function requireValidLink(
    handle: (query: SignInPageQuery, request: Request, response: Response) => unknown,
  ): RequestHandler {
    return (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const query = signInPageQuerySchema.safeParse(request.query).data;
      if (query && returnUrls.includes(query.returnUrl)) return handle(query, request, response);
      return response.status(400).send(renderInvalidLinkPage(query?.language ?? 'en'));
    };
  }

  const router = express.Router();
  router.get(
    SIGN_IN_PAGE_PATH,
    requireValidLink((query, _request, response) => response.send(renderEmailPage(query))),
  );
  router.post(
    SIGN_IN_PAGE_PATH,
    express.urlencoded({ limit: '4kb' }),
    requireValidLink((query, request, response) => {
      const form = parseInput(formSchema, request.body, 'body');
      const submit = form.code === undefined ? submitEmail : submitCode;
      return submit(context, query, form, response);
    }),
  );
  return router;
}
