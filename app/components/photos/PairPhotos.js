import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { revisionLabel } from '../../domain/history'
import { photosOfTry } from '../../domain/photos'
import { sayCount } from '../../domain/words'
import { colors, radius, space } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import Photo from './Photo'

/** A photo of each side of a comparison, as one control that opens them large. Nothing if neither has any. */
export default function PairPhotos({ document, pair: { left, right } }) {
  const { navigator } = useStore()
  const sides = [left, right].map(revision => ({ revision, photos: photosOfTry(document, revision.id) }))
  if (sides.every(({ photos }) => !photos.length)) return null
  const counts = sides.map(
    ({ revision, photos }) => `${sayCount(photos.length, 'photo')} of ${revisionLabel(revision)}`,
  )
  return (
    <Touchable
      label={`Photos side by side: ${counts.join(', ')}`}
      onPress={() => navigator.navigate('PhotoPair', { recipeId: document.id, leftId: left.id, rightId: right.id })}
      style={styles.pair}
    >
      {sides.map(({ photos: [first] }, at) =>
        first ? (
          <Photo key={at} hash={first.hash} isSmall={false} style={styles.side} />
        ) : (
          <View key={at} style={[styles.side, styles.none]}>
            <Text variant='small' tone='muted'>
              No photo
            </Text>
          </View>
        ),
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md, paddingBottom: space.md },
  side: { flex: 1, aspectRatio: 1.6, borderRadius: radius.button },
  none: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
})
