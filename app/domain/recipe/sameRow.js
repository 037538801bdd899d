import { findMeasures } from '../amounts/index.js'
import { fold, keyTerms, likeness, sharedCount } from '../words/index.js'

// Words that say how an ingredient is prepared or picked, and leave it the same ingredient.
const PREPARATION = keyTerms(
  `sifted chopped diced sliced minced grated crushed peeled rinsed washed drained beaten melted softened halved cubed
  finely roughly thinly freshly large small medium big warm lukewarm cold room temperature optional some good taste
  gehackt gehackte gerieben geriebener gewürfelt geschält gesiebt fein große großer kleine kleiner etwas lauwarm`,
)

const withoutPreparation = terms => {
  const rest = new Set([...terms].filter(term => !PREPARATION.has(term)))
  return rest.size ? rest : terms
}

// Punctuation counts only between digits, where it makes 1.5 of 15.
const wordingOf = text => fold(text).replace(/(?<!\d)[\s\p{P}]+|[\s\p{P}]+(?!\d)/gu, '') || text

// A name that came by import may hold its amount, as in "Guanciale (cubed): 60 g".
const withoutAmounts = name =>
  findMeasures(name).reduceRight((rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`, name)

const ASIDE = /[(（][^)）]*[)）]?|[,:，：*].*/g

/** A text that is equal for rows whose kinship is `same`. */
export function wordingKey(list, { name, text }) {
  if (list === 'steps') return wordingOf(text)
  // Each character of an unspaced script is a term, so there the order matters too.
  return (!/[\u0e00-\uffff]/.test(name) && [...keyTerms(name)].sort().join(' ')) || wordingOf(name)
}

/** What is compared of a row. */
export function rowProfile(list, row) {
  const key = wordingKey(list, row)
  if (list === 'steps') return { row, key, terms: keyTerms(row.text) }
  const name = withoutAmounts(row.name)
  const head = name.replace(ASIDE, ' ')
  return { row, key, terms: withoutPreparation(keyTerms(name)), head: withoutPreparation(keyTerms(head)) }
}

/** Whether one letter added, dropped or changed, or two swapped, turns one word into the other. */
function isSlip(a, b) {
  if (Math.min(a.length, b.length) < 4) return false
  let at = 0
  while (at < a.length && a[at] === b[at]) at++
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2)
  return (
    isSwap || [a.slice(at + 1), a.slice(at)].some(rest => rest === b.slice(at + 1)) || a.slice(at + 1) === b.slice(at)
  )
}

// "Weizenmehl" is a kind of "Mehl", and "Knoblauchzehe" a part of "Knoblauch".
const isPartOf = (part, word) => part.length >= 4 && (word.endsWith(part) || word.startsWith(part))

const covers = (terms, others) =>
  terms.size > 0 &&
  [...terms].every(
    term =>
      others.has(term) || (/\D/.test(term) && [...others].some(other => isPartOf(term, other) || isSlip(term, other))),
  )

function ingredientKinship(left, right) {
  const score = likeness(left.terms, right.terms)
  if (score === 1) return { kinship: 'reworded', score: 0.9 }
  return ['terms', 'head'].some(part => covers(left[part], right[part]) || covers(right[part], left[part]))
    ? { kinship: 'related', score: 0.4 + 0.4 * score }
    : { kinship: 'other', score: 0 }
}

function stepKinship({ terms: left }, { terms: right }) {
  const score = 0.9 * likeness(left, right)
  if (score >= 0.54) return { kinship: 'reworded', score }
  // A step that was cut down or filled out keeps little of the longer wording, but most of the shorter.
  const shared = sharedCount(left, right)
  const isExcerpt = shared >= 3 && shared >= 0.7 * Math.min(left.size, right.size)
  return score >= 0.36 || isExcerpt ? { kinship: 'related', score } : { kinship: 'other', score: 0 }
}

/** The `kinship` of two profiles, and a `score` from 0 to 1 that ranks it. */
export function compareProfiles(list, left, right) {
  if (left.key === right.key) return { kinship: 'same', score: 1 }
  return (list === 'steps' ? stepKinship : ingredientKinship)(left, right)
}

/**
 * How alike two rows of a `list` ("ingredients" or "steps") are, by an ingredient's name or a step's text alone.
 *
 * - `same`: only case, accents, spacing, punctuation or an ingredient's plural differ.
 * - `reworded`: "flour" and "flour, sifted"; a step that keeps most of its words.
 * - `related`: perhaps one thing and perhaps not, so say so or ask. "flour" and "bread flour"; a near spelling.
 * - `other`: "sugar" and "honey", "rye flour" and "wheat flour".
 */
export const kinshipOf = (list, left, right) =>
  compareProfiles(list, rowProfile(list, left), rowProfile(list, right)).kinship
