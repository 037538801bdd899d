import * as v from 'valibot'

import { sameContent } from '../compare/index.js'
import { LIMITS } from '../document/limits.js'
import { addRevision, currentRevision, revisionOf } from '../history/index.js'

const summarySchema = v.pipe(v.string(), v.maxCodePoints(LIMITS.changeSummary))

/**
 * What saving would do. `origin` is as for `addRevision`. `branchesFrom` is the current revision, when the new one
 * won't descend from it directly; `problem` is why it can't be saved.
 */
export function planSave(document, content, { parentRevisionId, mergedRevisionId, changeSummary }) {
  const onCurrent = [parentRevisionId, mergedRevisionId].includes(document.currentRevisionId)
  const isRepeat =
    onCurrent && !mergedRevisionId && !changeSummary && sameContent(revisionOf(document, parentRevisionId), content)
  return {
    makesRevision: !isRepeat,
    branchesFrom: onCurrent ? null : currentRevision(document),
    problem: v.is(summarySchema, changeSummary)
      ? null
      : `The summary is longer than ${LIMITS.changeSummary} characters.`,
  }
}

/** The document with the draft frozen as its current revision, or the same document if there is nothing to save. */
export function saveDraft(document, content, origin, stamp) {
  // The recipe may have been replaced by another file of it; a missing parent would make it unreadable.
  if ([origin.parentRevisionId, origin.mergedRevisionId].some(id => id && !revisionOf(document, id))) {
    throw new Error('The revision that this draft started from is no longer in the recipe.')
  }
  const { makesRevision, problem } = planSave(document, content, origin)
  if (problem) throw new Error(problem)
  return makesRevision ? addRevision(document, content, origin, stamp) : document
}
