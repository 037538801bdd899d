import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { colors, space } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import PageSettings from './PageSettings'
import PresetSettings from './PresetSettings'
import ScaleSettings from './ScaleSettings'
import ShowSettings from './ShowSettings'
import TextSettings from './TextSettings'

const TABS = {
  Presets: PresetSettings,
  Page: PageSettings,
  Text: TextSettings,
  Show: ShowSettings,
  Scale: ScaleSettings,
}

/** The settings in tabs, each short enough to use with the preview in sight. Other props reach the open tab. */
export default function SettingsPanel({ style, ...props }) {
  const [open, setOpen] = useState('Presets')
  const Settings = TABS[open]
  return (
    <View style={style}>
      <View role='tablist' style={styles.tabs}>
        {Object.keys(TABS).map(name => (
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
        <Settings {...props} />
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
