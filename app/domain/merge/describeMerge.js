import { currentRevision, revisionLabel } from '../history/index.js'
import { countOf } from '../text/index.js'

/** What a merge into `local` brings, such as "2 new revisions, 1 cook"; empty when it changes nothing. */
export function describeMerge(local, { document, newRevisions, newCooks, updatedCooks }) {
  if (document === local) return ''
  const parts = [
    newRevisions.length && countOf(newRevisions.length, 'new revision'),
    newCooks.length && countOf(newCooks.length, 'cook'),
    updatedCooks.length && `new notes on ${countOf(updatedCooks.length, 'cook')}`,
  ].filter(Boolean)
  if (parts.length) return parts.join(', ')
  return document.currentRevisionId === local.currentRevisionId
    ? 'only small details'
    : `a change of current revision (${revisionLabel(currentRevision(document))})`
}
