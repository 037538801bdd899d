import { fold } from './fold.js'
import { listWords } from './vocabulary.js'

const TERM =
  /[\u0e01-\u0eff\u1000-\u103f\u1780-\u17df\u3041-\u30ff\u3400-\u9fff]|\d+(?:[.,/⁄]\d+)*|[^\s\d!-@[-`{-¿\u2000-\u303f\u0e01-\u0eff\u1000-\u103f\u1780-\u17df\u3041-\u30ff\u3400-\u9fff\uff00-\uffef]+/g

const FILLERS = new Set(
  listWords('fillers', 'articles', 'and', 'or', 'of', 'to', 'then', 'about', 'prepositions').map(fold),
)

// Rough, but the same for "tomato" and "tomatoes", "berry" and "berries", "Zwiebel" and "Zwiebeln".
const stem = word => (word.length < 4 ? word : word.replace(/(?:ies?|y|(?:e?n|e)?s?)$/, ''))

/** A text's words and numbers, which is equal for texts that differ only in case, accents, punctuation or plurals. */
export const plainTerms = text => (fold(text).match(TERM) ?? []).map(stem).join(' ')

/** The words that say what a text is about, blind to case, accents and plurals. In Chinese and the like, characters. */
export function keyTerms(text) {
  const terms = new Set()
  for (const word of fold(text).match(TERM) ?? []) if (!FILLERS.has(word)) terms.add(stem(word))
  return terms
}

export function sharedCount(left, right) {
  let count = 0
  for (const term of left) if (right.has(term)) count++
  return count
}

/** The share of their terms that two texts have in common, from 0 to 1. */
export const likeness = (left, right) => (2 * sharedCount(left, right)) / (left.size + right.size || 1)
