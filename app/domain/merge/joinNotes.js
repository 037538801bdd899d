import { deepEqual } from 'fast-equals'

import { ascending } from '../text/index.js'

// A version is what one cook saved at one moment. Notes joined from several keep them as `noteVersions`, so that the
// outcome doesn't depend on the order of the swaps, and a later edit replaces only the version that it was made from.

const versionOf = ({ notedAt, supersedes, notes, rating }) => ({
  ...(notedAt && { notedAt }),
  ...(supersedes?.length > 0 && { supersedes }),
  notes,
  rating,
})

const earlierOf = version => version.supersedes ?? []
const timesOf = version => [version.notedAt, ...earlierOf(version)]

// Counting as well keeps two versions from replacing each other when a clock repeats itself.
function replaces(newer, older) {
  const replaced = new Set(earlierOf(newer))
  return earlierOf(newer).length > earlierOf(older).length && timesOf(older).every(time => replaced.has(time))
}

function joinParagraphs(versions) {
  const seen = new Set()
  return versions
    .flatMap(({ notes }) => {
      const paragraphs = notes.split(/\n\s*\n/).filter(paragraph => paragraph.trim() && !seen.has(paragraph.trim()))
      paragraphs.forEach(paragraph => seen.add(paragraph.trim()))
      return paragraphs
    })
    .join('\n\n')
}

function joinVersions(versions) {
  const { notedAt } = versions.at(-1)
  return versionOf({
    notedAt,
    supersedes: [...new Set(versions.flatMap(timesOf))].filter(time => time && time !== notedAt).sort(),
    notes: joinParagraphs(versions),
    rating: versions.findLast(({ rating }) => rating)?.rating ?? null,
  })
}

function versionsOf(session) {
  const shown = versionOf(session)
  const versions = session.noteVersions?.map(versionOf)
  // Another app may have edited the notes and left the versions behind.
  return versions?.length > 1 && deepEqual(joinVersions(versions), shown) ? versions : [shown]
}

/** The note fields of one session, from two copies of it. */
export function joinNotes(held, sent) {
  const byText = new Map([held, sent].flatMap(versionsOf).map(version => [JSON.stringify(version), version]))
  const all = [...byText.keys()].sort().map(text => byText.get(text))
  const standing = all
    .filter(version => !all.some(other => replaces(other, version)))
    .sort((a, b) => ascending(a.notedAt ?? '', b.notedAt ?? ''))
  return standing.length > 1 ? { ...joinVersions(standing), noteVersions: standing } : standing[0]
}

export const withoutNotes = ({ notedAt, supersedes, notes, rating, noteVersions, ...facts }) => facts

export const sameNotes = (a, b) => deepEqual(versionsOf(a), versionsOf(b))
