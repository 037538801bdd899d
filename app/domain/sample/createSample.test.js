import { stamp } from '../../../test/builders/index.js'
import { compareRevisions } from '../compare/index.js'
import { digestOf } from '../describe/index.js'
import { readDocument, writeDocument } from '../document/index.js'
import { cooksOf, headsOf } from '../history/index.js'
import { createSample } from './createSample.js'

const sample = createSample(stamp())

test('the sample is a valid document with ratings and an open branch', () => {
  expect(readDocument(writeDocument(sample))).toEqual(sample)
  expect(sample.revisions.map(({ id }) => cooksOf(sample, id).average)).toEqual([2, 3, 4, 5, 4, 4])
  expect(headsOf(sample.revisions).map(({ number }) => number)).toEqual([5, 6])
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
