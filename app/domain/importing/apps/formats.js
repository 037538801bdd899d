import { ascending } from '../../helpers.js'
import { LIMITS } from '../../recipe/index.js'
import { withoutHtml } from './html.js'

// Each format is put into one shape, of texts that may be empty:
// { key, app, title, ingredients, steps, yields, tags, source, paragraphs, facts, createdAt, hasPictures }

const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value)
const listOf = value => [value].flat(4).filter(item => item != null && item !== '')
const textOf = value => (typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '')
const linesOf = value => listOf(value).map(textOf).join('\n')
const titled = (heading, text) => text && `${heading}\n${text}`

function sourceOf(...texts) {
  const given = texts.filter(Boolean)
  // "Example.com" adds nothing to "https://example.com/bread".
  return given
    .filter((text, at) => !given.slice(at + 1).some(later => later.toLowerCase().includes(text.toLowerCase())))
    .join(', ')
}

const isPaprika = data => 'name' in data && ('directions' in data || ('uid' in data && 'ingredients' in data))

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
    textOf(data.description),
    titled('Notes', textOf(data.notes)),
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
  hasPictures: Boolean(data.photo_data || data.photos?.length),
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
  paragraphs: [textOf(data.text), titled('Notes', textOf(data.notes)), titled('Nutrition', textOf(data.nutrition))],
  facts: {
    'Prep time': textOf(data.prepTime),
    'Cook time': textOf(data.cookTime),
    'Total time': textOf(data.totalTime),
  },
  createdAt: Date.UTC(2001, 0, 1) + parseFloat(textOf(data.date)) * 1000,
  hasPictures: Boolean(data.images?.length),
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

function ingredientOf(value) {
  const isMeasured = isObject(value) && value.value != null
  const words = isMeasured ? [value.value, value.unitText, value.name].map(wordsOf).join(' ') : wordsOf(value)
  return words.replace(/\s+/g, ' ')
}

/** Steps as `{ text, group }`, from texts, HowToSteps, and HowToSections of them. */
function stepsOf(value, group = '', depth = 0) {
  return listOf(value).flatMap(step => {
    if (!isObject(step)) return { text: wordsOf(step), group }
    const name = firstWordsOf(step.name)
    if (step.itemListElement && depth < 5)
      return stepsOf(step.itemListElement, name.replace(/:$/, '') || group, depth + 1)
    const text = firstWordsOf(step.text ?? step.description)
    // A step's name is often its text again, or the start of it.
    const isNew = name && !text.startsWith(name.replace(/(?:\.{3}|…)$/, '')) && !/^(?:step )?\d+\.?$/i.test(name)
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
  const ingredients = listOf(data.recipeIngredient ?? data.ingredients)
  const named = value => allWordsOf(value).flatMap(text => text.split(','))
  return {
    // A page may hold several recipes.
    key: address && `page ${address} ${title}`,
    title,
    ingredients:
      ingredients.length === 1 && !isObject(ingredients[0])
        ? wordsOf(ingredients[0])
        : ingredients.map(ingredientOf).join('\n'),
    steps: stepsOf(data.recipeInstructions),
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
