import { convertQuantity, unitInfo } from './units.js'

test.each([
  ['tbsp', ['T', 'T.', 'Tbsp.', 'tbs', 'tablespoons', 'EL', 'Esslöffel', '大さじ', 'càs', 'cuillères à soupe']],
  ['tsp', ['t', 't.', 'TSP', 'teaspoons', 'TL', '茶匙', 'c. à c.']],
  ['g', ['g', 'G', ' gr. ', 'grams', 'Gramm', '克', 'ｇ', 'gramos']],
  ['ml', ['mL', '毫升', 'milliliters']],
  ['l', ['L', 'litres', 'Liter']],
  ['lb', ['lbs.', 'pound']],
  ['cup', ['c', 'C.', 'Cups']],
  ['fl oz', ['fl. oz.', 'fluid ounces']],
  ['US pint', ['US pint', 'U.S. pints']],
  ['imperial pint', ['imperial pints', 'UK pt', 'imp. pint']],
  [undefined, ['', 'cloves', '勺', 'Tasse', 's', 'constructor']],
  [undefined, ['cs', 'c.s.', 'CS', 'cc', 'c.c.', 'ts', 'Ts.', 'ls', 'gs', 'els', 'cls', '升']],
])('knows %s as people write it', (id, spellings) => {
  expect(spellings.map(spelling => unitInfo(spelling)?.id)).toEqual(spellings.map(() => id))
})

test.each([
  [0.5, 'kg', 'g', 500],
  [1, 'l', '毫升', 1000],
  [1, 'T', 't', 3],
  [1, 'EL', 'tsp', 3],
  [1, 'cup', 'tbsp', 16],
  [1, 'lb', 'g', 453.59237],
  [2, 'clove', 'Cloves', 2],
  [2, 'pinches', 'pinch', 2],
  [2, '', '', 2],
  [2, '', 's', null],
  [2, 'cs', 'c', null],
  [2, 'cs', 'ml', null],
  [1, 'cup', 'g', null],
  [1, 'oz', 'fl oz', null],
  [1, 'can', 'g', null],
  [null, 'g', 'kg', null],
])('converts %p %j to %j as %p', (quantity, from, to, result) => {
  expect(convertQuantity(quantity, from, to)).toBe(result)
})

test.each([
  ['pint', 'ml', 'US', 473.176473],
  ['pint', 'ml', 'GB', null],
  ['cup', 'quarts', undefined, null],
  ['quart', 'pints', 'GB', 2],
  ['US pint', 'cups', 'GB', 2],
  ['imperial pint', 'ml', 'US', 568.26125],
])('1 %s in %s on a device in %s is %p', (from, to, region, result) => {
  expect(convertQuantity(1, from, to, region)).toBe(result)
})
