import { useLayoutEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

// A browser pins things itself, with no lag, as long as one element scrolls both ways.

export const PinnedLeft = ({ style, ...props }) => <View style={[style, styles.left]} {...props} />

export default function PinnedGrid({ width, startX, top, head, onScroll, children }) {
  const grid = useRef(null)
  useLayoutEffect(() => {
    if (startX) grid.current.scrollTo({ x: startX, animated: false })
  }, [startX])
  return (
    <ScrollView
      ref={grid}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset)}
      style={styles.grid}
      contentContainerStyle={{ width }}
    >
      {top}
      <View style={styles.head}>{head}</View>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // The padding keeps a row that takes the focus from under the head.
  grid: { overflowX: 'auto', overflowAnchor: 'none', scrollPaddingTop: 96 },
  left: { position: 'sticky', left: 0 },
  head: { position: 'sticky', top: 0, zIndex: 1 },
})
