import { useEffect, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { clip } from '../../domain/words'
import { space } from '../../style/tokens'
import Chip from '../core/Chip'

const LONGEST_NAME = 26

/** One choice among `options` of `{ value, label }`, in a row that scrolls to keep the chosen one in sight. */
export default function LineChips({ label, options, value, onChange }) {
  const row = useRef(null)
  const places = useRef(new Map())
  const reveal = chosen =>
    row.current?.scrollTo({ x: Math.max(0, (places.current.get(chosen) ?? 0) - 64), animated: false })
  useEffect(() => {
    reveal(value)
  }, [value])
  const place = (option, { nativeEvent }) => {
    places.current.set(option.value, nativeEvent.layout.x)
    if (option.value === value) reveal(value)
  }
  return (
    <ScrollView
      ref={row}
      horizontal
      role='radiogroup'
      aria-label={label}
      keyboardShouldPersistTaps='handled'
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role='radio'
          title={clip(option.label, LONGEST_NAME)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={event => place(option, event)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 1 },
  chips: { alignItems: 'center', gap: space.sm },
})
