import { listWords } from './vocabulary.js'

const eitherCase = word => `[${word[0].toLowerCase()}${word[0].toUpperCase()}]${word.slice(1).replace('.', '\\.')}`

// A stop after one of these ends no sentence.
const LEADS_ON = listWords('shortFormsLeadingOn').map(eitherCase).join('|')
const SHORTENED = `${LEADS_ON}|${listWords('shortForms').map(eitherCase).join('|')}|[A-Za-z\\d]`

// A stop after a short form or a number still ends one before a capital, unless the word always leads on.
const BOUNDARY = new RegExp(
  [
    '(?=\\n)(?<=[^\\n])',
    '(?<=[。！？।؟])(?![。！？」）)\\n])',
    `(?= )(?<=[.!?][)"”]?)(?:(?<!\\b(?:${SHORTENED})\\.)|(?= +[A-ZÄÖÜ])(?<!\\b(?:${LEADS_ON})\\.))`,
  ].join('|'),
)

/** A text's sentences and lines, each with the space before it. Joined, they spell the text. */
export const splitSentences = text => text.split(BOUNDARY)

// A capitalised word of a few letters after a number may be a short form too, as "2 Essl." is.
const MAY_BE_SHORT = new RegExp(`(?:\\b(?:${SHORTENED})|[\\d¼-¾] ?\\p{Lu}\\p{Ll}{0,4})\\.$`, 'u')
const MAY_CARRY_ON = /^ +[\p{Ll}\p{N}]/u

/** As `splitSentences`, but a stop that may only shorten a word ends nothing: "20 Min. Umluft" stays whole. */
export function splitSurely(text) {
  const parts = []
  splitSentences(text).forEach((sentence, at, all) => {
    const end = all[at - 1]?.slice(-12) ?? ''
    const isDoubtful =
      end.endsWith('.') && (MAY_CARRY_ON.test(sentence) || (sentence[0] === ' ' && MAY_BE_SHORT.test(end)))
    parts.push(isDoubtful ? parts.pop() + sentence : sentence)
  })
  return parts
}
