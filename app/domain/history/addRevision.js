import { FORMAT_VERSION, revisionContent } from '../recipe/index.js'
import { countAsNewest, findHomeLine, findLine, withCurrent } from './lines.js'
import { findRevision } from './lookup.js'

const present = fields => Object.fromEntries(Object.entries(fields).filter(([, value]) => value))

/** A revision made from a one-off try goes on from where the try left its line, and has the try as its second parent. */
export function placeNewRevision(document, { parentRevisionId = null, mergedRevisionId, variantId }) {
  const asGiven = { parentRevisionId, mergedRevisionId, variantId }
  const hasLines = document.markVersions || document.revisions.some(revision => revision.variantId)
  if (variantId || !hasLines) return asGiven
  let base = parentRevisionId
  while (!mergedRevisionId && findLine(document, base).kind === 'try')
    base = findRevision(document, base).parentRevisionId
  return {
    ...asGiven,
    ...(base && base !== parentRevisionId && { parentRevisionId: base, mergedRevisionId: parentRevisionId }),
    variantId: findHomeLine(document, parentRevisionId).id,
  }
}

/**
 * Freezes `content` as the next revision of its parent's line, or of the line `variantId`, and so as that line's current
 * one. `origin` is `{ parentRevisionId, changeSummary, mergedRevisionId?, restoredFromId?, variantId? }`, and
 * `isSummaryMade` if the app wrote that summary. `stamp` is `{ now: Date, newId: () => string, authorLabel? }`.
 */
export function addRevision(document, content, origin, { now, newId, authorLabel }) {
  const { changeSummary = '', restoredFromId, isSummaryMade } = origin
  const { parentRevisionId, mergedRevisionId, variantId } = placeNewRevision(document, origin)
  const revision = {
    id: newId(),
    recipeId: document.id,
    number: (document.revisions.at(-1)?.number ?? 0) + 1,
    parentRevisionId,
    ...present({ mergedRevisionId, restoredFromId, variantId, authorLabel }),
    createdAt: now.toISOString(),
    changeSummary,
    ...present({ madeSummary: isSummaryMade && changeSummary }),
    ...revisionContent(content),
  }
  const longer = { ...document, updatedAt: revision.createdAt, revisions: [...document.revisions, revision] }
  return countAsNewest(variantId ? longer : withCurrent(longer, revision), revision, { now })
}

/** Records what was cooked once, on a line of its own with no name. It changes no line's current revision. */
export const addTry = (document, content, origin, stamp) =>
  addRevision(document, content, { ...origin, variantId: stamp.newId() }, stamp)

export function createDocument(content, changeSummary, stamp) {
  const empty = {
    formatVersion: FORMAT_VERSION,
    id: stamp.newId(),
    title: content.title,
    createdAt: stamp.now.toISOString(),
    revisions: [],
    sessions: [],
  }
  return addRevision(empty, content, { changeSummary }, stamp)
}
