import { compareRevisions } from '../compare/index.js'
import { amountText, batchOf, digestOf, fitDigest } from '../describe/index.js'
import { revisionLabel } from '../history/index.js'
import { formatFactor, showAmount } from '../quantity/index.js'
import { countOf, fromTo, isolate } from '../text/index.js'

const LONGEST = 200
const MOST_SPANS = 8

/** One line on what `revision` changed since `earlier`, or on what it holds if nothing came before it. */
export function describeChanges(earlier, revision, options) {
  if (!earlier)
    return `${countOf(revision.ingredients.length, 'ingredient')} · ${countOf(revision.steps.length, 'step')}`
  return fitDigest(digestOf(compareRevisions(earlier, revision), options), LONGEST) || 'No change to the recipe'
}

function causesOf(list, { revision, parent, row, before, replaced }, options) {
  if (replaced) return [`In place of ${isolate(`${amountText(replaced, options)} ${replaced.name}`.trim())}`]
  const batch = list === 'ingredients' && row && before && batchOf(compareRevisions(parent, revision))
  return batch ? [`The batch was scaled ${formatFactor(batch.factor, options.decimalMark)}`] : []
}

/** "≈ 1½ cups→≈ 1⅔ cups": an ingredient's chapter in the chosen `units`, if it was written in others. */
function conversionsOf({ before, row }, options) {
  const shown = [before, row].filter(Boolean).map(amount => showAmount(amount, options))
  if (!shown.some(({ written }) => written)) return []
  const [from, to = from] = shown.map(({ text }) => text || 'no amount')
  return [from === to ? isolate(to) : fromTo(from, to)]
}

/**
 * What a chapter's row doesn't show alone: its amounts in the chosen units, and that it took another's place or changed
 * with the whole batch.
 */
export const remarksOn = (list, chapter, options = {}) => [
  ...(list === 'ingredients' ? conversionsOf(chapter, options) : []),
  ...causesOf(list, chapter, options),
]

/** "r1–r3, r7", for revisions in number order. */
export function spanRevisions(revisions) {
  const runs = []
  for (const revision of revisions) {
    if (runs.at(-1)?.at(-1).number === revision.number - 1) runs.at(-1)[1] = revision
    else runs.push([revision])
  }
  const spans = runs.map(ends => ends.map(revisionLabel).join('–'))
  if (spans.length <= MOST_SPANS) return spans.join(', ')
  return `${countOf(revisions.length, 'revision')} from ${revisionLabel(revisions[0])} to ${revisionLabel(revisions.at(-1))}`
}
