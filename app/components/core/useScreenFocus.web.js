import { useFocusEffect } from '@react-navigation/native'
import { autorun } from 'mobx'
import { useCallback, useRef } from 'react'

import { useStore } from '../../context/StoreContext'

/** A ref for a screen. Whenever it comes to the front, the keyboard's focus goes back to where it was, or to its title. */
export function useScreenFocus() {
  const { ui } = useStore()
  const screen = useRef(null)
  const lastFocused = useRef(null)

  useFocusEffect(
    useCallback(() => {
      const page = screen.current
      const remember = ({ target }) => (lastFocused.current = target)
      const takeFocus = () => {
        for (const place of [lastFocused.current, page.querySelector('h1')]) {
          if (!page.contains(document.activeElement)) place?.focus({ preventScroll: true })
        }
      }
      page.addEventListener('focusin', remember)
      // A control may go with what it did, as a deleted recipe's menu does.
      const removals = new MutationObserver(() => {
        if (lastFocused.current?.isConnected === false && document.activeElement === document.body) takeFocus()
      })
      removals.observe(page, { childList: true, subtree: true })
      // What lies under a sheet can take focus only once it has rendered without `inert`.
      const stop = autorun(() => ui.hasSheet || requestAnimationFrame(takeFocus))
      return () => {
        stop()
        removals.disconnect()
        page.removeEventListener('focusin', remember)
      }
    }, [ui]),
  )
  return screen
}
