import { deepEqual } from 'fast-equals'

import { byCreation, findRevision, parentsFirst } from '../history/index.js'
import { FIELDS, isBlank, LISTS, readField, REVISION_FACTS, sameValue } from '../recipe/index.js'
import { isIdFromText } from './idFrom.js'
import { uniteFields } from './uniteFields.js'

// An app that knows no lines may have left `variantId` out, so it is taken from whichever file has it.
const OWN_FACTS = REVISION_FACTS.filter(key => key !== 'variantId')
// The number is each device's own, and a reader may have filled in the rest.
const FROZEN_FACTS = OWN_FACTS.filter(key => !['number', 'recipeId', 'withheld', 'madeSummary'].includes(key))
const FROZEN_DETAILS = FIELDS.recipe.filter(field => !field.inherited)

// An app that doesn't know a late field may have left it out.
const agree = (fields, held, sent) =>
  fields.every(
    field => sameValue(field, held, sent) || (field.late && [held, sent].some(one => isBlank(readField(field, one)))),
  )

const isIntact = (held, sent) =>
  FROZEN_FACTS.every(key => (held[key] ?? '') === (sent[key] ?? '')) &&
  deepEqual(held.variantId ?? sent.variantId, sent.variantId ?? held.variantId) &&
  agree(FROZEN_DETAILS, held, sent) &&
  LISTS.every(
    list =>
      held[list].length === sent[list].length &&
      held[list].every((row, at) => row.id === sent[list][at].id && agree(FIELDS[list], row, sent[list][at])),
  )

// The known fields that are held here. They agree with the file's, or else may differ from it.
const keysOf = (owner, holder) => FIELDS[owner].map(({ key }) => key).filter(key => Object.hasOwn(holder, key))

// Import makes a first revision with an id from its content, and may date it anew each time.
const isImported = ({ id, parentRevisionId }) => isIdFromText(id) && !parentRevisionId

export const withheldIn = ({ withheld }) =>
  Array.isArray(withheld) ? ['changeSummary', 'description'].filter(key => withheld.includes(key)) : []

/** A revision from a file without notes, with the texts that it left out, as far as `other` has them. */
function withTextsOf(other, revision) {
  const known = withheldIn(revision).filter(key => !withheldIn(other).includes(key) && key in other)
  if (!known.length) return revision
  const { withheld, madeSummary, ...whole } = {
    ...revision,
    ...Object.fromEntries(known.map(key => [key, other[key]])),
  }
  const missing = withheld.filter(key => !known.includes(key))
  const made = missing.includes('changeSummary') || !known.includes('changeSummary') ? madeSummary : other.madeSummary
  return { ...whole, ...(missing.length > 0 && { withheld: missing }), ...(made && { madeSummary: made }) }
}

function reconcile(held, sent) {
  if (deepEqual(held, sent)) return held
  if (isImported(held) && held.createdAt !== sent.createdAt) {
    return held.createdAt < sent.createdAt
      ? reconcile(held, { ...sent, createdAt: held.createdAt })
      : reconcile({ ...held, createdAt: sent.createdAt }, sent)
  }
  if (!isIntact(held, sent)) {
    throw new Error(
      `Revision ${held.number} is different in this file. ` +
        'A saved revision never changes, so the file was altered and can’t be merged.',
    )
  }
  const rows = list => held[list].map((row, at) => uniteFields(row, sent[list][at], keysOf(list, row)))
  const facts = OWN_FACTS.filter(key => key !== 'madeSummary')
  const whole = {
    ...uniteFields(held, sent, [...facts, ...LISTS, ...keysOf('recipe', held)]),
    ingredients: rows('ingredients'),
    steps: rows('steps'),
  }
  return deepEqual(whole, held) ? held : whole
}

/** All the revisions of both files in number order, which has the new ones last. */
export function mergeRevisions(local, incoming) {
  const held = local.revisions.map(revision => {
    const sent = findRevision(incoming, revision.id)
    return sent ? reconcile(withTextsOf(sent, revision), withTextsOf(revision, sent)) : revision
  })
  const unknown = incoming.revisions.filter(({ id }) => !findRevision(local, id))
  const nextNumber = held.at(-1).number + 1
  const arrived = parentsFirst(unknown, byCreation).map((revision, at) => ({ ...revision, number: nextNumber + at }))
  return [...held, ...arrived]
}
