import { createHash } from 'node:crypto';

import { fireEvent, screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';

import { api } from '@watthall/core/endpoints';

import { buildToken } from '../support/app/records';
import {
  advanceTime,
  launchApp,
  secureStoreItems,
  SERVER_URL,
  setUpApp,
} from '../support/app/setUpApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const app = setUpApp();

/** Presses Sign in and returns the URL of the sign-in page, which redirects back at once. */
async function signIn({ returnedState } = {}) {
  let pageUrl;
  app.server.setHandler(api.auth.exchangeCode, () => ({ token: app.server.validToken }));
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    pageUrl = new URL(url);
    const state = returnedState ?? pageUrl.searchParams.get('state');
    return { type: 'success', url: `${returnUrl}?code=one-time-code-0123456789&state=${state}` };
  });
  await launchApp();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime(2500);
  return pageUrl;
}

test('opens the sign-in page of the configured server', async () => {
  const pageUrl = await signIn();
  expect(pageUrl.origin + pageUrl.pathname).toBe(`${SERVER_URL}/auth/sign-in`);
});

test('shows the locations after signing in', async () => {
  await signIn();
  expect(screen.getByText('Harbour Office')).toBeOnTheScreen();
});

test('sends the verifier of the PKCE challenge exactly once', async () => {
  const pageUrl = await signIn();
  const challenges = app.server
    .getRequests(api.auth.exchangeCode)
    .map(({ body }) => createHash('sha256').update(body.codeVerifier).digest('base64url'));
  expect(challenges).toEqual([pageUrl.searchParams.get('codeChallenge')]);
});

test('stores the token in the secure store', async () => {
  await signIn();
  expect([...secureStoreItems.values()]).toContain(app.server.validToken);
});

test('does not exchange a code that returns with another state', async () => {
  await signIn({ returnedState: 'another-state-0123456789' });
  expect(screen.getByText('Not signed in')).toBeOnTheScreen();
  expect(app.server.getRequests(api.auth.exchangeCode)).toEqual([]);
});

test('does not resume a session whose token has expired', async () => {
  app.server.validToken = buildToken(Date.now() - 1000);
  await app.launchSignedIn();
  expect(screen).toHavePathname('/sign-in');
});

test('returns to Sign-in after a 401', async () => {
  await app.launchSignedIn();
  app.server.validToken = null;
  fireEvent(screen.getByText('Harbour Office'), 'calloutPress');
  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
