// Runs in the page, whose timers keep their order however busy the machine is.
function tapAgain(gaps) {
  const onShow = () =>
    [...document.querySelectorAll('[role=dialog], [role=main], [aria-live] [role=button]')].filter(part =>
      part.checkVisibility({ visibilityProperty: true }),
    )
  const nameOf = element => (element.closest('[aria-label]')?.ariaLabel ?? element.textContent).slice(0, 40)

  function tap(target, place) {
    for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click']) {
      target.dispatchEvent(new PointerEvent(type, { bubbles: true, cancelable: true, pointerType: 'mouse', ...place }))
    }
  }

  function follow({ isTrusted, target, clientX, clientY }) {
    if (!isTrusted) return
    const root = document.documentElement
    const before = onShow()
    const first = nameOf(target)
    root.dataset.tapping = ''
    for (const [index, gap] of gaps.entries()) {
      setTimeout(() => {
        const now = onShow()
        // A toast that goes by itself is no answer to the tap.
        const hasChanged =
          now.some(part => !before.includes(part)) || before.some(part => part.role !== 'button' && !now.includes(part))
        // A thumb never lands on the very same spot.
        const place = { clientX: clientX + (index % 2 ? 8 : -8), clientY: clientY + 6 }
        const second = document.elementFromPoint(place.clientX, place.clientY)
        if (hasChanged && second) {
          window.reportTap({ first, gap, takenBy: second.dataset.testid === 'tap-shield' ? null : nameOf(second) })
          tap(second, place)
        }
        if (gap === gaps.at(-1)) delete root.dataset.tapping
      }, gap)
    }
  }
  addEventListener('pointerup', follow, true)
}

/**
 * From now on, a click that brings or removes a sheet, a screen or a toast's button is followed by a tap after each of
 * `gaps`, and the next action waits for them. `taps` collects them as `{ first, gap, takenBy }`.
 */
export async function doubleEveryTap(page, gaps) {
  const taps = []
  const tapping = page.locator('html[data-tapping]')
  const settled = () => page.waitForFunction(() => !('tapping' in document.documentElement.dataset))
  await page.exposeFunction('reportTap', tap => taps.push(tap))
  await page.addInitScript(tapAgain, gaps)
  await page.addLocatorHandler(tapping, settled, { noWaitAfter: true })
  return { taps, settled }
}
