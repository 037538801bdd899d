import { matchTokens } from './matchTokens.js'
import { isCleanBreak, splitAtTokens } from './tokenize.js'

/** How much of each end the texts share, in whole tokens. Most edits are small, so this spares most of the text. */
function sharedEnds(left, right) {
  const most = Math.min(left.length, right.length)
  let start = 0
  while (start < most && left[start] === right[start]) start++
  let end = 0
  while (end < most - start && left[left.length - 1 - end] === right[right.length - 1 - end]) end++
  while (start && !(isCleanBreak(left, start) && isCleanBreak(right, start))) start--
  while (end && !(isCleanBreak(left, left.length - end) && isCleanBreak(right, right.length - end))) end--
  return { start, end }
}

function keysOf(pieces, normalize) {
  const keys = []
  for (let at = 1; at < pieces.length; at += 2) keys.push(normalize ? pieces[at].normalize() : pieces[at])
  return keys
}

/**
 * The differences between two texts, as `{ kept, removed, added }`: shared text, then a change. The last has no change.
 * White space takes no part in the matching, so neighbouring changed words come out as one phrase.
 */
export function findEdits(leftText, rightText) {
  const { start, end } = sharedEnds(leftText, rightText)
  const leftMiddle = leftText.slice(start, leftText.length - end)
  const rightMiddle = rightText.slice(start, rightText.length - end)
  const left = splitAtTokens(leftMiddle)
  const right = splitAtTokens(rightMiddle)
  const normalize = leftMiddle !== leftMiddle.normalize() || rightMiddle !== rightMiddle.normalize()

  const edits = []
  let kept = leftText.slice(0, start)
  let leftAt = 0
  let rightAt = 0

  // Takes the unmatched pieces up to these places. They start and end with white space, which may be shared.
  function passTo(leftEnd, rightEnd) {
    let after = ''
    if (left[leftAt] === right[rightAt] && (left[leftAt] || left[leftEnd - 1] !== right[rightEnd - 1])) {
      kept += left[leftAt++]
      rightAt++
    }
    if (leftAt < leftEnd && rightAt < rightEnd && left[leftEnd - 1] === right[rightEnd - 1]) {
      after = left[--leftEnd]
      rightEnd--
    }
    const removed = left.slice(leftAt, leftEnd).join('')
    const added = right.slice(rightAt, rightEnd).join('')
    if (removed || added) {
      edits.push({ kept, removed, added })
      kept = after
    }
  }

  for (const run of matchTokens(keysOf(left, normalize), keysOf(right, normalize))) {
    for (let step = 0; step < run.count; step++) {
      const leftToken = 2 * (run.leftAt + step) + 1
      const rightToken = 2 * (run.rightAt + step) + 1
      if (step && left[leftAt] === right[rightAt]) kept += left[leftAt]
      else passTo(leftToken, rightToken)
      if (left[leftToken] === right[rightToken]) kept += left[leftToken]
      else {
        edits.push({ kept, removed: left[leftToken], added: right[rightToken], equivalent: true })
        kept = ''
      }
      leftAt = leftToken + 1
      rightAt = rightToken + 1
    }
  }
  passTo(left.length, right.length)
  edits.push({ kept: kept + leftText.slice(leftText.length - end), removed: '', added: '' })
  return edits
}
