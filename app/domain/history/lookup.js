const indexes = new WeakMap()

// Documents are never changed in place, so an index holds for as long as its list lives.
function indexOf(revisions) {
  if (!indexes.has(revisions)) indexes.set(revisions, new Map(revisions.map(revision => [revision.id, revision])))
  return indexes.get(revisions)
}

export const revisionOf = (document, revisionId) => indexOf(document.revisions).get(revisionId)

export const currentRevision = document => revisionOf(document, document.currentRevisionId)

/** The id for a link to a revision: none for the current one, so that the link follows whichever is current. */
export const linkedRevisionId = (document, id) => (id === document.currentRevisionId ? undefined : id)

export const revisionLabel = revision => `r${revision.number}`
