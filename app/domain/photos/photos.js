import { ascending, cached } from '../helpers.js'
import {
  cookedAt,
  findRevision,
  isFinished,
  markVersions,
  readMark,
  readMarks,
  revisionLabel,
  seenVersions,
  setMark,
  setMarks,
  tallyForTry,
} from '../history/index.js'
import { formatDate } from '../words/index.js'

// A document holds only references. A photo is `{ id, hash, width, height, position, caption, sessionId }`, where `hash`
// names its file. One with no `sessionId` is the recipe's own, such as a handwritten card.

/** For one cook, or as a recipe's own. A merge may bring more. */
export const MOST_PHOTOS = 20

const NONE = []
const kindsFor = sessionId => (sessionId ? ['photo', 'photoCaption'] : ['picture', 'pictureCaption'])

/** The photos of a cook, or a recipe's own, in order. */
export const photosOf = cached(holder => {
  if (!holder.markVersions || holder.state === 'abandoned') return NONE
  const sessionId = 'formatVersion' in holder ? undefined : holder.id
  const [kind, captionKind] = kindsFor(sessionId)
  return [...readMarks(holder, kind)]
    .filter(([id]) => id)
    .map(([id, value]) => ({ ...value, id, sessionId, caption: readMark(holder, captionKind, id) ?? '' }))
    .sort((a, b) => a.position - b.position || ascending(a.id, b.id))
})

/** Every photo of a recipe: its own, then each cook's. */
export const listPhotos = cached(document => [document, ...document.sessions].flatMap(photosOf))

/** The files that a recipe wants, once each. */
export const listPhotoHashes = document => [...new Set(listPhotos(document).map(({ hash }) => hash))]

/** The photos that a `later` state of a recipe has, and an `earlier` one lacks. */
export function listNewPhotos(earlier, later) {
  const keyOf = ({ id, sessionId }) => `${sessionId}/${id}`
  const known = new Set(listPhotos(earlier).map(keyOf))
  return listPhotos(later).filter(photo => !known.has(keyOf(photo)))
}

/** The photos of those `cooks` that are finished, the latest cook's first. */
export const photosOfCooks = cooks =>
  cooks
    .filter(cook => isFinished(cook) && photosOf(cook).length)
    .sort((a, b) => ascending(cookedAt(b), cookedAt(a)))
    .flatMap(photosOf)

/** Those of every cook of a revision, or of the same recipe saved again. */
export const photosOfTry = (document, revisionId) => photosOfCooks(tallyForTry(document, revisionId).sessions)

/** A photo's text alternative: "Open crumb, photo 2 of r3, cooked 4 Mar 2025". */
export function describePhoto(document, { id, sessionId, caption }, { locale } = {}) {
  const holder = findPhotoHolder(document, sessionId)
  const siblings = photosOf(holder)
  const number = siblings.length > 1 ? ` ${siblings.findIndex(photo => photo.id === id) + 1}` : ''
  const subject = sessionId
    ? `${revisionLabel(findRevision(document, holder.revisionId))}, cooked ${formatDate(cookedAt(holder), locale)}`
    : document.title
  return `${caption ? `${caption}, photo` : 'Photo'}${number} of ${subject}`
}

/** The photo chosen as the cover, or else the first of the recipe's own. A cook's is never the cover unasked. */
export function coverOf(document) {
  if (!document.markVersions) return undefined
  const chosenId = readMark(document, 'cover')
  return (chosenId && listPhotos(document).find(({ id }) => id === chosenId)) || photosOf(document)[0]
}

/** A `photo` of null takes the choice back. */
export const chooseCover = (document, photo, stamp) =>
  setMark(document, { kind: 'cover', value: photo?.id ?? null }, stamp)

const cooksById = cached(
  ({ sessions }) => new Map(sessions.filter(({ state }) => state !== 'abandoned').map(cook => [cook.id, cook])),
)

/** The cook with this id, or without one the recipe itself. Nothing if the cook has gone. */
export const findPhotoHolder = (document, sessionId) => (sessionId ? cooksById(document).get(sessionId) : document)

function withEdits(document, sessionId, editsFor, stamp) {
  const holder = findPhotoHolder(document, sessionId)
  if (!holder) throw new Error('That session is no longer here.')
  const changed = setMarks(holder, editsFor(photosOf(holder), ...kindsFor(sessionId)), stamp)
  if (changed === holder) return document
  return sessionId
    ? { ...document, sessions: document.sessions.map(cook => (cook === holder ? changed : cook)) }
    : changed
}

const placed = (kind, { id, hash, width, height }, position) => ({
  kind,
  on: id,
  value: { hash, width, height, position },
})

