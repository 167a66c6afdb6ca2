import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

// Date rules must give the same result west of, in and east of the festival's time zone.
const TIME_ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Australia/Sydney'];

if (existsSync('.env')) process.loadEnvFile();

export default defineConfig({
  test: {
    // One test file can hold 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      ...TIME_ZONES.map((timeZone) => ({
        test: { name: `domain:${timeZone}`, root: 'packages/domain', env: { TZ: timeZone } },
      })),
      {
        test: {
          name: 'server',
          root: 'apps/server',
          env: { TZ: 'Australia/Sydney' },
          globalSetup: 'test/support/global-setup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 20 } },
        },
      },
      // `expo prebuild` runs in hooks and in tests.
      { test: { name: 'contract', root: 'e2e/contract', testTimeout: 180_000, hookTimeout: 180_000 } },
    ],
  },
});
