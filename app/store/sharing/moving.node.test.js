import { when } from 'mobx'

import { bread, cooked, revise, stamp } from '../../../test/builders'
import { salt } from '../../../test/builders/histories'
import { paprikaFile, paprikaRecipe } from '../../../test/builders/otherApps'
import { answering, failOnce, memoryDevice } from '../../../test/memoryApp'
import { deleteCook, draftNotes, noteCook } from '../../domain/cooking'
import { isYours, withDevice, writeDocument } from '../../domain/files'
import { currentRevision, listTastings, pinKeeper } from '../../domain/history'
import { LIMITS } from '../../domain/recipe'

async function phone(recipes) {
  const device = memoryDevice()
  const shared = []
  async function shareFile({ pieces }) {
    const bytes = []
    for await (const piece of pieces) bytes.push(piece)
    return shared.push(bytes)
  }
  const root = await device.launch({ recipes, services: { shareSheet: { clearTemporaryFiles() {}, shareFile } } })
  /** Imports `{ name: contents }`, giving these answers, and resolves to the summary. */
  async function take(files, ...answers) {
    const offered = Object.entries(files).map(([name, contents]) => device.offer(name, ...[contents].flat()))
    const taking = root.importing.importFiles(offered)
    for (const answer of answers) await answering(root, answer)
    await taking
    return root.importing.report
  }
  const backUp = () => root.backup.backUp().then(() => shared.at(-1))
  return Object.assign(root, { take, backUp, shared, load: ({ id }) => root.services.recipes.load(id) })
}

const filesOf = documents => Object.fromEntries(documents.map((document, at) => [at, writeDocument(document)]))
const dumplings = count =>
  paprikaFile(Array.from({ length: count }, (_, at) => paprikaRecipe({ uid: `u${at}`, photo_data: 'AAAA' })))
const renoted = (document, notes, more) => {
  const [cook] = document.sessions
  return noteCook(document, cook.id, { ...draftNotes(cook), notes, ...more }, stamp())
}

describe('many at once', () => {
  test('get one question and one summary, and a bad file costs only itself', async () => {
    const [same, one, two] = [bread(), bread(), bread()]
    const root = await phone([same, one, two])
    const files = { ...filesOf([same, revise(one, salt(8)), revise(two, salt(9))]), bad: '{', paprika: dumplings(2) }
    expect(await root.take(files, 'Merge revisions')).toMatchObject({
      added: 2,
      merged: 2,
      alreadyHere: 1,
      withPictures: 2,
      skipped: [{ name: 'bad', cause: "It is cut short, or its JSON isn't valid." }],
    })
    expect(root.library.summaries.map(({ revisionCount }) => revisionCount).sort()).toEqual([1, 1, 1, 2, 2])
  })

  test('keep a note written here beside the one that would replace it', async () => {
    const recipe = cooked(bread(), { notes: 'Dense.' })
    const root = await phone([recipe])
    const report = await root.take(filesOf([renoted(recipe, 'Lovely.'), bread()]), 'Merge revisions')
    expect(report.notesKept).toEqual(['Bread'])
    expect(listTastings((await root.load(recipe)).sessions[0]).map(({ notes }) => notes)).toEqual(['Dense.', 'Lovely.'])
  })

  test('are finished by a second run, after Cancel or a failed save', async () => {
    const root = await phone()
    const { recipes } = root.services
    const save = recipes.saveIfNew.bind(recipes)
    failOnce(recipes, 'saveIfNew')
      .mockImplementation(save)
      .mockImplementationOnce(document => {
        root.importing.job.cancel()
        return save(document)
      })
    const files = { paprika: dumplings(5) }
    const skipped = [{ name: 'Beet dumplings', cause: 'The disk is full.' }]
    expect(await root.take(files)).toMatchObject({ added: 1, skipped, isStopped: true })
    expect(await root.take(files)).toMatchObject({ added: 4, alreadyHere: 1, skipped: [], isStopped: false })
    expect(root.library.summaries).toHaveLength(5)
  })
})

