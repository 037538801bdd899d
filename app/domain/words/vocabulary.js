import { cached, groupBy } from '../helpers.js'
import { fold } from './fold.js'
import * as BY_NAME from '../languages/index.js'

/** English first. Where two languages spell two things alike, the earlier one's meaning stands. */
export const LANGUAGES = [...new Set(['en', ...Object.keys(BY_NAME).sort()])].map(name => BY_NAME[name])

function withEndings(spelling) {
  if (!spelling.endsWith(')')) return spelling
  const [, stem = spelling, endings] = /^(.*\S)\((.+)\)$/.exec(spelling) ?? []
  return [stem, ...(endings?.split('/').map(ending => stem + ending) ?? [])]
}

/** A list's entries, each as all its spellings: "box(es), loaf|loaves" is [['box', 'boxes'], ['loaf', 'loaves']]. */
export const readEntries = (list = '') =>
  list ? list.split(/,\s+/).map(entry => entry.split('|').flatMap(withEndings)) : []

const wordsOf = cached(name => {
  if (!(name in BY_NAME.en)) throw new Error(`No list of words is called ${name}.`)
  return LANGUAGES.flatMap(language => readEntries(language[name]).flat())
})

/** The words of these lists, in all languages. */
export const listWords = (...names) => names.flatMap(wordsOf)

/** For a pattern: the letters of the scripts that put spaces between their words. */
export const LETTER = '[a-zß-öø-ÿā-žа-яё]'
const IS_LETTER = new RegExp(LETTER, 'i')

const escaped = word =>
  word
    .replace(/[.+?()[\]]/g, '\\$&')
    .replaceAll("'", "['’]")
    .replace(/\*$/, '')
    .replace(/^\*/, `${LETTER}*`)

/** A pattern, to use with the flag `i`, that matches the longest of these words that stands there whole. */
export function patternFor(words) {
  const longestFirst = [...new Set(words)].sort((a, b) => b.length - a.length)
  const shapes = groupBy(longestFirst, word => {
    const [isWordStart, isWordEnd] = [word[0] === '*' || IS_LETTER.test(word[0]), IS_LETTER.test(word.at(-1))]
    return `${isWordStart ? `(?<!${LETTER})` : ''}(?:…)${isWordEnd ? `(?!${LETTER})` : ''}`
  })
  // Sorting puts an open end first, so that "ca." wins over "ca".
  const sources = [...shapes.keys()]
    .sort()
    .map(shape => shape.split('…').join(shapes.get(shape).map(escaped).join('|')))
  return `(?:${sources.join('|')})`
}

/** `patternFor` the words of these lists. */
export const anyOfList = (...names) => patternFor(listWords(...names))

/** The same for folded text. */
export const anyOfFolded = (...names) => patternFor(listWords(...names).map(fold))

/** Makes a template into a RegExp that ignores capitals. Backslashes are as in a literal. */
export const pattern =
  (flags = '') =>
  (...template) =>
    new RegExp(String.raw(...template), `i${flags}`)

/** What a RegExp with the flag `y` or `g` matches at or after this place, or null. */
export function matchAt(regExp, text, at) {
  regExp.lastIndex = at
  return regExp.exec(text)
}
