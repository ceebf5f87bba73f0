import { defineConfig } from 'vitest/config';

// These mock modules or the clock, which an idle database engine would share.
const isolated = [
  'apps/server/src/cli/**/*.test.ts',
  'apps/server/src/**/*.pace.test.ts',
];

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
          exclude: isolated,
          isolate: false,
          globalSetup: './packages/geo/src/testing/report-missing-data.ts',
        },
      },
      { extends: true, test: { name: 'isolated', include: isolated } },
    ],
  },
});
