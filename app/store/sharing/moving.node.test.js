import { when } from 'mobx'

import { bread, cooked, revise, stamp } from '../../../test/builders'
import { salt } from '../../../test/builders/histories'
import { paprikaFile, paprikaRecipe } from '../../../test/builders/otherApps'
import { answering, failOnce, movingPhone as phone } from '../../../test/memoryApp'
import { deleteCook, draftNotes, findOpenSession, noteCook } from '../../domain/cooking'
import { isYours, withDevice, writeDocument } from '../../domain/files'
import { currentRevision, listTastings, pinKeeper } from '../../domain/history'
import { LIMITS } from '../../domain/recipe'

const filesOf = documents => Object.fromEntries(documents.map((document, at) => [at, writeDocument(document)]))
const dumplings = count =>
  paprikaFile(Array.from({ length: count }, (_, at) => paprikaRecipe({ uid: `u${at}`, photo_data: 'AAAA' })))
const renoted = (document, notes) => {
  const [cook] = document.sessions
  return noteCook(document, cook.id, { ...draftNotes(cook), notes }, stamp())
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
      photosLeftOut: 2,
      skipped: [{ name: 'bad', cause: "It is cut short, or its JSON isn't valid." }],
    })
    expect(root.library.summaries.map(({ revisionCount }) => revisionCount).sort()).toEqual([1, 1, 1, 2, 2])
  })

  test('name the recipes in which a line had to be guessed at', async () => {
    const root = await phone([])
    const files = { paprika: dumplings(1), note: 'Dal\n\n200 g lentils\n1 tsp cumin\n\nSimmer until soft.' }
    expect(await root.take(files)).toMatchObject({ added: 2, guessed: ['Dal'] })
  })

  test('ask before a note is replaced, and remember an answer for all the rest', async () => {
    const recipes = [1, 2, 3].map(() => cooked(bread(), { notes: 'Dense.' }))
    const root = await phone(recipes)
    const files = filesOf(recipes.map(recipe => renoted(recipe, 'Lovely.')))
    await root.take(files, 'Merge revisions', 'Keep both', 'Take the file’s in all the rest too')
    const merged = await Promise.all(recipes.map(root.load))
    const said = merged.map(({ sessions }) => listTastings(sessions[0]).map(({ notes }) => notes))
    expect(said).toEqual([['Dense.', 'Lovely.'], ['Lovely.'], ['Lovely.']])
  })

  test('as copies are copied once, when a cancelled import is run again', async () => {
    const recipes = [1, 2, 3].map(() => bread())
    const root = await phone(recipes)
    const files = filesOf(recipes.map(recipe => revise(recipe, salt(8))))
    const { recipes: store } = root.services
    const write = store.write.bind(store)
    jest.spyOn(store, 'write').mockImplementationOnce((...given) => (root.importing.job.cancel(), write(...given)))
    expect(await root.take(files, 'Import as copies')).toMatchObject({ copied: 1, isStopped: true })
    expect(await root.take(files, 'Import as copies')).toMatchObject({ copied: 2, alreadyHere: 1 })
    expect(root.library.summaries).toHaveLength(6)
    const later = filesOf(recipes.map(recipe => revise(recipe, salt(7))))
    expect(await root.take(later, 'Import as copies')).toMatchObject({ copied: 3 })
  })

  test('keep the screen awake while they come in, as a backup does', async () => {
    let holds = 0
    const root = await phone([], { keepAwake: () => (holds++, () => holds--) })
    const held = []
    for (const method of ['saveIfNew', 'load']) {
      const work = root.services.recipes[method].bind(root.services.recipes)
      root.services.recipes[method] = subject => (held.push(holds), work(subject))
    }
    await root.take({ paprika: dumplings(2) })
    await root.backUp()
    expect([held, holds]).toEqual([[1, 1, 1, 1, 1, 1], 0])
  })

  describe('from a large collection', () => {
    const recipesOf = count => Array.from({ length: count }, (_, at) => paprikaRecipe({ uid: `u${at}` }))

    test('come in once each, replace nothing, and are listed without being read', async () => {
      const root = await phone()
      const all = recipesOf(60)
      await root.take({ some: paprikaFile(all.slice(30, 32)) })
      const changed = await root.documents.update(root.library.summaries[0].id, stored => cooked(stored))
      expect(await root.take({ all: paprikaFile([all[0], ...all]) })).toMatchObject({ added: 58, alreadyHere: 3 })
      expect(await root.load(changed)).toEqual(changed)
      const reads = jest.spyOn(root.services.recipes.files, 'read')
      expect((await root.services.recipes.list()).recipes).toHaveLength(60)
      expect(reads).not.toHaveBeenCalled()
    })

    test('name those that found no room, and a second run adds them', async () => {
      const root = await phone()
      const { files } = root.services.recipes
      const write = files.write.bind(files)
      let room = 28
      files.write = (...given) => (room-- > 0 ? write(...given) : Promise.reject(new Error('The disk is full.')))
      const all = paprikaFile(recipesOf(30))
      const skipped = Array(2).fill({ name: 'Beet dumplings', cause: 'The disk is full.' })
      expect(await root.take({ all })).toMatchObject({ added: 28, skipped })
      expect(root.library.summaries).toHaveLength(28)
      room = Infinity
      expect(await root.take({ all })).toMatchObject({ added: 2, alreadyHere: 28, skipped: [] })
      expect(root.library.summaries).toHaveLength(30)
    })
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

  test('says that a cook deleted here stays deleted, and that one deleted there was kept', async () => {
    const recipe = cooked(bread(), { notes: 'Dense.' })
    const [whole, without] = [await phone([recipe]), await phone([deleteCook(recipe, recipe.sessions[0].id, stamp())])]
    const report = await without.take({ backup: await whole.backUp() }, RESTORE)
    expect(report).toMatchObject({ alreadyHere: 1, leftDeleted: ['Bread'], keptHere: [] })
    expect(await whole.take({ backup: await without.backUp() }, RESTORE)).toMatchObject({ keptHere: ['Bread'] })
    expect((await whole.load(recipe)).sessions).toMatchObject([{ notes: 'Dense.' }])
  })

  describe('made in the middle of things', () => {
    const recipe = cooked(bread(), { state: 'awaiting_notes' })
    const [[r1], [cook]] = [recipe.revisions, recipe.sessions]
    const open = async root => findOpenSession(await root.load(recipe))
    let old, backup

    beforeEach(async () => {
      old = await phone([recipe])
      await old.cooking.begin(recipe.id, r1.id)
      old.changes.skip(r1, await open(old), 'ingredients', r1.ingredients[2])
      await old.notes.edit(cook, { notes: 'Half writ' })
      await old.tastings.edit(cook, undefined, { ...old.tastings.begin(cook), notes: 'Toasted' })
      for (const [recipeId, title] of [
        [undefined, 'Scones'],
        [recipe.id, 'Rye'],
      ]) {
        await old.drafts.open({ recipeId, content: { ...r1, title } })
        await old.drafts.backUp(old.drafts.get(recipeId))
      }
      backup = await old.backUp()
    })

    test.each([
      ['a wiped phone', []],
      ['a phone that has the recipe', [recipe]],
    ])('gives %s the open cook’s changes, the drafts and the unsaved notes, once', async (_, recipes) => {
      const root = await phone(recipes)
      await root.take({ backup }, RESTORE)
      await root.take({ backup }, RESTORE)
      expect(root.changes.of(await open(root))).toMatchObject([{ row: { name: 'salt' }, isSkipped: true }])
      expect(root.drafts.offers.map(({ title }) => title).sort()).toEqual(['Rye', 'Scones'])
      expect([root.notes.draftOf(cook).notes, root.tastings.draftOf(cook).notes]).toEqual(['Half writ', 'Toasted'])
    })

    test('brings back none of it that has been finished since', async () => {
      await old.drafts.submit(old.drafts.get(recipe.id))
      await old.drafts.save(old.drafts.get(recipe.id))
      await old.notes.edit(cook, { notes: 'Half written, then whole.' })
      await old.notes.save(cook)
      await old.tastings.save(cook, undefined, old.tastings.draftOf(cook))
      await answering(old, 'Abandon it', old.cooking.abandon(await old.load(recipe)))
      await old.drafts.resume({ draftId: old.drafts.get().id })
      await old.drafts.backUp(old.drafts.get())
      const before = old.stored.toBackup()
      expect(await old.take({ backup }, RESTORE)).toMatchObject({ alreadyHere: 1, skipped: [] })
      expect(old.stored.toBackup()).toEqual(before)
    })

    test('leaves the cook that is under way here, and says so', async () => {
      const root = await phone([recipe])
      await root.cooking.begin(recipe.id, r1.id)
      expect(await root.take({ backup }, RESTORE)).toMatchObject({ leftOpen: ['Bread'] })
      expect((await root.load(recipe)).sessions.map(({ state }) => state)).toEqual(['awaiting_notes', 'cooking'])
    })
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
    when(
      () => root.backup.job,
      () => root.backup.job.cancel(),
    )
    await backingUp
    expect([root.shared, root.backup.lastMadeAt, root.ui.message]).toEqual([[], null, null])
  })
})
