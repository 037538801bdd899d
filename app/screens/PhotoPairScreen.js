import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import ChangeList from '../components/compare/ChangeList'
import EmptyState from '../components/core/EmptyState'
import Notice from '../components/core/Notice'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Stars from '../components/core/Stars'
import Text from '../components/core/Text'
import PhotoStage, { PhotoSteps } from '../components/photos/PhotoStage'
import { useStore } from '../context/StoreContext'
import { choosePair } from '../domain/compare'
import { cookedAt, revisionLabel } from '../domain/history'
import { findPhotoHolder, photosOfTry } from '../domain/photos'
import { formatDate } from '../domain/words'
import { layout } from '../style/layout'
import { colors, space } from '../style/tokens'

export default function PhotoPairScreen({ route }) {
  const { recipeId, ...ids } = route.params
  function renderDocument(document) {
    const pair = choosePair(document, ids)
    return (
      <Screen title='Side by side' subtitle={document.title} wide>
        {pair ? (
          <Pair document={document} {...pair} />
        ) : (
          <EmptyState icon='image-outline' title='Only one try so far' />
        )}
      </Screen>
    )
  }
  return <RecipeLoader recipeId={recipeId}>{renderDocument}</RecipeLoader>
}

function Side({ document, revision, height }) {
  const { locale } = useStore().services.device
  const [chosen, onStep] = useState(0)
  const photos = photosOfTry(document, revision.id)
  const at = Math.min(chosen, photos.length - 1)
  const label = revisionLabel(revision)
  const cook = photos[at] && findPhotoHolder(document, photos[at].sessionId)
  return (
    <View role='group' aria-label={label} style={styles.side}>
      {cook ? (
        <PhotoStage {...{ document, photos, at, onStep }} fills style={{ height }} />
      ) : (
        <View style={[styles.none, { height }]}>
          <Text tone='muted'>No photo</Text>
        </View>
      )}
      <View style={styles.words}>
        <View style={layout.wrap}>
          <Text variant='strong'>{label}</Text>
          {cook?.rating && <Stars rating={cook.rating} size={14} />}
        </View>
        {cook && (
          <Text variant='small' tone='muted'>
            {[formatDate(cookedAt(cook), locale), photos[at].caption].filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      <PhotoSteps count={photos.length} at={at} onStep={onStep} of={` of ${label}`} />
    </View>
  )
}

/** Two tries' photos, over what Compare finds between them. */
const Pair = observer(function Pair({ document, left, right }) {
  const root = useStore()
  const store = useMemo(() => root.openComparison(document, { left, right }), [root, document, left, right])
  const window = useWindowDimensions()
  const height = Math.round(Math.min(window.width * 0.75, window.height * 0.55))
  return (
    <ScrollView tabIndex={0}>
      <View style={styles.sides}>
        <Side document={document} revision={left} height={height} />
        <Side document={document} revision={right} height={height} />
      </View>
      <View style={[styles.changes, layout.column]}>
        <Text variant='heading' role='heading' aria-level={2}>
          {store.changes.length ? `From ${revisionLabel(left)} to ${revisionLabel(right)}` : 'Nothing differs'}
        </Text>
        {store.notes.length > 0 && <Notice message={store.notes.join('\n')} />}
        <ChangeList comparison={store.comparison} />
      </View>
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: 2, backgroundColor: colors.surface },
  side: { flex: 1, minWidth: 0 },
  none: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
  words: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  changes: { gap: space.sm, padding: space.md },
})
