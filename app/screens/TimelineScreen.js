import { useCallback, useMemo, useState } from 'react'

import RecipeLoader from '../components/core/RecipeLoader'
import Screen from '../components/core/Screen'
import PickedRevisions from '../components/history/PickedRevisions'
import TimelineList from '../components/history/TimelineList'
import TimelineTools from '../components/history/TimelineTools'
import PrintLogButton from '../components/print/PrintLogButton'
import { bestRatedRevisions, findRevision, layOutTimeline, listLines } from '../domain/history'
import { searchTimeline } from '../domain/tries'
import { sayCount } from '../domain/words'

const togglePick = (ids, id) => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])

function Timeline({ document }) {
  const [query, setQuery] = useState('')
  const [cookedOnly, setCookedOnly] = useState(false)
  const [bestOnly, setBestOnly] = useState(false)
  const [lineId, setLineId] = useState(undefined)
  const [pickedIds, setPickedIds] = useState([])
  const pick = useCallback(id => setPickedIds(ids => togglePick(ids, id)), [])
  const line = listLines(document).find(({ id }) => id === lineId)
  const { entries, laneCount } = useMemo(() => layOutTimeline(document, line), [document, line])
  const total = document.revisions.length
  // A restored revision shares the ratings of the one that was cooked, which stands for both among the cooked.
  const best = useMemo(() => {
    const among = searchTimeline(document, entries, { query: '', cookedOnly })
    return bestRatedRevisions(document, among.map(({ revision }) => revision).reverse())
  }, [document, entries, cookedOnly])
  const found = useMemo(
    () => searchTimeline(document, entries, { query, cookedOnly, among: bestOnly && best }),
    [document, entries, query, cookedOnly, bestOnly, best],
  )
  const isWhole = found.length === entries.length
  const picked = pickedIds.map(id => findRevision(document, id)).sort((a, b) => a.number - b.number)
  const count = `${found.length === total ? '' : `${found.length} of `}${sayCount(total, 'revision')}`
  return (
    <Screen
      title='Timeline'
      subtitle={`${count} · ${document.title}`}
      actions={
        <PrintLogButton document={document} scope={line ? (line.id ?? 'main') : cookedOnly ? 'cooked' : 'all'} />
      }
      footer={
        picked.length > 0 && <PickedRevisions document={document} picked={picked} onClear={() => setPickedIds([])} />
      }
    >
      {total > 1 && (
        <TimelineTools
          document={document}
          best={best}
          line={line}
          onLine={setLineId}
          cookedOnly={cookedOnly}
          onCookedOnly={setCookedOnly}
          bestOnly={bestOnly}
          onBestOnly={setBestOnly}
          onSearch={setQuery}
        />
      )}
      <TimelineList
        // Other results start from the top.
        key={`${lineId} ${cookedOnly} ${bestOnly} ${query}`}
        document={document}
        entries={found}
        // With entries left out, the lines would join the wrong ones.
        laneCount={isWhole ? laneCount : 0}
        best={best}
        query={query}
        pickedIds={pickedIds}
        onPick={pick}
      />
    </Screen>
  )
}

export default function TimelineScreen({ route }) {
  return <RecipeLoader recipeId={route.params.recipeId}>{document => <Timeline document={document} />}</RecipeLoader>
}
