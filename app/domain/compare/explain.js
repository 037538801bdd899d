import { baseTotal, formatFactor, hasAmountInName, haveLikeBases, isFlour, unitInfo } from '../amounts/index.js'
import { revisionLabel } from '../history/index.js'
import { readYieldUnit } from '../recipe/index.js'
import { clip, fold, isolate } from '../words/index.js'
import { commonFactor } from './commonFactor.js'
import { measuredBy } from './compareBy.js'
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

/** What to call the base in "75% of the flour". */
export function nameBase({ ingredients }, baseIds) {
  const rows = ingredients.filter(row => baseIds.includes(row.id)).map(latestSide)
  if (rows.length === 1 && rows[0].name.length <= LONGEST_BASE_NAME) return rows[0].name
  return rows.every(isFlour) ? 'flour' : 'base'
}

const AS_WRITTEN = 'so amounts are shown as written.'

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
  if (lacking && basis.kind === 'serving') return `${revisionLabel(lacking)} has no servings, ${AS_WRITTEN}`
  if (lacking) return baseProblem(lacking, basis.baseIds)
  if (basis.kind === 'serving') return yieldProblem(left, right)
  if (haveLikeBases(...sides)) return null
  const [from, to] = sides.map(howMeasured)
  return `${revisionLabel(left)} measures the base ${from} and ${revisionLabel(right)} ${to}, ${AS_WRITTEN}`
}

export function explainBasis(basis, written) {
  if (basis.kind === 'written') return null
  if (basis.kind === 'serving') return `Amounts are for one ${isolate(portionName(written.right))}.`
  const names = listBaseChoices(written).flatMap(({ id, name }) => (basis.baseIds.includes(id) ? isolate(name) : []))
  const ingredients = written.ingredients.flatMap(row => row.right ?? [])
  const isByVolume = baseTotal({ ingredients }, basis.baseIds, basis.region)?.isByVolume
  const caveat = isByVolume ? ' by volume, which are not a baker’s percentages by weight' : ''
  return `Amounts are percentages of ${names.join(' + ')}${caveat}.`
}

export function explainScale(written, decimalMark) {
  const factor = commonFactor(written)
  if (!factor) return null
  const times = formatFactor(factor, decimalMark)
  return written.ingredients.every(({ left, right, fields }) => left && right && !fields.includes('name'))
    ? `${times}: the whole batch is scaled, in the same proportions.`
    : `The amounts that both revisions have are ${times}, but the ingredients differ.`
}

export const explainFork = (ancestor, { left, right }) =>
  `${revisionLabel(left)} and ${revisionLabel(right)} are separate branches of ${revisionLabel(ancestor)}. ` +
  `Each row shows what that side did since ${revisionLabel(ancestor)}.`
