import { FlashList } from '@shopify/flash-list'
import debounce from 'lodash.debounce'
import { useEffect, useImperativeHandle, useMemo, useRef } from 'react'
import { View } from 'react-native'

const REST_MS = 200

const Cell = ({ index, ...props }) => <View dataSet={{ index }} {...props} />

function sortCells(list) {
  const cells = [...list.querySelectorAll('[data-index]')]
  const sorted = [...cells].sort((a, b) => a.dataset.index - b.dataset.index)
  if (sorted.every((cell, at) => cell === cells[at])) return
  // A cell that is moved loses the focus, so the others move round it.
  const still = sorted.find(cell => cell.contains(document.activeElement)) ?? sorted[0]
  still.before(...sorted.slice(0, sorted.indexOf(still)))
  still.after(...sorted.slice(sorted.indexOf(still) + 1))
}

/**
 * A FlashList leaves its recycled cells in any order, and Tab and screen readers follow the page's order.
 * So they are sorted once the list is at rest, or as soon as a key is pressed.
 */
export default function RecycledList({ ref, ...props }) {
  const list = useRef(null)
  useImperativeHandle(ref, () => list.current)
  // eslint-disable-next-line react-hooks/refs -- it is read after the pause, not while rendering
  const sortSoon = useMemo(() => debounce(() => sortCells(list.current.getScrollableNode()), REST_MS), [])

  useEffect(() => {
    document.addEventListener('keydown', sortSoon.flush, true)
    return () => {
      document.removeEventListener('keydown', sortSoon.flush, true)
      sortSoon.cancel()
    }
  }, [sortSoon])

  // An empty list has no control from which a keyboard could scroll its message.
  const tabIndex = props.data.length ? undefined : 0
  return (
    <FlashList ref={list} tabIndex={tabIndex} CellRendererComponent={Cell} onCommitLayoutEffect={sortSoon} {...props} />
  )
}
