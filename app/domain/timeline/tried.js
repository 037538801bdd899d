import { baseNameOf } from '../describe/index.js'
import { ancestryOf, bestFirst, bestOf, cooksOf, homeLineOf } from '../history/index.js'
import { isolate } from '../text/index.js'
import { joinTallies } from './story.js'
import { baseRowsIn, showValue, valueIn } from './values.js'
import { findIn } from './variables.js'

/** The bases on which a story can be charted: none for a whole step, or for an ingredient that never had a quantity. */
export function basesOf(document, { variable, revision }, region) {
  const valueOn = (basis, from) => valueIn(document, variable, from, { basis, region })
  if (variable.kind !== 'ingredient') return variable.kind === 'number' ? ['amount'] : []
  const hasQuantity = from => findIn(document, variable, from)?.row.quantity != null
  const measured = hasQuantity(revision) ? revision : document.revisions.findLast(hasQuantity)
  if (!measured) return []
  const { row } = findIn(document, variable, measured)
  const isShare = baseRowsIn(document, measured).some(other => other !== row) && valueOn('percent', measured).key
  return ['amount', ...(measured.servings ? ['serving'] : []), ...(isShare ? ['percent'] : [])]
}

/** The ids of a revision, of those before it, and of those that went on from it to the current one of its line. */
function wayThrough(document, { id }) {
  const toCurrent = ancestryOf(document, homeLineOf(document, id).current.id)
  return toCurrent.has(id) ? toCurrent : ancestryOf(document, id)
}

function levelsOf(points) {
  const byKey = new Map()
  for (const point of points) {
    const key = point.value?.key
    if (!byKey.has(key)) byKey.set(key, [])
    byKey.get(key).push(point)
  }
  const levels = [...byKey.values()].map(tries => ({
    value: tries.at(-1).value,
    revisions: tries.map(({ revision }) => revision),
    cooks: joinTallies(new Set(tries.map(({ cooks }) => cooks))),
    isElsewhere: tries.every(({ isElsewhere }) => isElsewhere),
  }))
  const sizeOf = ({ value }) => value?.low ?? -Number.MAX_VALUE
  return levels.sort((a, b) => bestFirst(a.cooks, b.cooks) || sizeOf(b) - sizeOf(a))
}

function baseNameIn(document, revision) {
  const rows = baseRowsIn(document, revision)
  const ingredients = rows.map(row => ({ id: row.id, right: row }))
  return baseNameOf(
    { ingredients },
    rows.map(({ id }) => id),
  )
}

/**
 * Every value that a story's variable was tried at, on any branch. `options` are as for `valueIn`.
 *
 * - `points`: `{ revision, value, cooks, isElsewhere, isDrawn }` for each revision from the first that has it. One that
 *   `isElsewhere` lies on another branch, and one that `isDrawn` on the chart's axis.
 * - `levels`: `{ value, revisions, cooks, isElsewhere }` for each different value, best rated first. Leaving an
 *   ingredient out is one of them, with a null value. `best` has more than one if they tie.
 * - `unknown`: the revisions that say nothing of it, such as those without servings, or with the step in other words.
 * - `names`: all that an ingredient was called.
 */
export function triesOf(document, { variable, revision: shown }, options = {}) {
  const way = wayThrough(document, shown)
  const all = document.revisions.map(revision => ({
    revision,
    value: valueIn(document, variable, revision, options),
    cooks: cooksOf(document, revision.id),
    isElsewhere: !way.has(revision.id),
  }))
  const charted = all.filter(({ value }) => value?.axis !== undefined)
  const lead = charted.find(({ revision }) => revision === shown) ?? charted.at(-1)
  for (const point of charted) point.isDrawn = point.value.axis === lead.value.axis
  const isKnown = ({ value }) => (value ? value.key !== null : variable.kind === 'ingredient')
  const levels = levelsOf(all.filter(isKnown))
  return {
    points: all.slice(all.findIndex(({ value }) => value)),
    levels,
    best: bestOf(levels, ({ cooks }) => cooks),
    unknown: all.filter(point => !isKnown(point)).map(({ revision }) => revision),
    names: [...new Set(all.flatMap(({ value }) => value?.row.name ?? []))],
    basis: options.basis,
    baseName: options.basis === 'percent' && lead ? baseNameIn(document, lead.revision) : '',
  }
}

/** A value with what it stands for, so that two never look alike: "≈ 1⅔ cups (400 ml)". */
export function spellValue(value, options) {
  const { text, written } = showValue(value, options)
  return isolate(written ? `${text} (${written})` : text)
}

const MOST_TIED = 3

/** What the ratings say of `triesOf`: "8 g rated best: 4.7 of 5 stars". */
export function verdictOf({ levels, best, basis, baseName }, options) {
  if (!best.length) return 'Not rated yet'
  const per = { serving: ' a serving', percent: ` of the ${isolate(baseName)}` }[basis] ?? ''
  const spell = ({ value }) =>
    value ? spellValue(value, options) + (value.axis === undefined ? '' : per) : 'leaving it out'
  const stars = `${Number(best[0].cooks.average.toFixed(1))} of 5 stars`
  const names = best.length > MOST_TIED ? [`${best.length} values`] : best.map(spell)
  const subject = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')
  const hasRival = levels.some(level => level !== best[0] && level.cooks.average)
  const verb = best.length > 1 ? 'tie for best:' : hasRival ? 'rated best:' : 'got'
  return `${subject.replace(/^leaving/, 'Leaving')} ${verb} ${stars}`
}
