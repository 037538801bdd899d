import { observer } from 'mobx-react-lite'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { photosOf } from '../../domain/photos'
import { colors } from '../../style/tokens'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import PhotoStrip from './PhotoStrip'

/** The camera button of a cook, or without a `sessionId` of the recipe. */
export const AddPhoto = observer(function AddPhoto({ document, sessionId, onAdded }) {
  const { photos } = useStore()
  const place = { recipeId: document.id, sessionId }
  const isBusy = photos.isAddingTo(place)
  return (
    <Touchable
      label='Add a photo'
      aria-busy={isBusy}
      onPress={() => photos.add(place).then(onAdded)}
      style={styles.button}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon name='camera-plus-outline' size={24} />}
    </Touchable>
  )
})

/** Nothing for a cook that has none. */
export const CookPhotos = ({ session, ...props }) =>
  photosOf(session).length > 0 && <PhotoStrip photos={photosOf(session)} {...props} />

const styles = StyleSheet.create({ button: { alignItems: 'center' } })
