import fc from 'fast-check'

import { scaleAmount } from './amount.js'
import { formatAmount, formatQuantity } from './formatQuantity.js'
import { parseQuantity } from './parseQuantity.js'

const SEEDED = { seed: 7, numRuns: 2000 }
const amount = (quantity, unit, quantityMax) => ({ quantity, unit, ...(quantityMax && { quantityMax }) })

describe('parseQuantity', () => {
  test.each([
    [['1/3', '⅓', '1 / 3', '1⁄3'], 1 / 3],
    [['1 1/2', '1½', '1 ½', '1-1/2', '1-½', '1¹⁄₂', '1.5', '1,5', '3/2', ' 1.50 ', '１．５', '١٫٥'], 1.5],
    [['1 2/3', '5/3', '1⅔'], 5 / 3],
    [['.5', ',5', '0.5'], 0.5],
    [['0,125', '0.125'], 0.125],
    [['2', '2.', '2-2', '02'], 2],
    [['1000,500', '1000.5'], 1000.5],
    [['0', '0/4'], 0],
    [['', '  '], null],
  ])('reads %j as %p with either decimal mark', (texts, quantity) => {
    for (const text of texts) for (const mark of '.,') expect(parseQuantity(text, mark)).toStrictEqual({ quantity })
  })

  test.each([
    [['2-3', '2 – 3', '2 to 3', '2—3', '2 bis 3', '2～3', '2〜3'], 2, 3],
    [['1-1 1/2', '1–1½', '1-3/2', '1 to 1-1/2'], 1, 1.5],
    [['1-1/2-2', '1½-2', '1,5-2'], 1.5, 2],
    [['1/2-3/4', '½–¾'], 0.5, 0.75],
    [['0-1/2'], 0, 0.5],
  ])('reads %j as the range %p to %p', (texts, quantity, quantityMax) => {
    for (const text of texts) expect(parseQuantity(text)).toStrictEqual({ quantity, quantityMax })
  })

  test('asks which was meant when the mark could be a thousands separator', () => {
    expect(() => parseQuantity('1,000')).toThrow('Did you mean 1000 or 1?')
    expect(() => parseQuantity('1.250', ',')).toThrow('Did you mean 1250 or 1,25?')
    expect(() => parseQuantity('900-1,000')).toThrow('Did you mean')
    expect(parseQuantity('1.250').quantity).toBe(1.25)
    expect(parseQuantity('1,250', ',').quantity).toBe(1.25)
  })

  test.each([
    [['-1', '−0.5', '-½'], /below 0/],
    [['1/0', '1 0/0'], /0 below the line/],
    [['a pinch', 'NaN', 'Infinity', 'to'], /put words in the note/],
    [['2 cups', '500g', '1e3', '0x10', '2 tomatoes'], /the unit has its own field/],
    [['1,000,000', '1 000', '1,000.5', "1'000"], /thousands separator/],
    [['2-', '1-2-3'], /two ends/],
    [['3-2'], /smaller number/],
    [['1 2', '1.5/2', '1/2/3', '1_0', '2²', '?', '.'], /such as 2/],
    [['9'.repeat(400)], /too long/],
  ])('refuses %j with the cause', (texts, cause) => {
    for (const text of texts) expect(() => parseQuantity(text)).toThrow(cause)
  })

  test('gives a result or a clear refusal for any text', () => {
    const piece = fc.constantFrom(...'0123456789 ./,-–½⅓⅟¹₂⁄~e_٣９', ' to ', '000', '\n', '\ud800')
    const texts = fc.oneof(fc.string({ unit: piece, maxLength: 9 }), fc.string({ unit: 'binary' }))
    const outcome = (text, mark) => {
      try {
        const { quantity, quantityMax = Infinity } = parseQuantity(text, mark)
        return quantity === null ? !text.trim() : Number.isFinite(quantity) && quantity >= 0 && quantityMax > quantity
      } catch (error) {
        return error.constructor === Error && /^[A-Z].+\.$/.test(error.message)
      }
    }
    fc.assert(fc.property(texts, fc.constantFrom('.', ','), outcome), { ...SEEDED, numRuns: 30000 })
  })
})

describe('formatAmount', () => {
  test.each([
    [amount(1 / 3, 'cup'), '⅓ cup'],
    [amount(0.333, 'cup'), '⅓ cup'],
    [amount(0.6666667, 'cup'), '⅔ cup'],
    [amount(1.5, 'tsp'), '1½ tsp'],
    [amount(0.5, 'EL'), '½ EL'],
    [amount(0.0625, 'tsp'), '1/16 tsp'],
    [amount(0.3, 'cup'), '0.3 cup'],
    [amount(1.5, 'kg'), '1.5 kg'],
    [amount(0.9, 'g'), '0.9 g'],
    [amount(0.125, '克'), '0.125 克'],
    [amount(100.25, 'g'), '100.25 g'],
    [amount(1000 / 3, 'g'), '333 g'],
    [amount(100 / 3, 'g'), '33.3 g'],
    [amount(0.0004, 'g'), '0.0004 g'],
    [amount(12000, 'g'), '12000 g'],
    [amount(2, '', 3), '2–3'],
    [amount(0, ''), '0'],
    [amount(null, ''), ''],
    [amount(null, 'pinch'), 'pinch'],
  ])('shows %j as %j', (value, text) => expect(formatAmount(value)).toBe(text))

  test("uses the device's decimal mark", () => {
    expect(formatAmount(amount(0.9, 'g', 1.25), { decimalMark: ',' })).toBe('0,9–1,25 g')
  })

  test('shows exact values that read back as themselves, so that no two look alike', () => {
    const values = fc.oneof(
      fc.double({ min: 0.001, max: 1e6, noNaN: true }),
      fc.integer({ min: 0, max: 480 }).map(count => count / 48),
    )
    const readsBack = (quantity, unit, decimalMark) =>
      parseQuantity(formatQuantity({ quantity, unit }, { decimalMark, exact: true }), decimalMark).quantity === quantity
    fc.assert(fc.property(values, fc.constantFrom('g', 'cup', ''), fc.constantFrom('.', ','), readsBack), SEEDED)
    expect([0.333, 1 / 3].map(value => formatQuantity(amount(value, 'cup'), { exact: true }))).toEqual(['0.333', '⅓'])
  })
})

describe('scaleAmount', () => {
  test.each([
    [amount(2 / 3, 'cup'), 3, '2 cups'],
    [amount(0.333, 'cup'), 3, '1 cup'],
    [amount(2, 'cloves'), 0.5, '1 clove'],
    [amount(2, '', 3.5), 2, '4–7'],
    [amount(0.1, 'g'), 3, '0.3 g'],
    [amount(0.333, 'g'), 3, '0.999 g'],
    [amount(1, 'EL'), 2, '2 EL'],
    [amount(2, 'cup'), 1, '2 cup'],
    [amount(null, 'pinch'), 2, 'pinch'],
  ])('scales %j by %p to %j', (value, factor, text) => expect(formatAmount(scaleAmount(value, factor))).toBe(text))

  test("keeps an ingredient's other fields", () => {
    expect(scaleAmount({ name: 'salt', quantity: 4, unit: 'g' }, 2)).toEqual({ name: 'salt', quantity: 8, unit: 'g' })
  })
})
