import { findBatch } from '../recipe/index.js'
import { amountChange, shareOfText } from './amountChange.js'
import { compareBy, measuredBy } from './compareBy.js'
import { compareRevisions } from './compareRevisions.js'
import { describeRow } from './describeRow.js'
import { digestChanges } from './digest.js'
import { basisProblem, explainBasis, explainScale } from './explain.js'
import { amountText } from './rowText.js'
import { speakRow } from './speakRow.js'
import fc from 'fast-check'

import { bread, ingredient } from '../../../test/builders/index.js'

const scaleNote = comparison => explainScale(comparison, findBatch(comparison.left, comparison.right))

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
  [[0.333, 'cup'], [1 / 3, 'cup'], '0.333→⅓ cup', 'same amount'],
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
    expect(changesBy({ kind: 'base', baseIdsIn: () => [flour.id] })).toEqual([false, '72→75%', '2→1%', false])
  })

  test('per serving', () => {
    expect(changesBy({ kind: 'serving' })).toEqual([false, '45→46.9 g', '1.25→0.625 g', false])
  })

  const byFlour = { kind: 'base', baseIdsIn: () => [flour.id] }
  const sized = (row, quantity, unit) => ({ ...row, quantity, unit })

  test('a difference that is only rounding is no change', () => {
    // 10 g of 450 g is 2.222%; 0.352 oz is 9.979 g, which is 2.218%.
    const sides = [salt, sized(salt, 0.352, 'oz')].map(row => having([sized(flour, 450, 'g'), row]))
    expect(changesBy(byFlour, sides)).toEqual([false, false])
  })

  test('a millilitre of water is a gram, and other volumes go by the kilogram', () => {
    const milk = ingredient(100, 'ml', 'milk')
    const sides = [
      having([sized(flour, 400, 'g'), sized(water, 300, 'g'), milk]),
      having([sized(flour, 400, 'g'), sized(water, 350, 'ml'), sized(milk, 0.12, 'l')]),
    ]
    expect(changesBy(byFlour, sides)).toEqual([false, '75→87.5%', '250→300 ml'])
  })

  test('cups against cups say that they are by volume, and are never set against weights', () => {
    const [cups, more] = [1, 1.5].map(count => having([sized(flour, 4, 'cups'), sized(water, count, 'cup')]))
    const written = compareRevisions(cups, more)
    expect(changesBy(byFlour, [cups, more])).toEqual([false, '25→37.5%'])
    expect(explainBasis(byFlour, written)).toContain('by volume')
    expect(shareOfText(compareBy(byFlour, written, cups, more).ingredients[1].right, 'flour')).toBe(
      'of the flour, by volume',
    )
    expect(basisProblem(byFlour, { left: cups, right })).toMatch(/^r1 measures the base by volume and r1 by weight/)
    expect(compareBy(byFlour, compareRevisions(cups, right), cups, right)).toBeNull()
  })

  test.each([
    [[1.5, 'tsp', 8], [2, 'tsp', 8], '⅛ tsp + 1/16 tsp', '¼ tsp', '⅛ tsp + 1/16 tsp→¼ tsp'],
    [[1.5, 'tsp', 7], [2, 'tsp', 8], '≈ ¼ tsp', '¼ tsp', '1/7 of 1½ tsp→¼ tsp'],
    [[1, 'cup', 12], [1, 'cup', 8], '4 tsp', '2 tbsp', '4 tsp→2 tbsp'],
    [[1, 'cup', 7], [1.5, 'cups', 7], '≈ 2 tbsp + 1 tsp', '≈ 3½ tbsp', '≈ 2 tbsp + 1 tsp→≈ 3½ tbsp'],
    [[1, 'tsp', 48], [1.5, 'tsp', 48], 'under 1/16 tsp', 'under 1/16 tsp', '1/48 of 1 tsp→1/48 of 1½ tsp'],
  ])('per serving, %j and %j are measures that never look alike', (from, to, fromText, toText, change) => {
    const sides = [from, to].map(([quantity, unit, servings]) => having([sized(salt, quantity, unit)], { servings }))
    const [row] = compareBy({ kind: 'serving' }, compareRevisions(...sides), ...sides).ingredients
    expect([amountText(row.left), amountText(row.right), amountChange(row).text]).toEqual([fromText, toText, change])
    expect(speakRow('ingredients', row, {})).not.toMatch(/\d\.\d+ (?:t|cup).*As written/)
  })

  test('a weight against cups of flour goes by the cup, also where the other side has millilitres', () => {
    const butter = ingredient(60, 'g', 'butter')
    const cups = having([sized(flour, 3, 'cups'), butter])
    const litre = having([sized(flour, 1, 'l'), sized(butter, 100, 'g')])
    const [, row] = compareBy(byFlour, compareRevisions(litre, cups), litre, cups).ingredients
    expect(describeRow('ingredients', row, { baseName: 'flour' }).amount).toMatchObject({
      from: '23.7',
      to: '20 g',
      difference: 'per cup of flour',
    })
  })

  test('a share says what it is a share of', () => {
    const content = having([...left.ingredients, ingredient(20, 'g', 'rice flour')])
    expect(measuredBy(byFlour, content).ingredients.map(row => shareOfText(row, 'flour'))).toEqual([
      'of total flour',
      'of the flour',
      'of the flour',
      'per kg of flour',
      'of total flour',
    ])
  })

  test('eggs are counted per kilogram of flour, changed or not', () => {
    const fewer = having([...left.ingredients.slice(0, 3), { ...eggs, quantity: 1 }])
    const [same, changed] = [right, fewer].map(
      side => compareBy(byFlour, compareRevisions(left, side), left, side).ingredients[3],
    )
    const options = { baseName: 'flour' }
    expect(describeRow('ingredients', same, options).amount).toEqual({
      left: '4',
      leftPer: 'per kg of flour',
      right: '4',
      difference: 'per kg of flour',
    })
    expect(describeRow('ingredients', changed, options).amount).toMatchObject({
      from: '4',
      to: '2',
      difference: 'per kg of flour',
    })
    expect(speakRow('ingredients', changed, options)).toMatch(/^eggs, changed from 4 to 2 per kg of flour/)
  })

  test('rewriting amounts in equal units, or scaling the batch, changes no proportion', () => {
    // Each unit's size in the first of its family.
    const FAMILIES = [
      { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 },
      { tsp: 1, tbsp: 3, cups: 48, ml: 1 / 4.92892159375, l: 1000 / 4.92892159375 },
      { clove: 1, cloves: 1 },
    ]
    const amounts = fc.constantFrom(...FAMILIES).chain(family =>
      fc.record({
        size: fc.integer({ min: 1, max: 2000 }),
        units: fc.array(fc.constantFrom(...Object.entries(family)), { minLength: 2, maxLength: 2 }),
      }),
    )
    const rows = [flour, water, salt, ingredient(1, '', 'milk')]
    const holds = (sizes, scale) => {
      const sides = [1, scale].map((factor, side) =>
        having(
          sizes.map(({ size, units }, at) => sized(rows[at], (size * factor) / units[side][1], units[side][0])),
          { servings: 4 * factor },
        ),
      )
      for (const basis of [byFlour, { kind: 'serving' }]) {
        expect(changesBy(basis, sides)).toEqual([false, false, false, false])
      }
    }
    const scales = fc.integer({ min: 1, max: 48 }).map(count => count / 12)
    fc.assert(fc.property(fc.array(amounts, { minLength: 4, maxLength: 4 }), scales, holds), { seed: 7, numRuns: 1000 })
  })

  test.each([
    [{ kind: 'serving' }, having([flour], { servings: null }), 'r1 has no servings'],
    [{ kind: 'base', baseIdsIn: () => [flour.id] }, having([water]), 'r1 has no amount for the base'],
    [{ kind: 'base', baseIdsIn: () => [flour.id, eggs.id] }, left, 'in g and pieces, which don’t add up'],
    [byFlour, having([{ ...flour, quantity: null, name: '500 g flour' }]), 'is part of its name'],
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
    expect(digestChanges(comparison)).toEqual(['×2'])
    expect(scaleNote(comparison)).toMatch(/^×2/)
  })

  test('is not in the same proportions when an ingredient was added, removed or swapped', () => {
    const rye = ingredient(300, 'g', 'rye')
    for (const after of [[...doubled, rye], doubled.slice(1), [{ ...doubled[0], name: 'rye' }, ...doubled.slice(1)]]) {
      expect(scaleNote(compareRevisions(loaf, having(after)))).toBe(
        'The amounts that both revisions have are ×2, but the ingredients differ.',
      )
    }
  })

  test('is not called whole when any amount didn’t follow', () => {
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
      expect(scaleNote(compareRevisions(having(before), having(after))) ?? '').not.toContain('whole')
    }
  })
})

test.each([
  [[167, 117, 3.33], []],
  [[1000, 706, 20], ['water']],
  [[167, 117, 3], ['salt']],
  [[500, 351, 10], ['water']],
])('against 500, 350 and 10 g, the percentages of %j differ in %j', (grams, names) => {
  const batch = having(loaf.ingredients.map((row, at) => ({ ...row, quantity: grams[at] })))
  const { ingredients } = compareBy(
    { kind: 'base', baseIdsIn: () => [flour.id] },
    compareRevisions(loaf, batch),
    loaf,
    batch,
  )
  expect(ingredients.filter(({ status }) => status !== 'same').map(({ right }) => right.name)).toEqual(names)
})
