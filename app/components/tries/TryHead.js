import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatScore } from '../../domain/history'
import { columnLabel, speakTry } from '../../domain/tries'
import { formatDate } from '../../domain/words'
import { colors, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { WHILE_PINNED } from './useFrame'

// The heads never scroll away, so they must leave room for the rows at any text size.
const HEAD_TEXT = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 }

/** A column's head. For a screen reader it is the whole try, since the cells are read from here. */
export default memo(function TryHead({ column, rows, reference, display, width, isPicked, onPress }) {
  const { cooks, name, line, isKeeper, isBest, date } = column
  const isReference = column === reference
  return (
    <Touchable
      label={speakTry(column, rows, reference, display)}
      onPress={() => onPress(column)}
      pressRetentionOffset={WHILE_PINNED}
      style={[styles.head, { width }, isReference && styles.reference, isPicked && styles.picked]}
    >
      <View style={styles.line}>
        <Text variant='heading' {...HEAD_TEXT} style={styles.shrinks}>
          {columnLabel(column).replaceAll(' ', '\u200a')}
        </Text>
        {isKeeper && <Icon name='heart' size={14} tone='accent' />}
        {isPicked && <Icon name='check' size={16} tone='ink' />}
      </View>
      <Text variant='caption' tone={name || line ? 'ink' : 'muted'} {...HEAD_TEXT}>
        {name || line || formatDate(date)}
      </Text>
      <View style={styles.line}>
        {cooks.average && <Icon name='star' size={14} tone='accent' />}
        <Text variant={cooks.average ? 'label' : 'small'} tone={cooks.average ? 'ink' : 'muted'} {...HEAD_TEXT}>
          {cooks.average ? formatScore(cooks.average, display.decimalMark) : 'No rating'}
        </Text>
        {isBest && <Icon name='trophy-outline' size={14} tone='accent' style={styles.trophy} />}
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  head: {
    justifyContent: 'flex-start',
    paddingLeft: 5,
    paddingRight: 2,
    paddingVertical: space.xs,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
    // It shows that a column which is cut off at the edge is there.
    borderLeftWidth: 1,
    borderLeftColor: colors.rule,
  },
  reference: { borderTopColor: colors.brand, backgroundColor: colors.field },
  picked: { borderTopColor: colors.ink },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrinks: { flexShrink: 1 },
  trophy: { marginLeft: 2 },
})
