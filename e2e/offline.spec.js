import { readDocument, writeDocument } from '../app/domain/files/index.js'
import { salt } from '../test/builders/histories.js'
import { revise } from '../test/builders/index.js'
import { button, importFile, libraryCard, openApp, revisionShown, shareFile } from './support/app.js'
import { changeQuantity, field, saveRevision, writeRecipe } from './support/editor.js'
import { savePdf } from './support/pdf.js'
import { expect, test } from './support/test.js'

const BREAD = {
  title: 'Bread',
  ingredients: [
    ['500', 'g', 'flour'],
    ['350', 'g', 'water'],
    ['10', 'g', 'salt'],
  ],
  steps: ['Mix.', 'Bake.'],
}

test.use({ serviceWorkers: 'allow' })

// Like every browser test, this one also fails on any request beyond the app's own files.
test('Acceptance check 12: once visited, checks 2 to 11 pass with the network off', async ({ page, context }) => {
  await openApp(page)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await context.route('**', route => route.abort())
  await context.setOffline(true)
  await page.reload()

  await test.step('write and revise', async () => {
    await writeRecipe(page, BREAD)
    await button(page, 'Back').click()
    await expect(libraryCard(page, 'Bread')).toContainText('1 revision')
    await libraryCard(page, 'Bread').click()
    await button(page, 'Edit').click()
    await field(page, 'Title').fill('')
    await button(page, 'Save').click()
    await expect(page.getByText('The title is missing.')).toBeVisible()
    await field(page, 'Title').fill('Bread')
    await changeQuantity(page, 'flour', '520')
    await saveRevision(page, 'more flour')
    await button(page, 'History').click()
    await expect(page.getByRole('radio', { name: /^r2, current/ })).toBeChecked()
  })

  await test.step('compare', async () => {
    await button(page, 'Compare').click()
    await expect(page.getByText('500→520 g')).toBeVisible()
    await button(page, 'Back').click()
  })

  await test.step('cook and take notes', async () => {
    await button(page, 'Cook').click()
    for (const name of ['flour', 'water']) await page.getByRole('checkbox', { name }).click()
    await button(page, 'Finish').click()
    await button(page, 'Finish cooking').click()
    await expect(page.getByText('Cooked once')).toBeVisible()
    await button(page, 'Back').click()
    await button(page, 'Add notes on Bread, 1 session waiting').click()
    await page.getByRole('radio', { name: '4 stars' }).waitFor()
    await page.reload()
    await page.getByRole('radio', { name: '4 stars' }).click()
    await button(page, 'Save notes').click()
    await expect(page.getByRole('button', { name: /Revision 2, 4 of 5 stars$/ })).toBeVisible()
    await button(page, 'Back').click()
  })

  await test.step('share, delete, import and merge', async () => {
    await libraryCard(page, 'Bread').click()
    const file = await shareFile(page)
    for (const name of ['More for Bread', 'Delete', 'Delete recipe']) await button(page, name).click()
    await expect(page.getByText('No recipes yet')).toBeVisible()
    await importFile(page, file)
    await expect(page.getByText('Cooked once')).toBeVisible()
    await button(page, 'Back').click()
    const third = revise(readDocument(file.text), salt(8), { now: new Date() })
    await importFile(page, { name: file.name, text: writeDocument(third) })
    await button(page, 'Merge revisions').click()
    await expect(revisionShown(page, 3)).toBeVisible()
  })

  await test.step('print', async () => {
    await button(page, 'Print/PDF').click()
    await page.getByRole('tab', { name: 'Page' }).click()
    await page.getByRole('combobox', { name: 'Paper' }).selectOption('Letter')
    const { pages } = await savePdf(page)
    expect(pages).toMatchObject([{ width: 612, height: 792, text: expect.stringContaining('flour') }])
  })
})
