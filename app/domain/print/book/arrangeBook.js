import { groupBy, remember } from '../../helpers.js'
import { fold } from '../../words/index.js'

/** The tags of some items as `[{ tag, items }]`, the commonest first. Spellings that a search takes as one are one. */
export function byTag(items, tagsOf) {
  const found = new Map()
  for (const item of items) {
    for (const tag of tagsOf(item)) {
      const key = fold(tag)
      if (!found.has(key)) found.set(key, { tag, items: [] })
      if (found.get(key).items.at(-1) !== item) found.get(key).items.push(item)
    }
  }
  return [...found.values()].sort((a, b) => b.items.length - a.items.length)
}

const LEADING_SIGNS = /^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u
const OTHER = 'Other'
const ALPHABETIC = /^[\p{Lu}\p{Ll}]/u

/** Items with a `name` in alphabetical order, as `[{ letter, items }]`. Scripts with no capitals come last, under “Other”. */
export function byLetter(items, locale) {
  const { compare } = new Intl.Collator(locale, { numeric: true, sensitivity: 'base' })
  const letters = new Map()
  // Ä goes under A in German, and is a letter of its own in Swedish.
  const letterFor = initial => {
    if (!ALPHABETIC.test(initial)) return /\p{N}/u.test(initial) ? '0–9' : OTHER
    const [plain] = fold(initial)
    return (compare(initial + 'a', plain + 'zzz') < 0 ? plain : initial).toUpperCase()
  }
  const keyed = items.map(item => ({ item, key: item.name.normalize().replace(LEADING_SIGNS, '') }))
  const letterOf = ({ key: [initial = ''] }) => remember(letters, initial, () => letterFor(initial))
  keyed.sort((a, b) => compare(a.key, b.key))
  return [...groupBy(keyed, letterOf)]
    .map(([letter, group]) => ({ letter, items: group.map(({ item }) => item) }))
    .sort((a, b) => (a.letter === OTHER) - (b.letter === OTHER))
}
