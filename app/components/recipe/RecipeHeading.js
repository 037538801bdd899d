import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import {
  isCurrent,
  isKeeper,
  isSummaryEdited,
  revisionName,
  revisionSummary,
  tallyForTry,
  titleAt,
} from '../../domain/history'
import { yieldText } from '../../domain/recipe'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Stars from '../core/Stars'
import Tag from '../core/Tag'
import Text from '../core/Text'
import { describeOrigin } from '../notes/describeCook'
import Headnote from './Headnote'

// Beyond this, a title at full size would fill a small screen.
const LONG_TITLE = 80

function describeCooks(document, revision, { length }) {
  const times = `Cooked ${length === 1 ? 'once' : sayCount(length, 'time')}`
  return [times, describeOrigin(document, revision)].filter(Boolean).join(', ')
}

/**
 * With `isBrief`, as under the open strip, only the title and one line of facts: the space is the ingredients'. A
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
  const { sessions, average } = tallyForTry(document, revision.id)
  const facts = [
    scale !== 1 && `Batch ${formatFactor(scale, decimalMark)}`,
    yieldText(revision, { scale, decimalMark }),
    sessions.length > 0 && describeCooks(document, revision, sessions),
  ].filter(Boolean)
  const name = revisionName(document, revision)
  const summary = revisionSummary(document, revision)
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
})

const styles = StyleSheet.create({
  heading: { gap: 6 },
  headnote: { marginTop: space.xs },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
})
