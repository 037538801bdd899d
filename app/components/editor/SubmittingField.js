import { useEffect, useImperativeHandle, useRef } from 'react'
import { Platform, StyleSheet } from 'react-native'

import Field from '../core/Field'

// On Android `selectTextOnFocus` selects again at the next layout, and on web it selects after a timer. Either can come
// after the first key, so that the second wipes it out.
const selectAll = Platform.select({
  android: (input, text) => input.setSelection(0, text.length),
  web: input => input.select(),
})

/**
 * A Field that Return submits with the keyboard left up, even a `multiline` one, which grows with its text. A one-line
 * field that `takesLines` passes pasted lines to `onChangeText` with their breaks.
 */
export default function SubmittingField({
  ref,
  takesLines,
  multiline = false,
  selectTextOnFocus,
  onFocus,
  inputStyle,
  ...props
}) {
  const input = useRef(null)
  useImperativeHandle(ref, () => input.current)
  const { onChangeText } = props
  // A browser's one-line box would run pasted lines together.
  useEffect(() => {
    if (Platform.OS !== 'web' || multiline || !takesLines) return undefined
    const box = input.current
    const keepLines = event => {
      const text = event.clipboardData.getData('text').trim()
      if (!text.includes('\n')) return
      event.preventDefault()
      onChangeText(text)
    }
    box.addEventListener('paste', keepLines)
    return () => box.removeEventListener('paste', keepLines)
  }, [multiline, onChangeText, takesLines])
  const handleFocus = () => {
    if (selectTextOnFocus) selectAll?.(input.current, props.value)
    onFocus?.()
  }
  return (
    <Field
      ref={input}
      // So would iOS's.
      multiline={multiline || Boolean(takesLines && Platform.OS === 'ios')}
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
