import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import EmptyState from '../components/core/EmptyState'
import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import Text from '../components/core/Text'
import PickedPair from '../components/history/PickedPair'
import TimelineEntry from '../components/history/TimelineEntry'
import TimelineTools from '../components/history/TimelineTools'
import { bestRevisionOf, countOf, layOutTimeline, openBranchesOf, revisionOf, searchTimeline } from '../domain'
import { space } from '../style/tokens'

const togglePick = (ids, id) => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids.slice(-1), id])

function Timeline({ document }) {
  const [query, setQuery] = useState('')
  const [cookedOnly, setCookedOnly] = useState(false)
  const [pickedIds, setPickedIds] = useState([])
  const pick = useCallback(id => setPickedIds(ids => togglePick(ids, id)), [])
  const { entries, laneCount, best, branches } = useMemo(
    () => ({ ...layOutTimeline(document), best: bestRevisionOf(document), branches: openBranchesOf(document) }),
    [document],
  )
  const found = useMemo(
    () => searchTimeline(document, entries, { query, cookedOnly }),
    [document, entries, query, cookedOnly],
  )
  const isWhole = found.length === entries.length
  const picked = pickedIds.map(id => revisionOf(document, id)).sort((a, b) => a.number - b.number)
  const count = `${isWhole ? '' : `${found.length} of `}${countOf(entries.length, 'revision')}`

  const renderEntry = ({ item }) => (
    <TimelineEntry
      document={document}
      entry={item}
      // With entries left out, the lines would join the wrong ones.
      laneCount={isWhole ? laneCount : 0}
      isBest={item.revision === best}
      isOpenBranch={branches.includes(item.revision)}
      isPicked={pickedIds.includes(item.revision.id)}
      onPick={entries.length > 1 ? pick : undefined}
    />
  )
  return (
    <Screen
      title='Timeline'
      subtitle={`${count} · ${document.title}`}
      footer={picked.length > 0 && <PickedPair document={document} picked={picked} onClear={() => setPickedIds([])} />}
    >
      {entries.length > 1 && (
        <TimelineTools
          document={document}
          best={best}
          cookedOnly={cookedOnly}
          onCookedOnly={setCookedOnly}
          onSearch={setQuery}
        />
      )}
      <FlashList
        // Other results start from the top.
        key={`${cookedOnly} ${query}`}
        data={found}
        keyExtractor={({ revision }) => revision.id}
        renderItem={renderEntry}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          found.length > 1 && (
            <Text variant='caption' tone='muted' style={styles.tip}>
              Tick two revisions to compare them
            </Text>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon='magnify'
            title='No revision matches'
            message={
              query
                ? 'Try an ingredient, or a word from a summary or a note.'
                : 'Finish a cook, and its revision will show here.'
            }
          />
        }
        ListFooterComponent={
          entries.length === 1 && (
            <Text tone='muted' style={styles.hint}>
              Each time you edit and save, the new revision joins this timeline with what changed and how it was rated.
            </Text>
          )
        }
      />
    </Screen>
  )
}

export default function TimelineScreen({ route }) {
  return <RecipeLoader recipeId={route.params.recipeId}>{document => <Timeline document={document} />}</RecipeLoader>
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  tip: { textAlign: 'right', paddingRight: space.xs },
  hint: { padding: space.lg, textAlign: 'center' },
})
