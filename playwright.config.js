import { defineConfig } from '@playwright/test'

import { findChromium } from './scripts/support/chromium.js'

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: [['list'], ['json', { outputFile: 'build/playwright.json' }]],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
})
