import { createContext, use, useState } from 'react'
import { Animated, ScrollView, View } from 'react-native'

const ScrollContext = createContext(null)

/** Keeps its children in sight while the grid scrolls sideways. A control in it needs `WHILE_PINNED`. */
export function PinnedLeft({ style, ...props }) {
  return <Animated.View style={[style, { transform: [{ translateX: use(ScrollContext) }] }]} {...props} />
}

/**
 * Scrolls both ways over content that is `width` wide, from `startX` on. The `top` scrolls away, the `head` stays in sight, and
 * `onScroll` hears how far it has moved, as `{ x }`, `{ y }` or both.
 */
export default function PinnedGrid({ width, startX, top, head, onScroll, children }) {
  const [scrollX] = useState(() => new Animated.Value(startX))
  const onScrollX = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }) => onScroll({ x: nativeEvent.contentOffset.x }),
  })
  return (
    <ScrollContext value={scrollX}>
      <Animated.ScrollView
        horizontal
        contentOffset={{ x: startX, y: 0 }}
        bounces={false}
        scrollEventThrottle={1}
        onScroll={onScrollX}
      >
        <ScrollView
          nestedScrollEnabled
          stickyHeaderIndices={[1]}
          onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
          style={{ width }}
        >
          <View>{top}</View>
          <View>{head}</View>
          <View>{children}</View>
        </ScrollView>
      </Animated.ScrollView>
    </ScrollContext>
  )
}
