import {
  amountsInWords,
  bakersPercentages,
  baseTotal,
  formatAmount,
  formatFactor,
  formatQuantity,
  percentOfBase,
  showAmount,
} from '../../amounts/index.js'
import { asCounted, chosenBaseIds, describeDough, explainTotal, listNames, spellBase } from '../../compare/index.js'
import { LISTS, yieldText } from '../../recipe/index.js'
import { measureParagraph } from '../type/measureParagraph.js'

const toTenths = value => value && Math.round(value * 10) / 10

function describePercentages(revision, baseIds, weight, region) {
  const base = revision.ingredients.filter(row => baseIds.includes(row.id))
  const shares = bakersPercentages(revision, baseIds, region)
  if (!shares) {
    const cause = base.length ? `the amounts of ${listNames(base)} can’t be added up` : 'no ingredient has an amount'
    return { footnote: `There are no percentages, since ${cause}.` }
  }
  const total = percentOfBase({ ...weight, name: '' }, baseTotal(revision, baseIds, region))
  return {
    percents: shares.percents,
    total: total && { ...total, quantity: toTenths(total.quantity), quantityMax: toTenths(total.quantityMax) },
    footnote: `Percentages are${shares.isByVolume ? ' by volume,' : ''} of ${spellBase(revision, baseIds)}.`,
  }
}

/**
 * The baker's table, or null where the layout asks for none: `{ scales, heads, cellsOf, total, figures, footnotes }`.
 * `cellsOf(ingredient, amounts)` also gives the `written` amount, if no column shows what the rounded or converted ones stand for.
 */
export function describeBatches(document, source, batches) {
  const { revision, show, options, voices } = source
  if (!revision.ingredients.length || (!show.percentages && !batches.length)) return null
  const { decimalMark, region } = options
  const scales = (batches.length ? batches : [1]).map(batch => batch * options.scale)
  const baseIds = chosenBaseIds(document, revision)
  const { figures, remarks, parts, weight } = describeDough(document, revision, options)
  const shares = show.percentages ? describePercentages(asCounted(document, revision), baseIds, weight, region) : {}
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

  const weighs = scale => showAmount(weight, { ...options, scale }).text
  const follows = (list, row) =>
    amountsInWords(revision, list, row, options.choices).some(({ scaling }) => scaling === 'follows')
  const hasSeveral = scales.length > 1 && LISTS.some(list => revision[list].some(row => follows(list, row)))
  const key =
    hasSeveral &&
    `Amounts in notes and steps are for ${scales.map(scale => formatFactor(scale, decimalMark)).join(' | ')}.`
  return {
    heads: [...(shares.percents ? [cell(voices.strong, 'Baker’s %')] : []), ...scales.map(headOf)],
    cellsOf,
    total: weight.hasTotal
      ? { name: cell(voices.strong, 'Total weight'), cells: rowOf(shares.total, scales.map(weighs)) }
      : null,
    figures: (shares.percents ? figures : [])
      .filter(({ id }) => id !== 'weight')
      .map(({ name, text }) => ({ name: cell(voices.plain, name), cells: [cell(voices.strong, text)] })),
    footnotes: [
      key,
      shares.footnote,
      ...parts.map(({ text }) => text),
      shares.percents && remarks.join(' '),
      explainTotal(weight),
    ]
      .filter(Boolean)
      .map(text => cell(voices.aside, text)),
    scales,
  }
}
