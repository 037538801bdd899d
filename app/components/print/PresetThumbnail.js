import { memo, useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import { sketchLayout } from '../../domain/print'
import { colors } from '../../style/tokens'

const SIDE = 76

/** A page laid out by the preset, in miniature. It is drawn after its screen, so that the preview comes first. */
export default memo(function PresetThumbnail({ preset }) {
  const isDue = useDeferredValue(true, false)
  return (
    <View aria-hidden style={styles.box}>
      {isDue && <Sketch preset={preset} />}
    </View>
  )
})

// Small papers come out smaller, though not to scale.
function Sketch({ preset }) {
  const { width, height, paths } = sketchLayout(preset)
  const scale = SIDE / (Math.max(width, height) * 0.75 + 1008 * 0.25)
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={colors.field} stroke={colors.outline} strokeWidth={1 / scale} />
      <Path d={paths.soft} fill={colors.outline} opacity={0.7} />
      <Path d={paths.strong} fill={colors.ink} />
      <Path d={paths.accent} fill={colors.accent} />
    </Svg>
  )
}

const styles = StyleSheet.create({
  box: { minWidth: SIDE - 12, height: SIDE, alignItems: 'center', justifyContent: 'center' },
})
