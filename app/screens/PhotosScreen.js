import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Stars from '../components/core/Stars'
import Tag from '../components/core/Tag'
import Text from '../components/core/Text'
import { describeCook } from '../components/notes/describeCook'
import { AddPhoto } from '../components/photos/CookPhotos'
import PhotoMenu from '../components/photos/PhotoMenu'
import PhotoStage, { PhotoSteps } from '../components/photos/PhotoStage'
import { useStore } from '../context/StoreContext'
import { findOpenSession } from '../domain/cooking'
import { isYours } from '../domain/files'
import { isFinished } from '../domain/history'
import { coverOf, findPhotoHolder, photosOf, photosOfCooks } from '../domain/photos'
import { layout } from '../style/layout'
import { space } from '../style/tokens'

export default function PhotosScreen({ route: { params } }) {
  return (
    <RecipeLoader recipeId={params.recipeId}>{document => <Photos document={document} {...params} />}</RecipeLoader>
  )
}

function Facts({ document, photo }) {
  const { device } = useStore().services
  const cook = photo.sessionId && findPhotoHolder(document, photo.sessionId)
  const whose = cook && (isFinished(cook) ? describeCook(document, cook, device).join(' · ') : 'Cooking now')
  return (
    <ScrollView tabIndex={0} style={styles.facts} contentContainerStyle={[styles.words, layout.column]}>
      {photo.caption !== '' && <Text>{photo.caption}</Text>}
      <View style={layout.wrap}>
        {coverOf(document)?.id === photo.id && <Tag title='Cover' icon='image-outline' highlighted />}
        <Text variant='small' tone='muted'>
          {whose || 'The recipe’s own'}
        </Text>
        {cook?.rating && <Stars rating={cook.rating} />}
      </View>
    </ScrollView>
  )
}

/** One cook's photos, or without a `sessionId` all of the recipe's. */
const Photos = observer(function Photos({ document, sessionId, photoId }) {
  const { photos: store } = useStore()
  const holder = findPhotoHolder(document, sessionId)
  const holders = [holder, !sessionId && findOpenSession(document)].filter(Boolean)
  const photos = [...holders.flatMap(photosOf), ...(sessionId ? [] : photosOfCooks(document.sessions))]
  // The view follows a photo that is moved, and stays at the place of one that is deleted.
  const [wanted, setWanted] = useState({ ...photos.find(({ id }) => id === photoId), at: 0 })
  const found = photos.findIndex(({ id, sessionId: cookId }) => id === wanted.id && cookId === wanted.sessionId)
  if (found >= 0 && found !== wanted.at) setWanted({ ...wanted, at: found })
  const at = found >= 0 ? found : Math.min(wanted.at, photos.length - 1)
  const onStep = to => setWanted({ ...photos[to], at: to })
  const onAdded = ([first]) => first && setWanted({ ...first, at: 0 })

  const canAdd = Boolean(holder) && (!sessionId || isYours(document, sessionId))
  const place = { recipeId: document.id, sessionId }
  if (!photos.length) {
    const message = sessionId
      ? undefined
      : 'Add a cover, or a handwritten card. The photos of each cooking session show here too.'
    const add = () => store.add(place).then(onAdded)
    return (
      <Screen title='Photos' subtitle={document.title} scroll>
        <EmptyState icon='camera-plus-outline' title='No photos' message={message}>
          {canAdd && <Button title='Add a photo' variant='primary' busy={store.isAddingTo(place)} onPress={add} />}
        </EmptyState>
      </Screen>
    )
  }
  const actions = (
    <>
      {canAdd && <AddPhoto document={document} sessionId={sessionId} onAdded={onAdded} />}
      <PhotoMenu document={document} photo={photos[at]} />
    </>
  )
  return (
    <Screen title='Photos' subtitle={document.title} actions={actions} wide>
      <PhotoStage {...{ document, photos, at, onStep }} style={layout.fill} />
      <Facts document={document} photo={photos[at]} />
      <View style={layout.column}>
        <PhotoSteps count={photos.length} at={at} onStep={onStep} />
      </View>
    </Screen>
  )
})

const styles = StyleSheet.create({
  facts: { flexGrow: 0, maxHeight: '30%' },
  words: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.gap },
})
