import { tokenize } from './tokenize.js'

/** As many whole tokens as fit in `length`, from the start or the end. */
function clipTokens(text, length, fromEnd) {
  // Twice the length is enough to find the last whole token that fits.
  const tokens = fromEnd ? tokenize(text.slice(-2 * length)).reverse() : tokenize(text.slice(0, 2 * length))
  let kept = ''
  for (const token of tokens) {
    if (kept.length + token.length > length) break
    kept = fromEnd ? token + kept : kept + token
  }
  return kept
}

const LONGEST_NAME = 36

/** A text on one line, cut between words to the length of a name. */
export function clip(text, longest = LONGEST_NAME) {
  const line = text.replace(/\s+/g, ' ')
  if (line.length <= longest) return line
  return `${clipTokens(line, longest - 1).trimEnd() || [...line].slice(0, longest - 1).join('')}…`
}

/** The runs with long unchanged stretches cut down to about `context` characters beside each change. */
export function makeExcerpt(words, context) {
  if (words.length < 2) return words
  return words.map((word, at) => {
    const [hasBefore, hasAfter] = [at > 0, at < words.length - 1]
    if (word.status !== 'same' || word.text.length <= context * (hasBefore + hasAfter + 1)) return word
    const start = hasBefore ? clipTokens(word.text, context) : ''
    const end = hasAfter ? clipTokens(word.text, context, true) : ''
    return { ...word, text: `${start.trimEnd()} … ${end.trimStart()}`.slice(hasBefore ? 0 : 1) }
  })
}
