import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { describePhoto } from '../../domain/photos'
import { sayCount } from '../../domain/words'
import { colors, radius } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import Photo from './Photo'

const SIDE = 68

/**
 * Small copies of `photos`, each of which opens the viewer. Past `most`, the last place counts
 * the rest. Inside another control it `isStill`, and that control says how many there are.
 */
export default function PhotoStrip({ document, photos, most = 4, isStill, style }) {
  const { navigator, services } = useStore()
  if (!photos.length) return null
  const shown = photos.length > most ? photos.slice(0, most - 1) : photos
  const rest = photos.length - shown.length
  const Tile = isStill ? View : Touchable
  const opening = ({ id, sessionId }, label) =>
    !isStill && {
      label,
      onPress: () => navigator.navigate('Photos', { recipeId: document.id, sessionId, photoId: id }),
    }
  return (
    <View style={[styles.strip, style]}>
      {shown.map((photo, at) => (
        <Tile key={at} {...opening(photo, describePhoto(document, photo, services.device))}>
          <Photo hash={photo.hash} style={styles.tile} />
        </Tile>
      ))}
      {rest > 0 && (
        <Tile {...opening(photos[shown.length], sayCount(rest, 'more photo'))} style={[styles.tile, styles.more]}>
          <Text variant='strong' maxFontSizeMultiplier={1.5}>
            +{rest}
          </Text>
        </Tile>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  tile: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  more: { backgroundColor: colors.rule },
})
