import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { searchHits } from '../../domain/library'
import { clip, formatDate, sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import Stars, { ratingLabel } from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import Photo from '../photos/Photo'
import RecipeMenu from './RecipeMenu'
import SwipeToDelete from './SwipeToDelete'

const COVER = 72
const MOST_HITS = 3
const LONGEST_HIT = 40

const tagsFor = ({ tags, variants, ingredients, isInNotes, isInIdeas }) =>
  [
    ...tags.map(tag => ({ title: tag, icon: 'tag-outline' })),
    ...variants.map(({ name }) => ({ title: name, icon: 'source-branch' })),
    ...ingredients.map(name => ({ title: name })),
    ...(isInNotes ? [{ title: 'In the notes', icon: 'note-text-outline' }] : []),
    ...(isInIdeas ? [{ title: 'In the ideas', icon: 'lightbulb-outline' }] : []),
  ]
    .slice(0, MOST_HITS)
    .map(hit => ({ ...hit, title: clip(hit.title, LONGEST_HIT) }))

/** A recipe that the search found by one variant's name opens on that variant. */
export default memo(function RecipeCard({ summary, query }) {
  const { cooking, navigator, services, shelf } = useStore()
  const { locale, decimalMark } = services.device
  const { id: recipeId, title, revisionCount, updatedAt, lastCookedAt, rating, awaitingNotes } = summary
  const revised = `${sayCount(revisionCount, 'revision')} · Updated ${formatDate(updatedAt, locale)}`
  const cooked = lastCookedAt ? `Last cooked ${formatDate(lastCookedAt, locale)}` : 'Not cooked yet'
  const ratedAs = rating?.isKeeper ? 'Favourite' : 'Best'
  const hits = searchHits(summary, query)
  const found = tagsFor(hits)
  const label = [
    title,
    revised,
    cooked,
    rating && `${ratedAs} ${ratingLabel(rating.average, decimalMark)}`,
    summary.cover && 'With a photo',
    ...found.map(hit => hit.title),
  ]
  const open = () =>
    shelf.open({ recipeId, ...(hits.variants.length === 1 && { revisionId: hits.variants[0].revisionId }) })
  const waiting = awaitingNotes.length
  const openNotes = () =>
    navigator.navigate(waiting === 1 && awaitingNotes[0].isBake ? 'Taste' : 'Notes', {
      recipeId,
      ...(waiting === 1 && { sessionId: awaitingNotes[0].sessionId }),
    })

  return (
    <View style={styles.slot}>
      <SwipeToDelete onDelete={() => shelf.remove(summary)}>
        {swiping => (
          <View style={styles.card}>
            <View style={styles.top}>
              <Touchable
                label={label.filter(Boolean).join(', ')}
                onPress={() => swiping || open()}
                style={[styles.words, summary.cover && styles.besideCover]}
              >
                {summary.cover && <Photo hash={summary.cover} style={styles.cover} />}
                <Text variant='heading' numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                <Text variant='small' tone='muted'>
                  {revised}
                </Text>
                <Text variant='small' tone='muted'>
                  {cooked}
                </Text>
                {(rating || found.length > 0) && (
                  <View style={[layout.wrap, styles.marks]}>
                    {rating && <Stars rating={rating.average} size={14} />}
                    {rating && (
                      <Text variant='caption' tone='muted'>
                        {ratedAs}
                      </Text>
                    )}
                    {found.map((hit, index) => (
                      <Tag key={index} {...hit} />
                    ))}
                  </View>
                )}
              </Touchable>
              <RecipeMenu recipe={summary} style={styles.menu} />
            </View>
            {summary.cookingSince && (
              <Button
                variant='quiet'
                icon='pot-steam-outline'
                title='Cooking now'
                label={`Cooking now: go back to ${title}`}
                onPress={() => cooking.resume(recipeId)}
                style={styles.badge}
              />
            )}
            {waiting > 0 && (
              <Button
                variant='quiet'
                icon='note-edit-outline'
                title={waiting === 1 ? 'Add notes' : `Add notes for ${waiting} sessions`}
                label={`Add notes on ${title}, ${sayCount(waiting, 'session')} waiting`}
                onPress={openNotes}
                style={styles.badge}
              />
            )}
          </View>
        )}
      </SwipeToDelete>
    </View>
  )
})

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.lg, paddingBottom: space.gap },
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, paddingLeft: space.lg, paddingVertical: space.md },
  besideCover: { minHeight: COVER + 2 * space.md, paddingLeft: COVER + 2 * space.md },
  cover: { position: 'absolute', top: space.md, left: space.md, width: COVER, height: COVER, borderRadius: space.sm },
  title: { marginBottom: 2 },
  marks: { gap: 6, marginTop: space.xs },
  menu: { margin: space.xs },
  badge: {
    justifyContent: 'flex-start',
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.rule,
    borderRadius: 0,
  },
})
