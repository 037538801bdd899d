import { anyOfList, LANGUAGES, LETTER, pattern, patternFor, readEntries } from '../words/index.js'

const UNSPACED = /[\u3041-\u9fff]/

const VERBS = LANGUAGES.flatMap(({ actions = {}, conjugate = verb => verb }) =>
  Object.entries(actions).flatMap(([action, list]) =>
    readEntries(list).map(([word]) => ({ action, word, forms: conjugate(word) })),
  ),
).sort((a, b) => b.word.length - a.word.length)

function makeFinder(verbs, before, after) {
  const regExp = pattern('g')`${before}(?:${verbs.map(({ forms }) => `(${forms})`).join('|')})${after}`
  return text =>
    Array.from(text.matchAll(regExp), match => {
      const { action, word } = verbs[match.indexOf(match[0], 1) - 1]
      // A prefix changes a German verb, so that keeps its own spelling.
      const written = match[0].toLowerCase()
      return {
        action,
        word: written.endsWith(word) ? written : word,
        at: match.index,
        end: match.index + written.length,
      }
    })
}

const NO_NOUN = `(?! ?${anyOfList('notAfterVerb')})`
const findSpaced = makeFinder(
  VERBS.filter(({ word }) => !UNSPACED.test(word)),
  `(?<!${LETTER}|-)(?:(?<!${anyOfList('notBeforeVerb')} )|(?<!in )(?=${anyOfList('stages')}))`,
  `(?!${LETTER})${NO_NOUN}`,
)
const findUnspaced = makeFinder(
  VERBS.filter(({ word }) => UNSPACED.test(word)),
  '',
  NO_NOUN,
)

/** What a text has the cook do, in order, as `{ action, word, at, end }`. `word` is the plain form of what it says. */
export const actionsIn = text => (UNSPACED.test(text) ? findUnspaced(text) : findSpaced(text))

const telling = languages =>
  pattern()`${patternFor(languages.flatMap(({ commonWords }) => readEntries(commonWords).flat()))}`
const VERB_LAST = telling(LANGUAGES.filter(({ verbComesLast }) => verbComesLast))
const SPELLS_NUMBERS = telling(LANGUAGES.filter(({ numbers }) => numbers))

/** "10 Minuten backen", where English has "bake 10 minutes". */
export const hasVerbLast = sentence => VERB_LAST.test(sentence)

/** Whether a sentence is plainly in a language whose numbers are found even when they are spelled out. */
export function isReadable(sentence) {
  if (UNSPACED.test(sentence)) return !/[\u3041-\u30ff]/.test(sentence)
  return SPELLS_NUMBERS.test(sentence) || findSpaced(sentence)[0]?.at === 0
}
