// Runs in the page. Type comes from style sheets, and icons are sized inline, so they keep their size as on a phone.
function scaleType(scale) {
  const { insertRule } = CSSStyleSheet.prototype
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaled = rule.replace(/(font-size|line-height):([\d.]+px)/g, `$1:calc($2 * var(--text-scale, ${scale}))`)
    return insertRule.call(this, scaled, index)
  }

  // react-native-web drops `maxFontSizeMultiplier`, so it is read from the component that drew the text.
  const applyLimit = text => {
    const owner = text[Object.keys(text).find(key => key.startsWith('__reactFiber'))]
    for (let fiber = owner?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier
      if (limit) return text.style.setProperty('--text-scale', Math.min(scale, limit))
    }
  }
  new MutationObserver(changes => {
    const added = changes.flatMap(change => [...change.addedNodes]).filter(node => node instanceof Element)
    for (const element of added) [element, ...element.querySelectorAll('[dir]')].forEach(applyLimit)
  }).observe(document, { childList: true, subtree: true })
}

/**
 * Does what a phone's text size setting does, which page zoom doesn't: font size and line height grow, up to a text's
 * `maxFontSizeMultiplier`, boxes and icons don't, and `fontScale` reports it. Service workers must be blocked.
 */
export async function enlargeText(page, scale) {
  await page.addInitScript(scaleType, scale)
  await page.route('**/js/web/*.js', async route => {
    const response = await route.fetch()
    await route.fulfill({ response, body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`) })
  })
}
