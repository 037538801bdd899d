import { useImperativeHandle, useRef } from 'react'
import { Platform, StyleSheet } from 'react-native'

import Field from '../core/Field'

// On Android `selectTextOnFocus` selects again at the next layout, and on web it selects after a timer. Either can come
// after the first key, so that the second wipes it out.
const selectAll = Platform.select({
  android: (input, text) => input.setSelection(0, text.length),
  web: input => input.select(),
})

/** A Field that Return submits with the keyboard left up, even a `multiline` one, which grows with its text. */
export default function SubmittingField({ ref, multiline = false, selectTextOnFocus, onFocus, inputStyle, ...props }) {
  const input = useRef(null)
  useImperativeHandle(ref, () => input.current)
  const handleFocus = () => {
    if (selectTextOnFocus) selectAll?.(input.current, props.value)
    onFocus?.()
  }
  return (
    <Field
      ref={input}
      multiline={multiline}
      selectTextOnFocus={selectTextOnFocus && !selectAll}
      onFocus={handleFocus}
      submitBehavior='submit'
      // react-native-web knows no `submitBehavior`, and submits a multiline field only if it may blur it.
      blurOnSubmit={Platform.OS === 'web' ? multiline : undefined}
      autoComplete='off'
      inputStyle={[multiline && styles.growing, inputStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  // A phone's multiline input grows unasked.
  growing: Platform.select({ web: { fieldSizing: 'content' }, default: {} }),
})
