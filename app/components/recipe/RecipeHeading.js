import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { writtenSummary } from '../../domain/compare'
import { findLastCooks } from '../../domain/cooking'
import {
  findHomeLine,
  isCurrent,
  isFinished,
  isKeeper,
  isSummaryEdited,
  revisionName,
  tallyForTry,
  titleAt,
} from '../../domain/history'
import { listExtras, yieldText } from '../../domain/recipe'
import { sayTimes } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Stars from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import Headnote from './Headnote'

// The header gives a title two lines, of about this many points a letter, beside its buttons.
const LETTER_WIDTH = 13
const HEADER_BUTTONS = 165

/** How often the recipe was cooked, and how often as this revision has it, which is what its stars are for. */
function describeCooks(document, revision, alike) {
  const line = findHomeLine(document, revision.id)
  const all = document.sessions.filter(
    session => isFinished(session) && (!line.id || findHomeLine(document, session.revisionId) === line),
  )
  const count = new Set([...all, ...alike]).size
  return (
    count &&
    `Cooked ${sayTimes(count)}${alike.length && alike.length < count ? `, ${sayTimes(alike.length)} like this` : ''}`
  )
}

/**
 * With `isBrief`, as under the open strip, only one line of facts: the space is the ingredients'. A
 * heading that is taller than its `room` is as brief, until it is unfolded.
 */
export default observer(function RecipeHeading({ document, revision, isBrief, room }) {
  const { batches, services } = useStore()
  const { decimalMark } = services.device
  const scale = batches.scaleOf(document.id)
  const [fullHeight, setFullHeight] = useState(0)
  const [isUnfolded, setUnfolded] = useState(false)
  const folds = !isBrief && fullHeight > room
  const isFull = !isBrief && (!folds || isUnfolded)
  // Only the first height counts, or else reading more of the description would fold it away.
  const measure = ({ nativeEvent }) => isFull && !fullHeight && setFullHeight(nativeEvent.layout.height)
  const { sessions, ratings, average } = tallyForTry(document, revision.id)
  const facts = [
    scale !== 1 && `Batch ${formatFactor(scale, decimalMark)}`,
    yieldText(revision, { scale, decimalMark }),
    describeCooks(document, revision, sessions),
  ].filter(Boolean)
  const name = revisionName(document, revision)
  const summary = useMemo(() => writtenSummary(document, revision), [document, revision])
  const title = titleAt(document, revision)
  const { width, fontScale } = useWindowDimensions()
  const isTitleCut = title.length * LETTER_WIDTH * Math.min(fontScale, 1.3) > 2 * (width - HEADER_BUTTONS)
  // The stars of one last cook stand below, with its note.
  const hasScore =
    average !== null &&
    (ratings.length > 1 ||
      !isCurrent(document, revision.id) ||
      !sessions.includes(findLastCooks(document, revision).judged))
  // Elsewhere the line above the title says so.
  const showsKeeper = isKeeper(document, revision.id) && isCurrent(document, revision.id)

  const hasDetails = isTitleCut || name || summary || revision.tags.length > 0 || listExtras(revision).length > 0
  if (!facts.length && !showsKeeper && !(hasDetails && !isBrief)) return null
  return (
    <View style={styles.heading} onLayout={measure}>
      {isFull && isTitleCut && (
        <Text variant='heading' maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      )}
      {isFull && Boolean(name || summary) && (
        <Text tone='muted' numberOfLines={3}>
          {name !== '' && <Text variant='strong'>{`${name} `}</Text>}
          {!summary || summary.includes('“') ? summary : `“${summary}”`}
          {isSummaryEdited(document, revision) && (
            <Text variant='caption' tone='muted'>
              {' (edited)'}
            </Text>
          )}
        </Text>
      )}
      {(facts.length > 0 || showsKeeper) && (
        <View style={layout.wrap}>
          {showsKeeper && <Tag title='Favourite' icon='heart' highlighted />}
          {facts.length > 0 && <Text variant='small'>{facts.join(' · ')}</Text>}
          {hasScore && <Stars rating={average} />}
        </View>
      )}
      {isFull && revision.tags.length > 0 && (
        <View style={styles.tags}>
          {revision.tags.map((tag, index) => (
            <Tag key={index} title={tag} />
          ))}
        </View>
      )}
      {isFull && <Headnote revision={revision} style={styles.headnote} />}
      {folds && (
        <Button
          title={isUnfolded ? 'Less about this recipe' : 'More about this recipe'}
          variant='quiet'
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
          style={styles.toggle}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  heading: { gap: 6 },
  headnote: { marginTop: space.xs },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
})
