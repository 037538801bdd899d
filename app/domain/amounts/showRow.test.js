import fc from 'fast-check'

import { amountsInWords, showRow, spellRuns } from './index.js'

const row = (quantity, unit, name, note = '') => ({ id: name, quantity, unit, name, note })
const spell = runs => spellRuns(runs).replaceAll('\u00a0', ' ')

function ingredientAt(written, options) {
  const { amounts, name, note } = showRow({ ingredients: [written] }, 'ingredients', written, options)
  return [`${amounts[0].text} ${spell(name)}`.trim(), spell(note)].filter(Boolean).join(', ')
}

const content = {
  ingredients: [
    row(650, 'g', 'water'),
    row(2, 'cups', 'bread flour', '240 g'),
    row(4, 'tbsp', 'olive oil'),
    row(3, '', 'eggs'),
    row(0.5, '', 'lemon'),
    row(1, 'tsp', 'salt'),
    row(1, 'cup', 'jam'),
    row(4, '', 'onions'),
    row(1, 'can', 'tomatoes', '400 g'),
    row(500, 'g', 'Weizenmehl'),
    row(null, '', '料酒：30ml'),
  ],
}
const stepAt = (text, options) => spell(showRow(content, 'steps', { id: 'step', text }, options).text)

test.each([
  [row(2.25, 'cups', 'flour', '280 g'), 2, '4½ cups flour, 560 g'],
  [row(1, 'cup', 'sugar', 'plus 2 tbsp'), 2, '2 cups sugar, plus ¼ cup'],
  [row(1, 'cup', 'milk (8 fl oz/240ml)'), 2, '2 cups milk (16 fl oz/480ml)'],
  [row(0.5, 'cup', 'butter', '1 stick, in 1 tbsp pieces'), 2, '1 cup butter, 2 sticks, in 1 tbsp pieces'],
  [row(1, 'can', 'tomatoes', '14 oz'), 2, '2 cans tomatoes, 14 oz'],
  [row(400, 'g', 'tin tomatoes'), 2, '2 × 400 g tins tomatoes'],
  [row(3, 'packages', 'cream cheese', '8-ounce, 680g'), 2, '6 packages cream cheese, 8-ounce, 1360g'],
  [row(4, '', 'fillets', '6 oz each'), 2, '8 fillets, 6 oz each'],
  [row(4, '', 'fillets', '6 oz'), 2, '8 fillets, 6 oz [for ×1]'],
  [row(1, '', 'boneless 3 lb roast'), 2, '2 boneless 3 lb roasts'],
  [row(1, '', 'duck', 'about 5 lb'), 2, '2 ducks, about 10 lb in all'],
  [row(1, 'lb', 'crystal malt', '60L'), 2, '2 lb crystal malt, 60L [for ×1]'],
  [row(2, 'tbsp', 'juice', 'from 1 lemon'), 3, '6 tbsp juice, from 3 lemons'],
  [row(null, '', 'pasta: 800g'), 0.5, 'pasta: 400g'],
  [row(500, 'g', '00 flour', 'type 405, 12% protein'), 2, '1000 g 00 flour, type 405, 12% protein'],
  [row(1, '', 'Zwiebel (ca. 120 g)'), 2, '2 Zwiebel (ca. 240 g)'],
  [row(null, '', '塩 小さじ1'), 2, '塩 小さじ2'],
  [row(3, 'tbsp', 'soy', 'or 2 tbsp for 2 cups of rice'), 2, '6 tbsp soy, or 2 tbsp for 2 cups of rice [for ×1]'],
  [row(700, 'g', 'water', 'for one loaf, use 350 g'), 2, '1400 g water, for one loaf, use 350 g [for ×1]'],
  [row(1, 'cup', 'rice', '200 g, soaked for 2 hours'), 2, '2 cups rice, 400 g, soaked for 2 hours'],
  [row(700, 'g', 'water', '650 g + 50 g'), 2, '1400 g water, 1300 g + 100 g'],
  [row(1, 'cup', 'cream', 'half and half can be used'), 2, '2 cups cream, half and half can be used'],
  [row(null, '', 'squeeze or two lemon juice'), 2, 'squeeze or two lemon juice [for ×1]'],
  [row(null, '', '2-21/2 pounds beef'), 2, '2-21/2 pounds beef [for ×1]'],
  [row(null, '', 'oil', '1 litre/four cups'), 2, 'oil, 2 litres/8 cups'],
  [row(7, 'g', 'yeast', 'one 1/4-oz envelope'), 2, '14 g yeast, 2 × 1/4-oz envelopes'],
  [row(0.4, 'oz', 'salt'), 1.37, '≈ 0.55 oz salt'],
  [row(14, 'oz', 'water'), 1.37, '≈ 19¼ oz water'],
  [row(2, '', 'eggs'), 0.5, '1 egg'],
  [row(1, '', 'large egg yolk'), 2, '2 large egg yolks'],
  [row(1, '', 'onion finely chopped'), 3, '3 onions finely chopped'],
  [row(1, '', 'small head cabbage'), 2, '2 small heads cabbage'],
  [row(2, '', 'bay leaves'), 0.5, '1 bay leaf'],
  [row(1, '', 'lemon juice'), 2, '2 lemon juice'],
  [row(1, '', 'kohlrabi'), 2, '2 kohlrabi'],
])('%j at ×%d is “%s”', (written, scale, shown) => expect(ingredientAt(written, { scale })).toBe(shown))

