import { countParts, doughFigures, isWater, PERCENT, showAmount, totalWeight } from '../amounts/index.js'
import { revisionLabel } from '../history/index.js'
import { clip, fold, fromTo, isolate } from '../words/index.js'
import { asCounted, chosenBaseIds } from './chosenBase.js'
import { amountText, ingredientNamer } from './rowText.js'

const LONGEST_NAMES = 120

/** The names of some rows, each once: the sponge's bread flour and the dough's are "bread flour". */
export function listNames(rows, joint = ', ', nameOf = row => row.name) {
  const names = new Map(rows.map(row => [fold(nameOf(row)), nameOf(row)]))
  return isolate(clip([...names.values()].join(joint), LONGEST_NAMES))
}

/** What a hydration from `doughFigures` rests on, or why there is none. */
export function explainHydration(content, figures) {
  const { unweighed, stiff, halves = [], uncounted = [] } = figures ?? {}
  const nameOf = ingredientNamer(content.ingredients)
  const name = rows => listNames(rows, ', ', nameOf)
  const nameLiquid = row => (isWater(row) ? `the ${nameOf(row)} outside the dough` : nameOf(row))
  return [
    unweighed && `No hydration, since “${name([unweighed])}” isn’t weighed.`,
    stiff && `No hydration until the note of “${name([stiff])}” gives its own, such as “50% hydration”.`,
    halves.length > 0 &&
      `The ${listNames(halves, ' and the ')} ${new Set(halves.map(row => fold(row.name))).size > 1 ? 'are' : 'is'} taken as half water.`,
    uncounted.length > 0 && `Hydration leaves out ${listNames(uncounted, ', ', nameLiquid)}.`,
  ].filter(Boolean)
}

function explainPart({ row, heading, share }) {
  const percent = Math.round(share * 100)
  const howMuch = share === null ? 'and is taken to be all of' : percent === 100 ? 'as' : `as ${percent}% of`
  return `The ${listNames([row])} counts once, ${howMuch} what “${isolate(clip(heading))}” makes.`
}

/**
 * What goes with a revision's percentages: its `figures` as `{ id, name, text }`, the `remarks` that they rest on, its
 * `parts` as `{ row, text }`, and its `weight`, as `totalWeight` gives it. `options` are as for `showAmount`.
 */
export function describeDough(document, revision, options = {}) {
  const content = asCounted(document, revision)
  const baseIds = chosenBaseIds(document, revision)
  const dough = doughFigures(content, baseIds, options.region)
  const weight = totalWeight(content, options.region)
  // A total without the flour would only mislead.
  const hasTotal = weight.quantity > 0 && !weight.leftOut.some(row => baseIds.includes(row.id))
  const percent = quantity => quantity && amountText({ quantity, unit: PERCENT }, options)
  return {
    figures: [
      { id: 'hydration', name: 'Hydration', text: percent(dough?.hydration) },
      { id: 'prefermented', name: 'Prefermented flour', text: percent(dough?.prefermented) },
      { id: 'weight', name: 'Total weight', text: hasTotal && showAmount(weight, options).text },
    ].filter(({ text }) => text),
    // Without a total the flour isn't weighed, and nobody looks for a hydration.
    remarks: hasTotal ? explainHydration(content, dough) : [],
    parts: countParts(content, options.region).parts.map(part => ({ row: part.row, text: explainPart(part) })),
    weight: { ...weight, hasTotal },
  }
}

/** What a total from `describeDough` leaves out, or ''. */
export function explainTotal({ leftOut, hasTotal }) {
  const lead = hasTotal
    ? 'The total leaves out what isn’t weighed'
    : 'There is no total weight, since these aren’t weighed'
  return leftOut.length ? `${lead}: ${listNames(leftOut)}.` : ''
}

/** The same of two revisions, as lines: "Hydration 70%→75%." and the others, then what they rest on. */
export function compareDoughs(document, { left, right }, options) {
  const sides = [left, right].map(revision => describeDough(document, revision, options))
  const labels = [left, right].map(revisionLabel)
  const names = new Set(sides.flatMap(({ figures }) => figures.map(({ name }) => name)))
  const figures = [...names].map(name => {
    const [from, to] = sides.map(side => side.figures.find(figure => figure.name === name)?.text)
    if (!from || !to) return `${name} ${from ?? to} in ${labels[from ? 0 : 1]}.`
    return `${name} ${from === to ? `${to} in both` : fromTo(from, to)}.`
  })
  const said = sides.map(({ remarks, parts, weight }) =>
    [...parts.map(({ text }) => text), ...remarks, weight.hasTotal && explainTotal(weight)].filter(Boolean),
  )
  const remarks = [...new Set(said.flat())].map(text => {
    const [isLeft, isRight] = said.map(texts => texts.includes(text))
    return isLeft && isRight ? text : `${labels[isLeft ? 0 : 1]}: ${text}`
  })
  return [...figures, remarks.join(' ')].filter(Boolean)
}
