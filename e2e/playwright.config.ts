import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const chromium = execFileSync('sh', [
  '-c',
  'command -v chromium || command -v chromium-browser || command -v google-chrome',
])
  .toString()
  .trim();

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: !!process.env.CI,
  use: {
    launchOptions: { executablePath: chromium },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Tests of starting offline allow it; the rest are spared its downloads.
    serviceWorkers: 'block',
  },
});
