import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { countOf, formatDate } from '../../domain/text'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipeMenu from './RecipeMenu'
import SwipeToDelete from './SwipeToDelete'

export default memo(function RecipeCard({ summary }) {
  const { cooking, navigator, services, shelf } = useStore()
  const { locale } = services.device
  const { id: recipeId, title, revisionCount, updatedAt, lastCookedAt, awaitingNotes } = summary
  const revised = `${countOf(revisionCount, 'revision')} · Updated ${formatDate(updatedAt, locale)}`
  const cooked = lastCookedAt ? `Last cooked ${formatDate(lastCookedAt, locale)}` : 'Not cooked yet'
  const waiting = awaitingNotes.length
  const openNotes = () =>
    navigator.navigate('Notes', { recipeId, ...(waiting === 1 && { sessionId: awaitingNotes[0].sessionId }) })

  return (
    <View style={styles.slot}>
      <SwipeToDelete onDelete={() => shelf.remove(summary)}>
        {swiping => (
          <View style={styles.card}>
            <View style={styles.top}>
              <Touchable
                label={`${title}, ${revised}, ${cooked}`}
                onPress={() => swiping || navigator.navigate('Recipe', { recipeId })}
                style={styles.words}
              >
                <Text variant='heading' numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                <Text variant='small' tone='muted'>
                  {revised}
                </Text>
                <Text variant='small' tone='muted'>
                  {cooked}
                </Text>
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
                title={waiting === 1 ? 'Add notes' : `Add notes for ${waiting} cooks`}
                label={`Add notes on ${title}, ${countOf(waiting, 'cook')} waiting`}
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
  title: { marginBottom: 2 },
  menu: { margin: space.xs },
  badge: {
    justifyContent: 'flex-start',
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.rule,
    borderRadius: 0,
  },
})