describe('a backup', () => {
  const RESTORE = 'Restore my backup'

  test('gives a wiped phone everything back, and your cooks stay yours', async () => {
    const twice = cooked(cooked(bread({ tags: ['x'.repeat(LIMITS.tag + 1)] })))
    const [mine, theirs] = twice.sessions.map(({ id }) => id)
    const shared = withDevice(pinKeeper(twice, twice.currentRevisionId, stamp()), { theirIds: [theirs] })
    const large = cooked(bread(), { notes: 'x'.repeat(LIMITS.importBytes) })
    const old = await phone([shared, large])
    await old.settings.set({ authorLabel: 'Home', unitDisplay: 'us' })
    await old.presets.duplicate(old.presets.builtIn[0])
    await old.books.create({ title: 'Winter' })

    const root = await phone()
    expect(await root.take({ backup: await old.backUp() }, RESTORE)).toMatchObject({ added: 2, skipped: [] })
    for (const recipe of [shared, large]) expect(await root.load(recipe)).toEqual(await old.load(recipe))
    expect([mine, theirs].map(isYours.bind(null, await root.load(shared)))).toEqual([true, false])
    const keptBy = ({ settings, presets, books, backup }) => [
      settings.values,
      presets.own,
      books.all,
      backup.lastMadeAt,
    ]
    expect(keptBy(root)).toEqual(keptBy(old))
    expect(keptBy(root).flat()).toHaveLength(4)
  })

  test('removes and replaces nothing that is here', async () => {
    const recipe = cooked(bread(), { notes: '', rating: null })
    const other = await phone([deleteCook(recipe, recipe.sessions[0].id, stamp())])
    const root = await phone([revise(recipe, salt(8))])
    await other.settings.set({ authorLabel: 'Old name' })
    await root.settings.set({ authorLabel: 'New name' })
    for (const { presets } of [other, root]) await presets.add('Fridge', presets.builtIn[0])
    await root.take({ backup: await other.backUp() }, RESTORE)
    const after = await root.load(recipe)
    expect([currentRevision(after).number, after.sessions.length, root.settings.authorLabel]).toEqual([
      2,
      1,
      'New name',
    ])
    expect(new Set(root.presets.own.map(({ name }) => name)).size).toBe(2)
  })

  test.each([
    [5, 'Lovely.'],
    [2, 'Lovely.\n\nRated 2 of 5 in the file.'],
  ])('with your note rewritten and rated %i counts you once, however often it is restored', async (rating, told) => {
    const recipe = cooked(bread(), { notes: 'Dense.', rating: 5 })
    const [tablet, root] = [await phone([renoted(recipe, 'Lovely.', { rating })]), await phone([recipe])]
    const backup = await tablet.backUp()
    await root.take({ backup }, RESTORE)
    expect(await root.take({ backup }, RESTORE)).toMatchObject({ alreadyHere: 1, notesKept: [] })
    expect(listTastings((await root.load(recipe)).sessions[0])).toMatchObject([
      { rating: 5, notes: 'Dense.' },
      { rating: null, notes: told },
    ])
  })

  test('of someone else’s brings neither their name nor their cooks as yours', async () => {
    const recipe = cooked(bread())
    const [friend, root] = [await phone([recipe]), await phone()]
    await friend.settings.set({ authorLabel: 'Friend' })
    await root.take({ backup: await friend.backUp() }, 'Add only its recipes')
    expect([root.settings.authorLabel, isYours(await root.load(recipe), recipe.sessions[0].id)]).toEqual(['', false])
  })

  test('goes on without a recipe that is too large, and names it', async () => {
    const old = await phone([bread(), cooked(bread({ title: 'Epic' }), { notes: 'x'.repeat(51 * 2 ** 20) })])
    const backingUp = old.backUp()
    await when(() => Boolean(old.ui.question))
    expect(old.ui.question.message).toBe('Backed up 1 recipe. Left out:\n“Epic”: It is larger than 50 MB.')
    const backup = await answering(old, 'OK', backingUp)
    expect(await (await phone()).take({ backup }, RESTORE)).toMatchObject({ added: 1, skipped: [] })
  })

  test('that is cancelled shares nothing, and isn’t the last one made', async () => {
    const root = await phone([bread()])
    const backingUp = root.backUp()
    root.backup.job.cancel()
    await backingUp
    expect([root.shared, root.backup.lastMadeAt, root.ui.message]).toEqual([[], null, null])
  })
})
