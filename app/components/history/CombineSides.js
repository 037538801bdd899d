import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { describeChanges } from '../../domain/compare'
import { findHomeLine, lineName, revisionLabel, revisionSummary } from '../../domain/history'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Card from '../core/Card'
import Tag from '../core/Tag'
import Text from '../core/Text'
import RevisionHeading from './RevisionHeading'

function originOf(ancestors) {
  const labels = ancestors.map(revisionLabel).join(' and ')
  if (ancestors.length > 1)
    return `Both branches already combined ${labels}, so only what they did differently is left.`
  return labels ? `Both branches grew from ${labels}.` : 'These branches share no revision.'
}

function batchNote({ kept, factor }, [left, right], decimalMark) {
  const [own, other] = (kept === 'left' ? [left, right] : [right, left]).map(revisionLabel)
  return `The result has ${own}’s batch, which is ${formatFactor(factor, decimalMark)} that of ${other}.`
}

/** The top of Combine: what each of the two `sides` changed, and what is left to do. */
export default function CombineSides({ document, sides, ancestors, batch, collisionCount }) {
  const { device } = useStore().services
  const lines = sides.map(({ id }) => findHomeLine(document, id))
  const crossesLines = lines[0] !== lines[1]
  return (
    <View style={layout.stack}>
      <Text tone='muted'>
        {crossesLines ? `The result is saved in “${lineName(lines[0])}” only.` : originOf(ancestors)}
      </Text>
      <View style={[layout.wrap, styles.sides]}>
        {sides.map((revision, at) => {
          const summary = revisionSummary(document, revision)
          const digest = ancestors.length === 1 ? describeChanges(document, ancestors[0], revision, device) : ''
          return (
            <Card key={revision.id} style={styles.side}>
              <RevisionHeading document={document} revision={revision}>
                {crossesLines && <Tag title={lineName(lines[at])} />}
              </RevisionHeading>
              {!['', digest].includes(summary) && <Text variant='strong'>{summary}</Text>}
              {digest !== '' && <Text variant='small'>{digest}</Text>}
            </Card>
          )
        })}
      </View>
      <View style={styles.outcome}>
        <Text variant='heading' role='heading' aria-level={2}>
          {collisionCount ? `${sayCount(collisionCount, 'collision')} to settle` : 'Nothing collides'}
        </Text>
        <Text variant='small' tone='muted'>
          Every {collisionCount ? 'other ' : ''}change is taken from both. You can adjust the result before you save it.
        </Text>
        {batch && (
          <Text variant='small' tone='muted'>
            {batchNote(batch, sides, device.decimalMark)}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: 2, padding: space.md },
  outcome: { marginTop: space.xs },
})