test.each([
  [row(2.25, 'cups', 'flour', '280 g'), 'metric', '280 g flour, 2¼ cups'],
  [row(0.5, 'cup', 'butter', '4 oz'), 'metric', '≈ 115 g butter, ½ cup'],
  [row(280, 'g', 'flour (2 cups)'), 'us', '2 cups flour (280 g)'],
  [row(1, 'cup', 'sugar', 'plus 2 tbsp, 225 g'), 'metric', '1 cup sugar, plus 2 tbsp, 225 g'],
  [row(1, 'cup', 'mushrooms', 'or 20 g dried'), 'metric', '≈ 235 ml mushrooms, or 20 g dried'],
  [row(1, 'can', 'beans', '15 oz'), 'metric', '1 can beans, 15 oz'],
  [row(2, '', 'onions', '1 lb'), 'metric', '2 onions, ≈ 455 g'],
])('%j in %s units is “%s”', (written, units, shown) => expect(ingredientAt(written, { units })).toBe(shown))

test.each([
  ['Mix with 600 g of the water for 5 minutes.', 'Mix with 1200 g of the water for 5 minutes.'],
  ['Add 1 cup (120g) flour and two eggs.', 'Add 2 cups (240g) flour and 4 eggs.'],
  ['Beat in 1 egg and ½ of a lemon.', 'Beat in 2 eggs and 1 lemon.'],
  ['Add the oil (1 tbsp) and a ½ cup of flour.', 'Add the oil (2 tbsp) and 1 cup of flour.'],
  ['Add 2 heaped tbsp jam.', 'Add 4 heaped tbsp jam.'],
  ['Add ½ tsp each of salt and pepper.', 'Add 1 tsp each of salt and pepper.'],
  ['Add 1 (400 g) can of tomatoes.', 'Add 2 (400 g) cans of tomatoes.'],
  ['Divide into 2 loaves. Shape.', 'Divide into 2 loaves [for ×1]. Shape.'],
  ['Keep 1 cup (240 ml) of pasta water.', 'Keep 1 cup (240 ml) of pasta water [for ×1].'],
  ['Put 1 tsp jam in the centre.', 'Put 1 tsp jam [for ×1] in the centre.'],
  ['Shape. For one loaf, use 325 g water.', 'Shape. For one loaf, use 325 g water [for ×1].'],
  ['If doubling, use only 3 eggs.', 'If doubling, use only 3 eggs [for ×1].'],
  [
    'Pour 50 g water in. Knead for 5 minutes with 1 tsp salt.',
    'Pour 100 g water in. Knead for 5 minutes with 2 tsp salt.',
  ],
  ['Take one dome. Flip it and add 1 tbsp jam.', 'Take one dome. Flip it and add 1 tbsp jam [for ×1].'],
  ['In a wok (if you have one), heat 1 tbsp oil.', 'In a wok (if you have one), heat 2 tbsp oil.'],
  ['Brown on one side and add 1 tbsp oil.', 'Brown on one side and add 2 tbsp oil.'],
  ['Tip 1 cup water into a tray.', 'Tip 1 cup water [for ×1] into a tray.'],
  ['Make 4 balls of 250 g.', 'Make 4 balls [for ×1] of 250 g.'],
  ['Add1 3/4 cups flour.', 'Add1 3/4 cups flour [for ×1].'],
  ['100 g Mehl unterheben.', '200 g Mehl unterheben.'],
  ['加入 10ml 料酒，煮 15 分钟', '加入 20ml 料酒，煮 15 分钟'],
])('at ×2, “%s” reads “%s”', (text, shown) => expect(stepAt(text, { scale: 2 })).toBe(shown))

