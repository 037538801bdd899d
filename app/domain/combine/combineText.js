import { diff3Merge } from 'node-diff3'

import { isReadable, scanAmounts } from '../amounts/index.js'
import { pairByWording } from '../recipe/index.js'
import { anyOfList, pattern, splitSentences, splitSurely, tokenize } from '../words/index.js'

// A space goes with the word after it. Standing alone it would match any other space, and splice unrelated phrases.
// So does a degree sign, or it would stand between a temperature and its scale as an untouched word.
function wordsOf(text) {
  const words = []
  for (const token of tokenize(text)) words.push(/[\s°]$/.test(words.at(-1) ?? '') ? words.pop() + token : token)
  return words
}

const sentencesOf = (text, split = splitSentences) =>
  split(text)
    .map(sentence => sentence.trim())
    .filter(Boolean)

// Any word can be a unit ("2 very small cans"), and "100 g of sugar" says nothing of salt. So a number owns the words
// after it, up to where its phrase ends.
const COUNTED = pattern(
  'u',
)`^\.?(?: ?[\u3041-\u9fff]{1,4}|(?: ?(?!${anyOfList('and', 'then', 'until')})[\p{L}°%'’-]+(?:\.(?= ))?){0,5})`

/** A sentence's numbers, each with its unit and what it measures, as one value. In other languages any word may be one. */
function figuresOf(sentence) {
  if (!isReadable(sentence)) return sentence
  const withWords = ({ text, end }) => text + COUNTED.exec(sentence.slice(end))[0].replace(/\.$/, '')
  return scanAmounts(sentence).map(withWords).join('\n')
}

/** Whether each sentence of `text` has only numbers and units that one side wrote together. */
function keepsFigures(text, left, right) {
  if (text === left || text === right) return true
  const figuresIn = whole => sentencesOf(whole, splitSurely).map(figuresOf)
  const written = new Set(['', ...[left, right].flatMap(figuresIn)])
  return figuresIn(text).every(figures => written.has(figures))
}

function tally(text) {
  const counts = new Map()
  for (const sentence of sentencesOf(text)) counts.set(sentence, (counts.get(sentence) ?? 0) + 1)
  return counts
}

/** Whether `text` holds a sentence twice, and more often than either side does. */
function repeats(text, left, right) {
  const sides = [left, right].map(tally)
  return [...tally(text)].some(
    ([sentence, count]) => count > 1 && sides.every(side => (side.get(sentence) ?? 0) < count),
  )
}

/** Whether a sentence of `base`, as it was or reworded, stands in another order in `text`. */
function movesSentence(base, text) {
  const [before, after] = [base, text].map(whole => sentencesOf(whole).map((sentence, at) => ({ text: sentence, at })))
  const pairs = pairByWording('steps', before, after).filter(({ alike }) => alike !== 'related')
  return pairs.some(({ left }, at) => left.at < pairs[at - 1]?.left.at)
}

const settled = pieces => ({ left: pieces.join(''), right: pieces.join('') })

function combineWords(left, base, right) {
  const regions = diff3Merge(wordsOf(left), wordsOf(base), wordsOf(right))
  const both = regions.every(({ ok }) => ok) && settled(regions.flatMap(({ ok }) => ok))
  return both && keepsFigures(both.left, left, right) ? both : { left, right }
}

/** The edits that made `base` into `edited`, made to a text that says the same as `base` in other units. */
export const carryEdits = (text, base, edited) =>
  diff3Merge(wordsOf(text), wordsOf(base), wordsOf(edited))
    .flatMap(({ ok, conflict }) => ok ?? conflict.b)
    .join('')

const staysInPlace = (sentences, base) =>
  sentences.length === base.length && sentences.every((text, at) => text === base[at] || !base.includes(text))

// Changed sentences that are neighbours come as one region. Where they line up, each is settled by itself.
const combineSentences = ({ a, o, b }) =>
  staysInPlace(a, o) && staysInPlace(b, o)
    ? o.map((base, at) => combineWords(a[at], base, b[at]))
    : combineWords(a.join(''), o.join(''), b.join(''))

/**
 * Takes separate edits from both sides. Where edits touch, or both change the numbers of one sentence, each side keeps
 * its own sentence. Where a sentence moved, each keeps its whole text. So the `left` and `right` that come back are
 * equal only if nothing collided.
 */
export function combineText(left, base, right) {
  if (movesSentence(base, left) || movesSentence(base, right)) return { left, right }
  // The space gives the first word the same form as any other.
  const regions = diff3Merge(...[left, base, right].map(text => splitSentences(` ${text}`)))
  const parts = regions.flatMap(({ ok, conflict }) => (ok ? settled(ok) : combineSentences(conflict)))
  const spell = side => parts.map(part => part[side]).join('')
  const options = { left: spell('left').trim(), right: spell('right').trim() }
  const isSound = text => keepsFigures(text, left, right) && !repeats(text, left, right)
  return Object.values(options).every(isSound) ? options : { left, right }
}
