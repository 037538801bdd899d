import { StyleSheet } from 'react-native'

import { size, space } from './tokens'

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.gap },
  // Keeps lines readable on a tablet.
  column: { width: '100%', maxWidth: size.readingWidth, alignSelf: 'center' },
})
