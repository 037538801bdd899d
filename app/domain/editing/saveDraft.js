import * as v from 'valibot'

import { summarySchema } from '../files/index.js'
import {
  addRevision,
  addVariant,
  checkVariantName,
  findHomeLine,
  findRevision,
  placeNewRevision,
  setBatch,
} from '../history/index.js'
import { matchRows, readsTheSame } from '../recipe/index.js'

/**
 * What saving would do. `origin` is as for `addRevision`, or has a `variantName` to start a variant. `branchesFrom` is
 * the line's current revision, when the new one won't descend from it directly; `problem` is why it can't be saved.
 * It `mayBeVariant` if it looks like another dish: renamed, with one food for another, or made from an older revision.
 */
export function planSave(document, content, origin) {
  const parent = parentOfDraft(document, origin)
  const { parentRevisionId, mergedRevisionId } = placeNewRevision(document, origin)
  const { changeSummary, variantName } = origin
  const { current } = findHomeLine(document, parent.id)
  const startsVariant = variantName !== undefined
  const onCurrent = [parentRevisionId, mergedRevisionId].includes(current.id)
  const [issue] = v.safeParse(summarySchema, changeSummary).issues ?? []
  const pairs = matchRows('ingredients', parent.ingredients, content.ingredients)
  const isSwapped =
    pairs.some(({ how }) => how === 'substituted') ||
    pairs.length < Math.min(parent.ingredients.length, content.ingredients.length)
  return {
    mayBeVariant:
      !origin.mergedRevisionId && (startsVariant || !onCurrent || isSwapped || parent.title !== content.title),
    makesRevision:
      startsVariant || !onCurrent || Boolean(mergedRevisionId || changeSummary) || !readsTheSame(parent, content),
    branchesFrom: onCurrent || startsVariant ? null : current,
    problem: issue ? `The summary ${issue.message}.` : null,
    nameProblem: startsVariant ? checkVariantName(document, variantName) : null,
  }
}

/** Throws if the recipe's file was replaced by one without the draft's parents, since it could not be read back. */
export function parentOfDraft(document, { parentRevisionId, mergedRevisionId = parentRevisionId }) {
  if (![parentRevisionId, mergedRevisionId].every(id => findRevision(document, id))) {
    throw new Error('The revision that this draft started from is no longer in the recipe.')
  }
  return findRevision(document, parentRevisionId)
}

/**
 * The revision that was `edited`, and the `parent` and any `merged` one that the new revision will have. An edit of a
 * one-off try replaces the recipe that the try left, so that is its parent.
 */
export function draftParents(document, origin) {
  const placed = origin.variantName === undefined ? placeNewRevision(document, origin) : origin
  const ids = [origin.parentRevisionId, placed.parentRevisionId, placed.mergedRevisionId]
  const [edited, parent, merged] = ids.map(id => findRevision(document, id))
  return { edited, parent, merged }
}

/**
 * The document with the draft frozen as its line's current revision, or the same document if there is nothing to save.
 * `origin.toldBatch` is the cook's word on its batch.
 */
export function saveDraft(document, content, origin, stamp) {
  const { makesRevision, problem } = planSave(document, content, origin)
  if (problem) throw new Error(problem)
  if (!makesRevision) return document
  const saved = (origin.variantName === undefined ? addRevision : addVariant)(document, content, origin, stamp)
  return origin.toldBatch ? setBatch(saved, saved.revisions.at(-1).id, origin.toldBatch, stamp) : saved
}
