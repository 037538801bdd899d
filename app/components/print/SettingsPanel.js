import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { colors, space } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** The settings in `tabs`, by name, each short enough to use with the preview in sight. */
export default function SettingsPanel({ tabs, style }) {
  const [open, setOpen] = useState(Object.keys(tabs)[0])
  return (
    <View style={style}>
      <View role='tablist' style={styles.tabs}>
        {Object.keys(tabs).map(name => (
          <Touchable
            key={name}
            role='tab'
            label={name}
            aria-selected={name === open}
            onPress={() => setOpen(name)}
            style={[styles.tab, name === open && styles.openTab]}
          >
            <Text
              variant={name === open ? 'label' : 'small'}
              tone={name === open ? 'accent' : 'ink'}
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      <ScrollView key={open} role='tabpanel' aria-label={open} contentContainerStyle={styles.settings}>
        {tabs[open]}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colors.rule },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  openTab: { borderColor: colors.accent },
  settings: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.gap },
})
