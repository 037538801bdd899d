import { fold } from './fold.js'

/** "1 step", "2 steps". */
export const sayCount = (count, singular, plural = `${singular}s`) => `${count} ${count === 1 ? singular : plural}`

/** "once", "twice", "3 times". */
export const sayTimes = count => ['once', 'twice'][count - 1] ?? `${count} times`

/** "a, b and c". */
export const sayList = names => [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')

/** Without line breaks, doubled spaces, or spaces at its ends. */
export const oneLine = text => text.replace(/\s+/g, ' ').trim()

export const capitalized = text => text.replace(/^\p{Ll}/u, letter => letter.toUpperCase())

/** "Card copy", then "Card copy 2": the first that isn't `taken`, in at most `limit` characters. */
export function copyName(name, taken, limit) {
  const stem = Array.from(name.replace(/ copy( \d+)?$/, ''))
  for (let count = 1; ; count++) {
    const suffix = count > 1 ? ` copy ${count}` : ' copy'
    const copy = stem.slice(0, limit - suffix.length).join('') + suffix
    if (!taken.some(other => fold(other) === fold(copy))) return copy
  }
}

const LETTER = /\p{L}/u
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u

/** By the first letter, as the Unicode bidirectional algorithm decides it. */
export const isRightToLeft = text => RIGHT_TO_LEFT.test(LETTER.exec(text)?.[0] ?? '')

// Browsers look inside an isolate when they guess a line's direction, so a left-to-right mark goes first.
const MARK = '\u200e'

/** Fences off right-to-left text inside an English line, where it would turn a "500→520" beside it round. */
export const isolate = text => (RIGHT_TO_LEFT.test(text) ? `${MARK}\u2068${text}\u2069` : text)

/** "500→520 g", with the old value on the left in any script. */
export const fromTo = (from, to) =>
  RIGHT_TO_LEFT.test(from + to) ? `${MARK}${from}${MARK}→${to}${MARK}` : `${from}→${to}`
