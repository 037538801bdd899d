import { isMultiple, plainFactor, sameAmount } from '../amounts/index.js'
import { cached } from '../helpers.js'
import { findBatch, findWholeBatch, SAME_BATCH } from '../recipe/index.js'
import { findRevision } from './lookup.js'
import { readMark, setMark } from './marks/marks.js'

const guessFromParent = cached(revision => cached(parent => findBatch(parent, revision)))
const guessFromEarlier = cached(content =>
  cached(earlier => {
    const [from, to] = [earlier, content].map(({ ingredients }) => ingredients.find(row => row.quantity))
    return (from && to && !sameAmount(from, to) && findWholeBatch(earlier, content)) || 1
  }),
)

const MOST_SAVES = 4

/**
 * What batch of its `parent` a content seems to be. Flour doubled in one save and all the rest in the next may be a
 * doubling, though neither save is one by itself.
 */
export function guessBatch(document, parent, content) {
  const own = guessFromParent(content)(parent)
  let later = parent
  for (let saves = 2; own.factor === 1 && saves <= MOST_SAVES; saves++) {
    const earlier = findRevision(document, later.parentRevisionId)
    if (!earlier || guessFromParent(later)(earlier).factor !== 1) break
    const factor = guessFromEarlier(content)(earlier)
    if (factor !== 1 && guessFromEarlier(parent)(earlier) === 1) return { factor, isSure: false }
    later = earlier
  }
  return own
}

/** Records the cook's word that a revision is its parent times `factor`, or with 1 that it is the same batch. */
export const setBatch = (document, revisionId, factor, stamp) =>
  setMark(document, { kind: 'batch', on: revisionId, value: factor }, stamp)

/** A revision's batch against its parent's, as `{ factor, isSure }`. What the cook has said `isTold`, and beats the `guess`. */
export function batchFromParent(document, revision) {
  const parent = findRevision(document, revision.parentRevisionId)
  const guess = parent ? guessBatch(document, parent, revision) : SAME_BATCH
  const told = readMark(document, 'batch', revision.id)
  return told ? { factor: told, isSure: true, isTold: true, guess } : guess
}

/**
 * Each revision's `size` against the first, and the last revisions on its way that were `scaled`, `told`, left in `doubt`
 * or `portioned` into other servings.
 */
const followSizes = cached(document => {
  const sizes = new Map()
  for (const revision of document.revisions) {
    const { factor, isSure, isTold } = batchFromParent(document, revision)
    const { size = 1, scaled, told, doubt, portioned } = sizes.get(revision.parentRevisionId) ?? {}
    const own = {
      size: size * factor,
      scaled: factor === 1 ? scaled : revision,
      told: isTold ? revision : told,
      doubt: isSure ? doubt : revision,
      portioned: portioned && portioned.servings === revision.servings ? portioned : revision,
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

/**
 * How many servings a revision's amounts are for: 8 for a soup that was doubled and still says "Serves 4". It is null
 * without servings, or while the batch is in doubt.
 */
export function servingsAtBatch(document, revision) {
  const { servings } = revision
  if (!servings) return null
  const { portioned } = followSizes(document).get(revision.id)
  const { factor, isSure } = batchBetween(document, portioned, revision)
  // The servings may have been doubled one revision ahead of the amounts.
  const before = findRevision(document, portioned.parentRevisionId)
  if (before?.servings && isMultiple(batchBetween(document, before, revision).factor, before.servings, servings))
    return servings
  return isSure ? servings * factor : null
}

/**
 * The revisions whose batch the cook can confirm or deny, where it bears on how these `revisions` compare. Newest first.
 * A doubling that they all descend from bears on none of them.
 */
export function batchesAmong(document, revisions) {
  const reached = new Map(revisions.map(({ id }) => [id, 1]))
  const all = reached.size
  return [...document.revisions].reverse().filter(revision => {
    const count = reached.get(revision.id)
    if (!count || count === all || !revision.parentRevisionId) return false
    const { factor, isTold, guess } = batchFromParent(document, revision)
    const sourceId = (!isTold && revision.restoredFromId) || revision.parentRevisionId
    reached.set(sourceId, (reached.get(sourceId) ?? 0) + count)
    return sourceId === revision.parentRevisionId && (factor !== 1 || (isTold && guess.factor !== 1))
  })
}
