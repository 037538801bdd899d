import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

const DOUBLE_TAP_MS = 500
// A second tap may be waiting behind a slow render, or still be on its way up.
const LATE_TAP_MS = 200
// What appears later than this is no longer the tap's doing.
const SLOWEST_ANSWER_MS = 3000
// How far a thumb strays between two taps.
const REACH = 32

const RELEASE = Platform.select({ web: 'onPointerUp', default: 'onTouchEnd' })

const RaiseShield = createContext(() => {})

/** A function to call once new controls are drawn. It shields the spot just tapped, and only that, for a moment. */
export const useTapShield = () => use(RaiseShield)

/** Neither the caller nor what it uncovers takes the second tap of a double tap as it comes, goes or changes `state`. */
export function useTapGuard(state) {
  const raise = useTapShield()
  useLayoutEffect(() => {
    raise()
    return raise
  }, [raise, state])
}

function isUnder(control, { pageX, pageY }) {
  const { left, right, top, bottom } = control.getBoundingClientRect()
  return pageX >= left && pageX <= right && pageY >= top && pageY <= bottom
}

let lastPressed = null

/**
 * Wraps a control's `onPress`. If the press removes the control, renames it or moves it from under the finger, what takes
 * its place gets no second tap: a double tap on a tag removes one tag. A stepper stays put, so it takes every tap.
 */
export function useGuardedPress(onPress, label) {
  const raise = useTapShield()
  const [self] = useState(Symbol)
  useLayoutEffect(() => () => void (lastPressed === self && raise()), [label, raise, self])

  return event => {
    lastPressed = self
    // A key has no place.
    const { pageX, pageY } = event?.nativeEvent ?? {}
    const control = event?.currentTarget
    if (pageX && isUnder(control, { pageX, pageY })) {
      requestAnimationFrame(() => isUnder(control, { pageX, pageY }) || raise())
    }
    onPress?.(event)
  }
}

/** Notes where its children are tapped, and holds the shield. Keys and screen readers' actions never meet it. */
export default function TapGuard({ children }) {
  const shield = useRef(null)
  const lastTap = useRef(null)
  const timer = useRef(null)
  const [spot, setSpot] = useState(null)
  useEffect(() => () => clearTimeout(timer.current), [])

  const [raise] = useState(() => () => {
    const age = lastTap.current ? performance.now() - lastTap.current.at : Infinity
    if (age > SLOWEST_ANSWER_MS) return
    setSpot(lastTap.current.spot)
    clearTimeout(timer.current)
    timer.current = setTimeout(setSpot, Math.max(DOUBLE_TAP_MS - age, LATE_TAP_MS), null)
  })
  const noteTap = ({ target, nativeEvent: { pageX, pageY } }) => {
    if (target !== shield.current) lastTap.current = { at: performance.now(), spot: { left: pageX, top: pageY } }
  }

  return (
    <View style={styles.area} {...{ [RELEASE]: noteTap }}>
      <RaiseShield value={raise}>{children}</RaiseShield>
      {spot && (
        <View
          ref={shield}
          testID='tap-shield'
          aria-hidden
          collapsable={false}
          // A browser aims a touch's click at what is there when it ends, and takes the focus away when it starts.
          onPointerDown={raise}
          onMouseDown={event => event.preventDefault()}
          style={[styles.shield, spot]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // A shield at the edge must not give a browser something to scroll to.
  area: { flex: 1, overflow: Platform.select({ web: 'clip' }) },
  shield: { position: 'absolute', width: REACH * 2, height: REACH * 2, margin: -REACH },
})
