// Runs the browser preview against the real server. docs/app.md describes the harness.
import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

export default defineConfig({
  globalSetup: './test/e2e/harness/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 760 },
    locale: 'en-UG',
    timezoneId: 'Africa/Kampala',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'demo-data', testDir: 'test/screenshots', testMatch: '*.setup.ts' },
    {
      name: 'screenshots',
      dependencies: ['demo-data'],
      testDir: 'test/screenshots',
      testMatch: '*.spec.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
