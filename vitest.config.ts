import { defineConfig } from 'vitest/config';

// vi.mock needs a fresh module graph. The other files share one per worker,
// which avoids loading the server again for each file.
const FILES_WITH_MODULE_MOCKS = [
  'packages/server/src/services/audit/__tests__/actorName.test.ts',
  'test/integration/faults/badImports.test.ts',
];

export default defineConfig({
  test: {
    // Bounds the total of the workers' pools below PostgreSQL's 100 connections.
    maxWorkers: 2,
    globalSetup: ['packages/server/src/__tests__/support/globalSetup.ts'],
    projects: [
      {
        name: 'shared modules',
        isolate: false,
        include: [
          'packages/{shared,server}/src/**/__tests__/**/*.test.ts',
          'test/{contract,integration}/**/*.test.ts',
        ],
        exclude: FILES_WITH_MODULE_MOCKS,
      },
      { name: 'isolated modules', include: FILES_WITH_MODULE_MOCKS },
    ].map(project => ({
      test: {
        ...project,
        setupFiles: ['test/setupFastCheck.ts'],
        testTimeout: 60_000,
        hookTimeout: 120_000,
      },
    })),
  },
});
