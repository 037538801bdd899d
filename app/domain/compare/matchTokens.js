import { diffArrays } from 'diff'

import { longestRise } from './longestRise.js'

// The exact search costs the square of the number of edits.
const MOST_EDITS = 160
const MOST_EDITS_BETWEEN_LANDMARKS = 40
const LANDMARK_LENGTH = 3

function matchExactly(left, right, maxEditLength) {
  if (!left.length || !right.length) return []
  const parts = diffArrays(left, right, { maxEditLength })
  if (!parts) return null
  const runs = []
  let leftAt = 0
  let rightAt = 0
  for (const { added, removed, count } of parts) {
    if (!added && !removed) runs.push({ leftAt, rightAt, count })
    if (!added) leftAt += count
    if (!removed) rightAt += count
  }
  return runs
}

/** Where each short phrase starts, or -1 for one that occurs twice. */
function phrasesOf(tokens) {
  const places = new Map()
  for (let at = 0; at + LANDMARK_LENGTH <= tokens.length; at++) {
    const phrase = tokens.slice(at, at + LANDMARK_LENGTH).join(' ')
    places.set(phrase, places.has(phrase) ? -1 : at)
  }
  return places
}

/** Pins the texts together at phrases that occur once in each, and searches only the stretches between. */
function matchByLandmarks(left, right) {
  const inRight = phrasesOf(right)
  const leftPlaces = new Map()
  phrasesOf(left).forEach((leftAt, phrase) => {
    if (leftAt >= 0 && inRight.get(phrase) >= 0) leftPlaces.set(inRight.get(phrase), leftAt)
  })
  const runs = []
  let leftFrom = 0
  let rightFrom = 0
  for (const rightAt of [...longestRise([...leftPlaces.keys()]), right.length]) {
    const leftAt = leftPlaces.get(rightAt) ?? left.length
    const between = [left.slice(leftFrom, leftAt), right.slice(rightFrom, rightAt)]
    for (const run of matchExactly(...between, MOST_EDITS_BETWEEN_LANDMARKS) ?? []) {
      runs.push({ leftAt: leftFrom + run.leftAt, rightAt: rightFrom + run.rightAt, count: run.count })
    }
    if (rightAt < right.length) runs.push({ leftAt, rightAt, count: 1 })
    leftFrom = leftAt + 1
    rightFrom = rightAt + 1
  }
  return runs
}

/** The runs of tokens that both sides share, in order, as `{ leftAt, rightAt, count }`. */
export const matchTokens = (left, right) => matchExactly(left, right, MOST_EDITS) ?? matchByLandmarks(left, right)
