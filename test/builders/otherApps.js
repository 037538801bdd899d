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

// Chromium writes the like of this into the elements that it copies.
const STYLE = `style="box-sizing: border-box; margin: 0px; padding: 0px; color: rgb(51, 51, 51); font-family: Georgia, serif;
font-size: 16px; font-style: normal; font-variant-ligatures: normal; font-variant-caps: normal; letter-spacing: normal;
orphans: 2; text-align: start; text-indent: 0px; text-transform: none; widows: 2; word-spacing: 0px;
-webkit-text-stroke-width: 0px; text-decoration-thickness: initial; text-decoration-style: initial;"`

/** A blog's recipe card as the clipboard holds it: `{ text, html }`. `more` adds so many ingredients and steps. */
export function copiedCard(more = 0) {
  const extra = make => Array.from({ length: more }, (_, at) => make(at + 2))
  const row = words => `<li class="card-ingredient">${words.map(word => `<span>${word}</span>`).join(' ')}</li>`
  const steps = [
    'Knead the dough, and fill it with the plums.',
    ...extra(
      count =>
        `Fold the dough over itself ${count} times, turning the bowl as you go, and leave it covered somewhere warm.`,
    ),
    'Bake for 20 minutes.',
  ]
  const markup = `<div class="card"><img alt="a tray of plum buns on a table"><a href="/pin">Pin</a>
    <div class="card-rating">5 from 1 vote</div><h2>Plum Buns With Lemon</h2><p>By Ann Baker</p>
    <p>These plum buns are soft, and best warm.</p><p>Prep Time: 20 minutes</p><p>Servings: 12</p>
    <div class="card-ingredients"><h3>Ingredients</h3><div>Scale <button>1X</button><button>2X</button></div>
    <h4>Soft Buns</h4><ul>${[['500', 'g', 'flour'], ['6', 'plums'], ...extra(count => [count, 'tbsp', `seeds of kind ${count}`, '(toasted)'])].map(row).join('')}</ul>
    <h4>Lemon Glaze</h4><ul>${[['100', 'g', 'icing sugar'], ['lemon juice']].map(row).join('')}</ul>
    <div>Cook Mode Prevent your screen from going dark</div></div>
    <div class="card-instructions"><h3>Instructions</h3><ol>${steps.map(step => `<li><div><span>${step}</span></div></li>`).join('')}</ol></div>
    <h3>Tried this recipe?</h3><p>Mention us, and say how it went.</p></div>`
  const text = markup
    .replace(/<img alt="([^"]*)">/, '$1\n')
    .replace(/<\/(?:a|div|h\d|p|li)>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/\n\s*/g, '\n')
  return { text, html: markup.replace(/<\w+/g, `$& ${STYLE}`) }
}

/** What `copiedCard()` says, with each ingredient as "heading > quantity|unit|name|note". */
export const CARD = {
  title: 'Plum Buns With Lemon',
  ingredients: [
    'Soft Buns > 500|g|flour|',
    'Soft Buns > 6||plums|',
    'Lemon Glaze > 100|g|icing sugar|',
    'Lemon Glaze > ||lemon juice|',
  ],
  steps: ['Knead the dough, and fill it with the plums.', 'Bake for 20 minutes.'],
}
