import { useMemo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatScore, revisionLabel } from '../../domain/history'
import {
  ABRIDGED,
  findingText,
  preferenceText,
  readingsText,
  sideLabel,
  TOGETHER,
  whatMadeADifference,
  widestSpread,
} from '../../domain/tries'
import { makeExcerpt, readableWords, sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import WordDiff from '../compare/WordDiff'
import Card from '../core/Card'
import EmptyState from '../core/EmptyState'
import Icon from '../core/Icon'
import RecycledList from '../core/RecycledList'
import Stars from '../core/Stars'
import Text from '../core/Text'

const MOST_CHANGES = 5
const CONTEXT = 30

const Side = ({ column, column: { cooks }, decimalMark }) => (
  <View style={layout.fill}>
    <View style={styles.score}>
      <Text variant='strong'>{formatScore(cooks.average, decimalMark)}</Text>
      <Stars rating={cooks.average} size={14} />
    </View>
    <Text variant='caption' tone='muted'>
      {sideLabel(column)} · {sayCount(cooks.ratings.length, 'session')}
    </Text>
  </View>
)

function Finding({ document, finding, decimalMark, onReading }) {
  const { history } = useStore()
  const { from, to, changes } = finding
  const pair = [from.revision, to.revision]
  const shown = changes.length > MOST_CHANGES + 1 ? changes.slice(0, MOST_CHANGES) : changes
  const [{ lead }] = changes
  const [preferred, also] = [preferenceText(finding), readingsText(finding)]
  const leadsTo = lead ? `The story of ${lead.name}` : `Compare ${pair.map(revisionLabel).join(' and ')}`
  return (
    <Card
      label={[findingText(finding, decimalMark), preferred, also, leadsTo].filter(Boolean).join('. ')}
      onPress={() => (lead ? onReading(lead) : history.compare(document, pair))}
      style={styles.card}
    >
      <View>
        {shown.map(({ phrase }, at) => (
          <Text key={at} variant={changes.length > 1 ? 'body' : 'strong'}>
            {phrase}
          </Text>
        ))}
        {shown !== changes && <Text tone='muted'>and {changes.length - shown.length} more</Text>}
        {changes.length === 1 && changes[0].words && (
          <WordDiff variant='small' words={makeExcerpt(readableWords(changes[0].words), CONTEXT)} />
        )}
        {preferred !== '' && <Text variant='small'>{preferred}.</Text>}
        {also !== '' && <Text variant='small'>{also}</Text>}
      </View>
      <View style={[layout.row, styles.sides]}>
        <Side column={from} decimalMark={decimalMark} />
        <Icon name='arrow-right' size={18} style={styles.arrow} />
        <Side column={to} decimalMark={decimalMark} />
      </View>
    </Card>
  )
}

const Part = ({ title, message }) => (
  <View style={styles.part}>
    <Text variant='heading' role='heading' aria-level={2}>
      {title}
    </Text>
    <Text variant='small' tone='muted'>
      {message}
    </Text>
  </View>
)

function itemsOf(document, columns, display) {
  const { together, single, several, kitchen, isAbridged } = whatMadeADifference(document, columns, display)
  if (![together, single, several, kitchen].flat().length) return []
  const spread = widestSpread(columns)
  const [low, high] = (spread?.range ?? []).map(score => formatScore(score, display.decimalMark))
  const caution = spread
    ? `Sessions vary anyway: ${revisionLabel(spread.column.revision)} alone got from ${low} to ${high} stars.`
    : 'A few sessions are a hint, not proof.'
  const none = 'No two rated tries differ in one thing only. Change just one next time, and it will show here.'
  const apart = 'These changed together, so the ratings can’t tell them apart.'
  const same = 'The recipe and its batch were the same both times.'
  const oneThing = {
    id: 'single',
    title: 'One thing changed',
    message: single.length ? `${caution}${isAbridged ? ` ${ABRIDGED}` : ''}` : none,
  }
  const fair = `${TOGETHER} A few tasters are still a hint, not proof.`
  return [
    ...(together.length ? [{ id: 'together', title: 'Cooked side by side', message: fair }] : []),
    ...together,
    ...(kitchen.length ? [{ id: 'kitchen', title: 'Only a reading changed', message: same }] : []),
    ...kitchen,
    ...(single.length || !together.length ? [oneThing] : []),
    ...single,
    ...(several.length ? [{ id: 'several', title: 'Several things changed', message: apart }] : []),
    ...several,
  ]
}

/** What made a difference among a table's `columns`. */
export default function Findings({ document, columns, display, onReading }) {
  const items = useMemo(() => itemsOf(document, columns, display), [document, columns, display])
  if (!items.length) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
        <EmptyState
          icon='star-outline'
          title='Nothing to weigh up yet'
          message='Cook and rate two different tries. What changed between them will show here, beside their ratings.'
        />
      </ScrollView>
    )
  }
  return (
    <View style={[layout.fill, layout.column]}>
      <RecycledList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ title }) => (title ? 'part' : 'finding')}
        contentContainerStyle={styles.list}
        renderItem={({ item }) =>
          item.title ? (
            <Part {...item} />
          ) : (
            <Finding document={document} finding={item} decimalMark={display.decimalMark} onReading={onReading} />
          )
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  part: { paddingVertical: space.sm },
  card: { gap: space.sm, marginBottom: space.gap, paddingVertical: space.md },
  sides: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.rule },
  score: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  arrow: { marginRight: space.xs },
})
