import { Text as NativeText, Platform, StyleSheet, useWindowDimensions } from 'react-native'

import { colors, fonts, type } from '../../style/tokens'
import LiveText from './LiveText'

/** Whether the system's text size is so large that a phone's line holds only a few words. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.35

const LACKING_FRACTION = /([⅐-⅞])/

// The typeface has ½ but no ⅓, and what stands in for it unasked is never bold.
function withBoldFractions(children) {
  if (typeof children !== 'string' || !LACKING_FRACTION.test(children)) return children
  return children.split(LACKING_FRACTION).map((part, at) =>
    at % 2 ? (
      <NativeText key={at} style={styles.fraction}>
        {part}
      </NativeText>
    ) : (
      part
    ),
  )
}

/** `variant` names an entry of the type scale, and `tone` a colour. */
export default function Text({ variant = 'body', tone = 'ink', style, children, ...props }) {
  const isLive = props['aria-live'] || props.role === 'alert' || props.role === 'status'
  const Words = isLive ? LiveText : NativeText
  return (
    <Words style={[styles.text, variants[variant], tones[tone], style]} {...props}>
      {!isLive && type[variant].fontFamily === fonts.bold ? withBoldFractions(children) : children}
    </Words>
  )
}

// A browser lets a long word widen its row, where a phone breaks the word.
const styles = StyleSheet.create({
  text: Platform.select({ web: { minWidth: 0, maxWidth: '100%' }, default: {} }),
  fraction: { fontFamily: Platform.OS === 'ios' ? 'System' : 'sans-serif', fontWeight: 'bold' },
})
const variants = StyleSheet.create(type)
const tones = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])))
