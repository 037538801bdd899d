import { joinedValue } from './kinds.js'

// A cook's notes are a mark that is written in the cook's plain fields, where any reader of the format finds them:
// `notes` and `rating` are its value, `notedAt` and `supersedes` its version, and `noteVersions` lists several.

const BLANK = { notes: '', rating: null }

const toVersion = ({ notedAt, supersedes, notes, rating }) => ({
  kind: 'notes',
  ...(notedAt && { at: notedAt }),
  ...(supersedes?.length > 0 && { supersedes }),
  value: notes || rating ? { notes, rating } : null,
})

const toFields = ({ at, supersedes, value }) => ({
  ...(at && { notedAt: at }),
  ...(supersedes?.length > 0 && { supersedes }),
  ...(value ?? BLANK),
})

function joinedFields(versions) {
  const { at } = versions.at(-1)
  const times = new Set(versions.flatMap(version => [version.at, ...(version.supersedes ?? [])]))
  return toFields({
    at,
    supersedes: [...times].filter(time => time && time !== at).sort(),
    value: joinedValue(versions),
  })
}

// Blank notes with no time were never written, or were left out of a shared file. They erase nothing.
const wasWritten = ({ at, value }) => at || value

export function readNoteVersions(session) {
  const versions = session.noteVersions?.map(toVersion) ?? []
  const joined = versions.length > 1 && joinedFields(versions)
  // Another app may have edited the notes and left the versions behind.
  const isCurrent = joined && ['notes', 'rating', 'notedAt'].every(field => joined[field] === session[field])
  return (isCurrent ? versions : [toVersion(session)]).filter(wasWritten)
}

const withoutNoteFields = ({ notedAt, supersedes, notes, rating, noteVersions, ...facts }) => facts

export const withNoteVersions = (session, versions) => ({
  ...withoutNoteFields(session),
  ...(versions.length > 1
    ? { ...joinedFields(versions), noteVersions: versions.map(toFields) }
    : toFields(versions[0] ?? {})),
})
