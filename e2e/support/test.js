import { test as base, expect } from '@playwright/test'

const isOwn = url => url.startsWith(process.env.APP_URL) || /^(blob|data|about):/.test(url)

/** Collects what must never happen in a browser profile: an error, or a request beyond the app's own files. */
function watch(context, faults) {
  context.on('console', message => message.type() === 'error' && faults.push(`Console: ${message.text()}`))
  context.on('weberror', failure => faults.push(`Uncaught: ${failure.error().stack}`))
  context.on('request', request => isOwn(request.url()) || faults.push(`Request: ${request.url()}`))
}

export const test = base.extend({
  faults: [
    async ({ context }, provide) => {
      const faults = []
      watch(context, faults)
      await provide(faults)
      // A short test can end while the later script is still being served.
      await Promise.all(context.pages().map(page => page.unrouteAll({ behavior: 'ignoreErrors' })))
      expect(faults).toEqual([])
    },
    { auto: true },
  ],

  /** A page in a second browser profile, with storage of its own. */
  otherCook: async ({ browser, faults }, provide) => {
    const context = await browser.newContext()
    watch(context, faults)
    await provide(await context.newPage())
    await context.close()
  },
})

export { expect }
