import { useImperativeHandle, useRef } from 'react'
import { Platform, StyleSheet } from 'react-native'

import Field from '../core/Field'

/** A Field that Return submits with the keyboard left up, even a `multiline` one, which grows with its text. */
export default function SubmittingField({ ref, multiline = false, selectTextOnFocus, onFocus, inputStyle, ...props }) {
  const input = useRef(null)
  useImperativeHandle(ref, () => input.current)
  // Android's own `selectTextOnFocus` selects again at the next layout, so the next key would wipe what was typed.
  const selectsByHand = Platform.OS === 'android'
  const handleFocus = () => {
    if (selectTextOnFocus && selectsByHand) input.current.setSelection(0, props.value.length)
    onFocus?.()
  }
  return (
    <Field
      ref={input}
      multiline={multiline}
      selectTextOnFocus={selectTextOnFocus && !selectsByHand}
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
