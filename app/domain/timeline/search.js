import { LISTS, textsOf } from '../content/index.js'
import { cooksMadeFrom, revisionLabel, revisionOf, tastingsOf } from '../history/index.js'
import { fold } from '../text/index.js'
import { sameRow } from './oneRow.js'

function changedRows(list, parent, revision) {
  const before = new Map(parent?.[list].map(row => [row.id, row]))
  const changed = []
  for (const row of revision[list]) {
    const old = before.get(row.id)
    before.delete(row.id)
    if (!old) changed.push(row)
    else if (!sameRow(list, old, row)) changed.push(old, row)
  }
  return [...changed, ...before.values()]
}

function changedTexts(parent, revision) {
  const before = new Set(parent && textsOf('recipe', parent))
  return [
    ...textsOf('recipe', revision).filter(text => !before.has(text)),
    ...LISTS.flatMap(list => changedRows(list, parent, revision).flatMap(row => textsOf(list, row))),
  ]
}

// Revisions and sessions never change in place, so each is read once however often the cook searches.
const folded = new WeakMap()

function wordsOf(item, read) {
  if (!folded.has(item)) folded.set(item, fold(read().join('\n')))
  return folded.get(item)
}

function searchedIn(document, revision) {
  const own = wordsOf(revision, () => [
    revision.changeSummary,
    revision.authorLabel,
    ...changedTexts(revisionOf(document, revision.parentRevisionId), revision),
  ])
  return [
    own,
    ...cooksMadeFrom(document, revision.id).sessions.map(session =>
      wordsOf(session, () => tastingsOf(session).map(({ notes }) => notes)),
    ),
  ]
}

/**
 * The timeline entries that have every word of `query` in their summary, author, changed texts or cooks' notes.
 * A label such as "r12" finds that revision.
 */
export function searchTimeline(document, entries, { query, cookedOnly }) {
  const words = fold(query).split(/\s+/).filter(Boolean)
  const has = (revision, word) =>
    word === revisionLabel(revision) || searchedIn(document, revision).some(text => text.includes(word))
  if (!words.length && !cookedOnly) return entries
  return entries.filter(
    ({ revision }) =>
      (!cookedOnly || cooksMadeFrom(document, revision.id).sessions.length > 0) &&
      words.every(word => has(revision, word)),
  )
}
