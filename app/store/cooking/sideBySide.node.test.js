import { cookies } from '../../../test/builders/cookies'
import { revise, setIngredient, step } from '../../../test/builders'
import { answering, failOnce, movingPhone } from '../../../test/memoryApp'
import { plainPreset } from '../../../test/print/samples'
import {
  applyChanges,
  cookedTogether,
  findOpenOffer,
  findOpenSession,
  lineUpVersions,
  listIdeas,
  listJottings,
  sayPreference,
  sayReadings,
  servingsFor,
  startPanel,
} from '../../domain/cooking'
import { mergeDocuments, readDocument, withoutNotes, writeDocument } from '../../domain/files'
import { cookScore, currentRevision, findRevision } from '../../domain/history'
import { summarizeDocument } from '../../domain/library'
import { addPhoto, photosOf } from '../../domain/photos'
import { renderLog } from '../../domain/print/log/renderLog'
import { findingText, makeTable, preferenceText, whatMadeADifference } from '../../domain/tries'

async function kitchen(document = cookies(), app) {
  app ??= await movingPhone([document])
  await app.documents.open(document.id)
  const now = () => app.documents.get(document.id)
  const open = () => findOpenSession(now())
  const side = letter => app.versions.of(open()).find(version => version.letter === letter)
  function use(cook, name, quantity) {
    const revision = findRevision(now(), cook.revisionId)
    const row = revision.ingredients.find(each => each.name === name)
    app.changes.type(revision, cook, 'ingredients', row, { quantity, unit: row.unit, name, note: '' })
  }
  const cooks = () => cookedTogether(now(), now().sessions[0])
  const amountsOf = ({ revisionId }) => findRevision(now(), revisionId).ingredients.map(({ quantity }) => quantity)
  return Object.assign(app, { now, open, side, use, cooks, amountsOf })
}

/** A is the recipe, B has more sugar, and C is a half batch with less butter. */
async function threeDoughs(services) {
  const recipe = cookies()
  const app = await kitchen(recipe, await movingPhone([recipe], services))
  const { id, currentRevisionId } = app.now()
  await app.cooking.begin(id, currentRevisionId, { isSideBySide: true })
  await app.versions.add(app.open(), currentRevisionId)
  app.use(app.side('B'), 'brown sugar', '200')
  await app.changes.setScale(app.side('C'), 0.5)
  app.use(app.side('C'), 'butter', '80')
  return app
}

/** Each taster is `[name, stars for A, B and C, the place of any that they prefer]`. */
async function tasted(tasters) {
  const app = await threeDoughs()
  await app.cooking.finish(app.now(), 'none')
  const cooks = app.cooks()
  await app.panels.start(cooks, true)
  for (const [name, stars, preferred] of tasters) {
    await app.panels.editTaster(cooks, () => ({ name, preferredId: cooks[preferred]?.id }))
    for (const [at, rating] of stars.entries())
      await app.panels.rate(cooks, { id: cooks[at].id, opinion: { notes: '' } }, { rating })
    await app.panels.addTaster(cooks)
  }
  return Object.assign(app, { reveal: () => answering(app, 'Save and reveal', app.panels.save(cooks)) })
}

const THREE = [
  ['Ana', [3, 5, 2]],
  ['Ben', [4, 4, 1], 1],
  ['Cyd', [5, 4, 3]],
]
const sent = document => readDocument(writeDocument(document))

