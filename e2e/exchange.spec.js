import { readDocument, writeDocument } from '../app/domain/files/index.js'
import { currentRevision, findHeads } from '../app/domain/history/index.js'
import { revisionContent } from '../app/domain/recipe/index.js'
import { salt } from '../test/builders/histories.js'
import { bread, cooked, revise } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { button, importFile, libraryCard, openApp, recipeRow, revisionShown, shareFile } from './support/app.js'
import { changeQuantity, field, saveRevision } from './support/editor.js'
import { expect, test } from './support/test.js'

const fileOf = document => ({ name: 'recipe.json', text: writeDocument(document) })

/** From the Recipe screen. */
async function merge(page, file) {
  await button(page, 'Back').click()
  await importFile(page, file)
  await button(page, 'Merge revisions').click()
  await button(page, 'Share').waitFor()
}

test('Acceptance check 9: a shared file brings a deleted recipe back with its revisions and cooks', async ({
  page,
}) => {
  const rated = cooked({ ...bread(), source: { book: 'Loaves' } }, { rating: 4, notes: 'Good crust.', oven: 'gas' })
  const document = revise(rated, salt(8))
  await openApp(page, { recipes: [document], route: `/recipe/${document.id}` })
  const file = await shareFile(page)
  expect(file.name).toBe('Bread.json')
  await button(page, 'More for Bread').click()
  await button(page, 'Delete').click()
  await button(page, 'Delete recipe').click()
  await expect(page.getByText('No recipes yet')).toBeVisible()

  await importFile(page, file)
  await expect(revisionShown(page, 2)).toBeVisible()
  await page.reload()
  expect(JSON.parse((await shareFile(page)).text)).toEqual(document)
  await button(page, 'Notes').click()
  await expect(button(page, /Revision 1, 4 of 5 stars, Good crust\.$/)).toBeVisible()
})

test('Acceptance check 10: Merge adds the file’s extra revision and makes it current', async ({ page }) => {
  const local = revise(bread(), salt(8))
  await openApp(page, { recipes: [local] })
  await importFile(page, fileOf(cooked(revise(local, salt(7)), { rating: 5 })))
  await expect(page.getByText('The file brings 1 new revision, 1 session to “Bread”.')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Merge revisions').click()
  await expect(recipeRow(page, '7 g salt')).toBeVisible()
  await page.reload()
  await button(page, 'History').click()
  await expect(page.getByRole('radio', { name: /^r3, current/ })).toBeChecked()
})

test('a copy goes by its own title in Cook Mode and in print', async ({ page }) => {
  const document = bread()
  await openApp(page, { recipes: [document] })
  await importFile(page, { name: 'bread.json', text: JSON.stringify(document) })
  await button(page, 'Import as copy').click()
  await button(page, 'Print/PDF').click()
  await expect(page.frameLocator('iframe[title="Page preview"]').locator('main')).toContainText('Bread (copy)')
  await button(page, 'Back').click()
  await button(page, 'Cook').click()
  await page.getByRole('progressbar', { name: 'Progress' }).waitFor()
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Bread (copy)')
})

test('a refused file gets the cause and changes nothing', async ({ page }) => {
  const local = bread()
  await openApp(page, { recipes: [local] })
  await importFile(page, { name: 'bad.json', text: writeDocument(revise(local, salt(8))).slice(0, -40) })
  await expect(page.getByRole('dialog')).toContainText(
    /This file isn't a recipe document this app can read\.\s+It is cut/,
  )
  await button(page, 'OK').click()
  await page.reload()
  await expect(libraryCard(page, 'Bread')).toContainText('1 revision')
})

test('two cooks share, both edit, swap, combine and swap again', async ({ page: home, otherCook: friend }) => {
  const document = bread()
  await openApp(home, { recipes: [document], route: `/recipe/${document.id}` })
  await openApp(friend)
  await importFile(friend, await shareFile(home))

  for (const [page, amounts, step] of [
    [home, { flour: '520', salt: '8' }, 'Bake at 240 °C for 40 minutes.'],
    [friend, { water: '375', salt: '6' }, 'Roast at 230 °C for 40 minutes.'],
  ]) {
    await button(page, 'Edit').click()
    for (const [name, quantity] of Object.entries(amounts)) await changeQuantity(page, name, quantity)
    await field(page, 'Step 2').fill(step)
    await saveRevision(page)
  }
  const [fromHome, fromFriend] = [await shareFile(home), await shareFile(friend)]
  await merge(home, fromFriend)
  await merge(friend, fromHome)
  for (const page of [home, friend]) {
    await expect(page.getByText('This recipe has 2 branches')).toBeVisible()
    await expect(recipeRow(page, '375 g water')).toBeVisible()
  }

  await button(home, 'Combine').click()
  await expect(button(home, 'Review and save')).toBeDisabled()
  await home.getByRole('radio', { name: 'r2: 8 g' }).click()
  await button(home, 'Review and save').click()
  await saveRevision(home)
  await merge(friend, await shareFile(home))

  const ends = []
  for (const page of [home, friend]) {
    await expect(revisionShown(page, 4)).toBeVisible()
    await expect(page.getByText('This recipe has 2 branches')).toBeHidden()
    const end = readDocument((await shareFile(page)).text)
    expect(findHeads(end.revisions)).toEqual([currentRevision(end)])
    ends.push({ id: end.currentRevisionId, ...revisionContent(currentRevision(end)) })
  }
  expect(ends[1]).toEqual(ends[0])
  expect(ends[0].ingredients.map(({ quantity }) => quantity)).toEqual([520, 375, 8])
  expect(ends[0].steps[1].text).toBe('Roast at 240 °C for 40 minutes.')
})
