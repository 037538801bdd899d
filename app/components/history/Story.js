import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import { chartAmounts, measuresOf } from '../../domain/timeline'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import RecycledList from '../core/RecycledList'
import Text from '../core/Text'
import AmountLevel from './AmountLevel'
import AmountPanel from './AmountPanel'
import StoryChapter from './StoryChapter'

const MOST_LEVELS = 5

const heading = title => ({ kind: 'heading', key: title, title })

function levelItems(levels, showAll) {
  const items = levels.map((level, at) => ({ kind: 'level', key: `level ${at}`, level }))
  const isFolded = !showAll && items.length > MOST_LEVELS + 1
  return [
    heading('Amounts tried'),
    ...(isFolded ? [...items.slice(0, MOST_LEVELS), { kind: 'more', key: 'more' }] : items),
  ]
}

/** The chart, the amounts tried and each change, as one virtualised list. */
export default function Story({ document, story }) {
  const [measure, setMeasure] = useState('amount')
  const [showAll, setShowAll] = useState(false)
  const measures = useMemo(() => measuresOf(document, story), [document, story])
  const chart = useMemo(
    () => measures.length > 0 && chartAmounts(document, story, measure),
    [document, story, measures, measure],
  )
  const items = [
    ...(chart ? levelItems(chart.levels, showAll) : []),
    heading(story.chapters.length > 1 ? 'Changes' : 'Never changed'),
    ...story.chapters.map(chapter => ({ kind: 'chapter', key: chapter.revision.id, chapter })),
  ]
  function renderItem({ item: { kind, title, level, chapter } }) {
    if (kind === 'chapter') return <StoryChapter document={document} list={story.list} chapter={chapter} />
    if (kind === 'level') return <AmountLevel level={level} />
    if (kind === 'more')
      return (
        <Button title={`Show all ${chart.levels.length} amounts`} variant='quiet' onPress={() => setShowAll(true)} />
      )
    return (
      <Text variant='heading' role='heading' aria-level={2} style={styles.heading}>
        {title}
      </Text>
    )
  }
  return (
    <RecycledList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={chart ? styles.charted : styles.list}
      ListHeaderComponent={
        chart && (
          <AmountPanel
            name={story.row.name}
            chart={chart}
            measures={measures}
            measure={measure}
            onMeasure={setMeasure}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  charted: { padding: space.lg },
  list: { paddingHorizontal: space.lg },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
})
