import { ascending } from '../../helpers.js'

// A version is one edit of one mark: `{ at, supersedes, value }`. It is known by its time, and `supersedes` lists the
// times of all the edits that its writer had seen. Clocks never decide what replaces what.

const sortKeys = (_, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => ascending(a, b)))
    : value

/** The same text for equal values, whatever order a file gave their keys. */
export const valueFingerprint = value => JSON.stringify(value, sortKeys)

// Notes from another app have no time. A moment in 1970 drawn from what they say lets an edit name them all the same.
function standInTime(value) {
  const text = valueFingerprint(value)
  let hash = 0
  for (let at = 0; at < text.length; at++) hash = (Math.imul(hash, 31) + text.charCodeAt(at)) >>> 0
  return new Date(hash).toISOString()
}

export const versionTime = version => version.at ?? standInTime(version.value)

const earlierOf = version => version.supersedes ?? []

/** What an edit made from these versions has seen. */
export const versionTimes = versions =>
  [...new Set(versions.flatMap(version => [versionTime(version), ...earlierOf(version)]))].sort()

/** An edit made at `now`, having seen the times in `seen`. */
export function newVersion(value, seen, now) {
  // A version can't reuse a time. Counting on from the latest instead would give two devices with slow clocks the same
  // time for different edits.
  const taken = new Set(seen)
  let time = now.getTime()
  while (taken.has(new Date(time).toISOString())) time++
  return { at: new Date(time).toISOString(), ...(seen.length > 0 && { supersedes: seen }), value }
}

/** Of the versions of one mark, those that no other replaces: each once, oldest first, alike on every device. */
export function standingVersions(versions) {
  if (versions.length < 2) return versions
  const distinct = [...new Map(versions.map(version => [valueFingerprint(version), version]))]
    .sort(([textA, a], [textB, b]) => ascending(a.at ?? '', b.at ?? '') || ascending(textA, textB))
    .map(([, version]) => version)

  const seenBy = new Map()
  for (const seen of distinct.map(version => new Set(earlierOf(version))).sort((a, b) => b.size - a.size)) {
    for (const time of seen) {
      if (!seenBy.has(time)) seenBy.set(time, [])
      seenBy.get(time).push(seen)
    }
  }
  // Counting as well keeps two versions from replacing each other when a clock repeats itself.
  const isReplaced = version =>
    seenBy
      .get(versionTime(version))
      ?.some(seen => seen.size > earlierOf(version).length && earlierOf(version).every(time => seen.has(time)))
  return distinct.filter(version => !isReplaced(version))
}
