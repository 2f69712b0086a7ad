import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { z } from 'zod';

import { callEndpoint, httpClient } from '@/lib/api/client';
import { secureStorage } from '@/lib/storage/secureStorage';
import { startSession } from '@/stores/session';
import {
  SIGN_IN_PAGE_PATH,
  SIGN_IN_RETURN_ROUTE,
  type Language,
  type SignInPageQuery,
} from '@watthall/core/accounts/schemas';
import { api } from '@watthall/core/endpoints';

import { openSignInPage } from './signInPage';

/** Stored because the app may be unloaded while the user reads the code in their mail. */
const ATTEMPT_KEY = 'watthall.signInAttempt';

const attemptSchema = z.object({ state: z.string(), codeVerifier: z.string() });

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const base64Digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64Digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Opens the server's sign-in page, which returns to the `signed-in` route. */
export async function beginSignIn(language: Language): Promise<void> {
  const attempt = { state: randomUUID(), codeVerifier: `${randomUUID()}.${randomUUID()}` };
  await secureStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  const query: SignInPageQuery = {
    returnUrl: createURL(SIGN_IN_RETURN_ROUTE),
    state: attempt.state,
    codeChallenge: await createCodeChallenge(attempt.codeVerifier),
    language,
  };
  await openSignInPage(
    httpClient.getUri({ url: SIGN_IN_PAGE_PATH, params: query }),
    query.returnUrl,
  );
}

export async function completeSignIn({
  code,
  state,
}: {
  code: string;
  state: string;
}): Promise<void> {
  const storedAttempt = await secureStorage.getItem(ATTEMPT_KEY);
  const attempt = storedAttempt ? attemptSchema.parse(JSON.parse(storedAttempt)) : null;
  if (attempt?.state !== state) throw new Error('The "state" parameter matches no pending sign-in');
  const { token } = await callEndpoint(api.auth.exchangeCode, {
    body: { code, codeVerifier: attempt.codeVerifier },
  });
  await secureStorage.removeItem(ATTEMPT_KEY);
  await startSession(token);
}
