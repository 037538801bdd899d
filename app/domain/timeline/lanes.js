import { revisionOf } from '../history/index.js'

// More wouldn't fit beside the entries, so further branches share the last lane.
const MOST_LANES = 6

const drawn = lane => Math.min(lane, MOST_LANES - 1)

function mainLineOf(document) {
  const ids = new Set([document.currentRevisionId])
  for (const id of ids) if (id) ids.add(revisionOf(document, id).parentRevisionId)
  return ids
}

/**
 * The history as a graph, newest first. Each entry has its `revision`, the `lane` of its dot, the lanes that come
 * `down` into the dot from its children, those that go `on` from it to its parents, and those `passing` by.
 * Lane 0 is kept for the current revision and the revisions it was edited from.
 */
export function layOutTimeline(document) {
  const mainLine = mainLineOf(document)
  // The id of the revision that each lane is running to.
  const lanes = [null]
  const lanesWhere = test => [...new Set(lanes.flatMap((id, lane) => (id && test(id) ? drawn(lane) : [])))]
  const freeLane = () => (lanes.includes(null, 1) ? lanes.indexOf(null, 1) : lanes.length)
  const laneTo = (id, otherwise) => (lanes.includes(id) ? lanes.indexOf(id) : otherwise)
  const runTo = (id, lane) => {
    lanes[lane] = id
    return drawn(lane)
  }

  function place(revision) {
    const { id, parentRevisionId: parentId, mergedRevisionId: mergedId } = revision
    const lane = mainLine.has(id) ? 0 : laneTo(id, freeLane())
    const down = lanesWhere(to => to === id)
    const passing = lanesWhere(to => to !== id)
    while (lanes.includes(id)) lanes[lanes.indexOf(id)] = null
    const on = new Set()
    if (parentId) on.add(runTo(parentId, lane && laneTo(parentId, lane)))
    if (mergedId) on.add(runTo(mergedId, laneTo(mergedId, freeLane())))
    return { revision, lane: drawn(lane), down, passing, on: [...on] }
  }

  const entries = [...document.revisions].reverse().map(place)
  return { entries, laneCount: entries.reduce((most, { lane, on }) => Math.max(most, lane, ...on), 0) + 1 }
}
