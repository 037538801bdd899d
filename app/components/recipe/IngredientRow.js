import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { showAmount } from '../../domain/quantity'
import { colors, radius, space } from '../../style/tokens'
import LineMark from '../core/LineMark'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** An ingredient in the units chosen in Settings. `mark` replaces its dot; other props reach the Touchable. */
export default observer(function IngredientRow({ ingredient, mark, textStyle, ...props }) {
  const { settings, services } = useStore()
  const { text, written } = showAmount(ingredient, { ...services.device, units: settings.unitDisplay })
  return (
    <Touchable style={styles.row} {...props}>
      <LineMark>{mark ?? <View style={styles.dot} />}</LineMark>
      <View style={styles.words}>
        <Text style={textStyle}>
          {text !== '' && <Text variant='strong' tone='muted'>{`${text} `}</Text>}
          {ingredient.name}
          {written && <Text variant='small' tone='muted'>{` (${written.replace(/ /g, '\u00a0')})`}</Text>}
        </Text>
        {ingredient.note !== '' && (
          <Text variant='small' tone='muted'>
            {ingredient.note}
          </Text>
        )}
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.gap },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.brand },
  words: { flex: 1 },
})
