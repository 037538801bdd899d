import { deepEqual } from 'fast-equals'

import { byCreation, parentsFirst, revisionOf } from '../history/index.js'

// The number is each device's own, and a reader may have filled in the title and tags.
const FROZEN = [
  'parentRevisionId',
  'mergedRevisionId',
  'restoredFromId',
  'authorLabel',
  'createdAt',
  'changeSummary',
  'servings',
]
const FROZEN_IN_ROWS = {
  ingredients: ['id', 'quantity', 'quantityMax', 'unit', 'name', 'note', 'group'],
  steps: ['id', 'text'],
}

const agree = (fields, held, sent) => fields.every(field => (held[field] ?? '') === (sent[field] ?? ''))

const isIntact = (held, sent) =>
  agree(FROZEN, held, sent) &&
  Object.entries(FROZEN_IN_ROWS).every(
    ([list, fields]) =>
      held[list].length === sent[list].length && held[list].every((row, at) => agree(fields, row, sent[list][at])),
  )

/** Adds the fields that only `sent` has, which another app may have written. Returns `held` if there are none. */
export function withFieldsOf(sent, held) {
  const extra = Object.entries(sent).filter(([field, value]) => value != null && !Object.hasOwn(held, field))
  return extra.length ? { ...held, ...Object.fromEntries(extra) } : held
}

function reconcile(held, sent) {
  if (!isIntact(held, sent)) {
    throw new Error(
      `Revision ${held.number} is different in this file. ` +
        'A saved revision never changes, so the file was altered and can’t be merged.',
    )
  }
  const rows = list => held[list].map((row, at) => withFieldsOf(sent[list][at], row))
  const whole = { ...withFieldsOf(sent, held), ingredients: rows('ingredients'), steps: rows('steps') }
  return deepEqual(whole, held) ? held : whole
}

/** Returns all `revisions` in number order, and those among them that `arrived`. */
export function mergeRevisions(local, incoming) {
  const held = local.revisions.map(revision => {
    const sent = revisionOf(incoming, revision.id)
    return sent ? reconcile(revision, sent) : revision
  })
  const unknown = incoming.revisions.filter(({ id }) => !revisionOf(local, id))
  const nextNumber = held.at(-1).number + 1
  const arrived = parentsFirst(unknown, byCreation).map((revision, at) => ({ ...revision, number: nextNumber + at }))
  return { revisions: [...held, ...arrived], arrived }
}
