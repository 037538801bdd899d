import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { Platform, StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import SubmittingField from './SubmittingField'
import { useWantedFocus } from './useWantedFocus'

/** One field of a draft's row. */
export default observer(function RowField({ row, field, inputStyle, ...props }) {
  const { form } = row
  const { pasting } = useStore()
  // Android shows no keyboard for a field that is focused before its screen is up.
  const [autoFocus] = useState(() => Platform.OS === 'android' && row.wantedField === field)
  // A long text scrolls within its box while it has an error, so that the error below it stays in sight.
  const isHeld = Boolean(props.multiline && row.problems[field])
  return (
    <SubmittingField
      ref={useWantedFocus(row, field)}
      autoFocus={autoFocus}
      value={row.text(field)}
      error={row.problems[field]}
      onChangeText={text => pasting.type(row, field, text)}
      onFocus={() => form.activate(row)}
      onSubmitEditing={() => form.advance(row, field)}
      enterKeyHint='next'
      // On iOS a multiline input that can scroll takes drags meant for the list.
      scrollEnabled={!props.multiline || isHeld}
      inputStyle={[inputStyle, isHeld && styles.held]}
      {...props}
    />
  )
})

const styles = StyleSheet.create({ held: { maxHeight: 136 } })
