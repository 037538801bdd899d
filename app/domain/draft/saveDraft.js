import * as v from 'valibot'

import { sameContent } from '../compare/index.js'
import { summarySchema } from '../document/index.js'
import { addRevision, currentRevision, revisionOf } from '../history/index.js'

/**
 * What saving would do. `origin` is as for `addRevision`. `branchesFrom` is the current revision, when the new one
 * won't descend from it directly; `problem` is why it can't be saved.
 */
export function planSave(document, content, origin) {
  const { parentRevisionId, mergedRevisionId, changeSummary } = origin
  const parent = parentOfDraft(document, origin)
  const onCurrent = [parentRevisionId, mergedRevisionId].includes(document.currentRevisionId)
  const [issue] = v.safeParse(summarySchema, changeSummary).issues ?? []
  return {
    makesRevision: !onCurrent || Boolean(mergedRevisionId || changeSummary) || !sameContent(parent, content),
    branchesFrom: onCurrent ? null : currentRevision(document),
    problem: issue ? `The summary ${issue.message}.` : null,
  }
}

/** Throws if the recipe's file was replaced by one without the draft's parents, since it could not be read back. */
export function parentOfDraft(document, { parentRevisionId, mergedRevisionId = parentRevisionId }) {
  if (![parentRevisionId, mergedRevisionId].every(id => revisionOf(document, id))) {
    throw new Error('The revision that this draft started from is no longer in the recipe.')
  }
  return revisionOf(document, parentRevisionId)
}

/** The document with the draft frozen as its current revision, or the same document if there is nothing to save. */
export function saveDraft(document, content, origin, stamp) {
  const { makesRevision, problem } = planSave(document, content, origin)
  if (problem) throw new Error(problem)
  return makesRevision ? addRevision(document, content, origin, stamp) : document
}
