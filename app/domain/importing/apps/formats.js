import { ascending } from '../../helpers.js'
import { LIMITS } from '../../recipe/index.js'
import { anyOfList, oneLine } from '../../words/index.js'
import { readCaption } from '../text/captions.js'
import { withoutHtml } from '../text/html.js'

// Each format is put into one shape, of texts that may be empty:
// { key, app, title, ingredients, steps, yields, tags, source, paragraphs, facts, createdAt, pictures }
// `pictures` are in base64. A format that only links to its own says that it `hasPictures`.

const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value)
const listOf = value => [value].flat(4).filter(item => item != null && item !== '')
const textOf = value => (typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '')

// Paprika's "[recipe:Stock]" and "[photo:1]", and Mela's "[1 l stock](mela://…)", lead nowhere outside those apps.
const APP_LINK =
  /\[recipe: ?([^[\]\n]{1,300})\]|\[([^[\]\n]{1,300})\]\(mela:[^()\s]{0,2000}\)| ?\[photo:[^[\]\n]{1,100}\]| ?\bmela:\/\/\S*/g
const linesOf = value => listOf(value).map(textOf).join('\n').replace(APP_LINK, '$1$2').trim()
const titled = (heading, text) => text && `${heading}\n${text}`

function sourceOf(...texts) {
  const given = texts.filter(Boolean)
  // "Example.com" adds nothing to "https://example.com/bread".
  return given
    .filter((text, at) => !given.slice(at + 1).some(later => later.toLowerCase().includes(text.toLowerCase())))
    .join(', ')
}

const isPaprika = data => 'name' in data && ('directions' in data || ('uid' in data && 'ingredients' in data))

/** The main picture comes first. `photo_data` is only its thumbnail where `photo_large` names one of the `photos`. */
function paprikaPictures(data) {
  const photos = listOf(data.photos).filter(photo => textOf(photo.data))
  const large = data.photo_large && photos.find(({ filename }) => filename === data.photo_large)
  const all = [large || { data: data.photo_data }, ...photos.filter(photo => photo !== large)]
  return all.map(photo => textOf(photo.data)).filter(Boolean)
}

const fromPaprika = data => ({
  key: textOf(data.uid) && `paprika ${textOf(data.uid).toLowerCase()}`,
  app: 'Paprika',
  title: textOf(data.name),
  ingredients: linesOf(data.ingredients),
  steps: linesOf(data.directions),
  yields: [textOf(data.servings)],
  tags: listOf(data.categories).map(textOf),
  source: sourceOf(textOf(data.source), textOf(data.source_url)),
  paragraphs: [
    linesOf(data.description),
    titled('Notes', linesOf(data.notes)),
    titled('Nutrition', textOf(data.nutritional_info)),
  ],
  facts: {
    'Prep time': textOf(data.prep_time),
    'Cook time': textOf(data.cook_time),
    'Total time': textOf(data.total_time),
    Difficulty: textOf(data.difficulty),
    'Rating in Paprika': Number(textOf(data.rating)) > 0 && `${textOf(data.rating)} of 5`,
  },
  // It has no time zone. UTC gives every device the same moment.
  createdAt: Date.parse(`${textOf(data.created).replace(' ', 'T')}Z`),
  pictures: paprikaPictures(data),
})

const isMela = data =>
  ('title' in data || 'id' in data) && [data.ingredients, data.instructions].some(text => typeof text === 'string')

const fromMela = data => ({
  key: textOf(data.id) && `mela ${textOf(data.id)}`,
  app: 'Mela',
  title: textOf(data.title),
  ingredients: linesOf(data.ingredients),
  steps: linesOf(data.instructions),
  yields: [textOf(data.yield)],
  tags: [
    ...listOf(data.categories).map(textOf),
    data.favorite === true ? 'Favourite' : '',
    data.wantToCook === true ? 'Want to cook' : '',
  ],
  source: textOf(data.link),
  paragraphs: [linesOf(data.text), titled('Notes', linesOf(data.notes)), titled('Nutrition', textOf(data.nutrition))],
  facts: {
    'Prep time': textOf(data.prepTime),
    'Cook time': textOf(data.cookTime),
    'Total time': textOf(data.totalTime),
  },
  createdAt: Date.UTC(2001, 0, 1) + parseFloat(textOf(data.date)) * 1000,
  pictures: listOf(data.images).map(textOf).filter(Boolean),
})

