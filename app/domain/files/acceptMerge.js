import { authorsIn } from '../history/index.js'
import { deviceFacts, isYours, withDevice } from './device.js'

const idsOf = items => items.map(({ id }) => id)

export const withTheirs = (document, ids) =>
  ids.length ? withDevice(document, { theirIds: [...new Set([...deviceFacts(document).theirIds, ...ids])] }) : document

/** Whose these revisions are is on record, so that nobody is offered to sign another's. */
const namelessIn = revisions => revisions.filter(({ authorLabel }) => !authorLabel)

const ownableIdsIn = document => idsOf([...authorsIn(document), ...namelessIn(document.revisions)])

/** The ids of your cooks and tastings, and of your revisions that carry no name. */
export const yourIdsIn = document => ownableIdsIn(document).filter(id => isYours(document, id))

/** "This was me": the cooks and tastings with these ids become yours. */
export function claim(document, ids) {
  const claimed = new Set(ids)
  const held = deviceFacts(document).theirIds
  const theirIds = held.filter(id => !claimed.has(id))
  return theirIds.length === held.length ? document : withDevice(document, { theirIds })
}

const plain = name => name?.normalize('NFC').trim().toLowerCase()

/** Whatever carries this author name becomes yours. Returns the document itself if there is none. */
export function claimByName(document, authorLabel) {
  if (!plain(authorLabel) || !deviceFacts(document).theirIds.length) return document
  const named = authorsIn(document).filter(author => plain(author.authorLabel) === plain(authorLabel))
  return claim(document, idsOf(named))
}

/** The document to store for a recipe from elsewhere: its cooks are someone else's, unless they carry this name. */
export const acceptImport = (document, authorLabel) =>
  claimByName(withTheirs(document, ownableIdsIn(document)), authorLabel)

/** The document to store after a merge, by the same rule for the cooks and tastings that arrived. */
export const acceptMerge = ({ document, arrivedIds, newRevisions }, authorLabel) =>
  claimByName(withTheirs(document, [...arrivedIds, ...idsOf(namelessIn(newRevisions))]), authorLabel)
