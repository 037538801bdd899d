import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { FIELDS } from '../../domain/content'
import { changesOf, describeRow, speakRow } from '../../domain/describe'
import { space } from '../../style/tokens'
import PagedList from '../core/PagedList'
import Text from '../core/Text'
import RowCard from './RowCard'

const MOST_ROWS = 5
const CONTEXT = 24
// The other rows say for themselves what they are.
const HEADINGS = Object.fromEntries(
  FIELDS.recipe.filter(({ type }) => type !== 'number').map(({ key, label }) => [key, label]),
)

/**
 * The first few changes of a `comparison`, with long texts cut down to their edits. It doesn't scroll. If it `isWhole`,
 * no edit is cut short, and a button brings the rest.
 */
export default function ChangeList({ comparison, isWhole }) {
  const { device } = useStore().services
  const changes = changesOf(comparison)
  const renderChange = ({ key, section, row }) => (
    <View key={key} accessible role='group' aria-label={speakRow(section, row, device)}>
      <RowCard
        line={describeRow(section, row, { ...device, context: CONTEXT })}
        heading={HEADINGS[section]}
        numberOfLines={isWhole ? undefined : 3}
      />
    </View>
  )
  if (isWhole) return <PagedList items={changes} noun='change' renderItem={renderChange} style={styles.list} />
  return (
    <View style={styles.list}>
      {changes.slice(0, MOST_ROWS).map(renderChange)}
      {changes.length > MOST_ROWS && <Text variant='small' tone='muted'>{`+${changes.length - MOST_ROWS} more`}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({ list: { gap: space.xs } })
