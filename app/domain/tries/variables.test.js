import fc from 'fast-check'

import { bread, ingredient, recipe, revise, setIngredient, step } from '../../../test/builders/index.js'
import { showValue, valueIn } from './values.js'
import { findIn, stepNumbers, variableName, variablesIn } from './variables.js'

const edited = (start, ...changes) => changes.reduce((document, change) => revise(document, change), start)
const holding =
  (...ingredients) =>
  () => ({ ingredients })

const variablesOf = (document, list) => [
  ...new Set(document.revisions.flatMap(revision => variablesIn(document, revision, list))),
]
const tableOf = (document, variables, options) =>
  variables.map(variable => [
    variableName(document, variable),
    ...document.revisions.map(revision => showValue(valueIn(document, variable, revision, options), options).text),
  ])
const ingredientsOf = (document, options) => tableOf(document, variablesOf(document, 'ingredients'), options)
const keysOf = (document, variable, options) =>
  document.revisions.map(revision => valueIn(document, variable, revision, options).key)

describe('an ingredient', () => {
  const [sugar, salt] = [ingredient(100, 'g', 'sugar'), ingredient(10, 'g', 'salt')]

  test('ends where its row becomes another, and goes on through a rewording or a return', () => {
    const document = edited(
      recipe({ ingredients: [sugar, salt] }),
      holding({ ...sugar, name: 'honey', quantity: 60 }),
      holding({ ...sugar, quantity: 80 }, ingredient(8, 'g', 'Salt')),
      holding({ ...sugar, name: 'sugar, sifted' }, ingredient(20, 'g', 'honey')),
    )
    expect(ingredientsOf(document)).toEqual([
      ['sugar, sifted', '100 g', 'None', '80 g', '100 g'],
      ['Salt', '10 g', 'None', '8 g', 'None'],
      ['honey', 'None', '60 g', 'None', '20 g'],
    ])
  })

  test('is one when two branches add it, but not under two headings', () => {
    const start = recipe({ ingredients: [sugar] })
    const tries = [
      ingredient(9, 'g', 'salt', { group: 'Dough' }),
      ingredient(7, 'g', 'salt', { group: 'Dough' }),
      ingredient(1, 'g', 'salt', { group: 'Topping' }),
    ]
    const document = tries.reduce(
      (all, row) => revise(all, holding(sugar, row), { from: start.currentRevisionId }),
      start,
    )
    expect(ingredientsOf(document).slice(1)).toEqual([
      ['salt', 'None', '9 g', '7 g', 'None'],
      ['salt', 'None', 'None', 'None', '1 g'],
    ])
  })

  test('has one value in equal units, and one share in a doubled batch', () => {
    const document = edited(bread(), setIngredient('water', { quantity: 0.35, unit: 'kg' }), ({ ingredients }) => ({
      servings: 16,
      ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })),
    }))
    const water = variablesOf(document, 'ingredients')[1]
    const counts = ['amount', 'serving', 'percent'].map(basis => new Set(keysOf(document, water, { basis })).size)
    expect(counts).toEqual([2, 1, 1])
    expect(tableOf(document, [water], { basis: 'serving' })).toEqual([['water', '43.8 g', '43.8 g', '43.8 g']])
  })

  test('has a share of a spoon that a kitchen can measure', () => {
    const document = recipe({ servings: 12, ingredients: [ingredient(1, 'tbsp', 'honey'), ingredient(2, 'EL', 'Öl')] })
    expect(ingredientsOf(document, { basis: 'serving' }).map(([, share]) => share)).toEqual(['¼ tsp', '½ TL'])
  })

  test('says where a percentage is by volume, is per kilogram, or can’t be had', () => {
    const [flour, milk, eggs] = [
      ingredient(4, 'cups', 'flour'),
      ingredient(1, 'cup', 'milk'),
      ingredient(2, '', 'eggs'),
    ]
    const document = edited(
      recipe({ ingredients: [flour, milk, eggs] }),
      holding({ ...flour, quantity: 500, unit: 'g' }, { ...milk, quantity: 125, unit: 'g' }, eggs),
      holding(milk, eggs),
    )
    const shares = at => ingredientsOf(document, { basis: 'percent', shown: document.revisions[at] }).slice(1)
    expect(shares(0)).toEqual([
      ['milk', '25% by volume', 'Not known', 'Not known'],
      ['eggs', '½ per cup', 'Not known', 'Not known'],
    ])
    expect(shares(1).map(cells => cells[2])).toEqual(['25%', '4 per kg'])
  })

  test('stands for each row of each revision exactly once, whatever was done', () => {
    const names = fc.constantFrom('salt', 'sea salt', 'sugar', 'honey', 'flour')
    const ids = Array.from({ length: 5 }, () => ingredient(1, 'g', '').id)
    const rows = fc.uniqueArray(fc.record({ id: fc.constantFrom(...ids), name: names }), { selector: ({ id }) => id })
    const holds = saves => {
      const document = saves.reduce(
        (all, [list, from]) =>
          revise(all, holding(...list.map(row => ({ ...salt, ...row }))), {
            from: all.revisions[from % all.revisions.length].id,
          }),
        recipe(),
      )
      for (const revision of document.revisions) {
        const found = variablesOf(document, 'ingredients').flatMap(one => findIn(document, one, revision) ?? [])
        expect(found.sort((a, b) => a.place - b.place).map(({ row }) => row)).toEqual(revision.ingredients)
      }
    }
    fc.assert(fc.property(fc.array(fc.tuple(rows, fc.nat())), holds), { seed: 3 })
  })
})

