import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../domain'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import PreviewFrame from './PreviewFrame'

// The first shows a whole page, and the second about fills the width.
const ZOOMS = [0, 1, 1.5, 2.25, 3.4]

/** The pages, how many there are, where the settings had to give way, and the controls for looking closer. */
export default function Preview({ print, caption, isFullScreen, onFullScreen, style }) {
  const [level, setLevel] = useState(0)
  return (
    <View style={style}>
      <View style={styles.desk}>
        <PreviewFrame print={print} zoom={ZOOMS[level]} />
      </View>
      <View role='status'>
        {print.adjustments.length > 0 && (
          <Text variant='caption' maxFontSizeMultiplier={1.4} style={styles.adjustments}>
            {print.adjustments.join(' ')}
          </Text>
        )}
      </View>
      <View style={styles.bar}>
        <View style={layout.fill}>
          <Text variant='label' aria-live='polite' maxFontSizeMultiplier={1.4}>
            {countOf(print.pageCount, 'page')}
          </Text>
          <Text variant='caption' tone='muted' numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
        </View>
        <IconButton
          icon='magnify-minus-outline'
          label='Zoom out'
          disabled={level === 0}
          onPress={() => setLevel(level - 1)}
        />
        <IconButton
          icon='magnify-plus-outline'
          label='Zoom in'
          disabled={level === ZOOMS.length - 1}
          onPress={() => setLevel(level + 1)}
        />
        <IconButton
          icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
          label={isFullScreen ? 'Exit full screen' : 'Full screen'}
          onPress={() => onFullScreen(!isFullScreen)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: colors.rule },
  adjustments: { paddingHorizontal: space.lg, paddingVertical: space.xs, backgroundColor: colors.changedTint },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.surface,
  },
})
