// test/frozen holds what each release left on a phone. Cooks still have such data, so never edit it to pass a test:
// make the app read it, and add a folder when a release stores something in a new way.
import fs from 'node:fs'
import path from 'node:path'

import { openBranches } from '../../app/domain/combine'
import { deviceFacts, readDocument, writeDocument } from '../../app/domain/files'
import { launchOnFrozen } from './launch'

const frozen = (...parts) => path.join(__dirname, '../frozen/1.0', ...parts)
const textOf = (...parts) => fs.readFileSync(frozen(...parts), 'utf8')
const RECIPE_ID = '00000000-0000-4000-8000-000000000010'

let root, document

beforeEach(async () => {
  root = await launchOnFrozen(frozen())
  document = await root.documents.open(RECIPE_ID)
})

test('the recipe is listed, and opens with every field', () => {
  expect(root.library.summaries).toMatchObject([
    { title: 'Pain d’épices', revisionCount: 7, awaitingNotes: [{ reminderAt: '2025-03-02T08:00:00.000Z' }] },
  ])
  const { quietSessionIds, ...stored } = JSON.parse(textOf('documents', 'recipes', `${RECIPE_ID}.json`))
  expect(document).toMatchObject(stored)
  expect(deviceFacts(document).theirIds).toEqual(quietSessionIds)
  expect(root.ui.message).toBeNull()
})

test('its export still imports, and is what Share gives today, open ticks included', () => {
  const exported = JSON.parse(textOf('export.json'))
  expect(readDocument(textOf('export.json'))).toMatchObject(exported)
  expect(JSON.parse(writeDocument(root.cooking.withOpenTicks(document)))).toMatchObject(exported)
  expect(exported.sessions.at(-1)).toMatchObject({ state: 'cooking', checkedStepIds: { length: 1 } })
})

test('the settings and the preset come back', () => {
  expect(root.settings).toMatchObject({ defaultReminder: 'morning', unitDisplay: 'metric', authorLabel: 'Home' })
  expect(root.presets.own).toMatchObject([
    { id: root.settings.lastPresetId, name: 'Binder', paper: 'Letter', fontPt: 14, show: { tags: false } },
  ])
})

test('the drafts are offered, and one saves as it was typed', async () => {
  expect(root.drafts.offers.map(offer => offer.title).sort()).toEqual(['Pain d’épices', 'Scones'])
  await root.drafts.resume(root.drafts.offers.find(({ recipeId }) => recipeId === RECIPE_ID))
  const draft = root.drafts.get(RECIPE_ID)
  await root.drafts.submit(draft)
  await root.drafts.save(draft)
  expect(root.documents.get(RECIPE_ID).revisions.at(-1)).toMatchObject({
    number: 8,
    changeSummary: 'a longer rest',
    ingredients: [
      { name: 'flour', quantity: 510, group: 'Dough' },
      { name: 'honey', quantity: 1 / 3 },
      { name: 'spice', quantity: 2, quantityMax: 3 },
    ],
    steps: [{}, {}, { text: 'Rest overnight.' }],
  })
})

test('unsaved notes and a dismissed branch are remembered', () => {
  expect(root.notes.draftOf(document.sessions[2])).toMatchObject({ notes: 'Half written', rating: 5 })
  expect(openBranches(document)).toHaveLength(1)
  expect(root.history.branchesToReport(document, document.revisions.at(-1))).toEqual([])
})
