import { deepEqual } from 'fast-equals'

import { authorsIn } from '../history/index.js'
import { deviceFacts, isYoursForGood, withDevice } from './device.js'

const idsOf = items => items.map(({ id }) => id)

export const withTheirs = (document, ids) =>
  ids.length ? withDevice(document, { theirIds: [...new Set([...deviceFacts(document).theirIds, ...ids])] }) : document

/** Whose these revisions are is on record, so that nobody is offered to sign another's. */
const namelessIn = revisions => revisions.filter(({ authorLabel }) => !authorLabel)

const ownableIdsIn = document => idsOf([...authorsIn(document), ...namelessIn(document.revisions)])

/** The ids of your cooks and tastings, and of your revisions that carry no name. */
export const yourIdsIn = document => ownableIdsIn(document).filter(id => isYoursForGood(document, id))

/** "This was me": the cooks and tastings with these ids become yours. */
export function claim(document, ids) {
  const claimed = new Set(ids)
  const held = deviceFacts(document).theirIds
  const theirIds = held.filter(id => !claimed.has(id))
  return theirIds.length === held.length ? document : withDevice(document, { theirIds })
}

const plain = name => name?.normalize('NFC').trim().toLowerCase()

const idsNamed = (document, name) =>
  plain(name) ? idsOf(authorsIn(document).filter(({ authorLabel }) => plain(authorLabel) === plain(name))) : []

/**
 * What came from elsewhere under this author name counts as yours, and what did so under an earlier name no longer does:
 * a friend's name typed for a moment takes nothing over. Returns the document itself if that changes nothing.
 */
export function claimByName(document, authorLabel) {
  const { theirIds, namedIds: held = [] } = deviceFacts(document)
  const namedIds = theirIds.length ? idsNamed(document, authorLabel).filter(id => !isYoursForGood(document, id)) : []
  return deepEqual(namedIds, held)
    ? document
    : withDevice(document, { namedIds: namedIds.length ? namedIds : undefined })
}

/** What arrives is someone else's, unless it carries the name that you already go by. */
function withArrivals(document, ids, authorLabel) {
  const own = new Set(idsNamed(document, authorLabel))
  return withTheirs(
    document,
    ids.filter(id => !own.has(id)),
  )
}

/** The document to store for a recipe from elsewhere. */
export const acceptImport = (document, authorLabel) => withArrivals(document, ownableIdsIn(document), authorLabel)

/** The document to store after a merge. */
export const acceptMerge = ({ document, arrivedIds, newRevisions }, authorLabel) =>
  withArrivals(document, [...arrivedIds, ...idsOf(namelessIn(newRevisions))], authorLabel)
