import { compareRevisions } from '../compare/index.js'
import { digestOf, fitDigest } from '../describe/index.js'
import { revisionLabel } from '../history/index.js'
import { countOf } from '../text/index.js'

const LONGEST = 200
const MOST_SPANS = 8

/** One line on what `revision` changed since `earlier`, or on what it holds if nothing came before it. */
export function describeChanges(earlier, revision, options) {
  if (!earlier)
    return `${countOf(revision.ingredients.length, 'ingredient')} · ${countOf(revision.steps.length, 'step')}`
  return fitDigest(digestOf(compareRevisions(earlier, revision), options), LONGEST) || 'No change to the recipe'
}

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
