import * as v from 'valibot'

import { describeFault } from './describeFault.js'
import { Refusal } from './Refusal.js'
import { documentSchemaWith, ingredientSchema, stepSchema } from './schema.js'

const outlineSchema = documentSchemaWith(v.unknown(), v.unknown())
const FIRST_FAULT = { abortEarly: true }

function parse(schema, input, pathTo) {
  const { output, issues } = v.safeParse(schema, input, FIRST_FAULT)
  if (issues) throw new Refusal(describeFault({ ...issues[0], path: [...pathTo(), ...(issues[0].path ?? [])] }))
  return output
}

function sameFields(left, right) {
  for (const key in left) if (left[key] !== right[key]) return false
  return Object.keys(left).length === Object.keys(right).length
}

// Most rows repeat unchanged from one revision to the next, so each is checked once and then shared.
function parseRows(revisions, listKey, schema) {
  const latest = new Map()
  revisions.forEach((revision, position) => {
    const rows = revision[listKey]
    const pathTo = index => [{ key: 'revisions' }, { key: position, value: revision }, { key: listKey }, { key: index }]
    for (let index = 0; index < rows.length; index++) {
      const written = rows[index]
      let known = latest.get(written?.id)
      if (!known || !sameFields(known.written, written)) {
        known = { written, row: parse(schema, written, () => pathTo(index)) }
        latest.set(written.id, known)
      }
      rows[index] = known.row
    }
  })
}

/** A copy of `input` with every field checked and in its usual form. Throws a Refusal at the first fault. */
export function parseShape(input) {
  const document = parse(outlineSchema, input, () => [])
  parseRows(document.revisions, 'ingredients', ingredientSchema)
  parseRows(document.revisions, 'steps', stepSchema)
  return document
}
