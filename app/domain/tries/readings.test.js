import { bread, cooked, measured, revise, setIngredient } from '../../../test/builders/index.js'
import { builtInPresets, renderLog } from '../print/index.js'
import {
  findingText,
  listDifferences,
  makeTable,
  readingStory,
  readingsText,
  sayVerdict,
  whatMadeADifference,
  writeTriesCsv,
} from './index.js'

const bake = (document, rating, readings, fields) => measured(cooked(document, { rating, ...fields }), readings)
const saltier = document => revise(document, setIngredient('salt', { quantity: 12 }))
const rowOf = (table, name) => table.rows.find(row => row.name === name)
const findingsOf = document => whatMadeADifference(document, makeTable(document).columns, {})

const twice = bake(bake(bread(), 5, { room: '70 °F', crumb: '2/5' }), 2, { room: '26 °C', crumb: '3/5' })
const thrice = bake(saltier(twice), 3, { room: '21 °C', crumb: '8/10' })

test('a reading is a row, cook by cook, in the unit last used', () => {
  const table = makeTable(thrice)
  const texts = name => rowOf(table, name).cells.map(({ text }) => text)
  expect(texts('room')).toEqual(['21 °C\n26 °C', '21 °C'])
  expect(texts('crumb')).toEqual(['4 of 10\n6 of 10', '8 of 10'])
  expect(texts('Stars each time')).toEqual(['5\n2', '3'])
  expect(writeTriesCsv(thrice)).toContain('"room, °C (time 1)",21,21\r\n"room, °C (time 2)",26,\r\n')
})

test('70 °F is no different from 21 °C, and a reading that wasn’t taken is no difference', () => {
  const document = bake(saltier(bake(bread(), 3, { room: '70 F', loaf: '840 g' })), 4, { room: '21 C' })
  const { columns, rows } = makeTable(document)
  expect(listDifferences(columns[1], rows, undefined, {}).map(({ text }) => text)).toEqual([
    'salt: 12 g, instead of 10 g',
  ])
  expect(findingsOf(document).single.map(readingsText)).toEqual([''])
})

test('a finding says when a reading differed too', () => {
  expect(findingsOf(thrice).single.map(readingsText)).toEqual(['Also different: room 21–26→21 °C'])
})

test('cooks of one try are listed if they differ in just one reading', () => {
  expect(findingsOf(twice).kitchen.map(finding => findingText(finding))).toEqual([
    expect.stringMatching(/^room 21→26 °C: 5 to 2 stars/),
  ])
  const first = bake(bread(), 5, { room: '21 C', dough: '24 C' })
  expect(findingsOf(bake(first, 2, { room: '26 C', dough: '28 C' })).kitchen).toEqual([])
  expect(findingsOf(bake(first, 2, { room: '26 C' }, { scale: 2 })).kitchen).toEqual([])
})

test('a reading has a story against the ratings', () => {
  const table = makeTable(thrice)
  const story = readingStory(table.columns, rowOf(table, 'room').lead)
  expect(sayVerdict(story)).toMatch(/^21 °C rated best: 4 of 5 stars, the average of 2 /)
  expect(story.isOneTry).toBe(false)
})

test('tries can be ranked by a score of the cook’s own', () => {
  const numbers = order => makeTable(thrice, { order }).columns.map(({ revision }) => revision.number)
  expect(numbers('rating')).toEqual([1, 2])
  expect(numbers(rowOf(makeTable(thrice), 'crumb').id)).toEqual([2, 1])
})

test('the log has them', () => {
  const text = renderLog(thrice, builtInPresets('A4')[0])
    .html.replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
  expect(text).toContain('room 70 °F')
  expect(text).toContain('r1 both times')
})
