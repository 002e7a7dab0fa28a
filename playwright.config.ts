import { defineConfig } from '@playwright/test';

import type { ServerOptions } from './test/playwright/serverFixtures';

export default defineConfig<ServerOptions>({
  tsconfig: './tsconfig.json',
  forbidOnly: true,
  fullyParallel: true,
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [
    { name: 'contract-fake', testDir: 'test/contract', use: { serverKind: 'fake' } },
    { name: 'contract-rust', testDir: 'test/contract', use: { serverKind: 'rust' } },
    { name: 'faults', testDir: 'test/faults' },
    {
      name: 'e2e',
      testDir: 'test/e2e',
      use: {
        serverKind: 'rust',
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'UTC',
        permissions: ['clipboard-read', 'clipboard-write'],
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
      },
    },
    {
      name: 'screenshots',
      testDir: 'test/screens',
      timeout: 30 * 60_000,
      use: {
        locale: 'en-US',
        timezoneId: 'UTC',
        actionTimeout: 30_000,
      },
    },
  ],
});
