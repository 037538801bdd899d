import { findMeasures, textsAround } from '../amounts/index.js'
import { cached } from '../helpers.js'
import { anyOfFolded, fold, keyTerms, likeness, pattern, plainTerms, sharedCount } from '../words/index.js'

// These say how an ingredient is prepared or picked, and leave it the same ingredient: "flour, sifted", "sea salt".
const ADJECTIVES = pattern('g')`${anyOfFolded('size', 'warmth', 'cut', 'asides', 'form')}`

function foodTerms(name) {
  const food = fold(name).replace(ADJECTIVES, ' ')
  const terms = keyTerms(food)
  return terms.size ? terms : new Set([plainTerms(food) || plainTerms(name) || name])
}

const ASIDE = /[(（][^)）]*[)）]?|[,:，：*].*/g

/** A text that is equal for two names, notes or steps that differ only in case, accents, punctuation or plurals. */
export const wordingKey = cached(text => plainTerms(text) || text.trim())

const stepProfile = cached(text => ({ key: wordingKey(text), terms: keyTerms(text) }))

const ingredientProfile = cached(written => {
  // A name that came by import may hold its amount, as in "Guanciale (cubed): 60 g".
  const name = textsAround(written, findMeasures(written)).join(' ')
  return { key: wordingKey(written), terms: foodTerms(name), head: foodTerms(name.replace(ASIDE, ' ')) }
})

/** A text that is equal for two names of one food: "salt" and "sea salt". */
export const foodKey = ({ name }) => [...ingredientProfile(name).terms].sort().join(' ') || name

/** What is compared of a row. */
export const rowProfile = (list, row) => (list === 'steps' ? stepProfile(row.text) : ingredientProfile(row.name))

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

function compareNames(left, right) {
  const score = likeness(left.terms, right.terms)
  if (score === 1) return { alike: 'reworded', score: 0.9 }
  return ['terms', 'head'].some(part => covers(left[part], right[part]) || covers(right[part], left[part]))
    ? { alike: 'related', score: 0.4 + 0.4 * score }
    : { alike: 'other', score: 0 }
}

function compareSteps({ terms: left }, { terms: right }) {
  const score = 0.9 * likeness(left, right)
  if (score >= 0.54) return { alike: 'reworded', score }
  // A step that was cut down or filled out keeps little of the longer wording, but most of the shorter.
  const shared = sharedCount(left, right)
  const isExcerpt = shared >= 3 && shared >= 0.7 * Math.min(left.size, right.size)
  return score >= 0.36 || isExcerpt ? { alike: 'related', score } : { alike: 'other', score: 0 }
}

/** How `alike` two profiles are, and a `score` from 0 to 1 that ranks it. */
export function compareProfiles(list, left, right) {
  if (left.key === right.key) return { alike: 'same', score: 1 }
  return (list === 'steps' ? compareSteps : compareNames)(left, right)
}

/**
 * How alike two rows of a `list` ("ingredients" or "steps") are, by an ingredient's name or a step's text alone.
 *
 * - `same`: only case, accents, spacing, punctuation or plurals differ.
 * - `reworded`: "flour" and "flour, sifted"; "salt" and "sea salt"; a step that keeps most of its words.
 * - `related`: perhaps one thing and perhaps not, so say so or ask. "flour" and "bread flour"; a near spelling.
 * - `other`: "sugar" and "honey", "rye flour" and "wheat flour".
 */
export const howAlike = (list, left, right) =>
  compareProfiles(list, rowProfile(list, left), rowProfile(list, right)).alike

/** Whether one ingredient was typed over with another food: honey for sugar. A step is itself however it is rewritten. */
export const isSubstitution = (list, left, right) =>
  list === 'ingredients' && left.name !== right.name && howAlike(list, left, right) === 'other'
