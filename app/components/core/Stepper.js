import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import IconButton from './IconButton'
import Text from './Text'

export default function Stepper({ label, value, min, max, step = 1, format = String, onChange }) {
  const moveBy = change => onChange(Math.min(max, Math.max(min, Number((value + change).toFixed(6)))))
  return (
    <View role='group' aria-label={label} style={layout.wrap}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.control}>
        <IconButton
          icon='minus'
          tone='ink'
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => moveBy(-step)}
        />
        <Text variant='strong' aria-live='polite' style={styles.value}>
          {format(value)}
        </Text>
        <IconButton
          icon='plus'
          tone='ink'
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => moveBy(step)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  control: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.button, backgroundColor: colors.surface },
  value: { minWidth: 60, paddingHorizontal: space.xs, textAlign: 'center' },
})
