import { formatQuantity } from '../../amounts/index.js'
import {
  FIELDS,
  findField,
  fits,
  howAlike,
  isBlank,
  LIMITS,
  LISTS,
  pairByWording,
  readField,
  withValue,
} from '../../recipe/index.js'
import { oneLine } from '../../words/index.js'
import { contentFrom } from './fit.js'
import { readPlainIngredient } from './readIngredientLine.js'
import { partsFrom, sortList, sortText } from './readRecipeText.js'

const LONGEST_PASTE = 100000

export function checkPaste(text) {
  if (text.length > LONGEST_PASTE) throw new Error('That is too long for one recipe: over 100,000 characters.')
}

/**
 * The sorted lines of pasted text, or an error that names the cause. With a `list`, the text is taken for that list's
 * rows, unless it has captions that say otherwise.
 */
export function sortPaste(text, { html, list } = {}) {
  checkPaste(text)
  if (!text.trim()) throw new Error('Paste the recipe’s text here first.')
  const { lines, captions } = sortText(text, html)
  if (list && !captions) return sortList(list, text)
  // A page is often shared as its title and its address.
  if (
    lines.length < 4 &&
    /https?:\/\/|\bwww\./.test(text) &&
    lines.every(({ kind }) => kind === 'title' || kind === 'note')
  )
    throw new Error(
      'That is a link, and Proofbook never goes online. Open the page, copy the recipe’s text, and paste that.',
    )
  return lines
}

/** A revision's content from `sortPaste`'s lines, or an error that names the cause. */
export function readPaste(lines, newId) {
  const content = contentFrom(partsFrom(lines), () => newId())
  const tooLong = LISTS.find(name => content[name].length > LIMITS.rows)
  if (tooLong) throw new Error(`That has more than ${LIMITS.rows} ${tooLong}. Paste one recipe at a time.`)
  return content
}

// Text that has been through a message has lost its exact spacing, and an amount its last decimals.
const spelled = value => (typeof value === 'number' ? formatQuantity({ quantity: value, unit: '' }) : String(value))
const squeezed = value => oneLine(spelled(value).normalize())

/** `kept`, with each of these fields that reads otherwise in `pasted`. */
const withChanges = (fields, kept, pasted) =>
  fields.reduce((holder, field) => {
    const value = readField(field, pasted)
    return squeezed(value) === squeezed(readField(field, kept)) ? holder : withValue(field, holder, value)
  }, kept)

const lineOf = row => [formatQuantity(row, { exact: true }), row.unit, row.name].filter(Boolean).join(' ')

/** An ingredient as it reads once it has been typed out, which may move words from its name to its note or amount. */
const retyped = row => ({
  id: row.id,
  group: row.group,
  ...readPlainIngredient([lineOf(row), row.note].filter(Boolean).join(', ')),
})

function rowsOver(list, saved, pasted) {
  const byId = new Map(saved.map(row => [row.id, row]))
  const seen = list === 'ingredients' ? retyped : row => row
  const pastedById = new Map(pasted.map(row => [row.id, row]))
  const changed = new Map()
  for (const { left, right } of pairByWording(list, saved.map(seen), pasted.map(seen))) {
    const differing = FIELDS[list].filter(field => withChanges([field], left, right) !== left)
    // The name and note stay as they were divided, unless their words have changed.
    const keepsWords = differing.every(({ key }) => key === 'group' || key.startsWith('quantity'))
    const old = byId.get(left.id)
    const isAmountInName = differing.some(({ key }) => key !== 'group') && old.quantity !== left.quantity
    changed.set(
      right.id,
      withChanges(keepsWords && !isAmountInName ? differing : FIELDS[list], old, pastedById.get(right.id)),
    )
  }
  return pasted.map(row => changed.get(row.id) ?? row)
}

function detailsOver(content, pasted) {
  const description = findField('recipe', 'description')
  const lines = readField(description, pasted).split('\n')
  // A message may open with a greeting, which is then no new title.
  const titleAt = pasted.title === content.title ? -1 : lines.findIndex(line => line && line === content.title)
  if (titleAt >= 0) lines.splice(0, titleAt + 1, pasted.title, ...lines.slice(0, titleAt))
  const [before, now] = [readField(description, content), lines.join('\n').trim()]
  const both = `${before}\n\n${now}`
  const isRemark = before && now && howAlike('steps', { text: before }, { text: now }) === 'other'
  const given = {
    ...pasted,
    ...(titleAt >= 0 && { title: content.title }),
    description: isRemark && fits(both, description.limit) ? both : now,
  }
  const hasYield = given.servings || given.yieldUnit
  const fields = FIELDS.recipe.filter(field => (field.part ? hasYield : !isBlank(readField(field, given))))
  return withChanges(fields, content, given)
}

/**
 * `content` with a pasted version laid over it. Rows that are recognised among the `parent`'s keep their ids, so that a
 * comparison shows only what was changed. A detail or a whole list that the paste leaves out stays as it is.
 */
export function pasteOver(content, pasted, parent = content) {
  const lists = LISTS.filter(list => pasted[list].length).map(list => [
    list,
    rowsOver(list, parent[list], pasted[list]),
  ])
  return { ...detailsOver(content, pasted), ...Object.fromEntries(lists) }
}
