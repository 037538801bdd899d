import { searchHits, searchRecipes } from './searchRecipes.js'
import { sortRecipes } from './sortRecipes.js'

const summaries = [
  { title: 'Loaf 10', tags: ['Baking'], updatedAt: '2025-01-03', lastCookedAt: null },
  { title: 'Éclairs', tags: ['pâtisserie', 'baking'], updatedAt: '2025-01-01', lastCookedAt: '2025-02-01' },
  { title: 'loaf 9', tags: [], updatedAt: '2025-01-02', lastCookedAt: '2025-03-01' },
  { title: '红烧肉', tags: [], updatedAt: '2025-01-04', lastCookedAt: null },
]
const titles = found => found.map(({ title }) => title)

test.each([
  ['ECLAIR', ['Éclairs']],
  ['patiss', ['Éclairs']],
  ['baking  loaf ', ['Loaf 10']],
  ['烧', ['红烧肉']],
  ['.*', []],
  [' ', titles(summaries)],
])('searching for "%s"', (query, expected) => expect(titles(searchRecipes(summaries, query))).toEqual(expected))

test.each([
  ['updated', ['红烧肉', 'Loaf 10', 'loaf 9', 'Éclairs']],
  ['title', ['Éclairs', 'loaf 9', 'Loaf 10', '红烧肉']],
  ['cooked', ['loaf 9', 'Éclairs', '红烧肉', 'Loaf 10']],
])('sorting by %s', (order, expected) => expect(titles(sortRecipes(summaries, order))).toEqual(expected))

describe('ingredients and umlauts', () => {
  const shelf = [
    { title: 'Spätzle', tags: ['Schwäbisch'], ingredientNames: ['Mehl', 'Bergkäse', 'Butter'] },
    { title: 'Kaesekuchen', tags: [], ingredientNames: ['Quark', 'Butter'] },
    { title: 'Butter chicken', tags: [], ingredientNames: ['chicken'] },
    { title: 'Paella', tags: [], ingredientNames: ['rice'] },
  ]

  test.each([
    ['kase', ['Spätzle']],
    ['kaese', ['Kaesekuchen', 'Spätzle']],
    ['Ka\u0308se', ['Kaesekuchen', 'Spätzle']],
    ['spaetzle mehl', ['Spätzle']],
    ['butter', ['Butter chicken', 'Spätzle', 'Kaesekuchen']],
    ['palla', []],
  ])('searching for "%s"', (query, expected) => expect(titles(searchRecipes(shelf, query))).toEqual(expected))

  test('a hit is named only where the title has none', () => {
    const none = { tags: [], variants: [], ingredients: [], isInNotes: false, isInIdeas: false }
    expect(searchHits(shelf[0], 'spatzle kaese schwab')).toEqual({
      ...none,
      tags: ['Schwäbisch'],
      ingredients: ['Bergkäse'],
    })
    expect(searchHits(shelf[2], 'chicken')).toEqual(none)
  })
})
