import fc from 'fast-check'

import { parseQuantity } from './parseQuantity.js'
import { showAmount } from './showAmount.js'

function amount(text) {
  const [, number, unit] = text.match(/^([\d./-]*) ?(.*)$/)
  return { ...parseQuantity(number), unit }
}

// A cup is 16 tbsp, 48 tsp or 236.6 ml; an ounce is 28.35 g.
test.each([
  ['1/4 cup', 1 / 3, '4 tsp'],
  ['4 tsp', 3, '¼ cup'],
  ['1 tsp', 3, '1 tbsp'],
  ['3 tbsp', 2, '6 tbsp'],
  ['2/3 cup', 3, '2 cups'],
  ['0.333 cup', 3, '1 cup'],
  ['1.25 cups', 1 / 3, '⅓ cup + 4 tsp'],
  ['3/4 cup', 1.5, '1 cup + 2 tbsp'],
  ['1 cup', 1.92, '≈ 1¾ cups + 3 tbsp'],
  ['3/4 tsp', 1 / 4, '⅛ tsp + 1/16 tsp'],
  ['1 tsp', 1 / 3, '≈ ⅜ tsp'],
  ['1/8 tsp', 1 / 4, 'under 1/16 tsp'],
  ['2 teaspoons', 1 / 2, '1 teaspoon'],
  ['4 TL', 3, '4 EL'],
  ['1 大さじ', 1 / 3, '1 小さじ'],
  ['1-1.5 tsp', 2, '2–3 tsp'],
  ['1/4-1 cup', 1 / 3, '4 tsp to ⅓ cup'],
  ['0-2 tbsp', 2, 'up to ¼ cup'],
  ['1 lb', 1.5, '1 lb 8 oz'],
  ['1 pound', 1 / 2, '8 oz'],
  ['8 oz', 3, '24 oz'],
  ['375 g', 9 / 8, '≈ 422 g'],
  ['7 g', 0.76, '≈ 5.3 g'],
  ['25 g', 1 / 2, '12.5 g'],
  ['0.5 g', 1 / 3, '≈ 0.17 g'],
  ['2.5 dl', 2 / 3, '≈ 1.67 dl'],
  ['2 Cups', 1 / 2, '1 Cup'],
  ['1 Tablespoon', 3, '3 Tablespoons'],
  ['2 boxes', 1 / 2, '1 box'],
  ['1 loaf', 2, '2 loaves'],
  ['1 Liter', 2, '2 Liter'],
  ['0.1 g', 3, '0.3 g'],
  ['1 kg', 1 / 3, '≈ 333 g'],
  ['1.5 kg', 1.25, '1.875 kg'],
  ['2 cloves', 1 / 2, '1 clove'],
  ['2-3.5', 2, '4–7'],
  ['3', 0.76, '≈ 2¼'],
  ['0.3 斤', 2, '0.6 斤'],
  ['1 pint', 1.5, '1½ pints'],
  ['0.3 cup', 1, '0.3 cup'],
  ['0 g', 2, '0 g'],
  ['pinch', 2, 'pinch'],
])('%s times %p is %s', (written, scale, text) => expect(showAmount(amount(written), { scale }).text).toBe(text))

