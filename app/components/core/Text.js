import { Text as NativeText, Platform, StyleSheet, useWindowDimensions } from 'react-native'

import { colors, type } from '../../style/tokens'
import LiveText from './LiveText'

/** Whether the system's text size is so large that a phone's line holds only a few words. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.35

/** `variant` names an entry of the type scale, and `tone` a colour. */
export default function Text({ variant = 'body', tone = 'ink', style, ...props }) {
  const isLive = props['aria-live'] || props.role === 'alert' || props.role === 'status'
  const Words = isLive ? LiveText : NativeText
  return <Words style={[styles.text, variants[variant], tones[tone], style]} {...props} />
}

// A browser lets a long word widen its row, where a phone breaks the word.
const styles = StyleSheet.create({ text: Platform.select({ web: { minWidth: 0, maxWidth: '100%' }, default: {} }) })
const variants = StyleSheet.create(type)
const tones = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])))