describe('a number in a step', () => {
  function following(first, ...texts) {
    const row = step(first)
    const document = edited(recipe({ steps: [row] }), ...texts.map(text => () => ({ steps: [{ ...row, text }] })))
    return [document, stepNumbers(document, variablesOf(document, 'steps')[0])]
  }

  test('is followed through rewording, and when it goes and comes back', () => {
    const [document, numbers] = following(
      'Bulk ferment 90 minutes. Bake at 245 °C.',
      'Bulk ferment for 1½ hours, covered. Bake until dark.',
      'Bulk ferment for 5 hours, covered. Bake at 260 °C until dark.',
    )
    expect(tableOf(document, numbers)).toEqual([
      ['bulk ferment, hours', '90 minutes', '1½ hours', '5 hours'],
      ['bake, °C', '245 °C', 'None', '260 °C'],
    ])
    expect(new Set(keysOf(document, numbers[0])).size).toBe(2)
  })

  test.each([
    ['450 to 500 Fahrenheit', '450 to 500 Fahrenheit (230 to 260 Celsius)'],
    ['375°F', '375°F (190°C)', '190°C'],
  ])('is one value when %s is restated in other units', (...forms) => {
    const [document, [heat]] = following(...[...forms, '300°F'].map(form => `Bake at ${form}.`))
    const keys = keysOf(document, heat)
    expect(keys.map(key => keys.indexOf(key))).toEqual([...forms.map(() => 0), forms.length])
  })

  test('is not guessed at when one bake becomes two', () => {
    const [document, numbers] = following(
      'Bake 40 minutes.',
      'Bake 20 minutes covered, then bake 25 minutes uncovered.',
    )
    expect(tableOf(document, numbers).map(([, ...values]) => values)).toEqual([
      ['40 minutes', 'None'],
      ['None', '20 minutes'],
      ['None', '25 minutes'],
    ])
  })
})

test('a step that comes back is followed, whatever another app has put in its name and group', () => {
  const foreign = () => ({ steps: [{ ...step('Bake.'), name: { de: 'Backen' }, group: 2 }] })
  const document = edited(bread(foreign()), () => ({ steps: [] }), foreign)
  expect(variablesOf(document, 'steps')).toHaveLength(1)
})