const STAYING = [
  'Bake at 220 °C for 20–25 minutes.',
  'Roll to 5 mm and line a 9x13 pan.',
  'Oil a 12 cup muffin tin.',
  'Boil the water in a 4-quart pot.',
  'Shape into balls of 60 g each.',
  'Top each with 1 tsp jam.',
  'Add the flour ½ cup at a time.',
  'Use 10 g salt per litre.',
  'Add half the water, for 70% hydration.',
  '3. Slice onions.',
  '3 Slice onions.',
  'Auf jede Scheibe 10 g Mehl geben und rollen.',
]

test.each(STAYING)('“%s” is true of any batch', text => expect(stepAt(text, { scale: 2 })).toBe(text))

test.each([
  ['Preheat the oven to 425°F.', 'metric', 'Preheat the oven to 425°F (≈ 220 °C).'],
  ['Bake at 350°F until it reaches 200°F.', 'metric', 'Bake at 350°F (≈ 180 °C) until it reaches 200°F (≈ 93 °C).'],
  ['Roast to an internal 165°F.', 'metric', 'Roast to an internal 165°F (≈ 74 °C).'],
  ['Boil the syrup to 235–240°F.', 'metric', 'Boil the syrup to 235–240°F (≈ 113–116 °C).'],
  ['Heat the mixture to 240°F.', 'metric', 'Heat the mixture to 240°F (≈ 116 °C).'],
  ['Bake at 200C/180C fan.', 'us', 'Bake at 200C/180C fan (≈ 400 °F, 350 °F fan).'],
  ['Bake at 425°F (220°C).', 'metric', 'Bake at 425°F (220°C).'],
  ['Bake at 220°C.', 'metric', 'Bake at 220°C.'],
  ['Bake at 350 degrees.', 'metric', 'Bake at 350 degrees.'],
  ['Add ½ cup of the flour.', 'metric', 'Add ≈ 60 g of the flour.'],
  ['Add ½ cup (60 g) flour.', 'metric', 'Add ½ cup (60 g) flour.'],
])('“%s” in %s units reads “%s”', (text, units, shown) => expect(stepAt(text, { units })).toBe(shown))

test('the steps between taking one piece and repeating with the rest are for that piece', () => {
  const texts = ['Add 1 tbsp oil.', 'Stretch one ball.', 'Add 1 tbsp oil.', 'Repeat with the rest.', 'Add 1 tbsp oil.']
  const steps = texts.map((text, id) => ({ id, text }))
  const shown = [0, 2, 4].map(at => spell(showRow({ ...content, steps }, 'steps', steps[at], { scale: 2 }).text))
  expect(shown).toEqual(['Add 2 tbsp oil.', 'Add 1 tbsp oil [for ×1].', 'Add 2 tbsp oil.'])
})

