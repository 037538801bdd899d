import { compareRevisions, sameContent } from '../compare/index.js'

const alone = (list, row) => ({ ingredients: [], steps: [], [list]: row ? [row] : [] })

/** Compare's verdict on two versions of one row of `list`, either of which may be missing. */
export const sameRow = (list, before, after) => sameContent(alone(list, before), alone(list, after))

/** A chapter of a story as a row of a comparison. Word diffs cost time, so ask only for the chapters in sight. */
export function compareChapter(list, { before, row, place }) {
  const [change] = compareRevisions(alone(list, before), alone(list, row))[list]
  return { ...change, leftIndex: place, rightIndex: place }
}
