import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium.mts';

// Tests compute dates in the same time zone as the page.
process.env.TZ = 'Asia/Kolkata';

export default defineConfig({
  globalSetup: './test/support/e2e/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
