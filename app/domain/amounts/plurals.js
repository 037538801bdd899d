import pluralize from 'pluralize'

import { cached } from '../helpers.js'
import { anyOfList, LANGUAGES, listWords, matchAt, pattern, readEntries } from '../words/index.js'

// The library would give any word an English plural, "Zwiebel" and "parsley" too, so it is asked only about known ones.

const [ENGLISH] = LANGUAGES
const singularsIn = lists =>
  lists.flatMap(list => readEntries(list)).flatMap(forms => (forms.length === 2 ? forms[0].split(' ').at(-1) : []))
const PORTIONS = new Set(
  singularsIn(['packs', 'pinches', 'spoonfuls', 'cupfuls', 'pieces', 'counts'].map(list => ENGLISH[list])),
)
const NOUNS = new Set([...listWords('countable'), ...PORTIONS, ...singularsIn(Object.values(ENGLISH.units))])
const NOT_ENGLISH = new Set(listWords('likeEnglish'))

/** A known noun as `[singular, plural]`, in the word's own capitals; or null. */
const findForms = cached(word => {
  if (NOT_ENGLISH.has(word) || !/^[a-zéñèê]{2,20}$/i.test(word)) return null
  if (NOUNS.has(word.toLowerCase())) return [word, pluralize.plural(word)]
  // The library takes "brownies" for the plural of "browny".
  const singulars = /s$/i.test(word) ? [word.slice(0, -1), pluralize.singular(word), word.slice(0, -2)] : []
  const singular = singulars.find(one => NOUNS.has(one.toLowerCase()))
  return singular ? [singular, word] : null
})

/** Whether a word is an English noun for something that is counted. */
export const isCountable = word => findForms(word) !== null

/** Words whose last goes with the quantity: "fluid ounce" or "fluid ounces". One that isn't known is left alone. */
export const wordFor = (quantity, words) =>
  words?.replace(/(?<!\S)\S+$/, word => findForms(word)?.[quantity > 1 ? 1 : 0] ?? word)

const ENDS_NAME = anyOfList('prepositions', 'and', 'of', 'to', 'from', 'about', 'plus', 'noteStarts')
const QUALITY = anyOfList('size', 'quality', 'form')
const NAME = pattern(
  'y',
)`(?:[ -]?(?:\([^()]{0,30}\)|${QUALITY}(?:,| ${anyOfList('or')})|(?!${ENDS_NAME}|${anyOfList('or')})(?:[^\s,;:.!()*]|\.(?=\d)|(?<=oz|lb)\.){1,30}(?![^\s,;:.!()*]))){1,8}`
const TRAILS = pattern()`^(?:[a-z]+(?:ed|ly)|${anyOfList('size', 'warmth', 'cut', 'asides', 'quality')}|\(.*)$`

/**
 * The noun that a count is of, among the words that start `at` this place, as `{ start, end, text }`: "yolk" of "egg yolk
 * beaten", and "head" of "small head cabbage". Null if its forms aren't known.
 */
export function countedNoun(text, at = 0) {
  const words = [...(matchAt(NAME, text, at)?.[0] ?? '').matchAll(/\([^()]*\)|[^\s(]+/g)]
  const noun =
    words.find(([word]) => PORTIONS.has(findForms(word)?.[0].toLowerCase())) ??
    words.findLast(([word]) => isCountable(word) || !TRAILS.test(word))
  if (!noun || !isCountable(noun[0])) return null
  return { start: at + noun.index, end: at + noun.index + noun[0].length, text: noun[0] }
}

/** The words for what is counted, as they go with the quantity: "small loaf" or "small loaves". */
export function wordsFor(quantity, words) {
  const noun = countedNoun(words)
  return noun ? words.slice(0, noun.start) + wordFor(quantity, noun.text) + words.slice(noun.end) : words
}
