import { cookies } from '../../../test/builders/cookies.js'
import { choose, openRecipe, press } from '../app.js'

export const name = 'side by side'

/** On the Side by side screen, types over one field of a version's row. */
export async function changeVersion(page, letter, row, field, text) {
  await press(page, `Change something in ${letter}`, row)
  await page.getByRole('textbox', { name: field, exact: true }).fill(text)
  await press(page, 'Use this', 'Done')
}

export async function walk(page, _, stop) {
  await openRecipe(page, cookies())
  await press(page, /^More for/, 'Cook versions side by side', 'Change something in B')
  await stop('one version', 'Version B')
  await press(page, 'Done')
  await changeVersion(page, 'B', /^150 g brown sugar/, 'Quantity', '200')
  await stop('the versions', 'Side by side')
  await press(page, 'Cook them')
  await stop('cooking side by side', 'Ingredients')
  await press(page, 'Finish', 'Taste them now', 'Taste blind')
  await stop('the key to a blind tasting', 'Number the plates')
  await press(page, 'Hide this and start tasting')
  await choose(page, 'radio', '4 stars')
  await page.getByRole('radio', { name: '4 stars' }).last().click()
  await stop('a blind tasting', 'Blind tasting')
  await press(page, 'Reveal', 'Save and reveal')
  await stop('what the tasters said', 'Taste them together')
}
