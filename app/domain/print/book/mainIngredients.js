import {
  findUnit,
  isFlour,
  isSeasoning,
  isStock,
  isWater,
  roughGrams,
  scanAmounts,
  withAmountFromName,
} from '../../amounts/index.js'
import { cached } from '../../helpers.js'
import { anyOfList, pattern, plainTerms } from '../../words/index.js'

const GRAMS_A_PIECE = 60
const LEAST_GRAMS = 100
const LEAST_SHARE = 0.2
const MOST_BY_WEIGHT = 2

const BRACKETS = /[(（[][^()（）[\]]*[)）\]]/g
const CLAUSE_END = /[,;:，；：、。|*+]|\s[-–]\s/
const NAME_END = pattern()`/|\s(?:&|${anyOfList('and', 'prepositions', 'plus', 'from', 'to', 'chatter')})\s`
const OR = pattern()`\s${anyOfList('or')}\s`
const DESCRIBING = anyOfList(
  ...['size', 'warmth', 'cut', 'asides', 'form', 'quality', 'preparations', 'level', 'heaped', 'about', 'articles'],
  ...['of', 'packs', 'pinches', 'spoonfuls', 'cupfuls', 'pieces', 'counts'],
)
const BEFORE_THE_FOOD = pattern()`^(?:(?!${anyOfList('twoWordFoods')})${DESCRIBING}(?=\s|$)|[\s~.-])+`
const AFTER_THE_FOOD = pattern()`\s${anyOfList('cut', 'asides', 'preparations', 'pieces', 'counts', 'meatCuts')}$`
const KIND = pattern()`^\S*${anyOfList('beforeFood')} `
const ANIMAL = pattern()`^${anyOfList('meats')}(?=\s)`
const CUPBOARD = pattern()`${anyOfList('cupboard', 'starters', 'partsOfFruit')}`
const OPTIONAL = pattern()`${anyOfList('remarks')}`
const TWO_WORD_FOOD = pattern()`${anyOfList('twoWordFoods')}`
// Lists also hold tools, totals and other parts of the dish: "2 loaf tins", "Total weight", "1 recipe frosting".
const TOOL = pattern()`${anyOfList('vessels')}$`
const NO_FOOD = pattern()`^(?:${anyOfList('inAll')}|${anyOfList('dishParts', 'loneParts', 'titleLabels', 'beforeFood')}$|${DESCRIBING}$)`
const ONLY_WORDS = /^[\p{L}\p{M}]+(?:['’ -][\p{L}\p{M}]+)*$/u
// Three words, or six characters of Chinese or Japanese, are more than a food's name.
const WORDY = / .* |[\u3041-\u9fff]{6}/

// A number word counts only where it stands first and alone: 五花肉 is pork belly.
const withoutAmounts = text =>
  scanAmounts(text)
    .filter(({ start, end, word }) => !word || (!start && text[end] === ' '))
    .reduceRight((rest, { start, end }) => `${rest.slice(0, start)} ${rest.slice(end)}`, text)

const bare = words =>
  words
    .replace(/\s+/g, ' ')
    .replace(BEFORE_THE_FOOD, '')
    .replace(/\.? ?$/, '')
    .replace(AFTER_THE_FOOD, '')
    .replace(KIND, '')

const isFood = name => !TOOL.test(name) && !NO_FOOD.test(name)

const isStapleName = name => CUPBOARD.test(name) || [isFlour, isWater, isStock, isSeasoning].some(is => is({ name }))

/** What a row is, as `{ food, isStaple }`: "chicken" for "500g or 1lb of fresh chicken breast". Null where that is unsure. */
const readFood = cached(name => {
  const [first, second = ''] = withoutAmounts(name.normalize().replace(BRACKETS, ' ')).split(CLAUSE_END)
  // "Boneless, skinless chicken" names its food after the comma.
  const clause = bare(first) ? first : second
  const choices = (clause.split(NAME_END).find(bare) ?? '').split(OR).map(bare).filter(Boolean)
  // "Cherry or grape tomatoes" are no cherries.
  const named = choices.find(choice => choice.includes(' ')) ?? choices[0]
  if (!named || !ONLY_WORDS.test(named) || !isFood(named)) return null
  const isStaple = choices.some(isStapleName)
  return { food: (!isStaple && ANIMAL.exec(named)?.[0]) || named, isStaple }
})

/** As much of a food's name as a title has: "pumpkin" of "pumpkin purée". Of a staple's, all or nothing. */
function partInTitle({ food, isStaple }, titleTerms, isHeavy) {
  const words = isStaple ? [] : food.split(' ')
  const parts = [food, words.at(-1), isHeavy && words.length === 2 && !TWO_WORD_FOOD.test(food) && words[0]]
  return parts.find(part => part && isFood(part) && titleTerms.includes(` ${plainTerms(part)} `))
}

/** "tomatoes" for "grape tomatoes", but '' for "sweet potatoes" and "peanut butter", which are no kinds of those. */
export function kindOfFood(food) {
  const [, last = ''] = food.split(' ')
  return TWO_WORD_FOOD.test(food) || isStapleName(last) ? '' : last
}

const gramsOf = row => (row.quantity ? roughGrams(row, findUnit(row.unit)?.list === 'pinches' ? 1 : GRAMS_A_PIECE) : 0)

/**
 * The foods that a cook would look a recipe up under: those that its title names, and the one or two that make up most
 * of it, leaving aside flour, water and what every cupboard holds. A row that doesn't plainly name a food gives none.
 */
export function mainIngredients({ title, ingredients }) {
  const titleTerms = ` ${plainTerms(title)} `
  const rows = ingredients
    .filter(row => readFood(row.name) && !OPTIONAL.test(`${row.name} ${row.note}`))
    .map(row => ({ ...readFood(row.name), grams: gramsOf(row.quantity ? row : withAmountFromName(row)) }))
  const weighty = rows.filter(row => !row.isStaple).sort((a, b) => b.grams - a.grams)
  const least = Math.max(LEAST_GRAMS, LEAST_SHARE * weighty.reduce((sum, row) => sum + row.grams, 0))
  const heaviest = weighty.slice(0, MOST_BY_WEIGHT).filter(row => row.grams >= least)
  const main = rows
    .map(row => partInTitle(row, titleTerms, heaviest.includes(row)) ?? (heaviest.includes(row) && row.food))
    .filter(food => food && !WORDY.test(food))
  return [...new Map(main.map(food => [plainTerms(food), food])).values()]
}
