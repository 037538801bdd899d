// What version 1.1 left on a phone. As in frozen.test.js, never edit the sample to pass a test.
import fs from 'node:fs'
import path from 'node:path'

import { openBranches } from '../../app/domain/combine'
import { chosenBaseIds } from '../../app/domain/compare'
import { deviceFacts, isYours, mergeDocuments, readDocument, writeDocument } from '../../app/domain/files'
import {
  currentRevision,
  listLines,
  listTastings,
  revisionAuthor,
  revisionName,
  revisionSummary,
} from '../../app/domain/history'
import { answering } from '../memoryApp'
import { device } from '../native/device'
import { launch, launchOnFrozen } from './launch'

const frozen = (...parts) => path.join(__dirname, '../frozen/1.1', ...parts)
const textOf = (...parts) => fs.readFileSync(frozen(...parts), 'utf8')
const exported = JSON.parse(textOf('export.json'))
const { thisDevice, ...stored } = JSON.parse(textOf('documents', 'recipes', `${exported.id}.json`))
const [r1, r2, , r4, , , r7] = stored.revisions
const [logged, halfBatch, improvised, anas, underWay] = stored.sessions

/** All that a backup holds too. */
async function expectBackedUp(root) {
  expect(root.library.summaries.map(({ title }) => title).sort()).toEqual(['Country loaf', 'Country loaf (copy)'])
  const document = await root.documents.open(stored.id)
  expect(stored.sessions.map(({ id }) => isYours(document, id))).toEqual([true, true, true, false, true])
  expect(root.settings).toMatchObject({ defaultReminder: '3h', unitDisplay: 'us', authorLabel: 'Home' })
  expect(root.presets.own).toMatchObject([
    { id: root.settings.lastPresetId, name: 'Binder', fontPt: 14, batches: [1, 4], show: { percentages: true } },
  ])
  const entries = [{ recipeId: stored.id }, { recipeId: stored.id, variantId: r4.variantId }]
  expect(root.books.all).toMatchObject([{ title: 'The Sunday Table', chapters: ['bread'], bindingMm: 10, entries }])
  expect([root.library.order, root.batches.hasPercentages(stored.id)]).toEqual(['rating', true])
  expect(root.stored.sentCooks.get(stored.id)).toContain(halfBatch.id)
  expect(root.backup.lastMadeAt).toMatch(/^2026-03-01/)
  expect(openBranches(document)).toMatchObject([{ id: r2.id }])
  expect(root.history.branchesToReport(document, currentRevision(document))).toEqual([])
}

describe('on the phone that wrote it', () => {
  let root, document

  beforeEach(async () => {
    root = await launchOnFrozen(frozen())
    document = await root.documents.open(stored.id)
  })

  test('the recipes, settings, preset and book open with every field', async () => {
    await expectBackedUp(root)
    expect(document).toMatchObject(stored)
    expect(deviceFacts(document)).toMatchObject(thisDevice)
    expect(document.revisions[0]).toMatchObject({ source: 'The blue notebook', yieldUnit: 'loaves' })
    expect(root.ui.message).toBeNull()
  })

  test('its marks mean what they meant', () => {
    const lines = listLines(document).map(line => [line.kind, line.name, line.current.number, line.isPutAway])
    expect(lines.sort((a, b) => a[2] - b[2])).toEqual([
      ['try', '', 3, false],
      ['variant', 'Oaty', 4, false],
      ['variant', 'Spelt', 5, true],
      ['variant', 'Mild', 6, false],
      ['main', '', 7, false],
    ])
    expect(listLines(document).flatMap(({ keepers }) => keepers)).toMatchObject([{ id: r2.id }])
    const [first, second] = document.revisions
    const words = [revisionAuthor(document, first), revisionName(document, second), revisionSummary(document, second)]
    expect(words).toEqual(['Home', 'Sunday loaf', 'Wetter'])
    expect([...chosenBaseIds(document, first)].sort()).toEqual([r1.ingredients[0].id, r1.ingredients[1].id].sort())
    expect(listTastings(document.sessions[1])).toMatchObject([
      { rating: 3, notes: 'The crumb is too tight.' },
      { name: 'Sam', rating: 5, notes: 'Better on day two.' },
    ])
    expect(document.sessions).toMatchObject([
      { id: logged.id, revisionId: r2.id, scale: 2, finishedAt: '2026-02-14T12:00:00.000Z' },
      { scale: 0.5 },
      { state: 'awaiting_notes' },
      { id: anas.id, authorLabel: 'Ana' },
      { state: 'cooking' },
    ])
  })

  test('the cook under way finishes with its ticks, batch and changes', async () => {
    await root.cooking.finish(document, 'none')
    const { revisions, sessions } = root.documents.get(stored.id)
    expect(revisions.at(-1).ingredients.map(({ quantity }) => quantity)).toEqual([500, 50, 370, 11])
    expect(sessions.find(({ id }) => id === underWay.id)).toMatchObject({
      revisionId: revisions.at(-1).id,
      scale: 2,
      checkedIngredientIds: [r2.ingredients[0].id],
      checkedStepIds: [r2.steps[0].id],
    })
  })

  test('unsaved notes, a tasting, Combine’s choice and the drafts are there', async () => {
    expect(root.notes.draftOf(improvised)).toMatchObject({ notes: 'Half written', rating: 4 })
    expect(root.tastings.draftOf(halfBatch)).toMatchObject({ name: 'Jo', notes: 'Toasted', rating: 4 })
    expect(Object.values(root.history.choicesFor(document, [r7, r2]))).toEqual(['right'])
    expect(root.drafts.offers.map(({ title }) => title).sort()).toEqual(['Country loaf', 'Scones'])
    await root.drafts.resume(root.drafts.offers.find(({ recipeId }) => recipeId === stored.id))
    const draft = root.drafts.get(stored.id)
    await root.drafts.submit(draft)
    await root.drafts.save(draft)
    expect(currentRevision(root.documents.get(stored.id))).toMatchObject({
      changeSummary: 'More flour',
      ingredients: [{ quantity: 510, group: 'Dough' }, {}, { quantity: 330 }, {}, { quantityMax: 3 }],
      steps: [{ group: 'The night before' }, { group: 'Baking day' }],
    })
  })

  test('its exports import, and the one without notes merges back with no change', () => {
    expect(readDocument(textOf('export.json'))).toMatchObject(exported)
    expect(JSON.parse(writeDocument(root.cooking.withOpenTicks(document)))).toMatchObject(exported)
    expect(mergeDocuments(document, readDocument(textOf('export-without-notes.json'))).document).toBe(document)
  })
})

test('its backup restores on an empty phone', async () => {
  const root = await launch()
  const uri = device.receive(fs.readFileSync(frozen('backup.zip')), 'backup.zip')
  await answering(root, 'Restore my backup', root.importing.importUri(uri))
  await expectBackedUp(root)
  expect(JSON.parse(writeDocument(root.documents.get(stored.id)))).toMatchObject(exported)
})
