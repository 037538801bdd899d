import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import TickMark from './TickMark'

/** A checkbox with its `label`, and any `detail` beneath. */
export default function TickRow({ label, detail, ticked, onChange }) {
  return (
    <Touchable
      role='checkbox'
      label={[label, detail].filter(Boolean).join(' ')}
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
      style={styles.row}
    >
      <TickMark ticked={ticked} />
      <View style={layout.fill}>
        <Text>{label}</Text>
        {detail && (
          <Text variant='small' tone='muted'>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: space.md } })
