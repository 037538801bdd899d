import { sessionsWithDeleted, titleAt, withMainCurrent } from '../history/index.js'
import { FORMAT_VERSION, LIMITS, STORED_LIMITS } from '../recipe/index.js'
import { checkLinks, checkRows } from './checkLinks.js'
import { setApart, withDevice } from './device.js'
import { parseShape } from './parseShape.js'
import { Refusal } from './Refusal.js'
import { fitsImportLimit, withNumbersInRange } from './travel.js'
import { figure } from './valueSchemas.js'

const NOT_UTF8 = "It isn't UTF-8 text."

const tooLarge = () => new Refusal(`It is larger than ${LIMITS.importBytes / 2 ** 20} MB.`)

function parseJson(text) {
  try {
    // Trimming takes a byte-order mark too.
    return JSON.parse(text.trimStart())
  } catch {
    if (!text.trim()) throw new Refusal('It is empty.')
    if (text.includes('\0')) throw new Refusal(NOT_UTF8)
    throw new Refusal(/^\s*\{/.test(text) ? "It is cut short, or its JSON isn't valid." : "It isn't JSON.")
  }
}

function parseFields(text) {
  const fields = parseJson(text)
  if (typeof fields !== 'object' || !fields || Array.isArray(fields)) throw new Refusal('It is JSON, but not a recipe.')
  if (typeof fields.formatVersion === 'number' && fields.formatVersion > FORMAT_VERSION) {
    const reason = `It is in format version ${fields.formatVersion}, which needs a newer version of the app.`
    throw new Refusal(reason, { isNewerFormat: true })
  }
  return fields
}

/** Gives the recipe's title and tags to revisions without their own. They are stored with each, hence the limit. */
function inherit({ title, tags, revisions }, limit) {
  const [titleLength, tagsLength] = [title, tags].map(value => JSON.stringify(value).length)
  let length = 0
  for (const revision of revisions) {
    if (!revision.title?.trim()) {
      revision.title = title
      length += titleLength
    }
    if (!revision.tags) {
      revision.tags = tags
      length += tagsLength
    }
  }
  if (length > limit) {
    throw new Refusal(`Its title and tags, repeated for each revision, come to more than ${figure(limit)} characters.`)
  }
}

function toDocument(fields, limits) {
  const document = parseShape(fields, limits)
  document.revisions.sort((a, b) => a.number - b.number)
  inherit(document, limits.inherited)
  for (const revision of document.revisions) revision.recipeId = document.id
  for (const session of sessionsWithDeleted(document)) session.recipeId = document.id
  checkLinks(document)
  checkRows(document)
  const current = document.revisions.find(({ id }) => id === document.currentRevisionId)
  return withMainCurrent(Object.assign(document, { title: titleAt(document, current), tags: current.tags }))
}

/** Reads a file that this device wrote: of any size, and with what belongs to this device. */
export function readStoredDocument(text) {
  const { shared, device } = setApart(parseFields(text))
  return withDevice(withNumbersInRange(toDocument(shared, STORED_LIMITS)), device)
}

/** `readDocument` for an entry of a collection, which may be larger than a file. */
export const readCollectedDocument = text => toDocument(setApart(parseFields(text)).shared, LIMITS)

// A backup's revisions carry their own titles, so one that relies on inheriting them is held to that limit.
const BACKUP_LIMITS = { ...STORED_LIMITS, inherited: LIMITS.inherited }

/** `readCollectedDocument` for a backup, which holds whatever a device could store. */
export const readBackedUpDocument = text =>
  withNumbersInRange(toDocument(setApart(parseFields(text)).shared, BACKUP_LIMITS))

/** Reads a file from elsewhere, or throws a Refusal. */
export function readDocument(text) {
  if (!fitsImportLimit(text)) throw tooLarge()
  return readCollectedDocument(text)
}

export function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new Refusal(NOT_UTF8)
  }
}

/** The bytes of a `{ size, arrayBuffer() }`, which stays unread if its size, when known, is over the limit. */
export async function readFileBytes(file) {
  if (file.size > LIMITS.importBytes) throw tooLarge()
  const bytes = new Uint8Array(await file.arrayBuffer())
  if (bytes.length > LIMITS.importBytes) throw tooLarge()
  return bytes
}
