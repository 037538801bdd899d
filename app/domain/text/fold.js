// Letters whose stroke or ligature Unicode doesn't treat as an accent.
const PLAIN = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'" }

/** Text as a search sees it: blind to case and accents. */
export const fold = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
    .replace(/[ßæœøłđıς’]/g, letter => PLAIN[letter])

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

/** What a map holds under `key`, which `make` gives the first time. */
export function remember(cache, key, make) {
  if (!cache.has(key)) cache.set(key, make())
  return cache.get(key)
}
