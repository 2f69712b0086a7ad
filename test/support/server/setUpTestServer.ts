import { afterAll, beforeAll } from 'vitest';

import { startTestServer } from './testServer';

/** Runs one server for the whole test file. The returned object is filled in before the first test. */
export function setUpTestServer(options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}
