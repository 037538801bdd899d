import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import { colors, size } from '../../style/tokens'
import LeaveModeButton from '../core/LeaveModeButton'
import Screen from '../core/Screen'
import Preview from './Preview'
import PrintActions from './PrintActions'
import SettingsPanel from './SettingsPanel'

export default function PrintView({ document, revision }) {
  const { batches, printing } = useStore()
  const [scale, setScale] = useState(() => batches.scaleOf(document.id))
  const [isFullScreen, setFullScreen] = useState(false)
  const window = useWindowDimensions()
  const isWide = window.width >= size.tablet || window.width > window.height
  // Only the preview reads this as it renders, so a changed setting redraws nothing else.
  const pages = useMemo(() => printing.pagesOf(document, revision.id, scale), [printing, document, revision, scale])
  const leaveFullScreen = <LeaveModeButton icon='arrow-left' label='Back' onPress={() => setFullScreen(false)} />
  return (
    <Screen
      wide
      title='Print Layout'
      subtitle={`${revisionLabel(revision)} · ${revision.title}`}
      leading={isFullScreen ? leaveFullScreen : undefined}
      footer={!isFullScreen && <PrintActions pages={pages} />}
    >
      <View style={[layout.fill, isWide && styles.sideBySide]}>
        <Preview pages={pages} isFullScreen={isFullScreen} onFullScreen={setFullScreen} style={styles.preview} />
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
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  preview: { flex: 4 },
  below: { flex: 3 },
  beside: { width: 380, maxWidth: '55%', borderLeftWidth: 1, borderColor: colors.rule },
  hidden: { display: 'none' },
})
