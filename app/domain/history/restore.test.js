import { bread, cooked, revise, setIngredient, stamp } from '../../../test/builders/index.js'
import { LIMITS, revisionContent } from '../recipe/index.js'
import { findHeads } from './ancestry.js'
import { currentRevision, findRevision } from './lookup.js'
import { combinedSummary, keepBranch, restoreRevision } from './restore.js'

const salt = quantity => setIngredient('salt', { quantity })

test('restoring r1 at r3 makes r4 equal to r1, and changes nothing that was saved', () => {
  const before = revise(revise(cooked(bread(), { rating: 5 }), salt(6)), salt(8))
  const [first, , third] = before.revisions

  const after = restoreRevision(before, first.id, stamp())

  expect(after.revisions.map(({ ingredients }) => ingredients[2].quantity)).toEqual([10, 6, 8, 10])
  expect(after.revisions.slice(0, 3)).toEqual(before.revisions)
  expect(currentRevision(after)).toMatchObject({
    ...revisionContent(first),
    number: 4,
    parentRevisionId: third.id,
    restoredFromId: first.id,
    changeSummary: 'Restored the first revision',
  })
  expect(findRevision(after, after.sessions[0].revisionId)).toBe(first)
})

test('keeping one branch closes both, with a summary that fits', () => {
  const start = bread()
  const changeSummary = '🧂'.repeat(LIMITS.changeSummary)
  const mine = revise(start, salt(8), { changeSummary })
  const both = revise(mine, salt(6), { from: start.currentRevisionId, changeSummary })

  const kept = keepBranch(both, mine.currentRevisionId, both.currentRevisionId, stamp())

  expect(findHeads(kept.revisions)).toEqual([currentRevision(kept)])
  expect(revisionContent(currentRevision(kept))).toEqual(revisionContent(currentRevision(mine)))
  expect([...currentRevision(kept).changeSummary].length).toBeLessThanOrEqual(LIMITS.changeSummary)
})

test('summaries never nest, and don’t quote the side that was turned down', () => {
  const start = bread()
  const mine = revise(start, salt(8), { changeSummary: 'Milder', authorLabel: 'Ana' })
  const both = revise(mine, salt(12), { from: start.currentRevisionId, changeSummary: 'Saltier', authorLabel: 'Ben' })
  const [, milder, saltier] = both.revisions
  const kept = keepBranch(both, milder.id, saltier.id, stamp())
  const restored = restoreRevision(kept, saltier.id, stamp())
  const again = restoreRevision(restored, restored.currentRevisionId, stamp())
  const back = restoreRevision(again, kept.currentRevisionId, stamp())

  expect(back.revisions.slice(3).map(({ changeSummary }) => changeSummary)).toEqual([
    'Kept “Milder”',
    'Restored “Saltier”',
    'Restored “Saltier”',
    expect.stringMatching(/^Restored the revision of [^“]+$/),
  ])
  expect(combinedSummary(both, milder, saltier)).toBe('Combined Ana’s and Ben’s changes')
})

test('a summary of the cook’s own is quoted, though it starts as one of the app’s does', () => {
  const document = revise(bread(), () => ({ servings: 4 }), { changeSummary: 'Kept it in the fridge' })
  const restored = restoreRevision(document, document.currentRevisionId, stamp())
  expect(restored.revisions.at(-1).changeSummary).toBe('Restored “Kept it in the fridge”')
})