test.each([
  ['1 cup', 'metric', '≈ 235 ml'],
  ['1-2 lb', 'metric', '≈ 455–905 g'],
  ['3 pounds', 'metric', '≈ 1.36 kg'],
  ['1 imperial pint', 'metric', '≈ 570 ml'],
  ['1 pint', 'metric', '1 pint'],
  ['2 cs', 'metric', '2 cs'],
  ['1 tsp', 'metric', '1 tsp'],
  ['1500 g', 'metric', '1500 g'],
  ['240 ml', 'us', '≈ 1 cup'],
  ['375 ml', 'us', '≈ 1½ cups + 4 tsp'],
  ['400 ml', 'us', '≈ 1⅔ cups'],
  ['1 l', 'us', '≈ 4¼ cups'],
  ['80 毫升', 'us', '≈ ⅓ cup'],
  ['15 ml', 'us', '≈ 1 tbsp'],
  ['2.5 ml', 'us', '≈ ½ tsp'],
  ['1200 g', 'us', '≈ 2 lb 10 oz'],
  ['450 g', 'us', '≈ 1 lb'],
  ['100 g', 'us', '≈ 3½ oz'],
  ['10 g', 'us', '10 g'],
  ['100 ml', 'us', '≈ ⅓ cup + 4 tsp'],
  ['0.9 g', 'us', '0.9 g'],
  ['2 cans', 'us', '2 cans'],
  ['1 cup', 'asWritten', '1 cup'],
])('%s in %s units is %s', (written, units, text) => {
  expect(showAmount(amount(written), { units, region: 'GB' }).text).toBe(text)
})

test('a plain pint converts on a US device', () => {
  expect(showAmount(amount('1 pint'), { units: 'metric', region: 'US' }).text).toBe('≈ 475 ml')
})

test('a metric cook’s spoons never become cups', () => {
  expect(showAmount(amount('4 tsp'), { units: 'metric', scale: 3 }).text).toBe('4 tbsp')
})

test('what is converted or rounded comes with what was written', () => {
  expect(showAmount(amount('1.2 kg'), { units: 'us', decimalMark: ',' }).written).toBe('1,2 kg')
  expect(showAmount(amount('1 cup'), { units: 'metric', scale: 1 / 3 })).toEqual({
    text: '≈ 79 ml',
    written: '1 cup ×⅓',
  })
  expect(showAmount(amount('1 cup'), { scale: 1 / 3 })).toEqual({ text: '⅓ cup', written: null })
})

const SEEDED = { seed: 7, numRuns: 2000 }
const scales = fc.integer({ min: 1, max: 96 }).map(count => count / 24)

test('scaled cups and spoons can be measured, and add up to the amount', () => {
  const TEASPOONS = { cup: 48, cups: 48, tbsp: 3, tsp: 1 }
  const PART = /^(?:\d*[½⅓⅔¼¾]? cups?|\d+½? tbsp|(?:\d?[½¼¾⅛⅜⅝⅞]?|1\/16) tsp)$/
  const addsUp = (quarters, unit, scale) => {
    const { text, written } = showAmount({ quantity: quarters / 4, unit }, { scale })
    const wanted = (quarters / 4) * TEASPOONS[unit] * scale
    if (text.startsWith('under')) return expect(wanted).toBeLessThan(1 / 16)
    let total = 0
    for (const part of text.replace('≈ ', '').split(' + ')) {
      expect(part).toMatch(PART)
      total += parseQuantity(part.split(' ')[0]).quantity * TEASPOONS[part.split(' ')[1]]
    }
    const slack = written ? Math.max(1 / 16, wanted * 0.05) : 1e-9
    expect(Math.abs(total - wanted)).toBeLessThanOrEqual(slack)
  }
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 24 }),
      fc.constantFrom('cup', 'tbsp', 'tsp'),
      scales.filter(scale => scale !== 1),
      addsUp,
    ),
    SEEDED,
  )
})

test('neighbouring amounts never look alike', () => {
  const units = fc.constantFrom('g', 'kg', 'ml', 'l', 'oz', 'lb', 'cup', 'tsp', 'fl oz', '', 'cans')
  const options = fc.record({ scale: scales, units: fc.constantFrom('asWritten', 'metric', 'us') })
  const differ = (quarters, unit, chosen) => {
    const [one, next] = [quarters, quarters + 1].map(count => showAmount({ quantity: count / 4, unit }, chosen))
    expect(one).not.toEqual(next)
    expect(one.text).not.toMatch(/NaN|undefined|^(≈ )?0( |$)/)
  }
  fc.assert(fc.property(fc.integer({ min: 1, max: 4000 }), units, options, differ), SEEDED)
})
