// What version 1.2 left on a phone. As in frozen.test.js, never edit the sample to pass a test.
import fs from 'node:fs'
import path from 'node:path'

import { notPartsOf } from '../../app/domain/compare'
import {
  cookedTogether,
  findFollowed,
  findOpenSession,
  listIdeas,
  listJottings,
  listTestSheets,
  sayReadings,
} from '../../app/domain/cooking'
import { deviceFacts, isYours, mergeDocuments, readDocument } from '../../app/domain/files'
import { amountChoices, cookScore, currentRevision, findRevision, listLines, testerOf } from '../../app/domain/history'
import { coverOf, listPhotos } from '../../app/domain/photos'
import { answering } from '../memoryApp'
import { device } from '../native/device'
import { launch, launchOnFrozen } from './launch'

const frozen = (...parts) => path.join(__dirname, '../frozen/1.2', ...parts)
const textOf = (...parts) => fs.readFileSync(frozen(...parts), 'utf8')
const received = name => device.receive(fs.readFileSync(frozen(name)), name)
const exported = JSON.parse(textOf('export.json'))
const { thisDevice, ...stored } = JSON.parse(textOf('documents', 'recipes', `${exported.id}.json`))
const [r1, , , r4, , , , , r9] = stored.revisions

// Ten minutes into the open cook's timer.
beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse(findOpenSession(stored).startedAt) + 600000, advanceTimers: true }),
)
afterEach(() => jest.useRealTimers())

async function expectPhotos(root, captions) {
  const photos = listPhotos(await root.documents.open(stored.id))
  expect(photos.map(({ caption }) => caption).sort()).toEqual(captions)
  for (const { hash } of photos) {
    const bytes = Buffer.from(await root.services.photoFiles.read(hash))
    expect(bytes).toEqual(fs.readFileSync(frozen('documents', 'photos', `${hash}.jpg`)))
  }
}

async function restored() {
  const root = await launch()
  await answering(root, 'Restore my backup', root.importing.importUri(received('backup.zip')))
  return root
}

describe.each([
  ['on the phone that wrote it', () => launchOnFrozen(frozen())],
  ['restored on an empty phone', restored],
])('%s', (_, start) => {
  let root, document

  beforeEach(async () => {
    root = await start()
    await root.services.photoFiles.clearedUp
    document = await root.documents.open(stored.id)
  })

  test('the recipe, photos, settings, preset and book open with every field', async () => {
    expect(document).toMatchObject(stored)
    expect(document.sessions.filter(({ id }) => !isYours(document, id))).toMatchObject([{ authorLabel: 'Ana' }])
    await expectPhotos(root, ['', 'Gran’s card', 'The crumb'])
    expect(root.settings).toMatchObject({ defaultReminder: '3h', unitDisplay: 'metric', authorLabel: 'Home' })
    expect(root.presets.own).toMatchObject([
      { paper: 'Own', ownSize: { width: 170, height: 240 }, coverPlace: 'above' },
    ])
    const [book] = root.books.all
    const chapterId = book.ownChapters[0].id
    expect(book).toMatchObject({
      dedication: 'For Gran',
      copyright: '© Home',
      introduction: 'We bake on Sundays.',
      ownChapters: [{ title: 'Breads', text: 'Start the night before.' }],
      entries: [{ chapterId }, { chapterId }],
    })
    expect([root.library.order, root.batches.hasPercentages(stored.id)]).toEqual(['rating', true])
    expect(root.history.branchesToReport(document, currentRevision(document))).toEqual([])
  })

  test('its marks mean what they meant', () => {
    // Revision 9 is current, though the clock was behind when it was saved.
    expect(listLines(document).find(({ kind }) => kind === 'main').current.number).toBe(9)
    expect(coverOf(document).caption).toBe('The crumb')
    expect([...notPartsOf(document).values()]).toEqual(['levain'])
    expect(Object.values(amountChoices(document).get(r1.steps[1].id))).toEqual([true])
    const ideas = listIdeas(document).map(({ text, revision }) => [text, revision?.number])
    expect(ideas.sort()).toEqual([
      ['Bake it in a pot', undefined],
      ['More water', 5],
    ])
    expect(listTestSheets(document)).toMatchObject([{ revisionId: r4.id, questions: 'Was it sticky?' }])

    const [, kept, tastedBlind, , bens, , changedBack] = document.sessions
    expect(listJottings(kept)).toMatchObject([{ text: 'Very sticky', stepId: r1.steps[0].id }])
    expect(sayReadings(kept)).toEqual(['crumb 4 of 5', 'room 21 °C'])
    expect(cookedTogether(document, tastedBlind).map(cookScore)).toEqual([3, 5])
    expect(testerOf(bens)).toBe('Ben')
    expect([findFollowed(document, changedBack).number, findRevision(document, changedBack.revisionId).number]).toEqual(
      [4, 2],
    )
  })

  test('the two versions under way finish with their ticks, batches, changes and jottings', async () => {
    await root.cooking.finish(document, 'none')
    const saved = root.documents.get(stored.id)
    const cooks = cookedTogether(saved, saved.sessions.at(-1))
    const ticks = { checkedIngredientIds: [r4.ingredients[0].id], checkedStepIds: [r4.steps[0].id] }
    expect(cooks).toMatchObject([{ ...ticks, scale: 2 }, ticks])
    expect(cooks.map(({ revisionId }) => findRevision(saved, revisionId).ingredients[3].quantity)).toEqual([370, 380])
    expect(cooks.map(cook => listJottings(cook))).toMatchObject([[], [{ text: 'Slack' }]])
  })

  test('unsaved notes, tastings, Combine’s choice and the drafts are there', async () => {
    const [logged, kept] = document.sessions
    expect(root.notes.draftOf(logged)).toMatchObject({ notes: 'Tight crumb. Half written', rating: 4 })
    expect(root.tastings.draftOf(kept)).toMatchObject({ name: 'Jo', notes: 'Toasted', rating: 4 })
    expect(Object.values(root.history.choicesFor(document, [r9, r4]))).toEqual(['right'])
    expect(root.drafts.offers.map(({ title }) => title).sort()).toEqual(['Country loaf', 'Scones'])
    const untasted = held => cookedTogether(held, held.sessions.at(-2))
    await answering(root, 'Save and reveal', root.panels.save(untasted(document)))
    expect(untasted(root.documents.get(stored.id)).map(cookScore)).toEqual([4, 2])
  })
})

test('on the phone that wrote it, the timer runs on and the step is still in hand', async () => {
  const root = await launchOnFrozen(frozen())
  const document = await root.documents.open(stored.id)
  const open = findOpenSession(document)
  const stepId = r4.steps[1].id
  expect([root.timers.of(open), root.timers.rung]).toMatchObject([[{ label: 'Bake', stepId }], []])
  expect([root.steps.isOneAtATime(open), root.steps.placeOf(open).stepId]).toEqual([true, stepId])
  expect(deviceFacts(document)).toMatchObject({ theirIds: thisDevice.theirIds })
  expect(root.ui.message).toBeNull()
})

test('its exports import, the zip with its photos, and the one without notes merges back with no change', async () => {
  const whole = readDocument(textOf('export.json'))
  expect(whole).toMatchObject(exported)
  expect(mergeDocuments(whole, readDocument(textOf('export-without-notes.json'))).document).toBe(whole)
  const root = await launch()
  await root.importing.importUri(received('export.zip'))
  await expectPhotos(root, ['', 'Gran’s card', 'The crumb'])
})
