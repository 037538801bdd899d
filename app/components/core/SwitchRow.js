import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Text from './Text'
import Touchable from './Touchable'

/** The whole row is the switch: the platform's own is smaller than a thumb. */
export default function SwitchRow({ label, hint, value, onChange, ...props }) {
  return (
    <Touchable
      role='switch'
      label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={layout.row}
      {...props}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint && (
          <Text variant='caption' tone='muted'>
            {hint}
          </Text>
        )}
      </View>
      <View inert aria-hidden style={styles.picture}>
        <Switch value={value} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: space.xs },
  picture: { pointerEvents: 'none' },
})
