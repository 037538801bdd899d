import { writeDocument } from '../app/domain/files/index.js'
import { salt } from '../test/builders/histories.js'
import { bread, cooked, revise } from '../test/builders/index.js'
import {
  button,
  choose,
  importFile,
  libraryCard,
  openApp,
  openRecipe,
  press,
  shareFile,
  storedRecipe,
} from './support/app.js'
import { field } from './support/editor.js'
import { expect, test } from './support/test.js'

const sheet = (page, name) => page.getByRole('dialog', { name })

async function rate(page, stars, notes, save) {
  await choose(page, 'radio', `${stars} stars`)
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes)
  await press(page, save)
}

test('a past cook is logged, corrected and deleted, and the Library follows', async ({ page }) => {
  const document = revise(bread(), salt(8))
  await openRecipe(page, document, '/notes')
  await press(page, 'Log a past session')
  await page.getByLabel('Cooked on').fill('2999-01-01')
  await press(page, 'Log session')
  await expect(page.getByText('That day hasn’t come yet.')).toBeVisible()
  await page.getByLabel('Cooked on').fill('2024-02-29')
  await press(page, 'Log session')
  await rate(page, 4, 'From the notebook.', 'Save notes')

  await press(page, /2024, Revision 2, 4 of 5 stars/, 'More for this session', 'Change date, revision or batch')
  await page.getByLabel('Cooked on').fill('2023-12-24')
  await page.getByRole('combobox', { name: 'Revision' }).selectOption(document.revisions[0].id)
  await press(page, /^Batch/)
  await choose(page, 'radio', '½')
  await press(page, 'Done', 'Save changes', 'More for this session', 'Clear rating', 'Save notes')
  const card = button(page, /2023, Revision 1, ×½ batch, From the notebook\.$/)
  await card.click()
  await press(page, 'More for this session', 'Delete session')
  await expect(page.getByRole('heading', { name: 'Not cooked yet' })).toBeVisible()
  await press(page, 'Undo')
  await expect(card).toBeVisible()
  await openApp(page)
  await expect(libraryCard(page, 'Bread')).toContainText(/Last cooked (24 Dec|Dec 24,) 2023/)
})

test(
  'a friend’s import leaves the sender’s open and unnoted cooks alone',
  { tag: '@full' },
  async ({ page: ana, otherCook: ben }) => {
    const document = cooked(bread(), { state: 'awaiting_notes', authorLabel: 'Ana' })
    await openRecipe(ana, document)
    await press(ana, 'Cook')
    await button(ana, 'Finish').waitFor()
    await press(ana, 'Back')
    await openApp(ben)
    await importFile(ben, await shareFile(ana))

    await button(ben, 'Share').waitFor()
    await press(ben, 'Back')
    await expect(libraryCard(ben, 'Bread')).toBeVisible()
    await expect(button(ben, /^(Add notes|Resume)/)).toHaveCount(0)
    await libraryCard(ben, 'Bread').click()
    await press(ben, 'Notes', /Revision 1, Ana/)
    await expect(sheet(ben, 'Cooked by Ana').getByRole('textbox')).toHaveCount(0)
    await press(ben, 'Add your tasting')
    await field(ben, 'Who tasted it').fill('Ben')
    await rate(ben, 3, 'Dry by day two.', 'Save tasting')
    await expect(sheet(ben, 'New tasting')).toBeHidden()
    await press(ben, 'Close', 'Back', 'Cook', 'Finish', 'Finish cooking')

    await press(ana, 'Back')
    await importFile(ana, await shareFile(ben))
    await press(ana, 'Merge revisions', 'Notes')
    await expect(
      button(ana, /Revision 1, Ana, 3 of 5 stars, Awaiting notes, Tasted .* · Ben, 3 of 5 stars, Dry by day two\.$/),
    ).toBeVisible()
    const { sessions } = await storedRecipe(ana, document.id)
    expect(sessions.map(({ state, notes }) => [state, notes])).toEqual([
      ['awaiting_notes', ''],
      ['cooking', ''],
      ['awaiting_notes', ''],
    ])
  },
)

test('a note that a friend typed over is shown beside theirs, and kept', async ({ page: ana, otherCook: ben }) => {
  const document = cooked(bread(), { rating: 5, notes: 'Open crumb.' })
  await openApp(ana, { recipes: [document] })
  await openApp(ben)
  await importFile(ben, { name: 'Bread.json', text: writeDocument(document) })
  await press(ben, 'Notes', /Open crumb/, 'This was me')
  await rate(ben, 2, 'Too sour.', 'Save notes')
  await press(ben, 'Back')

  await importFile(ana, await shareFile(ben))
  await press(ana, 'Merge revisions')
  const question = sheet(ana, 'The file would replace your notes')
  await expect(question).toContainText(/Yours.*Open crumb\..*In the file.*Too sour\./s)
  await expect(question.getByRole('img', { name: /^[25] of 5 stars/ })).toHaveCount(2)
  await press(ana, 'Keep both', 'Notes')
  await expect(
    button(ana, /Revision 1, 3.5 of 5 stars, 3.5 from 2 tastings, Open crumb\., Tasted .*, 2 of 5 stars, Too sour\.$/),
  ).toBeVisible()
})
