import { idFrom } from '../../files/index.js'
import { readCaption } from './captions.js'
import { contentFrom } from './fit.js'
import { linesInCopy } from './html.js'
import { markLines } from './lines.js'
import { sortIngredients, sortSteps } from './lists.js'
import { asIngredient, isMeasured, readHeading } from './looks.js'
import { restoreEscapes } from './markup.js'
import { unfolded } from './paragraph.js'
import { sortLines } from './sortLines.js'

function linesIn(text, html) {
  const copied = html && linesInCopy(text, html)
  if (copied) return markLines(copied)
  const lines = markLines(unfolded(text))
  // A mail that was answered or passed on quotes the whole recipe.
  const isQuoted =
    lines.some(line => line.mark === 'quote' && isMeasured({ text: line.text })) &&
    !lines.some(line => line.mark !== 'quote' && (readCaption(line.text) || isMeasured(line)))
  return isQuoted ? markLines(text.replace(/^> ?/gm, '')) : lines
}

/** `sortLines` for a text, and the markup that was copied with it, if any. */
export const sortText = (text, html) => sortLines(linesIn(text, html))

/** The sorted lines of a text that is known to be one `list`. */
export function sortList(list, text, options = {}) {
  const lines = markLines(text)
  return list === 'steps' ? sortSteps(lines, options) : sortIngredients(lines, options)
}

export function ingredientFrom(line) {
  const row = asIngredient(line)
  return row.name ? row : { quantity: null, unit: '', name: restoreEscapes(line.text), note: '' }
}

/** Fills in the rows that a first list only named. */
function withAmounts(named, measured) {
  const unplaced = new Set(measured)
  const byName = new Map(measured.filter(row => !row.group).map(row => [row.name, row]))
  const filled = named.map(row => {
    const again = row.quantity === null && !row.note && byName.get(row.name)
    return unplaced.delete(again) ? { ...again, group: row.group } : row
  })
  return [...filled, ...unplaced]
}

const paragraphsOf = lines =>
  restoreEscapes(
    lines
      .map((line, at) => `${at && line.afterGap ? '\n' : ''}${line.mark === 'quote' ? line.text : line.written}`)
      .join('\n'),
  ).trim()

/** What sorted lines say, before it is fitted to the limits. A line that has no place goes to the description. */
export function partsFrom(lines) {
  const read = {}
  const lists = { ingredient: [], amount: [], step: [] }
  const placed = new Set()
  let [heading, lastKind] = []
  for (const line of lines) {
    const { kind, details } = line
    if (kind === 'caption' || kind === 'heading') heading = kind === 'heading' ? line : null
    if (kind === 'ingredient' || kind === 'step') {
      // A heading over ingredients doesn't reach on into the steps.
      if (kind !== lastKind && placed.has(heading)) heading = null
      const group = heading ? restoreEscapes(readHeading(heading) ?? heading.text) : ''
      const row = kind === 'step' ? { text: restoreEscapes(line.text) } : ingredientFrom(line)
      lists[kind === 'ingredient' && line.section === 'amounts' ? 'amount' : kind].push({ ...row, group })
      placed.add(line).add(heading)
      lastKind = kind
    } else if (kind === 'title' && !read.title) {
      read.title = line.isLabelled ? line.text : line.text.replace(/[:：]$/, '')
      placed.add(line)
    } else if (kind === 'note' && details && !details.title && !Object.keys(details).some(key => key in read)) {
      Object.assign(read, details)
      if (line.isWhole) placed.add(line)
    } else if (kind === 'caption' || kind === 'dropped') placed.add(line)
  }
  const tags = (read.tags ?? '').replace(/^\[(.*)\]$/, '$1').split(/[,;]|(?:^| )#/)
  return {
    ...read,
    title: restoreEscapes(read.title ?? ''),
    source: restoreEscapes(read.source ?? ''),
    tags: tags.map(restoreEscapes),
    description: paragraphsOf(lines.filter(line => !placed.has(line))),
    ingredients: withAmounts(lists.ingredient, lists.amount),
    steps: lists.step,
  }
}

export const readParts = (text, html) => partsFrom(sortText(text, html).lines)

/**
 * A revision's content from a recipe in plain text or Markdown. `html` is the clipboard's markup for the same selection.
 * What is no title, yield, tag, source, ingredient or step goes to the description. Without `newId`, a row's id follows
 * from its text.
 */
export const readRecipeText = (text, { html, newId } = {}) =>
  contentFrom(readParts(text, html), newId ? () => newId() : idFrom)
