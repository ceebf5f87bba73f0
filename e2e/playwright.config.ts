import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './testing/chromium';

export default defineConfig({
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
