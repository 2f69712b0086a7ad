import { createHash } from 'node:crypto';

import { api } from '@watthall/core/endpoints';
import { describe, expect, test } from 'vitest';

import { ApiClient } from '../../dev/server/apiClient';
import { generateEmail } from '../support/server/organizations';
import { findSignInCode, readError } from '../support/server/responses';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

async function requestCode(email = generateEmail()) {
  await server.anonymous.call(api.auth.requestCode, { body: { email } });
  return { email, code: findSignInCode(server.mailCatcher, email) };
}

const submitCode = (body) => server.anonymous.send(api.auth.createSession, { body });

describe('mailed codes', () => {
  test('a code signs in a new user who has no organization', async () => {
    const credentials = await requestCode();
    const { token } = await server.anonymous.call(api.auth.createSession, { body: credentials });
    const account = await new ApiClient(server.url, token).call(api.account.get);
    expect(account).toMatchObject({
      user: { email: credentials.email },
      organization: null,
      role: null,
    });
  });

  test('letter case in the address and spaces in the code are ignored', async () => {
    const { email, code } = await requestCode();
    const response = await submitCode({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 4)} ${code.slice(4)}`,
    });
    expect(response.status).toBe(201);
  });

  test('a code works once, even for simultaneous requests', async () => {
    const credentials = await requestCode();
    const responses = await Promise.all([submitCode(credentials), submitCode(credentials)]);
    expect(responses.map((response) => response.status).sort()).toEqual([201, 401]);
  });

  test.each([
    [4, 201],
    [5, 401],
  ])('after %i wrong attempts the right code answers %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await requestCode();
    const wrongCode = code === '00000000' ? '11111111' : '00000000';
    for (let index = 0; index < attemptCount; index += 1)
      await submitCode({ email, code: wrongCode });
    expect((await submitCode({ email, code })).status).toBe(expectedStatus);
  });

  test('a code expires after 10 minutes', async () => {
    const credentials = await requestCode();
    await server.pool.query(
      `update sign_in_codes set created_at = now() - interval '601 seconds' where email = $1`,
      [credentials.email],
    );
    expect(await readError(submitCode(credentials))).toMatchObject({
      status: 401,
      code: 'wrongCode',
    });
  });

  test('an address gets five codes an hour, even for simultaneous requests', async () => {
    const body = { email: generateEmail() };
    const responses = await Promise.all(
      Array.from({ length: 7 }, () => server.anonymous.send(api.auth.requestCode, { body })),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([
      202, 202, 202, 202, 202, 429, 429,
    ]);
  });

  test('the mail is in the requested language', async () => {
    await server.anonymous.call(api.auth.requestCode, {
      body: { email: generateEmail(), language: 'de' },
    });
    expect(server.mailCatcher.mails.at(-1).subject).toBe('Ihr Anmeldecode für Watthall');
  });

  test('signing out ends the session on the server', async () => {
    const { token } = await server.anonymous.call(api.auth.createSession, {
      body: await requestCode(),
    });
    const client = new ApiClient(server.url, token);
    await client.call(api.auth.deleteSession);
    expect((await client.send(api.account.get)).status).toBe(401);
  });
});

describe('sign-in page', () => {
  const codeVerifier = 'v'.repeat(43);
  const state = 's'.repeat(16);

  function buildPageUrl(returnUrl = 'watthall://signed-in') {
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    return `${server.url}/auth/sign-in?${new URLSearchParams({ returnUrl, state, codeChallenge })}`;
  }

  const submitForm = (fields) =>
    fetch(buildPageUrl(), {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });

  async function completePage() {
    const email = generateEmail();
    await submitForm({ email });
    const response = await submitForm({ email, code: findSignInCode(server.mailCatcher, email) });
    return new URL(response.headers.get('location'));
  }

  const exchangeCode = (body) => server.anonymous.send(api.auth.exchangeCode, { body });

  test('returns to the app with its state', async () => {
    expect((await completePage()).href).toMatch(
      new RegExp(`^watthall://signed-in\\?code=[\\w-]+&state=${state}$`),
    );
  });

  test('the returned code is exchanged for a token once', async () => {
    const code = (await completePage()).searchParams.get('code');
    expect((await exchangeCode({ code, codeVerifier })).status).toBe(201);
    expect((await exchangeCode({ code, codeVerifier })).status).toBe(401);
  });

  test('the returned code is refused with another verifier', async () => {
    const code = (await completePage()).searchParams.get('code');
    expect((await exchangeCode({ code, codeVerifier: 'x'.repeat(43) })).status).toBe(401);
  });

  test.each(['watthall://signed-in/other', 'http://127.0.0.1:1/signed-in'])(
    'refuses the unlisted return address %s',
    async (returnUrl) => {
      expect((await fetch(buildPageUrl(returnUrl))).status).toBe(400);
    },
  );

  test('shows typed markup as text', async () => {
    const html = await (await submitForm({ email: '"><b>x</b>' })).text();
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;x&lt;/b&gt;"');
  });
});
