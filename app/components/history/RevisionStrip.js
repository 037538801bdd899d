import { useEffect, useMemo, useRef } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { describeChanges } from '../../domain/compare'
import {
  findHomeLine,
  findLine,
  findRevision,
  isCurrent,
  isKeeper,
  isSummaryEdited,
  isTryPutAway,
  revisionLabel,
  revisionName,
  revisionSummary,
  tallyForTry,
} from '../../domain/history'
import { formatDate, sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import Icon from '../core/Icon'
import Stars, { ratingLabel } from '../core/Stars'
import Tag from '../core/Tag'
import { useReducedMotion } from '../core/motion'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const CARD_WIDTH = 148

function StripCard({ document, revision, isShown, width, onPick }) {
  const { device } = useStore().services
  const { average } = tallyForTry(document, revision.id)
  const parent = findRevision(document, revision.parentRevisionId)
  const standing = isCurrent(document, revision.id)
    ? 'Current'
    : findLine(document, revision.id).kind === 'try' && 'One-off'
  const isPinned = isKeeper(document, revision.id)
  const name = revisionName(document, revision)
  const summary = revisionSummary(document, revision) + (isSummaryEdited(document, revision) ? ' (edited)' : '')
  const date = formatDate(revision.createdAt, device.locale)
  const label = [
    revisionLabel(revision),
    standing && standing.toLowerCase(),
    isPinned && 'favourite',
    name,
    summary,
    date,
    average && ratingLabel(average, device.decimalMark),
  ]
  return (
    <Touchable
      role='radio'
      aria-checked={isShown}
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPick(revision.id)}
      style={[styles.card, isShown && styles.shown, { width }]}
    >
      <View style={[layout.wrap, styles.top]}>
        <Text variant='heading'>{revisionLabel(revision)}</Text>
        {isPinned && <Icon name='heart' size={16} tone='accent' />}
        {standing ? (
          <Tag title={standing} highlighted={standing === 'Current'} />
        ) : (
          isPinned && (
            <Text variant='caption' tone='accent'>
              Favourite
            </Text>
          )
        )}
      </View>
      <Text variant='small' numberOfLines={2} style={styles.summary}>
        {name !== '' && <Text variant='label'>{`${name} `}</Text>}
        {summary || (parent ? describeChanges(document, parent, revision, device) : 'First revision')}
      </Text>
      {average !== null && <Stars rating={average} />}
      <Text variant='caption' tone='muted'>
        {date}
      </Text>
    </Touchable>
  )
}

/** The revisions of one line and its one-off tries, newest first, under the Recipe's header. `revision` is the one shown. */
export default function RevisionStrip({ document, revision, onPick }) {
  const { history, navigator } = useStore()
  const line = findHomeLine(document, revision.id)
  const newestFirst = useMemo(
    () =>
      document.revisions
        .filter(({ id }) => findHomeLine(document, id) === line)
        .filter(each => each === revision || !isTryPutAway(document, each))
        .reverse(),
    [document, line, revision],
  )
  const isPinned = line.keepers.includes(revision)
  const label = revisionLabel(revision)
  const place = newestFirst.indexOf(revision)
  const width = CARD_WIDTH * useWindowDimensions().fontScale
  const pitch = width + 2 * space.xs
  const list = useRef()
  const centred = useRef(place)
  const animated = !useReducedMotion()
  // Back to current, Restore and the timeline all change the revision from outside the strip.
  useEffect(() => {
    if (place !== centred.current) list.current.scrollToIndex({ index: place, viewPosition: 0.5, animated })
    centred.current = place
  }, [place, animated])
  return (
    <View style={styles.strip}>
      <Text variant='caption' tone='muted' style={styles.key}>
        {`${sayCount(newestFirst.length, 'revision')}. Each save makes one: r1, r2, …`}
      </Text>
      <View role='radiogroup' aria-label='Revisions'>
        <FlatList
          ref={list}
          horizontal
          data={newestFirst}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <StripCard document={document} revision={item} isShown={item === revision} width={width} onPick={onPick} />
          )}
          initialScrollIndex={place > 1 ? place - 1 : undefined}
          getItemLayout={(_, index) => ({ index, length: pitch, offset: space.md + pitch * index })}
          initialNumToRender={6}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
      </View>
      <View style={[layout.wrap, styles.foot]}>
        <Button
          title={isPinned ? 'Not favourite' : 'Favourite'}
          label={isPinned ? `Take ${label} off as the favourite` : `Make ${label} the favourite`}
          icon={isPinned ? 'heart-off-outline' : 'heart-outline'}
          variant='quiet'
          onPress={() => history.setKeeper(document, revision, !isPinned)}
        />
        <Button
          title='Full timeline'
          icon='timeline-text-outline'
          variant='quiet'
          onPress={() => navigator.navigate('Timeline', { recipeId: document.id })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.surface },
  key: { paddingHorizontal: space.lg },
  cards: { paddingHorizontal: space.md },
  card: {
    gap: 2,
    margin: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.page,
  },
  shown: { borderColor: colors.accent },
  summary: { flexGrow: 1 },
  top: { columnGap: space.xs, rowGap: 0 },
  foot: { justifyContent: 'space-between', gap: 0, paddingHorizontal: space.sm },
})
