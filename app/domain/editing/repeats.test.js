import { cooked, ingredient, recipe, revise, step } from '../../../test/builders/index.js'
import { scaleAmount } from '../amounts/index.js'
import { compareRevisions, countChanges } from '../compare/index.js'
import { makeTable, whatMadeADifference } from '../tries/index.js'
import { settleDraft } from './settleDraft.js'

/** Saves `edit` over the first row, saying `answer` to every question. `texts` are the notes and steps as saved. */
function saving(ingredients, texts, { text, ...edit }, answer) {
  const document = cooked(
    recipe({ ingredients: [...ingredients, ingredient(5, 'kg', 'apples')], steps: texts.map(step) }),
    { rating: 3 },
  )
  const [first] = document.revisions
  const overFirst = (rows, fields) => rows.map((row, at) => (at ? row : { ...row, ...fields }))
  const typed = {
    ...first,
    ingredients: overFirst(first.ingredients, edit),
    steps: overFirst(first.steps, text && { text }),
  }
  const settle = answers => settleDraft(document, typed, { parentRevisionId: first.id }, answers)
  const { questions } = settle()
  const { content } = settle(Object.fromEntries(questions.map(({ key }) => [key, answer])))
  return {
    asked: questions.map(question => question.answer),
    saved: cooked(
      revise(document, () => content),
      { rating: 5 },
    ),
    row: content.ingredients[0],
    texts: [...content.ingredients.flatMap(({ note }) => note || []), ...content.steps.map(row => row.text)],
  }
}

function expectOneChange(saved) {
  const [left, right] = saved.revisions
  expect(countChanges(saved, { left, right }, compareRevisions(left, right).changeCount)).toMatch(/^1 change\b/)
  expect(whatMadeADifference(saved, makeTable(saved).columns).single).toHaveLength(1)
}

const water = ingredient(650, 'g', 'water')
const flour = ingredient(1, 'cup', 'flour', { note: '120 g' })

test.each([
  [water, 'Mix in 650g water at 30 °C.', { quantity: 700 }, 'Mix in 700g water at 30 °C.'],
  [water, 'Add 650 g water.', { quantity: 662.5 }, 'Add 662.5 g water.'],
  [water, 'Add 650 g water.', { quantityMax: 700 }, 'Add 650–700 g water.'],
  [water, 'Add 650 g water.', { quantity: 3, unit: 'cups' }, 'Add 3 cups water.'],
  [flour, 'Sift 1 cup (120 g) flour.', { quantity: 1.5 }, '180 g', 'Sift 1½ cups (180 g) flour.'],
  [ingredient(120, 'g', 'flour', { note: '1 cup' }), 'Sift.', { quantity: 135 }, '1 cup + 2 tbsp', 'Sift.'],
  [ingredient(2, '', 'eggs'), 'Beat two eggs for 2 minutes.', { quantity: 1 }, 'Beat 1 egg for 2 minutes.'],
  [ingredient(500, 'g', 'Mehl'), '500 g Mehl sieben.', { quantity: 550 }, '550 g Mehl sieben.'],
  [ingredient(30, 'g', '白砂糖'), '加入白砂糖30克。', { quantity: 40 }, '加入白砂糖40克。'],
])('a repeated amount follows, as one change: %#', (row, text, edit, ...expected) => {
  const { asked, texts, saved } = saving([row], [text], edit)
  expect([asked, texts]).toEqual([[true], expected])
  expectOneChange(saved)
  expect(saving([row], [text], edit, false).texts).toEqual([row.note, text].filter(Boolean))
})

test.each([
  [water, 'Hold back 50 g of the water.', { quantity: 700 }],
  [water, 'Add 650 g water.', { quantity: 660, text: 'Add 660 g water.' }],
  [water, 'Add 650 g water.', { quantity: 0.65, unit: 'kg' }],
  [water, 'Add 650 g water.', { quantity: 700, name: 'milk' }],
  [water, 'Cut into pieces of 650 g each.', { quantity: 700 }],
  [ingredient(2, 'cans', 'tomatoes', { note: '400 g each' }), 'Stir.', { quantity: 3 }],
])('nothing is offered for what is no repeat: %#', (row, text, edit) =>
  expect(saving([row], [text], edit).asked).toEqual([]),
)

