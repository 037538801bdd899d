import { bread, ingredient, revise, stamp } from '../../../test/builders/index.js'
import { acceptMerge, mergeDocuments, readDocument, writeDocument } from '../files/index.js'
import { currentRevision } from '../history/index.js'
import { chartStory, tellStory } from '../tries/index.js'
import { chosenBaseIds, countInBase, hasOwnBase, resetBase } from './chosenBase.js'

const [flour, oats, salt] = [ingredient(400, 'g', 'flour'), ingredient(100, 'g', 'oats'), ingredient(10, 'g', 'salt')]
const rye = ingredient(500, 'g', 'rye')
const plain = bread({ ingredients: [flour, oats, salt] })
const withOats = countInBase(plain, plain.revisions, { id: oats.id, counts: true }, stamp())
const baseOf = document => chosenBaseIds(document, currentRevision(document))

test('the cook’s base makes no revision, and travels with the file', () => {
  expect(withOats.revisions).toBe(plain.revisions)
  const received = acceptMerge(mergeDocuments(plain, readDocument(writeDocument(withOats))))
  expect(baseOf(received)).toEqual([flour.id, oats.id])
})

test('it serves the story too, and takes in a flour added later', () => {
  const later = revise(withOats, ({ ingredients }) => ({ ingredients: [...ingredients, rye] }))
  const { points } = chartStory(later, tellStory(later, later.currentRevisionId, salt.id), { basis: 'percent' })
  expect(points.map(({ value }) => value.amount.quantity)).toEqual([2, 1])
})

test('it can be given up', () => {
  const reset = resetBase(withOats, stamp())
  expect([hasOwnBase(withOats), hasOwnBase(reset), baseOf(reset)]).toEqual([true, false, [flour.id]])
})
