import { unitInfo } from '../../amounts/index.js'
import { idFrom, readCollectedDocument, Refusal } from '../../files/index.js'
import { createDocument } from '../../history/index.js'
import { LIMITS, LISTS } from '../../recipe/index.js'
import { oneLine } from '../../words/index.js'
import { contentFrom } from '../text/fit.js'
import { atStepNumbers } from '../text/paragraph.js'
import { partsFrom, sortList, sortText } from '../text/readRecipeText.js'
import { readYield } from '../text/sortLines.js'
import { sortedAsShown, withShown } from './page.js'

// Past what a recipe's rows and description can hold, and refused before any of it is read.
const MOST_CHARACTERS = 2.5e6
const MOST_LINES = 5000

function checkSize(...texts) {
  const text = texts.join('\n')
  if (text.length > MOST_CHARACTERS || text.split('\n', MOST_LINES + 1).length > MOST_LINES) {
    throw new Refusal('It has too much text for one recipe.')
  }
}

function checkRowCounts(content) {
  const list = LISTS.find(name => content[name].length > LIMITS.rows)
  if (list) throw new Refusal(`It has more than ${LIMITS.rows} ${list}.`)
}

/**
 * A recipe with one revision. Its ids follow from `key`, or without one from what it says, so that it is the same
 * recipe whenever it is taken in, and a changed copy is another revision of it.
 */
function documentFrom(read, { key, app, createdAt }, { now, untitled }) {
  checkRowCounts(read)
  // A heading is said again on each of its rows, so only its start may count.
  const steps = read.steps.map(step => ({ ...step, group: step.group?.slice(0, LIMITS.step) }))
  const id = idFrom(key || JSON.stringify([read.title, read.description, read.ingredients, steps]))
  const content = contentFrom({ ...read, title: oneLine(read.title) || untitled }, row => idFrom(`${id} ${row}`))
  checkRowCounts(content)
  if (!content.ingredients.length && !content.steps.length) throw new Refusal('It has no ingredients and no steps.')
  const ids = [id, idFrom(JSON.stringify({ ...content, title: read.title }))]
  const stamp = { now: createdAt > 0 && createdAt < now ? new Date(createdAt) : now, newId: () => ids.shift() }
  return readCollectedDocument(
    JSON.stringify(createDocument(content, app ? `Imported from ${app}` : 'Imported', stamp)),
  )
}

const NO_HEADING = { kind: 'caption' }

/** The sorted lines of one text, or of `{ text, group }`s that another app has already told apart. */
function sortSteps(steps) {
  const sort = text => sortList('steps', atStepNumbers(text).join('\n'), { isWholeStep: true })
  if (typeof steps === 'string') return sort(steps)
  return steps.flatMap(({ text, group }, at) => {
    const opening = group ? { kind: 'heading', text: group, written: group } : NO_HEADING
    return group === (steps[at - 1]?.group ?? '') ? sort(text) : [opening, ...sort(text)]
  })
}

/** `{ document, isGuessed }` from a recipe in the shape that `recipesIn` gives. `options` is `{ now, untitled }`. */
export function fromOtherApp(recipe, options) {
  const method = Array.isArray(recipe.steps) ? recipe.steps.map(step => step.text).join('\n') : recipe.steps
  checkSize(recipe.ingredients, method, ...recipe.paragraphs)
  const rows = sortList('ingredients', recipe.ingredients)
  const lines = [...(recipe.shown ? sortedAsShown(rows, recipe.shown) : rows), NO_HEADING, ...sortSteps(recipe.steps)]
  const listed = partsFrom(lines)
  const { ingredients, steps, isGuessed } = recipe.shown ? withShown(listed, recipe.shown) : listed
  // Of ["24", "24 cookies"], the second says more.
  const yields = recipe.yields.filter(Boolean).map(text => ({ text, ...readYield(text, true) }))
  const { servings, yieldUnit } =
    yields.find(one => one.yieldUnit && one.servings === yields[0].servings) ?? yields.find(one => one.servings) ?? {}
  const unsaid = yields.filter(one => !one.isWhole || one.servings !== servings).map(one => one.text)
  const facts = Object.entries({ Yield: unsaid.join(', '), ...recipe.facts }).filter(([, value]) => value)
  const [first, ...more] = recipe.paragraphs
  const paragraphs = [first, listed.description, facts.map(fact => fact.join(': ')).join('\n'), ...more]
  const description = paragraphs
    .filter(Boolean)
    .join('\n\n')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
  const { title, tags, source } = recipe
  // A recipe needs a row, and one that was kept as only a note or a link mustn't be left behind.
  const lone = recipe.app && !ingredients.length && !steps.length && (description || source)
  const body = lone ? { steps: [{ text: lone }] } : { description, steps: steps }
  const document = documentFrom({ title, tags, source, servings, yieldUnit, ingredients, ...body }, recipe, options)
  return { document, isGuessed: isGuessed || lines.some(line => line.isGuess) }
}

/** The same from text or Markdown. Any text can be pasted, but a file has to look like a recipe. */
export function fromText(text, options) {
  checkSize(text)
  const { lines, captions } = sortText(text)
  const read = partsFrom(lines)
  const counted = read.ingredients.filter(row => row.quantity !== null)
  const measured = counted.filter(row => unitInfo(row.unit))
  const isList =
    measured.length >= 2 ||
    (counted.length >= 2 && read.steps.length > 0 && counted.length * 2 >= read.ingredients.length)
  if (!captions && !isList) throw new Refusal('It is text, but no ingredients or steps were found in it.')
  return { document: documentFrom(read, {}, options), isGuessed: captions < 2 || lines.some(line => line.isGuess) }
}
