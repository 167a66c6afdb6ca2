import { existsSync } from 'node:fs';

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './support/chromium.ts';

if (existsSync('../.env')) process.loadEnvFile('../.env');

export default defineConfig({
  testDir: 'flows',
  globalSetup: './flows/global-setup.ts',
  // The preview is built for one API port.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
