import {
  baseTotal,
  followsBatch,
  formatFactor,
  hasAmountInName,
  isFlour,
  unitInfo,
  withAmountFromName,
} from '../amounts/index.js'
import { revisionLabel, spanRevisions } from '../history/index.js'
import { matchRows, readYieldUnit } from '../recipe/index.js'
import { clip, fold, isolate, sayCount } from '../words/index.js'
import { haveLikeBases } from './chosenBase.js'
import { measuredBy } from './compareBy.js'
import { listNames } from './describeDough.js'
import { ingredientNamer, latestSide } from './rowText.js'

const LONGEST_BASE_NAME = 20

/** The ingredients that could serve as a base on either side, as `{ id, name }`, and any that is `inBase`. */
export function listBaseChoices({ ingredients }, inBase = []) {
  const rows = ingredients
    .filter(({ id, left, right }) => left?.quantity || right?.quantity || inBase.includes(id))
    .map(latestSide)
  const nameOf = ingredientNamer(rows)
  return rows.map(row => ({ id: row.id, name: nameOf(row) }))
}

/** What to call the base in "75% of the flour", in these contents. */
export function nameBase(contents, baseIdsIn) {
  const rows = contents.flatMap(content => content.ingredients.filter(({ id }) => baseIdsIn(content).includes(id)))
  const isOne = rows.length === contents.length && rows.every(({ id }) => id === rows[0].id)
  if (isOne && rows.at(-1).name.length <= LONGEST_BASE_NAME) return rows.at(-1).name
  return rows.every(isFlour) ? 'flour' : 'base'
}

/** "bread flour + rye". A heading is added only to tell a row from a namesake that isn't in the base. */
export function spellBase({ ingredients }, baseIds) {
  const nameOf = ingredientNamer(ingredients)
  const others = new Set(ingredients.flatMap(row => (baseIds.includes(row.id) ? [] : fold(row.name))))
  const rows = ingredients.filter(row => baseIds.includes(row.id))
  return listNames(rows, ' + ', row => (others.has(fold(row.name)) ? nameOf(row) : row.name))
}

const nameBaseRows = (content, { baseIdsIn }) => spellBase(content, baseIdsIn(content))

const AS_WRITTEN = 'so amounts are shown unscaled.'

function baseProblem(revision, baseIds) {
  const label = revisionLabel(revision)
  const rows = revision.ingredients.filter(row => baseIds.includes(row.id))
  const unread = rows.find(hasAmountInName)
  if (unread) return `In ${label} the amount of “${isolate(clip(unread.name))}” is part of its name, ${AS_WRITTEN}`
  const units = new Set(rows.filter(row => row.quantity).map(row => isolate(row.unit || 'pieces')))
  if (!units.size) return `${label} has no amount for the base, ${AS_WRITTEN} Choose another base ingredient.`
  const what = rows.every(isFlour) ? 'flours' : 'base ingredients'
  return `The ${what} of ${label} are in ${[...units].join(' and ')}, which don’t add up, ${AS_WRITTEN}`
}

function howMeasured({ base: { unit, isByVolume } }) {
  if (unit === 'g') return 'by weight'
  return isByVolume && unitInfo(unit) ? 'by volume' : `in ${isolate(unit || 'pieces')}`
}

const IRREGULAR = {
  loaves: 'loaf',
  halves: 'half',
  patties: 'patty',
  pastries: 'pastry',
  quiches: 'quiche',
  brioches: 'brioche',
}

/** One of what a recipe makes: "serving", "cookie", "small loaf". Where there is no English plural to undo, "piece". */
export function portionName(content) {
  const unit = readYieldUnit(content)
  if (!unit) return 'serving'
  if (content.servings <= 1 || unitInfo(unit)) return unitInfo(unit)?.name ?? unit
  const [, before, plural] = /^((?:[a-z-]+ )*?)([a-z-]*[^\ss]s)$/i.exec(unit) ?? []
  if (!plural || /\b(?:of|with|for)\b/i.test(before)) return 'piece'
  return before + (IRREGULAR[plural.toLowerCase()] ?? plural.replace(/(?:(ch|sh|ss|x)e)?s$/i, '$1'))
}

const LONGEST_PORTION = 12

