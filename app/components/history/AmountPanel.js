import { StyleSheet } from 'react-native'

import { basisNames } from '../../domain/compare'
import { revisionLabel, spanRevisions } from '../../domain/history'
import { sayVerdict, showValue } from '../../domain/tries'
import { isolate } from '../../domain/words'
import { colors, space } from '../../style/tokens'
import Card from '../core/Card'
import Segmented from '../core/Segmented'
import Text from '../core/Text'
import AmountChart from './AmountChart'

const NUMBER_MISSING = 'this number is missing or can’t be told from another'
const RENAMED = 'it may be there under another name'
const WHY_UNKNOWN = {
  serving: 'the servings are missing or count something else',
  percent: 'the base is missing, doesn’t add up or is something else',
}

/** What the chart and the verdict take in or leave out, where that isn't plain. */
function caveatsOf({ points, unknown, names, basis, batchShown, doubt, yieldRemark }, remarks) {
  const spanOf = test => spanRevisions(points.filter(test).map(({ revision }) => revision))
  const hollow = [
    ['one-off tries', spanOf(({ isElsewhere, isOneOff }) => isElsewhere && isOneOff)],
    ['variations or other branches', spanOf(({ isElsewhere, isOneOff }) => isElsewhere && !isOneOff)],
  ].flatMap(([what, span]) => (span ? `${what} (${span})` : []))
  const undrawn = spanOf(({ value, isDrawn }) => value?.key && !isDrawn)
  const reasons = [
    names.length ? basis === 'amount' && !doubt && RENAMED : NUMBER_MISSING,
    doubt && 'the batch may be another size',
    WHY_UNKNOWN[basis],
  ].filter(Boolean)
  return [
    remarks && remarks.join(' '),
    batchShown && basis === 'amount' && `All amounts are for the batch of ${revisionLabel(batchShown)}.`,
    yieldRemark,
    hollow.length > 0 && `Hollow marks are ${hollow.join(', and ')}.`,
    undrawn && `Counted but not drawn: ${undrawn}, with no amount in these units.`,
    unknown.length > 0 &&
      `Not counted: ${spanRevisions(unknown)}, where ${remarks ? 'it can’t be worked out' : reasons.join(', or ')}.`,
    names.length > 1 && `Counted as one: ${names.map(name => `“${isolate(name)}”`).join(', ')}.`,
  ].filter(Boolean)
}

/** The chart of a story, under the choice of basis and what the ratings say. A figure that is worked out has `remarks`. */
export default function AmountPanel({ name, tries, bases, onBasis, display, remarks }) {
  const { points, basis, portion } = tries
  const names = basisNames(portion)
  const span = [...new Set([points[0], points.at(-1)])].map(({ revision }) => revisionLabel(revision)).join(' to ')
  const caveats = caveatsOf(tries, remarks)
  return (
    <Card style={styles.panel}>
      {bases.length > 1 && (
        <Segmented
          label='Measure'
          options={bases.map(value => ({ value, label: names[value] }))}
          value={basis}
          onChange={onBasis}
          style={styles.bases}
        />
      )}
      <Text variant='strong'>{sayVerdict(tries, display)}</Text>
      {points.some(({ isDrawn }) => isDrawn) && (
        <AmountChart
          label={`Chart of ${name} and ratings, ${span}. What was tried is listed below.`}
          tries={tries}
          decimalMark={display.decimalMark}
          spell={value => showValue(value, display).text}
        />
      )}
      {caveats.length > 0 && (
        <Text variant='caption' tone='muted'>
          {caveats.join('\n')}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.md },
  bases: { backgroundColor: colors.page },
})
