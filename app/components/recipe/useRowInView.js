import { useCallback, useEffect, useEffectEvent, useRef } from 'react'

const RETRY_MS = 50
const MOST_TRIES = 60

/**
 * Props for a FlatList, which scroll it to the row at `index` whenever there is a new `target`. The list can go only to
 * a row that it has measured, so it goes as near as it can, and tries again.
 */
export function useRowInView(target, index) {
  const ref = useRef(null)
  const attempt = useRef({ count: 0 })
  const goTo = useCallback(at => ref.current?.scrollToIndex({ index: at, viewOffset: 72, animated: false }), [])
  const begin = useEffectEvent(() => index >= 0 && goTo(index))

  useEffect(() => {
    const own = (attempt.current = { count: 0 })
    begin()
    return () => clearTimeout(own.waiting)
  }, [target])

  function onScrollToIndexFailed({ index: at, averageItemLength }) {
    if (attempt.current.count++ > MOST_TRIES) return
    ref.current.scrollToOffset({ offset: at * averageItemLength, animated: false })
    attempt.current.waiting = setTimeout(goTo, RETRY_MS, at)
  }
  return { ref, onScrollToIndexFailed }
}
