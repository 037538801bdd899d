import { contentOf, FORMAT_VERSION } from '../content/index.js'

const present = fields => Object.fromEntries(Object.entries(fields).filter(([, value]) => value))

/**
 * Freezes `content` as the next revision and makes it current.
 * `origin` is `{ parentRevisionId, changeSummary, mergedRevisionId?, restoredFromId? }`.
 * `stamp` is `{ now: Date, newId: () => string, authorLabel? }`.
 */
export function addRevision(document, content, origin, { now, newId, authorLabel }) {
  const { parentRevisionId = null, changeSummary = '', mergedRevisionId, restoredFromId } = origin
  const revision = {
    id: newId(),
    recipeId: document.id,
    number: (document.revisions.at(-1)?.number ?? 0) + 1,
    parentRevisionId,
    ...present({ mergedRevisionId, restoredFromId, authorLabel }),
    createdAt: now.toISOString(),
    changeSummary,
    ...contentOf(content),
  }
  return {
    ...document,
    title: revision.title,
    tags: revision.tags,
    updatedAt: revision.createdAt,
    currentRevisionId: revision.id,
    revisions: [...document.revisions, revision],
  }
}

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
