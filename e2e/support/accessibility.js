import { readFileSync } from 'node:fs'
import { expect } from '@playwright/test'

import { size } from '../../app/style/tokens.js'

const AXE = new URL(import.meta.resolve('axe-core/axe.min.js'))

const CONTROLS =
  'button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]'

function smallControls(controls, target) {
  return controls
    .filter(control => !control.closest('[inert]') && control.checkVisibility())
    .map(control => ({ name: control.ariaLabel ?? control.textContent, ...control.getBoundingClientRect().toJSON() }))
    .filter(({ width, height }) => Math.min(width, height) < target - 0.5)
    .map(({ name, width, height }) => `${name} is ${width}×${height}`)
}

async function seriousFaults() {
  const options = { preload: false, iframes: false, resultTypes: ['violations'] }
  const { violations } = await window.axe.run({ exclude: ['iframe'] }, options)
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))
}

/** axe finds nothing serious, and every control is large enough for a thumb. */
export async function expectAccessible(page) {
  // Loading axe costs more than running it, so a page gets it once.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(`${readFileSync(AXE)};undefined`)
  expect(await page.evaluate(seriousFaults)).toEqual([])
  expect(await page.locator(CONTROLS).evaluateAll(smallControls, size.target)).toEqual([])
}
