import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { revisionLabel } from '../../domain/history'
import { sayCount } from '../../domain/words'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Notice from '../core/Notice'
import { Batches } from './BatchGuess'
import PairPanel from './PairPanel'

function sameness({ written, pair: { left, right } }) {
  if (left === right) return `Both sides are ${revisionLabel(left)}. Choose another revision to compare it with.`
  return written.changeCount === 0 && `${revisionLabel(left)} and ${revisionLabel(right)} are identical.`
}

/** Which two revisions these are, and what holds for the comparison as a whole. */
export default observer(function ComparisonHeader({ store, onChoose }) {
  const { document, pair, between, count, notes } = store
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
      <PairPanel document={document} pair={pair} count={count} onChoose={onChoose} />
      {sameness(store) && <Notice icon='equal' message={sameness(store)} />}
      {notes.length > 0 && <Notice message={notes.join('\n')} />}
      <Batches document={document} revisions={[pair.left, pair.right]} />
      {between.length > 0 && (
        <Button
          title={`${sayCount(between.length, 'revision')} in between`}
          icon={store.showsBetween ? 'chevron-up' : 'chevron-down'}
          variant='quiet'
          aria-expanded={store.showsBetween}
          onPress={store.toggleBetween}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({ header: { gap: space.sm } })
