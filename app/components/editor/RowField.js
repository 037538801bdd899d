import { observer } from 'mobx-react-lite'

import SubmittingField from './SubmittingField'
import { useWantedFocus } from './useWantedFocus'

/** One field of a draft's row. */
export default observer(function RowField({ row, field, ...props }) {
  const { form } = row
  return (
    <SubmittingField
      ref={useWantedFocus(row, field)}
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
