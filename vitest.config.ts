import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/{shared,server}/src/**/__tests__/**/*.test.ts',
      'test/{contract,integration}/**/*.test.ts',
    ],
    globalSetup: ['packages/server/src/__tests__/support/globalSetup.ts'],
    setupFiles: ['test/setupFastCheck.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Bounds the total of the workers' pools below PostgreSQL's 100 connections.
    maxWorkers: 2,
  },
});
