import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { readingStory, sayVerdict } from '../../domain/tries'
import { colors, space } from '../../style/tokens'
import Card from '../core/Card'
import PagedList from '../core/PagedList'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import { ChartFrame, Label, Marks, STAR } from '../history/AmountChart'
import AmountLevel from '../history/AmountLevel'

const [LEFT, INSET, TOP, PER_STAR, FOOT] = [30, 16, 10, 26, 30]
const STARS = [1, 2, 3, 4, 5]
const yOf = score => TOP + (5 - score) * PER_STAR

/** A dot for each rated cook: across by its reading, and up by its stars. */
function Chart({ points, label }) {
  const values = points.map(({ value }) => value).sort((a, b) => a.low - b.low)
  const [least, most] = [values[0], values.at(-1)]
  if (least?.key === most?.key) return null
  const xOf = ({ low }, width) =>
    LEFT + INSET + ((low - least.low) / (most.low - least.low)) * (width - LEFT - 2 * INSET)
  const height = yOf(1) + FOOT
  return (
    <ChartFrame label={label}>
      {width => (
        <Svg width={width} height={height}>
          <Marks of={STARS} shape={score => `M${LEFT} ${yOf(score)}H${width}`} tone='rule' />
          <Path d={STARS.map(score => `M${LEFT - 11} ${yOf(score) - 6}${STAR}`).join('')} fill={colors.muted} />
          {STARS.map(score => (
            <Label key={score} x={LEFT - 19} y={yOf(score) + 4} anchor='end'>
              {score}
            </Label>
          ))}
          <Marks
            of={points}
            shape={({ value, score }) => `M${xOf(value, width)} ${yOf(score)}v0.01`}
            tone='accent'
            strokeWidth={11}
            strokeLinecap='round'
          />
          <Label x={LEFT} y={height - 5} anchor='start' tone='ink'>
            {least.text}
          </Label>
          <Label x={width} y={height - 5} anchor='end' tone='ink'>
            {most.text}
          </Label>
        </Svg>
      )}
    </ChartFrame>
  )
}

/** One reading against the ratings, over the cooks of a table's `columns`. */
export default function ReadingStory({ columns, lead, display, onClose }) {
  const story = useMemo(() => readingStory(columns, lead, display), [columns, lead, display])
  return (
    <Sheet visible title={`The story of ${lead.name}`} onClose={onClose}>
      <Card style={styles.panel}>
        <Text variant='strong'>{sayVerdict(story, display)}</Text>
        <Chart points={story.points} label={`Chart of ${lead.name} and ratings. Each value is listed below.`} />
        {!story.isOneTry && (
          <Text variant='caption' tone='muted'>
            The recipe wasn’t the same each time, so this is only a hint.
          </Text>
        )}
      </Card>
      <PagedList
        noun='value'
        items={story.levels}
        renderItem={level => <AmountLevel key={level.value.key} level={level} display={display} />}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ panel: { gap: space.md, padding: space.md } })
