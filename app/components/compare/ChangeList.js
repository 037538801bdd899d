import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { describeRow, listChanges, speakRow } from '../../domain/compare'
import { FIELDS, LISTS, rowHeading } from '../../domain/recipe'
import { space } from '../../style/tokens'
import PagedList from '../core/PagedList'
import RowCard from './RowCard'

const CONTEXT = 24
// The other rows say for themselves what they are.
const HEADINGS = Object.fromEntries(
  FIELDS.recipe.filter(({ type }) => type !== 'number').map(({ key, label }) => [key, label]),
)

const headingFor = (section, { left, right }) =>
  LISTS.includes(section) ? rowHeading(section, right ?? left) || null : HEADINGS[section]

/**
 * The changes of a `comparison`, with long texts cut down to their edits. It doesn't scroll. Unless it `isWhole`, a
 * text that is all new or all gone keeps to three lines.
 */
export default function ChangeList({ comparison, isWhole }) {
  const { device } = useStore().services
  const renderChange = ({ key, section, row }) => (
    <View key={key} accessible role='group' aria-label={speakRow(section, row, device)}>
      <RowCard
        line={describeRow(section, row, { ...device, context: CONTEXT })}
        heading={headingFor(section, row)}
        numberOfLines={isWhole || row.status === 'changed' ? undefined : 3}
      />
    </View>
  )
  return <PagedList items={listChanges(comparison)} noun='change' renderItem={renderChange} style={styles.list} />
}

const styles = StyleSheet.create({ list: { gap: space.xs } })
