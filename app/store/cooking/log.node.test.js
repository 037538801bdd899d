import { bread, cooked } from '../../../test/builders'
import { answering, failOnce, memoryDevice } from '../../../test/memoryApp'
import { checkTasting, readCookDay } from '../../domain/cooking'
import { acceptImport, isYours } from '../../domain/files'
import { cookScore, listTastings } from '../../domain/history'

let device
beforeEach(() => void (device = memoryDevice()))

async function launch(recipe) {
  const root = await device.launch({ recipes: [recipe] })
  await root.documents.open(recipe.id)
  return Object.assign(root, { cooks: () => root.documents.get(recipe.id).sessions })
}
const pressToast = ({ ui }) => ui.message.action.onPress()
const badges = ({ library }) => library.summaries[0].awaitingNotes.length

test('a chosen day keeps the time of day, and is never in the future', () => {
  const [at, now] = [new Date(2025, 0, 31, 18, 30).toISOString(), new Date(2025, 6, 1, 9)]
  expect(readCookDay('2024-02-29', at, now)).toEqual({ date: new Date(2024, 1, 29, 18, 30) })
  expect(readCookDay('2025-07-01', at, now)).toEqual({ date: now })
  for (const day of ['2025-07-02', '', '0024-02-01', '2025-02-30', '20250-01-01']) {
    expect(readCookDay(day, at, now)).toEqual({ problem: expect.any(String) })
  }
  // A cook from a device whose clock ran ahead can still have its batch corrected.
  expect(readCookDay('2025-01-31', at, new Date(2020, 0, 1))).toEqual({ date: new Date(at) })
})

test('a tasting can be dated on the day of its cook, and no earlier', () => {
  const [finished, now] = [new Date(2025, 2, 10, 18), new Date(2025, 2, 12, 9)]
  const [session] = cooked(bread(), { finishedAt: finished.toISOString() }).sessions
  const problemOn = day =>
    checkTasting({ day, tastedAt: now.toISOString(), rating: 4, notes: '' }, session, now).problems.day
  expect(['2025-03-09', '2025-03-10'].map(problemOn)).toEqual(['It hadn’t been cooked yet on that day.', undefined])
})

test('“Nothing to say” clears the badge, which an empty form doesn’t', async () => {
  const root = await launch(cooked(bread(), { state: 'awaiting_notes' }))
  await root.notes.save(root.cooks()[0])
  expect(badges(root)).toBe(1)
  await root.notes.skip(root.cooks()[0])
  expect([badges(root), cookScore(root.cooks()[0])]).toEqual([0, null])
})

test('notes that were saved just as the app closed don’t show as unsaved', async () => {
  const root = await launch(cooked(bread()))
  await root.notes.edit(root.cooks()[0], { notes: 'Sour.', rating: 2 })
  jest.spyOn(root.services.keyValue, 'remove').mockResolvedValue()
  await root.notes.save(root.cooks()[0])
  const { notes } = await device.launch()
  expect(notes.hasDraft(root.cooks()[0])).toBe(false)
  expect(notes.draftOf(root.cooks()[0]).basis).toMatchObject({ notes: 'Sour.', rating: 2 })
})

test('a typed tasting outlasts a restart and a failed save, and its deletion can be undone', async () => {
  const recipe = cooked(bread(), { rating: 5 })
  const [cook] = recipe.sessions
  const first = await launch(recipe)
  const blank = first.tastings.begin(cook)
  expect(await first.tastings.save(cook, undefined, blank)).toBe(false)
  await first.tastings.edit(cook, undefined, { ...blank, name: 'Ben', rating: 2 })

  const root = await launch(recipe)
  const save = () => root.tastings.save(cook, undefined, root.tastings.draftOf(cook))
  failOnce(root.services.recipes, 'update')
  expect([await save(), await save(), root.tastings.hasDraft(cook)]).toEqual([false, true, false])
  expect(cookScore(root.cooks()[0])).toBe(3.5)
  await root.tastings.remove(root.cooks()[0], blank.id)
  expect(cookScore(root.cooks()[0])).toBe(5)
  await pressToast(root)
  expect(listTastings(root.cooks()[0])).toMatchObject([{ rating: 5 }, { name: 'Ben', rating: 2 }])
})

test('Undo brings a deleted cook back with its unsaved notes', async () => {
  const root = await launch(cooked(bread(), { rating: 4, notes: 'Dense.' }))
  const [cook] = root.cooks()
  await root.notes.edit(cook, { notes: 'Dense, and sour.' })
  await root.notes.remove(cook, () => {})
  expect([root.cooks(), root.library.summaries[0].lastCookedAt, device.keys.size]).toEqual([[], null, 0])
  await pressToast(root)
  expect(root.cooks()).toMatchObject([{ rating: 4, notes: 'Dense.' }])
  expect(root.notes.draftOf(cook).notes).toBe('Dense, and sour.')
})

describe('someone else’s cook', () => {
  const theirs = () =>
    acceptImport(['Ana', 'Ana', 'Ben'].reduce((all, authorLabel) => cooked(all, { authorLabel }), bread()))
  const owned = ({ documents }, { id }) => documents.get(id).sessions.map(cook => isYours(documents.get(id), cook.id))

  test('can’t be noted, corrected or deleted', async () => {
    const recipe = theirs()
    const root = await launch(recipe)
    const [cook] = recipe.sessions
    await root.notes.edit(cook, { rating: 1 })
    await root.notes.save(cook)
    await root.notes.correct(cook, { scale: 2 })
    await root.notes.remove(cook, () => {})
    expect(root.cooks()).toEqual(recipe.sessions)
  })

  test('turns notes left unsaved on it into your tasting', async () => {
    const root = await launch(theirs())
    const [cook] = root.cooks()
    await root.notes.edit(cook, { notes: 'Sour.', rating: 2 })
    await root.tastings.adoptNotes(cook)
    expect([root.notes.hasDraft(cook), root.tastings.draftOf(cook)]).toMatchObject([
      false,
      { notes: 'Sour.', rating: 2 },
    ])
  })

  test('is claimed with the others of its name, by “This was me” or by setting that name', async () => {
    const recipe = theirs()
    const root = await launch(recipe)
    await answering(root, 'All 2', root.ownership.claimCook(recipe, recipe.sessions[0]))
    expect(owned(root, recipe)).toEqual([true, true, false])
    await pressToast(root)
    await root.settings.set({ authorLabel: 'ben' })
    await root.ownership.claimNamed(root.documents.get(recipe.id))
    expect(owned(root, recipe)).toEqual([false, false, true])
  })
})
