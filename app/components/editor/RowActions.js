import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import IconButton from '../core/IconButton'
import MenuButton from '../core/MenuButton'
import { useWantedFocus } from './useWantedFocus'

const KINDS = [
  { kind: 'ingredient', label: 'Turn into an ingredient', icon: 'format-list-bulleted' },
  { kind: 'heading', label: 'Turn into a heading', icon: 'format-title' },
  { kind: 'step', label: 'Turn into a step', icon: 'format-list-numbered' },
]

export default observer(function RowActions({ row, name }) {
  const { form } = row
  const { pasting } = useStore()
  const others = KINDS.filter(({ kind }) => kind !== row.kind)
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
      <MenuButton
        label={`Change what ${name} is`}
        items={others.map(({ kind, ...item }) => ({ ...item, onPress: () => pasting.turn(row, kind) }))}
      />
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
