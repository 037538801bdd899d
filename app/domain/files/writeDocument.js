import { STORED_LIMITS } from '../recipe/index.js'
import { checkLinks, checkRows } from './checkLinks.js'
import { setApart, toStored } from './device.js'
import { parseShape } from './parseShape.js'
import { fitsImportLimit, withNumbersInRange } from './travel.js'

/** The text that Share exports: indented for people, unless only the compact form can be imported. */
export function writeDocument(document) {
  const shared = withNumbersInRange(setApart(document).shared)
  const indented = `${JSON.stringify(shared, null, 2)}\n`
  return fitsImportLimit(indented) ? indented : JSON.stringify(shared)
}

function addedTo(known, items) {
  const checked = new Set(known)
  return items.filter(item => !checked.has(item))
}

/**
 * The text to keep on this device. Throws rather than give a text that couldn't be read back.
 * Revisions and cooks that are shared with `previous`, a document known to be sound, aren't checked again.
 */
export function writeStoredDocument(document, previous) {
  try {
    const revisions = addedTo(previous?.revisions, document.revisions)
    const sessions = addedTo(previous?.sessions, document.sessions)
    checkRows(parseShape({ ...document, revisions, sessions }, STORED_LIMITS))
    checkLinks(document)
  } catch (error) {
    throw error.reason ? new Error(error.reason) : error
  }
  return JSON.stringify(toStored(document))
}
