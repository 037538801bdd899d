import { findHomeLine } from './lines.js'
import { findRevision } from './lookup.js'

// More wouldn't fit beside the entries, so further branches share the last lane.
const SHARED_LANE = 5

function trunkOf(document, currentId) {
  const ids = new Set([currentId])
  for (const id of ids) if (id) ids.add(findRevision(document, id).parentRevisionId)
  return ids
}

/**
 * The history as a graph, newest first. Each entry has its `revision`, the `lane` of its dot, the lanes that come
 * `down` into the dot from its children, those that go `on` from it to its parents, and those `passing` by.
 * Lane 0 is kept for the current revision and the revisions it was edited from. With a `line`, the graph is of that
 * one and its one-off tries alone.
 */
export function layOutTimeline(document, line) {
  const trunk = trunkOf(document, line?.current.id ?? document.currentRevisionId)
  const isShown = id => Boolean(id) && (!line || findHomeLine(document, id) === line)
  // The ids of the revisions that each lane is running to. Only the shared lane holds more than one.
  const lanes = Array.from({ length: SHARED_LANE + 1 }, () => new Set())
  const lanesWhere = test => [...lanes.keys()].filter(lane => test(lanes[lane]))
  const freeLane = () => lanesWhere(ids => !ids.size).find(lane => lane > 0) ?? SHARED_LANE
  const laneTo = id => lanesWhere(ids => ids.has(id))[0]
  const runTo = (id, lane) => {
    lanes[lane].add(id)
    return lane
  }

  function place(revision) {
    const { id, parentRevisionId: parentId, mergedRevisionId: mergedId } = revision
    const down = lanesWhere(ids => ids.has(id))
    const lane = trunk.has(id) ? 0 : (down[0] ?? freeLane())
    for (const ended of down) lanes[ended].delete(id)
    const passing = lanesWhere(ids => ids.size)
    const on = new Set()
    if (isShown(parentId)) on.add(runTo(parentId, lane && (laneTo(parentId) ?? lane)))
    if (isShown(mergedId)) on.add(runTo(mergedId, laneTo(mergedId) ?? freeLane()))
    return { revision, lane, down, passing, on: [...on] }
  }

  const entries = document.revisions
    .filter(({ id }) => isShown(id))
    .reverse()
    .map(place)
  return { entries, laneCount: entries.reduce((most, { lane, on }) => Math.max(most, lane, ...on), 0) + 1 }
}
