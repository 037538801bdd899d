import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { colors, space } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Adjustments from './Adjustments'
import PageCount from './PageCount'
import PreviewFrame from './PreviewFrame'

// The first shows a whole page, and the second about fills the width.
const ZOOMS = [0, 1, 1.5, 2.25, 3.4]
const ROOM_FOR_WARNINGS = 720

/** The pages, what there is to say about them, and the controls for looking closer. */
export default function Preview({ printing, pages, isFullScreen, onFullScreen, style }) {
  const [level, setLevel] = useState(0)
  const isShort = useWindowDimensions().height < ROOM_FOR_WARNINGS && !isFullScreen
  return (
    <View style={style}>
      <View style={styles.desk}>
        <PreviewFrame pages={pages} zoom={ZOOMS[level]} />
      </View>
      {!isShort && <Adjustments pages={pages} />}
      <View style={styles.bar}>
        <PageCount printing={printing} pages={pages} />
        {isShort && <Adjustments pages={pages} isButton />}
        {level > 0 && <IconButton icon='magnify-minus-outline' label='Zoom out' onPress={() => setLevel(level - 1)} />}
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
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.surface,
  },
})
