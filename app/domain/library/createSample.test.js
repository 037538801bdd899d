import { stamp } from '../../../test/builders/index.js'
import { openBranches } from '../combine/index.js'
import { compareRevisions, digestChanges } from '../compare/index.js'
import { readDocument, writeDocument } from '../files/index.js'
import { listLines, listTastings, tallyForTry } from '../history/index.js'
import { createSample } from './createSample.js'

const sample = createSample(stamp())

test('the sample is a valid document with ratings, and no open branch', () => {
  expect(readDocument(writeDocument(sample))).toEqual(sample)
  expect(sample.revisions.map(({ id }) => tallyForTry(sample, id).average)).toEqual([2, 3, 4, 5, 4, 4, 3])
  expect(openBranches(sample)).toEqual([])
})

test('it has a keeper, a variant, an improvised cook and a second tasting', () => {
  expect(listLines(sample)).toMatchObject([
    { kind: 'main', current: { number: 6 }, keepers: [{ number: 4 }] },
    { name: 'Seeded', current: { number: 5 } },
    { kind: 'try', current: { id: sample.sessions.at(-1).revisionId } },
  ])
  expect(sample.sessions.filter(session => listTastings(session).length === 2)).toHaveLength(1)
})

test('its rows keep their ids from try to try', () => {
  const [first, second] = sample.revisions
  expect(digestChanges(compareRevisions(first, second))).toEqual([
    expect.stringMatching(/water.*220→250 g/),
    'fine salt 12→7 g',
    'rise 2→1 hour',
    'step 3 reworded',
  ])
})
