import { cached, groupBy } from '../helpers.js'
import {
  anyOfFolded,
  anyOfList,
  fold,
  keyTerms,
  LANGUAGES,
  listWords,
  pattern,
  plainTerms,
  readEntries,
} from '../words/index.js'
import { BREAK } from './aroundAmounts.js'
import { textsAround } from './restated.js'
import { findMeasures } from './scanAmounts.js'
import { isStock } from './staples.js'

const termsIn = (...lists) => new Set(listWords(...lists).map(plainTerms))
// "Warm water" is no mention of warm milk.
const ADJECTIVES = termsIn('size', 'warmth', 'cut', 'form', 'quality', 'asides', 'heaped', 'remaining')
const MIXTURES = termsIn('mixtures')
const ASIDE = pattern()`[,:(（，：*].*| ${anyOfFolded('prepositions')} .*`
// No more foods than this are tried for a word, so that the work grows with the text alone.
const MOST_ALIKE = 12
const isCharacter = term => term >= '\u3041' && term <= '\u9fff'

const indexRows = cached(ingredients => {
  const foods = [...groupBy(ingredients, row => row.name)].map(([name, rows]) => {
    const words = fold(textsAround(name, findMeasures(name)).join(' '))
    const ownTerms = keyTerms(words.replace(ASIDE, ''))
    return { rows, ownTerms, head: [...ownTerms].findLast(term => !ADJECTIVES.has(term)), terms: keyTerms(words) }
  })
  const entries = foods.flatMap(food => [...food.terms].map(term => ({ term, food })))
  return { foods, byTerm: groupBy(entries, ({ term }) => term), answers: new Map() }
})

/** How well these terms name a food, and the place of the last that does. */
function weigh(terms, food) {
  const shared = terms.filter(term => food.terms.has(term))
  const telling = shared.filter(term => !ADJECTIVES.has(term))
  const hasHead = shared.includes(food.head)
  // One character in common says little, unless it is what the food is.
  const isNamed = isCharacter(shared[0]) ? hasHead || shared.length > 1 : telling.length || !food.head
  const last = terms.lastIndexOf(shared.at(-1))
  return { food, last, score: isNamed ? 4 * telling.length + 2 * hasHead + shared.length + last / 10 : 0 }
}

function findNamed({ foods, byTerm }, name) {
  const terms = [...keyTerms(name)]
  if (terms.some((term, at) => MIXTURES.has(`${term} ${terms[at + 1]}`))) return { score: 0, rows: [] }
  const candidates = new Set(
    terms.flatMap(term => byTerm.get(term)?.slice(0, MOST_ALIKE) ?? []).map(({ food }) => food),
  )
  const weighed = [...candidates].map(food => weigh(terms, food))
  const score = Math.max(0, ...weighed.map(one => one.score))
  const best = weighed.filter(one => score && one.score === score)
  if (best.length && !terms.slice(best[0].last + 1).some(term => MIXTURES.has(term)))
    return { score, rows: best.flatMap(({ food }) => food.rows.slice(0, MOST_ALIKE)) }
  // A noun with a capital may be part of a longer one, as "Mehl" is of "Weizenmehl". And broth is stock.
  const [noun] = best.length ? [] : keyTerms(/\p{Lu}\p{Ll}+/u.exec(name)?.[0] ?? '')
  const namesStock = isStock({ name })
  const isAlike = ({ head, rows }) =>
    (noun && head && (head.endsWith(noun) || (noun.length > 3 && head.startsWith(noun)))) ||
    (namesStock && isStock(rows[0]))
  const rows = noun || namesStock ? foods.filter(isAlike).flatMap(food => food.rows) : []
  return { score: rows.length ? 1 : 0, rows }
}

/** The ingredients that a few words name best, as `{ rows, score }`. "The flour mixture" names none. */
export function namedRows(ingredients, name) {
  const index = indexRows(ingredients)
  if (!index.answers.has(name)) index.answers.set(name, findNamed(index, name))
  return index.answers.get(name)
}

const PHRASE_END = pattern()`${BREAK}|[.!?&\d]|${anyOfFolded('prepositions', 'and', 'or', 'to', 'until', 'then', 'from', 'of')}`
const VERBS = new Set(
  LANGUAGES.flatMap(({ actions = {} }) => Object.values(actions).flatMap(list => readEntries(list).flat())).map(
    plainTerms,
  ),
)

/** The foods of one phrase. Of those that share a word, the ones named most fully: "brown sugar" isn't the sugar. */
function foodsInPhrase(ingredients, phrase, heading) {
  const terms = [...keyTerms(phrase)]
  return terms.flatMap((term, at) => {
    // "The chicken" may be "chicken thighs", but "a baking sheet" is no baking powder, nor "until brown" a sugar.
    const standsAlone = at === terms.length - 1 && !ADJECTIVES.has(term) && !VERBS.has(term) && !isCharacter(term)
    const isNamed = ({ head, ownTerms }) =>
      head === term
        ? !isCharacter(term) || ownTerms.size === 1 || ownTerms.has(terms[at - 1])
        : standsAlone && ownTerms.has(term)
    const foods = (indexRows(ingredients).byTerm.get(term) ?? []).map(({ food }) => food).filter(isNamed)
    const near = terms.slice(Math.max(0, at - 3), at)
    const fit = ({ head, ownTerms, rows }) =>
      8 * (head === term) +
      4 * near.filter(one => ownTerms.has(one)).length +
      2 * rows.some(({ group }) => group === heading) +
      (ownTerms.size === 1)
    const best = Math.max(...foods.map(fit))
    return MIXTURES.has(terms[at + 1]) ? [] : foods.filter(food => fit(food) === best)
  })
}

/** The ingredients that a text names, each as the list of the rows that have its name. Those under `heading` win a tie. */
export const foodsNamedIn = (ingredients, text, heading) =>
  [
    ...new Set(
      fold(text)
        .split(PHRASE_END)
        .flatMap(phrase => foodsInPhrase(ingredients, phrase, heading)),
    ),
  ].map(({ rows }) => rows)

const LEAD_IN = pattern()`^[^.:：,]{1,40}(?=[:：])|^${anyOfList('groupOpeners')} [^.,]{1,40}(?=,)`
const OPENER = pattern()`^${anyOfList('groupOpeners')} `

/** The headings of the ingredients that these words name. */
export function headingsNamedIn(ingredients, words) {
  const said = keyTerms(typeof words === 'string' ? words : '')
  return [...new Set(ingredients.map(row => row.group))].filter(heading => {
    const terms = typeof heading === 'string' ? [...keyTerms(heading.replace(OPENER, ''))] : []
    return terms.length > 0 && terms.every(term => said.has(term))
  })
}

/** The one heading of the ingredients that a step's own heading or lead-in names, as "Make the dough" does; or null. */
export const headingOf = (ingredients, step) =>
  [LEAD_IN.exec(step.text)?.[0], step.group]
    .map(words => headingsNamedIn(ingredients, words))
    .find(named => named.length === 1)?.[0] ?? null