describe('cooking side by side', () => {
  test('is one open cook, and Finish makes a cook of each version as it was made, with one badge', async () => {
    const app = await threeDoughs()
    expect(app.now().sessions.map(({ state }) => state)).toEqual(['cooking'])
    const [flour] = currentRevision(app.now()).ingredients
    app.cooking.toggle(app.side('B'), 'ingredients', flour.id)
    await app.cooking.finish(app.now(), 'none')
    expect(app.cooks().map(cook => [app.amountsOf(cook), cook.scale, cook.checkedIngredientIds])).toEqual([
      [[300, 200, 150, 2], undefined, []],
      [[300, 200, 200, 2], undefined, [flour.id]],
      [[300, 160, 150, 2], 0.5, []],
    ])
    expect(currentRevision(app.now()).number).toBe(1)
    expect(summarizeDocument(app.now()).awaitingNotes).toMatchObject([{ isBake: true }])
    await app.notes.skip(app.cooks()[1])
    expect(summarizeDocument(app.now()).awaitingNotes).toEqual([])
  })

  test('sets one reminder, which leads to the tasting', async () => {
    const app = await threeDoughs({ now: () => new Date(2030, 0, 1) })
    await app.cooking.finish(app.now(), '3h')
    await new Promise(resolve => setTimeout(resolve))
    expect([...app.device.reminders.values()]).toMatchObject([{ link: expect.stringContaining('/taste/') }])
  })

  test('a Finish that fails leaves every version, and so does a backup', async () => {
    const app = await threeDoughs()
    failOnce(app.documents.recipes, 'update')
    await app.cooking.finish(app.now(), 'none')
    const other = await movingPhone()
    await other.take({ 'backup.zip': await app.backUp() }, 'Restore my backup')
    await kitchen(app.now(), other)
    await other.cooking.finish(other.now(), 'none')
    expect(other.cooks().map(cook => other.amountsOf(cook).slice(1, 3))).toEqual([
      [200, 150],
      [200, 200],
      [160, 150],
    ])
  })

  test('a second revision joins a cook under way, and what is left alone is a plain cook again', async () => {
    const app = await kitchen(revise(cookies(), setIngredient('butter', { quantity: 220 })))
    const [first, second] = app.now().revisions
    await app.cooking.begin(first.recipeId, first.id)
    app.use(app.open(), 'flour', '320')
    await answering(app, 'Cook revision 2 beside it', app.cooking.begin(first.recipeId, second.id))
    expect(app.changes.of(app.side('A'))).toMatchObject([{ row: { quantity: 320 } }])
    app.use(app.side('B'), 'eggs', '3')
    await answering(app, 'Remove it', app.versions.remove(app.open(), app.side('A')))
    await app.cooking.finish(app.now(), 'none')
    expect(app.now().sessions.map(app.amountsOf)).toEqual([[300, 220, 150, 3]])
  })

  test('readings, jottings, photos and an idea go to all versions or to one', async () => {
    const app = await threeDoughs()
    const { id } = app.now()
    const weigh = (cook, name, quantity) => app.jottings.saveReadings(cook, [{ name, value: { quantity, unit: 'g' } }])
    await weigh(app.open(), 'ball', 40)
    await weigh(app.side('A'), 'baked', 36)
    await weigh(app.side('B'), 'baked', 34)
    await weigh(app.side('C'), 'ball', 30)
    await app.jottings.save(app.side('B'), { text: 'Sticky' })
    const photo = { id, hash: 'a'.repeat(64), width: 4, height: 3, sessionId: app.open().id }
    await app.documents.update(id, stored => addPhoto(stored, photo, app.stamp()))
    await answering(app, 'Only C', app.versions.placePhotos(app.open(), [photo]))
    await app.ideas.save(id, { text: 'More sugar' })
    await app.versions.edit(app.open(), app.side('B'), { ideaId: listIdeas(app.now())[0].id })
    await app.cooking.finish(app.now(), 'none')
    expect(app.cooks().map(cook => [sayReadings(cook), listJottings(cook).length, photosOf(cook).length])).toEqual([
      [['baked 36 g', 'ball 40 g'], 0, 0],
      [['baked 34 g', 'ball 40 g'], 1, 0],
      [['ball 30 g'], 0, 1],
    ])
    expect(listIdeas(app.now())[0].revision.id).toBe(app.cooks()[1].revisionId)
  })

  test('only rows that read alike at their batches are shared, and each version’s steps keep their order', () => {
    const written = currentRevision(cookies())
    const [cream, fold, bake] = written.steps
    const lineUp = (cooked, scale = 1) =>
      lineUpVersions([
        { cooked: written, changes: [], showing: { scale: 1 } },
        { cooked, changes: [], showing: { scale } },
      ])
    const eggless = applyChanges(written, [{ list: 'ingredients', row: written.ingredients[3], isSkipped: true }])
    expect(lineUp(eggless).ingredients.map(({ isShared }) => isShared)).toEqual([true, true, true, false])
    expect(lineUp(written, 0.5).ingredients[0].cells.map(({ amount }) => amount)).toEqual(['300 g', '150 g'])
    const drier = applyChanges(written, [{ list: 'ingredients', row: { ...written.ingredients[0], quantity: 330 } }])
    expect(lineUp(drier, 0.5).ingredients.map(({ cells }) => cells[1].isChanged)).toEqual([true, false, false, false])
    const steps = [fold, cream, step('Chill overnight.'), bake]
    const rows = lineUp({ ...written, steps }).steps
    expect([0, 1].map(at => rows.flatMap(({ cells }) => cells[at]?.row ?? []))).toEqual([written.steps, steps])
    expect(rows.at(-1).isShared).toBe(true)
  })
})

