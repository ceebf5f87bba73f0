import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './testing/chromium';

// Playwright empties its output folder, so each run has its own. Workers inherit this.
process.env.E2E_RUN ??= `run-${process.pid}`;

export default defineConfig({
  outputDir: `../test-results/${process.env.E2E_RUN}`,
  preserveOutput: 'failures-only',
  globalSetup: './testing/global-setup.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // Each test runs a server and a browser that draws its map without a GPU.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
