import * as v from 'valibot'

import { NO_CONTENT, recipeDetails, rowHeading } from '../recipe/index.js'
import { BLANKS, formRow } from './form.js'

// The forms of version 1.0 have none.
const EDITION = 2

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
  variantName: v.optional(v.string()),
  triedIdeaIds: v.optional(v.array(v.string())),
  answers: v.optional(v.record(v.string(), v.boolean())),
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
export const packForm = (form, parent) => ({
  edition: EDITION,
  ...mapRows(form, parent, ({ saved, ...rest }, parentRow) => (saved === parentRow ? rest : { ...rest, saved })),
})

/** A form of version 1.0 holds only the title, tags and servings of its details, and no headings over its steps. */
function upgraded({ details, ingredients, steps }, parent = NO_CONTENT) {
  let above = ''
  const withHeading = step => {
    const group = step.saved.id ? rowHeading('steps', step.saved) : above
    return group === above ? [step] : [formRow('heading', `over ${step.id}`, { group: (above = group) }), step]
  }
  const saved = { ...recipeDetails(parent), ...details.saved }
  return { details: { ...details, saved }, ingredients, steps: steps.flatMap(withHeading) }
}

export function unpackForm(packed, parent) {
  const form = mapRows(packed, parent, (each, parentRow) => ({
    ...each,
    saved: each.saved ?? parentRow ?? BLANKS[each.kind],
  }))
  return packed.edition ? form : upgraded(form, parent)
}
