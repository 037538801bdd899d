import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { openBranches } from '../../domain/combine'
import { listLines } from '../../domain/history'
import { space } from '../../style/tokens'
import EmptyState from '../core/EmptyState'
import RecycledList from '../core/RecycledList'
import Text from '../core/Text'
import TimelineEntry from './TimelineEntry'

const PICK_HINT = 'Tick two revisions to compare them'
const FIRST_HINT =
  'Each time you edit and save, the new revision joins this timeline with what changed and how it was rated.'

/** With a `laneCount` of 0 no lines are drawn. */
export default function TimelineList({ document, entries, laneCount, best, query, pickedIds, onPick }) {
  const branches = useMemo(
    () =>
      new Set(
        listLines(document).flatMap(({ kind, current }) => (kind === 'try' ? [] : openBranches(document, current.id))),
      ),
    [document],
  )
  const isOnly = document.revisions.length === 1
  const renderEntry = ({ item }) => (
    <TimelineEntry
      document={document}
      entry={item}
      laneCount={laneCount}
      standing={best.includes(item.revision) && (best.length > 1 ? 'Tied for best' : 'Best rated')}
      query={query}
      isOpenBranch={branches.has(item.revision)}
      isPicked={pickedIds.includes(item.revision.id)}
      onPick={isOnly ? undefined : onPick}
    />
  )
  return (
    <RecycledList
      data={entries}
      keyExtractor={({ revision }) => revision.id}
      renderItem={renderEntry}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        entries.length > 1 && (
          <Text variant='caption' tone='muted' style={styles.pickHint}>
            {PICK_HINT}
          </Text>
        )
      }
      ListFooterComponent={
        isOnly && (
          <Text tone='muted' style={styles.firstHint}>
            {FIRST_HINT}
          </Text>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon='magnify'
          title='No revision matches'
          message='Search for an ingredient or a word from a summary or note, or turn off a filter.'
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  pickHint: { textAlign: 'right', paddingRight: space.xs },
  firstHint: { padding: space.lg, textAlign: 'center' },
})
