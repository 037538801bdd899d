import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { revisionLabel } from '../../domain/history'
import { chartStory, hydrationRemarks, storyBases, variableName } from '../../domain/tries'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import { Batches } from '../compare/BatchGuess'
import Button from '../core/Button'
import Chip from '../core/Chip'
import RecycledList from '../core/RecycledList'
import Text from '../core/Text'
import AmountLevel from './AmountLevel'
import AmountPanel from './AmountPanel'
import StoryChapter from './StoryChapter'

const MOST_LEVELS = 5

const heading = title => ({ kind: 'heading', key: title, title })

function levelItems({ variable }, levels, showAll) {
  const items = levels.map((level, at) => ({ kind: 'level', key: `level ${at}`, level }))
  const isFolded = !showAll && items.length > MOST_LEVELS + 1
  return [
    heading(variable.kind === 'ingredient' ? 'Amounts tried' : 'Tried'),
    ...(isFolded ? [...items.slice(0, MOST_LEVELS), { kind: 'more', key: 'more' }] : items),
  ]
}

const chapterItems = ({ chapters, revision }) => [
  heading(`${chapters.length > 1 ? 'Changes' : 'Unchanged'} up to ${revisionLabel(revision)}`),
  ...chapters.map(chapter => ({ kind: 'chapter', key: chapter.revision.id, chapter })),
]

/** The choice between a step's words and each of its numbers. */
function NumberChips({ document, story: { revision, variable, numbers }, onFollow }) {
  const chip = (key, title, choice) => (
    <Chip key={key} role='radio' title={title} selected={choice === variable} onPress={() => onFollow(choice)} />
  )
  return (
    <View role='radiogroup' aria-label='Follow' style={[layout.wrap, styles.chips]}>
      {chip('step', 'Whole step', numbers[0].step)}
      {numbers.map(number => chip(number.id, variableName(document, number, revision), number))}
    </View>
  )
}

/** The chart, what was tried and each change, as one virtualised list. */
export default observer(function Story({ document, story, onFollow }) {
  const { settings, services } = useStore()
  const display = { ...services.device, units: settings.unitDisplay }
  const { region } = display
  const [chosen, setBasis] = useState(null)
  const [showAll, setShowAll] = useState(false)
  const bases = useMemo(() => storyBases(document, story, region), [document, story, region])
  const basis = bases.includes(chosen) ? chosen : 'amount'
  const tries = useMemo(
    () => bases.length > 0 && chartStory(document, story, { basis, region }),
    [document, story, bases, basis, region],
  )
  const items = [...(tries ? levelItems(story, tries.levels, showAll) : []), ...chapterItems(story)]
  function renderItem({ item: { kind, title, level, chapter } }) {
    if (kind === 'chapter')
      return <StoryChapter document={document} list={story.list} chapter={chapter} display={display} />
    if (kind === 'level') return <AmountLevel level={level} display={display} />
    if (kind === 'more')
      return <Button title={`Show all ${tries.levels.length}`} variant='quiet' onPress={() => setShowAll(true)} />
    return (
      <Text variant='heading' role='heading' aria-level={2} style={styles.heading}>
        {title}
      </Text>
    )
  }
  const name = variableName(document, story.variable, story.revision)
  const remarks = story.variable.kind === 'figure' && hydrationRemarks(document, story.revision)
  const header = (
    <View style={[styles.header, (tries || story.numbers.length > 0) && styles.filled]}>
      {story.numbers.length > 0 && <NumberChips document={document} story={story} onFollow={onFollow} />}
      {tries && (
        <AmountPanel name={name} tries={tries} bases={bases} onBasis={setBasis} display={display} remarks={remarks} />
      )}
      {tries.goesByBatch && <Batches document={document} revisions={document.revisions} />}
    </View>
  )
  return (
    <RecycledList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
    />
  )
})

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { gap: space.sm },
  filled: { paddingTop: space.md },
  chips: { rowGap: 0 },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
})
