import * as v from 'valibot'

import { BLANKS, NO_CONTENT } from './form.js'

const row = v.object({
  id: v.string(),
  kind: v.picklist(Object.keys(BLANKS)),
  saved: v.optional(v.looseObject({})),
  typed: v.objectWithRest({ tags: v.optional(v.array(v.string())) }, v.string()),
  deleted: v.boolean(),
})

const storedDraft = v.object({
  recipeId: v.optional(v.string()),
  parentRevisionId: v.optional(v.string()),
  mergedRevisionId: v.optional(v.string()),
  sessionId: v.optional(v.string()),
  changeSummary: v.optional(v.string()),
  title: v.string(),
  form: v.object({ details: row, ingredients: v.array(row), steps: v.array(row) }),
})

export const isStoredDraft = value => v.is(storedDraft, value)

function mapRows(form, parent = NO_CONTENT, change) {
  const inList = list => {
    const parentRows = new Map(parent[list].map(parentRow => [parentRow.id, parentRow]))
    return form[list].map(each => change(each, parentRows.get(each.id)))
  }
  return { details: form.details, ingredients: inList('ingredients'), steps: inList('steps') }
}

/** Leaves out what the parent revision already holds, since Android can't read back a stored value over 2 MB. */
export const packForm = (form, parent) =>
  mapRows(form, parent, ({ saved, ...rest }, parentRow) => (saved === parentRow ? rest : { ...rest, saved }))

export const unpackForm = (form, parent) =>
  mapRows(form, parent, (packed, parentRow) => ({ ...packed, saved: packed.saved ?? parentRow ?? BLANKS[packed.kind] }))
