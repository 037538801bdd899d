import fc from 'fast-check'

import { ingredient, step } from '../../../test/builders/index.js'
import { pairByWording } from './pairRows.js'
import { howAlike } from './sameRow.js'

test.each([
  ['Onion', 'onions', 'same'],
  ['tomatoes', 'tomato', 'same'],
  ['berry', 'Berries', 'same'],
  ['Zwiebeln', 'Zwiebel', 'same'],
  ['crème fraîche', 'creme fraiche', 'same'],
  ['pepper, black', 'black pepper', 'reworded'],
  ['flour', 'flour, sifted', 'reworded'],
  ['2 large eggs', '2 eggs', 'reworded'],
  ['~500g (~1lb) potatoes', '~800g (~1.5lb) potatoes', 'reworded'],
  ['oil (for frying)', 'oil, to drizzle', 'related'],
  ['flour', 'bread flour, sifted', 'related'],
  ['butter', 'peanut butter', 'related'],
  ['Mehl', 'Weizenmehl', 'related'],
  ['糖', '白砂糖', 'related'],
  ['suagr', 'sugar', 'related'],
  ['mustard', 'custard', 'related'],
  ['sugar', 'honey', 'other'],
  ['rye flour', 'wheat flour', 'other'],
  ['egg yolks', 'egg whites', 'other'],
  ['ice', 'rice', 'other'],
  ['flour 1050', 'flour 1150', 'other'],
  ['生抽', '老抽', 'other'],
  ['🧂', '🍯', 'other'],
])('the ingredients %s and %s are %s', (left, right, alike) => {
  expect(howAlike('ingredients', { name: left }, { name: right })).toBe(alike)
  expect(howAlike('ingredients', { name: right }, { name: left })).toBe(alike)
})

test.each([
  ['Add the salt.', 'add the  salt', 'same'],
  ['Rest 1.5 hours.', 'Rest 15 hours.', 'reworded'],
  ['Add oil to water.', 'Add water to oil.', 'reworded'],
  ['Bake for 40 minutes until brown.', 'Bake for 45 minutes, until deep brown.', 'reworded'],
  ['放入蒜苗翻炒 60 秒', '倒入蒜苗翻炒 30 秒', 'reworded'],
  ['Add the salt.', 'Add the sugar.', 'related'],
  [
    'Knead until smooth.',
    'Knead until smooth, then oil a large bowl, put the dough inside and cover it well.',
    'related',
  ],
  ['Shape and chill.', 'Bake until brown.', 'other'],
])('the steps %s and %s are %s', (left, right, alike) => {
  expect(howAlike('steps', { text: left }, { text: right })).toBe(alike)
})

const row = (quantity, name, group) => ({ ...ingredient(quantity, 'g', name), group })
const placesOf = (list, lefts, rights) =>
  pairByWording(list, lefts, rights).map(({ left, right, alike }) => [
    lefts.indexOf(left),
    rights.indexOf(right),
    alike,
  ])

test('rows are recognised in any order and with other amounts', () => {
  const lefts = [row(500, 'flour'), row(10, 'salt'), row(100, 'sugar'), row(5, 'Mehl'), row(1, 'onion')]
  const rights = [
    row(12, 'Salt'),
    row(60, 'honey'),
    row(1, 'onions, diced'),
    row(500, 'bread flour'),
    row(5, 'Weizenmehl'),
  ]
  expect(placesOf('ingredients', lefts, rights)).toEqual([
    [1, 0, 'same'],
    [4, 2, 'reworded'],
    [0, 3, 'related'],
    [3, 4, 'related'],
  ])
})

test('rows of one name are told apart by heading, then by amount', () => {
  const water = [row(100, 'water', 'Sponge'), row(250, 'water', 'Dough')]
  expect(placesOf('ingredients', water, [row(100, 'water', 'Dough')])).toEqual([[1, 0, 'same']])
  expect(placesOf('ingredients', water, [row(250, 'water')])).toEqual([[1, 0, 'same']])
})

test('a match that could as well be another, or stands under another heading, is not sure', () => {
  const sureness = (lefts, rights) => pairByWording('ingredients', lefts, rights).map(pair => pair.alike)
  expect(sureness([row(100, 'water'), row(250, 'water')], [row(300, 'water')])).toEqual(['related'])
  expect(sureness([row(10, 'salt', 'Dough')], [row(10, 'salt', 'Topping')])).toEqual(['related'])
  expect(sureness([row(1, 'onion')], [row(2, 'onion, diced'), row(3, 'onion, sliced')])).toEqual(['related'])
})

test.each([5, { id: 1 }, ['Dough']])('a step with another app’s %j as its group has no heading', group => {
  const [left, right] = [step('Bake for 40 minutes.'), step('Bake for 45 minutes.')]
  expect(placesOf('steps', [{ ...left, group }], [{ ...right, group: 'Oven' }])).toEqual([[0, 0, 'reworded']])
})

test('each of 500 reworded steps finds its own', () => {
  const lefts = Array.from({ length: 500 }, (_, at) => step(`Stir pot ${at} for ${at + 1000} seconds until thick.`))
  const rights = lefts.map(({ text }) => step(text.replace('thick', 'glossy'))).reverse()
  expect(placesOf('steps', lefts, rights)).toEqual(rights.map((_, at) => [499 - at, at, 'reworded']))
})

test('no row is in two pairs, and a list recognises all of itself', () => {
  const name = fc.constantFrom('salt', 'sea salt', 'Salt', 'flour', 'rye flour', 'flour, sifted', '盐', '!')
  const rows = fc.array(fc.tuple(fc.constantFrom(1, 2), name, fc.constantFrom(undefined, 'A', 'B')))
  const holds = (...sides) => {
    const [lefts, rights] = sides.map(side => side.map(fields => row(...fields)))
    const paired = pairByWording('ingredients', lefts, rights).flatMap(({ left, right }) => [left, right])
    expect(new Set(paired).size).toBe(paired.length)
    expect(placesOf('ingredients', lefts, lefts)).toEqual(lefts.map((_, at) => [at, at, 'same']))
  }
  fc.assert(fc.property(rows, rows, holds), { seed: 2, numRuns: 300 })
})
