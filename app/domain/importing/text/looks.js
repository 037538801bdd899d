import { cached } from '../../helpers.js'
import { LIMITS } from '../../recipe/index.js'
import { anyOfList } from '../../words/index.js'
import { takeAmount } from './amounts.js'
import { opensWith } from './captions.js'
import { isItem } from './lines.js'
import { readPlainIngredient } from './readIngredientLine.js'

// What a line looks like, whatever stands round it.

export const endsSentence = text => /[.!?。！？]["”')]?$/.test(text)
// Chinese and Japanese have a word for about every sign.
export const wordCount = cached(text =>
  text.length > 400 ? Infinity : (text.match(/[\u3040-\u9fff]|[^\s\u3040-\u9fff]+/g)?.length ?? 0),
)

export const asIngredient = cached(line => readPlainIngredient(line.text))
export const hasAmount = line => asIngredient(line).quantity !== null

const countsNoFood = opensWith('notFood')
const isGreeting = opensWith('greetings')
export const opensWithAction = opensWith('stepOpeners')

/** Whether a line is an ingredient with an amount. */
export const isMeasured = cached(line => {
  const { text, mark } = line
  const words = wordCount(text)
  if (mark === 'quote' || mark === 'aside' || words > 45) return false
  // Most of a method needn't be read for an amount.
  if (endsSentence(text) && !takeAmount(text)) return false
  const { quantity, unit, name } = asIngredient(line)
  if (quantity === null || countsNoFood(name) || !/\p{L}/u.test(unit + name)) return false
  // "Add the flour, 200 g" is a step, and "2 hours later, knead it." too.
  if (!takeAmount(text)) return wordCount(name) < 6 && !opensWithAction(text)
  return !endsSentence(text) || Boolean(unit) || words < 6 || wordCount(name) < 4
})

export const isShort = ({ text, mark }) => mark !== 'number' && wordCount(text) <= 6 && !endsSentence(text)

const NAMES_GROUP = new RegExp(
  `^(?:${anyOfList('groupOpeners')} [^,.:\\d]{1,50}|${anyOfList('groupNames')}(?: \\(.*\\))?)$`,
  'i',
)

/** The heading that a line says it is, as "For the sauce:", "[Sauce]" and "## Sauce" do, or undefined. */
export function readHeading({ text, mark, shape }) {
  if (mark === 'number' || [...text.slice(0, 200)].length > LIMITS.group + 3) return undefined
  const named = /^[[【]([^[\]]+)[\]】]:?$/.exec(text)?.[1] ?? /^(.+?) ?[:：]$/.exec(text)?.[1]
  if (named || mark === 'heading') return named ?? text
  return (!mark || shape) && NAMES_GROUP.test(text) ? text : undefined
}

/** Whether a line is a sentence or more. */
export const isProse = line =>
  !isMeasured(line) &&
  !isShort(line) &&
  readHeading(line) === undefined &&
  (!isItem(line) || line.mark === 'number' || endsSentence(line.text) || wordCount(line.text) > 20)

/** Whether a text has a capital on most of its longer words, as a name has. */
export function isInTitleCase(text) {
  const words = text.replace(/\(.*/, '').match(/\p{L}[\p{L}'’-]{3,}/gu) ?? [text]
  return /^\P{Ll}/u.test(text) && words.filter(word => /^\p{Lu}/u.test(word)).length >= words.length * 0.7
}

const CHATTER = new RegExp(`(?:^| )${anyOfList('chatter')} .*[:!]$`, 'i')

/** "Tom,", "Sure! Here's a recipe:" and "Made a few changes:", but not "Hello Dolly Bars". */
export const isChat = text =>
  (text.endsWith(',') && wordCount(text) < 4) ||
  (isGreeting(text) && (/[,!:]/.test(text) || wordCount(text) < 3 || !isInTitleCase(text))) ||
  (CHATTER.test(text) && !isInTitleCase(text))
