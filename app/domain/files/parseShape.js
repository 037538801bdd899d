import * as v from 'valibot'

import { LIMITS } from '../recipe/index.js'
import { describeFault, Refusal } from './Refusal.js'
import { makeDocumentSchema } from './schema.js'

// Enough for the longest lists of several branches. A file whose ids never repeat would otherwise be held twice.
const MOST_REMEMBERED = 4 * LIMITS.rows

function hasSameFields(row, { written, fieldCount }) {
  let count = 0
  for (const key in row) {
    if (row[key] !== written[key]) return false
    count++
  }
  return count === fieldCount
}

/**
 * A row's schema for one file. Most rows repeat from one revision to the next, so a row that equals the last one with
 * its id isn't checked again, and reads as the very same object.
 */
function onceForRepeats(schema) {
  const lastById = new Map()
  let written, last
  const repeated = v.pipe(
    v.any(),
    v.transform(() => last.row),
  )
  const fresh = v.pipe(
    schema,
    v.transform(row => {
      if (lastById.size > MOST_REMEMBERED) lastById.clear()
      lastById.set(written.id, { row, written, fieldCount: Object.keys(written).length })
      return row
    }),
  )
  return v.lazy(input => {
    written = input
    last = lastById.get(input?.id)
    return last && hasSameFields(input, last) ? repeated : fresh
  })
}

/** `input` with every field checked against `limits` and in its usual form. Throws a Refusal at the first fault. */
export function parseShape(input, limits) {
  const { output, issues } = v.safeParse(makeDocumentSchema(limits, onceForRepeats), input, { abortEarly: true })
  if (issues) throw new Refusal(describeFault(issues[0]))
  return output
}
