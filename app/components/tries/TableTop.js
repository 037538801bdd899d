import { StyleSheet, View } from 'react-native'

import { referenceName, tableCaption } from '../../domain/tries'
import { layout } from '../../style/layout'
import { Batches } from '../compare/BatchGuess'
import Chip from '../core/Chip'
import Text from '../core/Text'
import { WHILE_PINNED } from './useFrame'

/** What the table is marked against, what its amounts are, and the batches that they were scaled by. `view` is from `useTriesView`. */
export default function TableTop({ document, view }) {
  const { table, reference, usual, chooseReference } = view
  const offered = reference ?? usual
  const caption = tableCaption(document, view)
  const chip = (title, id) => (
    <Chip
      role='radio'
      title={title}
      selected={id === reference?.id}
      onPress={() => chooseReference(id)}
      pressRetentionOffset={WHILE_PINNED}
    />
  )
  return (
    <>
      {table.columns.length > 1 && (
        <View role='radiogroup' aria-label='Marked against' style={styles.choice}>
          <Text variant='caption' tone='muted' aria-hidden>
            Against
          </Text>
          {chip('The try before')}
          {chip(referenceName(offered), offered.id)}
        </View>
      )}
      {caption !== '' && (
        <Text variant='caption' tone='muted'>
          {caption}
        </Text>
      )}
      {view.basis !== 'percent' && (
        <Batches
          document={document}
          revisions={table.columns.map(({ revision }) => revision)}
          pressRetentionOffset={WHILE_PINNED}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ choice: { ...layout.wrap, rowGap: 0, columnGap: 6 } })
