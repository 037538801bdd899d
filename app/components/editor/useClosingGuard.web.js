import { useEffect } from 'react'

/** Has the browser ask before a tab with unsaved work is closed or reloaded. */
export function useClosingGuard(draft) {
  useEffect(() => {
    const askFirst = event => {
      draft.backUpSoon.flush()
      if (!draft.isClosed && draft.holdsWork()) event.preventDefault()
    }
    window.addEventListener('beforeunload', askFirst)
    return () => window.removeEventListener('beforeunload', askFirst)
  }, [draft])
}
