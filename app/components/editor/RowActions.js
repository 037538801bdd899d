import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import IconButton from '../core/IconButton'
import { useWantedFocus } from './useWantedFocus'

export default observer(function RowActions({ row, name }) {
  const { form } = row
  return (
    <View style={styles.actions}>
      <IconButton
        ref={useWantedFocus(row, 'up')}
        icon='arrow-up'
        label={`Move ${name} up`}
        disabled={row.isFirst}
        onPress={() => form.move(row, -1)}
      />
      <IconButton
        ref={useWantedFocus(row, 'down')}
        icon='arrow-down'
        label={`Move ${name} down`}
        disabled={row.isLast}
        onPress={() => form.move(row, 1)}
      />
      <IconButton icon='plus' label={`Insert below ${name}`} onPress={() => form.add(row.list, { above: row })} />
      {row.kind !== 'heading' && (
        <IconButton icon='format-title' label={`Add a heading over ${name}`} onPress={() => form.addHeadingOver(row)} />
      )}
      <IconButton
        icon='trash-can-outline'
        label={`Delete ${name}`}
        onPress={() => form.delete(row)}
        style={styles.delete}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', width: '100%' },
  delete: { marginLeft: 'auto' },
})
