import { ingredient } from '../../../../test/builders/index.js'
import { mainIngredients } from './mainIngredients.js'

const foodsOf = (title, ...rows) => mainIngredients({ title, ingredients: rows.map(row => ingredient(...row)) })

test.each([
  ['boneless chicken thighs, trimmed', 'chicken'],
  ['finely chopped fresh spinach (or chard)', 'spinach'],
  ['boneless, skinless chicken breasts', 'chicken'],
  ['large sweet potatoes', 'sweet potatoes'],
  ['cherry or grape tomatoes', 'grape tomatoes'],
  ['große Auberginen', 'Auberginen'],
  ['猪五花肉：切块', '猪五花肉'],
])('“%s” is looked up under “%s”', (name, food) => {
  expect(foodsOf('Supper', [500, 'g', name])).toEqual([food])
})

test.each([
  'bread flour',
  'warm water',
  'chicken or vegetable stock',
  'olive oil',
  'Puderzucker',
  'ham (optional)',
  'thermos, ½l capacity each',
  'loaf pans',
  'Total weight',
  'Glaze',
  'half and half',
  'cooked, mashed pumpkin',
  'whatever nice vegetables are left',
])('“%s” gives no entry', name => {
  expect(foodsOf('Supper', [500, 'g', name])).toEqual([])
})

test('the bulk of a dish counts, and what its title names, but not a garnish', () => {
  const rows = [
    [null, '', '800g potatoes'],
    [1, 'tsp', 'dried rosemary'],
    [20, 'g', 'parsley'],
    [1, '', 'lemon'],
  ]
  expect(foodsOf('Wedges', ...rows)).toEqual(['potatoes'])
  expect(foodsOf('Lemon and Rosemary Wedges', ...rows)).toEqual(['potatoes', 'rosemary', 'lemon'])
})
