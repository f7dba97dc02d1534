import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  globalSetup: './test/browser/support/build-web-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
