import { REFERENCE_UNITS } from '../amounts/index.js'
import { chosenBaseIds, explainServings, nameBase, portionName } from '../compare/index.js'
import { groupBy } from '../helpers.js'
import {
  ancestorIds,
  bestFirst,
  bestRated,
  findHomeLine,
  findLine,
  formatScore,
  tallyForTry,
} from '../history/index.js'
import { clip, fold, isolate, sayList } from '../words/index.js'
import { joinTallies } from './story.js'
import { alignShares, baseRowsIn, batchAgainst, knownServings, showValue, valueIn } from './values.js'
import { findIn, findSubstitute } from './variables.js'

/** The bases on which a story can be charted: none for a whole step, or for an ingredient that never had a quantity. */
export function storyBases(document, { variable, revision }, region) {
  const valueOn = (basis, from) => valueIn(document, variable, from, { basis, region })
  const isMeasured = from => valueOn('amount', from)?.axis !== undefined
  const measured = isMeasured(revision) ? revision : variable.kind !== 'step' && document.revisions.findLast(isMeasured)
  if (!measured) return []
  const { row, measure } = findIn(document, variable, measured)
  if (variable.kind === 'figure' || (measure && !REFERENCE_UNITS[measure.kind])) return ['amount']
  const hasPercent = baseRowsIn(document, measured).some(other => other !== row) && valueOn('percent', measured).key
  return ['amount', ...(measured.servings ? ['serving'] : []), ...(hasPercent ? ['percent'] : [])]
}

/** The ids of a revision, of those before it, and of those that went on from it to the current one of its line. */
function wayThrough(document, { id }) {
  const toCurrent = ancestorIds(document, findHomeLine(document, id).current.id)
  return toCurrent.has(id) ? toCurrent : ancestorIds(document, id)
}

// The chart of something that came late shows how this many revisions did without it.
const LEAD_IN = 5

function levelsOf(points) {
  const byKey = groupBy(points, ({ value, substitute }) => value?.key ?? (substitute && fold(substitute.name)))
  const levels = [...byKey.values()].map(tries => ({
    // What was written for the batch shown reads better than what was scaled to it.
    value: (tries.findLast(({ value }) => !value?.amount?.isRebatched) ?? tries.at(-1)).value,
    substitute: tries.at(-1).substitute,
    revisions: tries.map(({ revision }) => revision),
    cooks: joinTallies(new Set(tries.map(({ cooks }) => cooks))),
    isElsewhere: tries.every(({ isElsewhere }) => isElsewhere),
    isOneOff: tries.every(({ isOneOff }) => isOneOff),
  }))
  const sizeOf = ({ value }) => value?.low ?? -Number.MAX_VALUE
  return levels.sort((a, b) => bestFirst(a.cooks, b.cooks) || sizeOf(b) - sizeOf(a))
}

const isNewName = (name, at, names) => names.findIndex(other => fold(other) === fold(name)) === at

/** What a revision's percentages are of: "flour". */
export const baseNameIn = (document, revision) => nameBase([revision], content => chosenBaseIds(document, content))

/**
 * Every value that a story's variable was tried at, on any branch. `options` are as for `valueIn`. A one-off try whose
 * cook has been deleted or corrected was never tried, and is left out.
 *
 * - `points`: `{ revision, value, cooks, isElsewhere, isOneOff, isDrawn }` for each revision from a little before it came. One that
 *   `isElsewhere` lies on another branch, and one that `isDrawn` on the chart's axis.
 * - `levels`: `{ value, revisions, cooks, isElsewhere, isOneOff }` for each different value, best rated first. Leaving an
 *   ingredient out is one of them, with a null value, and so is each `substitute` for it. `best` has more than one if they tie.
 * - `unknown`: the revisions that say nothing of it, such as those without servings, or with the step in other words.
 * - `batchShown`: where it `goesByBatch`, the revision at whose batch the amounts are, if some were for another. `doubt` is
 *   one that may be. `yieldRemark` names those whose servings weren't taken as written.
 * - `names`: all that an ingredient was called. `portion` is one of what the recipe makes: "serving", "cookie".
 */
