import { computed } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { isChange, makeCards } from '../../domain/compare'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import RowCard from './RowCard'

const SIDES = ['left', 'right']

/** One entry of the outline, in one column or two. While changes are being picked, it is their checkbox. */
export default observer(function ComparisonRow({ store, entry, sideBySide }) {
  const { key, row } = entry
  // So that a step or a tick redraws the rows that it concerns and no others.
  const isCurrent = useMemo(() => computed(() => store.currentKey === key), [store, key]).get()
  const isPicked = useMemo(() => computed(() => store.picked?.has(key) ?? false), [store, key]).get()

  const cards = makeCards(entry, store, sideBySide)
  const speech = cards.flatMap(card => card.speech || []).join('. ')
  const columns = (sideBySide ? SIDES.map(side => cards.filter(card => card.column === side)) : [cards]).map(
    (own, column) => (
      <View key={column} style={styles.column}>
        {own.map(({ line, side, credit }, at) => (
          <RowCard key={at} line={line} side={side} heading={credit} />
        ))}
      </View>
    ),
  )
  const style = [styles.row, isCurrent && styles.current]

  if (!store.isPicking || !isChange(row)) {
    return (
      <View accessible role='group' aria-label={speech} aria-current={isCurrent} style={style}>
        {columns}
      </View>
    )
  }
  return (
    <Touchable
      role='checkbox'
      label={speech}
      aria-checked={isPicked}
      onPress={() => store.togglePicked(key)}
      style={style}
    >
      <Icon name={isPicked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} tone='accent' style={styles.box} />
      {columns}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: -3,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.button + 3,
  },
  current: { borderColor: colors.accent },
  column: { ...layout.fill, gap: 2 },
  box: { marginTop: space.sm },
})
