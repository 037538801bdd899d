import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Text from './Text'
import Touchable from './Touchable'

/** One choice among a few `options` of `{ value, label }`. `label` names the group for screen readers. */
export default function Segmented({ label, options, value, onChange, style }) {
  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const chosen = option.value === value
        return (
          <Touchable
            key={String(option.value)}
            role='radio'
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Text variant={chosen ? 'label' : 'small'} tone={chosen ? 'onAccent' : 'ink'}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.button, backgroundColor: colors.surface },
  option: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.gap, borderRadius: radius.button },
  chosen: { backgroundColor: colors.muted },
})
