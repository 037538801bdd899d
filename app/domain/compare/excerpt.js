import { tokenize } from './tokenize.js'

/** As many whole tokens as fit in `length`, from the start or the end. */
function clipTokens(text, length, fromEnd) {
  const tokens = fromEnd ? tokenize(text).reverse() : tokenize(text)
  let kept = ''
  for (const token of tokens) {
    if (kept.length + token.length > length) break
    kept = fromEnd ? token + kept : kept + token
  }
  return kept
}

const LONGEST_NAME = 36
const CONTEXT = 24

/** A text on one line, cut between words to the length of a name. */
export function clip(text, longest = LONGEST_NAME) {
  const line = text.replace(/\s+/g, ' ')
  if (line.length <= longest) return line
  const start = [...line].slice(0, longest)
  return `${clipTokens(start.join(''), longest - 1).trimEnd() || start.slice(0, -1).join('')}…`
}

/** The runs with long unchanged stretches cut down to the few words beside each change. */
export function excerptOf(words) {
  if (words.length < 2) return words
  return words.map((word, at) => {
    const [hasBefore, hasAfter] = [at > 0, at < words.length - 1]
    if (word.status !== 'same' || word.text.length <= CONTEXT * (hasBefore + hasAfter + 0.5)) return word
    const start = hasBefore ? clipTokens(word.text, CONTEXT) : ''
    const end = hasAfter ? clipTokens(word.text, CONTEXT, true) : ''
    return { ...word, text: `${start.trimEnd()} … ${end.trimStart()}`.slice(hasBefore ? 0 : 1) }
  })
}
