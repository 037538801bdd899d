import { isCleanBreak } from './tokenize.js'

// Slices are compared natively, which without a JIT is far quicker than a loop over characters.
const STRIDE = 64

/** How many characters the texts share at the start, in whole tokens. */
export function sharedStart(left, right) {
  if (left[0] !== right[0]) return 0
  const most = left.length < right.length ? left.length : right.length
  let at = 0
  for (let step = STRIDE; step > 1; step >>= 2) {
    while (at + step <= most && left.substr(at, step) === right.substr(at, step)) at += step
  }
  while (at < most && left[at] === right[at]) at++
  while (!isCleanBreak(left, at) || !isCleanBreak(right, at)) at--
  return at
}

/** The same at the end, leaving the first `start` characters out. */
export function sharedEnd(left, right, start) {
  if (left[left.length - 1] !== right[right.length - 1]) return 0
  const shift = right.length - left.length
  const least = shift < 0 ? start - shift : start
  let at = left.length
  for (let step = STRIDE; step > 1; step >>= 2) {
    while (at - step >= least && left.substr(at - step, step) === right.substr(at + shift - step, step)) at -= step
  }
  while (at > least && left[at - 1] === right[at + shift - 1]) at--
  while (!isCleanBreak(left, at) || !isCleanBreak(right, at + shift)) at++
  return left.length - at
}

const PASSAGE = 20
const PROBES = [1 / 2, 1 / 4, 3 / 4]

/** A place `[leftAt, rightAt]` inside a passage that both texts have once, where both can be cut in two; or null. */
export function sharedPassage(left, right) {
  if (left.length < 2 * PASSAGE || right.length < 2 * PASSAGE) return null
  const shift = right.length - left.length
  for (let probe = 0; probe < PROBES.length; probe++) {
    let leftAt = Math.floor(left.length * PROBES[probe])
    const last = Math.min(leftAt + PASSAGE, left.length - PASSAGE)
    while (leftAt < last && !isCleanBreak(left, leftAt)) leftAt++
    if (leftAt >= last) continue
    const passage = left.substr(leftAt - 1, PASSAGE)
    const rightAt = right.indexOf(passage) + 1
    if (!rightAt || right.includes(passage, rightAt) || left.indexOf(passage) !== left.lastIndexOf(passage)) continue
    // A passage that moved would tear apart more than it holds together.
    const drift = rightAt - leftAt
    if (drift >= Math.min(0, shift) - PASSAGE && drift <= Math.max(0, shift) + PASSAGE) return [leftAt, rightAt]
  }
  return null
}
