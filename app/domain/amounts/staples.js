import { cached } from '../helpers.js'
import { anyOfFolded, fold, pattern } from '../words/index.js'

// Tells flour, water and a few other foods by their names, in folded text: lower case, with no accents.

const finding = (...lists) => pattern()`${anyOfFolded(...lists)}`
const plain = cached((text = '') => fold(text))
const NAME_ENDS = pattern()`[,;:、]|\s(?:[-–]|${anyOfFolded('prepositions', 'from', 'plus', 'or', 'madeOf')})\s`

/** What an ingredient is, without what is said about it: "starter" for "starter (fed with rye flour)". */
export const headWords = name =>
  plain(name)
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, ' ')
    .split(NAME_ENDS)[0]
    .replace(/[\s-]+/g, ' ')
    .trim()

const FLOUR = finding('flours')
const NOT_FLOUR = finding('starters', 'yeasts', 'notFlours')
const OR = pattern()` ${anyOfFolded('or')} `
// "Almond or rice flour", "strong, white flour".
const NAMED_LAST = pattern()`^[\w-]+(?:,| ${anyOfFolded('or')}) (?:[\w-]+ ){1,2}${anyOfFolded('flours')}$`
// A grain with only its grade beside it is a flour: "dark rye", "T65". Any other word makes it something else.
const GRAIN = pattern('g')`${anyOfFolded('grains')}|\b(?:t ?\d{2,3}|00)\b`
const GRADE = pattern(
  'g',
)`${anyOfFolded('milling', 'quality', 'size', 'warmth', 'cut', 'form', 'of', 'beforeKindNumber')}|\d`
const UNMILLED = finding('unmilled')
const DUSTING = finding('dusting')
const AND_MORE = pattern()`(?:\+|${anyOfFolded('plus', 'andMore')}).*`
const SOME = finding('some')
const BESIDE_THE_DOUGH = finding('toppings')

const namesFlour = cached(name => {
  const head = headWords(name)
  if (NOT_FLOUR.test(head)) return false
  if (FLOUR.test(head) || NAMED_LAST.test(plain(name))) return true
  const [, other] = plain(name).split(OR)
  if (other && !namesFlour(other)) return false
  const rest = head.replace(GRAIN, '')
  return rest !== head && !rest.replace(GRADE, '').trim() && !UNMILLED.test(plain(name))
})

/** Whether an ingredient is a flour or a meal, whatever it is used for. */
export const isFlour = ({ name }) => namesFlour(name)

/**
 * Where a flour goes, by its name, note and heading: into the 'dough', 'beside' it in a topping or filling, or for
 * 'dusting'. It is 'unclear' where the words may mean that only some of it is for dusting.
 */
export function useOfFlour({ name, note, group }) {
  const said = [name, note].map(text => plain(text).replace(AND_MORE, '')).concat(plain(group))
  const dusting = said.find(text => DUSTING.test(text))
  if (dusting) return SOME.test(dusting) ? 'unclear' : 'dusting'
  return said.some(text => BESIDE_THE_DOUGH.test(text)) ? 'beside' : 'dough'
}

const BESIDE_HEADING = finding('besideDough')
// A row may well be "boiling water" or "soy sauce", so its own words must say what it is for.
const FOR_BESIDE = pattern()`${anyOfFolded('prepositions', 'to')} (?:\S+ ){0,2}${anyOfFolded('besideDough')}`

/** Whether any ingredient stays out of the dough: in a topping, a wash or a water bath, or for dusting. */
export const isBesideDough = cached(
  row =>
    ['beside', 'dusting'].includes(useOfFlour(row)) ||
    BESIDE_HEADING.test(plain(row.group)) ||
    [row.name, row.note].some(text => FOR_BESIDE.test(plain(text).replace(AND_MORE, ''))),
)

// Where words have no spaces, 水 is water only by itself: 糖水 is syrup.
const WATER = pattern()`(?:^|\s|(?=[a-z]))${anyOfFolded('water')}(?:\s|$)`
const NOT_WATER = finding('notWater')
const STOCK = finding('stock')
// The animal has to end the name, or nearly: "chicken thighs", but not "fish sauce".
const MEAT = pattern()`${anyOfFolded('meats')}(?: ?${anyOfFolded('meatCuts')})?$`
const SEASONING = finding('seasonings')
const [STARTER, NOT_STARTER, LEAVEN] = [finding('starters'), finding('notStarters'), finding('starters', 'yeasts')]
const OTHER_LIQUID = pattern()`${anyOfFolded('otherLiquids', 'stock')}$`

const byName = test => {
  const answer = cached(name => test(headWords(name)))
  return ({ name }) => answer(name)
}

export const isWater = byName(head => WATER.test(head) && !NOT_WATER.test(head))
export const isStock = byName(head => STOCK.test(head))
export const isMeat = byName(head => MEAT.test(head))
export const isSeasoning = byName(head => SEASONING.test(head))
export const isLeaven = byName(head => LEAVEN.test(head))
export const isOtherLiquid = byName(head => OTHER_LIQUID.test(head))

/** The word that makes an ingredient a starter or a preferment, such as "levain"; or undefined. */
export const starterWord = byName(head => (NOT_STARTER.test(head) ? undefined : STARTER.exec(head)?.[0]))
