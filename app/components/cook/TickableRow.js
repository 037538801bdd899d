import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors } from '../../style/tokens'
import IngredientRow from '../recipe/IngredientRow'
import StepRow from '../recipe/StepRow'
import TickMark from './TickMark'

/** An ingredient, or with a `number` a step, as a checkbox. It alone observes its tick. */
export default observer(function TickableRow({ session, row, number }) {
  const { cooking } = useStore()
  const section = number ? 'steps' : 'ingredients'
  const ticked = cooking.isTicked(session, section, row.id)
  const checkbox = {
    role: 'checkbox',
    'aria-checked': ticked,
    mark: <TickMark ticked={ticked} number={number} />,
    textStyle: ticked && styles.done,
    onPress: () => cooking.toggle(session, section, row.id),
  }
  return number ? (
    <StepRow step={row} number={number} {...checkbox} />
  ) : (
    <IngredientRow ingredient={row} {...checkbox} />
  )
})

const styles = StyleSheet.create({ done: { color: colors.muted } })
