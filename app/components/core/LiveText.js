import { Children, useEffect, useRef } from 'react'
import { AccessibilityInfo, Text } from 'react-native'

/**
 * Plain text that a screen reader speaks when it changes and, as an alert or a status, when it appears. On a phone
 * neither those roles nor `aria-live` make a Text do so.
 */
export default function LiveText(props) {
  const words = Children.toArray(props.children).join('')
  const spoken = useRef(props.role ? '' : words)
  useEffect(() => {
    if (words && words !== spoken.current) AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true })
    spoken.current = words
  }, [words])
  return <Text {...props} />
}
