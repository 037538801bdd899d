import * as v from 'valibot'

import { describeFault } from './describeFault.js'
import { Refusal } from './Refusal.js'
import { documentSchema } from './schema.js'

/** `input` with every field checked and in its usual form. Throws a Refusal at the first fault. */
export function parseShape(input) {
  const { output, issues } = v.safeParse(documentSchema, input, { abortEarly: true })
  if (issues) throw new Refusal(describeFault(issues[0]))
  return output
}
