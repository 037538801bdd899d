import { valueFingerprint } from '../history/index.js'

// Numbers come before all else and go by size, so that the order is total.
function isGreater(a, b) {
  const [isNumber, isOtherNumber] = [a, b].map(value => typeof value === 'number')
  if (isNumber && isOtherNumber) return a > b
  return isNumber === isOtherNumber ? valueFingerprint(a) > valueFingerprint(b) : isOtherNumber
}

/**
 * `held` with the fields that only `sent` has; itself if there are none. The app changes a field only through a mark,
 * so two different values come from other apps, and neither is known to be the later: every device picks the same one.
 * The fields in `settled` are left as they are held.
 */
export function uniteFields(held, sent, settled = []) {
  const taken = Object.entries(sent).filter(([field, value]) => {
    if (value == null || settled.includes(field)) return false
    return (
      !Object.hasOwn(held, field) || held[field] == null || (value !== held[field] && isGreater(value, held[field]))
    )
  })
  return taken.length ? { ...held, ...Object.fromEntries(taken) } : held
}
