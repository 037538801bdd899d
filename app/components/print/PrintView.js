import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { PAPERS, renderPrint } from '../../domain'
import { layout } from '../../style/layout'
import { colors, size } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Screen from '../core/Screen'
import Preview from './Preview'
import PrintActions from './PrintActions'
import SettingsPanel from './SettingsPanel'

export default observer(function PrintView({ document, revision }) {
  const { layout: settings, options, preset, isModified } = useStore().printing
  const [scale, setScale] = useState(1)
  const [isFullScreen, setFullScreen] = useState(false)
  const window = useWindowDimensions()
  const isWide = window.width >= size.tablet || window.width > window.height
  const print = useMemo(
    () => renderPrint(document, revision.id, settings, { ...options, scale }),
    [document, revision, settings, options, scale],
  )
  const leaveFullScreen = <IconButton icon='arrow-left' tone='ink' label='Back' onPress={() => setFullScreen(false)} />
  return (
    <Screen
      wide
      title='Print Layout'
      subtitle={`${print.label} · ${print.title}`}
      leading={isFullScreen ? leaveFullScreen : undefined}
      footer={!isFullScreen && <PrintActions print={print} />}
    >
      <View style={[layout.fill, isWide && styles.sideBySide]}>
        <Preview
          print={print}
          caption={`${PAPERS[settings.paper].name} · ${isModified ? 'Edited from ' : ''}${preset.name}`}
          isFullScreen={isFullScreen}
          onFullScreen={setFullScreen}
          style={styles.preview}
        />
        <SettingsPanel
          document={document}
          revision={revision}
          scale={scale}
          onScale={setScale}
          style={[isWide ? styles.beside : styles.below, isFullScreen && styles.hidden]}
        />
      </View>
    </Screen>
  )
})

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  preview: { flex: 4 },
  below: { flex: 3 },
  beside: { width: 380, maxWidth: '55%', borderLeftWidth: 1, borderColor: colors.rule },
  hidden: { display: 'none' },
})
