import { createContext, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'

import { size, space } from '../../style/tokens'

export const HOLD_MS = 180

export const DragContext = createContext(null)

// The list draws a move but doesn't report it when a row is let go exactly where it would settle.
function neverOnThePixel(pan) {
  const listen = pan.onUpdate.bind(pan)
  pan.onUpdate = listener =>
    listen(event => {
      'worklet'
      listener({ ...event, translationY: event.translationY + 0.001 })
    })
  return pan
}

/**
 * The list's drag gesture. It starts only from a hold on the column of handles, which leaves scrolling, selecting text
 * and the swipe back alone. `isHeld` says whether the finger is still down, and `isPanning` that the gesture has it.
 */
export function useHoldToDrag() {
  const isHeld = useSharedValue(false)
  const isPanning = useSharedValue(false)
  const [gesture] = useState(() => {
    const setHeld = held => () => {
      'worklet'
      isHeld.set(held)
      isPanning.set(false)
    }
    return neverOnThePixel(Gesture.Pan())
      .hitSlop({ right: 0, width: size.target + space.xl })
      .activateAfterLongPress(HOLD_MS + 40)
      .onStart(() => {
        'worklet'
        isPanning.set(true)
      })
      .onTouchesDown(setHeld(true))
      .onTouchesUp(setHeld(false))
      .onTouchesCancelled(setHeld(false))
  })
  return { gesture, isHeld, isPanning }
}
