import { startVariant } from '../app/domain/history/index.js'
import { salt } from '../test/builders/histories.js'
import { bread, cooked, revise, stamp } from '../test/builders/index.js'
import { choose, importFile, openApp, openRecipe, press, recipeRow, shareFile, storedRecipe } from './support/app.js'
import { changeQuantity, saveRevision } from './support/editor.js'
import { savePdf } from './support/pdf.js'
import { expect, test } from './support/test.js'

test('a file without notes goes to a friend, and comes back showing what it brings', async ({
  page: home,
  otherCook: friend,
}) => {
  const rated = cooked(bread(), { rating: 2, notes: 'Far too salty for Gran.' })
  const document = revise(rated, salt(8), { changeSummary: 'Too salty for Gran' })
  await openRecipe(home, document)
  const sent = await shareFile(home, 'Without notes and ratings')
  expect(sent.text).not.toMatch(/Gran|"rating": \d/)

  await openApp(friend)
  await importFile(friend, sent)
  await press(friend, 'Edit')
  await changeQuantity(friend, 'water', '375')
  await saveRevision(friend)
  await press(friend, 'Share', 'Whole recipe')
  await expect(friend.getByRole('switch', { name: 'Also put it on r3', exact: true })).toBeChecked()
  await friend.getByRole('textbox', { name: 'Author name' }).fill('Friend')
  const downloading = friend.waitForEvent('download')
  await press(friend, 'Share with this name')

  await press(home, 'Back')
  await importFile(home, await (await downloading).path())
  await expect(home.getByText('r3 by Friend will be current, in place of r2.')).toBeVisible()
  await home.getByRole('button', { name: /^r3, .* Friend, .*water 350→375 g/ }).click()
  await expect(home.getByRole('group', { name: /water.*350.*375/ })).toBeVisible()
  await press(home, 'Merge revisions')
  await expect(recipeRow(home, '375 g water')).toBeVisible()
  const end = await storedRecipe(home, document.id)
  expect(end.revisions.slice(0, 2)).toEqual(document.revisions)
  expect(end.sessions).toEqual(document.sessions)
})

test('text, PDF and a past cook are of the variant shown', async ({ page }) => {
  const start = cooked(bread(), { rating: 2, notes: 'Far too salty for Gran.' })
  const varied = startVariant(start, start.currentRevisionId, 'Mild', stamp())
  await openRecipe(page, revise(varied, salt(6), { from: varied.revisions[1].id }))
  await choose(page, 'radio', 'Mild')
  const { name, text } = await shareFile(page, 'Plain text')
  expect(name).toBe('Bread (Mild) r3.txt')
  expect(text).toMatch(/^Bread \(Mild\)\n.*- 6 g salt/s)
  await press(page, 'Share')
  const pdf = await savePdf(page, 'PDF')
  expect(pdf.text).toMatch(/Mild.*6\sg\s+salt/s)
  expect(text + pdf.text).not.toContain('Gran')

  await press(page, 'Notes', 'Log a past session', 'Log session')
  await expect(page.getByRole('dialog', { name: 'How did it turn out?' })).toContainText('Revision 3 · Mild')
})
