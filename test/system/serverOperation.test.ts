import { readdir } from 'node:fs/promises';

import { api } from '@watthall/core/endpoints';
import { MAX_SIGN_IN_REQUESTS_PER_MINUTE } from '@watthall/server/lib/security';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiClient } from '../../dev/server/apiClient';
import { MIGRATIONS_DIRECTORY } from '../../dev/server/database';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { generateEmail } from '../support/server/organizations';
import { findSignInCode, readError } from '../support/server/responses';
import { createDeployment } from '../support/server/serverProcess';
import { createSite } from '../support/server/site';

let deployment;
let directProcess;
/** Sits behind one proxy, and has no SMTP server until a test starts one at `smtpPort`. */
let proxiedProcess;
let smtpPort;

beforeAll(async () => {
  deployment = await createDeployment();
  smtpPort = await getPort({ host: '127.0.0.1' });
  [directProcess, proxiedProcess] = await Promise.all([
    deployment.startProcess(),
    deployment.startExtraProcess({ TRUST_PROXY: '1', SMTP_URL: `smtp://127.0.0.1:${smtpPort}` }),
  ]);
});
afterAll(() => deployment.stop());

test('two servers that start together apply each migration once', async () => {
  const { rows } = await deployment.pool.query('select name from migrations order by id');
  expect(rows.map((row) => `${row.name}.sql`)).toEqual(await readdir(MIGRATIONS_DIRECTORY));
});

test('a missing setting stops the server with its name', async () => {
  await expect(deployment.startExtraProcess({ SMTP_URL: '' })).rejects.toThrow(
    /code 1[^]*Missing setting SMTP_URL/,
  );
});

test('an SMTP outage answers 503 and uses up none of the hourly codes', async () => {
  const client = new ApiClient(proxiedProcess.url);
  const body = { email: generateEmail() };
  for (let attempt = 0; attempt < 6; attempt += 1) {
    expect(await readError(client.send(api.auth.requestCode, { body }))).toMatchObject({
      status: 503,
      code: 'mailUnavailable',
    });
  }

  const mailCatcher = await startMailCatcher(smtpPort);
  await client.call(api.auth.requestCode, { body });
  await mailCatcher.stop();
  expect(mailCatcher.mails).toMatchObject([{ to: body.email }]);
});

test('the log holds no address, code, token or key, even when a database error quotes one', async () => {
  const site = await createSite(deployment);
  await site.getInbox();
  const email = generateEmail();
  await deployment.anonymous.call(api.auth.requestCode, { body: { email } });
  const code = findSignInCode(deployment.mailCatcher, email);
  await deployment.pool.query(
    `alter table users add constraint forced_failure check (email <> '${email}')`,
  );

  const response = await deployment.anonymous.send(api.auth.createSession, {
    body: { email, code },
  });

  expect(response.status).toBe(500);
  await expect.poll(directProcess.getOutput).toContain('forced_failure');
  for (const secret of [email, code, site.admin.token, site.controller.key]) {
    expect(directProcess.getOutput()).not.toContain(secret);
  }
});

async function sendSignInRequest({ url }, forwardedFor) {
  const headers = { 'X-Forwarded-For': forwardedFor };
  return (await readError(new ApiClient(url).send(api.auth.createSession, { headers }))).status;
}

async function exhaustRateLimit(serverProcess, forwardedFor) {
  for (let index = 0; index < MAX_SIGN_IN_REQUESTS_PER_MINUTE; index += 1) {
    await sendSignInRequest(serverProcess, forwardedFor);
  }
}

test('with TRUST_PROXY, the rate limit counts by the address that the proxy appended', async () => {
  await exhaustRateLimit(proxiedProcess, '127.0.0.2');
  expect(await sendSignInRequest(proxiedProcess, '127.0.0.9, 127.0.0.2')).toBe(429);
  expect(await sendSignInRequest(proxiedProcess, '127.0.0.3')).toBe(400);
});

test('without TRUST_PROXY, the rate limit ignores X-Forwarded-For', async () => {
  await exhaustRateLimit(directProcess, '127.0.0.2');
  expect(await sendSignInRequest(directProcess, '127.0.0.3')).toBe(429);
});
