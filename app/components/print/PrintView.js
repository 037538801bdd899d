import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, size } from '../../style/tokens'
import LeaveModeButton from '../core/LeaveModeButton'
import Screen from '../core/Screen'
import Preview from './Preview'
import PrintActions from './PrintActions'
import SettingsPanel from './SettingsPanel'

/**
 * The Print Layout screen for any printed thing. `pages` is a box whose `get()` gives a laid-out print, with a `progress`
 * while it is unfinished; `printing` holds the settings; and `tabs` are the settings' panels by name. A `notice` stands above it all.
 */
export default function PrintView({ subtitle, printing, pages, tabs, notice }) {
  const [isFullScreen, setFullScreen] = useState(false)
  const window = useWindowDimensions()
  const isWide = window.width >= size.tablet || window.width > window.height
  const leaveFullScreen = <LeaveModeButton icon='arrow-left' label='Back' onPress={() => setFullScreen(false)} />
  return (
    <Screen
      wide
      title='Print Layout'
      subtitle={subtitle}
      leading={isFullScreen ? leaveFullScreen : undefined}
      footer={!isFullScreen && <PrintActions printing={printing} pages={pages} />}
    >
      {!isFullScreen && notice}
      <View style={[layout.fill, isWide && styles.sideBySide]}>
        <Preview
          printing={printing}
          pages={pages}
          isFullScreen={isFullScreen}
          onFullScreen={setFullScreen}
          style={styles.preview}
        />
        <SettingsPanel tabs={tabs} style={[isWide ? styles.beside : styles.below, isFullScreen && styles.hidden]} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  preview: { flex: 4 },
  below: { flex: 3 },
  beside: { width: 380, maxWidth: '55%', borderLeftWidth: 1, borderColor: colors.rule },
  hidden: { display: 'none' },
})
