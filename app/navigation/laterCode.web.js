import { useEffect, useState } from 'react'

const RETRY_MS = 2000

/** Null until a second script has come, which is asked for once the first screen is drawn. */
export function useLaterCode() {
  const [later, setLater] = useState(null)
  useEffect(() => {
    let timer
    const load = () => import('./laterScript').then(setLater, () => (timer = setTimeout(load, RETRY_MS)))
    const frame = requestAnimationFrame(() => (timer = setTimeout(load)))
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [])
  return later
}
