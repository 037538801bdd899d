import * as v from 'valibot'

import { cached } from '../helpers.js'
import { testerOf } from '../history/index.js'

// What a recipe means on this device only. It rides under a symbol, so it follows a document through every pure change
// and is saved in the same write, but JSON, and so any export, can't see it.
const DEVICE = Symbol('this device')

const deviceSchema = v.object({
  // By the id of a cook that this device reminds of.
  notificationIds: v.fallback(v.record(v.string(), v.string()), {}),
  // The cooks and tastings that came from someone else.
  theirIds: v.fallback(v.array(v.string()), []),
  // Those among them that count as yours for as long as the author name in Settings is theirs.
  namedIds: v.fallback(v.optional(v.array(v.string())), undefined),
})
const NOTHING = v.parse(deviceSchema, {})

export const deviceFacts = document => document[DEVICE] ?? NOTHING

export function withoutDevice(document) {
  const bare = { ...document }
  delete bare[DEVICE]
  return bare
}

export function withDevice(document, changes) {
  const device = { ...deviceFacts(document), ...changes }
  const isEmpty = Object.values(device).every(part => !Object.keys(part ?? {}).length)
  return isEmpty ? withoutDevice(document) : { ...document, [DEVICE]: device }
}

const setOf = cached(ids => new Set(ids))

/** Whether the cook or tasting with this id is yours whatever name you go by. */
export const isYoursForGood = (document, id) => !setOf(deviceFacts(document).theirIds).has(id)

/** Whether the cook or tasting with this id is the own of whoever holds this device. */
export const isYours = (document, id) => isYoursForGood(document, id) || setOf(deviceFacts(document).namedIds).has(id)

/** Whether you did the cooking. A session that you logged for a tester is yours only to edit. */
export const isCookedByYou = (document, session) => isYours(document, session.id) && !testerOf(session)

/** The fields of the file that this device stores. */
export const toStored = document => (document[DEVICE] ? { ...document, thisDevice: document[DEVICE] } : document)

const hasReminder = session => session?.notificationId != null

/**
 * Parts the unchecked fields of a file into the `shared` ones and this `device`'s. Version 1.0 stored the latter among
 * the recipe's own, as `quietSessionIds` and each cook's `notificationId`.
 */
export function setApart({ thisDevice, filePath, quietSessionIds, ...shared }) {
  const reminded = Array.isArray(shared.sessions) ? shared.sessions.filter(hasReminder) : []
  if (reminded.length) {
    shared.sessions = shared.sessions.map(cook => (hasReminder(cook) ? { ...cook, notificationId: null } : cook))
  }
  const notificationIds = Object.fromEntries(reminded.map(({ id, notificationId }) => [id, notificationId]))
  const device = v.parse(deviceSchema, { notificationIds, theirIds: quietSessionIds, ...thisDevice })
  return { shared, device }
}
