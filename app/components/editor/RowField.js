import { observer } from 'mobx-react-lite'
import { Platform, StyleSheet } from 'react-native'

import Field from '../core/Field'
import { useWantedFocus } from './useWantedFocus'

/** A field of a draft's row. */
export default observer(function RowField({ row, field, inputStyle, ...props }) {
  const { form } = row
  return (
    <Field
      ref={useWantedFocus(row, field)}
      value={row.text(field)}
      error={row.problems[field]}
      onChangeText={text => form.type(row, field, text)}
      onFocus={() => form.activate(row)}
      onSubmitEditing={() => form.advance(row, field)}
      submitBehavior='submit'
      // react-native-web knows no `submitBehavior`, and submits a multiline field only if it may blur it.
      blurOnSubmit={Platform.OS === 'web' ? Boolean(props.multiline) : undefined}
      enterKeyHint='next'
      autoComplete='off'
      scrollEnabled={props.multiline ? false : undefined}
      inputStyle={[props.multiline && styles.growing, inputStyle]}
      {...props}
    />
  )
})

const styles = StyleSheet.create({
  // A phone's multiline input grows with its text unasked.
  growing: Platform.select({ web: { fieldSizing: 'content' }, default: {} }),
})
