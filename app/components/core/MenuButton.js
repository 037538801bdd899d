import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, space } from '../../style/tokens'
import Icon from './Icon'
import IconButton from './IconButton'
import Sheet from './Sheet'
import Text from './Text'
import Touchable from './Touchable'

/**
 * Three dots that open `items` of `{ label, icon, onPress, danger?, disabled?, heading? }` within a thumb's reach.
 * An item with a `heading` starts a new part of the menu.
 */
export default function MenuButton({ label, title = label, items, style }) {
  const [open, setOpen] = useState(false)
  const choose = item => {
    setOpen(false)
    item.onPress()
  }
  return (
    <>
      <IconButton
        icon='dots-vertical'
        label={label}
        aria-haspopup='dialog'
        onPress={() => setOpen(true)}
        style={style}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <View>
          {items.map(item => (
            <View key={item.label}>
              {item.heading && (
                <Text variant='label' tone='muted' style={styles.heading}>
                  {item.heading}
                </Text>
              )}
              <Touchable label={item.label} disabled={item.disabled} onPress={() => choose(item)} style={styles.item}>
                <Icon name={item.icon} tone={item.danger ? 'error' : 'muted'} />
                <Text tone={item.danger ? 'error' : 'ink'} style={styles.label}>
                  {item.label}
                </Text>
              </Touchable>
            </View>
          ))}
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  heading: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.rule },
  label: { flex: 1 },
})
