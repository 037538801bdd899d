import { amountKey, findMeasures, mayRestate, sizeKeys, textsAround, unitInfo } from '../amounts/index.js'
import { cached, groupBy } from '../helpers.js'
import { anyOfList, pattern, plainTerms } from '../words/index.js'
import { readYieldUnit, rowHeading } from './content.js'
import { wordingKey } from './sameRow.js'

const headingKey = (list, row) => wordingKey(rowHeading(list, row))
const nameKey = cached(row => `${wordingKey(`${row.name} ${row.note ?? ''}`)}|${headingKey('ingredients', row)}`)

/** A text that is equal for ingredients that cook alike: "500 g Flour, sifted" and "0.5 kg flour" with the note "sifted". */
export const ingredientKey = cached(row => `${amountKey(row)}|${nameKey(row)}\n`)

const ingredientsKey = cached(ingredients => {
  // Two that read alike keep their order, which is all that tells the dough's sugar from the topping's.
  const namesakes = [...groupBy(ingredients, nameKey).values()]
  return namesakes
    .map(rows => rows.map(ingredientKey).join(''))
    .sort()
    .join('')
})

/** A text that is equal for steps that differ only in these `measures`, or in case, punctuation or plurals. */
export const wordsKey = (text, measures) => textsAround(text, measures).map(plainTerms).join('#')

/** A step as its `words`, and for each of its numbers the `sizes` that it is given as: two in "375°F (190°C)". */
const stepShape = cached(text => {
  const measures = findMeasures(text)
  return { words: wordsKey(text, measures) || text, sizes: measures.map(sizeKeys) }
})

/** For each size of a number that was saved in several, as "375°F (190°C)" is, all of them. */
function fullestSizes(revisions) {
  const fullest = new Map()
  for (const text of new Set(revisions.flatMap(({ steps }) => steps.map(step => step.text)))) {
    if (!mayRestate(text)) continue
    const { words, sizes } = stepShape(text)
    sizes.forEach((all, at) => {
      for (const key of all.map(size => `${words}${at} ${size}`)) {
        const known = fullest.get(key) ?? []
        if (all.length > known.length && known.every(size => all.includes(size))) fullest.set(key, all)
      }
    })
  }
  return fullest
}

const SERVINGS = pattern()`^${anyOfList('servings')}?$`

/** How many pieces a recipe is cut into, or null. "Serves 4" and "Makes 2 litres" say nothing of that. */
export function countPieces(content) {
  const unit = readYieldUnit(content)
  return (!SERVINGS.test(unit) && !unitInfo(unit) && content.servings) || null
}

const tryKeys = cached(revisions => {
  const fullest = fullestSizes(revisions)
  const stepKey = cached(row => {
    const { words, sizes } = stepShape(row.text)
    const meant = sizes.map((own, at) => {
      const all = fullest.get(`${words}${at} ${own[0]}`) ?? own
      return own.every(size => all.includes(size)) ? all : own
    })
    return `${words}|${meant.join(' ')}|${headingKey('steps', row)}\n`
  })
  const cookingKey = cached(
    ({ ingredients, steps }) => `${ingredientsKey(ingredients)}\n${steps.map(stepKey).join('')}`,
  )
  // Saying at last how many it makes changes nothing, so one that doesn't say counts as the first that does.
  const counted = groupBy(revisions.filter(countPieces), ({ ingredients }) => ingredientsKey(ingredients))
  return cached(content => {
    const [first = content] = counted.get(ingredientsKey(content.ingredients)) ?? []
    const count = countPieces(content)
    return `${cookingKey(content)}${count && count !== countPieces(first) ? count : ''}`
  })
})

/**
 * The one answer to "the same try?" among a recipe's revisions: a text that is equal for contents that cook alike. One may
 * say 0.5 kg for 500 g, 1½ hours for 90 minutes or "375°F (190°C)" for either half, or list its ingredients in another order.
 */
export const tryKey = ({ revisions }, content) => tryKeys(revisions)(content)

const keysWithDraft = cached(revisions => cached(content => tryKeys([...revisions, content])))

/** Gives `tryKey` as it will be once `content` has been saved too. */
export const tryKeyWith = ({ revisions }, content) => keysWithDraft(revisions)(content)

/** Whether two steps have numbers, and differ at most in how those are written. */
export function isRestated(left, right) {
  const contents = [left, right].map(({ text }) => ({ ingredients: [], steps: [{ text }] }))
  const [from, to] = [left, right].map(({ text }) => findMeasures(text).map(measure => measure.text))
  return String(from) !== String(to) && new Set(contents.map(tryKeys(contents))).size === 1
}
