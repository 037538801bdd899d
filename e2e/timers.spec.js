import { recipe, step } from '../test/builders/index.js'
import { chicken, crumble, sourdough } from '../test/builders/kitchen.js'
import { button, choose, libraryCard, openApp, openRecipe, press, storedRecipe } from './support/app.js'
import { expect, test } from './support/test.js'

const strip = page => page.getByRole('region', { name: 'Timers' })
const countdowns = page => strip(page).getByRole('timer')
const timer = (page, name) => page.getByRole('group', { name, exact: true })
const needed = page => page.getByRole('group', { name: 'Ingredients of this step' }).getByRole('checkbox')
const expectSounds = (page, count) => expect.poll(() => page.evaluate(() => window.sounding)).toBe(count)

/** The clock stands still between moves, so that every countdown is exact. Times are UTC, as London's are in February. */
const moveClock = (page, time, day = 6) => page.clock.setFixedTime(`2027-02-0${day}T${time}:00Z`)

/** Closes the app, and opens it later in another time zone. */
async function restart(page, timezoneId, ...time) {
  const next = await page.context().newPage()
  await page.close()
  await (await next.context().newCDPSession(next)).send('Emulation.setTimezoneOverride', { timezoneId })
  await moveClock(next, ...time)
  return next
}

// Each page is given its own zone.
test.use({ timezoneId: '' })

test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    window.sounding = 0
    for (const [method, change] of Object.entries({ start: 1, stop: -1 })) {
      const real = AudioBufferSourceNode.prototype[method]
      AudioBufferSourceNode.prototype[method] = function () {
        window.sounding += change
        real.call(this)
      }
    }
  }),
)

test('a two-day sourdough is cooked a step at a time, through a restart and a change of time zone', async ({
  page,
}) => {
  const loaf = sourdough()
  page = await restart(page, 'Europe/London', '08:00')
  await openRecipe(page, loaf)
  await press(page, 'Cook', 'Batch ×1')
  await choose(page, 'radio', '×2')
  await press(page, 'Done', 'One step at a time')
  await expect(needed(page)).toHaveText(['40 g starter', '100 g bread flour', '110 g water'])
  await press(page, 'Start timer: Rise 4–6 h')
  await expect(strip(page)).toContainText('A browser rings on time only with this page in front')

  await moveClock(page, '12:00')
  await expect(strip(page).getByRole('alert')).toHaveText('Rise: check it')
  await expectSounds(page, 1)
  await press(page, '2 h more')
  await expectSounds(page, 0)
  await moveClock(page, '14:00')
  await press(page, 'Stop', 'Next step')
  await expect(needed(page)).toHaveText(['900 g bread flour', '120 g rye flour', '740 g water'])
  await press(page, 'Start timer: Rest 30 min')
  await moveClock(page, '14:30')
  await press(page, 'Stop', 'Next step', 'Start timer: Bulk ferment 4 h 30 min')
  await moveClock(page, '19:00')
  await press(page, 'Stop', 'Next step', 'Start timer: Cold proof 14 h', 'Open timer: Cold proof')
  await expect(timer(page, 'Cold proof')).toContainText(/Rings on 7 Feb 2027, 0?9:00/)

  page = await restart(page, 'Europe/Athens', '07:30', 7)
  await openApp(page)
  await expect(countdowns(page)).toHaveText(['1:30:00'])
  await countdowns(page).click()
  await press(page, /Rings at 11:00/)
  await expect(page.getByRole('checkbox', { name: 'Step 4 of 6' })).not.toBeChecked()
  await moveClock(page, '09:00', 7)
  await press(page, 'Stop', 'Next step', 'Checklist')
  await expect(page.getByRole('checkbox', { name: 'Step 5:' })).toBeInViewport({ ratio: 1 })
  await expect(page.getByRole('checkbox', { name: 'Step 4:' })).toBeChecked()
  await press(page, 'Start timer: Bake covered 20 min')
  await moveClock(page, '09:20', 7)
  await press(page, 'Stop', 'Start timer: Bake uncovered 20–25 min')
  await moveClock(page, '09:42', 7)
  await expect(button(page, '3 min more')).toBeVisible()
  await press(page, 'Stop', 'One step at a time', 'Next step', 'Start timer: Cool 1 h', 'Finish', 'Finish cooking')

  await expect(button(page, 'Cook')).toBeVisible()
  await expect(countdowns(page)).toHaveText(['1:00:00'])
  const [cook] = (await storedRecipe(page, loaf.id)).sessions
  expect([cook.finishedAt, cook.checkedStepIds.length]).toEqual(['2027-02-07T09:42:00.000Z', 6])
})

test('a dinner of two recipes keeps three timers, through a restart and a change of time zone', async ({ page }) => {
  const [main, pudding] = [chicken(), crumble()]
  page = await restart(page, 'Europe/London', '18:00')
  await openApp(page, { recipes: [main, pudding], route: `/recipe/${main.id}` })
  await press(page, 'Cook', 'Start timer: Roast 1 h 10 min', 'Dismiss', 'Back', 'Back')
  await moveClock(page, '18:40')
  await libraryCard(page, 'Plum crumble').click()
  await press(page, 'Cook', 'Start timer: Bake 35–40 min', /Roast · Roast chicken/, /Roast chicken, step 1/)
  await moveClock(page, '18:50')
  await press(page, 'Start timer: Boil 15 min')
  await expect(countdowns(page)).toHaveText(['20:00', '25:00', '15:00'])
  await press(page, 'Open timer: Boil')
  await press(timer(page, 'Roast'), '+1 min')
  await press(timer(page, 'Bake'), 'Pause')
  await expect(timer(page, 'Bake')).toContainText('Paused')

  page = await restart(page, 'America/New_York', '19:07')
  await openApp(page)
  await expect(countdowns(page)).toHaveText(['2:00 ago', '4:00', '25:00'])
  await press(page, 'Stop', /Paused · Bake/, 'Resume')
  await expect(timer(page, 'Bake')).toContainText('Rings at 14:32')

  // It rings over the open sheet.
  await moveClock(page, '19:11')
  await expect(page.getByRole('alert')).toHaveText('Roast: time’s up')
  await expectSounds(page, 1)
  await press(timer(page, 'Roast'), 'Stop')
  await expectSounds(page, 0)
  await press(page, /Plum crumble, step 2/, 'Abandon')
  await expect(page.getByRole('dialog')).toContainText('1 timer will stop.')
  await press(page, 'Abandon it')
  await expect(button(page, 'Cook')).toBeVisible()
  await expect(strip(page)).toBeHidden()
})

test('the time of the last step is offered too, though its tick is Finish', async ({ page }) => {
  page = await restart(page, 'Europe/London', '08:00')
  await openRecipe(page, recipe({ steps: [step('Bake for 40 minutes.')] }))
  await press(page, 'Cook', 'One step at a time', 'Start timer: Bake 40 min')
  await moveClock(page, '08:55')
  await press(page, 'Stop', 'Finish')
  await expect(page.getByRole('dialog')).toContainText('Bake took 55 min, not 40 min?')
  await press(page, 'Record that time', 'Add notes now')
  await expect(page.getByRole('dialog', { name: 'How did it turn out?' })).toContainText('Bake time 55 min')
})
