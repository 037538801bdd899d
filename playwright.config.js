import { defineConfig } from '@playwright/test'

import { findChromium } from './scripts/support/chromium.js'

// Chromium would start a second renderer for each test, only to draw its address bar's menu. The last
// `--disable-features` wins, so this one repeats those of Playwright's own that bear on a local page or go online.
const UNWANTED = `WebUIOmniboxPopup WebUIOmniboxAimPopup WebUIOmniboxFullPopup SpareRendererForSitePerProcess
  AvoidUnnecessaryBeforeUnloadCheckSync DestroyProfileOnBrowserClose HttpsUpgrades PaintHolding LensOverlay MediaRouter
  OptimizationHints NetworkTimeServiceQuerying AimEnabled PreconnectToSearch`.split(/\s+/)
const LEAN = ['--disable-gpu', `--disable-features=${UNWANTED}`]

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve.js',
  fullyParallel: true,
  // `@full` marks a repeat of what another test covers.
  grepInvert: process.env.QUICK_TESTS ? /@full/ : undefined,
  forbidOnly: Boolean(process.env.CI),
  // A browser test spends much of its time waiting.
  workers: '100%',
  timeout: 240000,
  expect: { timeout: 30000 },
  reporter: [['list'], ['json', { outputFile: 'build/playwright.json' }]],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    // Each test's new profile would copy the whole build into its cache. A test of that turns them on.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium(), args: LEAN },
  },
})
