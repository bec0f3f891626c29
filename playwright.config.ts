import { defineConfig } from '@playwright/test';

import { ensureBrowser, launchOptions, phone } from './e2e/support/browser';

ensureBrowser();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phone,
    locale: 'en-GB',
    timezoneId: 'Europe/Tallinn',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: launchOptions(),
    // The offline worker would download the whole app again for every test.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
