import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { space } from '../../style/tokens'
import Icon from './Icon'
import IconButton from './IconButton'
import Sheet from './Sheet'
import Text from './Text'
import Touchable from './Touchable'

/** Three dots that open `items` of `{ label, icon, onPress, danger?, disabled? }` within a thumb's reach. */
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
            <Touchable
              key={item.label}
              label={item.label}
              disabled={item.disabled}
              onPress={() => choose(item)}
              style={styles.item}
            >
              <Icon name={item.icon} tone={item.danger ? 'error' : 'muted'} />
              <Text tone={item.danger ? 'error' : 'ink'} style={styles.label}>
                {item.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  label: { flex: 1 },
})
