import { useState } from 'react'
import { View } from 'react-native'
import Svg, { Path, Text as SvgText } from 'react-native-svg'

import { formatScore, revisionLabel } from '../../domain/history'
import { colors, type } from '../../style/tokens'
import { plotAmounts } from './plotAmounts'

// A star about 11 wide, from its top point. The fonts have none.
export const STAR = 'l1.7 3.5 3.8 .5 -2.8 2.7 .7 3.8 -3.4 -1.8 -3.4 1.8 .7 -3.8 -2.8 -2.7 3.8 -.5z'

export const Label = ({ tone = 'muted', anchor = 'middle', ...props }) => (
  <SvgText
    fontFamily={type.caption.fontFamily}
    fontSize={type.caption.fontSize}
    fill={colors[tone]}
    textAnchor={anchor}
    {...props}
  />
)

// One path draws every mark of a kind, so that a thousand revisions cost no more views than five.
export const Marks = ({ of, shape, tone, ...props }) => (
  <Path d={of.map(shape).join('')} fill='none' stroke={colors[tone]} {...props} />
)

const OUTLINE = 2

/** Marks of this `size`, of which those on other branches are hollow. `shape` also takes how far in to draw. */
const SolidOrHollow = ({ of, shape, tone, size, ...props }) => (
  <>
    <Marks of={of} shape={column => shape(column, 0)} tone={tone} strokeWidth={size} {...props} />
    <Marks
      of={of.filter(({ isElsewhere }) => isElsewhere)}
      shape={column => shape(column, OUTLINE)}
      tone='surface'
      strokeWidth={Math.max(size - 2 * OUTLINE, size / 2)}
      {...props}
    />
  </>
)

function Plot({ decimalMark, tries, spell, width }) {
  const { height, ratings, left, step, ticks, columns, hasRoomForAmounts, line } = plotAmounts(tries, width, spell)
  const measured = columns.filter(({ isDrawn }) => isDrawn)
  const rated = columns.filter(({ barTop }) => barTop)
  const { levels, best } = tries
  const isContest = levels.filter(({ cooks }) => cooks.average).length > best.length
  const lit = new Set(isContest ? best.flatMap(({ revisions }) => revisions) : [])
  const rules = [...ticks.map(({ y }) => y), ratings.top, ratings.bottom]
  return (
    <Svg width={width} height={height}>
      <Path
        d={columns
          .flatMap(({ x, revision }) =>
            lit.has(revision) ? `M${x - step / 2} 0h${step}V${ratings.bottom}h${-step}z` : [],
          )
          .join('')}
        fill={colors.page}
      />
      <Marks of={rules} shape={y => `M${left} ${y}H${width}`} tone='rule' />
      {ticks.map(({ y, label }) => (
        <Label key={y} x={left - 6} y={y + 4} anchor='end'>
          {label}
        </Label>
      ))}
      <Label x={left - 19} y={ratings.top + 4} anchor='end'>
        5
      </Label>
      <Path d={`M${left - 11} ${ratings.top - 6}${STAR}`} fill={colors.muted} />
      <Path d={line} fill='none' stroke={colors.ink} strokeWidth={step < 4 ? 1.5 : 2} strokeLinejoin='round' />
      <SolidOrHollow
        of={measured}
        shape={({ x, y, yHigh }) => `M${x} ${y + 0.01}V${yHigh}`}
        tone='ink'
        size={Math.min(step * 0.6, 10)}
        strokeLinecap='round'
      />
      <SolidOrHollow
        of={rated}
        shape={({ x, barTop }, inset) => `M${x} ${ratings.bottom - inset}V${barTop + inset}`}
        tone='accent'
        size={Math.min(Math.max(step * 0.6, 1), 18)}
      />
      {hasRoomForAmounts &&
        measured.map(({ x, yHigh, value }) => (
          <Label key={x} x={x} y={yHigh - 11} tone='ink'>
            {spell(value)}
          </Label>
        ))}
      {step >= 20 &&
        rated.map(({ x, barTop, cooks }) => (
          <Label key={x} x={x} y={barTop - 5} tone='accent'>
            {formatScore(cooks.average, decimalMark)}
          </Label>
        ))}
      {!rated.length && (
        <Label x={(left + width) / 2} y={(ratings.top + ratings.bottom) / 2 + 4}>
          No ratings yet
        </Label>
      )}
      {columns
        .filter(({ isNamed }) => isNamed)
        .map(({ x, revision }) => (
          <Label key={x} x={Math.min(x, width - 16)} y={height - 5}>
            {revisionLabel(revision)}
          </Label>
        ))}
    </Svg>
  )
}

/** A chart as one picture for a screen reader. `children` draws it at the width that there is. */
export function ChartFrame({ label, children }) {
  const [width, setWidth] = useState(240)
  return (
    <View
      accessible
      role='img'
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(known => nativeEvent.layout.width || known)}
    >
      {children(width)}
    </View>
  )
}

/** A value over the revisions, with each revision's rating under it. Those with the best value are lit. */
export default function AmountChart({ label, ...plot }) {
  return <ChartFrame label={label}>{width => <Plot width={width} {...plot} />}</ChartFrame>
}
