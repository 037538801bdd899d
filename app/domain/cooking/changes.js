import * as v from 'valibot'

import { contentIssues } from '../files/index.js'
import {
  FIELDS,
  findRepeats,
  LISTS,
  NO_CONTENT,
  revisionContent,
  rowHeading,
  rowKey,
  withRepeats,
} from '../recipe/index.js'

/**
 * What a cook did differently from a revision is a list of these, one for each row.
 *
 * @typedef Change
 * @property list 'ingredients' or 'steps'.
 * @property row The row as it was really cooked, at the recipe's own batch. One that the revision lacks was added.
 * @property afterId The row that an added one follows, or null for the first place.
 * @property isSkipped It was left out.
 * @property typed `{ amount, scale }`: the amount as the cook gave it at that batch, before any rounding.
 */

const isFor = (list, rowId) => change => change.list === list && change.row.id === rowId

export const findChange = (changes, list, rowId) => changes.find(isFor(list, rowId))

export const writtenRow = (revision, list, rowId) => revision[list].find(({ id }) => id === rowId)

export const withoutChange = (changes, list, rowId) => changes.filter(change => !isFor(list, rowId)(change))

/** The changes with this one in place of any other to its row. One that comes back to what is written is no change. */
export function withChange(revision, changes, change) {
  const { list, row, isSkipped } = change
  const written = writtenRow(revision, list, row.id)
  const isUndone = written ? !isSkipped && rowKey(list, written) === rowKey(list, row) : isSkipped
  if (isUndone) return withoutChange(changes, list, row.id)
  const earlier = findChange(changes, list, row.id)
  const place = earlier?.afterId !== undefined && { afterId: earlier.afterId }
  return earlier ? changes.map(other => (other === earlier ? { ...place, ...change } : other)) : [...changes, change]
}

function changedRows(list, written, changes, keepsSkipped) {
  const byId = new Map(changes.filter(change => change.list === list).map(change => [change.row.id, change]))
  const rows = written.map(row => {
    const change = byId.get(row.id)
    byId.delete(row.id)
    return change?.row ?? row
  })
  // An added row with no place of its own goes last under its heading.
  for (const { row, afterId } of byId.values()) {
    const last = rows.findLastIndex(other => rowHeading(list, other) === rowHeading(list, row))
    const after = rows.findIndex(({ id }) => id === afterId)
    rows.splice(afterId === null || after >= 0 ? after + 1 : last < 0 ? rows.length : last + 1, 0, row)
  }
  return keepsSkipped ? rows : rows.filter(row => !findChange(changes, list, row.id)?.isSkipped)
}

/**
 * What was really cooked, at the recipe's own batch, with a changed amount also in the notes and steps that surely repeat
 * it. A checklist `keepsSkipped` rows, so that they can be put back. Other options are those of `findRepeats`.
 */
export function applyChanges(revision, changes, { keepsSkipped, ...options } = {}) {
  if (!changes.length) return revision
  const lists = LISTS.map(list => [list, changedRows(list, revision[list], changes, keepsSkipped)])
  const content = { ...revisionContent(revision), ...Object.fromEntries(lists) }
  return withRepeats(
    content,
    findRepeats(revision, content, options).filter(({ isSure }) => isSure),
  )
}

/** Why these changes couldn't be saved as a revision, as `{ field, message }`; or undefined. */
export function problemWith(revision, changes) {
  const content = applyChanges(revision, changes)
  if (LISTS.every(list => !content[list].length)) return { message: 'Keep at least one ingredient or step.' }
  const [issue] = contentIssues(revisionContent(content), [revision, ...revision.ingredients, ...revision.steps])
  if (!issue) return undefined
  const [list, , key] = issue.path.map(step => step.key)
  const subject = FIELDS[list]?.find(field => field.key === key)?.label.toLowerCase() ?? `list of ${list}`
  return { field: key === 'quantityMax' ? 'quantity' : key, message: `The ${subject} ${issue.message}.` }
}

const amountShape = v.object({
  quantity: v.nullable(v.number()),
  quantityMax: v.optional(v.number()),
  unit: v.string(),
})
const changesShape = v.array(
  v.object({
    list: v.picklist(LISTS),
    row: v.looseObject({}),
    typed: v.optional(v.object({ amount: amountShape, scale: v.number() })),
  }),
)

/** Whether something read from the device's storage is a list of changes. */
export const areChanges = stored =>
  v.is(changesShape, stored) &&
  stored.every(({ list, row }) => !contentIssues({ ...NO_CONTENT, title: list, [list]: [row] }, [row]).length)
