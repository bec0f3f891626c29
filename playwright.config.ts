import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { ensureBrowser, launchOptions, phone } from './e2e/support/browser';

ensureBrowser();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  // A worker waits for the browser or the shop much of the time, so even two cores have room for two.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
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