describe('tasting together', () => {
  test('a blind tasting starts each taster on another version, and outlasts the app', async () => {
    const app = await tasted(THREE)
    const served = root => {
      const panel = root.panels.of(app.cooks())
      return panel.tasters.slice(0, 3).map(taster => servingsFor(panel, taster, app.cooks()))
    }
    expect(new Set(served(app).map(([first]) => first.label)).size).toBe(3)
    expect(served(await app.device.launch())).toEqual(served(app))
    expect(app.cooks().map(cookScore)).toEqual([null, null, null])
  })

  test('no two plates have a digit in the same place', () => {
    const cooks = [...'abcd'].map(id => ({ id }))
    for (let seed = 0; seed < 30; seed++) {
      const labels = Object.values(startPanel(cooks, true, { newId: () => String(seed) }).labels)
      expect([0, 1, 2].map(place => new Set(labels.map(label => label[place])).size)).toEqual([4, 4, 4])
    }
  })

  test('a blind taster isn’t shown another’s verdicts without a question', async () => {
    const app = await tasted(THREE)
    const panel = () => app.panels.of(app.cooks())
    const [ana] = panel().tasters
    const turning = app.panels.turnTo(app.cooks(), ana)
    expect(panel().tasterId).not.toBe(ana.id)
    await answering(app, 'Show them', turning)
    expect(panel().tasterId).toBe(ana.id)
  })

  test('the stars go to each version, and the findings and the log say what was preferred', async () => {
    const app = await tasted(THREE)
    await app.reveal()
    expect(app.cooks().map(cookScore)).toEqual([4, 13 / 3, 2])
    expect(summarizeDocument(app.now()).awaitingNotes).toEqual([])
    const { columns } = makeTable(app.now(), { revisions: app.now().revisions })
    const { together, single, several } = whatMadeADifference(app.now(), columns)
    expect([single, several]).toEqual([[], []])
    expect(together.map(pair => [findingText(pair).split(':')[0], preferenceText(pair)])).toEqual([
      ['butter 200→160 g', '3 of 3 tasters preferred A to C, tasting blind'],
      ['brown sugar 150→200 g', '2 of 3 tasters preferred B to A, tasting blind'],
      [expect.any(String), expect.stringContaining('Several things differ')],
    ])
    expect(together[0].readings).toEqual([{ phrase: 'batch ×1→×½' }])
    const printed = renderLog(app.now(), plainPreset()).html.replace(/<[^>]+>|\s+/g, '')
    expect(printed).toContain('2of3tasterspreferredB')
    expect(printed).toContain('Sidebyside:C')
  })

  test('a version that is put down to another day is no longer called a fair pair', async () => {
    const app = await tasted(THREE)
    await app.reveal()
    await app.notes.correct(app.cooks()[2], { date: new Date(2024, 0, 1) })
    const { columns } = makeTable(app.now(), { revisions: app.now().revisions })
    const { together, single } = whatMadeADifference(app.now(), columns)
    expect([together.map(({ from, to }) => from.letter + to.letter), single.length]).toEqual([['AB'], 1])
  })

  test.each([
    [[['', [5, 3, 3]]], 'The one taster preferred A'],
    [[['', [4, 4, 3], 2]], 'The one taster had no preference'],
    [[...THREE, ['', [1, 1, 5]]], 'No clear preference among 4 tasters (1 for A, 2 for B, 1 for C)'],
    [[...THREE, ['', [5]]], '2 of 3 tasters preferred B'],
  ])('claims only what the verdicts carry: %#', async (tasters, said) => {
    const app = await tasted(tasters)
    await app.reveal()
    expect(sayPreference(app.cooks())).toBe(`${said}, tasting blind`)
  })

  test('a file without notes has the bake but no taster, and a merge brings them', async () => {
    const app = await tasted(THREE)
    await app.reveal()
    const bare = sent(withoutNotes(app.now()))
    expect(JSON.stringify(bare)).not.toMatch(/Ana|Ben|Cyd|verdict/)
    expect(cookedTogether(bare, bare.sessions[0])).toHaveLength(3)
    const { document } = mergeDocuments(bare, sent(app.now()))
    expect(sayPreference(cookedTogether(document, document.sessions[0]))).toMatch(/^2 of 3 tasters preferred B/)
  })

  test('a backup carries a tasting under way, which ends when its verdicts arrive from the first phone', async () => {
    const app = await tasted(THREE)
    const other = await movingPhone()
    await other.take({ 'backup.zip': await app.backUp() }, 'Restore my backup')
    await kitchen(app.now(), other)
    expect(other.panels.of(other.cooks())).toEqual(app.panels.of(app.cooks()))
    await app.reveal()
    await other.documents.update(app.now().id, stored => mergeDocuments(stored, sent(app.now())).document)
    expect(other.panels.of(other.cooks())).toBeUndefined()
    await other.panels.start(other.cooks(), false)
    expect(other.panels.of(other.cooks()).labels).toBeUndefined()
  })

  test('the winner is offered first, and keeping it leaves no question about its rivals', async () => {
    const app = await tasted([['Ana', [3, 4, 5]]])
    await app.reveal()
    const offer = () => findOpenOffer(app.now(), app.now().currentRevisionId)
    await answering(app, 'Keep it in the recipe', app.decisions.decide(app.now(), offer()))
    expect([currentRevision(app.now()).ingredients[1].quantity, offer()]).toEqual([160, null])
  })
})
