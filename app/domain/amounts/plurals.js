import pluralize from 'pluralize'

import { cached } from '../helpers.js'
import { LANGUAGES, listWords, readEntries } from '../words/index.js'

// The library would give any word an English plural, "Zwiebel" and "parsley" too, so it is asked only about known ones.

const [ENGLISH] = LANGUAGES
const UNIT_LISTS = ['packs', 'pinches', 'spoonfuls', 'cupfuls', 'pieces', 'counts']
const NOUNS = new Set([
  ...listWords('countable'),
  ...[...Object.values(ENGLISH.units), ...UNIT_LISTS.map(list => ENGLISH[list])]
    .flatMap(list => readEntries(list))
    .flatMap(forms => (forms.length === 2 ? forms[0].split(' ').at(-1) : [])),
])
const NOT_ENGLISH = new Set(listWords('likeEnglish'))

/** A known noun as `[singular, plural]`, in the word's own capitals; or null. */
const findForms = cached(word => {
  if (NOT_ENGLISH.has(word) || !/^[a-zéñè]+$/i.test(word)) return null
  // The library takes "brownies" for the plural of "browny".
  const singular = [word, word.replace(/s$/i, ''), pluralize.singular(word)].find(one => NOUNS.has(one.toLowerCase()))
  return singular ? [singular, pluralize.plural(singular)] : null
})

/** Whether a word is an English noun for something that is counted. */
export const isCountable = word => findForms(word) !== null

/** A word as it goes with the quantity: "egg" or "eggs". One whose forms aren't known is left alone. */
export function wordFor(quantity, word) {
  const forms = findForms(word)
  if (forms) return forms[quantity > 1 ? 1 : 0]
  return quantity <= 1 && /^[a-z]+[^aeiosu]s$/.test(word) ? pluralize.singular(word) : word
}
