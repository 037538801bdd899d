import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { type } from '../../style/tokens'

/** Centres a dot, tick or number on the first line of the text beside it, at any text size. */
export default function LineMark({ variant = 'body', children }) {
  const height = type[variant].lineHeight * useWindowDimensions().fontScale
  return <View style={[styles.mark, { height }]}>{children}</View>
}

const styles = StyleSheet.create({ mark: { justifyContent: 'center' } })
