import { useEffect, useState } from 'react'

const LAG_MS = 600

/** `value`, but a moment late for what `isCovered`, so that a save first draws what the cook is looking at. */
export function useLagging(value, isCovered) {
  const [earlier, setEarlier] = useState(null)
  if (isCovered !== Boolean(earlier)) setEarlier(isCovered ? { value } : null)
  const isBehind = isCovered && Boolean(earlier) && earlier.value !== value
  useEffect(() => {
    if (!isBehind) return undefined
    const timer = setTimeout(() => setEarlier({ value }), LAG_MS)
    return () => clearTimeout(timer)
  }, [isBehind, value])
  return isBehind ? earlier.value : value
}
