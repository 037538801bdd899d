import { compareRevisions, sameContent } from '../compare/compareRevisions.js'

const alone = (list, row) => ({ ingredients: [], steps: [], [list]: row ? [row] : [] })

/** Compare's verdict on two versions of one row of `list`, either of which may be missing. */
export const sameRow = (list, before, after) => sameContent(alone(list, before), alone(list, after))

export const compareRow = (list, before, after) => compareRevisions(alone(list, before), alone(list, after))
