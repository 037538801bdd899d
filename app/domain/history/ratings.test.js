import { bread, cooked, revise, setIngredient, stamp } from '../../../test/builders/index.js'
import { draftTasting, saveTasting } from '../cooking/index.js'
import { bestRatedRevisions, tallyCooks, tallyForRevision, tallyForTry } from './ratings.js'
import { restoreRevision } from './restore.js'

const salt = quantity => setIngredient('salt', { quantity })
const rate = (document, ...ratings) => ratings.reduce((result, rating) => cooked(result, { rating }), document)
const best = document => bestRatedRevisions(document).map(({ number }) => number)

function taste(document, rating) {
  const session = document.sessions.at(-1)
  return saveTasting(document, session.id, { ...draftTasting(session, null, stamp()), rating }, stamp())
}

test('a cook with many tasters weighs no more than another', () => {
  const document = taste(taste(rate(bread(), 1, null, 5), 5), 2)
  expect(tallyForTry(document, document.currentRevisionId)).toMatchObject({ ratings: [1, 4], average: 2.5 })
})

test('a cook counts for a restored or retitled recipe, once, and names the revision it came from', () => {
  const start = rate(bread(), 5)
  const restored = restoreRevision(revise(start, salt(8)), start.currentRevisionId, stamp())
  const document = revise(restored, () => ({ title: 'Loaf', tags: [] }))
  const tallies = document.revisions.map(({ id }) => tallyForTry(document, id))
  expect(tallies.map(({ average }) => average)).toEqual([5, null, 5, 5])
  expect(tallies[3].sessions).toMatchObject([{ revisionId: start.currentRevisionId }])
  expect(tallyCooks(tallies.flatMap(({ sessions }) => sessions)).ratings).toEqual([5])
  expect(tallyForRevision(document, document.currentRevisionId).sessions).toEqual([])
  expect(best(document)).toEqual([4])
})

test('equal averages are a tie, the most cooked first', () => {
  expect(best(rate(bread(), null))).toEqual([])
  const two = rate(revise(rate(bread(), 5, 2), salt(8)), 5, 3)
  expect(best(two)).toEqual([2])
  expect(best(rate(revise(two, salt(6)), 4))).toEqual([2, 3])
})
