import { gzipSync, strToU8, zipSync } from 'fflate'

/** A recipe with the fields that Paprika exports. */
export const paprikaRecipe = fields => ({
  uid: '5B0E7A52-11C4-4E0B-9E47-3D2A6C1F8B90-2210-000004F1',
  name: 'Beet dumplings\n',
  description: 'Pink and soft.',
  ingredients: '250 g stale bread, cubed\n2 Ei(er)\n\nSauce:\n50 g butter',
  directions: '1. Soak the bread.\n\n2. Shape and simmer.\u20283. Brown the butter.',
  servings: 'about 12 dumplings',
  notes: 'They freeze well.',
  source: 'Example.com',
  source_url: 'https://example.com/dumplings',
  categories: ['Supper', 'Winter'],
  rating: 4,
  prep_time: '25 min',
  cook_time: null,
  total_time: '',
  nutritional_info: null,
  created: '2019-04-02 18:30:00',
  photo_data: null,
  photos: [],
  ...fields,
})

/** The bytes of a `.paprikarecipes` file. */
export function paprikaFile(recipes) {
  const packed = recipe => gzipSync(strToU8(JSON.stringify(recipe)), { level: 1 })
  return zipSync(Object.fromEntries(recipes.map((recipe, at) => [`${at}.paprikarecipe`, packed(recipe)])), { level: 1 })
}

/** The first recipe that a RecipeStore reads from a file. Rejects with its refusal. */
export async function importOne(store, uri) {
  for await (const { document, refusal } of store.importFile(uri)) {
    if (refusal) throw refusal
    return document
  }
}
