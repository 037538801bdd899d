import { AxeBuilder } from '@axe-core/playwright'
import { expect } from '@playwright/test'

import { size } from '../../app/style/tokens.js'

const CONTROLS =
  'button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]'

function smallControls(controls, target) {
  return controls
    .filter(control => !control.closest('[inert]') && control.checkVisibility())
    .map(control => ({ name: control.ariaLabel ?? control.textContent, ...control.getBoundingClientRect().toJSON() }))
    .filter(({ width, height }) => Math.min(width, height) < target - 0.5)
    .map(({ name, width, height }) => `${name} is ${width}×${height}`)
}

/** axe finds nothing serious, and every control is large enough for a thumb. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').options({ preload: false }).analyze()
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
  expect(serious.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))).toEqual(
    [],
  )
  expect(await page.locator(CONTROLS).evaluateAll(smallControls, size.target)).toEqual([])
}
