import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const Tile = ({ icon, label, onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.tile}>
    <Icon name={icon} size={20} tone='ink' />
    <Text variant='label' style={styles.label}>
      {label}
    </Text>
  </Touchable>
)

export default function EmptyLibrary() {
  const root = useStore()
  const { drafts, importing, shelf } = root
  const [adding, setAdding] = useState(false)
  const addSample = () => {
    setAdding(true)
    shelf.addSample().then(() => setAdding(false))
  }
  return (
    <EmptyState
      icon='book-open-page-variant-outline'
      title='No recipes yet'
      message='Write one down, cook it, change it. Every try is kept, so you can see what made it better.'
    >
      <Button title='New Recipe' icon='plus' variant='primary' onPress={() => drafts.open({})} />
      <View style={styles.tiles}>
        <Tile icon='content-paste' label='Paste a recipe' onPress={() => root.pasting.open()} />
        <Tile icon='tray-arrow-down' label='Import File' onPress={() => importing.pickAndImport()} />
      </View>
      <Button title='Try a sample recipe' variant='quiet' busy={adding} onPress={addSample} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.gap },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  label: { textAlign: 'center' },
})
