import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Touchable from './Touchable'

/** A cream panel. With `onPress` it is one button, so it can hold no other control. */
export default function Card({ style, ...props }) {
  const Panel = props.onPress ? Touchable : View
  return <Panel style={[styles.card, style]} {...props} />
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.surface },
})
