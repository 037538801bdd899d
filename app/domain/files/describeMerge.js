import { changedMarks, currentRevision, revisionLabel } from '../history/index.js'
import { coverOf, listNewPhotos } from '../photos/index.js'
import { sayCount } from '../words/index.js'

/** What a merge into `local` brings, such as "2 new revisions, 1 cook"; empty when it changes nothing. */
export function describeMerge(local, result) {
  const { document, newRevisions, newCooks, updatedCooks, deletedCooks, newTastings } = result
  if (document === local) return ''
  const held = new Map(local.sessions.map(session => [session.id, session]))
  const changes = updatedCooks.map(cook => changedMarks(held.get(cook.id), cook))
  const cooksWith = isMeant => changes.filter(marks => marks.some(isMeant)).length
  const noted = cooksWith(
    ({ kind, before }) => ['notes', 'jotting', 'reading'].includes(kind) || (kind === 'tasting' && before),
  )
  const corrected = cooksWith(({ kind }) => ['date', 'revision', 'scale', 'tester'].includes(kind))
  const hasMark = (...kinds) => result.changedMarks.some(({ kind }) => kinds.includes(kind))
  const isPinned = result.changedMarks.some(({ kind, after }) => kind === 'keeper' && after)
  const ideaMarks = result.changedMarks.filter(({ kind }) => kind === 'idea' || kind === 'ideaTried')
  const newIdeas = ideaMarks.filter(({ kind, before }) => kind === 'idea' && !before).length
  const [photos, goneThere] = [listNewPhotos(local, document).length, listNewPhotos(document, local).length]
  const [hadCover, cover] = [local, document].map(one => coverOf(one)?.id)
  const parts = [
    newRevisions.length && sayCount(newRevisions.length, 'new revision'),
    newCooks.length && sayCount(newCooks.length, 'session'),
    newTastings.length && sayCount(newTastings.length, 'tasting'),
    photos && sayCount(photos, 'photo'),
    noted && `new notes on ${sayCount(noted, 'session')}`,
    corrected && `corrections to ${sayCount(corrected, 'session')}`,
    deletedCooks.length && `the deletion of ${sayCount(deletedCooks.length, 'session')}`,
    newIdeas && sayCount(newIdeas, 'idea'),
    ideaMarks.length > newIdeas && 'changed ideas',
    goneThere && `the deletion of ${sayCount(goneThere, 'photo')}`,
    hasMark('testSheet') && 'a test sheet',
    (hadCover || hasMark('cover')) && cover && cover !== hadCover && 'another cover',
    hasMark('keeper') && (isPinned ? 'a new favourite' : 'a favourite taken off'),
    hasMark('variantName', 'putAway', 'line') && 'changed variations',
    hasMark('revisionName', 'summary') && 'edited names or summaries',
    hasMark('batch') && 'a revision’s batch',
    hasMark('follows') && 'which amounts follow a batch',
    hasMark('author') && 'an author’s name',
  ].filter(Boolean)
  if (parts.length) return parts.join(', ')
  return document.currentRevisionId === local.currentRevisionId
    ? 'only small details'
    : `a change of current revision (${revisionLabel(currentRevision(document))})`
}
