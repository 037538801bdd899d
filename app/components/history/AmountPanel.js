import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { amountText } from '../../domain/describe'
import { revisionLabel } from '../../domain/history'
import { countOf } from '../../domain/text'
import { colors, space } from '../../style/tokens'
import Card from '../core/Card'
import Segmented from '../core/Segmented'
import { ratingLabel } from '../core/Stars'
import Text from '../core/Text'
import AmountChart from './AmountChart'

const MEASURE_NAMES = { amount: 'Amount', serving: 'Per serving', percent: 'Percent' }

/** The chart of an ingredient's story, under the choice of measure and what the ratings say. */
export default function AmountPanel({ name, chart, measures, measure, onMeasure }) {
  const { device } = useStore().services
  const { points, levels, baseNames } = chart
  const spell = amount => amountText(amount, device)
  const per = { amount: '', serving: ' a serving', percent: ` of the ${baseNames?.join(' and ')}` }[measure]
  const [best, runnerUp] = levels.filter(({ cooks }) => cooks.average)
  const span = [...new Set([points[0], points.at(-1)])].map(({ revision }) => revisionLabel(revision)).join(' to ')
  const gaps = points.filter(({ amount }) => !amount).length
  return (
    <Card style={styles.panel}>
      {measures.length > 1 && (
        <Segmented
          label='Measure'
          options={measures.map(value => ({ value, label: MEASURE_NAMES[value] }))}
          value={measure}
          onChange={onMeasure}
          style={styles.measures}
        />
      )}
      <Text variant='strong'>
        {best
          ? `${spell(best.amount)}${per} ${runnerUp ? 'rated best:' : 'got'} ${ratingLabel(best.cooks.average)}`
          : `No amount${per} is rated yet`}
      </Text>
      {levels.length > 0 && (
        <AmountChart
          label={`Chart of ${name} and ratings, ${span}. The amounts are listed below.`}
          chart={chart}
          best={runnerUp && best}
          spell={spell}
        />
      )}
      {gaps > 0 && (
        <Text variant='caption' tone='muted'>
          Not drawn: {countOf(gaps, 'revision')} with no amount, or one that doesn’t convert.
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.md },
  measures: { backgroundColor: colors.page },
})
