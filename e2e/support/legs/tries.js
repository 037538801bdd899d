import { choose, openRecipe, press } from '../app.js'

export const name = 'the table of tries'

export async function walk(page, document, stop) {
  await openRecipe(page, document, '/tries')
  await stop('Tries', 'Tries')
  await page.getByRole('radio', { name: /r\d+$/ }).click()
  await stop('against one try')
  await choose(page, 'button', /^r1,/)
  await stop('one try', 'r1')
  await press(page, 'Compare with another try')
  await stop('picking a second try')
  await press(page, 'Cancel', 'Table options')
  await stop('table options', 'Table options')
  await press(page, 'Done')
  await choose(page, 'radio', /What made a difference|Findings/)
  await stop('what made a difference', 'One thing changed')
}
