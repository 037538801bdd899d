import { measureOut, wordsFor } from '../amounts/index.js'
import { cached } from '../helpers.js'
import {
  blankValue,
  EXTRAS,
  FIELDS,
  findField,
  LISTS,
  readField,
  REVISION_FACTS,
  spellValues,
  withValue,
} from './fields.js'

/** The fields that are written even when blank, of 'recipe' or of a row of a list. */
export const blankFields = owner =>
  Object.fromEntries(FIELDS[owner].filter(field => !field.sparse).map(field => [field.key, blankValue(field)]))

export const NO_CONTENT = { ...blankFields('recipe'), ingredients: [], steps: [] }

const without = (holder, keys) => Object.fromEntries(Object.entries(holder).filter(([key]) => !keys.includes(key)))

/** What a revision passes on to the next, with the fields that the app doesn't know. */
export const revisionContent = revision => without(revision, REVISION_FACTS)

/** The content without its lists. */
export const recipeDetails = content => without(content, [...REVISION_FACTS, ...LISTS])

/** Whichever of the description, the source and their like a revision has, as `{ field, text }`. */
export const listExtras = content =>
  EXTRAS.map(field => ({ field, text: readField(field, content) })).filter(({ text }) => text.trim())

/** The texts that a search looks through, of 'recipe' or of a row of a list. */
export const searchableTexts = (owner, holder) =>
  FIELDS[owner].filter(field => field.type !== 'number').flatMap(field => readField(field, holder))

const YIELD_UNIT = findField('recipe', 'yieldUnit')

/** What `servings` counts, or '' for servings. */
export const readYieldUnit = content => readField(YIELD_UNIT, content).trim()

// Nobody serves 3¼, but a loaf and a half can be baked.
function countAt(servings, options) {
  const shown = measureOut({ quantity: servings, unit: '' }, options)
  return shown.written && shown.count > 2 ? { ...shown, text: `≈ ${Math.round(servings * options.scale)}` } : shown
}

/** "Serves 4", "Makes 24 cookies", or '' when the recipe doesn't say. */
export function yieldText(content, { scale = 1, decimalMark } = {}) {
  const { text, count } = content.servings ? countAt(content.servings, { scale, decimalMark }) : {}
  const unit = readYieldUnit(content)
  if (unit) return ['Makes', text, count ? wordsFor(count, unit) : unit].filter(Boolean).join(' ')
  return text ? `Serves ${text}` : ''
}

const HEADINGS = Object.fromEntries(LISTS.map(list => [list, findField(list, 'group')]))

/** The heading that a row stands under, or ''. */
export const rowHeading = (list, row) => readField(HEADINGS[list], row)

/** The row under a heading, or under none for ''. The same row, if it is there already. */
export const underHeading = (list, row, heading) =>
  rowHeading(list, row) === heading ? row : withValue(HEADINGS[list], row, heading)

/** Runs of a list's rows that share a heading, in order, as `{ group, rows }`. */
export function groupRows(list, rows) {
  const runs = []
  for (const row of rows) {
    const group = rowHeading(list, row)
    if (runs.at(-1)?.group !== group) runs.push({ group, rows: [] })
    runs.at(-1).rows.push(row)
  }
  return runs
}

const rowKeys = Object.fromEntries(LISTS.map(list => [list, cached(row => spellValues(FIELDS[list], row))]))

/** A text that is equal for two rows of a list that read the same, whatever their ids. */
export const rowKey = (list, row) => rowKeys[list](row)

/** A text that is equal for contents that read the same to the letter, whatever their row ids. */
export const contentKey = cached(
  content =>
    spellValues(FIELDS.recipe, content) + LISTS.map(list => content[list].map(rowKeys[list]).join('')).join('\n'),
)

export const readsTheSame = (left, right) => contentKey(left) === contentKey(right)
