import { cached } from '../helpers.js'
import { fold } from '../words/index.js'

const SPELLED_OUT = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' }

/** A text folded and, if that differs, as a keyboard without its letters spells it: "kase" and "kaese". */
function spellingsOf(text) {
  const lower = text.normalize().toLowerCase()
  const spelledOut = lower.replace(/[äöüåø]/g, letter => SPELLED_OUT[letter])
  return spelledOut === lower ? [fold(text)] : [fold(text), fold(spelledOut)]
}

const searchable = texts => spellingsOf(texts.join('\n')).join('\n')
const wordsOf = query => query.split(/\s+/).filter(Boolean).map(spellingsOf)
const holds = (text, spellings) => spellings.some(spelling => text.includes(spelling))
const namesOf = variants => variants.map(({ name }) => name)

const searchTextsOf = cached(
  ({ title, tags, variants = [], ingredientNames = [], otherWords, noteWords, ideaWords }) => {
    const named = searchable([title, ...tags, ...namesOf(variants)])
    return { named, all: `${named}\n${searchable([...ingredientNames, otherWords, noteWords, ideaWords])}` }
  },
)

/**
 * The summaries whose title, tags, variants' names, ingredients, other details, notes or ideas hold every word of the
 * query. Those found by the first three alone come first, or "butter" would bury the butter chicken.
 */
export function searchRecipes(summaries, query) {
  const words = wordsOf(query)
  if (!words.length) return summaries
  const [first, then] = [[], []]
  for (const summary of summaries) {
    const { named, all } = searchTextsOf(summary)
    if (!words.every(word => holds(all, word))) continue
    if (words.every(word => holds(named, word))) first.push(summary)
    else then.push(summary)
  }
  return first.concat(then)
}

/**
 * Why a search found this recipe, where its title doesn't say: the `tags`, else the `variants`, else the `ingredients`,
 * else that it `isInNotes` or `isInIdeas`.
 */
export function searchHits(
  { title, tags, variants = [], ingredientNames = [], noteWords = '', ideaWords = '' },
  query,
) {
  const missingFrom = (texts, words) => words.filter(word => !holds(searchable(texts), word))
  const holding = (texts, words) => texts.filter(text => words.some(word => holds(searchable([text]), word)))
  const beyondTitle = missingFrom([title], wordsOf(query))
  const beyondTags = missingFrom(tags, beyondTitle)
  const names = holding(namesOf(variants), beyondTags)
  const beyondNames = missingFrom(names, beyondTags)
  const rest = missingFrom(ingredientNames, beyondNames)
  return {
    tags: holding(tags, beyondTitle),
    variants: variants.filter(({ name }) => names.includes(name)),
    ingredients: holding(ingredientNames, beyondNames),
    isInNotes: holding([noteWords], rest).length > 0,
    isInIdeas: holding([ideaWords], rest).length > 0,
  }
}
