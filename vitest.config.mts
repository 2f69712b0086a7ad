import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{core,server,controller,system}/**/*.test.ts'],
    setupFiles: ['test/support/seedPropertyTests.ts'],
    // No test mocks a module, so each worker loads the server once for all of its files.
    isolate: false,
    // More workers would exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
