import { useRef } from 'react'

import { size } from '../../style/tokens'

// Near enough the top to read a long step, with the row before it as context.
const VIEW_OFFSET = -2 * size.target

/** Returns the function that brings the next (1) or previous (-1) change into sight in `list`, a ref. */
export function useChangeJumps(store, list) {
  const underWay = useRef(null)

  return async function jump(direction) {
    // Until a jump has landed, what is in sight says nothing about where the cook is.
    const index = store.step(direction, underWay.current ? null : list.current.computeVisibleIndices())
    // An animated scroll aims by estimated heights, and falls short of a distant row.
    const own = list.current.scrollToIndex({ index, viewOffset: VIEW_OFFSET, animated: false })
    underWay.current = own
    await own
    if (underWay.current === own) underWay.current = null
  }
}
