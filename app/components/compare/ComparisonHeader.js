import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf, neighbouringPairs, revisionLabel } from '../../domain'
import { layout } from '../../style/layout'
import { colors, radius, size, space } from '../../style/tokens'
import Button from '../core/Button'
import IconButton from '../core/IconButton'
import Notice from '../core/Notice'
import Text from '../core/Text'
import PairPickers from './PairPickers'
import RevisionFacts from './RevisionFacts'

function sameness({ written, pair: { left, right } }) {
  if (left === right) return `Both sides are ${revisionLabel(left)}. Choose another revision to compare it with.`
  return written.changeCount === 0 && `${revisionLabel(left)} and ${revisionLabel(right)} are identical.`
}

/** Which two revisions these are, and what holds for the comparison as a whole. */
export default observer(function ComparisonHeader({ store, onChoose }) {
  const { document, pair, between, changes, notes } = store
  const { earlier, later } = neighbouringPairs(document, pair)
  const [left, right] = [pair.left, pair.right].map(revisionLabel)
  if (store.isPicking) {
    return (
      <Notice
        icon='undo-variant'
        title='Pick the changes to take back'
        message={`The Editor will open on ${right}, with those rows as they are in ${left}.`}
      />
    )
  }
  return (
    <View style={styles.header}>
      <View style={styles.panel}>
        <PairPickers document={document} pair={pair} onChoose={onChoose} />
        <View style={styles.facts}>
          <RevisionFacts document={document} revision={pair.left} />
          <RevisionFacts document={document} revision={pair.right} />
        </View>
        <View style={styles.stepper}>
          <IconButton
            icon='chevron-left'
            tone='ink'
            label='Earlier pair'
            disabled={!earlier}
            onPress={() => onChoose(earlier)}
          />
          <Text variant='strong' role='status' style={styles.count}>
            {changes.length ? countOf(changes.length, 'change') : 'No changes'}
          </Text>
          <IconButton
            icon='chevron-right'
            tone='ink'
            label='Later pair'
            disabled={!later}
            onPress={() => onChoose(later)}
          />
        </View>
      </View>
      {sameness(store) && <Notice icon='equal' message={sameness(store)} />}
      {notes.length > 0 && <Notice message={notes.join('\n')} />}
      {between.length > 0 && (
        <Button
          title={`${countOf(between.length, 'revision')} in between`}
          icon={store.showsBetween ? 'chevron-up' : 'chevron-down'}
          variant='quiet'
          aria-expanded={store.showsBetween}
          onPress={store.toggleBetween}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  header: { gap: space.sm },
  panel: {
    gap: space.sm,
    padding: space.md,
    paddingBottom: 0,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  facts: { flexDirection: 'row', gap: size.target / 2 },
  stepper: { ...layout.row, marginHorizontal: -space.md, borderTopWidth: 1, borderColor: colors.rule },
  count: { flex: 1, textAlign: 'center' },
})