test('several batches stand side by side', () => {
  expect(stepAt('Add 50 g water.', { scales: [1, 2, 3] })).toBe('Add 50 g | 100 g | 150 g water.')
  expect(stepAt('Add a ½ cup of flour.', { scales: [1, 2] })).toBe('Add a ½ cup | 1 cup of flour.')
})

test('the cook’s answer outlasts edits elsewhere in the step', () => {
  const [water, loaves] = amountsInWords(content, 'steps', { id: 'step', text: 'Add 50 g water. Cut into 2 loaves.' })
  const choices = new Map([['step', { [water.key]: false, [loaves.key]: true }]])
  expect(stepAt('Add 1 tsp salt and 60 g water. Rest, then cut into 3 loaves.', { scale: 2, choices })).toBe(
    'Add 2 tsp salt and 60 g water. Rest, then cut into 6 loaves.',
  )
})

test('an answer never passes to a like amount that is written before its own', () => {
  const [{ key }] = amountsInWords(content, 'steps', { id: 'step', text: 'Spray with 50 g water.' })
  const choices = new Map([['step', { [key]: false }]])
  expect(stepAt('Add 600 g water. Spray with 50 g water.', { scale: 2, choices })).toMatch(/^Add 1200 g water/)
})

describe('whatever the words and the batch', () => {
  const check = (...parts) => fc.assert(fc.property(...parts), { seed: 25, numRuns: 300 })
  const scales = fc.integer({ min: 1, max: 96 }).map(count => count / 24)
  const PIECES = '1|2½|400|1/2|two|a|half| | | |g|cups|oz|can|eggs|water|flour|of|each|plus|(|)|,|.|-|x|°F|料酒'.split(
    '|',
  )
  const texts = fc.array(fc.constantFrom(...PIECES), { maxLength: 30, size: 'max' }).map(pieces => pieces.join(''))

  test('×1 is the text as written', () =>
    check(texts, text => {
      expect(stepAt(text, { scale: 1 })).toBe(text)
      expect(ingredientAt(row(1, 'Cups', 'oats', text), { scale: 1 })).toBe(`1 Cups oats${text && `, ${text}`}`)
    }))

  test('the runs cover the stored text once, in order', () =>
    check(texts, scales, fc.constantFrom('asWritten', 'metric', 'us'), (text, scale, units) => {
      const { note } = showRow(content, 'ingredients', row(1, 'cup', 'oats', text), { scale, units })
      for (const runs of [note, showRow(content, 'steps', { text }, { scale, units }).text]) {
        expect(runs.map(({ start, end }) => text.slice(start, end)).join('')).toBe(text)
        expect(spell(runs)).not.toMatch(/NaN|undefined|null/)
      }
    }))

  test('no time, heat, length or pack size changes', () =>
    check(fc.shuffledSubarray(STAYING), fc.integer({ min: 2, max: 900 }), scales, (sentences, size, scale) => {
      const staying = [`${size} minutes`, `${size + 40} °C`, `${size} cm`, `${size} g can`]
      const text = `${sentences.join(' ')} Add 50 g water for ${staying[0]} at ${staying[1]}, ${staying[2]} deep, with a ${staying[3]} of tomatoes.`
      for (const words of [...sentences, ...staying]) expect(stepAt(text, { scale })).toContain(words)
      expect(ingredientAt(row(2, 'tins', 'beans', `${size} g`), { scale })).toContain(`beans, ${size} g`)
      expect(ingredientAt(row(size, 'g', 'tin beans'), { scale })).toContain(`${size} g tin`)
    }))

  test('a row and its second measure scale by one factor', () =>
    check(fc.integer({ min: 25, max: 60 }), fc.integer({ min: 25, max: 60 }), scales, (volume, weight, scale) => {
      const [ml, g] = [volume, weight].map(size => Math.round(size * 24 * scale))
      expect(ingredientAt(row(volume * 24, 'ml', 'milk', `${weight * 24} g`), { scale })).toBe(`${ml} ml milk, ${g} g`)
    }))
})
