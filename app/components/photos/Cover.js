import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { coverOf, describePhoto } from '../../domain/photos'
import { radius } from '../../style/tokens'
import Touchable from '../core/Touchable'
import Photo from './Photo'

/** The recipe's cover, which leads to all its photos. It is low, to leave the first ingredients in sight. */
export default function Cover({ document }) {
  const { navigator, services } = useStore()
  const cover = coverOf(document)
  if (!cover) return null
  return (
    <Touchable
      label={`Cover: ${describePhoto(document, cover, services.device)}`}
      onPress={() => navigator.navigate('Photos', { recipeId: document.id, photoId: cover.id })}
    >
      <Photo hash={cover.hash} isSmall={false} style={styles.cover} />
    </Touchable>
  )
}

const styles = StyleSheet.create({ cover: { width: '100%', aspectRatio: 2.1, borderRadius: radius.card } })
