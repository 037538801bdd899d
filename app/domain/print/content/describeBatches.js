import {
  amountsInWords,
  bakersPercentages,
  baseTotal,
  formatAmount,
  formatFactor,
  formatQuantity,
  percentOfBase,
  showAmount,
  totalWeight,
} from '../../amounts/index.js'
import { chosenBaseIds } from '../../compare/index.js'
import { LISTS, yieldText } from '../../recipe/index.js'
import { measureParagraph } from '../type/measureParagraph.js'

const namesOf = rows => rows.map(row => row.name).join(', ')
const toTenths = value => value && Math.round(value * 10) / 10

function describePercentages(baseIds, { revision, options: { region } }) {
  const base = revision.ingredients.filter(row => baseIds.includes(row.id))
  const shares = bakersPercentages(revision, baseIds, region)
  if (!shares) {
    const cause = base.length ? `the amounts of ${namesOf(base)} can’t be added up` : 'no ingredient has an amount'
    return { footnote: `There are no percentages, since ${cause}.` }
  }
  const total = percentOfBase({ ...totalWeight(revision, region), name: '' }, baseTotal(revision, baseIds, region))
  return {
    percents: shares.percents,
    total: total && { ...total, quantity: toTenths(total.quantity), quantityMax: toTenths(total.quantityMax) },
    footnote: `Percentages are${shares.isByVolume ? ' by volume,' : ''} of ${base.map(row => row.name).join(' + ')}.`,
  }
}

/**
 * The baker's table, or null where the layout asks for none: `{ scales, heads, cellsOf, total, footnotes }`.
 * `cellsOf(ingredient, amounts)` also gives the `written` amount, if no column shows what the rounded or converted ones stand for.
 */
export function describeBatches(document, source, batches) {
  const { revision, show, options, voices } = source
  if (!revision.ingredients.length || (!show.percentages && !batches.length)) return null
  const { decimalMark, region } = options
  const scales = (batches.length ? batches : [1]).map(batch => batch * options.scale)
  const baseIds = chosenBaseIds(document, revision)
  const shares = show.percentages ? describePercentages(baseIds, source) : {}
  const cell = (voice, text) => measureParagraph([voice(text)])
  const rowOf = (percent, amounts) => [
    ...(shares.percents ? [cell(voices.quiet, percent ? `${formatQuantity(percent, { decimalMark })}%` : '')] : []),
    ...amounts.map(text => cell(voices.strong, text)),
  ]
  const headOf = scale =>
    measureParagraph([
      voices.strong(formatFactor(scale, decimalMark)),
      revision.servings && voices.aside(`\n${yieldText(revision, { scale, decimalMark })}`),
    ])

  function cellsOf(ingredient, amounts) {
    const texts = amounts.map(({ text }) => text)
    const asWritten = formatAmount(ingredient, { decimalMark })
    const isHidden = amounts.some(({ written }) => written) && !texts.includes(asWritten)
    return { cells: rowOf(shares.percents?.get(ingredient.id), texts), written: isHidden && `${asWritten} at ×1` }
  }

  const weight = totalWeight(revision, region)
  const weighs = scale => showAmount(weight, { ...options, scale }).text
  const { leftOut } = weight
  // A total without the flour would only mislead.
  const hasTotal = weight.quantity > 0 && !leftOut.some(row => baseIds.includes(row.id))
  const unweighed = hasTotal
    ? 'The total leaves out what isn’t weighed'
    : 'There is no total weight, since these aren’t weighed'
  const follows = (list, row) =>
    amountsInWords(revision, list, row, options.choices).some(({ scaling }) => scaling === 'follows')
  const hasSeveral = scales.length > 1 && LISTS.some(list => revision[list].some(row => follows(list, row)))
  const key =
    hasSeveral &&
    `Amounts in notes and steps are for ${scales.map(scale => formatFactor(scale, decimalMark)).join(' | ')}.`
  return {
    heads: [...(shares.percents ? [cell(voices.strong, 'Baker’s %')] : []), ...scales.map(headOf)],
    cellsOf,
    total: hasTotal
      ? { name: cell(voices.strong, 'Total weight'), cells: rowOf(shares.total, scales.map(weighs)) }
      : null,
    footnotes: [key, shares.footnote, leftOut.length && `${unweighed}: ${namesOf(leftOut)}.`]
      .filter(Boolean)
      .map(text => cell(voices.aside, text)),
    scales,
  }
}
