import { baseIdsOf } from '../compare/index.js'
import { bestFirst, cooksOf, tallyOf } from '../history/index.js'
import { baseTotal, convertQuantity, percentOfBase, perServing } from '../quantity/index.js'

function inUnit({ quantity, quantityMax, unit: from }, unit) {
  const [low, high] = [quantity, quantityMax].map(end => convertQuantity(end, from, unit))
  return low === null ? null : { quantity: low, ...(high !== null && { quantityMax: high }), unit }
}

const latestMeasured = ({ line }) => line.findLast(({ row }) => row?.quantity != null)

// Each makes a function from a revision and its row to an amount, or to null where there is none in this measure.
const MEASURES = {
  amount(story) {
    const { unit } = latestMeasured(story).row
    return { read: (_, row) => inUnit(row, unit) }
  },
  serving(story) {
    const { unit } = latestMeasured(story).row
    const share = ({ servings }, row) => perServing({ servings, ingredients: [row] }).ingredients[0]
    return { read: (revision, row) => (revision.servings ? inUnit(share(revision, row), unit) : null) }
  },
  percent({ line }, document) {
    const revisions = line.map(({ revision }) => revision)
    const baseIds = baseIdsOf(document, ...revisions)
    const names = revisions.at(-1).ingredients.flatMap(({ id, name }) => (baseIds.includes(id) ? name : []))
    const latest = baseTotal(latestMeasured({ line }).revision, baseIds)
    // A percentage by volume doesn't belong on one axis with those by weight.
    const likeLatest = total => (total?.unit === latest?.unit ? total : null)
    return {
      read: (revision, row) => percentOfBase(row, likeLatest(baseTotal(revision, baseIds))),
      baseNames: [...new Set(names)],
    }
  },
}

/** The measures in which an ingredient's story can be charted: none for a step, or where it never had a quantity. */
export function measuresOf(document, story) {
  const latest = story.list === 'ingredients' && latestMeasured(story)
  if (!latest) return []
  const { revision, row } = latest
  const baseIds = baseIdsOf(document, revision)
  const isShare = baseIds.some(id => id !== row.id) && percentOfBase(row, baseTotal(revision, baseIds))
  return ['amount', ...(revision.servings ? ['serving'] : []), ...(isShare ? ['percent'] : [])]
}

// Amounts that differ only past the figures shown were the same try, as far as a cook can tell.
const levelOf = ({ quantity, quantityMax }, measure) =>
  [quantity, quantityMax ?? quantity].map(end => end.toPrecision(measure === 'amount' ? 6 : 3)).join()

/**
 * An ingredient's amount in each revision since it first appeared. `points` are `{ revision, amount, cooks }`, with no
 * amount where the row is missing, blank or doesn't convert. `levels` gather the points by amount, best rated first.
 */
export function chartAmounts(document, story, measure) {
  const { read, baseNames } = MEASURES[measure](story, document)
  const points = story.line.slice(story.line.findIndex(({ row }) => row)).map(({ revision, row }) => ({
    revision,
    amount: row ? read(revision, row) : null,
    cooks: cooksOf(document, revision.id),
  }))
  const byAmount = new Map()
  for (const point of points.filter(({ amount }) => amount)) {
    const key = levelOf(point.amount, measure)
    if (!byAmount.has(key)) byAmount.set(key, [])
    byAmount.get(key).push(point)
  }
  const levels = [...byAmount.values()].map(tries => ({
    amount: tries[0].amount,
    revisions: tries.map(({ revision }) => revision),
    cooks: tallyOf(tries.flatMap(({ cooks }) => cooks.sessions)),
  }))
  levels.sort((a, b) => bestFirst(a.cooks, b.cooks) || b.amount.quantity - a.amount.quantity)
  return { points, levels, baseNames }
}
