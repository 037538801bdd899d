import { plainFactor } from '../amounts/index.js'
import { cached } from '../helpers.js'
import { findBatch, findWholeBatch, SAME_BATCH } from '../recipe/index.js'
import { findRevision } from './lookup.js'
import { readMark, setMark } from './marks/marks.js'

const guessFromParent = cached(revision => cached(parent => findBatch(parent, revision)))

/** Records the cook's word that a revision is its parent times `factor`, or with 1 that it is the same batch. */
export const setBatch = (document, revisionId, factor, stamp) =>
  setMark(document, { kind: 'batch', on: revisionId, value: factor }, stamp)

/** A revision's batch against its parent's, as `{ factor, isSure }`. What the cook has said `isTold`, and beats the `guess`. */
export function batchFromParent(document, revision) {
  const parent = findRevision(document, revision.parentRevisionId)
  const guess = parent ? guessFromParent(revision)(parent) : SAME_BATCH
  const told = readMark(document, 'batch', revision.id)
  return told ? { factor: told, isSure: true, isTold: true, guess } : guess
}

/** Each revision's `size` against the first, and the last revisions on its way that were `scaled`, `told` or left in `doubt`. */
const followSizes = cached(document => {
  const sizes = new Map()
  for (const revision of document.revisions) {
    const { factor, isSure, isTold } = batchFromParent(document, revision)
    const { size = 1, scaled, told, doubt } = sizes.get(revision.parentRevisionId) ?? {}
    const own = {
      size: size * factor,
      scaled: factor === 1 ? scaled : revision,
      told: isTold ? revision : told,
      doubt: isSure ? doubt : revision,
    }
    // What was restored has the size that it had, whatever else was undone with it.
    sizes.set(revision.id, (!isTold && sizes.get(revision.restoredFromId)) || own)
  }
  return sizes
})

/**
 * The batch of revision `to` against that of `from`, as `{ factor, isSure }`. It goes by the revisions between them, since
 * many small changes can hide a doubling. Where it isn't sure, `doubt` is the revision to ask the cook about.
 */
export function batchBetween(document, from, to) {
  if (from === to) return SAME_BATCH
  if (to.parentRevisionId === from.id) {
    const batch = batchFromParent(document, to)
    return batch.isSure ? batch : { ...batch, doubt: to }
  }
  const [start, end] = [from, to].map(({ id }) => followSizes(document).get(id))
  const factor = plainFactor(end.size / start.size, 0.002)
  const doubts = start.doubt === end.doubt ? [] : [start.doubt, end.doubt].filter(Boolean)
  // Flour doubled in one revision and water in the next are a doubling too, unless the cook has said otherwise.
  const whole = start.told === end.told && findWholeBatch(from, to)
  if (whole && (whole === 1 || start.scaled === end.scaled || doubts.length)) return { factor: whole, isSure: true }
  const doubt = doubts.sort((a, b) => a.number - b.number).at(-1)
  return doubt ? { factor, isSure: false, doubt } : { factor, isSure: true, isTold: start.told !== end.told }
}
