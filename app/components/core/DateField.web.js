import { StyleSheet, unstable_createElement as createElement } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { calendarDay } from '../../domain/words'
import Field, { InputContext } from './Field'

// react-native-web's TextInput has no date type.
const DateInput = ({ accessibilityHint, placeholderTextColor, selectionColor, ...props }) =>
  createElement('input', { ...props, type: 'date' })

/** The browser's own date box. While it is half filled in, the day is "". */
export default function DateField({ onChange, ...props }) {
  const { now } = useStore().services
  return (
    <InputContext value={DateInput}>
      <Field
        {...props}
        max={calendarDay(now())}
        onChange={event => onChange(event.target.value)}
        inputStyle={styles.input}
      />
    </InputContext>
  )
}

const styles = StyleSheet.create({ input: { boxSizing: 'border-box', borderStyle: 'solid', width: '100%' } })
