import { salt } from '../../../test/builders/histories.js'
import { bread, cooked, revise, stamp } from '../../../test/builders/index.js'
import { correctCook, deleteCook, draftTasting, saveTasting } from '../cooking/index.js'
import { findLine, pinKeeper, relabelRevision, renameVariant, setBatch, startVariant } from '../history/index.js'
import { describeMerge } from './describeMerge.js'
import { mergeDocuments } from './mergeDocuments.js'
import { previewMerge } from './previewMerge.js'
import { sign } from './sign.js'

const preview = (local, file) => previewMerge(local, mergeDocuments(local, file), { locale: 'en-GB' })
const friend = () => stamp({ authorLabel: 'Friend' })
const on = day => ({ startedAt: `2025-04-0${day}T12:00:00.000Z`, finishedAt: `2025-04-0${day}T12:00:00.000Z` })

test('names revisions by the numbers that they will have here, and says which will be current', () => {
  const start = bread()
  const file = revise(revise(start, salt(7)), salt(6), { authorLabel: 'Friend' })
  expect(preview(start, file).current).toBe('r3 by Friend will be current, in place of r1.')
  const { current, revisions } = preview(revise(start, salt(9)), file)
  expect(revisions.map(({ number }) => number)).toEqual([4, 3])
  expect(current).toBe('r2 stays current. You both changed the recipe, and both changes are kept as branches.')
})

test('lists new cooks, and of a known cook only what is new', () => {
  const local = cooked(bread(), { ...on(1), notes: 'Mine.' })
  const [known] = local.sessions
  const tasting = { ...draftTasting(known, null, friend()), notes: 'Day two.' }
  const file = cooked(saveTasting(local, known.id, tasting, friend()), { ...on(2), notes: 'Theirs.' })
  expect(preview(local, file).cooks).toMatchObject([
    { isNew: true, said: [{ notes: 'Theirs.' }] },
    { isNew: false, said: [{ notes: 'Day two.' }] },
  ])
})

test('words each changed mark, with who changed it', () => {
  const two = cooked(cooked(revise(bread(), salt(8)), on(1)), on(2))
  const [r1, r2] = two.revisions.map(({ id }) => id)
  const local = startVariant(pinKeeper(two, r1, stamp()), r1, 'Rye', stamp())
  let file = relabelRevision(pinKeeper(local, r2, friend()), r2, { name: 'Best' }, friend())
  file = renameVariant(file, findLine(file, file.revisions[2].id).id, 'Dark rye', friend())
  file = deleteCook(correctCook(file, two.sessions[0].id, { scale: 2 }, friend()), two.sessions[1].id, friend())
  expect(preview(local, file).changes).toEqual([
    { text: 'r1 is no longer the favourite', by: 'Friend' },
    { text: 'r2 is now the favourite', by: 'Friend' },
    { text: 'r2 is named “Best”', by: 'Friend' },
    { text: 'The variation “Rye” is renamed “Dark rye”', by: 'Friend' },
    { text: 'The session of 1 Apr 2025 was a batch of ×2', by: 'Friend' },
    { text: 'The session of 2 Apr 2025 is deleted' },
  ])
  expect(describeMerge(local, mergeDocuments(local, pinKeeper(local, r2, friend())))).toBe('a new favourite')
})

test('says that a name was put on earlier revisions', () => {
  const local = revise(bread(), salt(8))
  expect(preview(local, sign(local, friend())).changes).toEqual([
    { text: 'The name Friend goes on 2 earlier revisions' },
  ])
})

test.each([
  [1.5, 'r2 counts as a batch of ×1½'],
  [1, 'r2 counts as a change to the recipe, not another batch'],
])('words a friend’s answer of ×%d about a batch', (factor, text) => {
  const local = revise(bread(), salt(8))
  const file = setBatch(local, local.currentRevisionId, factor, friend())
  expect(preview(local, file).changes).toEqual([{ text, by: 'Friend' }])
  expect(describeMerge(local, mergeDocuments(local, file))).toBe('a revision’s batch')
})
