import { useEffect, useState } from 'react'

// The sheet library's own input throws on web.
export { TextInput as SheetInput } from 'react-native'

/** While a sheet is on top it holds the keyboard's focus, and Escape closes it. */
export function useSheetControls({ onTop, onClose, dialog }) {
  const [opener] = useState(() => document.activeElement)

  useEffect(() => {
    if (!dialog.current.contains(document.activeElement)) dialog.current.focus({ preventScroll: true })
    return () => {
      // What lies under the sheet can take focus only once it has rendered without `inert`.
      requestAnimationFrame(() => document.activeElement === document.body && opener.focus({ preventScroll: true }))
    }
  }, [dialog, opener])

  useEffect(() => {
    if (!onTop) return
    const closeOnEscape = event => event.key === 'Escape' && onClose()
    document.addEventListener('keydown', closeOnEscape, true)
    return () => document.removeEventListener('keydown', closeOnEscape, true)
  }, [onTop, onClose])
}
