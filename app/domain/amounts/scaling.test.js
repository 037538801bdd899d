import { atOwnBatch, hasAmountInName, scaleForAmount } from './scaling.js'

const amount = (quantity, unit, quantityMax) => ({ quantity, unit, ...(quantityMax && { quantityMax }) })

test.each([
  [[amount(500, 'g')], amount(380, 'g'), 0.76],
  [[amount(0.4, 'kg'), amount(100, 'g')], amount(380, 'g'), 0.76],
  [[amount(0.333, 'cup')], amount(1, 'cup'), 3],
  [[amount(3, '', 4)], amount(2, ''), 0.5],
  [[amount(2, 'cups')], amount(380, 'g'), null],
  [[amount(null, 'g')], amount(380, 'g'), null],
  [[amount(0, 'g')], amount(380, 'g'), null],
  [[amount(500, 'g')], amount(null, 'g'), null],
])('needing %j and having %j is a batch of %p', (rows, had, scale) => expect(scaleForAmount(rows, had)).toBe(scale))

test('a row can’t scale when its amount is in its name', () => {
  const stuck = [
    'pasta: 800g',
    '2-3 große Auberginen',
    '½ lemon',
    '400 g 00 flour',
    '0.5 l milk',
    'juice of one lemon',
    '鸡蛋两个',
    '盐：2-3g',
  ]
  const free = [
    'salt',
    '00 flour',
    '2% milk',
    'Mehl Type 405',
    'farine T65',
    'water at 30 ℃',
    '5-spice',
    '五香粉',
    'half and half',
  ]
  expect([...stuck, ...free].filter(name => hasAmountInName({ quantity: null, name }))).toEqual(stuck)
  expect(hasAmountInName({ quantity: 2, name: 'tins of tomatoes (400 g)' })).toBe(false)
})

test.each([
  [amount(395, 'g'), 1 / 2, amount(750, 'g'), amount(790, 'g')],
  [amount(590, 'g'), 0.76, amount(750, 'g'), amount(776, 'g')],
  [amount(10, 'g'), 3, amount(3, 'g'), amount(3.33, 'g')],
  [amount(7, 'g'), 0.76, amount(10, 'g'), amount(9.2, 'g')],
  [amount(25, 'g'), 0.76, amount(30, 'g'), amount(33, 'g')],
  [amount(2, 'tsp'), 1.5, amount(1, 'tsp'), amount(4 / 3, 'tsp')],
  [amount(2, 'tbsp'), 0.76, amount(2, 'tbsp'), amount(8 / 3, 'tbsp')],
  [amount(7, 'g'), 1 / 3, undefined, amount(21, 'g')],
  [amount(3001, 'g'), 3, amount(1000, 'g'), amount(1000.3, 'g')],
  [amount(400, 'g'), 1 / 3, amount(1, 'kg'), amount(1.2, 'kg')],
  [amount(333, 'g'), 1 / 3, amount(1, 'kg'), amount(1, 'kg')],
  [amount(120, 'g'), 2, amount(1, 'cup'), amount(60, 'g')],
  [amount(4, 'tsp'), 1 / 3, amount(3, 'tbsp'), amount(1 / 4, 'cup')],
  [amount(1, 'cup'), 3, amount(1 / 2, 'cup'), amount(1 / 3, 'cup')],
  [amount(1 / 4, 'cup'), 3, amount(1, 'tbsp'), amount(4, 'tsp')],
  [amount(1, 'tbsp'), 3, amount(1, 'teaspoon'), amount(1, 'teaspoon')],
  [amount(3, ''), 0.76, amount(3, ''), amount(4, '')],
  [amount(2, 'cloves', 4), 2, amount(1, 'clove'), amount(1, 'cloves', 2)],
  [amount(0, 'tsp'), 2, amount(1, 'tsp'), amount(0, 'tsp')],
  [amount(null, ''), 2, amount(1, 'tsp'), amount(null, '')],
])('%j typed at ×%p, for %j, is %j in the recipe', (typed, scale, written, expected) => {
  expect(atOwnBatch(typed, scale, written)).toEqual(expected)
})
