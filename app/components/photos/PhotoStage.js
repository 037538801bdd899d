import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit'

import { useStore } from '../../context/StoreContext'
import { describePhoto } from '../../domain/photos'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Photo from './Photo'

const CLOSE_UP = 2.5
const SWIPES = { left: 1, right: -1 }

/** The least size of this shape that leaves none of the `box` bare. */
function filling(ratio, box) {
  const width = Math.max(box.width, box.height * ratio)
  return { width, height: width / ratio }
}

/**
 * The photo `at` a place among `photos`, to pinch, drag and double-tap, with a way to the others. It is seen whole,
 * unless it `fills` the stage and is dragged to show its edges.
 */
export default function PhotoStage({ document, photos, at, onStep, fills, style }) {
  const { device } = useStore().services
  const [box, setBox] = useState(null)
  const zoom = useRef(null)
  const photo = photos[at]
  const label = describePhoto(document, photo, device)
  const toggleZoom = () => (zoom.current.getState().scale > 1 ? zoom.current.reset() : zoom.current.zoom(CLOSE_UP))
  const swipe = way => photos[at + SWIPES[way]] && onStep(at + SWIPES[way])
  return (
    <View style={[styles.stage, style]} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      {box?.width > 0 && (
        <>
          <ResumableZoom key={`${photo.hash} ${box.width}`} ref={zoom} onSwipe={swipe} style={styles.zoom}>
            <Photo
              hash={photo.hash}
              label={label}
              isSmall={false}
              style={(fills ? filling : fitContainer)(photo.width / photo.height, box)}
            />
          </ResumableZoom>
          <IconButton
            icon='magnify-plus-outline'
            tone='onAccent'
            label={`Zoom: ${label}`}
            onPress={toggleZoom}
            style={styles.lens}
          />
        </>
      )}
    </View>
  )
}

/** "2 of 5" between two arrows. `of` tells one pair of arrows from another. */
export function PhotoSteps({ count, at, onStep, of = '' }) {
  if (count < 2) return null
  const arrow = (icon, word, to) => (
    <IconButton icon={icon} tone='ink' label={`${word} photo${of}`} onPress={() => onStep((to + count) % count)} />
  )
  return (
    <View style={styles.steps}>
      {arrow('chevron-left', 'Previous', at - 1)}
      <Text variant='small' tone='muted' role='status' style={[layout.fill, styles.count]}>
        {`${at + 1} of ${count}`}
      </Text>
      {arrow('chevron-right', 'Next', at + 1)}
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: colors.ink },
  zoom: { position: 'absolute', inset: 0 },
  lens: { position: 'absolute', right: space.xs, bottom: space.xs, backgroundColor: colors.scrim },
  steps: { flexDirection: 'row', alignItems: 'center' },
  count: { textAlign: 'center' },
})
