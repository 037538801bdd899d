import { measuredBy } from '../compare/index.js'
import { revisionLabel } from '../history/index.js'
import { isFlour } from '../quantity/index.js'
import { isolate } from '../text/index.js'
import { commonFactor, factorText } from './commonFactor.js'
import { ingredientNamer, latestOf } from './labels.js'

const LONGEST_BASE_NAME = 20

/** The ingredients that could serve as a base on either side, as `{ id, name }`. */
export function baseChoicesOf({ ingredients }) {
  const rows = ingredients.filter(({ left, right }) => left?.quantity || right?.quantity).map(latestOf)
  const nameOf = ingredientNamer(rows)
  return rows.map(row => ({ id: row.id, name: nameOf(row) }))
}

/** What to call the base in "75% of the flour". */
export function baseNameOf({ ingredients }, baseIds) {
  const rows = ingredients.filter(row => baseIds.includes(row.id)).map(latestOf)
  if (rows.length === 1 && rows[0].name.length <= LONGEST_BASE_NAME) return rows[0].name
  return rows.every(isFlour) ? 'flour' : 'base'
}

/** Why a pair can't be compared in this basis, or null if it can. */
export function basisProblem(basis, { left, right }) {
  const side = [left, right].find(revision => !measuredBy(basis, revision))
  if (!side) return null
  const label = revisionLabel(side)
  if (basis.kind === 'serving') return `${label} has no servings, so amounts are shown as written.`
  const hasBase = side.ingredients.some(row => row.quantity && basis.baseIds.includes(row.id))
  return hasBase
    ? `The units of the base in ${label} don’t add up, so amounts are shown as written. Choose fewer base ingredients.`
    : `${label} has no amount for the base, so amounts are shown as written. Choose another base ingredient.`
}

export function explainBasis(basis, written) {
  if (basis.kind === 'written') return null
  if (basis.kind === 'serving') return 'Amounts are for one serving.'
  const names = baseChoicesOf(written).flatMap(({ id, name }) => (basis.baseIds.includes(id) ? isolate(name) : []))
  return `Amounts are percentages of ${names.join(' + ')}.`
}

export function explainScale(written, decimalMark) {
  const factor = commonFactor(written)
  return factor && `${factorText(factor, decimalMark)}: the whole batch is scaled, in the same proportions.`
}

export const explainFork = (ancestor, { left, right }) =>
  `${revisionLabel(left)} and ${revisionLabel(right)} are separate branches of ${revisionLabel(ancestor)}. ` +
  `Each row shows what that side did since ${revisionLabel(ancestor)}.`
