import { cached, LIMITS } from '../content/index.js'

// Documents are never changed in place, so an index holds for as long as its list lives.
const indexOf = cached(revisions => new Map(revisions.map(revision => [revision.id, revision])))

export const revisionOf = (document, revisionId) => indexOf(document.revisions).get(revisionId)

export const currentRevision = document => revisionOf(document, document.currentRevisionId)

/** The id for a link to a revision: none for the current one, so that the link follows whichever is current. */
export const linkedRevisionId = (document, id) => (id === document.currentRevisionId ? undefined : id)

export const revisionLabel = revision => `r${revision.number}`

/** What the recipe is called at a revision. A copy has a title of its own for as long as it isn't renamed. */
export function titleAt({ title: recipeTitle, titleAsCopy }, { title = recipeTitle }) {
  const { of, title: own } = titleAsCopy ?? {}
  return of === title && typeof own === 'string' && own.trim() && [...own].length <= LIMITS.title ? own : title
}
