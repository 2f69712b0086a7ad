import { MINUTE_MS } from '@watthall/core/time/durations';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';

import { ApiError } from './errors';

export const MAX_SIGN_IN_REQUESTS_PER_MINUTE = 300;

export function createSecurityHeaders(publicUrl: string, returnUrls: string[]): RequestHandler {
  // Browsers apply form-action to the redirect that follows the sign-in form.
  const returnSources = returnUrls.map((returnUrl) => {
    const { origin, protocol } = new URL(returnUrl);
    return protocol.startsWith('http') ? origin : protocol;
  });
  const usesTls = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: usesTls,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        formAction: ["'self'", ...returnSources],
        upgradeInsecureRequests: usesTls ? [] : null,
      },
    },
  });
}

/** Limits the calls that need no session, by client IP address and server process. */
export function createSignInRateLimit(): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: MAX_SIGN_IN_REQUESTS_PER_MINUTE,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      const message = `More than ${MAX_SIGN_IN_REQUESTS_PER_MINUTE} sign-in requests in a minute from this IP address`;
      next(new ApiError(429, 'rateLimited', message));
    },
  });
}
