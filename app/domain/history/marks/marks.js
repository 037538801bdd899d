import { deepEqual } from 'fast-equals'

import { cached, groupBy } from '../../helpers.js'
import { isSound, joinedValue, KINDS, markKind } from './kinds.js'
import { readNoteVersions, withNoteVersions } from './noteFields.js'
import { newVersion, standingVersions, versionTimes } from './versions.js'

// A holder is a recipe or a cook. It keeps the standing versions of its marks in `markVersions`, each with its `kind`
// and, where a kind has several marks, the id that it is `on`.

const isCook = holder => !('formatVersion' in holder)
const isNote = ({ kind }) => kind === 'notes'
const keyOf = ({ kind, on }) => `${kind}/${on ?? ''}`

export const allMarkVersions = holder => [
  ...(isCook(holder) ? readNoteVersions(holder) : []),
  ...(holder.markVersions ?? []),
]

function byMark(versions) {
  const marks = groupBy(versions, keyOf)
  return new Map([...marks.keys()].sort().map(key => [key, standingVersions(marks.get(key))]))
}

const indexOf = cached(holder => byMark(allMarkVersions(holder)))

const flatten = marks => [...marks.values()].flat()

/** The holder with these versions in place of its own. */
export function withVersions({ markVersions, ...holder }, versions) {
  const listed = versions.filter(version => !isNote(version))
  return {
    ...(isCook(holder) ? withNoteVersions(holder, versions.filter(isNote)) : holder),
    ...(listed.length > 0 && { markVersions: listed }),
  }
}

/** The standing versions of one mark, oldest first, each with its `at` and any `authorLabel`. */
export const markVersions = (holder, kind, on) => indexOf(holder).get(keyOf({ kind, on })) ?? []

/** A mark's value, or null if it was never set or was deleted. */
export const readMark = (holder, kind, on) => joinedValue(markVersions(holder, kind, on))

/** The values of one kind that are set, by the id that each is on. */
export const readMarks = (holder, kind) =>
  new Map(
    [...indexOf(holder).values()]
      .filter(([first]) => first.kind === kind)
      .map(versions => [versions[0].on, joinedValue(versions)])
      .filter(([, value]) => value !== null),
  )

/** What an edit begun now has seen. A form keeps this, so that it can't replace what a merge brings meanwhile. */
export const seenVersions = (holder, kind, on) => versionTimes(markVersions(holder, kind, on))

/** The version that records an edit, or none if the mark has that value already. */
function versionFor(holder, { kind, on, value, seen = seenVersions(holder, kind, on) }, { now, authorLabel }) {
  const isDisputed = value !== null && markVersions(holder, kind, on).some(version => version.value === null)
  if (!isDisputed && deepEqual(readMark(holder, kind, on), value)) return []
  const version = { kind, ...(on && { on }), ...newVersion(value, seen, now) }
  if (!isNote(version)) {
    if (!KINDS[kind] || !isSound(version)) throw new Error(`That ${KINDS[kind]?.label ?? 'mark'} can’t be saved.`)
    if (authorLabel) version.authorLabel = authorLabel
  }
  return [version]
}

/** As `setMark`, for many different marks in one pass. */
export function setMarks(holder, edits, stamp) {
  const versions = edits.flatMap(edit => versionFor(holder, edit, stamp))
  return versions.length ? withVersions(holder, flatten(byMark([...allMarkVersions(holder), ...versions]))) : holder
}

/** Edits a mark; a `value` of null deletes it. Returns the holder itself if the mark has that value already. */
export const setMark = (holder, edit, stamp) => setMarks(holder, [edit], stamp)

/** `holder` with the marks of `source` in place of its own. */
export const withMarksFrom = (source, holder) => withVersions(holder, flatten(indexOf(source)))

/** `held` with the marks of both copies: itself, if `sent` adds nothing. */
export function joinMarks(held, sent) {
  const theirs = allMarkVersions(sent)
  if (!theirs.length) return held
  const ours = allMarkVersions(held)
  if (deepEqual(ours, theirs)) return held
  const joined = flatten(byMark([...ours, ...theirs]))
  return deepEqual(joined, flatten(indexOf(held))) ? held : withVersions(held, joined)
}

/** The marks whose value differs in a later state of one holder, as `{ kind, on, before, after, authorLabel }`. */
export function changedMarks(earlier, later) {
  if (earlier === later) return []
  return [...indexOf(later).values()]
    .filter(([{ kind }]) => markKind(kind))
    .map(versions => {
      const { kind, on, authorLabel } = versions.at(-1)
      return { kind, on, before: readMark(earlier, kind, on), after: joinedValue(versions), authorLabel }
    })
    .filter(({ before, after }) => !deepEqual(before, after))
}

/** For a copy: `ids` maps old ids to new ones, wherever a mark is on one or names one. */
export function withNewIds(holder, ids) {
  if (!holder.markVersions) return holder
  const renamed = version => ({
    ...version,
    ...(ids.has(version.on) && { on: ids.get(version.on) }),
    ...(ids.has(version.value) && { value: ids.get(version.value) }),
  })
  return { ...holder, markVersions: holder.markVersions.map(renamed) }
}