export function chartStory(document, { variable, revision: shown }, options = {}) {
  const way = wayThrough(document, shown)
  const portion = portionName(shown)
  const valueOf = revision => {
    const value = valueIn(document, variable, revision, { ...options, shown })
    // A muffin's share says nothing of a loaf's.
    const isOtherPortion = options.basis === 'serving' && value?.amount && fold(portionName(revision)) !== fold(portion)
    return isOtherPortion ? { row: value.row, place: value.place, key: null } : value
  }
  const all = document.revisions
    .map(revision => ({
      revision,
      value: valueOf(revision),
      cooks: tallyForTry(document, revision.id),
      isElsewhere: !way.has(revision.id),
      isOneOff: findLine(document, revision.id).kind === 'try',
    }))
    .filter(({ cooks, isElsewhere, isOneOff }) => !isOneOff || !isElsewhere || cooks.sessions.length > 0)
  for (const point of all) if (!point.value) point.substitute = findSubstitute(document, variable, point.revision)
  const charted = all.filter(({ value }) => value?.axis !== undefined)
  const lead = charted.find(({ revision }) => revision === shown) ?? charted.at(-1)
  for (const point of charted) point.isDrawn = point.value.axis === lead.value.axis
  if (lead) {
    const aligned = alignShares(
      charted.map(({ value }) => value),
      lead.value,
      options.region,
    )
    for (const point of charted) point.value = aligned(point.value)
  }
  const isKnown = ({ value }) => (value ? value.key !== null : variable.kind === 'ingredient')
  const levels = levelsOf(all.filter(isKnown))
  const follows =
    options.basis !== 'percent' &&
    variable.kind !== 'figure' &&
    (lead?.value.amount || REFERENCE_UNITS[lead?.value.measure.kind])
  const batches = follows ? all.map(({ revision }) => batchAgainst(document, shown, revision)) : []
  return {
    points: all.slice(Math.max(all.findIndex(({ value }) => value) - LEAD_IN, 0)),
    levels,
    best: bestRated(levels, ({ cooks }) => cooks),
    unknown: all.filter(point => !isKnown(point)).map(({ revision }) => revision),
    names: [...new Set(all.flatMap(({ value }) => value?.row?.name ?? []))].filter(isNewName),
    basis: options.basis,
    goesByBatch: Boolean(follows),
    yieldRemark: options.basis === 'serving' ? explainServings(document.revisions, knownServings(document)) : '',
    batchShown: batches.some(({ factor }) => factor !== 1) ? shown : null,
    doubt: batches.find(({ doubt }) => doubt)?.doubt,
    portion,
    baseName: options.basis === 'percent' && lead ? baseNameIn(document, lead.revision) : '',
  }
}

/** A value with what it stands for, so that two never look alike: "≈ 1⅔ cups (400 ml)". */
function spellValue(value, options) {
  const { text, written } = showValue(value, options)
  return isolate(written ? `${text} (${written})` : text)
}

/** One of `chartStory`'s levels in words: "8 g", "None", "honey instead". */
export const spellLevel = ({ value, substitute }, options) =>
  substitute ? `${isolate(clip(substitute.name))} instead` : spellValue(value, options)

const MOST_TIED = 3

/** What the ratings say of `chartStory`: "8 g rated best: 4.7 of 5 stars". */
export function sayVerdict({ levels, best, basis, portion, baseName }, options) {
  if (!best.length) return 'Not rated yet'
  const { average, ratings } = best[0].cooks
  const score = `${formatScore(average, options?.decimalMark)} of 5 stars`
  const averaged = best.length > 1 ? `${score} on average` : `${score}, the average of ${ratings.length} sessions`
  const stars = ratings.length > 1 ? averaged : score
  const values = best.flatMap(({ value }) => value ?? [])
  const last = values.findLast(({ axis }) => axis !== undefined)
  const per =
    {
      serving: portion === 'serving' ? ' a serving' : ` per ${isolate(portion)}`,
      percent: ` of the ${isolate(baseName)}`,
    }[basis] ?? ''
  // A bare count needs its noun: "6 carrots", "5 eggs per kg".
  const noun = last?.amount && !last.amount.unit ? ` ${isolate(clip(last.row.name))}` : ''
  const withNoun = text => text.replace(/(?= per )|$/, () => noun) + per
  const names = [
    ...values.map(value => (value === last ? withNoun(spellValue(value, options)) : spellValue(value, options))),
    ...best.flatMap(level => (level.value ? [] : level.substitute ? `using ${spellLevel(level)}` : 'leaving it out')),
  ]
  const listed = sayList(names)
  const subject = best.length > MOST_TIED ? `${best.length} of those tried` : listed
  const hasRival = levels.some(level => level !== best[0] && level.cooks.average)
  const verb = best.length > 1 ? 'tie for best:' : hasRival ? 'rated best:' : 'got'
  return `${subject.replace(/^leaving/, 'Leaving').replace(/^using/, 'Using')} ${verb} ${stars}`
}
