// What the Library needs of Reanimated and Gesture Handler, which would add a megabyte to a browser's first script.
import { useImperativeHandle, useState } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'

const SLOP = 10
const isStill = matchMedia('(prefers-reduced-motion: reduce)').matches

export const useReducedMotion = () => isStill

export const GestureRoot = ({ children }) => <View style={layout.fill}>{children}</View>

/** ReanimatedSwipeable's props, for a swipe to the left. */
export function Swipeable({ ref, renderRightActions, rightThreshold, containerStyle, children, ...on }) {
  const [shift] = useState(() => new Animated.Value(0))
  const [start, setStart] = useState(null)
  const [isSwiping, setSwiping] = useState(false)

  const close = () =>
    Animated.timing(shift, { toValue: 0, duration: isStill ? 1 : 200, useNativeDriver: false }).start(() => {
      setSwiping(false)
      on.onSwipeableClose()
    })
  useImperativeHandle(ref, () => ({ close }))

  const move = ({ currentTarget, pointerId, pageX, pageY, buttons }) => {
    if (!start || !buttons) return
    if (isSwiping) return shift.setValue(Math.min(0, pageX - start.pageX))
    if (start.pageX - pageX < Math.max(SLOP, Math.abs(start.pageY - pageY))) return
    currentTarget.setPointerCapture(pointerId)
    setSwiping(true)
    on.onSwipeableOpenStartDrag()
  }
  const release = ({ type, pageX }) => {
    setStart(null)
    if (!start || !isSwiping) return
    if (type === 'pointerup' && start.pageX - pageX > rightThreshold) on.onSwipeableOpen()
    else close()
  }
  return (
    <View
      onPointerDown={({ pageX, pageY }) => setStart({ pageX, pageY })}
      onPointerMove={move}
      onPointerUp={release}
      onPointerCancel={release}
      style={[styles.track, containerStyle]}
    >
      {isSwiping && <View style={styles.actions}>{renderRightActions()}</View>}
      <Animated.View style={{ transform: [{ translateX: shift }] }}>{children}</Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', touchAction: 'pan-y pinch-zoom', userSelect: 'none' },
  actions: { position: 'absolute', inset: 0, flexDirection: 'row-reverse' },
})