/** Adds a photo after the others, or at the `position` that it had. One that is there already stays as it is. */
export function addPhoto(document, photo, stamp) {
  const editsFor = (held, kind, captionKind) => {
    if (held.some(({ id }) => id === photo.id)) return []
    if (held.length >= MOST_PHOTOS && photo.position === undefined)
      throw new Error(`There is room for ${MOST_PHOTOS} photos.`)
    return [
      placed(kind, photo, photo.position ?? (held.at(-1)?.position ?? 0) + 1),
      { kind: captionKind, on: photo.id, value: photo.caption || null },
    ]
  }
  return withEdits(document, photo.sessionId, editsFor, stamp)
}

/** `addPhoto` undoes it. */
export const removePhoto = (document, { id, sessionId }, stamp) =>
  withEdits(document, sessionId, (_, ...kinds) => kinds.map(kind => ({ kind, on: id, value: null })), stamp)

export function captionPhoto(document, { id, sessionId }, caption, stamp) {
  const editsFor = (held, _, kind) => {
    if (!held.some(photo => photo.id === id)) throw new Error('That photo is no longer here.')
    return [{ kind, on: id, value: caption.trim() || null }]
  }
  return withEdits(document, sessionId, editsFor, stamp)
}

/** Moves a photo `by` so many places among its cook's. */
export function movePhoto(document, { id, sessionId }, by, stamp) {
  const editsFor = (held, kind) => {
    const from = held.findIndex(photo => photo.id === id)
    if (from < 0 || !held[from + by]) return []
    const order = held.filter(photo => photo.id !== id)
    order.splice(from + by, 0, held[from])
    return order.map((photo, at) => placed(kind, photo, at + 1))
  }
  return withEdits(document, sessionId, editsFor, stamp)
}

/** `document` with all that `held` records of its own picture `id`, a deletion included; or nothing if it never had it. */
export function withPictureFrom(held, id, document) {
  const versions = kindsFor().flatMap(kind => markVersions(held, kind, id))
  return versions.length ? { ...document, markVersions: [...(document.markVersions ?? []), ...versions] } : undefined
}

/** Whether a `sent` photo was deleted in `local`, and its sender doesn't know. If it does, the deletion was undone. */
function isDeletedUnseen(local, sent, { id, sessionId }) {
  const [held, [kind]] = [findPhotoHolder(local, sessionId), kindsFor(sessionId)]
  if (!held || readMark(held, kind, id)) return false
  return markVersions(held, kind, id).some(({ at }) => !seenVersions(sent, kind, id).includes(at))
}

/**
 * An `incoming` copy of a recipe, less its deletions of the recipe's own pictures and of photos whose cook `isYours`.
 * This device may have the last copy of one, so only its cook deletes it here. Nothing is written, so the photo doesn't
 * return to where it was deleted either. Nor does it for having been moved, though an edit otherwise beats a deletion.
 */
export function sparingPhotos(local, incoming, isYours) {
  const yours = listPhotos(local).filter(({ sessionId }) => !sessionId || isYours(sessionId))
  if (!yours.length && !listPhotos(incoming).length) return incoming
  const keys = new Set(yours.map(({ id, sessionId = local.id }) => `${sessionId}/${id}`))
  const spare = holder => {
    if (!holder.markVersions) return holder
    const sent = new Map(photosOf(holder).map(photo => [photo.id, photo]))
    const kept = holder.markVersions.filter(({ on }) =>
      sent.has(on) ? !isDeletedUnseen(local, holder, sent.get(on)) : !keys.has(`${holder.id}/${on}`),
    )
    return kept.length < holder.markVersions.length ? { ...holder, markVersions: kept } : holder
  }
  const { sessions, deletedSessions } = incoming
  return {
    ...spare(incoming),
    sessions: sessions.map(spare),
    ...(deletedSessions && { deletedSessions: deletedSessions.map(spare) }),
  }
}

const PHOTO_KINDS = ['photo', 'photoCaption', 'picture', 'pictureCaption', 'cover']

/** A recipe or a cook with no trace of its photos. That is no deletion, so merging it back removes none. */
export function withoutPhotos({ markVersions: versions = NONE, ...holder }) {
  const kept = versions.filter(({ kind }) => !PHOTO_KINDS.includes(kind))
  const sessions = holder.formatVersion && holder.sessions?.map(withoutPhotos)
  return { ...holder, ...(sessions && { sessions }), ...(kept.length > 0 && { markVersions: kept }) }
}

// The Library's index holds the start of each hash, so that clearing up opens no recipe. Two that start alike only keep
// a file for longer than it is wanted.
const KEY_LENGTH = 8

export const photoKey = hash => hash.slice(0, KEY_LENGTH)

/** For a summary: the `cover`'s hash, and the `photoKeys` of the files that the recipe wants. */
export function summarizePhotos(document) {
  const cover = coverOf(document)
  return { ...(cover && { cover: cover.hash }), photoKeys: listPhotos(document).map(({ hash }) => photoKey(hash)) }
}
