import { bread, ingredient } from '../../../test/builders/index.js'
import { compareBy, compareRevisions } from '../compare/index.js'
import { defaultBaseIds } from '../quantity/index.js'
import { amountChange } from './amountChange.js'
import { digestOf } from './digest.js'
import { basisProblem, explainScale } from './explain.js'
import { speakRow } from './speakRow.js'

const [loaf] = bread().revisions
const [flour, water, salt] = loaf.ingredients
const having = (ingredients, fields) => ({ ...loaf, ingredients, ...fields })

function rowOf(...amounts) {
  const sides = amounts.map(([quantity, unit, quantityMax]) => having([{ ...flour, quantity, unit, quantityMax }]))
  return compareRevisions(...sides).ingredients[0]
}

test.each([
  [[500, 'g'], [520, 'g'], '500→520 g', '+4%'],
  [[10, 'g'], [8, 'g'], '10→8 g', '−20%'],
  [[1, 'kg'], [1200, 'g'], '1 kg→1200 g', '+20%'],
  [[0.5, 'kg'], [500, 'g'], '0.5 kg→500 g', 'same amount'],
  [[3, 'tsp'], [1, 'tbsp'], '3 tsp→1 tbsp', 'same amount'],
  [[100, 'g'], [100, 'ml'], '100 g→100 ml', ''],
  [[null, ''], [0, 'g'], 'no amount→0 g', ''],
  [[0, 'g'], [5, 'g'], '0→5 g', ''],
  [[5, 'g'], [0, 'g'], '5→0 g', '−100%'],
  [[1000, 'g'], [1, 'g'], '1000→1 g', '−99%'],
  [[1000, 'g'], [1001, 'g'], '1000→1001 g', '+0.1%'],
  [[1, ''], [50, 'g'], '1 (no unit)→50 g', ''],
  [[1, 'كوب'], [2, 'ملعقة'], '\u200e1 كوب\u200e→2 ملعقة\u200e', ''],
  [[2, '', 3], [4, '', 6], '2–3→4–6', '+100%'],
  [[2, ''], [2, '', 3], '2→2–3', '0% to +50%'],
  [[0.333, 'cup'], [0.5, 'cup'], '⅓→½ cup', '+50%'],
  [[0.333, 'cup'], [1 / 3, 'cup'], '0.333→⅓ cup', '+0.1%'],
  [[100.0001, 'g'], [100.0002, 'g'], '100.0001→100.0002 g', '+0.0001%'],
])('%j to %j reads %s %s', (left, right, text, difference) => {
  expect(amountChange(rowOf(left, right))).toMatchObject({ text, difference })
})

test('amounts follow the decimal mark', () => {
  expect(amountChange(rowOf([1.5, 'kg'], [1.503, 'kg']), { decimalMark: ',' })).toMatchObject({
    text: '1,5→1,503 kg',
    difference: '+0,2%',
  })
})

test.each([
  [[500, 'g'], [520, 'g'], 'flour, changed from 500 to 520 grams'],
  [[1, 'kg'], [1000, 'g'], 'flour, changed from 1 kilogram to 1000 grams, the same amount'],
  [[null, ''], [2, 'tbsp', 3], 'flour, changed from no amount to 2 to 3 tablespoons'],
  [[2, 'Tasse'], [2, 'Tasse'], 'flour, unchanged, 2 Tasse'],
])('a screen reader hears %j to %j', (left, right, speech) => {
  expect(speakRow('ingredients', rowOf(left, right), {})).toBe(speech)
})

describe('proportions', () => {
  const eggs = ingredient(2, '', 'eggs')
  const left = having([flour, { ...water, quantity: 360 }, salt, eggs])
  const right = having(
    [{ ...flour, quantity: 1, unit: 'kg' }, { ...water, quantity: 750 }, salt, { ...eggs, quantity: 4 }],
    { servings: 16 },
  )
  const changesBy = (basis, sides = [left, right]) =>
    compareBy(basis, compareRevisions(...sides), ...sides).ingredients.map(
      row => row.status === 'changed' && amountChange(row).text,
    )

  test('against the flour, a bigger batch shows only what really changed', () => {
    expect(changesBy({ kind: 'base', baseIds: [flour.id] })).toEqual([false, '72→75%', '2→1%', false])
  })

  test('per serving', () => {
    expect(changesBy({ kind: 'serving' })).toEqual(['62.5 g→0.0625 kg', '45→46.875 g', '1.25→0.625 g', false])
  })

  test('the default base is every flour of a bake, and otherwise the heaviest ingredient', () => {
    const [rye, beef] = [ingredient(0.1, 'kg', 'Roggenmehl'), ingredient(2, 'lb', 'beef')]
    expect(defaultBaseIds(having([water, flour, rye]))).toEqual([flour.id, rye.id])
    expect(defaultBaseIds(loaf, having([water, rye]))).toEqual([flour.id, rye.id])
    expect(defaultBaseIds(having([{ ...flour, quantity: 20 }, water, beef]))).toEqual([beef.id])
    expect(defaultBaseIds(having([]))).toEqual([])
  })

  test.each([
    [{ kind: 'serving' }, having([flour], { servings: null }), 'r1 has no servings'],
    [{ kind: 'base', baseIds: [flour.id] }, having([water]), 'r1 has no amount for the base'],
    [{ kind: 'base', baseIds: [flour.id, eggs.id] }, left, 'don’t add up'],
  ])('a basis that can’t be used says why: %#', (basis, side, reason) => {
    expect(basisProblem(basis, { left: side, right })).toContain(reason)
    expect(compareBy(basis, compareRevisions(side, right), side, right)).toBeNull()
  })
})

describe('a scaled batch', () => {
  const doubled = loaf.ingredients.map(row => ({ ...row, quantity: row.quantity * 2 }))

  test('is summed up as one factor, across units and rounded thirds', () => {
    const milk = ingredient(0.333, 'cup', 'milk')
    const comparison = compareRevisions(
      having([...loaf.ingredients, milk]),
      having([{ ...flour, quantity: 1, unit: 'kg' }, ...doubled.slice(1), { ...milk, quantity: 0.667 }], {
        servings: 16,
      }),
    )
    expect(digestOf(comparison)).toEqual(['×2'])
    expect(explainScale(comparison)).toMatch(/^×2/)
  })

  test('is not claimed when any amount strays or can’t be checked', () => {
    const potatoes = ingredient(null, '', 'about 500 g potatoes')
    const saffron = ingredient(1, 'g', 'saffron')
    for (const [before, after] of [
      [loaf.ingredients, [doubled[0], { ...water, quantity: 702 }, doubled[2]]],
      [loaf.ingredients, [doubled[0], doubled[1], salt]],
      [
        [...loaf.ingredients, potatoes],
        [...doubled, potatoes],
      ],
      [
        [...loaf.ingredients, saffron],
        [...doubled, { ...saffron, quantity: 0.0012, unit: 'kg' }],
      ],
      [[flour], [doubled[0]]],
    ]) {
      expect(explainScale(compareRevisions(having(before), having(after)))).toBeNull()
    }
  })
})
