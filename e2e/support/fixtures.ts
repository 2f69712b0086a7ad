import { test as base, expect } from '@playwright/test';

import { startSimulatedSite } from '../../dev/building/simulatedSite';
import { BUILT_SERVER_ARGUMENTS, createDeployment } from '../../test/support/server/serverProcess';

export const test = base.extend({
  /** The production build of the server, on a new database. */
  server: [
    async ({}, use) => {
      const deployment = await createDeployment(BUILT_SERVER_ARGUMENTS);
      try {
        await deployment.startProcess();
        await use(deployment);
      } finally {
        await deployment.stop();
      }
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** Starts the real controller on simulated hardware, for a controller record with its key. */
  startSimulation: async ({ server }, use) => {
    const sites = [];
    await use(async ({ serial, key }) => {
      sites.push(await startSimulatedSite({ serverUrl: server.url, serial, key }));
      return sites.at(-1);
    });
    await Promise.all(sites.map((site) => site.stop()));
  },

  /** Fails the test on an uncaught exception in the page. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
