import { chromium } from '@playwright/test'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { runOrExit } from './run.js'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
]

/** The browser named by CHROMIUM_PATH, or one already installed, or else Playwright's own, fetched if need be. */
export function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder => NAMES.map(name => join(folder, name)))
  const found = process.env.CHROMIUM_PATH ?? [...onPath, ...APPLICATIONS, chromium.executablePath()].find(existsSync)
  if (found) return found
  runOrExit('playwright install chromium')
  return chromium.executablePath()
}

export const launchChromium = options => chromium.launch({ executablePath: findChromium(), ...options })
