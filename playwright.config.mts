import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, VIEWPORTS } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    locale: 'en-GB',
    // Differs from every test location's zone, so that a time shown in the wrong zone fails.
    timezoneId: 'America/Anchorage',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tablet', use: { viewport: VIEWPORTS.tablet } },
    { name: 'phone', grep: /acceptance \d+|@phone/, use: { viewport: VIEWPORTS.phone } },
  ],
});