/** What each way of showing amounts is called in a story and in the table of tries. */
export const basisNames = portion => ({
  amount: 'Amount',
  serving: `Per ${isolate(clip(portion, LONGEST_PORTION))}`,
  percent: 'Percentages',
})

// Twelve muffins and two loaves have no portion in common.
function yieldProblem(left, right) {
  const units = [left, right].map(readYieldUnit)
  const isAlike = read => fold(read(left)) === fold(read(right))
  if (isAlike(readYieldUnit) || (portionName(left) !== 'piece' && isAlike(portionName))) return null
  const [from, to] = units.map(unit => isolate(unit || 'servings'))
  return `${revisionLabel(left)} counts ${from} and ${revisionLabel(right)} ${to}, ${AS_WRITTEN}`
}

/** Why a pair can't be compared in this basis, or null if it can. */
export function basisProblem(basis, { left, right }) {
  const sides = [left, right].map(revision => measuredBy(basis, revision))
  const lacking = [left, right][sides.indexOf(null)]
  if (lacking && basis.kind === 'serving')
    return `${revisionLabel(lacking)} ${lacking.servings ? 'may be another batch' : 'has no servings'}, ${AS_WRITTEN}`
  if (lacking) return baseProblem(lacking, basis.baseIdsIn(lacking))
  if (basis.kind === 'serving') return yieldProblem(left, right)
  if (basis.kind === 'written' || haveLikeBases(left, right, basis)) return null
  const [from, to] = sides.map(howMeasured)
  if (from === to) {
    const [before, after] = [left, right].map(side => nameBaseRows(side, basis))
    return `The base is ${before} in ${revisionLabel(left)} and ${after} in ${revisionLabel(right)}, ${AS_WRITTEN}`
  }
  return `${revisionLabel(left)} measures the base ${from} and ${revisionLabel(right)} ${to}, ${AS_WRITTEN}`
}

/** What to say of those of these revisions whose servings didn't follow their batch; or ''. */
export function explainServings(revisions, servingsIn) {
  const stale = revisions.filter(revision => (servingsIn(revision) ?? revision.servings) !== revision.servings)
  return stale.length ? `The yield of ${spanRevisions(stale)} is taken to have changed with its batch.` : ''
}

export function explainBasis(basis, written) {
  if (basis.kind === 'written') return null
  if (basis.kind === 'serving') {
    const caveat = explainServings([written.left, written.right], basis.servingsIn)
    return `Amounts are for one ${isolate(portionName(written.right))}. ${caveat}`.trim()
  }
  const [before, after] = [written.left, written.right].map(side => nameBaseRows(side, basis))
  const { isByVolume } = baseTotal(written.right, basis.baseIdsIn(written.right), basis.region) ?? {}
  const caveat = isByVolume ? ' by volume, which are not a baker’s percentages by weight' : ''
  return `Amounts are percentages of ${before === after ? after : `${before} on the left, and of ${after} on the right`}${caveat}.`
}

/** What to say of a comparison whose right side is another `batch` of its left; null if it isn't surely one. */
export function explainScale({ left, right }, { factor, isSure }, decimalMark) {
  if (factor === 1 || !isSure) return null
  const times = formatFactor(factor, decimalMark)
  const pairs = matchRows('ingredients', left.ingredients, right.ingredients).filter(
    ({ how }) => how !== 'substituted' && how !== 'unsure',
  )
  const exceptions = pairs.filter(pair => !followsBatch(factor, ...[pair.left, pair.right].map(withAmountFromName)))
  const names = exceptions.map(pair => isolate(clip(pair.right.name)))
  if (exceptions.length)
    return `${times}: the batch is scaled, apart from ${names.length > 3 ? sayCount(names.length, 'ingredient') : names.join(', ')}.`
  return [left, right].every(({ ingredients }) => ingredients.length === pairs.length)
    ? `${times}: the whole batch is scaled, in the same proportions.`
    : `The amounts that both revisions have are ${times}, but the ingredients differ.`
}

export const explainFork = (ancestor, { left, right }) =>
  `${revisionLabel(left)} and ${revisionLabel(right)} are separate branches of ${revisionLabel(ancestor)}. ` +
  `Each row shows what that side did since ${revisionLabel(ancestor)}.`
