import { diffArrays } from 'diff'

import { longestRise } from './longestRise.js'

// The exact search costs the square of the number of edits. Past a few, the texts are first pinned at landmarks; each
// stretch between two then gets a fixed allowance, and a share of a larger one by its length.
const FEW_EDITS = 6
const EDITS_A_STRETCH = 30
const EDITS_TO_SHARE = 160

/** The tokens that the other side has too, and their places. No other token can match. */
function candidates(pieces, others) {
  const known = new Set(others)
  const tokens = []
  const places = []
  for (let at = 1, count = 0, end = pieces.length; at < end; at += 2) {
    const token = pieces[at]
    if (!known.has(token)) continue
    tokens[count] = token
    places[count++] = at
  }
  return { tokens, places }
}

/** Calls `match` with each pair of indexes that match within these bounds. False, with no call, past `maxEditLength`. */
function matchExactly(left, right, { leftAt, leftEnd, rightAt, rightEnd }, maxEditLength, match) {
  if (leftAt === leftEnd || rightAt === rightEnd) return true
  if (Math.abs(leftEnd - leftAt - (rightEnd - rightAt)) > maxEditLength) return false
  const parts = diffArrays(left.slice(leftAt, leftEnd), right.slice(rightAt, rightEnd), { maxEditLength })
  if (!parts) return false
  for (let at = 0; at < parts.length; at++) {
    const { added, removed, count } = parts[at]
    if (added) rightAt += count
    else if (removed) leftAt += count
    else for (let step = 0; step < count; step++) match(leftAt++, rightAt++)
  }
  return true
}

/** Where each run of three tokens starts, or -1 for one that occurs twice. */
function phrasesOf(tokens, from, end) {
  const starts = new Map()
  for (let at = from; at + 2 < end; at++) {
    const phrase = `${tokens[at]} ${tokens[at + 1]} ${tokens[at + 2]}`
    starts.set(phrase, starts.has(phrase) ? -1 : at)
  }
  return starts
}

/** Pins the texts together at phrases that occur once in each, and searches only the stretches between. */
function matchByLandmarks(left, right, { leftAt, leftEnd, rightAt, rightEnd }, match) {
  const inRight = phrasesOf(right, rightAt, rightEnd)
  const landmarks = new Map()
  phrasesOf(left, leftAt, leftEnd).forEach((start, phrase) => {
    if (start >= 0 && inRight.get(phrase) >= 0) landmarks.set(inRight.get(phrase), start)
  })
  const matchUpTo = (leftMark, rightMark) => {
    const allowance = EDITS_A_STRETCH + (EDITS_TO_SHARE * (leftMark - leftAt)) / left.length
    matchExactly(left, right, { leftAt, leftEnd: leftMark, rightAt, rightEnd: rightMark }, allowance, match)
  }
  for (const rightMark of longestRise([...landmarks.keys()])) {
    const leftMark = landmarks.get(rightMark)
    if (leftMark > leftAt) matchUpTo(leftMark, rightMark)
    match(leftMark, rightMark)
    leftAt = leftMark + 1
    rightAt = rightMark + 1
  }
  matchUpTo(leftEnd, rightEnd)
}

/**
 * Takes two texts as `splitAtTokens` gives them, and returns the left and the right place of each shared token, in one
 * flat list. Once the tokens that can't match and the ends that do are set aside, most edits leave nothing to search.
 */
export function matchTokens(leftPieces, rightPieces) {
  const matches = []
  const { tokens: left, places: leftPlaces } = candidates(leftPieces, rightPieces)
  if (!left.length) return matches
  const { tokens: right, places: rightPlaces } = candidates(rightPieces, left)
  const match = (leftAt, rightAt) => matches.push(leftPlaces[leftAt], rightPlaces[rightAt])

  const most = Math.min(left.length, right.length)
  let start = 0
  for (; start < most && left[start] === right[start]; start++) match(start, start)
  let end = 0
  while (end < most - start && left[left.length - 1 - end] === right[right.length - 1 - end]) end++

  if (start + end < most) {
    const bounds = { leftAt: start, leftEnd: left.length - end, rightAt: start, rightEnd: right.length - end }
    if (!matchExactly(left, right, bounds, FEW_EDITS, match)) matchByLandmarks(left, right, bounds, match)
  }
  for (; end; end--) match(left.length - end, right.length - end)
  return matches
}
