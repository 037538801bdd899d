import { readDocument, writeDocument } from '../app/domain/files/index.js'
import { currentRevision } from '../app/domain/history/index.js'
import { createSample } from '../app/domain/library/index.js'
import { stamp } from '../test/builders/index.js'
import { recipeFolder } from '../test/builders/recipeFolder.js'
import { squeezed } from '../test/print/rowTexts.js'
import { button, importFile, openApp, scrollTo, storedRecipe } from './support/app.js'
import { field, saveRevision } from './support/editor.js'
import { savePdf } from './support/pdf.js'
import { expect, test } from './support/test.js'

const sample = { name: 'the sample', text: writeDocument(createSample(stamp())) }

for (const [index, file] of [sample, ...recipeFolder()].entries()) {
  test(`import, edit, compare and print ${file.name}`, { tag: index % 16 ? '@full' : [] }, async ({ page }) => {
    const document = readDocument(file.text)
    const parent = currentRevision(document)
    const [label, written] = parent.steps.length
      ? ['Step 1', parent.steps[0].text]
      : ['Ingredient 1 name', parent.ingredients[0].name]

    await openApp(page)
    await importFile(page, file)
    await button(page, 'Edit').click()
    await scrollTo(field(page, label), field(page, 'Title'))
    await field(page, label).fill(`${written} Quickly.`)
    await saveRevision(page, 'Quicker')

    const stored = await storedRecipe(page, document.id)
    expect(stored.revisions.slice(0, -1)).toEqual(document.revisions)
    expect(currentRevision(stored)).toMatchObject({ parentRevisionId: parent.id, changeSummary: 'Quicker' })

    await button(page, 'Compare').click()
    await expect(page.getByText('1 change', { exact: true })).toBeVisible()
    await expect(page.getByLabel(/changed.*Quickly/)).toBeVisible()
    await button(page, 'Back').click()

    await button(page, 'Print/PDF').click()
    const printed = squeezed((await savePdf(page)).text)
    expect(printed).toContain(`Revision${currentRevision(stored).number}`)
    expect(printed).toContain('Quickly.')
  })
}
