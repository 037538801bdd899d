import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { colors } from '../../style/tokens'

const LANE = 14
const MARGIN = 9
const STROKE = 2
// The dot is level with the entry's heading. Lines bend above it and at the entry's foot, and run straight between.
const DOT_Y = 32
const TOP = DOT_Y + MARGIN
const FOOT = 24

const xOf = lane => MARGIN + lane * LANE
const colorOf = lane => (lane ? colors.outline : colors.brand)

function Line({ from, to, top, bottom }) {
  const middle = (top + bottom) / 2
  const d = `M${xOf(from)} ${top}C${xOf(from)} ${middle} ${xOf(to)} ${middle} ${xOf(to)} ${bottom}`
  return <Path d={d} fill='none' stroke={colorOf(Math.max(from, to))} strokeWidth={STROKE} />
}

/** One timeline entry's slice of the graph. Its tags say the same in words. */
export default function BranchLines({ entry: { lane, down, passing, on }, laneCount, isCurrent }) {
  const width = xOf(laneCount - 1) + MARGIN
  return (
    <View aria-hidden style={{ width }}>
      {passing.map(other => (
        <View
          key={other}
          style={[styles.straight, { left: xOf(other) - STROKE / 2, backgroundColor: colorOf(other) }]}
        />
      ))}
      {on.length > 0 && (
        <View
          style={[styles.straight, styles.stem, { left: xOf(lane) - STROKE / 2, backgroundColor: colorOf(lane) }]}
        />
      )}
      <Svg width={width} height={TOP} style={styles.top}>
        {down.map(from => (
          <Line key={from} from={from} to={lane} top={0} bottom={DOT_Y} />
        ))}
        <Circle
          cx={xOf(lane)}
          cy={DOT_Y}
          r={isCurrent ? 7 : 5}
          fill={isCurrent ? colors.accent : colors.page}
          stroke={isCurrent ? colors.accent : colorOf(lane)}
          strokeWidth={STROKE}
        />
      </Svg>
      <Svg width={width} height={FOOT} style={styles.foot}>
        {on.map(to => (
          <Line key={to} from={lane} to={to} top={0} bottom={FOOT} />
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  straight: { position: 'absolute', top: 0, bottom: 0, width: STROKE },
  stem: { top: DOT_Y, bottom: FOOT },
  top: { position: 'absolute', top: 0 },
  foot: { position: 'absolute', bottom: 0 },
})
