import { cached } from '../helpers.js'
import { LIMITS } from '../recipe/index.js'
import { sayCount } from '../words/index.js'

// Documents are never changed in place, so an index holds for as long as its list lives.
const indexOf = cached(revisions => new Map(revisions.map(revision => [revision.id, revision])))

export const findRevision = (document, revisionId) => indexOf(document.revisions).get(revisionId)

export const currentRevision = document => findRevision(document, document.currentRevisionId)

/** The id for a link to a revision: none for the current one, so that the link follows whichever is current. */
export const linkedRevisionId = (document, id) => (id === document.currentRevisionId ? undefined : id)

export const revisionLabel = revision => `r${revision.number}`

/** "revision 3", for where a cook may not have met "r3". */
export const revisionInWords = revision => `revision ${revision.number}`

const MOST_SPANS = 8

/** "r1–r3, r7", for revisions in number order. */
export function spanRevisions(revisions) {
  const runs = []
  for (const revision of revisions) {
    if (runs.at(-1)?.at(-1).number === revision.number - 1) runs.at(-1)[1] = revision
    else runs.push([revision])
  }
  const spans = runs.map(ends => ends.map(revisionLabel).join('–'))
  if (spans.length <= MOST_SPANS) return spans.join(', ')
  return `${sayCount(revisions.length, 'revision')} from ${revisionLabel(revisions[0])} to ${revisionLabel(revisions.at(-1))}`
}

/** What the recipe is called at a revision. A copy has a title of its own for as long as it isn't renamed. */
export function titleAt({ title: recipeTitle, titleAsCopy }, { title = recipeTitle }) {
  const { of, title: own } = titleAsCopy ?? {}
  return of === title && typeof own === 'string' && own.trim() && [...own].length <= LIMITS.title ? own : title
}
