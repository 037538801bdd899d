import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { yieldText } from '../../domain/content'
import {
  cooksOf,
  isCurrent,
  isKeeper,
  isSummaryEdited,
  revisionName,
  revisionOf,
  summaryOf,
  titleAt,
} from '../../domain/history'
import { countOf } from '../../domain/text'
import { spanRevisions } from '../../domain/timeline'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Stars from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import Headnote from './Headnote'

// Beyond this, a title at full size would fill a small screen.
const LONG_TITLE = 80

function describeCooks(document, revision, sessions) {
  const ids = new Set(sessions.map(({ revisionId }) => revisionId))
  const cookedAs = [...ids].map(id => revisionOf(document, id)).sort((a, b) => a.number - b.number)
  const from = cookedAs.some(other => other !== revision) ? ` as ${spanRevisions(cookedAs)}` : ''
  return `Cooked ${sessions.length === 1 ? 'once' : countOf(sessions.length, 'time')}${from}`
}

/**
 * With `isBrief`, as under the open strip, only the title and one line of facts: the space is the ingredients'. A
 * heading that is taller than its `room` is as brief, until it is unfolded.
 */
export default function RecipeHeading({ document, revision, isBrief, room }) {
  const { device } = useStore().services
  const [fullHeight, setFullHeight] = useState(0)
  const [isUnfolded, setUnfolded] = useState(false)
  const folds = !isBrief && fullHeight > room
  const isFull = !isBrief && (!folds || isUnfolded)
  // Only the first height counts, or else reading more of the description would fold it away.
  const measure = ({ nativeEvent }) => isFull && !fullHeight && setFullHeight(nativeEvent.layout.height)
  const { sessions, average } = cooksOf(document, revision.id)
  const facts = [
    yieldText(revision, device),
    sessions.length > 0 && describeCooks(document, revision, sessions),
  ].filter(Boolean)
  const name = revisionName(document, revision)
  const summary = summaryOf(document, revision)
  // Elsewhere the line above the title says so.
  const showsKeeper = isKeeper(document, revision.id) && isCurrent(document, revision.id)

  return (
    <View style={styles.heading} onLayout={measure}>
      <Text
        variant={!isFull || revision.title.length > LONG_TITLE ? 'heading' : 'display'}
        role='heading'
        aria-level={2}
        numberOfLines={isFull ? undefined : 2}
        maxFontSizeMultiplier={1.5}
      >
        {titleAt(document, revision)}
      </Text>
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
          {showsKeeper && <Tag title='Keeper' icon='pin' highlighted />}
          {facts.length > 0 && <Text variant='small'>{facts.join(' · ')}</Text>}
          {average !== null && <Stars rating={average} />}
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
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  headnote: { marginTop: space.xs },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
})
