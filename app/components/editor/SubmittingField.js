import { Platform, StyleSheet } from 'react-native'

import Field from '../core/Field'

/** A Field that Return submits with the keyboard left up, even a `multiline` one, which grows with its text. */
export default function SubmittingField({ multiline = false, inputStyle, ...props }) {
  return (
    <Field
      multiline={multiline}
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
