import { choose, openRecipe, press } from '../app.js'

export const name = 'steps and timers'

export async function walk(page, document, stop) {
  await openRecipe(page, document)
  await press(page, 'Cook', 'One step at a time')
  await stop('one step')
  await press(page, 'Next step', 'Set a timer', 'Start')
  await stop('timer by hand', 'Set a timer')
  await page.getByRole('textbox', { name: 'Hours' }).fill('2')
  await press(page, 'Start')
  await stop('a timer running')
  await press(page, 'Dismiss')
  await choose(page, 'button', /2 h · /)
  await stop('timers', 'Timers')
  await press(page, /Rings (at|on)/, 'Checklist', 'Jot something down', 'Set a timer')
  await page.getByRole('textbox', { name: 'Seconds' }).fill('1')
  await press(page, 'Start')
  await page.getByRole('alert').filter({ hasText: 'time’s up' }).waitFor()
  await stop('a timer ringing')
}
