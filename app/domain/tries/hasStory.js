import { cached } from '../helpers.js'
import { LISTS, rowKey } from '../recipe/index.js'

const findSteadyRows = cached(revisions => {
  const steadyIn = list => {
    let steady = new Map(revisions[0][list].map(row => [row.id, row]))
    const isAsAtFirst = row => steady.has(row.id) && rowKey(list, steady.get(row.id)) === rowKey(list, row)
    for (const revision of revisions) steady = new Map(revision[list].filter(isAsAtFirst).map(row => [row.id, row]))
    return steady
  }
  return Object.fromEntries(LISTS.map(list => [list, steadyIn(list)]))
})

/** Whether a row has a story to tell: some revision has it otherwise, or does without it. */
export const hasStory = ({ revisions }, list, rowId) => !findSteadyRows(revisions)[list].has(rowId)
