import { tallyCooks, tallyForRevision } from '../history/index.js'
import { tryKeyWith } from '../recipe/index.js'

/**
 * The earlier try that a draft's `content` repeats, as `{ revision, cooks }`, with the cooks that it will share once it
 * is saved; or null. Leaving the ingredients and steps of its `parent` alone is no repeat.
 */
export function findRepeatedTry(document, content, parent) {
  const tryKey = tryKeyWith(document, content)
  if (parent && tryKey(parent) === tryKey(content)) return null
  const alike = document.revisions.filter(revision => tryKey(revision) === tryKey(content))
  const cooked = ({ id }) => tallyForRevision(document, id).sessions
  const revision = alike.findLast(one => cooked(one).length) ?? alike.at(-1)
  return revision ? { revision, cooks: tallyCooks(alike.flatMap(cooked)) } : null
}
