import { readFile } from 'node:fs/promises'

import { cookName, findRevision } from '../app/domain/history/index.js'
import { bread, revise, setIngredient } from '../test/builders/index.js'
import { filledIn, mailed } from '../test/builders/replies.js'
import { choose, openRecipe, press, storedRecipe } from './support/app.js'
import { expect, test } from './support/test.js'

test('a recipe goes to three testers as text, and each rating ends on what they cooked', async ({ page }) => {
  const document = revise(bread(), setIngredient('water', { quantity: 360 }))
  await openRecipe(page, document)
  await press(page, 'Share', 'Send it out for testing')
  await page.getByLabel('Your own questions').fill('Was the crust dark enough?')
  const downloading = page.waitForEvent('download')
  await press(page, 'Send as text')
  const sheet = await readFile(await (await downloading).path(), 'utf8')
  const pasteInLibrary = async text => {
    await press(page, 'Back', 'Paste a recipe')
    await page.getByLabel('The recipe’s text').fill(text)
  }

  await pasteInLibrary(
    filledIn(sheet, {
      'Your name:': 'Ana',
      '(1 to 5):': '5',
      'What you changed:': 'used 8 g salt, and a loaf tin',
      'dark enough?': 'Just right.',
    }),
  )
  await press(page, 'Take in the reply', 'Yes, add as a step', 'Log their session', 'Decide later')

  await press(page, 'Log a past session', 'Take in a tester’s reply')
  await page.getByLabel('Their message').fill(mailed('A bit wet. 3/5', sheet.replace('360 g', '400 g')))
  await press(page, 'Continue', 'Log their session')
  await expect(page.getByText('Ben Okafor used 400 g of water, not 360.')).toBeVisible()
  await press(page, 'No, just that once')

  await pasteInLibrary('Made it last night and the kids loved it!\nFour stars from us.')
  await choose(page, 'button', /Is this a tester’s reply about “Bread”/)
  await page.getByLabel('Cooked by').fill('Cleo')
  await press(page, 'Log their session')
  await expect(page.getByRole('button', { name: /Revision 2, Cleo/ })).toBeVisible()

  const stored = await storedRecipe(page, document.id)
  const cooked = stored.sessions.map(session => {
    const { ingredients, steps } = findRevision(stored, session.revisionId)
    return [cookName(session), session.rating, ingredients.map(({ quantity }) => quantity), steps.length]
  })
  expect(cooked).toEqual([
    ['Ana', 5, [500, 360, 8], 3],
    ['Ben Okafor', 3, [500, 400, 10], 2],
    ['Cleo', 4, [500, 360, 10], 2],
  ])
  expect(stored.currentRevisionId).toBe(document.currentRevisionId)

  await page.goto(`${process.env.APP_URL}?/recipe/${document.id}/tries`)
  await expect(page.getByText('3 tries · Bread')).toBeVisible()
  await press(page, 'Table options')
  await page.getByRole('combobox', { name: 'Cooked by' }).selectOption('Ana')
  await press(page, 'Done')
  await expect(page.getByText('1 try · Bread')).toBeVisible()
})
