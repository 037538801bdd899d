import * as v from 'valibot'

import { documentSchema } from './schema.js'

export const REFUSAL = "This file isn't a recipe document this app can read."

export function readDocument(text) {
  const result = v.safeParse(documentSchema, JSON.parse(text), { abortEarly: true })
  if (!result.success) throw new Error(`${REFUSAL}\n${v.getDotPath(result.issues[0])} ${result.issues[0].message}.`)
  const document = result.output
  for (const revision of document.revisions) {
    revision.title ??= document.title
    revision.tags ??= document.tags
  }
  document.revisions.sort((a, b) => a.number - b.number)
  return document
}
