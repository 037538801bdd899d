import { when } from 'mobx'

import { bread, cooked } from '../../../test/builders'
import { answering, memoryDevice } from '../../../test/memoryApp'
import { deleteCook, draftNotes, findOpenSession, noteCook } from '../../domain/cooking'
import { isYours, readDocument, writeDocument } from '../../domain/files'
import { listTastings } from '../../domain/history'
import { summarizeDocument } from '../../domain/library'

async function launch(recipes = []) {
  const sent = []
  const shareSheet = { clearTemporaryFiles() {}, shareFile: async ({ text }) => sent.push(readDocument(text)) }
  const root = await memoryDevice().launch({ recipes, services: { shareSheet } })
  const share = async id => {
    await root.sharing.share(id)
    return sent.at(-1)
  }
  return Object.assign(root, { share })
}

async function take(root, file, ...labels) {
  root.services.recipes.importFile = async function* () {
    yield { document: readDocument(writeDocument(file)) }
  }
  const taking = root.importing.importUri('file')
  for (const label of labels) await answering(root, label)
  await taking
  return root.documents.open(root.navigator.moves.at(-1)?.params.recipeId ?? file.id)
}

const underWay = () => cooked(cooked(bread(), { state: 'awaiting_notes' }), { state: 'cooking', finishedAt: null })
const owned = document => [Boolean(findOpenSession(document)), summarizeDocument(document).awaitingNotes.length]

test('a first import, and a copy of it, bring no badge and no cook to resume', async () => {
  const [friend, file] = [await launch(), underWay()]
  expect(owned(await take(friend, file))).toEqual([false, 0])
  expect(owned(await take(friend, file, 'Import as copy'))).toEqual([false, 0])
})

test('your own cooks stay yours in a copy, and when you share, delete and import again without a name', async () => {
  const recipe = underWay()
  const home = await launch([recipe])
  expect(owned(await take(home, recipe, 'Import as copy'))).toEqual([true, 1])
  const file = await home.share(recipe.id)
  await home.documents.remove(recipe.id)
  const back = await take(home, cooked(file, { state: 'awaiting_notes' }))
  expect(owned(back)).toEqual([true, 1])
})

test('a name given later makes its cooks yours throughout the Library, with no recipe opened', async () => {
  const phone = await launch()
  const by = authorLabel => cooked(bread(), { state: 'awaiting_notes', authorLabel })
  const files = [by('Ana'), by('Ben'), by('ana')]
  for (const file of files) await take(phone, file)
  await phone.settings.set({ authorLabel: 'Ana' })
  await phone.ownership.claimAllNamed()
  const badges = files.map(file => phone.library.summaries.find(({ id }) => id === file.id).awaitingNotes.length)
  expect(badges).toEqual([1, 0, 1])
})

test('a friend’s name, typed for a moment, takes nothing over: not by a share or a copy meanwhile either', async () => {
  const phone = await launch()
  const { id, sessions } = await take(phone, cooked(bread(), { authorLabel: 'Ben' }))
  const goBy = async authorLabel => {
    await phone.settings.set({ authorLabel })
    await phone.ownership.claimAllNamed()
    return phone.services.recipes.load(id)
  }
  const asBen = await goBy('Ben')
  expect(isYours(asBen, sessions[0].id)).toBe(true)
  const file = await phone.share(id)
  const copy = phone.documents.copyOf(asBen, phone.stamp(), { withSessions: true })
  expect(isYours(await goBy(''), sessions[0].id)).toBe(false)
  expect(isYours(copy, copy.sessions[0].id)).toBe(false)
  await phone.documents.remove(id)
  expect(isYours(await take(phone, file), sessions[0].id)).toBe(false)
})

test('cooks that arrive under your name stay yours when you change it', async () => {
  const phone = await launch()
  await phone.settings.set({ authorLabel: 'Ana' })
  const { id, sessions } = await take(phone, cooked(bread(), { authorLabel: 'Ana' }))
  await phone.settings.set({ authorLabel: 'Ana B' })
  await phone.ownership.claimAllNamed()
  expect(isYours(await phone.services.recipes.load(id), sessions[0].id)).toBe(true)
})

describe('a file that types over your notes', () => {
  const said = ({ sessions }) => sessions.flatMap(listTastings).map(({ rating, notes }) => [rating, notes])
  const [MINE, THEIRS] = [
    [5, 'Open crumb.'],
    [2, 'Too sour.'],
  ]
  let home, recipe, file
  const typeOver = (document, session) =>
    noteCook(document, session.id, { ...draftNotes(session), rating: 2, notes: 'Too sour.' }, home.stamp())

  beforeEach(async () => {
    recipe = cooked(bread(), { rating: 5, notes: 'Open crumb.' })
    home = await launch([recipe])
    file = typeOver(recipe, recipe.sessions[0])
  })

  test.each([
    ['Keep mine', [MINE]],
    ['Keep both', [MINE, THEIRS]],
    ['Take the file’s', [THEIRS]],
  ])('asks once, and “%s” holds when it is merged again', async (label, expected) => {
    expect(said(await take(home, file, 'Merge revisions', label))).toEqual(expected)
    const again = await take(home, file, 'Merge revisions')
    expect(said(again)).toEqual(expected)
    expect(listTastings(again.sessions[0]).filter(({ id }) => isYours(again, id))).toHaveLength(1)
  })

  test('“Keep mine in all the rest too” leaves the earlier answer, and asks no more', async () => {
    const three = cooked(cooked(recipe, { rating: 5, notes: 'Open crumb.' }), { rating: 5, notes: 'Open crumb.' })
    home = await launch([three])
    const over = three.sessions.reduce(typeOver, three)
    const merged = await take(home, over, 'Merge revisions', 'Take the file’s', 'Keep mine in all the rest too')
    expect(said(merged)).toEqual([THEIRS, MINE, MINE])
    expect(said(await take(home, over, 'Merge revisions'))).toEqual([THEIRS, MINE, MINE])
  })

  test('changes nothing if the merge is stopped', async () => {
    expect(await take(home, cooked(file), 'Merge revisions', 'Don’t merge')).toEqual(recipe)
  })

  test('a deleted cook can be kept, and isn’t reported as gone', async () => {
    const without = deleteCook(recipe, recipe.sessions[0].id, home.stamp())
    expect(said(await take(home, without, 'Merge revisions', 'Keep mine'))).toEqual([MINE])
    expect(home.ui.message.text).not.toMatch(/deletion/)
  })

  test('a rating given while the question is open is not lost unasked', async () => {
    const taking = take(home, file, 'Merge revisions')
    await when(() => home.ui.question?.quotes.length > 0)
    const [session] = recipe.sessions
    const early = { ...home.stamp(), now: new Date(0) }
    await home.documents.update(recipe.id, stored =>
      noteCook(stored, session.id, { ...draftNotes(session), rating: 4 }, early),
    )
    expect(said(await answering(home, 'Take the file’s', taking))).toEqual([[4, 'Open crumb.'], THEIRS])
  })
})
