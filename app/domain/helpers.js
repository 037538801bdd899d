// General helpers, which know nothing of recipes.

/** Orders texts by their code units: the same on every device, whatever its language. */
export const ascending = (a, b) => (a < b ? -1 : a > b ? 1 : 0)

/** `Map.groupBy`, which Hermes lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map()
  for (const item of items) {
    const key = keyOf(item)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(item)
  }
  return groups
}

// A long history asks about the same few names and steps in every revision.
const MOST_TEXTS = 5000

/**
 * `make`, worked out once for each key. An object's answer lasts as long as the object, which must never be changed in
 * place. Answers for texts and numbers are dropped together once there are many, so none may be known by its identity.
 */
export function cached(make) {
  const [byObject, byValue] = [new WeakMap(), new Map()]
  return key => {
    const known = typeof key === 'object' && key ? byObject : byValue
    const answer = known.get(key)
    if (answer !== undefined || known.has(key)) return answer
    if (byValue.size > MOST_TEXTS) byValue.clear()
    const made = make(key)
    known.set(key, made)
    return made
  }
}

/** What a map holds under `key`, which `make` gives the first time. */
export function remember(cache, key, make) {
  if (!cache.has(key)) cache.set(key, make())
  return cache.get(key)
}

/** What a generator returns, once all its steps are taken. */
export function lastStep(steps) {
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}