const isRecipe = data => listOf(data['@type']).some(type => /(?:^|[/:])recipe\/?$/i.test(textOf(type)))

// A schema.org value may be a text, a thing with a name, or a list of either.
const wordsOf = value => withoutHtml(textOf(isObject(value) ? (value.name ?? value.text ?? value['@value']) : value))
const allWordsOf = value => listOf(value).map(wordsOf).filter(Boolean)
const firstWordsOf = value => allWordsOf(value)[0] ?? ''

function durationOf(value) {
  const text = firstWordsOf(value)
  const parts = /^P(?:0Y)?(?:0M)?(?:(\d+)D)?(?:T(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?)?$/i.exec(text)
  if (!parts) return text
  const [days, hours, minutes, seconds] = parts.slice(1).map(part => Number(part) || 0)
  const total = Math.round(((days * 24 + hours) * 60 + minutes) * 60 + seconds)
  const counts = { h: Math.floor(total / 3600), min: Math.floor(total / 60) % 60, s: total % 60 }
  return Object.entries(counts)
    .filter(([, count]) => count)
    .map(([unit, count]) => `${count} ${unit}`)
    .join(' ')
}

// UN/CEFACT's codes for what a kitchen measures in. The last three are for a count.
const UNIT_CODES = new Map(
  Object.entries({
    ...{ MGM: 'mg', GRM: 'g', KGM: 'kg', ONZ: 'oz', LBR: 'lb', MLT: 'ml', CLT: 'cl', DLT: 'dl', LTR: 'l' },
    ...{ G25: 'tsp', G24: 'tbsp', G21: 'cup', OZA: 'fl oz', PT: 'pint', QT: 'quart', GLL: 'gallon' },
    ...{ C62: '', H87: '', EA: '' },
  }),
)

/** A text, or a thing that is or has an amount, as one line. */
function ingredientOf(value) {
  const amount = isObject(value) && (value.requiredQuantity ?? value.amount ?? value.value ?? value.minValue) != null
  if (!amount) return wordsOf(value).replace(/\s+/g, ' ')
  const given = value.requiredQuantity ?? value.amount ?? value
  const { value: number, minValue, maxValue, unitText, unitCode } = isObject(given) ? given : { value: given }
  const count = wordsOf(number) || allWordsOf([minValue, maxValue]).join('–')
  const unit = wordsOf(unitText) || (UNIT_CODES.get(textOf(unitCode).toUpperCase()) ?? wordsOf(unitCode))
  return oneLine(`${count} ${unit} ${wordsOf(value)}`)
}

/** What a list, a section, a list's item or a recipe within a recipe holds. */
const contentsOf = thing => thing.itemListElement ?? thing.recipeInstructions ?? thing.steps ?? thing.step ?? thing.item
const MOST_NESTED = 8
const STEP_NAME = new RegExp(`^(?:${anyOfList('step')} )?\\d+\\.?$`, 'i')

/** The lines of a list of ingredients. A list within it goes under its name. */
function ingredientsOf(value, depth = 0) {
  return listOf(value).flatMap(item => {
    const inner = isObject(item) && depth < MOST_NESTED && (item.itemListElement ?? item.item)
    if (!inner) return ingredientOf(item)
    const name = wordsOf(item)
    // An item may be only the address of what its name says.
    if (!item.itemListElement) return name && !isObject(inner) ? name : ingredientsOf(inner, depth + 1)
    return [...(name && !readCaption(name) ? [`## ${name}`] : []), ...ingredientsOf(inner, depth + 1)]
  })
}

/** Steps as `{ text, group }`, from texts, steps, and sections of them. A recipe among them is also put in `parts`. */
function stepsOf(value, parts, group = '', depth = 0) {
  return listOf(value).flatMap(step => {
    if (!isObject(step)) return { text: wordsOf(step), group }
    const name = firstWordsOf(step.name)
    const text = firstWordsOf(step.text ?? step.description)
    // A step's name is often its text again, or the start of it.
    const isNew = name && !text.startsWith(name.replace(/(?:\.{3}|…)$/, '')) && !STEP_NAME.test(name)
    if (step.recipeIngredient) parts.push({ name, itemListElement: step.recipeIngredient })
    const isAddress = /^https?:\S+$/.test(textOf(step.item))
    const inner =
      depth < MOST_NESTED && !isAddress
        ? stepsOf(contentsOf(step), parts, isNew ? name.replace(/:$/, '') : group, depth + 1)
        : []
    if (inner.length) return text && !text.includes(inner[0].text) ? [{ text, group: inner[0].group }, ...inner] : inner
    return { text: [isNew ? name.replace(text ? /[:.]$/ : /$^/, '') : '', text].filter(Boolean).join(': '), group }
  })
}

function nutritionOf(nutrition) {
  const facts = Object.entries(isObject(nutrition) ? nutrition : {})
    .sort(([a], [b]) => ascending(a, b))
    .filter(([key, value]) => !/^@|^text$/.test(key) && wordsOf(value))
  const label = key =>
    key
      .replace(/Content$/, '')
      .replace(/[A-Z]/g, ' $&')
      .toLowerCase()
  return facts.map(([key, value]) => `${label(key)} ${wordsOf(value)}`).join(', ') || wordsOf(nutrition)
}

function ratingOf(rating) {
  const value = Number(textOf(rating?.ratingValue).replace(',', '.'))
  return value > 0 && `${Number(value.toFixed(1))} of ${textOf(rating.bestRating) || 5}`
}

/** `names` holds those of the graph's other things by their ids, which is how a page may give the author. */
function fromSchemaOrg(data, names) {
  const title = firstWordsOf(data.name) || firstWordsOf(data.headline)
  const addresses = [data.url, data.mainEntityOfPage?.['@id'], data.mainEntityOfPage, data['@id']]
    .flatMap(listOf)
    .map(textOf)
  const address = addresses.find(text => /^https?:/.test(text)) ?? ''
  const parts = []
  const steps = stepsOf(data.recipeInstructions, parts)
  const given = listOf(data.recipeIngredient ?? data.ingredients)
  const own = given.length === 1 && !isObject(given[0]) ? wordsOf(given[0]).split('\n') : ingredientsOf(given)
  // A recipe may list its parts' ingredients itself.
  const isListed = new Set(own)
  const more = parts.filter(part => !ingredientsOf(part.itemListElement).every(line => isListed.has(line)))
  const named = value => allWordsOf(value).flatMap(text => text.split(','))
  return {
    // A page may hold several recipes.
    key: address && `page ${address} ${title}`,
    title,
    ingredients: [...own, ...ingredientsOf(more)].join('\n'),
    steps,
    yields: listOf(data.recipeYield ?? data.yield).map(ingredientOf),
    tags: [...named(data.recipeCategory), ...named(data.recipeCuisine)],
    source: sourceOf(
      allWordsOf([...new Set(listOf(data.author).map(author => names.get(author['@id']) ?? author))].slice(0, 20)).join(
        ', ',
      ),
      address,
    ),
    paragraphs: [firstWordsOf(data.description), titled('Notes', linesOf(allWordsOf(data.notes ?? data.recipeNotes)))],
    facts: {
      'Prep time': durationOf(data.prepTime),
      'Cook time': durationOf(data.cookTime),
      'Total time': durationOf(data.totalTime),
      Equipment: allWordsOf(data.tool).join(', '),
      Nutrition: nutritionOf(data.nutrition),
      'Rating at the source': ratingOf(data.aggregateRating),
      // These are written for search engines, and would flood the Library as tags.
      Keywords: named(data.keywords)
        .map(word => word.trim())
        .join(', '),
    },
    createdAt: NaN,
    hasPictures: listOf(data.image).length > 0,
  }
}

/** The other apps' recipes in a JSON value, alone, in lists or in a schema.org graph. */
export function recipesIn(data, depth = 0, names = new Map()) {
  if (depth > 12 || typeof data !== 'object' || data === null) return []
  if (Array.isArray(data)) return data.flatMap(item => recipesIn(item, depth + 1, names))
  if (isRecipe(data) || 'recipeIngredient' in data) return [fromSchemaOrg(data, names)]
  if (isPaprika(data)) return [fromPaprika(data)]
  if (isMela(data)) return [fromMela(data)]
  for (const thing of listOf(data['@graph']))
    if (thing['@id'] && thing.name) names.set(thing['@id'], firstWordsOf(thing.name).slice(0, LIMITS.author))
  return recipesIn([data['@graph'], data.mainEntity, data.itemListElement, data.item].flat(), depth + 1, names)
}
