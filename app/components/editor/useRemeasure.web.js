import { useReducer } from 'react'

const NUDGED = { paddingLeft: 0.1 }

/** A browser reports a row's layout only when its size changes, and dragging needs fresh positions: nudge them all. */
export function useRemeasure() {
  const [nudged, remeasure] = useReducer(before => !before, false)
  return { nudge: nudged && NUDGED, remeasure }
}
