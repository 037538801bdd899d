import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { Platform } from 'react-native'

import SubmittingField from './SubmittingField'
import { useWantedFocus } from './useWantedFocus'

/** One field of a draft's row. */
export default observer(function RowField({ row, field, ...props }) {
  const { form } = row
  // Android shows no keyboard for a field that is focused before its screen is up.
  const [autoFocus] = useState(() => Platform.OS === 'android' && row.wantedField === field)
  return (
    <SubmittingField
      ref={useWantedFocus(row, field)}
      autoFocus={autoFocus}
      value={row.text(field)}
      error={row.problems[field]}
      onChangeText={text => form.type(row, field, text)}
      onFocus={() => form.activate(row)}
      onSubmitEditing={() => form.advance(row, field)}
      enterKeyHint='next'
      // On iOS a multiline input that can scroll takes drags meant for the list.
      scrollEnabled={!props.multiline}
      {...props}
    />
  )
})
