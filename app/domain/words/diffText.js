import { findEdits } from './findEdits.js'

const HAS_WORD = /[\p{L}\p{N}]/u
// One mark of punctuation, or a word that only joins others. Shortness is no guide: "egg", "min", "not" and "盐" matter.
const STRAY =
  /^\s*(?:[-–—.,;:!?()、。，；：！？（）]|an?|and|the|of|to|it|und|de[mnrs]|die|das|et|la|le|и|[的了和与のをにはがと])?\s*$/i
const STOP_THEN_MORE = /^(?:[.,;!?]\s|[。，；！？、][\u3041-\u3096\u4e00-\u9fff])/
const STOP_AT_END = /^.(?:\s|$)|^[。，；！？、][\u3041-\u3096\u4e00-\u9fff]/

// A rewrite keeps under this share of the shorter text. One in many scraps needs to keep more to be worth reading.
const REWRITE_SHARE = 0.3
const SCRAPS = 4
const SCRAPPY_REWRITE_SHARE = 0.5

const isWording = edit => !edit.equivalent && HAS_WORD.test(edit.removed + edit.added)

const isRewrite = (edits, share) =>
  share < REWRITE_SHARE || (share < SCRAPPY_REWRITE_SHARE && edits.filter(isWording).length >= SCRAPS)

const isSwap = edit => edit.removed !== '' && edit.added !== ''

// Joining would strike out a word that nobody touched, so it is done only beside a replacement.
const readAsOne = (first, second) =>
  second.kept.length < 8 &&
  (HAS_WORD.test(second.kept) ? isSwap(first) || isSwap(second) : isSwap(first) && isSwap(second)) &&
  STRAY.test(second.kept) &&
  isWording(first) &&
  isWording(second)

/** "Mix[. Rest]." and "Mix.[ Rest.]" are the same edit, but only the second marks a sentence. */
function keepStopWithItsClause(edit, next) {
  const text = edit.removed || edit.added
  if (text[0] !== next.kept[0] || isSwap(edit) || !STOP_THEN_MORE.test(text) || !STOP_AT_END.test(next.kept)) return
  // With nothing kept after the stop, the next change would run into this one.
  if (next.kept.length === 1 && (next.removed || next.added)) return
  edit.kept += text[0]
  edit[edit.removed ? 'removed' : 'added'] = text.slice(1) + text[0]
  next.kept = next.kept.slice(1)
}

function joinPhrases(edits) {
  // The last edit is only the text after the last change.
  if (edits.length < 3) return edits
  const joined = [edits[0]]
  for (let index = 1; index < edits.length; index++) {
    const last = joined[joined.length - 1]
    const edit = edits[index]
    if (readAsOne(last, edit)) {
      last.removed += edit.kept + edit.removed
      last.added += edit.kept + edit.added
    } else joined.push(edit)
  }
  return joined
}

/**
 * Runs of `{ status, text }` that spell `left` without the added ones and `right` without the removed ones.
 * A near-total rewrite is the whole old text, then the whole new one. A word that differs only in Unicode normal form
 * has to be spelled twice, so both its runs are flagged `equivalent`; `readableWords` folds them away.
 */
export function diffText(left, right) {
  const found = findEdits(left, right)
  for (let index = 1; index < found.length; index++) keepStopWithItsClause(found[index - 1], found[index])
  const edits = joinPhrases(found)
  const words = []
  let keptLength = 0
  for (let index = 0; index < edits.length; index++) {
    const { kept, removed, added, equivalent } = edits[index]
    keptLength += kept.length
    if (kept) words.push({ status: 'same', text: kept })
    if (equivalent) {
      keptLength += added.length
      words.push({ status: 'removed', text: removed, equivalent }, { status: 'added', text: added, equivalent })
      continue
    }
    if (removed) words.push({ status: 'removed', text: removed })
    if (added) words.push({ status: 'added', text: added })
  }
  if (!isRewrite(edits, keptLength / (left.length < right.length ? left.length : right.length))) return words
  return [
    { status: 'removed', text: left },
    { status: 'added', text: right },
  ]
}

/** The runs as a reader should see them, with no mark on a difference that can't be seen. */
export const readableWords = words =>
  words
    .filter(word => !word.equivalent || word.status === 'added')
    .map(word => (word.equivalent ? { status: 'same', text: word.text } : word))
