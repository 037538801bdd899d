import { diff3Merge } from 'node-diff3'

import { tokenize } from '../words/index.js'

const SENTENCE_END = /[.!?。！？।؟]$/

function regroup(pieces, startsAnew) {
  const groups = []
  for (const piece of pieces) {
    if (groups.length && !startsAnew(groups.at(-1), piece)) groups.push(groups.pop() + piece)
    else groups.push(piece)
  }
  return groups
}

// A space goes with the word after it. Standing alone it would match any other space, and splice unrelated phrases.
// So does a degree sign, or it would stand between a temperature and its scale as an untouched word.
const wordsOf = text => regroup(tokenize(text), last => /[^\s°]$/.test(last))
const sentencesOf = text => regroup(wordsOf(text), (last, word) => SENTENCE_END.test(last) || word.includes('\n'))

const settled = pieces => ({ left: pieces.join(''), right: pieces.join('') })

function combineWords(left, base, right) {
  const regions = diff3Merge(wordsOf(left), wordsOf(base), wordsOf(right))
  return regions.every(({ ok }) => ok) ? settled(regions.flatMap(({ ok }) => ok)) : { left, right }
}

const staysInPlace = (sentences, base) =>
  sentences.length === base.length && sentences.every((text, at) => text === base[at] || !base.includes(text))

// Changed sentences that are neighbours come as one region. Where they line up, each is settled by itself.
const combineSentences = ({ a, o, b }) =>
  staysInPlace(a, o) && staysInPlace(b, o)
    ? o.map((base, at) => combineWords(a[at], base, b[at]))
    : combineWords(a.join(''), o.join(''), b.join(''))

/**
 * Takes separate edits from both sides. Where edits touch, each side keeps its own sentence, so the `left` and `right`
 * that come back are equal only if nothing collided.
 */
export function combineText(left, base, right) {
  // The space gives the first word the same form as any other.
  const regions = diff3Merge(...[left, base, right].map(text => sentencesOf(` ${text}`)))
  const parts = regions.flatMap(({ ok, conflict }) => (ok ? settled(ok) : combineSentences(conflict)))
  const spell = side => parts.map(part => part[side]).join('')
  return { left: spell('left').trim(), right: spell('right').trim() }
}
