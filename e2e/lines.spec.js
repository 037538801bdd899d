import { startCook } from '../app/domain/cooking/index.js'
import { readDocument } from '../app/domain/files/index.js'
import { listLines, pinKeeper, revisionName, revisionSummary, startVariant } from '../app/domain/history/index.js'
import { salt } from '../test/builders/histories.js'
import { bread, revise, stamp } from '../test/builders/index.js'
import { choose, importFile, libraryCard, openApp, openRecipe, press, recipeRow, shareFile } from './support/app.js'
import { changeQuantity, field, saveRevision } from './support/editor.js'
import { expect, test } from './support/test.js'

const expectNoBanner = page => expect(page.getByText(/has \d branches/)).toBeHidden()

async function edit(page, name, quantity, summary) {
  await press(page, 'Edit')
  await changeQuantity(page, name, quantity)
  await saveRevision(page, summary)
}

/** Each cook takes the file that the other had before the swap. */
async function swap(pages) {
  const files = [await shareFile(pages[1]), await shareFile(pages[0])]
  for (const [at, page] of pages.entries()) {
    await press(page, 'Back')
    await importFile(page, files[at])
    await press(page, 'Merge revisions')
    await expect(page.getByRole('radio', { name: 'Main recipe', exact: true })).toBeChecked()
    await expectNoBanner(page)
  }
}

async function linesIn(page) {
  const document = readDocument((await shareFile(page)).text)
  const labelOf = revision => revisionName(document, revision) || revisionSummary(document, revision)
  return listLines(document).map(({ name, current, keepers }) => ({
    name,
    amounts: current.ingredients.map(({ quantity }) => quantity),
    keepers: keepers.map(labelOf),
  }))
}

test(
  'two cooks keep a main line and a variant through three swaps',
  { tag: '@full' },
  async ({ page: home, otherCook: friend }) => {
    test.slow()
    await openRecipe(home, bread())
    await openApp(friend)
    await importFile(friend, await shareFile(home))

    await edit(home, 'salt', '8', 'Les salt')
    await press(home, 'More for Bread', 'Make revision 2 the favourite')
    await press(friend, 'Edit')
    await field(friend, 'Title').fill('Wet bread')
    await changeQuantity(friend, 'water', '400')
    await press(friend, 'Save')
    await choose(friend, 'switch', 'Save as a new variation')
    await field(friend, 'Variation name').fill('Wet')
    await press(friend, 'Save revision')
    await expect(friend.getByRole('radio', { name: 'Wet' })).toBeChecked()
    await swap([home, friend])

    await press(home, 'More for Bread', 'Name revision 2 or correct its summary')
    await field(home, 'Change summary').fill('Less salt')
    await press(home, 'Save')
    await expect(home.getByText('“Less salt” (edited)')).toBeVisible()
    await edit(home, 'flour', '520')
    await choose(friend, 'radio', 'Wet')
    await press(friend, 'More for the variation Wet', 'Bring in the main recipe’s changes', 'Review and save')
    await saveRevision(friend)
    await press(friend, 'More for Bread', 'Name revision 4 or correct its summary')
    await field(friend, 'Name').fill('Sunday loaf')
    await press(friend, 'Save', 'More for Bread', 'Make revision 4 the favourite')
    await swap([home, friend])

    await choose(home, 'radio', 'Wet')
    await press(home, 'More for the variation Wet', 'Rename')
    await field(home, 'Variation name').fill('Ciabatta')
    await press(home, 'Rename')
    await choose(friend, 'radio', 'Wet')
    await press(friend, 'More for the variation Wet', 'Bring in the main recipe’s changes', 'Review and save')
    await saveRevision(friend)
    await edit(friend, 'water', '420')
    await swap([home, friend])

    for (const page of [home, friend]) {
      await choose(page, 'radio', 'Ciabatta')
      await expectNoBanner(page)
      await press(page, /^Open the favourite.*Sunday loaf$/, 'Compare with current')
      await expect(page.getByText('2 changes', { exact: true })).toBeVisible()
      await press(page, 'Back')
      expect(await linesIn(page)).toEqual([
        { name: '', amounts: [520, 350, 8], keepers: ['Less salt'] },
        { name: 'Ciabatta', amounts: [520, 420, 8], keepers: ['Sunday loaf'] },
      ])
    }
  },
)

test('a crowded recipe keeps its ingredients in sight, and a branch goes on as the main recipe by way of a variant', async ({
  page,
}) => {
  let document = bread({
    title: 'Overnight country sourdough with toasted seeds',
    description: 'A good loaf. '.repeat(40),
    source: 'Grandmother’s notebook',
    tags: ['bread', 'sourdough', 'weekend', 'overnight', 'seeded', 'favourite'],
  })
  const from = document.currentRevisionId
  document = startCook(pinKeeper(document, from, stamp()), from, stamp())
  for (const name of ['Rye', 'Spelt']) document = startVariant(document, from, name, stamp())
  await page.setViewportSize({ width: 390, height: 844 })
  await openRecipe(page, revise(revise(document, salt(6)), salt(8), { from }))
  await press(page, 'Edit')
  await changeQuantity(page, 'flour', '510')
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toMatch(/"510\\?"/)
  await openApp(page, { route: `/recipe/${document.id}` })
  await expect(page.getByText('Unsaved draft').last()).toBeVisible()
  await expect(recipeRow(page, '350 g water')).toBeInViewport({ ratio: 1 })
  await press(page, 'More about this recipe', 'Read more of the description')
  await expect(page.getByText('Source: Grandmother’s notebook')).toBeVisible()
  await press(page, 'History')
  await choose(page, 'radio', /^r4/)
  await expect(page.getByText('r4 is read-only')).toBeVisible()
  await expect(recipeRow(page, '350 g water')).toBeInViewport({ ratio: 1 })

  await press(page, 'More for these branches', 'Keep r4 as a variation')
  await field(page, 'Variation name').fill('Mild')
  await press(page, 'Close', 'More for these branches', 'Keep r4 as a variation')
  await expect(field(page, 'Variation name')).toHaveValue('Mild')
  await press(page, 'Keep as a variation', 'More for the variation Mild', 'Make it the main recipe')
  await expect(field(page, 'Variation name')).toHaveValue('Original')
  await press(page, 'Make it the main recipe')
  await expect(page.getByRole('radio', { name: 'Main recipe', exact: true })).toBeChecked()
  await expect(recipeRow(page, '6 g salt')).toBeVisible()
  await expectNoBanner(page)

  await choose(page, 'radio', 'Rye')
  await press(page, 'More for the variation Rye', 'Put away')
  await expect(page.getByRole('radiogroup', { name: 'Variations' }).getByRole('radio')).toHaveText([
    /Main recipe/,
    'Spelt',
    'Original',
  ])
  await press(page, 'Back')
  await page.getByRole('searchbox').fill('original')
  await libraryCard(page, 'Original').click()
  await expect(recipeRow(page, '8 g salt')).toBeVisible()
})