test.each([
  [[water], ['Add 600 g water.', 'Add the remaining 50 g water.'], 'Add 650 g water.'],
  [[water, ingredient(650, 'g', 'water')], ['Add 650 g water.'], 'Add 700 g water.'],
])('what only may be one is asked, and changed only on a yes: %#', (rows, texts, expected) => {
  expect(saving(rows, texts, { quantity: 700 })).toMatchObject({ asked: [undefined], texts })
  const agreed = saving(rows, texts, { quantity: 700 }, true)
  expect(agreed.texts).toEqual([expected, ...texts.slice(1)])
  expectOneChange(agreed.saved)
})

test.each([
  [water, 'Add 650 g water.', { text: 'Add 700 g water.' }, 700],
  [flour, 'Sift 1 cup flour.', { note: '180 g' }, 1.5],
])('an amount changed only among the words is offered to the list: %#', (row, text, edit, quantity) => {
  expect(saving([row], [text], edit)).toMatchObject({ asked: [undefined], row: { quantity: row.quantity } })
  const agreed = saving([row], [text], edit, true)
  expect(agreed.row.quantity).toBe(quantity)
  expectOneChange(agreed.saved)
})

test('a doubled list takes all its steps’ amounts along, with one question', () => {
  const steps = ['Mix 1 kg flour and 600 g of the water.', 'Add the remaining 50 g water, and rest 30 minutes.'].map(
    step,
  )
  const document = recipe({ ingredients: [ingredient(1000, 'g', 'flour'), water], steps })
  const [first] = document.revisions
  const typed = { ...first, ingredients: first.ingredients.map(row => scaleAmount(row, 2)) }
  const { content, questions } = settleDraft(document, typed, { parentRevisionId: first.id })
  expect(questions.map(({ kind }) => kind)).toEqual(['batch', 'repeat'])
  expect(content.steps.map(({ text }) => text)).toEqual([
    'Mix 2 kg flour and 1200 g of the water.',
    'Add the remaining 100 g water, and rest 30 minutes.',
  ])
})

describe('another food typed over a row', () => {
  test.each([
    ['200 g', ''],
    ['about 200g, sifted', 'sifted'],
    ['sifted (7 oz / 200 g), divided', 'sifted, divided'],
    ['cold, 2 sticks, or 8 ounces', 'cold'],
    ['plus 2 tbsp', 'plus 2 tbsp'],
  ])('loses the old one’s measures: “%s”', (note, kept) => {
    const { row, saved } = saving([ingredient(1, 'cup', 'sugar', { note })], ['Stir.'], { name: 'honey' })
    expect(row.note).toBe(kept)
    expectOneChange(saved)
  })

  test('keeps a weight that is new, a flour’s, or one that the cook wants left', () => {
    const sugar = ingredient(1, 'cup', 'sugar', { note: '200 g' })
    expect(saving([sugar], ['Stir.'], { name: 'honey', note: '340 g' }).row.note).toBe('340 g')
    expect(saving([sugar], ['Stir.'], { name: 'honey' }, false).row.note).toBe('200 g')
    expect(saving([{ ...flour, name: 'wheat flour' }], ['Stir.'], { name: 'rye flour' }).row.note).toBe('120 g')
  })
})

test('a note that shares out the amount is asked about', () => {
  const { asked, row, saved } = saving([{ ...water, note: '600 g + 50 g' }], ['Stir.'], { quantity: 700 }, true)
  expect([asked, row.note]).toEqual([[undefined], '650 g + 50 g'])
  expectOneChange(saved)
})

test('a step takes the new weight in brackets, not one worked out from rounded cups', () => {
  const { texts } = saving([flour], ['Sift 120 g flour.'], { quantity: 1.25, note: '155 g' })
  expect(texts).toEqual(['155 g', 'Sift 155 g flour.'])
})
