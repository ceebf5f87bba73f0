import { defineConfig } from 'vitest/config';

const commandTests = 'apps/server/src/cli/**/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    slowTestThreshold: 5000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        // A worker's files share their modules, and so their regions and database engine.
        test: {
          name: 'shared',
          include: ['{packages/*,apps/server}/src/**/*.test.ts'],
          exclude: [commandTests],
          isolate: false,
          globalSetup: './packages/geo/src/testing/report-missing-data.ts',
        },
      },
      // These mock modules.
      { extends: true, test: { name: 'isolated', include: [commandTests] } },
    ],
  },
});
