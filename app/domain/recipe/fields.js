import { LIMITS } from './limits.js'

/**
 * @typedef Field
 * @property key Its name in the file.
 * @property label What a cook calls it.
 * @property type 'text', 'number' or 'tags', which decides what blank is and when two values are equal.
 * @property limit The most characters, or the most tags.
 * @property max For a number, the name of its limit in LIMITS.
 * @property required It can't be blank.
 * @property sparse It is left out of the file when blank.
 * @property late It is newer than the format, so a file may hold something else under its name. Such a value is kept,
 *   and reads as blank. Every field added from now on is late and sparse.
 * @property inherited A revision that lacks it takes the recipe's.
 * @property words Where a comparison of rows puts its word differences.
 * @property prose It runs to sentences: Combine joins separate edits to it, and it has several lines.
 * @property part Fields of one part are a single value to Combine: 2 tsp and 1 tbsp must not make 2 tbsp.
 */

const late = { type: 'text', late: true, sparse: true }
const heading = { key: 'group', label: 'Heading', type: 'text', limit: LIMITS.group, sparse: true }

/** Every field that a cook writes, in the order shown. The schema, the Editor, Compare, Combine and print follow it. */
export const FIELDS = {
  recipe: [
    { key: 'title', label: 'Title', type: 'text', limit: LIMITS.title, required: true, inherited: true },
    { key: 'description', label: 'Description', ...late, limit: LIMITS.description, prose: true },
    { key: 'source', label: 'Source', ...late, limit: LIMITS.source },
    { key: 'servings', label: 'Servings', type: 'number', max: 'servings', part: 'servings' },
    { key: 'yieldUnit', label: 'What it makes', ...late, limit: LIMITS.unit, part: 'servings' },
    { key: 'tags', label: 'Tags', type: 'tags', limit: LIMITS.tags, inherited: true },
  ],
  ingredients: [
    { key: 'quantity', label: 'Quantity', type: 'number', max: 'quantity', part: 'amount' },
    {
      key: 'quantityMax',
      label: 'Upper end of the range',
      type: 'number',
      max: 'quantity',
      sparse: true,
      part: 'amount',
    },
    { key: 'unit', label: 'Unit', type: 'text', limit: LIMITS.unit, part: 'amount' },
    { key: 'name', label: 'Name', type: 'text', limit: LIMITS.name, required: true, words: 'nameWords' },
    { key: 'note', label: 'Note', type: 'text', limit: LIMITS.note, words: 'noteWords', prose: true },
    heading,
  ],
  steps: [
    { key: 'text', label: 'Step', type: 'text', limit: LIMITS.step, required: true, words: 'words', prose: true },
    { ...heading, ...late },
  ],
}

/** The lists of rows, and what one row of each is called. */
export const ROW_NAMES = { ingredients: 'ingredient', steps: 'step' }
export const LISTS = Object.keys(ROW_NAMES)

/** The recipe's optional texts that stand by themselves. Each is offered in the Editor, shown, searched and printed. */
export const EXTRAS = FIELDS.recipe.filter(field => field.sparse && !field.part)

/** The fields that together are an ingredient's amount. */
export const AMOUNT_FIELDS = FIELDS.ingredients.filter(({ part }) => part === 'amount')

/** What a revision says about its own making. All the rest of it is content, and passes to the next revision. */
export const REVISION_FACTS = [
  'id',
  'recipeId',
  'number',
  'parentRevisionId',
  'mergedRevisionId',
  'restoredFromId',
  'variantId',
  'authorLabel',
  'createdAt',
  'changeSummary',
  'withheld',
  'madeSummary',
]

/** `owner` is 'recipe' or a list's name. */
export const findField = (owner, key) => FIELDS[owner].find(field => field.key === key)

const NO_TAGS = Object.freeze([])
const BLANKS = { text: '', number: null, tags: NO_TAGS }

export const blankValue = field => BLANKS[field.type]

/** Whether a text has at most `limit` code points. One is one or two UTF-16 units, so few texts need counting. */
export const fits = (text, limit) => text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit)

/** A field's value in a revision or a row: blank if it is absent, or holds what another app put there. */
export function readField(field, holder) {
  const value = holder[field.key]
  if (value == null || (field.late && !(typeof value === 'string' && fits(value, field.limit))))
    return blankValue(field)
  return value
}

export const isBlank = value => value === null || value.length === 0

/** A copy of a revision or a row, with the field set. */
export function withValue(field, holder, value) {
  const changed = { ...holder, [field.key]: value }
  if (field.sparse && isBlank(value)) delete changed[field.key]
  return changed
}

const normalTags = tags => [...new Set(tags.map(tag => tag.normalize()))].sort()

// Text is the same in any Unicode normal form, and tags in any order.
const EQUALS = {
  text: (a, b) => a.normalize() === b.normalize(),
  number: () => false,
  tags: (a, b) => JSON.stringify(normalTags(a)) === JSON.stringify(normalTags(b)),
}

export function sameValue(field, left, right) {
  if (left[field.key] === right[field.key]) return true
  const a = readField(field, left)
  const b = readField(field, right)
  return a === b || EQUALS[field.type](a, b)
}

/** The fields' values as one text, which is equal exactly when they all are. */
export const spellValues = (fields, holder) =>
  JSON.stringify(
    fields.map(field => {
      const value = readField(field, holder)
      return field.type === 'tags' ? normalTags(value) : field.type === 'text' ? value.normalize() : value
    }),
  )

/** Two tags that differ only in case are one tag. */
export const tagKey = tag => tag.normalize().toLowerCase()
