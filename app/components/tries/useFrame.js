import { startTransition, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

export const MARGIN = 10
/**
 * The `pressRetentionOffset` of a control that is pinned. A phone measures it where it would be unpinned, so the least
 * move of a finger would count as leaving it.
 */
export const WHILE_PINNED = { top: 1e6, bottom: 1e6, left: 1e6, right: 1e6 }
const NARROWEST = 92
const WIDEST = 300
// Up to this many columns are all drawn. Of more, only those in sight are, and this many to either side.
const FEW = 16
const SPARE = 2

/**
 * Where the columns go, and the `count` of those drawn. A part of one shows at the edge whenever there are more.
 * The `reference` is then `pinned`: it comes first, and the others scroll beneath it.
 */
export function useFrame(columns, reference) {
  const { width: windowWidth, height, fontScale } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  const view = windowWidth - left - right
  // The spare columns follow the first frame. Few columns come all at once, since any of them may set a row's height.
  const spare = useDeferredValue(SPARE, columns.length > FEW ? 0 : SPARE)
  return useMemo(() => {
    const narrowest = NARROWEST * Math.min(Math.max(fontScale, 1), 1.46)
    const shared = (view - 2 * MARGIN) / columns.length
    const peeking = (view - MARGIN) / (Math.max(Math.floor((view - MARGIN) / narrowest - 0.3), 2) + 0.3)
    const width = Math.floor(shared >= narrowest ? Math.min(shared, WIDEST * fontScale) : peeking)
    const count = columns.length > FEW ? Math.ceil(view / width) + Math.max(2 * spare, 1) : FEW
    const whole = Math.max(view, columns.length * width + 2 * MARGIN)
    const pinned = whole > view && reference
    const inOrder = pinned ? [pinned, ...columns.filter(column => column !== pinned)] : columns
    return { columns: inOrder, pinned, count, spare, view, height, width, whole }
  }, [columns, fontScale, height, reference, spare, view])
}

/** The scrolling columns to draw when `first` is the first in sight. The table may have lost columns since that was chosen. */
export function drawnFrom({ columns, pinned, count, spare, width }, first) {
  const start = Math.max(Math.min(first - spare, columns.length - count), pinned ? 1 : 0)
  return { start, indent: MARGIN + start * width, drawn: columns.slice(start, start + count) }
}

/** What is in sight at a scroll offset, or nearly: the window is taller than the grid. An unmeasured row has no height. */
function sightAt({ columns, count, width, height }, rowIds, { x, y, heights }) {
  if (columns.length <= count) return { first: 0, rowIds }
  let bottom = 0
  return {
    first: Math.floor(x / width),
    rowIds: rowIds.filter(id => {
      const top = bottom
      bottom += heights.get(id) ?? 0
      return top < y + height && (bottom > y - height || !heights.has(id))
    }),
  }
}

/**
 * The `sight` is `{ first, rowIds }`: the first column in sight, and the rows that must follow it. It changes only when
 * one of them does. `onScroll` takes `{ x, y }` or either, and `onHeight` a row's id and height.
 */
export function useSight(frame, rowIds, startX) {
  const [sight, setSight] = useState(() => sightAt(frame, rowIds, { x: startX, y: 0, heights: new Map() }))
  const known = useRef({ x: startX, y: 0, heights: new Map(), sight })
  const onScroll = useCallback(
    offset => {
      const before = known.current.sight
      const now = sightAt(frame, rowIds, Object.assign(known.current, offset))
      if (now.first === before.first && String(now.rowIds) === String(before.rowIds)) return
      known.current.sight = now
      // The spare columns and rows give the next ones time to be drawn between frames.
      startTransition(() => setSight(now))
    },
    [frame, rowIds],
  )
  const onHeight = useCallback(
    (id, height) => {
      known.current.heights.set(id, height)
      onScroll()
    },
    [onScroll],
  )
  useEffect(() => onScroll(), [onScroll])
  return { sight, onScroll, onHeight }
}
