import { stamp } from '../../../test/builders/index.js'
import { openBranchesOf } from '../combine/index.js'
import { compareRevisions } from '../compare/index.js'
import { digestOf } from '../describe/index.js'
import { readDocument, writeDocument } from '../document/index.js'
import { cooksOf, linesOf, tastingsOf } from '../history/index.js'
import { createSample } from './createSample.js'

const sample = createSample(stamp())

test('the sample is a valid document with ratings, and no open branch', () => {
  expect(readDocument(writeDocument(sample))).toEqual(sample)
  expect(sample.revisions.map(({ id }) => cooksOf(sample, id).average)).toEqual([2, 3, 4, 5, 4, 4, 3])
  expect(openBranchesOf(sample)).toEqual([])
})

test('it has a keeper, a variant, an improvised cook and a second tasting', () => {
  expect(linesOf(sample)).toMatchObject([
    { kind: 'main', current: { number: 6 }, keepers: [{ number: 4 }] },
    { name: 'Seeded', current: { number: 5 } },
    { kind: 'try', current: { id: sample.sessions.at(-1).revisionId } },
  ])
  expect(sample.sessions.filter(session => tastingsOf(session).length === 2)).toHaveLength(1)
})

test('its rows keep their ids from try to try', () => {
  const [first, second] = sample.revisions
  expect(digestOf(compareRevisions(first, second))).toEqual([
    expect.stringMatching(/water.*220→250 g/),
    'fine salt 12→7 g',
    'rise 2→1 hour',
    'step 3 reworded',
  ])
})
